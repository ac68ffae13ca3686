import { type ReactNode, useEffect } from "react";

import { getWorkspace } from "@/lib/session/workspace";

import { EditorMarker } from "./editor-marker";

type PresenceProps = {
  onFocus: () => void;
  onBlur: () => void;
  overlay: ReactNode;
};

/** Returns the field props that announce its focus and mark a colleague's. */
export function useFieldPresence(lotId: string, field: string): PresenceProps {
  const { presence } = getWorkspace();

  // Unmounting fires no blur event.
  useEffect(
    () => () => presence.blurField({ lotId, field }),
    [presence, lotId, field],
  );

  return {
    onFocus: () => presence.focusField({ lotId, field }),
    onBlur: () => presence.blurField({ lotId, field }),
    overlay: <EditorMarker lotId={lotId} field={field} />,
  };
}
