import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";

import { redactError } from "./redact-error";

/** False in a build without Firebase files. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export function startCrashReports(): void {
  if (!isFirebaseConfigured()) return;
  // The first call installs Crashlytics' global handler, which sends whole messages.
  getCrashlytics();
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(redactError(error), isFatal),
  );
}

export function reportCaughtError(error: unknown): void {
  if (isFirebaseConfigured()) recordError(getCrashlytics(), redactError(error));
}
