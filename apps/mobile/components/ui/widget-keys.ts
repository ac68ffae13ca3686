/** Phones operate controls by role without the app's help. */
export function useWidgetKeys(): void {}
