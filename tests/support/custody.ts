import { RecordTransaction } from '@/domain/operations/context';
import { RecordStore } from '@/domain/records/RecordStore';

/** Lists the notifications among `records` as sorted texts of recipient, kind and tool count. */
export function describeNotifications(records) {
  return records
    .listRecords('notifications')
    .map(({ userId, kind, params }) => `${userId} ${kind} ${params.count ?? 1}`)
    .sort();
}

/** Runs a scheduled job on an in-memory company at the time `now`, and returns the records that it wrote. */
export function runCompanyJob(company, now, applyChanges) {
  const transaction = new RecordTransaction({
    reader: company,
    companyId: company.companyId,
    idSeed: company.createUuid(),
    now,
  });
  applyChanges(transaction);
  const written = new RecordStore();
  for (const { collection, record } of transaction.listWrites()) {
    company.writeRecord(collection, record);
    written.writeRecord(collection, record);
  }
  return written;
}
