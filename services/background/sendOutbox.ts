import type { Session } from '@/domain/operations/protocol';
import { MINUTE_MS } from '@/domain/time';
import { acquireSyncClient } from '@/services/acquireSyncClient';
import { systemClock, type DataServices } from '@/services/DataServices';
import { Outbox } from '@/sync/outbox/Outbox';
import { isUnsynced, type OutboxItem } from '@/sync/outbox/outboxItem';
import type { SyncClient } from '@/sync/SyncClient';

/** Bounds the battery use on a link that passes no data. Android ends a task after 10 minutes. */
export const BACKGROUND_SEND_TIMEOUT_MS = 2 * MINUTE_MS;

function hasUnsentItems(items: readonly OutboxItem[]): boolean {
  return items.some((item) => !item.result || isUnsynced(item));
}

function waitUntilSent(client: SyncClient, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = systemClock.startTimer(stopWaiting, BACKGROUND_SEND_TIMEOUT_MS);
    const unsubscribe = client.subscribeToState(checkState);

    function stopWaiting(): void {
      cancelTimer();
      unsubscribe();
      resolve();
    }

    function checkState(): void {
      const canSend = !signal.aborted && client.getStatus().access === 'active';
      if (!canSend || !hasUnsentItems(client.listOutboxItems())) stopWaiting();
    }

    signal.addEventListener('abort', stopWaiting);
    checkState();
  });
}

/** The background task: sends the outbox and its photos. `DataServices` has neither Bluetooth nor location. */
export async function sendOutbox(
  services: DataServices,
  getSession: () => Session | null,
  signal: AbortSignal,
): Promise<void> {
  const session = getSession();
  if (!session) return;
  // This copy is only read. With nothing to send, the task loads no replica and opens no connection.
  const storedOutbox = new Outbox(services.keyValueStore, session);
  await storedOutbox.loadItems();
  if (!hasUnsentItems(storedOutbox.listItems()) || getSession() !== session) return;

  const { client, releaseClient } = await acquireSyncClient(services, session);
  // A client that was suspended with the app has dead sockets and a long backoff.
  client.restartSync();
  await waitUntilSent(client, signal);
  await releaseClient();
}
