import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { redactError } from '@/lib/crashReports';
import type { CrashReporter } from '@/types/services';

export function createCrashlyticsReporter(): CrashReporter {
  // This installs Firebase's handler for unhandled errors, which would send their messages.
  const crashlytics = getCrashlytics();
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(redactError(error), isFatal));

  return {
    recordError: (error) => recordError(crashlytics, error),
    isEnabled: () => crashlytics.isCrashlyticsCollectionEnabled,
    setEnabled: (isEnabled) => setCrashlyticsCollectionEnabled(crashlytics, isEnabled),
  };
}
