import { isEqual, sumBy } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import {
  getLatestFormatVersion,
  type Migration,
  type MigrationTable,
} from '@/domain/records/defineMigration';
import type { RecordReader } from '@/domain/records/types';
import { MIGRATIONS } from '@/domain/registry/migrations';
import { migrateRemovedRecord } from '@/domain/removal/migrateRemovedRecord';
import { estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { createServerTransaction } from '@/functions/commit/Committer';
import type { PlannedWrite } from '@/functions/commit/RecordDatabase';
import type { ServerContext } from '@/functions/serverContext';

/** As small as a push, so that a step holds up the company's other commits no longer than a push does. */
export const RECORDS_PER_STEP = 100;
/** Every commit reaches every phone, and a polling phone catches up only in a pause between commits. */
export const MAX_UNCOMMITTED_STEP_COUNT = 50;

interface MigrationPosition {
  formatVersion: number;
  lastRecordId: string | null;
}

/** The steps after `storedPosition` that changed no record. */
interface UncommittedScan {
  storedPosition: MigrationPosition;
  lastRecordId: string | null;
  stepCount: number;
}

type StepOutcome = 'committed' | 'unchanged' | 'tooLarge' | 'outdated';

function readPosition(transaction: RecordTransaction): MigrationPosition {
  const cursor = transaction.getRecord('migrationCursors', transaction.companyId);
  return { formatVersion: transaction.company.formatVersion, lastRecordId: cursor?.lastRecordId ?? null };
}

function startScan(transaction: RecordTransaction): UncommittedScan {
  const storedPosition = readPosition(transaction);
  return { storedPosition, lastRecordId: storedPosition.lastRecordId, stepCount: 0 };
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
    if (!record) {
      migrateRemovedRecord(transaction, migration, id);
      continue;
    }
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
 * Up to `MAX_UNCOMMITTED_STEP_COUNT` consecutive steps that change no record commit nothing.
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
  let uncommittedScan: UncommittedScan | null = null;
  for (let stepSize = maxStepSize; ;) {
    const scan: UncommittedScan =
      uncommittedScan ?? (await committer.commitTransaction(companyId, startScan));
    const { formatVersion } = scan.storedPosition;
    const migration = migrations[formatVersion + 1];
    if (!migration) return;
    const ids = await database.listRecordIds(companyId, migration.collection, scan.lastRecordId, stepSize);
    const nextPosition =
      ids.length < stepSize
        ? { formatVersion: formatVersion + 1, lastRecordId: null }
        : { formatVersion, lastRecordId: ids.at(-1) ?? null };
    const maySkipCommit = nextPosition.lastRecordId !== null && scan.stepCount < MAX_UNCOMMITTED_STEP_COUNT;
    const outcome = await committer.commitPlan<StepOutcome>(companyId, (reader, sequence) => {
      const transaction = createServerTransaction(reader, companyId, sequence);
      // Touched first, so that one bulk read loads them with the position.
      for (const id of ids) reader.getRecord(migration.collection, id);
      if (!isEqual(readPosition(transaction), scan.storedPosition)) return { writes: [], value: 'outdated' };
      writePosition(transaction, nextPosition, targetVersion);
      const writes = migrateRecords(transaction, migration, ids);
      if (maySkipCommit && writes.every(({ collection }) => collection === 'migrationCursors'))
        return { writes: [], value: 'unchanged' };
      return ids.length > 1 && exceedsCommitSize(reader, writes)
        ? { writes: [], value: 'tooLarge' }
        : { writes, value: 'committed' };
    });
    uncommittedScan =
      outcome === 'unchanged'
        ? { ...scan, lastRecordId: nextPosition.lastRecordId, stepCount: scan.stepCount + 1 }
        : null;
    stepSize = outcome === 'tooLarge' ? Math.ceil(ids.length / 2) : Math.min(stepSize * 2, maxStepSize);
  }
}
