import Constants from 'expo-constants';
import type { CrashReporter } from '@/types/services';
import type * as Adapter from './crashlyticsReporter';

/** Returns undefined in a build without the Firebase files, or if Firebase fails to start. */
export function loadCrashReporter(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebaseFiles) return undefined;
  try {
    // A static import would throw wherever the native module is absent.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const adapter: typeof Adapter = require('./crashlyticsReporter');
    return adapter.createCrashlyticsReporter();
  } catch {
    return undefined;
  }
}
