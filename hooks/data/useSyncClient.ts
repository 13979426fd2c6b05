import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/hooks/interface/useRequiredContext';
import type { FailureGroup } from '@/sync/outbox/failureGroups';
import type { OutboxItem } from '@/sync/outbox/outboxItem';
import type { SyncClient, SyncStatus } from '@/sync/SyncClient';

export const SyncClientContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  return useRequiredContext(SyncClientContext, 'SyncClientContext');
}

export function useSyncStatus(): SyncStatus {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribeToState, client.getStatus);
}

export function useOutboxItems(): readonly OutboxItem[] {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribeToState, client.listOutboxItems);
}

export function useFailureGroups(): readonly FailureGroup[] {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribeToState, client.listFailureGroups);
}
