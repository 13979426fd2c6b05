import { useCallback } from 'react';

import { queryClient } from '@/lib/queryClient';
import { endSession } from '@/redux/slices/sessionSlice';

import { useSyncClient } from './data/useSyncClient';
import { useAppDispatch } from './useInterfaceStore';
import { useServices } from './useServices';

/** Returns a function that clears the replica, keeps the outbox for this user's next sign-in, and signs out. */
export function useSignOut(): () => Promise<void> {
  const { backend } = useServices();
  const client = useSyncClient();
  const dispatch = useAppDispatch();
  return useCallback(async () => {
    await client.closeClient({ clearsReplica: true });
    dispatch(endSession());
    queryClient.clear();
    await backend.signOut();
  }, [backend, client, dispatch]);
}
