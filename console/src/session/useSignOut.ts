import { useCallback } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { useStoredSession } from '@/console/src/hooks/useStoredState';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { queryClient } from '@/lib/queryClient';

/** Returns a function that removes the company's data from this browser. Unsynced changes stay stored. */
export function useSignOut(): () => Promise<void> {
  const { backend } = useServices();
  const client = useSyncClient();
  const [, setSession] = useStoredSession();
  return useCallback(async () => {
    await client.closeClient({ clearsReplica: true });
    setSession(null);
    queryClient.clear();
    await backend.signOut();
  }, [backend, client, setSession]);
}
