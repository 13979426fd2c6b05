import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/sync/ports';

export const asyncStorageStore: KeyValueStore = {
  async getValues(keys) {
    // Android returns rows in database order, not in the order of `keys`.
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setValues: (entries) => AsyncStorage.multiSet(entries),
  deleteValues: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
