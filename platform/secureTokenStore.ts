import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/types/services';

const TOKEN_KEY = 'trotwell.token';

// With the default accessibility, a read throws if iOS launches the app while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
