import { getLatestFormatVersion, type Migration } from '@/domain/records/defineMigration';
import type { CollectionName } from '@/domain/records/types';

import { MIGRATIONS } from './migrations';

/** The `formatVersion` of a new or fully migrated company. */
export const COMPANY_FORMAT_VERSION = getLatestFormatVersion(MIGRATIONS);

function findLastVersion(
  collection: CollectionName,
  isMatch: (migration: Migration) => unknown,
): number | null {
  for (let version = COMPANY_FORMAT_VERSION; version > 1; version -= 1) {
    const migration = MIGRATIONS[version];
    if (migration?.collection === collection && isMatch(migration)) return version;
  }
  return null;
}

/** Returns the `formatVersion` from which the key documents of `field` are complete, or null if they always were. */
export function getLookupVersion(collection: CollectionName, field: string): number | null {
  return findLastVersion(collection, ({ addedLookupFields }) =>
    addedLookupFields?.some((name) => name === field),
  );
}

/** Returns the `formatVersion` from which the expiry stamps follow today's rule, or null if they always did. */
export function getRetentionVersion(collection: CollectionName): number | null {
  return findLastVersion(collection, (migration) => migration.changesRetention);
}
