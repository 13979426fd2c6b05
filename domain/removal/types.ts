import type { RecordTransaction } from '@/domain/operations/context';
import type { CollectionDefinition } from '@/domain/records/defineCollection';
import type { RecordKey, RecordReader, RecordTypes } from '@/domain/records/types';

/** A record refers only to records of later collections, and a place to its parent. */
export const REMOVABLE_COLLECTIONS = [
  'tools',
  'bins',
  'items',
  'kits',
  'categories',
  'places',
  'users',
] as const;
export type RemovableCollection = (typeof REMOVABLE_COLLECTIONS)[number];

/** Their records are removed with a jobsite. */
const JOB_COLLECTIONS = ['projects', 'planSheets', 'equipmentRequests', 'tasks'] as const;
export type JobCollection = (typeof JOB_COLLECTIONS)[number];

export const RESTORABLE_COLLECTIONS = [...REMOVABLE_COLLECTIONS, ...JOB_COLLECTIONS] as const;
export type RestorableCollection = (typeof RESTORABLE_COLLECTIONS)[number];

export interface RestorableKey extends RecordKey {
  collection: RestorableCollection;
}

/** `undone`: an import was undone, or a default project replaced. `deleted`: it had never been used. */
export const REMOVAL_REASONS = ['archived', 'merged', 'deleted', 'undone'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export type RemovedRecord = RecordTypes['removedRecords'];

export interface RemovalRule<StoredRecord> {
  definition: Pick<CollectionDefinition, 'schema'>;
  /** Lists the records that return with this one. */
  listReferences?(record: StoredRecord, reader: RecordReader): RecordKey[];
  /** `listDependents` can list records for it when it is removed by itself. */
  hasDependents?: true;
  /** Ends what was derived from the record and must not outlast it. */
  releaseRecord?(transaction: RecordTransaction, record: StoredRecord): void;
  /** Returns the fields to replace on its return, because other records have taken or changed what they name. */
  resolveConflicts?(reader: RecordReader, record: StoredRecord): Partial<StoredRecord>;
  completeRestoration?(
    transaction: RecordTransaction,
    record: StoredRecord,
    memberIds: readonly string[],
  ): void;
}
