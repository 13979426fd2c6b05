import { formatRecordKey } from '@/domain/records/types';
import { MIN_BACKLOG_DOCUMENT_COUNT } from '@/domain/registry/replicaPages';
import type { LocalState } from '@/sync/LocalState';
import type { ChangeBatch } from '@/sync/ports';
import { EMPTY_PAGE_CURSOR } from '@/sync/replica/pageCursor';
import type { Replica } from '@/sync/replica/Replica';

import { Download, listPageResults } from './Download';
import { toLoadProgress, type LoadProgress } from './loadProgress';
import { parsePages, type ReplicaFetcher } from './ReplicaFetcher';
import { canApplyBatch, canReachByChanges, type SyncPoint } from './syncPoint';

/** What must follow a request of a download. */
export type DownloadOutcome = 'checkAccess' | 'continue' | 'listen' | 'poll';

/** Brings pages and change batches into the replica, and only in states that the server has held. */
export class ReplicaUpdater {
  private download: Download | null = null;
  /** The records that batches wrote since a backfill request was sent, whose response may predate them. */
  private overtakenKeys: Set<string> | null = null;

  constructor(
    private readonly state: LocalState,
    private readonly fetcher: ReplicaFetcher,
  ) {}

  /** The point after which changes are still needed. Null before the first download. */
  get syncPoint(): SyncPoint | null {
    return this.download?.state ?? this.state.replica?.position ?? null;
  }

  get progress(): LoadProgress | null {
    const download = this.download?.state;
    if (
      download &&
      (download.isFullLoad ||
        download.pageTokens.length > 0 ||
        download.loadedCount >= MIN_BACKLOG_DOCUMENT_COUNT)
    )
      return toLoadProgress('download', download);
    const backfill = this.state.replica?.position.backfill;
    return backfill?.pageTokens.length ? toLoadProgress('backfill', backfill) : null;
  }

  async restoreProgress(): Promise<void> {
    const { download, partialRecord } = await this.state.downloadStorage.loadProgress();
    this.fetcher.partialRecord = partialRecord;
    this.download = download?.canApplyTo(this.state.replica) ? download : null;
  }

  /** Chooses the cheapest way to `head`: the download in progress, a catch-up or a full load. */
  planDownload(head: SyncPoint): void {
    const { replica } = this.state;
    const candidates = [this.download, replica && Download.createCatchUp(replica, head.viewer)];
    this.download =
      candidates.find((download) => download && canReachByChanges(download.state, head)) ??
      Download.createFullLoad(replica, head);
  }

  clearData(): Promise<void> {
    this.download = null;
    this.fetcher.partialRecord = null;
    return this.state.clearReplica();
  }

  /** Sends one request of the download, and applies the download if that completes it. */
  async advanceDownload(): Promise<DownloadOutcome> {
    const { replica, downloadStorage } = this.state;
    const download = (this.download ??= replica && Download.createCatchUp(replica, replica.position.viewer));
    if (!download) return 'checkAccess';
    if (download.state.isFullLoad && !download.hasEarlierResults) await this.fetchEarlierResults(download);
    const startsRound = download.isRoundComplete;
    const response = await this.fetcher.fetchPages(download.listNextTokens());
    if (!canReachByChanges(download.state, response)) return 'checkAccess';
    const pages = parsePages(response.pages);
    download.addPages(response, pages);
    const { sequence, isFullLoad, loadedCount } = download.state;
    const isConsistent =
      download.isRoundComplete &&
      response.isCurrent &&
      response.sequence.sequenceNumber === sequence.sequenceNumber;
    if (!isConsistent) {
      downloadStorage.saveDownload(download, response.pages);
      this.state.applyResults(listPageResults(pages));
    }
    if (!download.isRoundComplete) return 'continue';
    // Where commits follow each other too closely for a round, the first batch of a listener completes it.
    if (!isConsistent)
      return startsRound && response.documentCount < MIN_BACKLOG_DOCUMENT_COUNT ? 'listen' : 'continue';
    this.applyBatch({ sequence, writes: [], results: [] });
    // The cause of a backlog, such as an import, may still be running.
    return !isFullLoad && loadedCount >= MIN_BACKLOG_DOCUMENT_COUNT ? 'poll' : 'listen';
  }

  /** Applies the changes after `syncPoint`, and with them the download. Returns false if they do not apply. */
  applyBatch(batch: ChangeBatch): boolean {
    const { download, state, syncPoint } = this;
    if (!syncPoint || !canApplyBatch(syncPoint, batch)) return false;
    const replica = download ? download.prepareReplica(state.replica) : state.replica;
    if (!replica) return false;
    this.download = null;
    for (const { collection, record } of batch.writes)
      this.overtakenKeys?.add(formatRecordKey(collection, record.id));
    state.applyChangeBatch(replica, {
      sequence: batch.sequence,
      writes: (download?.listWrites() ?? []).concat(batch.writes),
      results: listPageResults(download?.pages ?? []).concat(batch.results),
    });
    if (download) this.deleteStoredProgress();
    return true;
  }

  /** Returns the replica whose backfill can go on, if there is one. */
  findIncompleteReplica(): Replica | null {
    const { replica } = this.state;
    return !this.download && replica?.position.backfill.pageTokens.length ? replica : null;
  }

  /**
   * Sends one request of the backfill, while batches keep arriving. It takes only the versions that are current at
   * the replica's cursor; later ones arrive as changes. Returns false if the response does not apply.
   */
  async advanceBackfill(replica: Replica): Promise<boolean> {
    const { pageTokens, loadedCount } = replica.position.backfill;
    const start = replica.position;
    const overtakenKeys = (this.overtakenKeys = new Set());
    try {
      const response = await this.fetcher.fetchPages(pageTokens);
      if (!canReachByChanges(start, response)) return false;
      const writes = parsePages(response.pages).flatMap(({ collection, records }) =>
        records
          .filter(
            ({ id, sequenceNumber = 0 }) =>
              sequenceNumber <= replica.cursor &&
              sequenceNumber !== replica.getRecord(collection, id)?.sequenceNumber &&
              !overtakenKeys.has(formatRecordKey(collection, id)),
          )
          .map((record) => ({ collection, record })),
      );
      const backfill = {
        pageTokens: response.nextPageTokens,
        loadedCount: loadedCount + response.documentCount,
      };
      replica.updatePosition({ backfill: backfill.pageTokens.length > 0 ? backfill : EMPTY_PAGE_CURSOR });
      this.state.applyWrites(replica, writes);
      this.deleteStoredProgress();
      return true;
    } finally {
      this.overtakenKeys = null;
    }
  }

  /** The deletion queues behind the save of the replica that has absorbed the progress. */
  private deleteStoredProgress(): void {
    const { downloadStorage } = this.state;
    if (this.findIncompleteReplica()) return downloadStorage.deleteDownload();
    this.fetcher.partialRecord = null;
    void downloadStorage.deleteProgress();
  }

  private async fetchEarlierResults(download: Download): Promise<void> {
    const clientIds = Array.from(this.state.outbox.subsets.unacknowledged.keys());
    this.state.applyResults(await this.fetcher.fetchResults(clientIds));
    download.hasEarlierResults = true;
  }
}
