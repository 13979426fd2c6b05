import { createFailure } from '@/domain/operations/errors';
import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, RequestError } from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import { MINUTE_MS } from '@/domain/time';

import type { LocalState } from './LocalState';
import type { Outbox } from './outbox/Outbox';
import { toOperation, type OutboxItem } from './outbox/outboxItem';
import type { SyncDependencies } from './ports';
import { RetryTimer } from './RetryTimer';
import { applyRequestTimeout } from './timeout';

/** A request that fails after this long has timed out, possibly because it is too large for the link. */
const SLOW_FAILURE_MS = MINUTE_MS;

/** Selects the oldest unacknowledged items. Anonymous ones depend on no order and wait for a batch of their own. */
function selectBatch({ subsets }: Outbox, maxSize: number): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let batchLength = 0;
  for (const item of (subsets.unacknowledged.size > 0
    ? subsets.unacknowledged
    : subsets.unacknowledgedAnonymous
  ).values()) {
    batchLength += JSON.stringify(item.payload).length;
    if (batch.length === maxSize || batchLength > MAX_BATCH_LENGTH) break;
    batch.push(item);
  }
  return batch;
}

interface PushObserver {
  onSuccess(): void;
  onAccessDenied(): void;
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

  /** Sends the next batch, unless one is awaited or a retry is scheduled. */
  requestPush(): void {
    const { outbox } = this.state;
    // The listener can deliver the results of a batch whose response was lost.
    const isAwaited = this.activeBatch?.some((item) => outbox.getItem(item.clientId)?.result === null);
    if (this.isStopped || isAwaited || this.retryTimer.isWaiting) return;
    const batch = selectBatch(outbox, this.batchSize);
    this.activeBatch = batch;
    if (batch.length > 0) void this.pushBatch(batch);
    else this.hasFailed = false;
  }

  /** Sends at once, without waiting for a request in flight. That is safe because the server ignores duplicates. */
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

  private pushBatch(batch: OutboxItem[]): Promise<void> {
    const { clock } = this.dependencies;
    const sentAt = clock.getTime();
    return this.sendBatch(batch, sentAt).then(
      (results) => this.handleResults(batch, results),
      (error: unknown) => this.handleFailure(batch, error, clock.getTime() - sentAt),
    );
  }

  private async sendBatch(batch: OutboxItem[], sentAt: number): Promise<OperationResult[]> {
    const { transport, session, clock } = this.dependencies;
    const request = { ...session, sentAt, operations: batch.map(toOperation) };
    const { results } = await applyRequestTimeout(clock, transport.pushOperations(request));
    if (results[0]?.clientId !== batch[0]?.clientId)
      throw new Error('The response has no result for the first operation');
    return results;
  }

  /** The results of a request that is no longer awaited count too, so that restarts cannot starve a slow link. */
  private handleResults(batch: OutboxItem[], results: OperationResult[]): void {
    if (this.isStopped) return;
    this.hasFailed = false;
    this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_SIZE);
    this.retryTimer.resetBackoff();
    if (this.activeBatch === batch) this.activeBatch = null;
    this.state.applyResults(results);
    this.state.reportChange();
    this.observer.onSuccess();
  }

  private handleFailure(batch: OutboxItem[], error: unknown, durationMs: number): void {
    if (this.activeBatch !== batch) return;
    const code = error instanceof RequestError ? error.code : null;
    const lastError = createFailure(
      code === 'permission-denied' ? 'permission_denied' : 'server_unreachable',
    );
    this.activeBatch = null;
    this.hasFailed = true;
    if (code === 'unavailable' || code === 'invalid-argument' || durationMs >= SLOW_FAILURE_MS)
      this.batchSize = Math.ceil(batch.length / 2);
    // Only the first item records the attempt, so that a day offline does not rewrite the whole outbox.
    const firstItem = this.state.outbox.getItem(batch[0]?.clientId ?? '');
    if (firstItem && !firstItem.result)
      this.state.outbox.updateItem(firstItem.clientId, { attempts: firstItem.attempts + 1, lastError });
    this.retryTimer.scheduleRetry(() => this.requestPush());
    this.state.reportChange();
    if (code === 'permission-denied' || code === 'unauthenticated') this.observer.onAccessDenied();
  }
}
