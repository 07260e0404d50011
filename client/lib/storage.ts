import AsyncStorage from '@react-native-async-storage/async-storage';
import { DRAFT_KEY_PREFIX, PREFERENCE_KEY_PREFIX } from '@/constants/storageKeys';

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface JsonStorage {
  /** The same keys, for a caller that does its own serialization. */
  textStorage: TextStorage;
  read<Value>(key: string): Promise<Value | undefined>;
  readAll<Value>(keyPrefix: string): Promise<Value[]>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

const ACCOUNT_PREFIX = 'account:';

function getUserPrefix(userId: string): string {
  return `${ACCOUNT_PREFIX}${userId}:`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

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
    async readAll(keyPrefix) {
      const entries = await AsyncStorage.multiGet(await listKeys(prefix + keyPrefix));
      return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json)]));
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
  return createJsonStorage(getUserPrefix(userId), signal);
}

/** Removes all accounts' data, except the drafts and preferences of `returningUserId`. */
export async function clearAccountData(returningUserId: string | undefined): Promise<void> {
  const keptPrefixes = returningUserId
    ? [DRAFT_KEY_PREFIX, PREFERENCE_KEY_PREFIX].map(
        (prefix) => getUserPrefix(returningUserId) + prefix,
      )
    : [];
  const isKept = (key: string): boolean => keptPrefixes.some((prefix) => key.startsWith(prefix));
  const keys = await listKeys(ACCOUNT_PREFIX);
  await AsyncStorage.multiRemove(keys.filter((key) => !isKept(key)));
}
