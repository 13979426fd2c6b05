import { compact } from 'es-toolkit';

import { listIncomingLines, listPlaceBins, listPlaceTools } from '@/domain/company/placeContents';
import { formatAmount } from '@/domain/materials/formatAmount';
import { findOpenReorder, getItemTotal, isAutomaticDraft } from '@/domain/materials/stockLevels';
import type { Item, Quantity } from '@/domain/materials/types';
import { createFailure, type ErrorCode, type Failure } from '@/domain/operations/errors';
import { listJobProjects } from '@/domain/places/jobProjects';
import type { RecordReader, RecordTypes } from '@/domain/records/types';
import { isIssued, isOnRent } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import type { ArchivableCollection } from './types';

/** Lists what must leave a place before it is removed. A missing tool stays, with the place as its last one. */
export function listPlaceRemainders(reader: RecordReader, placeId: string) {
  return {
    tools: listPlaceTools(reader, placeId).filter((tool) => tool.status !== 'missing'),
    incomingLines: listIncomingLines(reader, placeId),
    bins: listPlaceBins(reader, placeId).filter((bin) => bin.balance > 0),
  };
}

/** Archiving changes no custody, so it must not hide a tool that someone has, or a loss. */
function getToolArchiveError(reader: RecordReader, tool: Tool): ErrorCode | null {
  if (tool.status === 'retired') return null;
  if (tool.status === 'in_transit') return 'tool_being_transferred';
  if (tool.status === 'missing' || tool.isDamaged || tool.repairId) return 'tool_not_in_service';
  if (isOnRent(tool)) return 'tool_still_on_rent';
  return isIssued(reader, tool) ? 'tool_still_out' : null;
}

function checkStock(quantity: Quantity, item: Item | undefined): Failure | false {
  const params = { name: item?.name ?? '', amount: formatAmount(quantity, item) };
  return quantity > 0 && createFailure('stock_remains', params);
}

const BLOCKER_CHECKS: {
  [C in ArchivableCollection]: (
    reader: RecordReader,
    record: RecordTypes[C],
    isDeletion: boolean,
  ) => (Failure | false | null | undefined)[];
} = {
  tools(reader, tool, isDeletion) {
    const errorCode = !isDeletion && getToolArchiveError(reader, tool);
    return [errorCode && createFailure(errorCode, { toolName: `${tool.name} (${tool.assetNo})` })];
  },
  bins: (reader, bin, isDeletion) => [
    !isDeletion && checkStock(bin.balance, reader.getRecord('items', bin.itemId)),
  ],
  items(reader, item, isDeletion) {
    const reorder = findOpenReorder(reader, item.id);
    return [
      !isDeletion && checkStock(getItemTotal(reader, item.id), item),
      reorder && !isAutomaticDraft(reorder, item) && createFailure('item_on_order', { name: item.name }),
    ];
  },
  kits: () => [],
  places(reader, { id, name, type }) {
    const { tools, incomingLines, bins } = listPlaceRemainders(reader, id);
    const checkEmpty = (code: ErrorCode, { length }: readonly unknown[]) =>
      length > 0 && createFailure(code, { name, count: length });
    return [
      type === 'warehouse' &&
        reader.queryRecords('places', 'type', type).length === 1 &&
        createFailure('last_warehouse'),
      checkEmpty('place_has_tools', tools),
      checkEmpty('place_has_incoming_tools', incomingLines),
      checkEmpty('place_has_stock', bins),
    ];
  },
  projects: (reader, { name, jobsitePlaceId }) => [
    reader.getRecord('places', jobsitePlaceId)?.type === 'jobsite' &&
      listJobProjects(reader, jobsitePlaceId).length === 1 &&
      createFailure('last_project', { name }),
  ],
};

/** Lists every reason why a current record cannot be archived or, if it is unused, deleted. */
export function listRemovalBlockers<C extends ArchivableCollection>(
  reader: RecordReader,
  collection: C,
  id: string,
  isDeletion: boolean,
): Failure[] {
  const record = reader.getRecord(collection, id);
  return record ? compact(BLOCKER_CHECKS[collection](reader, record, isDeletion)) : [];
}
