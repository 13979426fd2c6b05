import { createFailure } from '@/domain/operations/errors';
import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, RequestError } from '@/domain/operations/protocol';
import { isAnonymousOperation } from '@/domain/operations/registry';
import type { Operation } from '@/domain/operations/types';

import type { LocalState } from './LocalState';
import type { OutboxItem } from './outbox/outboxItem';
import type { SyncDependencies } from './ports';
import { RetryTimer } from './RetryTimer';
import { applyRequestTimeout } from './timeout';

function toOperation({ clientId, op, payload, schemaVersion, occurredAt }: OutboxItem): Operation {
  return { clientId, op, payload, schemaVersion, occurredAt };
}

/** Selects the oldest unanswered items. Anonymous ones depend on no order and wait for a batch of their own. */
function selectBatch(items: readonly OutboxItem[], maxSize: number): OutboxItem[] {
  const unansweredItems = items.filter((item) => !item.result);
  const namedItems = unansweredItems.filter((item) => !isAnonymousOperation(item));
  let batchLength = 0;
  return (namedItems.length > 0 ? namedItems : unansweredItems)
    .slice(0, maxSize)
    .filter((item) => (batchLength += JSON.stringify(item.payload).length) <= MAX_BATCH_LENGTH);
}

interface PushObserver {
  onSuccess(): void;
  onAccessRefused(): void;
}

/** Sends the outbox in order, one batch at a time, and retries without limit. */
export class Pusher {
  hasFailed = false;
  private batchSize = MAX_BATCH_SIZE;
  private activeBatch: OutboxItem[] | null = null;
  private isStopped = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly observer: PushObserver,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
  }

  /** Sends the next batch, unless one is in flight or a retry is scheduled. */
  requestPush(): void {
    if (this.isStopped || this.activeBatch || this.retryTimer.isWaiting) return;
    const batch = selectBatch(this.state.outbox.listItems(), this.batchSize);
    if (batch.length > 0) void this.pushBatch(batch);
  }

  /** Sends at once. A request in flight is abandoned, which is safe because the server ignores duplicates. */
  restartPush(): void {
    this.activeBatch = null;
    this.retryTimer.resetBackoff();
    this.requestPush();
  }

  stopPush(): void {
    this.isStopped = true;
    this.activeBatch = null;
    this.retryTimer.cancelRetry();
  }

  private async pushBatch(batch: OutboxItem[]): Promise<void> {
    const { transport, session, clock } = this.dependencies;
    this.activeBatch = batch;
    try {
      const request = { ...session, sentAt: clock.getTime(), operations: batch.map(toOperation) };
      const { results } = await applyRequestTimeout(clock, transport.pushOperations(request));
      if (results[0]?.clientId !== batch[0]?.clientId)
        throw new Error('The response has no result for the first operation');
      if (this.activeBatch !== batch) return;
      this.hasFailed = false;
      this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_SIZE);
      this.state.applyResults(results);
      this.observer.onSuccess();
      this.restartPush();
    } catch (error) {
      if (this.activeBatch === batch) this.handleFailure(batch, error);
    }
  }

  private handleFailure(batch: OutboxItem[], error: unknown): void {
    const code = error instanceof RequestError ? error.code : null;
    const lastError = createFailure(
      code === 'permission-denied' ? 'permission_denied' : 'server_unreachable',
    );
    this.activeBatch = null;
    this.hasFailed = true;
    if (code === 'unavailable' || code === 'invalid-argument') this.batchSize = Math.ceil(batch.length / 2);
    // Only the first item records the attempt, so that a day offline does not rewrite the whole outbox.
    const firstItem = this.state.outbox.getItem(batch[0]?.clientId ?? '');
    if (firstItem && !firstItem.result)
      this.state.outbox.updateItem(firstItem.clientId, { attempts: firstItem.attempts + 1, lastError });
    this.retryTimer.scheduleRetry(() => this.requestPush());
    this.state.reportChange();
    if (code === 'permission-denied' || code === 'unauthenticated') this.observer.onAccessRefused();
  }
}
