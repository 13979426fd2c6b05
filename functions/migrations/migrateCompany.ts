import { isEqual, sumBy } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import {
  getLatestFormatVersion,
  type Migration,
  type MigrationTable,
} from '@/domain/records/defineMigration';
import type { RecordReader } from '@/domain/records/types';
import { MIGRATIONS } from '@/domain/registry/migrations';
import { estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { createServerTransaction } from '@/functions/commit/Committer';
import type { PlannedWrite } from '@/functions/commit/RecordDatabase';
import type { ServerContext } from '@/functions/serverContext';

/** As small as a push, so that a step holds up the company's other commits no longer than a push does. */
export const RECORDS_PER_STEP = 100;

interface MigrationPosition {
  formatVersion: number;
  lastRecordId: string | null;
}

function readPosition(transaction: RecordTransaction): MigrationPosition {
  const cursor = transaction.getRecord('migrationCursors', transaction.companyId);
  return { formatVersion: transaction.company.formatVersion, lastRecordId: cursor?.lastRecordId ?? null };
}

function writePosition(
  transaction: RecordTransaction,
  { formatVersion, lastRecordId }: MigrationPosition,
  targetVersion: number,
): void {
  const { companyId, company } = transaction;
  transaction.setRecord('migrationCursors', { id: companyId, targetVersion, lastRecordId });
  if (formatVersion !== company.formatVersion)
    transaction.updateRecord('companies', companyId, { formatVersion });
}

/** Applies `migration` to the records with `ids`, and lists every write of `transaction`. */
function migrateRecords(transaction: RecordTransaction, migration: Migration, ids: string[]): PlannedWrite[] {
  const { collection, addedLookupFields, changesRetention } = migration;
  const isRebuild = Boolean(addedLookupFields || changesRetention);
  for (const id of ids) {
    const record = transaction.getRecord(collection, id);
    if (!record) continue;
    if (isRebuild) transaction.writeRecord(collection, record);
    migration.migrateRecord?.(transaction, record);
  }
  return transaction.listWrites().map((write) => ({ ...write, isRebuild }));
}

function exceedsCommitSize(reader: RecordReader, writes: PlannedWrite[]): boolean {
  const byteCount = sumBy(writes, (write) =>
    estimateWriteBytes({ ...write, previousRecord: reader.getRecord(write.collection, write.record.id) }),
  );
  return byteCount > MAX_COMMIT_BYTES;
}

/**
 * Runs the migrations that the company lacks. Each step commits its records together with the position after them,
 * so a run can end anywhere and runs can overlap. A record that is created meanwhile is already in the new format.
 */
export async function migrateCompany(
  { database, committer }: Pick<ServerContext, 'database' | 'committer'>,
  companyId: string,
  {
    migrations = MIGRATIONS,
    maxStepSize = RECORDS_PER_STEP,
  }: { migrations?: MigrationTable; maxStepSize?: number } = {},
): Promise<void> {
  const targetVersion = getLatestFormatVersion(migrations);
  for (let stepSize = maxStepSize; ;) {
    const { formatVersion, lastRecordId } = await committer.commitTransaction(companyId, readPosition);
    const migration = migrations[formatVersion + 1];
    if (!migration) return;
    const ids = await database.listRecordIds(companyId, migration.collection, lastRecordId, stepSize);
    const nextPosition =
      ids.length < stepSize
        ? { formatVersion: formatVersion + 1, lastRecordId: null }
        : { formatVersion, lastRecordId: ids.at(-1) ?? null };
    const isTooLarge = await committer.commitPlan(companyId, (reader, sequence) => {
      const transaction = createServerTransaction(reader, companyId, sequence);
      // Touched first, so that one bulk read loads them with the position.
      for (const id of ids) reader.getRecord(migration.collection, id);
      if (!isEqual(readPosition(transaction), { formatVersion, lastRecordId }))
        return { writes: [], value: false };
      writePosition(transaction, nextPosition, targetVersion);
      const writes = migrateRecords(transaction, migration, ids);
      return ids.length > 1 && exceedsCommitSize(reader, writes)
        ? { writes: [], value: true }
        : { writes, value: false };
    });
    stepSize = isTooLarge ? Math.ceil(ids.length / 2) : Math.min(stepSize * 2, maxStepSize);
  }
}
