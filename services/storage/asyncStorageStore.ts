import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';

import type { KeyValueStore } from '@/sync/ports';

/** `multiGet` removes duplicate keys in quadratic time, and holds all of its values in native memory. */
const MAX_KEYS_PER_READ = 250;

export const asyncStorageStore: KeyValueStore = {
  async getValues(keys) {
    const values: (string | null)[] = [];
    for (const keyChunk of chunk(keys, MAX_KEYS_PER_READ)) {
      for (const [, value] of await AsyncStorage.multiGet(keyChunk)) values.push(value ?? null);
    }
    return values;
  },
  async setValues(entries) {
    // `multiSet` throws for an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  deleteValues: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
