import type { RecordTransaction } from '@/domain/operations/context';

import type { BaseRecord, CollectionName, LookupField, RecordTypes } from './types';

/** One pass over the records of a collection. Operations keep applying while it runs. */
export interface Migration<C extends CollectionName = CollectionName, StoredRecord = BaseRecord> {
  collection: C;
  /** New lookup fields, whose key documents it writes. */
  addedLookupFields?: readonly LookupField<C>[];
  /** The collection's `getClosedAt` or `getDeletionTime` has changed, so it writes the expiry stamps. */
  changesRetention?: boolean;
  /** Must be pure, and must write nothing for a record that is already in the new format. */
  migrateRecord?(transaction: RecordTransaction, record: StoredRecord): void;
}

/** Migrations by the `formatVersion` that each produces. Release 1.0.0 stored version 1. */
export type MigrationTable = Readonly<Record<number, Migration>>;

export function defineMigration<C extends CollectionName>(
  migration: Migration<C, RecordTypes[C]>,
): Migration {
  return migration;
}

/** Returns the `formatVersion` after all `migrations`, which must be numbered from 2 without a gap. */
export function getLatestFormatVersion(migrations: MigrationTable): number {
  const versions = Object.keys(migrations).map(Number);
  if (versions.some((version, index) => version !== index + 2))
    throw new RangeError(`Expected migrations 2 to ${versions.length + 1}, found ${versions.join(', ')}`);
  return versions.length + 1;
}
