import { isEqual } from 'es-toolkit';

import { applyOperation, type OperationEffect } from '@/domain/operations/applyOperation';
import type { SequenceState, Session } from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import { ReadLog } from '@/domain/records/ReadLog';
import type { IndexedSource, RecordChange } from '@/domain/records/RecordIndex';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import { RecordStore } from '@/domain/records/RecordStore';
import { formatRecordKey } from '@/domain/records/types';
import type {
  BaseRecord,
  CollectionName,
  RecordKey,
  RecordReader,
  RecordWrite,
} from '@/domain/records/types';
import { isSilentOperation } from '@/domain/registry/operations';
import { parseOperation } from '@/domain/registry/parseOperation';
import { canReadRecord } from '@/domain/registry/visibility';
import { Emitter } from '@/sync/Emitter';
import { needsReplay, type OutboxItem } from '@/sync/outbox/outboxItem';
import type { Unsubscribe } from '@/sync/ports';
import type { Replica } from '@/sync/replica/Replica';

import { TrackedSource } from './TrackedSource';

/** What screens read. A rebuilt replica gets a new view, with new indexes. */
export interface RecordView extends IndexedSource {
  /** Increases with every change of a record, an unsynced mark or `sequence`. */
  readonly revision: number;
  /** The last commit of the server that the view contains. */
  readonly sequence: SequenceState;
  /** Calls `listener` once per revision. `changes` is empty if no record changed. */
  subscribeToChanges(listener: (changes: readonly RecordChange[]) => void): Unsubscribe;
  hasUnsyncedChanges(collection: CollectionName, id: string): boolean;
  /** Returns a getter of the pure `selectValue`'s result, which runs it again only if something it read changed. */
  trackSelector<Value>(selectValue: (view: RecordView) => Value): () => Value;
  /** Adds expired `records` that were read from the server, so that operations apply to them. They are not stored. */
  restoreRecords(collection: CollectionName, records: readonly BaseRecord[]): void;
}

export interface OperationPreview extends OperationEffect {
  readLog: ReadLog;
}

/** The replica with the outbox replayed on top of it. */
export class OptimisticView extends TrackedSource implements RecordView {
  revision = 0;
  private readonly emitter = new Emitter<readonly RecordChange[]>();
  readonly subscribeToChanges = this.emitter.addListener;
  /** The records whose value comes from the outbox. */
  private overriddenKeys = new Map<string, RecordKey>();
  /** Those of `overriddenKeys` that an operation other than a silent one wrote. */
  private unsyncedKeys = new Set<string>();
  private publishedCursor: number;
  /** The effects of the replayed items. A rebase runs a handler again only if its reads changed. */
  private previewsByClientId = new Map<string, OperationPreview>();
  private readonly restoredRecords = new RecordStore();

  constructor(
    private readonly session: Session,
    private readonly replica: Replica,
  ) {
    super();
    for (const { collection, records } of replica.listCollections())
      this.store.loadRecords(collection, records);
    this.publishedCursor = replica.cursor;
  }

  get sequence(): SequenceState {
    this.activeReads?.logStateRead(() => this.replica.cursor);
    return this.replica.position.sequence;
  }

  /** Whether the replay of any item had less than its full effect. */
  get hasUnappliedItems(): boolean {
    return Array.from(this.previewsByClientId.values()).some(
      ({ outcome }) => outcome.status !== 'applied' || outcome.rejectedLines.length > 0,
    );
  }

  hasUnsyncedChanges(collection: CollectionName, id: string): boolean {
    const key = formatRecordKey(collection, id);
    this.activeReads?.logStateRead(() => this.unsyncedKeys.has(key));
    return this.unsyncedKeys.has(key);
  }

  restoreRecords(collection: CollectionName, records: readonly BaseRecord[]): void {
    // A record of the view is at least as current, and a later change of the others arrives like any change.
    const absentRecords = records.filter(({ id }) => !this.getRecord(collection, id));
    this.restoredRecords.loadRecords(collection, absentRecords);
    this.publishWrites(
      absentRecords.map((record) => ({ collection, record })),
      false,
    );
  }

