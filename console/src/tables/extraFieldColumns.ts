import { groupByKey } from '@/console/src/import/plan/groupByKey';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { OtherColumn } from '@/console/src/import/rows/RowFormat';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { BaseRecord } from '@/domain/records/types';

import type { Column } from './columns';

const OWNER_COLLECTIONS = { toolPurchases: 'tools', itemExtras: 'items' } as const;

/** Returns a hidden column for each of the other columns that imports have stored in `collection`. */
export function createExtraFieldColumns(
  view: RecordSource,
  collection: keyof typeof OWNER_COLLECTIONS,
): Column<BaseRecord>[] {
  const listFields = (id: string): OtherColumn[] => view.getRecord(collection, id)?.extraFields ?? [];
  const names = new Set<string>();
  for (const { id, extraFields } of view.listRecords(collection))
    if (view.getRecord(OWNER_COLLECTIONS[collection], id))
      for (const { name } of extraFields) names.add(name);
  // An import takes spellings of one name for one column.
  return [...groupByKey([...names], toNameKey).values()].map((spellings) => ({
    id: `extra.${toNameKey(spellings[0] ?? '')}`,
    header: spellings[0] ?? '',
    getValue: ({ id }) => listFields(id).find(({ name }) => spellings.includes(name))?.value ?? null,
    isHidden: true,
  }));
}
