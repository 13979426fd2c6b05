import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, Platform } from 'react-native';

import { createFirebaseClients } from '@/lib/firebase';
import { requireSetting } from '@/lib/settings';

import type { AppServices } from './AppServices';
import { createFirebaseBackend } from './backend/Backend';
import { expoBackgroundScheduler } from './background/expoBackgroundScheduler';
import { createBlePlxRadio } from './ble/blePlxRadio';
import { SharedBleScanner } from './ble/SharedBleScanner';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { systemClock } from './DataServices';
import { ForegroundSignal } from './foreground/ForegroundSignal';
import { expoLinkSource } from './links/expoLinkSource';
import { LinkDispatcher } from './links/LinkDispatcher';
import { createExpoLocationProvider } from './location/expoLocationProvider';
import { createHttpMediaStore } from './media/httpMediaStore';
import { createNfcManagerClient } from './nfc/nfcManagerClient';
import { createListenerPushGateway } from './push/PushGateway';
import { asyncStorageStore } from './storage/asyncStorageStore';
import { createDocumentFileStore } from './storage/documentFileStore';

export function createProductionServices(): AppServices {
  const firebaseOptions = {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
  const clients = createFirebaseClients(firebaseOptions, getReactNativePersistence(AsyncStorage));
  const foregroundSignal = new ForegroundSignal(AppState, systemClock, Platform.OS);
  return {
    linkHost: requireSetting('EXPO_PUBLIC_LINK_HOST', process.env.EXPO_PUBLIC_LINK_HOST),
    backend: createFirebaseBackend(clients),
    keyValueStore: asyncStorageStore,
    fileStore: createDocumentFileStore(),
    mediaStore: createHttpMediaStore(clients),
    connectivity: createNetInfoConnectivity(),
    createUuid: randomUUID,
    backgroundScheduler: expoBackgroundScheduler,
    bleScanner: new SharedBleScanner(createBlePlxRadio(asyncStorageStore), systemClock, foregroundSignal),
    foregroundSignal,
    nfcTagClient: createNfcManagerClient(),
    linkDispatcher: new LinkDispatcher(expoLinkSource),
    locationProvider: createExpoLocationProvider(asyncStorageStore),
    pushGateway: createListenerPushGateway(),
  };
}
