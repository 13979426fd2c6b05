import { randomUUID } from 'node:crypto';

import { createFirebaseTransport } from '@/services/backend/firebaseTransport';
import { systemClock } from '@/services/DataServices';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import { SyncClient } from '@/sync/SyncClient';

import { createUnsettledPromise } from './memoryClock';
import { MemoryDisk } from './memoryDisk';

/** Opens the app's data layer on the Firebase transport. `getOverrides(transport)` replaces some of its methods. */
export function openEmulatorClient(clients, session, { getOverrides, ...dependencies } = {}) {
  const transport = createFirebaseTransport(clients, session);
  return SyncClient.openClient({
    ...new MemoryDisk().openStores(),
    session,
    transport: { ...transport, ...getOverrides?.(transport) },
    mediaStore: createHttpMediaStore(clients),
    clock: systemClock,
    createUuid: randomUUID,
    getRandomFraction: Math.random,
    ...dependencies,
  });
}

/** Resolves at the first state change of `client` after which `isReached()` is truthy. */
export function waitForState(client, isReached) {
  if (isReached()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = client.subscribeToState(() => {
      if (!isReached()) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves once `client` has a view with all of its history. */
export function waitUntilLoaded(client) {
  return waitForState(client, () => client.getView() && !client.getStatus().loadProgress);
}

export function waitUntilPushed(client) {
  return waitForState(client, () => client.getStatus().unsyncedCount === 0);
}

/**
 * Opens a client that has loaded its replica and then lost its connection. `restoreConnection` resumes only its pushes,
 * because the emulator resends a listener's whole result on every change, which production does not.
 */
export async function openDisconnectedClient(clients, session) {
  const stores = new MemoryDisk().openStores();
  const loadingClient = await openEmulatorClient(clients, session, stores);
  await waitUntilLoaded(loadingClient);
  await loadingClient.closeClient();
  let isConnected = false;
  const client = await openEmulatorClient(clients, session, {
    ...stores,
    getOverrides: (transport) => ({
      pushOperations: (request) =>
        isConnected ? transport.pushOperations(request) : Promise.reject(new Error('No connection')),
      getReplicaPage: createUnsettledPromise,
    }),
  });
  function restoreConnection() {
    isConnected = true;
    client.restartSync();
    return waitUntilPushed(client);
  }
  return { client, restoreConnection };
}
