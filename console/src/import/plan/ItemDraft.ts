import { compact } from 'es-toolkit';

import { ImportError } from '@/console/src/import/importIssues';
import { getItemKey, type ItemRow } from '@/console/src/import/rows/itemRows';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { isSameUnit } from '@/console/src/import/rows/quantityText';
import { createRandomCode } from '@/console/src/randomCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { createEdit } from '@/domain/editedFields';
import { MAX_BINS_PER_LINE, type ItemImportLine } from '@/domain/imports/importItems';
import type { ItemDetails } from '@/domain/materials/catalog';
import { formatAmount } from '@/domain/materials/formatAmount';
import { sumQuantities } from '@/domain/materials/quantity';
import type { Bin, Item } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';

import type { PlanContext, RowDecision, RowNote } from './importPlan';
import { compareOfficeCells } from './itemCells';
import type { RowLocation } from './locations';
import { createBinMemory, type BinMatch } from './matchBins';
import type { ItemMatch } from './matchItems';
import { RowComparison } from './RowComparison';

const ITEM_FIELDS = [
  'sku',
  'name',
  'unit',
  'minQty',
  'reorderQty',
  'supplier',
  'partNumber',
  'barcode',
] as const;

/** The line of one item, to which each of its rows adds a bin. */
export class ItemDraft {
  readonly line: ItemImportLine;
  /** The rows that change something. */
  readonly rowNumbers: number[] = [];
  /** Whether the line has cells to remember, although it may change nothing. */
  hasNewMemory = false;
  private readonly details: ItemDetails;
  private readonly comparison: RowComparison;
  private readonly changesItem: boolean;
  private readonly removedBins: Bin[];
  private readonly rowNumbersByPlaceId = new Map<string, number>();

  /** `firstRow` supplies the details. A new item gets `createSku()` if that has no SKU, and the ID of `removedItem`. */
  constructor(
    private readonly context: PlanContext,
    private readonly match: ItemMatch,
    private readonly firstRow: ItemRow,
    { removedItem, createSku }: { removedItem: Item | undefined; createSku(): string },
  ) {
    const { t, removedSource } = context;
    const { item, rowKey } = match;
    if (!item && match.isAmbiguous) throw new ImportError('ambiguousItem');
    if (!item && !firstRow.name) throw new ImportError('missingName');
    this.comparison = new RowComparison(context, item?.id);
    const changes = this.comparison.pickChanges(firstRow, item, ITEM_FIELDS, {
      sku: { isEquivalent: normalizeCode(firstRow.sku ?? '') === item?.skuKey },
      unit: { isEquivalent: !!item && isSameUnit(firstRow.unit ?? '', item.unit) },
    });
    const { hasChanges, ...officeCells } = compareOfficeCells(context, this.comparison, firstRow, item);
    const memory = { rowKey, cellHashes: this.comparison.cells.toString() };
    this.changesItem = hasChanges || Object.keys(changes).length > 0;
    this.removedBins = [...removedSource.queryRecords('bins', 'itemId', item?.id ?? removedItem?.id ?? '')];
    if (item) {
      this.details = { ...item, ...changes };
      this.line = {
        itemId: item.id,
        changes: createEdit(changes, item),
        bins: [],
        matchedBins: [],
        ...officeCells,
        memory,
      };
      this.hasNewMemory = !this.isRemembered(item.id, memory);
    } else {
      const defaults = { name: '', unit: t('console.materials.defaultUnit'), minQty: 0, reorderQty: 0 };
      this.details = { ...defaults, ...changes, sku: firstRow.sku ?? createSku() };
      this.line = { details: this.details, removedId: removedItem?.id, bins: [], ...officeCells, memory };
    }
  }

