import AsyncStorage from '@react-native-async-storage/async-storage';

import { createVersionedStorage } from './versionedStorage';

const ANDROID_MAX_ENTRY_BYTES = 2_000_000;
// The single character shifts every later surrogate pair by one code unit.
const LONG_VALUE = `${'🚚'.repeat(600_000)}a${'🚚'.repeat(600_000)}`;

const storage = createVersionedStorage('example', 1);

async function listEncodedEntries() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, text]) => [key, new TextEncoder().encode(text)]);
}

beforeEach(() => storage.save(LONG_VALUE));

test('no entry of a long value is too large for Android to read', async () => {
  const byteCounts = (await listEncodedEntries()).map(([, bytes]) => bytes.length);

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
});

test('a long value is loaded whole from its UTF-8 entries', async () => {
  for (const [key, bytes] of await listEncodedEntries()) {
    await AsyncStorage.setItem(key, new TextDecoder().decode(bytes));
  }

  expect((await storage.load()) === LONG_VALUE).toBe(true);
});

test('a short value replaces a long one', async () => {
  await storage.save('short');

  expect(await storage.load()).toBe('short');
});

test('removing a value leaves none of its chunks', async () => {
  await storage.remove();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
