import AsyncStorage from '@react-native-async-storage/async-storage';

/** One JSON value in AsyncStorage. `load` returns undefined for a missing value or another `version`. */
export function createVersionedStorage(key, version) {
  return {
    async load() {
      const record = JSON.parse(await AsyncStorage.getItem(key));
      return record?.version === version ? record.value : undefined;
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
