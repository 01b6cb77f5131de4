// An in-memory expo-secure-store with the limits that its documentation states.
const MAX_VALUE_BYTES = 2048;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = new Map<string, string>();

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  return key;
}

export const getItemAsync = jest.fn(async (key) => keychain.get(validateKey(key)) ?? null);

export const setItemAsync = jest.fn(async (key, value) => {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`Value exceeds ${MAX_VALUE_BYTES} bytes.`);
  keychain.set(validateKey(key), value);
});

export async function deleteItemAsync(key) {
  keychain.delete(validateKey(key));
}

export function resetSecureStore() {
  keychain.clear();
}
