import { isEqual, omit } from 'es-toolkit';

import { RecordTransaction } from '@/domain/operations/context';
import type { Migration } from '@/domain/records/defineMigration';
import type { BaseRecord } from '@/domain/records/types';

import { toRemovedRecord } from './removeRecord';

/**
 * Applies `migration` to the stored copy of the record `id`, if it has been removed, so that it returns in the present
 * format. It keeps the ended periods, which job cost reads. A restoration derives any other record that it writes.
 */
export function migrateRemovedRecord(transaction: RecordTransaction, migration: Migration, id: string): void {
  const { companyId, now } = transaction;
  const entry = transaction.company.lastRemovalAt ? transaction.getRecord('removedRecords', id) : undefined;
  if (entry?.collection !== migration.collection) return;
  const record = toRemovedRecord(entry.collection, entry);
  const draft = new RecordTransaction({ reader: transaction, companyId, now, idSeed: id });
  draft.writeRecord(entry.collection, record);
  migration.migrateRecord?.(draft, record);
  for (const write of draft.listWrites())
    if (write.collection === 'toolPeriods') transaction.writeRecord(write.collection, write.record);
  const migratedRecord: BaseRecord = draft.requireRecord(entry.collection, id);
  if (!isEqual(migratedRecord, record))
    transaction.updateRecord('removedRecords', id, { fields: omit(migratedRecord, ['id']) });
}
