import type { z } from 'zod';

import type * as definitions from '@/domain/registry/collectionDefinitions';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** Records are plain JSON and immutable: an absent value is `null`, and a change replaces the object. */
export interface BaseRecord {
  id: string;
  /** The commit that last wrote the record. Absent until the server has stored it. */
  sequenceNumber?: number;
  /** Marks a tombstone. Readers never return one. */
  isDeleted?: true;
  /** For each field whose value comes from an edit, who made that edit and when. Absent until the first edit. */
  editStamps?: Partial<Record<string, { userId: string; at: Timestamp; isImport?: boolean }>>;
}

type CollectionDefinitions = typeof definitions;

export type CollectionName = keyof CollectionDefinitions;

/** The collections whose records a notification or a link can open. */
export type LinkCollectionName = {
  [C in CollectionName]: true extends CollectionDefinitions[C]['isLinkTarget'] ? C : never;
}[CollectionName];

export type RecordTypes = {
  [C in CollectionName]: BaseRecord & z.output<CollectionDefinitions[C]['schema']>;
};

export type RecordFields<C extends CollectionName> = Omit<RecordTypes[C], keyof BaseRecord>;

export type LookupField<C extends CollectionName> = NonNullable<
  CollectionDefinitions[C]['lookupFields']
>[number];

/** The fields that can be queried: those that hold one string, and lookup fields, where any element matches. */
export type QueryField<C extends CollectionName> = string &
  {
    [F in keyof RecordTypes[C]]-?: RecordTypes[C][F] extends string | null ? F : F & LookupField<C>;
  }[keyof RecordTypes[C]];

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RecordWrite {
  collection: CollectionName;
  record: BaseRecord;
}

export interface RecordReader {
  getRecord<C extends CollectionName>(
    collection: C,
    id: string | null | undefined,
  ): RecordTypes[C] | undefined;
  /** Returns the records whose `field` equals `value`. */
  queryRecords<C extends CollectionName>(
    collection: C,
    field: QueryField<C>,
    value: string,
  ): readonly RecordTypes[C][];
}

export function formatRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
