import AsyncStorage from '@react-native-async-storage/async-storage';

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface JsonStorage {
  /** The same keys, for a caller that does its own serialization. */
  textStorage: TextStorage;
  read<Value>(key: string): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

const ACCOUNT_PREFIX = 'account:';

/** After `signal` aborts, writes are dropped, so a throttled one cannot outlive a sign-out. */
function createJsonStorage(prefix: string, signal?: AbortSignal): JsonStorage {
  const textStorage: TextStorage = {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, text) {
      if (!signal?.aborted) await AsyncStorage.setItem(prefix + key, text);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
  return {
    textStorage,
    async read(key) {
      const json = await textStorage.getItem(key);
      return json === null ? undefined : JSON.parse(json);
    },
    write: (key, value) => textStorage.setItem(key, JSON.stringify(value)),
    remove: textStorage.removeItem,
  };
}

/** Holds facts about the device, none of them personal. It survives a sign-out. */
export const deviceStorage = createJsonStorage('');

/** Identifies the account that uses this device. Cleared at sign-out. */
export const accountStorage = createJsonStorage(ACCOUNT_PREFIX);

/** Holds one user's data for the life of one session. Cleared at sign-out. */
export function createUserStorage(userId: string, signal: AbortSignal): JsonStorage {
  return createJsonStorage(`${ACCOUNT_PREFIX}${userId}:`, signal);
}

export async function clearAccountData(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
}
