// Replaces only the native module, so expo-secure-store's own key validation still runs.
export const keychain = new Map<string, { value: string; options: object }>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getValueWithKeyAsync(key: string) {
  return keychain.get(key)?.value ?? null;
}

export async function setValueWithKeyAsync(value: string, key: string, options: object) {
  keychain.set(key, { value, options });
}

export async function deleteValueWithKeyAsync(key: string) {
  keychain.delete(key);
}
