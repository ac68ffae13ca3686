import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createId } from "@/lib/create-id";

/** Keeps the screen awake until the returned function is called. */
export function preventInterruption(): () => void {
  const tag = createId();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
