import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// Android cannot read an entry above 2 MB, and a character takes up to 3 bytes.
const MAX_ENTRY_LENGTH = Platform.OS === 'android' ? 500_000 : Infinity;
const MAX_BMP_CODE_POINT = 0xffff;

const getChunkPrefix = (key) => `${key}.chunk.`;

/** Never splits a surrogate pair, whose halves have no UTF-8 encoding. */
function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_ENTRY_LENGTH;
    chunks.push(text.slice(start, text.codePointAt(end - 1) > MAX_BMP_CODE_POINT ? end + 1 : end));
  }
  return chunks;
}

/** A long record is `{chunkKeys}` and its chunks, which Android writes in one transaction. */
function writeRecord(key, record) {
  const text = JSON.stringify(record);
  if (text.length <= MAX_ENTRY_LENGTH) {
    return AsyncStorage.setItem(key, text);
  }
  const entries = splitIntoChunks(text).map((chunk, index) => [getChunkPrefix(key) + index, chunk]);
  const chunkKeys = entries.map(([chunkKey]) => chunkKey);
  return AsyncStorage.multiSet([[key, JSON.stringify({ chunkKeys })], ...entries]);
}

async function readRecord(key) {
  const record = JSON.parse(await AsyncStorage.getItem(key));
  if (!record?.chunkKeys) {
    return record;
  }
  const entries = await AsyncStorage.multiGet(record.chunkKeys);
  return JSON.parse(entries.map(([, chunk]) => chunk).join(''));
}

/** Also removes the chunks that an earlier, longer record left. */
async function removeRecord(key) {
  const [keys] = await Promise.all([AsyncStorage.getAllKeys(), AsyncStorage.removeItem(key)]);
  const chunkKeys = keys.filter((storedKey) => storedKey.startsWith(getChunkPrefix(key)));
  await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.removeItem(chunkKey)));
}

/**
 * One JSON value in AsyncStorage. `migrations` has, for each earlier version, the function that
 * converts its value to `version`. `load` returns undefined for a missing value or another version.
 */
export function createVersionedStorage(key, version, migrations = {}) {
  return {
    async load() {
      const record = await readRecord(key);
      return record?.version === version
        ? record.value
        : migrations[record?.version]?.(record.value);
    },
    save: (value) => writeRecord(key, { version, value }),
    remove: () => removeRecord(key),
  };
}
