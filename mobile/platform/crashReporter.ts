import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '@/services/interfaces/device';

/** A message can quote what a user typed, so only the error's type and stack frames are kept. */
function removeMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(typeof error);
  const sanitizedError = new Error(error.name);
  sanitizedError.stack = error.stack?.replace(error.message, '');
  return sanitizedError;
}

/** Crashlytics installs its handler of uncaught errors at the first `getCrashlytics` call. */
export function startCrashReporting(): void {
  if (!getCrashlytics().isCrashlyticsCollectionEnabled) return;
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(removeMessage(error), isFatal),
  );
}

export const crashReporter: CrashReporter = {
  report: (error) => recordError(getCrashlytics(), removeMessage(error)),
};
