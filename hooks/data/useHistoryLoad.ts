import type { Restoration } from '@/hooks/useRestoredRecord';

import { useSyncClient, useSyncStatus } from './useSyncClient';

/** Returns the state of the records that load behind the screens. Until `isComplete`, an absent one may exist. */
export function useHistoryLoad(): Restoration & { isComplete: boolean } {
  const client = useSyncClient();
  const { hasAllRecords, isOffline } = useSyncStatus();
  return {
    isComplete: hasAllRecords,
    isFetching: !hasAllRecords && !isOffline,
    hasFailed: !hasAllRecords && isOffline,
    retryFetch: () => client.restartSync(),
  };
}
