import { type Ref, useRef } from "react";
import type { TextInput } from "react-native";

import { useShortcuts } from "@/lib/device/use-shortcuts";

/** Returns a ref for the input that `keyCombination` focuses. */
export function useFocusShortcut(keyCombination: string): Ref<TextInput> {
  const inputRef = useRef<TextInput>(null);
  useShortcuts({ [keyCombination]: () => inputRef.current?.focus() });
  return inputRef;
}
