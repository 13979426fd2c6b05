import type { SequenceState } from '@/domain/operations/protocol';
import type { BaseRecord, CollectionName, RecordKey, RecordWrite } from '@/domain/records/types';

export interface SequenceSnapshot {
  state: SequenceState;
  /** The database's own version of the sequence document, which is the precondition of a commit. */
  version: unknown;
}

export interface PlannedWrite extends RecordWrite {
  /** Writes all of the record's key documents and stamps. If it is unchanged, no client receives it. */
  isRebuild?: boolean;
  /** A create fails the commit if the document exists. Any write of a record that was not read is one. */
  isCreate?: boolean;
}

export interface DatabaseWrite extends PlannedWrite {
  isCreate: boolean;
  /** The record that the write replaces, unless that is a tombstone. */
  previousRecord?: BaseRecord;
}

export interface DatabaseCommit {
  /** Null when the commit creates the company. */
  previousSequence: SequenceSnapshot | null;
  nextSequence: SequenceState;
  writes: DatabaseWrite[];
}

/** The database refused a read or a commit, and would refuse it again. Any other error is retryable. */
export class PermanentDatabaseError extends Error {
  constructor(cause: unknown) {
    super('The database refused the request permanently', { cause });
  }
}

/** A commit creates a document that existed before it was planned. */
export class IdCollisionError extends PermanentDatabaseError {}

/** The storage under the commit function: Firestore in production, memory in the simulation. */
export interface RecordDatabase {
  readSequence(companyId: string): Promise<SequenceSnapshot | null>;
  /** Returns one entry per key, tombstones included. */
  readRecords(companyId: string, keys: RecordKey[]): Promise<(BaseRecord | undefined)[]>;
  /** Returns the records whose `field` is, or as an array contains, any of `values`. May return tombstones. */
  queryRecords(
    companyId: string,
    collection: CollectionName,
    field: string,
    values: string[],
  ): Promise<BaseRecord[]>;
  /** Lists up to `maxCount` document IDs that follow `startAfterId`, in ascending order. */
  listRecordIds(
    companyId: string,
    collection: CollectionName,
    startAfterId: string | null,
    maxCount: number,
  ): Promise<string[]>;
  /** Applies `commit` atomically. Returns false, having written nothing, when a precondition fails. */
  commitWrites(companyId: string, commit: DatabaseCommit): Promise<boolean>;
}
