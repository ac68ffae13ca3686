import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { Shortcuts } from "./use-shortcuts";

function formatKeyCombination(event: KeyboardEvent): string {
  const key =
    event.key.length === 1
      ? event.key.toLowerCase().replace(" ", "Space")
      : event.key;
  return [
    (event.ctrlKey || event.metaKey) && "mod",
    event.altKey && "alt",
    event.shiftKey && "shift",
    key,
  ]
    .filter(Boolean)
    .join("+");
}

/** True if the key belongs to an open dialog, a text field or a focused control. */
function isReservedKey(
  event: KeyboardEvent,
  isFocusFromKeyboard: boolean,
): boolean {
  if (document.querySelector('[role="dialog"]')) return true;
  if (event.ctrlKey || event.metaKey || event.altKey) return false;
  const target = event.target as Element;
  const isActivationKey = event.key === "Enter" || event.key === " ";
  return (
    target.matches("input, textarea") ||
    (isActivationKey && isFocusFromKeyboard && target !== document.body)
  );
}

/** Binds `shortcuts` while the calling screen is focused. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isScreenFocused = useIsFocused();

  const runShortcut = useEffectEvent(
    (event: KeyboardEvent, isFocusFromKeyboard: boolean) => {
      // Autofill dispatches keydown events without a key.
      const handler = event.key && shortcuts[formatKeyCombination(event)];
      if (!handler || isReservedKey(event, isFocusFromKeyboard)) return;
      event.preventDefault();
      event.stopPropagation();
      handler();
    },
  );

  useEffect(() => {
    if (!isScreenFocused) return;
    const controller = new AbortController();
    // Capture phase, because react-native-web stops key events at a text field.
    const options = { capture: true, signal: controller.signal };
    let isFocusFromKeyboard = false;

    window.addEventListener(
      "pointerdown",
      () => {
        isFocusFromKeyboard = false;
      },
      options,
    );
    window.addEventListener(
      "keydown",
      event => {
        if (event.key === "Tab") isFocusFromKeyboard = true;
        runShortcut(event, isFocusFromKeyboard);
      },
      options,
    );
    return () => controller.abort();
  }, [isScreenFocused]);
}
