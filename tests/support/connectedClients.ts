import { deleteApp } from 'firebase/app';
import { onTestFinished } from 'vitest';

import { guardListenerStart } from '@/dev/services/listenerGuard';
import { createFirebaseTransport } from '@/services/backend/firebaseTransport';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';

import { openEmulatorClient, waitUntilLoaded } from './emulatorPhone';
import { createTestClients } from './firebaseClients';

/** Signs `userId` in with the client SDK, for the duration of the current test. */
export async function connectUser(company, userId) {
  const clients = await createTestClients(company, userId);
  onTestFinished(() => deleteApp(clients.auth.app));
  const session = { companyId: company.companyId, userId };
  const transport = createFirebaseTransport(clients, session);
  return {
    clients,
    session,
    transport,
    mediaStore: createHttpMediaStore(clients),
    pushBatch: async (operations, requestFields = {}) =>
      (await transport.pushOperations({ ...session, sentAt: Date.now(), operations, ...requestFields }))
        .results,
  };
}

/** Opens the data layer of `userId` for the duration of the current test, and waits for its first load. */
export async function openTestPhone(company, userId, { getOverrides, ...dependencies } = {}) {
  const { clients, session } = await connectUser(company, userId);
  const client = await openEmulatorClient(clients, session, {
    ...dependencies,
    getOverrides(transport) {
      const guardedTransport = guardListenerStart(transport);
      return { ...guardedTransport, ...getOverrides?.(guardedTransport) };
    },
  });
  onTestFinished(() => client.closeClient());
  await waitUntilLoaded(client);
  return { clients, client };
}
