import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One JSON value in AsyncStorage. `migrations` has, for each earlier version, the function that
 * converts its value to `version`. `load` returns undefined for a missing value or another version.
 */
export function createVersionedStorage(key, version, migrations = {}) {
  return {
    async load() {
      const record = JSON.parse(await AsyncStorage.getItem(key));
      return record?.version === version
        ? record.value
        : migrations[record?.version]?.(record.value);
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