  /** Computes what `operation` would change, without changing the view. */
  previewOperation(operation: Operation, source: RecordReader = this): OperationPreview {
    const readLog = new ReadLog();
    const reader = readLog.wrapReader(source);
    const now = Math.max(operation.occurredAt, operation.minOccurredAt ?? 0);
    return { ...applyOperation(parseOperation(operation), { ...this.session, reader, now }), readLog };
  }

  /** Applies the new last items of the outbox as one change. A `preview` may predate changes from the server. */
  applyItems(entries: readonly { item: Operation; preview?: OperationPreview }[]): void {
    const unsyncedCount = this.unsyncedKeys.size;
    const overlay = new RecordOverlay(this.store);
    for (const { item, preview } of entries) this.replayOperation(item, preview, overlay);
    this.publishWrites(overlay.listWrites(), this.unsyncedKeys.size !== unsyncedCount);
  }

  /** Returns the writes of `preview` that this user may read, which excludes other people's notifications. */
  listReadableWrites({ writes }: OperationPreview): RecordWrite[] {
    const { viewer } = this.replica.position;
    return writes.filter(({ collection, record }) => canReadRecord(viewer, collection, record));
  }

  /** Like `rebaseItems`, for distinct records that were read from storage. Without an item to replay it copies none. */
  addStoredRecords(writes: readonly RecordWrite[], items: readonly OutboxItem[]): void {
    if (this.previewsByClientId.size > 0) this.rebaseItems(writes, items);
    else this.publishWrites(writes, false);
  }

  /** Applies `confirmedWrites`, which the replica already holds, and replays `items` on top, as one change. */
  rebaseItems(confirmedWrites: readonly RecordWrite[], items: readonly OutboxItem[]): void {
    const { overriddenKeys, unsyncedKeys, previewsByClientId, replica } = this;
    this.overriddenKeys = new Map();
    this.unsyncedKeys = new Set();
    this.previewsByClientId = new Map();
    const overlay = new RecordOverlay(this.store);
    overriddenKeys.forEach(({ collection, id }) =>
      overlay.writeRecord(
        collection,
        replica.getRecord(collection, id) ??
          this.restoredRecords.getRecord(collection, id) ?? { id, isDeleted: true },
      ),
    );
    for (const { collection, record } of confirmedWrites) overlay.writeRecord(collection, record);
    for (const item of items) {
      if (needsReplay(item, replica.cursor))
        this.replayOperation(item, previewsByClientId.get(item.clientId), overlay);
    }
    const hasMarkChanges =
      unsyncedKeys.size !== this.unsyncedKeys.size ||
      Array.from(unsyncedKeys).some((key) => !this.unsyncedKeys.has(key));
    this.publishWrites(overlay.listWrites(), hasMarkChanges);
  }

  private replayOperation(
    operation: Operation,
    earlierPreview: OperationPreview | undefined,
    overlay: RecordOverlay,
  ): void {
    const preview = earlierPreview?.readLog.matchesReader(overlay)
      ? earlierPreview
      : this.previewOperation(operation, overlay);
    this.previewsByClientId.set(operation.clientId, preview);
    const isSilent = isSilentOperation(operation);
    for (const { collection, record } of this.listReadableWrites(preview)) {
      const key = formatRecordKey(collection, record.id);
      overlay.writeRecord(collection, record);
      this.overriddenKeys.set(key, { collection, id: record.id });
      if (!isSilent) this.unsyncedKeys.add(key);
    }
  }

  private publishWrites(writes: readonly RecordWrite[], hasMarkChanges: boolean): void {
    const changes: RecordChange[] = [];
    for (const { collection, record } of writes) {
      const previous = this.store.getRecord(collection, record.id);
      const current = record.isDeleted ? undefined : record;
      // A replay recreates equal records. Keeping the old object spares their components a render.
      if (previous === current || (previous && isEqual(previous, current))) continue;
      this.store.writeRecord(collection, record);
      changes.push({ collection, id: record.id, previous, current } as RecordChange);
    }
    if (changes.length === 0 && !hasMarkChanges && this.publishedCursor === this.replica.cursor) return;
    this.updateIndexes(changes);
    this.publishedCursor = this.replica.cursor;
    this.revision += 1;
    this.emitter.emitEvent(changes);
  }
}
