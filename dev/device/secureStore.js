const VALID_KEY = /^[\w.-]+$/;

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/** Rejects the keys that expo-secure-store rejects. */
function getStorageKey(key) {
  if (!VALID_KEY.test(key)) throw new Error(`Secure store key "${key}" must match ${VALID_KEY}.`);
  return `secureStore.${key}`;
}

/** @param storage An object with the interface of `localStorage`. */
export function createFakeSecureStore(storage = createMemoryStorage()) {
  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    setItem: async (key, value) => void storage.setItem(getStorageKey(key), value),
    deleteItem: async (key) => void storage.removeItem(getStorageKey(key)),
  };
}
