import { useCallback } from 'react';

import type { Session } from '@/domain/operations/protocol';
import { queryClient } from '@/lib/queryClient';
import { endSession, startSession } from '@/redux/slices/sessionSlice';

import { useSyncClient } from './data/useSyncClient';
import { useAppDispatch } from './useInterfaceStore';
import { useServices } from './useServices';

/**
 * Returns a function that clears the replica, keeps the outbox for this user's next sign-in, and starts
 * `nextSession` unless that is null.
 */
export function useSessionChange(): (nextSession: Session | null) => Promise<void> {
  const client = useSyncClient();
  const dispatch = useAppDispatch();
  return useCallback(
    async (nextSession) => {
      await client.closeClient({ clearsReplica: true });
      dispatch(nextSession ? startSession(nextSession) : endSession());
      queryClient.clear();
    },
    [client, dispatch],
  );
}

export function useSignOut(): () => Promise<void> {
  const { backend } = useServices();
  const changeSession = useSessionChange();
  return useCallback(async () => {
    await changeSession(null);
    await backend.signOut();
  }, [backend, changeSession]);
}
