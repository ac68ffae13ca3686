/** A hardware back button exists only on Android. */
export function useBackButton(_onBack: (() => void) | null): void {}
