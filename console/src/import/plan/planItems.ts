import { ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import { createNumberGenerator } from '@/console/src/import/rows/generatedNumbers';
import { getItemKey, type ItemRow } from '@/console/src/import/rows/itemRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { createRandomCode } from '@/console/src/randomCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { createEdit } from '@/domain/editedFields';
import { MAX_BINS_PER_LINE, MAX_ITEM_LINE_COUNT, type ItemImportLine } from '@/domain/imports/importItems';
import { sumQuantities } from '@/domain/materials/quantity';
import type { Item } from '@/domain/materials/types';

import { describeChanges, pickChangedFields } from './changedFields';
import { groupByKey } from './groupByKey';
import {
  packLines,
  previewRow,
  type PlanContext,
  type PlannedLine,
  type RecordPlan,
  type RowDecision,
} from './importPlan';

const DETAIL_FIELDS = ['name', 'unit', 'minQty', 'reorderQty'] as const;

/** One item, which takes its details from its first row and a bin from each row. */
interface ItemDraft extends PlannedLine<ItemImportLine> {
  firstRowNumber: number;
  existingItem: Item | undefined;
  details: Pick<Item, 'sku' | (typeof DETAIL_FIELDS)[number]>;
  /** What the first row changes in the existing item. */
  changeNotes: ImportIssue[];
  rowNumbersByPlace: Map<string, number>;
}

export function planItems({ t, source, places }: PlanContext, rows: readonly ItemRow[]): RecordPlan {
  const itemsByName = groupByKey(source.listRecords('items'), (item) => toNameKey(item.name));
  const fileSkuKeys = new Set(rows.map((row) => normalizeCode(row.sku ?? '')));
  const generateSku = createNumberGenerator(
    'MAT',
    (sku) => fileSkuKeys.has(sku) || source.countRecords('items', 'skuKey', sku) > 0,
  );
  const draftsByKey = new Map<string, ItemDraft>();

  function findItem({ sku, name }: ItemRow): Item | undefined {
    if (sku) return source.queryRecords('items', 'skuKey', normalizeCode(sku))[0];
    const [item, otherItem] = itemsByName.get(toNameKey(name)) ?? [];
    if (otherItem) throw new ImportError('ambiguousItem');
    return item;
  }

  function createDraft(row: ItemRow, existingItem: Item | undefined): ItemDraft {
    const draft = {
      firstRowNumber: row.rowNumber,
      existingItem,
      rowNumbers: [],
      rowNumbersByPlace: new Map(),
    };
    if (existingItem) {
      const changes = pickChangedFields(row, existingItem, DETAIL_FIELDS);
      const line = { itemId: existingItem.id, changes: createEdit(changes, existingItem), bins: [] };
      return {
        ...draft,
        line,
        details: { ...existingItem, ...changes },
        changeNotes: describeChanges(t, changes, existingItem),
      };
    }
    const details = {
      sku: row.sku ?? generateSku(),
      name: row.name,
      unit: row.unit ?? t('console.materials.defaultUnit'),
      minQty: row.minQty ?? 0,
      reorderQty: row.reorderQty ?? 0,
    };
    return { ...draft, line: { details, bins: [] }, details, changeNotes: [] };
  }

  /** A quantity in another unit would be added to, or relabel, the item's other balances. */
  function assertSameUnit(row: ItemRow, { existingItem, details }: ItemDraft): void {
    const hasStock = existingItem && source.countRecords('bins', 'itemId', existingItem.id) > 0;
    const { unit } = hasStock ? existingItem : details;
    if (row.unit && toNameKey(row.unit) !== toNameKey(unit))
      throw new ImportError('otherUnit', { value: row.unit, unit });
  }

  function planRow(row: ItemRow): RowDecision {
    const existingItem = findItem(row);
    const key = existingItem?.id ?? getItemKey(row);
    const draft = draftsByKey.get(key) ?? createDraft(row, existingItem);
    const { details, firstRowNumber, line, rowNumbersByPlace } = draft;
    assertSameUnit(row, draft);
    if (toNameKey(row.name) !== toNameKey(details.name))
      throw new ImportError('duplicateRow', { value: details.sku, firstRowNumber });
    if (line.bins.length === MAX_BINS_PER_LINE)
      throw new ImportError('tooManyPlaces', { maximum: MAX_BINS_PER_LINE });
    const place = row.placeName ? places.requirePlace(row.placeName) : places.defaultPlace;
    const placeRowNumber = rowNumbersByPlace.get(place.label);
    if (placeRowNumber)
      throw new ImportError('duplicateRow', { value: details.sku, firstRowNumber: placeRowNumber });
    rowNumbersByPlace.set(place.label, row.rowNumber);
    draftsByKey.set(key, draft);

    const itemBins = existingItem ? source.queryRecords('bins', 'itemId', existingItem.id) : [];
    const bins = itemBins.filter((bin) => !row.placeName || bin.placeId === place.id);
    const isNewBin = bins.length === 0;
    const balance = isNewBin ? (row.quantity ?? 0) : sumQuantities(bins.map((bin) => bin.balance));
    if (isNewBin) line.bins.push({ placeId: place.id ?? '', qrCode: createRandomCode(), balance });
    const notes = row.rowNumber === firstRowNumber ? [...draft.changeNotes] : [];
    const action = isNewBin ? 'create' : notes.length > 0 ? 'update' : 'unchanged';
    if (isNewBin && row.quantity === null) notes.push({ code: 'noQuantity' });
    if (isNewBin && itemBins.length > 0) notes.push({ code: 'additionalBin' });
    if (row.quantity !== null && row.quantity !== balance) notes.push({ code: 'balanceKept' });
    const ignoredChanges = pickChangedFields(row, details, ['minQty', 'reorderQty']);
    if (Object.keys(ignoredChanges).length > 0)
      notes.push({ code: 'minimumFromFirstRow', params: { firstRowNumber } });
    if (action !== 'unchanged') draft.rowNumbers.push(row.rowNumber);
    return { action, identifier: details.sku, detail: `${balance} ${details.unit} · ${place.label}`, notes };
  }

  const plannedRows = rows.map((row) => previewRow(t, row.rowNumber, row.name, () => planRow(row)));
  const changedDrafts = [...draftsByKey.values()].filter((draft) => draft.rowNumbers.length > 0);
  return { rows: plannedRows, operations: packLines('importItems', changedDrafts, MAX_ITEM_LINE_COUNT) };
}
