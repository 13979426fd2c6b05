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
