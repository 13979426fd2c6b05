import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence, indexedDBLocalPersistence } from 'firebase/auth';

import { browserConnectivity } from '@/services/connectivity/browserConnectivity';
import { createNetInfoConnectivity } from '@/services/connectivity/netInfoConnectivity';
import { asyncStorageStore } from '@/services/storage/asyncStorageStore';
import { createDocumentFileStore } from '@/services/storage/documentFileStore';
import { createIndexedDbFileStore, createIndexedDbKeyValueStore } from '@/services/storage/indexedDbStores';

export function createBrowserPlatform() {
  return {
    serverUrl: new URL(window.location.href),
    persistence: indexedDBLocalPersistence,
    keyValueStore: createIndexedDbKeyValueStore('toolmuster'),
    fileStore: createIndexedDbFileStore('toolmuster'),
    connectivity: browserConnectivity,
  };
}

/** For a development build on a phone, which reaches the emulators on the host that serves its bundle. */
export function createPhonePlatform() {
  return {
    serverUrl: new URL(`http://${Constants.expoConfig?.hostUri}`),
    persistence: getReactNativePersistence(AsyncStorage),
    keyValueStore: asyncStorageStore,
    fileStore: createDocumentFileStore(),
    connectivity: createNetInfoConnectivity(),
  };
}
