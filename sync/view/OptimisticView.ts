import { isEqual } from 'es-toolkit';

import { applyOperation, parseOperation, type OperationEffect } from '@/domain/operations/applyOperation';
import type { Session } from '@/domain/operations/protocol';
import { isAnonymousOperation } from '@/domain/operations/registry';
import type { Operation } from '@/domain/operations/types';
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
import { canReadRecord } from '@/domain/records/visibility';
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
  subscribeToChanges(listener: (changes: readonly RecordChange[]) => void): Unsubscribe;
  hasUnsyncedChanges(collection: CollectionName, id: string): boolean;
}

/** The replica with the outbox replayed on top of it. */
export class OptimisticView extends RecordStore implements RecordView {
  revision = 0;
  private readonly emitter = new Emitter<readonly RecordChange[]>();
  readonly subscribeToChanges = this.emitter.addListener;
  /** The records whose value comes from the outbox. */
  private overriddenKeys = new Map<string, RecordKey & { isUnsynced: boolean }>();

  constructor(
    private readonly session: Session,
    private readonly replica: Replica,
  ) {
    super();
    replica.pages.forEach(({ collection, records }) =>
      records.forEach((record) => this.writeRecord(collection, record)),
    );
  }

  hasUnsyncedChanges(collection: CollectionName, id: string): boolean {
    return this.overriddenKeys.get(formatRecordKey(collection, id))?.isUnsynced ?? false;
  }

  /** Computes what `operation` would change, without changing the view. */
  previewOperation(operation: Operation, reader: RecordReader = this): OperationEffect {
    return applyOperation(parseOperation(operation), { ...this.session, reader, now: operation.occurredAt });
  }

  /** Applies an effect that was previewed at the current revision. */
  applyEffect(operation: Operation, effect: OperationEffect): void {
    this.publishWrites(this.trackVisibleWrites(operation, effect));
  }

  /** Applies `confirmedWrites`, which the replica already holds, and replays `items` on top, as one change. */
  rebaseItems(confirmedWrites: readonly RecordWrite[], items: readonly OutboxItem[]): void {
    const overlay = new RecordOverlay(this);
    this.overriddenKeys.forEach(({ collection, id }) =>
      overlay.writeRecord(collection, this.replica.getRecord(collection, id) ?? { id, isDeleted: true }),
    );
    this.overriddenKeys = new Map();
    for (const { collection, record } of confirmedWrites) overlay.writeRecord(collection, record);
    for (const item of items) {
      if (!needsReplay(item, this.replica.cursor)) continue;
      const writes = this.trackVisibleWrites(item, this.previewOperation(item, overlay));
      for (const { collection, record } of writes) overlay.writeRecord(collection, record);
    }
    this.publishWrites(overlay.listWrites());
  }

  /** Drops writes that the server would not show to this user, such as other people's notifications. */
  private trackVisibleWrites(operation: Operation, effect: OperationEffect): RecordWrite[] {
    const writes = effect.writes.filter(({ collection, record }) =>
      canReadRecord(this.replica.position.viewer, collection, record),
    );
    for (const { collection, record } of writes) {
      const isUnsynced = !isAnonymousOperation(operation) || this.hasUnsyncedChanges(collection, record.id);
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
      if (isEqual(previous, current)) continue;
      this.writeRecord(collection, record);
      changes.push({ collection, previous, current });
    }
    this.revision += 1;
    this.emitter.emitEvent(changes);
  }
}
