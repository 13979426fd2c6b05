import { createNumberGenerator } from '@/console/src/import/rows/generatedNumbers';
import type { ItemRow } from '@/console/src/import/rows/itemRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { MAX_ITEM_LINE_COUNT } from '@/domain/imports/importItems';
import { formatAmount } from '@/domain/materials/formatAmount';
import type { Item } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';

import { isArchivedRecord } from './archivedRows';
import { createEarlierRecordCheck } from './earlierImports';
import { groupInSteps } from './groupByKey';
import {
  createAbsentRow,
  previewRow,
  type PlanContext,
  type PlannedRow,
  type RecordPlan,
} from './importPlan';
import { ItemDraft } from './ItemDraft';
import { matchBins } from './matchBins';
import { hasGeneratedSku, matchItems, type ItemMatch } from './matchItems';
import { packLines } from './packLines';
import { mapInSteps, type Steps } from './steps';

export function* planItems(context: PlanContext, rows: readonly ItemRow[]): Steps<RecordPlan> {
  const { source, removedSource } = context;
  const matches = yield* matchItems(context, rows);
  const binMatches = yield* matchBins(context, matches);
  const fileSkuKeys = new Set(rows.map((row) => normalizeCode(row.sku ?? '')));
  const isSkuTaken = (sku: string) => fileSkuKeys.has(sku) || source.countRecords('items', 'skuKey', sku) > 0;
  const generateSku = createNumberGenerator(
    'MAT',
    (sku) => isSkuTaken(sku) || removedSource.countRecords('items', 'skuKey', sku) > 0,
  );
  const removedItemsByName = yield* groupInSteps(
    removedSource.listRecords('items'),
    (item) => !isSkuTaken(item.skuKey) && toNameKey(item.name),
  );

  function takeRemovedItem({ sku, name }: ItemRow): Item | undefined {
    const [skuOwner] = removedSource.queryRecords('items', 'skuKey', normalizeCode(sku ?? ''));
    if (skuOwner) return skuOwner;
    const item = removedItemsByName.get(toNameKey(name))?.pop();
    return item && sku && !hasGeneratedSku(item) && isArchivedRecord(source, item.id) ? undefined : item;
  }

  function createDraft(match: ItemMatch, row: ItemRow): ItemDraft {
    const removedItem = match.item ? undefined : takeRemovedItem(row);
    const createSku = () => (removedItem && hasGeneratedSku(removedItem) ? removedItem.sku : generateSku());
    return new ItemDraft(context, match, row, { removedItem, createSku });
  }

  const draftsByMatch = new Map<ItemMatch, ItemDraft>();
  const plannedRows: PlannedRow[] = [];
  for (const match of matches) {
    for (const row of match.rows) {
      plannedRows.push(
        previewRow(context, row.rowNumber, row.name || (match.item?.name ?? ''), () => {
          const draft = draftsByMatch.get(match) ?? createDraft(match, row);
          const decision = draft.planRow(row, binMatches.get(row) ?? { bins: [] });
          // Only now, so that a refused row supplies no details.
          draftsByMatch.set(match, draft);
          return decision;
        }),
      );
      yield;
    }
  }

  const matchedBinIds = new Set([...binMatches.values()].flatMap(({ bins }) => bins.map(({ id }) => id)));
  const isEarlierRecord = createEarlierRecordCheck(context, matchedBinIds);
  const absentBins = source
    .listRecords('bins')
    .filter((bin) => !matchedBinIds.has(bin.id) && isEarlierRecord(bin));
  const drafts = [...draftsByMatch.values()].filter(
    (draft) => draft.rowNumbers.length > 0 || draft.hasNewMemory,
  );
  return {
    rows: plannedRows,
    absentRows: yield* mapInSteps(absentBins, ({ id, itemId, balance, placeId }) => {
      const { sku = '', name = '', unit = '' } = source.getRecord('items', itemId) ?? {};
      return createAbsentRow({
        id,
        identifier: sku,
        name,
        detail: `${formatAmount(balance, { unit })} · ${getPlaceLabel(source, placeId)}`,
      });
    }),
    operations: yield* packLines('importItems', context.importId, drafts, MAX_ITEM_LINE_COUNT),
    newRecordCounts: {
      items: drafts.filter(({ line }) => 'details' in line).length,
      bins: drafts.flatMap(({ line }) => line.bins).length,
    },
  };
}
