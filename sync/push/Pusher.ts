import { createFailure, OperationError, type Failure } from '@/domain/operations/errors';
import { MAX_BATCH_LENGTH, RequestError, type PushResponse } from '@/domain/operations/protocol';
import type { Timestamp } from '@/domain/records/types';
import { MINUTE_MS } from '@/domain/time';
import { AdaptiveSize } from '@/sync/AdaptiveSize';
import type { LocalState } from '@/sync/LocalState';
import type { SyncDependencies } from '@/sync/ports';
import { RetryTimer } from '@/sync/RetryTimer';

import { PushAttempt } from './PushAttempt';
import { selectPushContent, type PayloadProgress } from './selectPushContent';

/** In characters of JSON. The initial size holds about 150 ordinary operations. */
const PUSH_SIZE_BOUNDS = { minSize: 2000, initialSize: 50_000, maxSize: MAX_BATCH_LENGTH };

interface PushObserver {
  onSuccess(): void;
  onAccessDenied(): void;
}

function toPushFailure(error: unknown): Failure {
  if (error instanceof OperationError && error.failure.code === 'rate_limited') return error.failure;
  const isDenied = error instanceof RequestError && error.code === 'permission-denied';
  return createFailure(isDenied ? 'permission_denied' : 'server_unreachable');
}

/** The server rounds the remaining minutes up, and its windows end on a full minute. */
function getLimitEnd({ code, params }: Failure, now: Timestamp): Timestamp | null {
  return code === 'rate_limited' ? (Math.floor(now / MINUTE_MS) + Number(params.count)) * MINUTE_MS : null;
}

/** Sends the outbox in order, one request at a time, and retries without limit. */
export class Pusher {
  hasFailed = false;
  /** True from a slow request until a quick one, or until nothing is left to send. */
  isSlow = false;
  /** Set while the server refuses pushes because the user has reached a limit. */
  limitEndsAt: Timestamp | null = null;
  private readonly size = new AdaptiveSize(PUSH_SIZE_BOUNDS);
  /** Kept in memory only: after a restart, the response to the first part restores it. */
  private payloadProgress: PayloadProgress | null = null;
  private attempt: PushAttempt | null = null;
  private isStopped = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly observer: PushObserver,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
  }

  /** Sends the next request, unless one is awaited or a retry is scheduled. */
  requestPush(): void {
    if (this.isStopped || this.isResponseAwaited() || this.retryTimer.isWaiting) return;
    if (this.attempt) this.size.recordSuccess(this.attempt.selection.length, this.attempt.ageMs);
    const selection = selectPushContent(this.state.outbox, this.size.value, this.payloadProgress);
    if (!selection) return this.clearFailure({ isSlow: false });
    this.attempt?.abortRequest();
    const attempt = new PushAttempt(this.dependencies, selection);
    this.attempt = attempt;
    void attempt
      .sendRequest(this.retryTimer.failureCount, () => this.handleSlowRequest())
      .then(
        (response) => this.handleResponse(attempt, response),
        (error: unknown) => this.handleError(attempt, error),
      );
  }

  /** Skips the backoff, and the timeout of a lost request. A request that may be making progress continues. */
  restartPush(): void {
    this.retryTimer.resetBackoff();
    this.attempt?.abortWhenOverdue();
    this.requestPush();
  }

  stopPush(): void {
    this.isStopped = true;
    this.attempt?.abortRequest();
    this.attempt = null;
    this.retryTimer.cancelRetry();
  }

  /** The listener can deliver the results of a request whose response is lost. */
  private isResponseAwaited(): boolean {
    return this.attempt?.clientIds.some((id) => this.state.outbox.getItem(id)?.result === null) ?? false;
  }

  private clearFailure({ isSlow }: { isSlow: boolean }): void {
    this.hasFailed = false;
    this.limitEndsAt = null;
    this.isSlow = isSlow;
  }

  private handleSlowRequest(): void {
    this.isSlow = this.isResponseAwaited();
    this.state.reportChange();
  }

  private handleResponse(attempt: PushAttempt, { results, receivedLength }: PushResponse): void {
    if (this.attempt !== attempt) return;
    const { content, length } = attempt.selection;
    const clientId = content.partialOperation?.clientId;
    this.attempt = null;
    this.payloadProgress = clientId && receivedLength ? { clientId, payloadOffset: receivedLength } : null;
    this.size.recordSuccess(length, attempt.ageMs);
    this.clearFailure(attempt);
    this.retryTimer.resetBackoff();
    this.state.applyResults(results);
    this.state.reportChange();
    this.observer.onSuccess();
  }

  private handleError(attempt: PushAttempt, error: unknown): void {
    if (this.attempt !== attempt) return;
    const lastError = toPushFailure(error);
    this.attempt = null;
    this.size.recordFailure(attempt.selection.length);
    this.limitEndsAt = getLimitEnd(lastError, this.dependencies.clock.getTime());
    this.hasFailed = this.limitEndsAt === null;
    // Only the first item records the attempt, so that a day offline does not rewrite the whole outbox.
    const firstItem = this.state.outbox.getItem(attempt.clientIds[0] ?? '');
    if (this.hasFailed && firstItem?.result === null)
      this.state.outbox.updateItem(firstItem.clientId, { attempts: firstItem.attempts + 1, lastError });
    this.retryTimer.scheduleRetry(() => this.requestPush());
    this.state.reportChange();
    if (error instanceof RequestError && ['permission-denied', 'unauthenticated'].includes(error.code))
      this.observer.onAccessDenied();
  }
}
