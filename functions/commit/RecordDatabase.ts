import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName, RecordKey, RecordWrite } from '@/domain/records/types';

export interface SequenceSnapshot {
  state: SequenceState;
  /** The database's own version of the sequence document, which is the precondition of a commit. */
  version: unknown;
}

export interface DatabaseWrite extends RecordWrite {
  /** A create fails the commit if the document exists. */
  isCreate: boolean;
}

export interface DatabaseCommit {
  /** Null when the commit creates the company. */
  previousSequence: SequenceSnapshot | null;
  nextSequence: SequenceState;
  writes: DatabaseWrite[];
}

/** The storage under the commit function: Firestore in production, memory in the simulation. */
export interface RecordDatabase {
  readSequence(companyId: string): Promise<SequenceSnapshot | null>;
  /** Returns one entry per key, tombstones included. */
  readRecords(companyId: string, keys: RecordKey[]): Promise<(BaseRecord | undefined)[]>;
  /** Returns the records whose `field` is any of `values`, tombstones included. */
  queryRecords(
    companyId: string,
    collection: CollectionName,
    field: string,
    values: string[],
  ): Promise<BaseRecord[]>;
  /** Applies `commit` atomically. Returns false, having written nothing, when a precondition fails. */
  commitWrites(companyId: string, commit: DatabaseCommit): Promise<boolean>;
}
