import { useEffect } from "react";

/** Oldest first. A dialog's opener may be a menu item, which unmounts before the dialog does. */
let focusedElements: HTMLElement[] = [];

function recordFocus(event: FocusEvent): void {
  const target = event.target as HTMLElement;
  focusedElements = [
    ...focusedElements.filter(
      element => element.isConnected && element !== target,
    ),
    target,
  ];
}

export function useFocusHistory(): void {
  useEffect(() => {
    document.addEventListener("focusin", recordFocus);
    return () => document.removeEventListener("focusin", recordFocus);
  }, []);
}

/** If nothing has the focus, returns it to the last focused element that is still mounted. */
export function restoreFocus(): void {
  if (document.activeElement !== document.body) return;
  focusedElements
    .findLast(element => element.isConnected)
    ?.focus({ preventScroll: true });
}
