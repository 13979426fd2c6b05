import { markStoredDamage } from '@/domain/condition/migrations';
import type { MigrationTable } from '@/domain/records/defineMigration';

/** A released migration keeps its number for good. */
export const MIGRATIONS: MigrationTable = {
  2: markStoredDamage,
};
