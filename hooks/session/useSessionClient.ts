import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Session } from '@/domain/operations/protocol';
import { acquireSyncClient } from '@/services/acquireSyncClient';
import type { DataServices } from '@/services/DataServices';
import type { SyncClient } from '@/sync/SyncClient';

/** Keeps a sync client open for `session`. Returns null while its stored data loads. */
export function useSessionClient(services: DataServices, session: Session): SyncClient | null {
  const [state, setState] = useState<{ client?: SyncClient; error?: unknown }>({});

  useEffect(() => {
    const lease = acquireSyncClient(services, session);
    lease.then(
      ({ client }) => setState({ client }),
      (error: unknown) => setState({ error }),
    );
    return () => void lease.then(({ releaseClient }) => releaseClient(), noop);
  }, [services, session]);

  if (state.error) throw state.error;
  return state.client?.session === session ? state.client : null;
}
