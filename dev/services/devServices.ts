import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

import { DEV_LINK_HOST, getPorts, LOOPBACK_HOST } from '@/dev/config';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseBackend } from '@/services/backend/Backend';
import { SharedBleScanner } from '@/services/ble/SharedBleScanner';
import { systemClock } from '@/services/DataServices';
import { ForegroundSignal } from '@/services/foreground/ForegroundSignal';
import { expoLinkSource } from '@/services/links/expoLinkSource';
import { LinkDispatcher } from '@/services/links/LinkDispatcher';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';

import { createEmulatorClients } from './emulatorClients';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { fakeLocationProvider } from './fakeLocationProvider';
import { createFakePushGateway } from './fakePushGateway';
import { addListenerGuard } from './listenerGuard';
import { createBrowserPlatform, createPhonePlatform } from './platformServices';
import { SAMPLE_NFC_TAGS } from './sampleNfcTags';
import { SimulatedNfcClient } from './SimulatedNfcClient';
import { SimulatedRadio } from './SimulatedRadio';
import { addSignalSwitch } from './simulatedSignal';

const { serverUrl, persistence, connectivity, ...stores } =
  process.env.EXPO_OS === 'web' ? createBrowserPlatform() : createPhonePlatform();
const emulatorHost = serverUrl.hostname === 'localhost' ? LOOPBACK_HOST : serverUrl.hostname;
export const clients = createEmulatorClients(emulatorHost, getPorts(Number(serverUrl.port)), persistence);

const foregroundSignal = new ForegroundSignal(AppState, systemClock, Platform.OS);
export const simulatedRadio = new SimulatedRadio(systemClock, Math.random);
export const simulatedNfcClient = new SimulatedNfcClient(Object.values(SAMPLE_NFC_TAGS));

export const devServices = {
  ...stores,
  ...addSignalSwitch(
    {
      backend: addListenerGuard(createFirebaseBackend(clients)),
      mediaStore: createHttpMediaStore(clients),
      connectivity,
    },
    clients.firestore,
  ),
  linkHost: DEV_LINK_HOST,
  createUuid: randomUUID,
  backgroundScheduler: new FakeBackgroundScheduler(),
  bleScanner: new SharedBleScanner(simulatedRadio, systemClock, foregroundSignal),
  foregroundSignal,
  nfcTagClient: simulatedNfcClient,
  // The page's own URL stands in for the link that starts the app, and simulated taps for later links.
  linkDispatcher: new LinkDispatcher({
    ...expoLinkSource,
    subscribeToUrls: simulatedNfcClient.subscribeToUrls,
  }),
  locationProvider: fakeLocationProvider,
  pushGateway: createFakePushGateway(),
} satisfies AppServices;
