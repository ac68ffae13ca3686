// Keyboard focus is tracked only on the web.
export function useFocusHistory(): void {}

export function restoreFocus(): void {}
