import type { CollectionName, RecordTypes } from '@/domain/records/types';

import type { RecordDatabase } from './RecordDatabase';

/** Reads one record outside a commit. `companyId` is ignored for a root collection. */
export async function readRecord<C extends CollectionName>(
  database: RecordDatabase,
  companyId: string,
  collection: C,
  id: string,
): Promise<RecordTypes[C] | undefined> {
  const [record] = await database.readRecords(companyId, [{ collection, id }]);
  return record?.isDeleted ? undefined : (record as RecordTypes[C] | undefined);
}

/** Returns whether the company has been migrated to `formatVersion`. Null stands for any version. */
export async function hasFormatVersion(
  database: RecordDatabase,
  companyId: string,
  formatVersion: number | null,
): Promise<boolean> {
  if (formatVersion === null) return true;
  const company = await readRecord(database, companyId, 'companies', companyId);
  return !company || company.formatVersion >= formatVersion;
}
