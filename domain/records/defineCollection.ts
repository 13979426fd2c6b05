import type { z } from 'zod';

import type { Role } from '@/domain/roles';
import { DAY_MS } from '@/domain/time';

import type { RecordReader, Timestamp } from './types';
import type { Visibility } from './visibility';

/** How long a replica keeps a record after it has closed. */
export const HISTORY_RETENTION_MS = 30 * DAY_MS;

export interface CollectionDefinition<
  Schema extends z.ZodObject = z.ZodObject,
  LookupName extends string = string,
  IsLinkTarget extends boolean = boolean,
> {
  /** The fields beside `BaseRecord`. One that is added after a release has a default, and is not nested. */
  schema: Schema;
  visibility: Visibility;
  /** The collection is at the database root, and its IDs are unique across companies. */
  isRoot?: boolean;
  /** Notifications and links can open its records. */
  isLinkTarget?: IsLinkTarget;
  /**
   * Fields with few records per value, which batches and imports look up by many values at once. The commit
   * maintains a key document for each value. Adding one requires a migration.
   */
  lookupFields?: readonly LookupName[];
  /** Returns when the record became history, or null while it is current. A change requires a migration. */
  getClosedAt?(record: z.output<Schema>): Timestamp | null;
  /** The roles whose replicas also keep the closed records. */
  retainingRoles?: readonly Role[];
  /** Returns when the server deletes the record. That leaves no tombstone, so replicas must expire it first. */
  getDeletionTime?(record: z.output<Schema>): Timestamp;
  /**
   * The records that load behind the screens, from the server and from storage, because scanning, custody and Home
   * work without them. With `all`, a catch-up also leaves the collection's changes for last.
   */
  deferredRecords?: 'closed' | 'all';
  /** Returns the record's name, which other records can share. */
  getName?(record: z.output<Schema>, reader: RecordReader): string | undefined;
  /** Returns the number that tells the record apart from others of its name, such as an asset number. */
  getNumber?(record: z.output<Schema>): string;
}

export function defineCollection<
  Schema extends z.ZodObject,
  LookupName extends keyof Schema['shape'] & string = never,
  IsLinkTarget extends boolean = false,
>(definition: CollectionDefinition<Schema, LookupName, IsLinkTarget>) {
  return definition;
}
