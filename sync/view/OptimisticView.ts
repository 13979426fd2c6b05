import { isEqual } from 'es-toolkit';

import { applyOperation, type OperationEffect } from '@/domain/operations/applyOperation';
import type { SequenceState, Session } from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import { ReadLog } from '@/domain/records/ReadLog';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import { RecordStore, type RecordSource } from '@/domain/records/RecordStore';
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

export interface RecordChange {
  collection: CollectionName;
  previous: BaseRecord | undefined;
  current: BaseRecord | undefined;
}

/** What screens read. A rebuilt replica gets a new view, so derived data can be cached per view object. */
export interface RecordView extends RecordSource {
  /** Increases with every change of the view. */
  readonly revision: number;
  /** The last commit of the server that the view contains. */
  readonly sequence: SequenceState;
  subscribeToChanges(listener: (changes: readonly RecordChange[]) => void): Unsubscribe;
  hasUnsyncedChanges(collection: CollectionName, id: string): boolean;
}

export interface OperationPreview extends OperationEffect {
  readLog: ReadLog;
}

/** The replica with the outbox replayed on top of it. */
export class OptimisticView extends RecordStore implements RecordView {
  revision = 0;
  private readonly emitter = new Emitter<readonly RecordChange[]>();
  readonly subscribeToChanges = this.emitter.addListener;
  /** The records whose value comes from the outbox. */
  private overriddenKeys = new Map<string, RecordKey & { isUnsynced: boolean }>();
  /** The effects of the replayed items. A rebase runs a handler again only if its reads changed. */
  private previewsByClientId = new Map<string, OperationPreview>();

  constructor(
    private readonly session: Session,
    private readonly replica: Replica,
  ) {
    super();
    for (const { collection, records } of replica.pages) {
      const table = this.getTable(collection);
      records.forEach((record) => table.setRecord(record.id, record));
    }
  }

  get sequence(): SequenceState {
    return this.replica.position.sequence;
  }

  hasUnsyncedChanges(collection: CollectionName, id: string): boolean {
    return this.overriddenKeys.get(formatRecordKey(collection, id))?.isUnsynced ?? false;
  }

  /** Computes what `operation` would change, without changing the view. */
  previewOperation(operation: Operation, source: RecordReader = this): OperationPreview {
    const readLog = new ReadLog();
    const reader = readLog.wrapReader(source);
    const now = Math.max(operation.occurredAt, operation.minOccurredAt ?? 0);
    return { ...applyOperation(parseOperation(operation), { ...this.session, reader, now }), readLog };
  }

  /** Applies a new last item of the outbox. `preview` may predate changes from the server. */
  applyEffect(operation: Operation, preview: OperationPreview): void {
    this.publishWrites(this.replayOperation(operation, preview, this));
  }

  /** Applies `confirmedWrites`, which the replica already holds, and replays `items` on top, as one change. */
  rebaseItems(confirmedWrites: readonly RecordWrite[], items: readonly OutboxItem[]): void {
    const { overriddenKeys, previewsByClientId, replica } = this;
    this.overriddenKeys = new Map();
    this.previewsByClientId = new Map();
    const overlay = new RecordOverlay(this);
    overriddenKeys.forEach(({ collection, id }) =>
      overlay.writeRecord(collection, replica.getRecord(collection, id) ?? { id, isDeleted: true }),
    );
    for (const { collection, record } of confirmedWrites) overlay.writeRecord(collection, record);
    for (const item of items) {
      if (!needsReplay(item, replica.cursor)) continue;
      const writes = this.replayOperation(item, previewsByClientId.get(item.clientId), overlay);
      for (const { collection, record } of writes) overlay.writeRecord(collection, record);
    }
    this.publishWrites(overlay.listWrites());
  }

  /** Returns the writes of `operation` that this user may read, which excludes other people's notifications. */
  private replayOperation(
    operation: Operation,
    earlierPreview: OperationPreview | undefined,
    reader: RecordReader,
  ): RecordWrite[] {
    const preview = earlierPreview?.readLog.matchesReader(reader)
      ? earlierPreview
      : this.previewOperation(operation, reader);
    this.previewsByClientId.set(operation.clientId, preview);
    const { viewer } = this.replica.position;
    const writes = preview.writes.filter(({ collection, record }) =>
      canReadRecord(viewer, collection, record),
    );
    const isSilent = isSilentOperation(operation);
    for (const { collection, record } of writes) {
      const isUnsynced = !isSilent || this.hasUnsyncedChanges(collection, record.id);
      this.overriddenKeys.set(formatRecordKey(collection, record.id), {
        collection,
        id: record.id,
        isUnsynced,
      });
    }
    return writes;
  }

  private publishWrites(writes: readonly RecordWrite[]): void {
    const changes: RecordChange[] = [];
    for (const { collection, record } of writes) {
      const previous = this.getRecord(collection, record.id);
      const current = record.isDeleted ? undefined : record;
      // A replay recreates equal records. Keeping the old object spares their components a render.
      if (previous === current || isEqual(previous, current)) continue;
      this.writeRecord(collection, record);
      changes.push({ collection, previous, current });
    }
    this.revision += 1;
    this.emitter.emitEvent(changes);
  }
}
