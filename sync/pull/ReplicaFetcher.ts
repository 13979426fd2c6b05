import { chunk, clamp } from 'es-toolkit';

import { MAX_RESULT_LOOKUP_COUNT, RequestError, type ReplicaHead } from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import type { BaseRecord } from '@/domain/records/types';
import {
  MAX_PAGE_TOKEN_COUNT,
  MAX_RESPONSE_RECORD_COUNT,
  MIN_RESPONSE_RECORD_COUNT,
  type PageToken,
  type RecordFragment,
  type ReplicaPageResponse,
  type SerializedPage,
} from '@/domain/registry/replicaPages';
import { SECOND_MS } from '@/domain/time';
import { AdaptiveSize } from '@/sync/AdaptiveSize';
import type { SyncDependencies } from '@/sync/ports';
import type { ReplicaPage } from '@/sync/replica/Replica';
import { REQUEST_TIMEOUT_MS, sendAbortableRequest } from '@/sync/timeout';

import type { DownloadStorage, PartialRecord } from './DownloadStorage';

/** About 20 KB of compressed tools, which takes 5 s at 30 kbit/s. */
const INITIAL_RESPONSE_RECORD_COUNT = 250;
/** A request that takes this long is large enough, so the next one does not grow. */
const SLOW_RESPONSE_MS = 4 * SECOND_MS;
/** On a link this slow, starting the listeners would hold up the user's own changes for seconds. */
const SLOW_LINK_RESPONSE_MS = SECOND_MS;
/** Requests are sized to take a few seconds. The timeout grows from here where they take longer. */
export const MIN_PULL_TIMEOUT_MS = 10 * SECOND_MS;
const TIMEOUT_GROWTH_FACTOR = 2;

export function parsePages(pages: SerializedPage[]): ReplicaPage[] {
  return pages.map(({ collection, recordsJson }) => ({
    collection,
    records: JSON.parse(recordsJson) as BaseRecord[],
  }));
}

/** Sends the puller's requests, one at a time, in sizes that suit the link. */
export class ReplicaFetcher {
  partialRecord: PartialRecord | null = null;
  private lastDurationMs = 0;
  private activeRequest: { controller: AbortController; startTime: number } | null = null;
  private readonly recordCount = new AdaptiveSize({
    minSize: MIN_RESPONSE_RECORD_COUNT,
    initialSize: INITIAL_RESPONSE_RECORD_COUNT,
    maxSize: MAX_RESPONSE_RECORD_COUNT,
  });

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly storage: DownloadStorage,
  ) {}

  get isLinkSlow(): boolean {
    return this.lastDurationMs >= SLOW_LINK_RESPONSE_MS;
  }

  /** For a new link, about which the duration of the last request says nothing. */
  resetMeasuredDuration(): void {
    this.lastDurationMs = 0;
  }

  /** Forgets that the link was fast, because the phone may have moved since the last request. */
  resetRequestSize(): void {
    this.recordCount.value = Math.min(this.recordCount.value, INITIAL_RESPONSE_RECORD_COUNT);
  }

  abortRequest(): void {
    this.activeRequest?.controller.abort();
  }

  /** For a request that was sent while the link was down. It may be lost, or have got through as the link returned. */
  abortRequestAfter(maxDurationMs: number): void {
    const { activeRequest } = this;
    const { clock } = this.dependencies;
    if (!activeRequest) return;
    const remainingMs = activeRequest.startTime + maxDurationMs - clock.getTime();
    clock.startTimer(() => activeRequest.controller.abort(), clamp(remainingMs, 0, maxDurationMs));
  }

  async fetchHead(clientIds: string[] = []): Promise<ReplicaHead> {
    const { transport, session } = this.dependencies;
    const head = await this.sendRequest((signal) =>
      transport.getReplicaHead({ ...session, clientIds }, signal),
    );
    if (!head.access) throw new Error('The response has no access state');
    return head;
  }

  /** Fetches stored results, which the changes after a new cursor would never include. */
  async fetchResults(clientIds: string[]): Promise<OperationResult[]> {
    const results: OperationResult[] = [];
    for (const idChunk of chunk(clientIds, MAX_RESULT_LOOKUP_COUNT)) {
      const head = await this.fetchHead(idChunk);
      if (head.access !== 'active')
        throw new RequestError('permission-denied', `Expected access active, found ${head.access}`);
      results.push(...head.results);
    }
    return results;
  }

  /** The last fragment of a large record is returned as a page with the whole record. */
  async fetchPages(allTokens: PageToken[]): Promise<ReplicaPageResponse> {
    const { transport, session } = this.dependencies;
    const { partialRecord, recordCount } = this;
    const request = {
      ...session,
      pageTokens: allTokens.slice(0, MAX_PAGE_TOKEN_COUNT),
      maxRecordCount: recordCount.value,
      partialRecord: partialRecord && { hash: partialRecord.hash, length: partialRecord.text.length },
    };
    try {
      const response = await this.sendRequest((signal) => transport.getReplicaPage(request, signal));
      const durationMs = this.lastDurationMs;
      // A response without further tokens may have been far smaller than requested.
      if (response.nextPageTokens.length > 0 && durationMs < SLOW_RESPONSE_MS)
        recordCount.recordSuccess(request.maxRecordCount, durationMs - response.readDurationMs);
      return {
        ...response,
        pages: response.fragment ? this.addFragment(response.fragment) : response.pages,
        nextPageTokens: [...response.nextPageTokens, ...allTokens.slice(MAX_PAGE_TOKEN_COUNT)],
      };
    } catch (error) {
      recordCount.recordFailure(request.maxRecordCount);
      throw error;
    }
  }

  private addFragment({ collection, hash, offset, text, isLast }: RecordFragment): SerializedPage[] {
    const json = (this.partialRecord?.text ?? '').slice(0, offset) + text;
    this.partialRecord = isLast ? null : { hash, text: json };
    if (this.partialRecord) this.storage.savePartialRecord(this.partialRecord);
    return isLast ? [{ collection, recordsJson: `[${json}]` }] : [];
  }

  private sendRequest<Value>(send: (signal: AbortSignal) => Promise<Value>): Promise<Value> {
    const { clock } = this.dependencies;
    const timeoutMs = clamp(
      TIMEOUT_GROWTH_FACTOR * this.lastDurationMs,
      MIN_PULL_TIMEOUT_MS,
      REQUEST_TIMEOUT_MS,
    );
    const controller = new AbortController();
    const startTime = clock.getTime();
    this.activeRequest = { controller, startTime };
    return sendAbortableRequest(clock, send, { signal: controller.signal, timeoutMs }).finally(() => {
      this.activeRequest = null;
      this.lastDurationMs = clock.getTime() - startTime;
    });
  }
}
