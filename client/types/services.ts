import type { ApiClient } from './apiClient';
import type { Reminders } from './reminders';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The dependencies that an entry point passes to `App`. */
export interface Services {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  /** Absent in a production browser, which cannot schedule notifications. */
  reminders?: Reminders;
}
