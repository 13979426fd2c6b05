import { randomUUID } from 'expo-crypto';

import { DEV_LINK_HOST, getPorts, LOOPBACK_HOST } from '@/dev/config';
import type { AppServices } from '@/services/AppServices';
import { createFirebaseBackend } from '@/services/backend/Backend';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';

import { createEmulatorClients } from './emulatorClients';
import { fakeLocationProvider } from './fakeLocationProvider';
import { createFakePushGateway } from './fakePushGateway';
import { createBrowserPlatform, createPhonePlatform } from './platformServices';
import { addSignalSwitch } from './simulatedSignal';

const { serverUrl, persistence, connectivity, ...stores } =
  process.env.EXPO_OS === 'web' ? createBrowserPlatform() : createPhonePlatform();
const emulatorHost = serverUrl.hostname === 'localhost' ? LOOPBACK_HOST : serverUrl.hostname;
const clients = createEmulatorClients(emulatorHost, getPorts(Number(serverUrl.port)), persistence);

export const devServices = {
  ...stores,
  ...addSignalSwitch(
    { backend: createFirebaseBackend(clients), mediaStore: createHttpMediaStore(clients), connectivity },
    clients.firestore,
  ),
  linkHost: DEV_LINK_HOST,
  createUuid: randomUUID,
  locationProvider: fakeLocationProvider,
  pushGateway: createFakePushGateway(),
} satisfies AppServices;
