import { compact, sumBy, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { ArchivableCollection } from '@/domain/archive/types';
import { formatAmount } from '@/domain/materials/formatAmount';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import type { Bin } from '@/domain/materials/types';
import { isTaskOpen } from '@/domain/projects/taskRules';
import type { CollectionName, RecordReader, Timestamp } from '@/domain/records/types';
import { getRecordName } from '@/domain/registry/recordNames';
import { listDependents } from '@/domain/removal/dependents';

const MAX_LISTED_COUNT = 5;
const LISTED_DEPENDENTS = ['tasks', 'equipmentRequests', 'planSheets', 'projects', 'places', 'bins'] as const;

/** Returns the first `maxCount` of `texts`, and how many follow. */
export function shortenList(t: TFunction, texts: readonly string[], maxCount = MAX_LISTED_COUNT): string[] {
  const remainder = texts.length - maxCount;
  return remainder > 1 ? [...texts.slice(0, maxCount), t('console.removal.more', { remainder })] : [...texts];
}

export function describeStock(reader: RecordReader, bin: Bin): string {
  const item = reader.getRecord('items', bin.itemId);
  return `${item?.name} (${formatAmount(bin.balance, item)})`;
}

/** Names what else changes when the records `ids` are removed. */
export function listRemovalEffects(
  t: TFunction,
  reader: RecordReader,
  { collection, ids, deletedIds }: { collection: ArchivableCollection; ids: string[]; deletedIds: string[] },
  now: Timestamp,
): string[] {
  const joinNames = (names: readonly (string | undefined)[]) =>
    shortenList(t, uniq(compact(names))).join(', ');
  const listRecords = <C extends CollectionName>(name: C, recordIds: readonly string[]) =>
    compact(recordIds.map((id) => reader.getRecord(name, id)));
  const listDependentIds = (ownerIds: string[]) =>
    ownerIds.flatMap((id) => listDependents(reader, { collection, id }, now)).map(({ id }) => id);
  const dependentIds = listDependentIds(ids);
  const dependentEffects = LISTED_DEPENDENTS.map((name) => {
    const records =
      name === 'tasks' ? listRecords(name, dependentIds).filter(isTaskOpen) : listRecords(name, dependentIds);
    const names = joinNames(records.map((record) => getRecordName(reader, name, record)));
    return records.length > 0 && t(`console.removal.effects.${name}`, { count: records.length, names });
  });
  const tools = listRecords('tools', ids);
  const deletedBins = listRecords('bins', [...deletedIds, ...listDependentIds(deletedIds)]);
  const nameLists = {
    stock: deletedBins.filter((bin) => bin.balance > 0).map((bin) => describeStock(reader, bin)),
    kits: tools.map((tool) => reader.getRecord('kits', tool.kitId)?.name),
    holders: listRecords('tools', deletedIds).map(
      (tool) => reader.getRecord('users', tool.holderUserId)?.displayName,
    ),
  };
  const counts = {
    kitTools: sumBy(listRecords('kits', ids), ({ id }) => reader.queryRecords('tools', 'kitId', id).length),
    toolRequests: sumBy(tools, (tool) => tool.requesterIds.length),
    reorders: listRecords('items', ids).filter(({ id }) => findOpenReorder(reader, id)?.state === 'draft')
      .length,
  };
  return compact([
    ...dependentEffects,
    ...(['stock', 'kits', 'holders'] as const).map((name) => {
      const names = joinNames(nameLists[name]);
      return names && t(`console.removal.effects.${name}`, { names });
    }),
    ...(['kitTools', 'toolRequests', 'reorders'] as const).map(
      (name) => counts[name] > 0 && t(`console.removal.effects.${name}`, { count: counts[name] }),
    ),
  ]);
}
