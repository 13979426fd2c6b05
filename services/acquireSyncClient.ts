import type { Session } from '@/domain/operations/protocol';
import { TaskMutex } from '@/domain/TaskMutex';
import type { Unsubscribe } from '@/sync/ports';
import type { SyncClient } from '@/sync/SyncClient';

import { openSyncClient, type DataServices } from './DataServices';

interface SharedClient {
  client: SyncClient;
  holderCount: number;
  unsubscribeFromLink: Unsubscribe;
}

export interface SyncClientLease {
  client: SyncClient;
  /** The last release closes the client. */
  releaseClient(): Promise<void>;
}

/** Orders opening and closing, so that two clients never write the same storage. */
const lifecycleMutex = new TaskMutex();
let currentClient: SharedClient | null = null;

async function openSharedClient(services: DataServices, session: Session): Promise<SharedClient> {
  const client = await openSyncClient(services, session);
  const unsubscribeFromLink = services.connectivity.subscribeToLink((isConnected) =>
    client.setConnected(isConnected),
  );
  return { client, holderCount: 0, unsubscribeFromLink };
}

async function closeCurrentClient(): Promise<void> {
  const shared = currentClient;
  currentClient = null;
  shared?.unsubscribeFromLink();
  await shared?.client.closeClient();
}

/**
 * Returns the process's one sync client, which the screens and the background task share. Each sign-in has a
 * `session` object of its own, and a new one closes the client of the previous one.
 */
export function acquireSyncClient(services: DataServices, session: Session): Promise<SyncClientLease> {
  return lifecycleMutex.runTask(async () => {
    if (currentClient?.client.session !== session) await closeCurrentClient();
    const shared = (currentClient ??= await openSharedClient(services, session));
    shared.holderCount += 1;
    const releaseClient = () =>
      lifecycleMutex.runTask(async () => {
        shared.holderCount -= 1;
        if (shared.holderCount === 0 && shared === currentClient) await closeCurrentClient();
      });
    return { client: shared.client, releaseClient };
  });
}
