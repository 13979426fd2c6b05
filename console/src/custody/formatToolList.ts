import type { TFunction } from 'i18next';

import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { formatNameList } from '@/lib/formatNameList';

/** Returns a text such as "Drill (T-104), 6 × Cord and 2 more". */
export function formatToolList(t: TFunction, reader: RecordReader, tools: readonly Tool[]): string {
  const names = groupInOrder(tools, (tool) => getUnitPoolId(tool) ?? tool.id).map(([id, group]) => {
    const pool = reader.getRecord('pools', id);
    return pool
      ? t('pools.unitCount', { quantity: group.length, name: pool.name })
      : `${group[0].name} (${group[0].assetNo})`;
  });
  return formatNameList(t, names);
}
