import { useEffect } from 'react';

import type { AccessState } from '@/domain/operations/protocol';
import { useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';

import { useTokenSignIn, type TokenSignInOptions } from './useTokenSignIn';

/**
 * Returns the user's access. Approving a join request as an existing person revokes its session, so a revoked one
 * first asks for that person's, and counts as `active` until the server refuses.
 */
export function useAccessState(options: TokenSignInOptions): AccessState {
  const client = useSyncClient();
  const { session } = client;
  const { access } = useSyncStatus();
  const { mutate, isError } = useTokenSignIn(options);
  useEffect(() => {
    if (access === 'revoked') mutate({ functionName: 'resumeApprovedSession', data: session });
  }, [access, mutate, session]);
  useEffect(() => {
    // The account may have been erased from another device.
    if (access === 'erased') void client.eraseLocalData();
  }, [access, client]);
  return access === 'revoked' && !isError ? 'active' : access;
}
