import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';
import { getReplicaFingerprint } from '@/domain/registry/replicaFingerprint';
import { canReadRecord } from '@/domain/registry/visibility';

import { addOutdatedCollections, type PageCursor } from './pageCursor';

export interface ReplicaPage {
  collection: CollectionName;
  records: BaseRecord[];
}

export interface ReplicaPosition {
  /** The replica holds exactly the state after this commit, apart from `backfill`. */
  sequence: SequenceState;
  /** Whose visibility the replica was loaded with. */
  viewer: Viewer;
  /** The records that are still to be loaded behind the screens. */
  backfill: PageCursor;
  /** The phone's time when the server last confirmed the replica. */
  syncedAt: number;
}

interface ReplicaTable {
  recordsById: Map<string, BaseRecord>;
  /** The records that were written or deleted since the last save. `PageTable` empties the set. */
  unsavedIds: Set<string>;
}

/** The server-confirmed records. */
export class Replica {
  readonly tables = new Map<CollectionName, ReplicaTable>();

  constructor(public position: ReplicaPosition) {}

  get cursor(): number {
    return this.position.sequence.sequenceNumber;
  }

  getRecord(collection: CollectionName, id: string): BaseRecord | undefined {
    return this.tables.get(collection)?.recordsById.get(id);
  }

  /** Lists each collection as one page. */
  listCollections(): ReplicaPage[] {
    return Array.from(this.tables, ([collection, { recordsById }]) => ({
      collection,
      records: Array.from(recordsById.values()),
    }));
  }

  /** Stores `record`. A tombstone removes the record that has its ID. */
  writeRecord(collection: CollectionName, record: BaseRecord): void {
    const { recordsById, unsavedIds } = this.getTable(collection);
    if (record.isDeleted) recordsById.delete(record.id);
    else recordsById.set(record.id, record);
    unsavedIds.add(record.id);
  }

  /** Adds records that storage already holds. */
  addSavedRecords({ collection, records }: ReplicaPage): void {
    const { recordsById } = this.getTable(collection);
    records.forEach((record) => recordsById.set(record.id, record));
  }

  markUnsaved({ collection, records }: ReplicaPage): void {
    const { unsavedIds } = this.getTable(collection);
    records.forEach((record) => unsavedIds.add(record.id));
  }

  /** `position` is replaced and never modified, so that a save in progress keeps its own. */
  updatePosition(changes: Partial<ReplicaPosition>): void {
    this.position = { ...this.position, ...changes };
  }

  /** Returns a replica of the records that `viewer` may read, whose backfill has those that were hidden. */
  copyForViewer(viewer: Viewer): Replica {
    const { position } = this;
    const backfill = addOutdatedCollections(
      position.backfill,
      viewer,
      getReplicaFingerprint(position.viewer),
    );
    const replica = new Replica({ ...position, viewer, backfill });
    for (const { collection, records } of this.listCollections()) {
      for (const record of records) {
        if (canReadRecord(viewer, collection, record)) replica.writeRecord(collection, record);
      }
    }
    return replica;
  }

  private getTable(collection: CollectionName): ReplicaTable {
    let table = this.tables.get(collection);
    if (!table) this.tables.set(collection, (table = { recordsById: new Map(), unsavedIds: new Set() }));
    return table;
  }
}
