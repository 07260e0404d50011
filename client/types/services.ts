import type { ApiClient } from './apiClient';
import type { Reminders } from './reminders';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: Error): void;
  isEnabled(): boolean;
  setEnabled(isEnabled: boolean): Promise<unknown>;
}

/** The dependencies that an entry point passes to `App`. */
export interface Services {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  /** Absent in a production browser, which cannot schedule notifications. */
  reminders?: Reminders;
  /** Absent in a browser, and in a build without the Firebase files. */
  crashReporter?: CrashReporter;
}
