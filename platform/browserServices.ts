import type { Services, TokenStore } from '@/types/services';
import { createAxiosApiClient } from './axiosApiClient';

const TOKEN_KEY = 'trotwell.token';

// The server's Content-Security-Policy lets only the app's own scripts read this.
const localTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export function createBrowserServices(apiUrl: string): Services {
  return { apiClient: createAxiosApiClient(apiUrl), tokenStore: localTokenStore };
}
