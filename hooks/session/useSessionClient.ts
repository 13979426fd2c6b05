import { useEffect, useState } from 'react';

import type { Session } from '@/domain/operations/protocol';
import { TaskMutex } from '@/domain/TaskMutex';
import { openSyncClient, type DataServices } from '@/services/DataServices';
import type { SyncClient } from '@/sync/SyncClient';

/** Orders opening and closing, so that two clients never write the same storage. */
const lifecycleMutex = new TaskMutex();

/** Keeps a sync client open for `session`. Returns null while its stored data loads. */
export function useSessionClient(services: DataServices, session: Session): SyncClient | null {
  const [state, setState] = useState<{ client?: SyncClient; error?: unknown }>({});

  useEffect(() => {
    let closeClient: (() => Promise<void>) | undefined;
    lifecycleMutex
      .runTask(async () => {
        const client = await openSyncClient(services, session);
        const unsubscribe = services.connectivity.subscribeToLink((isConnected) =>
          client.setConnected(isConnected),
        );
        closeClient = () => {
          unsubscribe();
          return client.closeClient();
        };
        setState({ client });
      })
      .catch((error: unknown) => setState({ error }));
    return () => void lifecycleMutex.runTask(async () => closeClient?.());
  }, [services, session]);

  if (state.error) throw state.error;
  return state.client?.session === session ? state.client : null;
}
