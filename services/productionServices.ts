import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClients } from '@/lib/firebase';
import { requireSetting } from '@/lib/settings';

import type { AppServices } from './AppServices';
import { createFirebaseBackend } from './backend/Backend';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { expoLocationProvider } from './location/expoLocationProvider';
import { createHttpMediaStore } from './media/httpMediaStore';
import { createListenerPushGateway } from './push/PushGateway';
import { asyncStorageStore } from './storage/asyncStorageStore';
import { createDocumentFileStore } from './storage/documentFileStore';

export function createProductionServices(): AppServices {
  const firebaseOptions = {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
  const clients = createFirebaseClients(firebaseOptions, getReactNativePersistence(AsyncStorage));
  return {
    linkHost: requireSetting('EXPO_PUBLIC_LINK_HOST', process.env.EXPO_PUBLIC_LINK_HOST),
    backend: createFirebaseBackend(clients),
    keyValueStore: asyncStorageStore,
    fileStore: createDocumentFileStore(),
    mediaStore: createHttpMediaStore(clients),
    connectivity: createNetInfoConnectivity(),
    createUuid: randomUUID,
    locationProvider: expoLocationProvider,
    pushGateway: createListenerPushGateway(),
  };
}
