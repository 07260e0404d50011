import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { redactError, reportError } from '@/lib/crashReports';
import type { CrashReporter } from '@/types/services';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

export function createCrashlyticsReporter(): CrashReporter {
  // This installs Firebase's handler for unhandled errors, which would send their messages.
  const crashlytics = getCrashlytics();
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(redactError(error), isFatal));
  // Firebase tracks only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(reporter, error),
  });

  const reporter: CrashReporter = {
    recordError: (error) => recordError(crashlytics, error),
    isEnabled: () => crashlytics.isCrashlyticsCollectionEnabled,
    setEnabled: (isEnabled) => setCrashlyticsCollectionEnabled(crashlytics, isEnabled),
  };
  return reporter;
}
