import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restoration } from '@/hooks/useRestoredRecord';
import type { SyncStatus } from '@/sync/SyncClient';

import { useSyncClient } from './useSyncClient';

export type LoadStatus = 'complete' | 'fetching' | 'failed';

function getHistoryStatus({ hasAllRecords, isOffline, loadProgress }: SyncStatus): LoadStatus {
  if (hasAllRecords) return 'complete';
  // Without `loadProgress`, the remaining records are in storage and need no connection.
  return isOffline && loadProgress ? 'failed' : 'fetching';
}

/** Returns the state of the records that load behind the screens. Until `isComplete`, an absent one may exist. */
export function useHistoryLoad(): Restoration & { status: LoadStatus; isComplete: boolean } {
  const client = useSyncClient();
  const status = useSyncExternalStore(client.subscribeToState, () => getHistoryStatus(client.getStatus()));
  return {
    status,
    isComplete: status === 'complete',
    isFetching: status === 'fetching',
    hasFailed: status === 'failed',
    retryFetch: () => client.restartSync(),
  };
}

/** Returns the text that replaces a statement about records whose load has `status`, or undefined once it is complete. */
export function usePendingText(status: LoadStatus): string | undefined {
  const { t } = useTranslation();
  if (status === 'complete') return undefined;
  return t(status === 'fetching' ? 'common.loading' : 'common.notLoaded');
}
