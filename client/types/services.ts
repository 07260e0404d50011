import type { ApiClient } from './apiClient';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The dependencies that an entry point passes to `App`. */
export interface Services {
  apiClient: ApiClient;
  tokenStore: TokenStore;
}
