import { indexedDBLocalPersistence } from 'firebase/auth';

import { createBrowserServices } from '@/console/src/browserServices';
import { getPorts, LOOPBACK_HOST, DEV_LINK_HOST } from '@/dev/config';
import { createEmulatorClients } from '@/dev/services/emulatorClients';
import { addListenerGuard } from '@/dev/services/listenerGuard';

const { hostname, port } = window.location;
const ports = getPorts(Number(port) - getPorts(0).console);

const browserServices = createBrowserServices(
  createEmulatorClients(
    hostname === 'localhost' ? LOOPBACK_HOST : hostname,
    ports,
    indexedDBLocalPersistence,
  ),
  DEV_LINK_HOST,
);

export const devServices = { ...browserServices, backend: addListenerGuard(browserServices.backend) };

// Browser tests sign in with a token from the test backend.
Object.assign(globalThis, {
  toolmusterDev: { services: devServices, signInWithToken: devServices.backend.signInWithToken },
});
