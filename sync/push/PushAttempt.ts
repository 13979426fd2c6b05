import { listSentOperations, type PushResponse } from '@/domain/operations/protocol';
import type { Timestamp } from '@/domain/records/types';
import { SECOND_MS } from '@/domain/time';
import type { SyncDependencies } from '@/sync/ports';
import { REQUEST_TIMEOUT_MS, sendAbortableRequest } from '@/sync/timeout';

import type { PushSelection } from './selectPushContent';

/** The user is told of a request that is unanswered for this long. */
export const SLOW_PUSH_MS = 4 * SECOND_MS;
/** For the connection, the headers and the server. */
const BASE_DURATION_MS = 6 * SECOND_MS;
/** A link of 30 kbit/s that also carries the response, a load and a photo. */
const MIN_LENGTH_PER_MS = 1;

/** One push request. `fetch` reports no upload progress, so only its age tells a slow request from a lost one. */
export class PushAttempt {
  readonly clientIds: string[];
  isSlow = false;
  private readonly sentAt: Timestamp;
  /** True once the weakest supported link would have completed the request. */
  private isOverdue = false;
  private isAbortRequested = false;
  private readonly controller = new AbortController();

  constructor(
    private readonly dependencies: SyncDependencies,
    readonly selection: PushSelection,
  ) {
    this.clientIds = listSentOperations(selection.content).map(({ clientId }) => clientId);
    this.sentAt = dependencies.clock.getTime();
  }

  get ageMs(): number {
    return this.dependencies.clock.getTime() - this.sentAt;
  }

  /** The timeout starts short, for a dead socket, and doubles with `failureCount`, for a slow server. */
  async sendRequest(failureCount: number, onSlow: () => void): Promise<PushResponse> {
    const { transport, session, clock } = this.dependencies;
    const request = { ...session, sentAt: this.sentAt, ...this.selection.content };
    const cancelSlowTimer = clock.startTimer(() => {
      this.isSlow = true;
      onSlow();
    }, SLOW_PUSH_MS);
    const maxDurationMs = BASE_DURATION_MS + this.selection.length / MIN_LENGTH_PER_MS;
    const cancelOverdueTimer = clock.startTimer(() => {
      this.isOverdue = true;
      if (this.isAbortRequested) this.abortRequest();
    }, maxDurationMs);
    const timeoutMs = Math.min(maxDurationMs * 2 ** (failureCount + 1), REQUEST_TIMEOUT_MS);
    try {
      const response = await sendAbortableRequest(
        clock,
        (signal) => transport.pushOperations(request, signal),
        { signal: this.controller.signal, timeoutMs },
      );
      if (response.receivedLength === undefined && response.results[0]?.clientId !== this.clientIds[0])
        throw new Error('The response has no result for the first operation');
      return response;
    } finally {
      cancelSlowTimer();
      cancelOverdueTimer();
    }
  }

  abortRequest(): void {
    this.controller.abort();
  }

  /** Aborts the request once it can no longer be making progress. */
  abortWhenOverdue(): void {
    this.isAbortRequested = true;
    if (this.isOverdue) this.abortRequest();
  }
}
