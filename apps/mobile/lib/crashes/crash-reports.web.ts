/** Crashlytics has no web SDK, so errors stay in the browser's console. */
export function startCrashReports(): void {}

export function reportCaughtError(error: unknown): void {
  console.error(error);
}
