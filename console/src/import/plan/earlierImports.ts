import type { BaseRecord } from '@/domain/records/types';

import type { PlanContext } from './importPlan';

/**
 * Returns a check for the records that an earlier version of the file created: an import of a file with its name,
 * or the import of one of the records `matchedIds`, which its rows name.
 */
export function createEarlierRecordCheck(
  { source, fileName }: PlanContext,
  matchedIds: Iterable<string>,
): (record: BaseRecord) => boolean {
  const getImportId = (id: string) => source.getRecord('importOrigins', id)?.importId;
  const importIds = new Set([
    ...source.queryRecords('imports', 'fileName', fileName).map(({ id }) => id),
    ...Array.from(matchedIds, getImportId).filter(Boolean),
  ]);
  return ({ id }) => importIds.has(getImportId(id));
}
