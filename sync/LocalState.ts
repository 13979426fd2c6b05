import type { OperationResult } from '@/domain/operations/types';

import { Outbox } from './outbox/Outbox';
import { listFailures, needsReplay } from './outbox/outboxItem';
import type { ChangeBatch, SyncDependencies } from './ports';
import type { Replica } from './replica/Replica';
import { ReplicaStorage } from './replica/ReplicaStorage';
import { SerialQueue } from './SerialQueue';
import { OptimisticView } from './view/OptimisticView';

/** Keeps the outbox, the replica and the view consistent with each other, in memory and in storage. */
export class LocalState {
  readonly outbox: Outbox;
  replica: Replica | null = null;
  view: OptimisticView | null = null;
  /** Set once the stored replica was deleted to make room for the outbox. It then lives in memory only. */
  isStorageFull = false;
  private readonly replicaStorage: ReplicaStorage;
  private readonly storageQueue = new SerialQueue();
  private isSaveScheduled = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    readonly reportChange: () => void,
  ) {
    this.outbox = new Outbox(dependencies.keyValueStore, dependencies.session);
    this.replicaStorage = new ReplicaStorage(dependencies.keyValueStore, dependencies.session);
  }

  async loadState(): Promise<void> {
    const [replica] = await Promise.all([this.replicaStorage.loadReplica(), this.outbox.loadItems()]);
    this.setReplica(replica);
  }

  /** Applies `batch` to `replica`, which becomes the current replica if it is a newly loaded one. */
  applyChangeBatch(replica: Replica, batch: ChangeBatch): void {
    this.outbox.recordResults(batch.results);
    for (const { collection, record } of batch.writes) replica.writeRecord(collection, record);
    replica.position = {
      ...replica.position,
      sequence: batch.sequence,
      syncedAt: this.dependencies.clock.getTime(),
    };
    if (replica === this.replica) this.view?.rebaseItems(batch.writes, this.outbox.listItems());
    else this.setReplica(replica);
    this.scheduleSave();
  }

  applyResults(results: readonly OperationResult[]): void {
    const cursor = this.replica?.cursor ?? 0;
    const endsReplay = this.outbox
      .recordResults(results)
      .some((result) => result.status === 'rejected' || result.sequenceNumber <= cursor);
    if (endsReplay) this.view?.rebaseItems([], this.outbox.listItems());
    this.scheduleSave();
  }

  /** Runs `writeOutbox`. If storage refuses, deletes the stored replica, which can be rebuilt, and retries. */
  async writeWithPriority(writeOutbox: () => Promise<void>): Promise<void> {
    try {
      await writeOutbox();
    } catch {
      this.isStorageFull = true;
      await this.storageQueue.runTask(() => this.replicaStorage.deleteReplica());
      await writeOutbox();
    }
  }

  async clearReplica(): Promise<void> {
    this.setReplica(null);
    this.reportChange();
    await this.storageQueue.runTask(() => this.replicaStorage.deleteReplica());
  }

  /** Reports a change and stores it soon. Changes that arrive during a save share the next one. */
  scheduleSave(): void {
    this.reportChange();
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    // A failed save leaves the previous consistent state in storage, and the next save repeats its writes.
    this.storageQueue.runTask(() => this.saveState()).then(this.reportChange, this.reportChange);
  }

  waitUntilSaved(): Promise<void> {
    return this.storageQueue.waitUntilIdle();
  }

  private setReplica(replica: Replica | null): void {
    this.replica = replica;
    this.view = replica && new OptimisticView(this.dependencies.session, replica);
    this.view?.rebaseItems([], this.outbox.listItems());
  }

  /** The order (results, pages, manifest, item deletion) keeps every intermediate stored state consistent. */
  private async saveState(): Promise<void> {
    this.isSaveScheduled = false;
    const { replica, outbox } = this;
    if (replica && !this.isStorageFull)
      await this.replicaStorage.saveReplica(replica, () => outbox.saveChanges());
    // Without a stored replica, deleting finished items comes first, because it frees space for the results.
    await this.deleteFinishedItems(this.replicaStorage.storedCursor ?? replica?.cursor ?? 0);
    await outbox.saveChanges();
  }

  private deleteFinishedItems(cursor: number): Promise<void> {
    return this.outbox.deleteItems(
      this.outbox
        .listItems()
        .filter(
          (item) => !needsReplay(item, cursor) && item.photos.length === 0 && listFailures(item).length === 0,
        ),
    );
  }
}
