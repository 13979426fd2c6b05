import { noop } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import type { OperationResult } from '@/domain/operations/types';
import type { RecordWrite } from '@/domain/records/types';
import { TaskMutex } from '@/domain/TaskMutex';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { Outbox } from './outbox/Outbox';
import { listFailures, needsReplay } from './outbox/outboxItem';
import { listDeletedPrivatePhotos } from './photos/listDeletedPrivatePhotos';
import { PhotoFiles } from './photos/PhotoFiles';
import type { ChangeBatch, SyncDependencies } from './ports';
import { DownloadStorage } from './pull/DownloadStorage';
import type { Replica } from './replica/Replica';
import { ReplicaStorage } from './replica/ReplicaStorage';
import { RetryTimer } from './RetryTimer';
import { OptimisticView } from './view/OptimisticView';

const STORAGE_BACKOFF = { baseDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };
/** Keeps the search for orphaned photos out of the start of the app. */
const PHOTO_CLEANUP_DELAY_MS = 5 * SECOND_MS;
/** Beyond this, building a new view costs less than passing each change to the old one and its indexes. */
const MAX_REBASE_WRITE_COUNT = 5000;

/** Keeps the outbox, the replica, the view and the photo files consistent, in memory and in storage. */
export class LocalState {
  readonly outbox: Outbox;
  readonly photoFiles: PhotoFiles;
  readonly downloadStorage: DownloadStorage;
  replica: Replica | null = null;
  view: OptimisticView | null = null;
  /** True while storage refuses the replica. The stored one is then older than the one in memory, or absent. */
  isStorageFull = false;
  /** True until the stored replica's deferred pages are in the view. */
  isReadingHistory = true;
  /** A closed state starts no write, because another client may have opened the same storage. */
  isClosed = false;
  private readonly replicaStorage: ReplicaStorage;
  private readonly storageMutex = new TaskMutex();
  private readonly saveRetryTimer: RetryTimer;
  private isSaveScheduled = false;
  private cancelPhotoCleanup: () => void = noop;

  constructor(
    private readonly dependencies: SyncDependencies,
    readonly reportChange: () => void,
  ) {
    this.outbox = new Outbox(dependencies.keyValueStore, dependencies.session);
    this.photoFiles = new PhotoFiles(dependencies, this);
    this.replicaStorage = new ReplicaStorage(dependencies.keyValueStore, dependencies.session);
    this.downloadStorage = new DownloadStorage(
      dependencies.keyValueStore,
      dependencies.session,
      this.storageMutex,
    );
    this.saveRetryTimer = new RetryTimer(dependencies, STORAGE_BACKOFF);
  }

  get hasAllRecords(): boolean {
    return !this.isReadingHistory && this.replica?.position.backfill.pageTokens.length === 0;
  }

  /** Resolves once the view has what scanning and custody need. History follows. */
  async loadState(): Promise<void> {
    // The reads are sequential, because AsyncStorage merges concurrent ones and fails them together.
    await this.outbox.loadItems();
    this.setReplica(await this.replicaStorage.loadReplica());
    const historyRead = this.storageMutex.runTask(() => this.readHistory());
    // The save deletes the pages and the finished items that a killed process left behind.
    this.scheduleSave();
    // An unsent change may name a closed record, and must not appear undone while that is absent.
    if (this.view?.hasUnappliedItems) await historyRead;
  }

  /** Applies `batch` to `replica`, which becomes the current replica if it is a newly loaded one. */
  applyChangeBatch(replica: Replica, batch: ChangeBatch): void {
    this.outbox.recordResults(batch.results);
    replica.updatePosition({ sequence: batch.sequence, syncedAt: this.dependencies.clock.getTime() });
    this.applyWrites(replica, batch.writes);
  }

  applyWrites(replica: Replica, writes: RecordWrite[]): void {
    this.photoFiles.deleteCachedPhotos(listDeletedPrivatePhotos(replica, writes)).catch(noop);
    for (const { collection, record } of writes) replica.writeRecord(collection, record);
    if (replica === this.replica && writes.length <= MAX_REBASE_WRITE_COUNT) this.rebaseView(writes);
    else this.setReplica(replica);
    this.scheduleSave();
  }

  applyResults(results: readonly OperationResult[]): void {
    const cursor = this.replica?.cursor ?? 0;
    const newResults = this.outbox.recordResults(results);
    if (newResults.some((result) => result.status === 'rejected' || result.sequenceNumber <= cursor))
      this.rebaseView();
    if (newResults.length > 0) this.scheduleSave();
  }

  rebaseView(confirmedWrites: readonly RecordWrite[] = []): void {
    this.view?.rebaseItems(confirmedWrites, this.outbox.listItems());
  }

