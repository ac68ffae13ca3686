/** Handlers by key combination, such as "Enter", "r", "alt+ArrowUp" or "mod+shift+z". */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** Keyboard shortcuts exist only on the web. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