  planRow(row: ItemRow, { bins, nearBin }: BinMatch): RowDecision {
    const { t, source } = this.context;
    const { details, firstRow } = this;
    const { item, nearMatch } = this.match;
    const isFirstRow = row === firstRow;
    this.assertSameItem(row);
    const [bin] = bins;
    const placeLabel = bin ? this.keepBin(row, bin, !!nearBin) : this.openBin(row);
    const balance = bin ? sumQuantities(bins.map((existingBin) => existingBin.balance)) : (row.quantity ?? 0);
    const action = !bin ? 'create' : isFirstRow && this.changesItem ? 'update' : 'unchanged';
    if (action !== 'unchanged') this.rowNumbers.push(row.rowNumber);

    const nearItem = isFirstRow ? source.getRecord('items', nearMatch?.recordId) : undefined;
    const hasOtherMinimum = (['minQty', 'reorderQty'] as const).some(
      (field) => row[field] !== null && row[field] !== (firstRow[field] ?? details[field]),
    );
    const notes = compact<RowNote | false | undefined>([
      nearItem &&
        t(`console.importPlan.notes.${item ? 'takenAs' : 'resembles'}`, {
          name: nearItem.name,
          identifier: nearItem.sku,
        }),
      bin && nearBin && t('console.importPlan.notes.takenAsBin', { placeName: placeLabel }),
      ...row.notes,
      ...(isFirstRow ? this.comparison.notes : []),
      !bin && row.quantity === null && { code: 'noQuantity' },
      !bin && !!item && source.countRecords('bins', 'itemId', item.id) > 0 && { code: 'additionalBin' },
      row.quantity !== null && row.quantity !== balance && { code: 'balanceKept' },
      hasOtherMinimum && { code: 'minimumFromFirstRow', params: { firstRowNumber: firstRow.rowNumber } },
    ]);
    return {
      action,
      identifier: details.sku,
      detail: `${formatAmount(balance, details)} · ${placeLabel}`,
      notes,
      nearMatch: nearItem ? nearMatch : nearBin && { recordId: nearBin.itemId, type: 'assumed' },
      hasLaterEdit: isFirstRow && this.comparison.hasLaterEdit,
    };
  }

  /** A quantity in another unit would be added to, or relabel, the item's other balances. */
  private assertSameItem(row: ItemRow): void {
    const { details, firstRow } = this;
    const { item } = this.match;
    const { unit } = item && this.context.source.countRecords('bins', 'itemId', item.id) > 0 ? item : details;
    const isUnitEdited =
      !this.context.overwritesEdits && this.comparison.previousCells.hasCell('unit', row.unit);
    if (row.unit && !isSameUnit(row.unit, unit) && !isUnitEdited)
      throw new ImportError('otherUnit', { value: row.unit, unit });
    if (
      row.name &&
      firstRow.name &&
      toNameKey(row.name) !== toNameKey(firstRow.name) &&
      getItemKey(row) === getItemKey(firstRow)
    )
      throw new ImportError('duplicateRow', { value: details.sku, firstRowNumber: firstRow.rowNumber });
  }

  private requirePlace(row: ItemRow): RowLocation | undefined {
    const { locations } = this.context;
    const lookup = row.placeName ? locations.lookUpPlace(row.placeName) : undefined;
    if (lookup) locations.applyLookup(lookup, row.rowNumber);
    return lookup?.location ?? locations.defaultPlace;
  }

  /** Returns the name of the new bin's place. */
  private openBin(row: ItemRow): string {
    if (this.line.bins.length === MAX_BINS_PER_LINE)
      throw new ImportError('tooManyPlaces', { maximum: MAX_BINS_PER_LINE });
    const { id: placeId = '', label = '' } = this.requirePlace(row) ?? {};
    const firstRowNumber = this.rowNumbersByPlaceId.get(placeId);
    if (firstRowNumber) throw new ImportError('duplicateRow', { value: this.details.sku, firstRowNumber });
    this.rowNumbersByPlaceId.set(placeId, row.rowNumber);
    const removedBin = this.removedBins.find(
      (bin) => bin.placeId === placeId || this.match.rows.length === 1,
    );
    const balance = row.quantity ?? 0;
    this.line.bins.push({
      placeId,
      qrCode: createRandomCode(),
      balance,
      removedId: removedBin?.id,
      memory: createBinMemory(row),
    });
    return label;
  }

  /** Returns the name of the place where `bin` is now. An assumed match is not remembered, so it stays open to correction. */
  private keepBin(row: ItemRow, bin: Bin, isAssumed: boolean): string {
    const memory = createBinMemory(row);
    if ('itemId' in this.line && !isAssumed && !this.isRemembered(bin.id, memory)) {
      this.line.matchedBins?.push({ binId: bin.id, memory });
      this.hasNewMemory = true;
    }
    return getPlaceLabel(this.context.source, bin.placeId);
  }

  private isRemembered(id: string, memory: { rowKey: string; cellHashes: string }): boolean {
    const origin = this.context.source.getRecord('importOrigins', id);
    return origin?.rowKey === memory.rowKey && origin.cellHashes === memory.cellHashes;
  }
}