  /**
   * Runs `writeOutbox`, which throws `OperationError` when storage refuses. Before each retry it deletes more of
   * what the server can send again: the cached photos, a download in progress, then the stored replica.
   */
  async writeWithPriority(writeOutbox: () => Promise<void>): Promise<void> {
    for (const freeSpace of [
      () => this.photoFiles.evictPhotos(0),
      () => this.downloadStorage.deleteProgress(),
      () => this.evictStoredReplica(),
    ]) {
      try {
        return await writeOutbox();
      } catch (error) {
        if (!(error instanceof OperationError)) throw error;
        await freeSpace().catch(noop);
      }
    }
    // The replica is stored again at once if it still fits, as it does when the write was refused anyway.
    await writeOutbox().finally(() => this.retrySave());
  }

  /** Deletes the company's data and keeps the outbox with its photos. */
  async clearReplica(): Promise<void> {
    this.setReplica(null);
    this.reportChange();
    await Promise.all([
      this.storageMutex.runTask(() => this.replicaStorage.deleteReplica()),
      this.downloadStorage.deleteProgress(),
      this.photoFiles.deleteOrphans(),
    ]);
  }

  /** Reports a change and stores it soon. Changes that arrive during a save share the next one. */
  scheduleSave(): void {
    this.reportChange();
    if (this.isSaveScheduled || this.isClosed) return;
    this.isSaveScheduled = true;
    void this.storageMutex
      .runTask(() => this.saveState())
      .catch(() => this.handleSaveFailure())
      .then(this.reportChange);
  }

  /** Repeats a refused save without waiting for its backoff. */
  retrySave(): void {
    if (!this.isStorageFull) return;
    this.saveRetryTimer.cancelRetry();
    this.scheduleSave();
  }

  /** Resolves once every write that was started has ended. */
  async closeState(): Promise<void> {
    this.isClosed = true;
    this.saveRetryTimer.cancelRetry();
    this.cancelPhotoCleanup();
    await Promise.all([this.storageMutex.waitUntilIdle(), this.photoFiles.waitUntilIdle()]);
  }

  private async readHistory(): Promise<void> {
    await this.replicaStorage.loadDeferredPages((writes) =>
      this.view?.addStoredRecords(writes, this.outbox.listItems()),
    );
    this.isReadingHistory = false;
    this.reportChange();
  }

  private setReplica(replica: Replica | null): void {
    const { session, clock } = this.dependencies;
    this.replica = replica;
    this.view = replica && new OptimisticView(session, replica);
    this.rebaseView();
    this.cancelPhotoCleanup();
    if (replica)
      this.cancelPhotoCleanup = clock.startTimer(
        () => this.cleanUpPhotos().catch(noop),
        PHOTO_CLEANUP_DELAY_MS,
      );
  }

  private async cleanUpPhotos(): Promise<void> {
    // A newer release may be able to read an unreadable item, whose photos look like orphans until then.
    if (this.outbox.subsets.unreadable.size > 0) return;
    await Promise.all([this.hasAllRecords && this.photoFiles.deleteOrphans(), this.photoFiles.evictPhotos()]);
  }

  private evictStoredReplica(): Promise<void> {
    return this.storageMutex.runTask(() => {
      this.handleSaveFailure();
      return this.replicaStorage.deleteReplica();
    });
  }

  /** A failed save leaves the previous consistent state in storage, and the retry repeats its writes. */
  private handleSaveFailure(): void {
    this.isStorageFull = true;
    if (!this.saveRetryTimer.isWaiting && !this.isClosed)
      this.saveRetryTimer.scheduleRetry(() => this.scheduleSave());
  }

  /** The order (results, pages, manifest, item deletion) keeps every intermediate stored state consistent. */
  private async saveState(): Promise<void> {
    this.isSaveScheduled = false;
    const { replica, outbox, replicaStorage } = this;
    if (replica && !this.saveRetryTimer.isWaiting)
      await replicaStorage
        .saveReplica(replica, () => outbox.saveChanges())
        .catch(() => this.handleSaveFailure());
    // Without a stored replica, deleting finished items comes first, because it frees space for the results.
    await this.deleteFinishedItems(Math.min(replicaStorage.storedCursor ?? Infinity, replica?.cursor ?? 0));
    await outbox.saveChanges();
    if (this.saveRetryTimer.isWaiting) return;
    this.isStorageFull = false;
    this.saveRetryTimer.resetBackoff();
  }

  private deleteFinishedItems(cursor: number): Promise<void> {
    return this.outbox.deleteItems(
      Array.from(this.outbox.subsets.acknowledged.values()).filter(
        (item) => !needsReplay(item, cursor) && item.photos.length === 0 && listFailures(item).length === 0,
      ),
    );
  }
}
