import { getItemKey, type ItemRow } from '@/console/src/import/rows/itemRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import type { Item } from '@/domain/materials/types';

import { getImportedCells } from './CellHashes';
import { createEarlierRecordCheck } from './earlierImports';
import { groupInSteps } from './groupByKey';
import {
  getChosenRecordId,
  hasRowChoice,
  isNearMatchAccepted,
  type NearMatch,
  type PlanContext,
} from './importPlan';
import { hasOpeningBalance } from './matchBins';
import { indexSimilarNames } from './similarNames';
import type { Steps } from './steps';

const GENERATED_SKU = /^MAT-\d{4,}$/;

/** The rows of one item, which takes its details from the first and a bin from each. */
export interface ItemMatch {
  rowKey: string;
  firstRow: ItemRow;
  rows: ItemRow[];
  item?: Item;
  nearMatch?: NearMatch;
  /** Several items have the name of a row without a SKU. */
  isAmbiguous?: boolean;
}

export function hasGeneratedSku(item: Item): boolean {
  return GENERATED_SKU.test(item.sku);
}

/** Pairs rows with items: by SKU, by the row that an item was imported from, and then by name. */
export function* matchItems(context: PlanContext, fileRows: readonly ItemRow[]): Steps<ItemMatch[]> {
  const { source } = context;
  const matches = [...(yield* groupInSteps(fileRows, getItemKey))].flatMap(([rowKey, rows]): ItemMatch[] => {
    const firstRow = rows.find((row) => !hasRowChoice(context, row, 'skip')) ?? rows[0];
    return firstRow ? [{ rowKey, firstRow, rows }] : [];
  });
  const matchesByItemId = new Map<string, ItemMatch>();
  const isUnmatched = (item: Item) => !matchesByItemId.has(item.id);

  function* matchEach(
    findItem: (match: ItemMatch) => Item | undefined,
    getNearType?: (item: Item, row: ItemRow) => NearMatch['type'],
  ): Steps {
    for (const match of matches.filter(({ item, nearMatch }) => !item && !nearMatch)) {
      yield;
      const item = getNearType && hasRowChoice(context, match.firstRow, 'new') ? undefined : findItem(match);
      if (!item) continue;
      match.nearMatch = getNearType && { recordId: item.id, type: getNearType(item, match.firstRow) };
      if (match.nearMatch && !isNearMatchAccepted(context, match.nearMatch.type)) continue;
      match.item = item;
      // Rows with and without the item's SKU are planned together.
      const earlierMatch = matchesByItemId.get(item.id);
      if (earlierMatch) earlierMatch.rows = earlierMatch.rows.concat(match.rows.splice(0));
      else matchesByItemId.set(item.id, match);
    }
  }

  const itemsByName = yield* groupInSteps(source.listRecords('items'), (item) => toNameKey(item.name));
  yield* matchEach(
    ({ rows }) =>
      rows.flatMap((row) => source.getRecord('items', getChosenRecordId(context, row.rowNumber)) ?? [])[0],
  );
  yield* matchEach(
    ({ firstRow }) => source.queryRecords('items', 'skuKey', normalizeCode(firstRow.sku ?? ''))[0],
  );
  yield* matchEach(({ rowKey, firstRow }) =>
    source
      .queryRecords('importOrigins', 'rowKey', rowKey)
      .flatMap(({ id }) => source.getRecord('items', id) ?? [])
      .find((item) => isUnmatched(item) && getImportedCells(source, item.id).hasCell('name', firstRow.name)),
  );
  yield* matchEach((match) => {
    const [item, otherItem] = match.firstRow.sku
      ? []
      : (itemsByName.get(toNameKey(match.firstRow.name)) ?? []);
    match.isAmbiguous = !!otherItem;
    return otherItem ? undefined : item;
  });
  const spareItemsByName = yield* groupInSteps(source.listRecords('items').filter(isUnmatched), (item) =>
    toNameKey(item.name),
  );
  yield* matchEach(
    ({ firstRow }) => (firstRow.sku ? spareItemsByName.get(toNameKey(firstRow.name))?.pop() : undefined),
    (item) => (hasGeneratedSku(item) ? 'assumed' : 'suggested'),
  );
  const isEarlierRecord = createEarlierRecordCheck(context, matchesByItemId.keys());
  const takeSimilarItem = yield* indexSimilarNames(
    source
      .listRecords('items')
      .filter((item) => isUnmatched(item) && hasGeneratedSku(item) && isEarlierRecord(item)),
  );
  yield* matchEach(
    ({ firstRow, isAmbiguous }) => (isAmbiguous ? undefined : takeSimilarItem(firstRow.name)),
    (item, row) =>
      source.queryRecords('bins', 'itemId', item.id).some((bin) => hasOpeningBalance(source, bin, row))
        ? 'assumed'
        : 'suggested',
  );
  return matches.filter(({ rows }) => rows.length > 0);
}
