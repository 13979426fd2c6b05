import { z } from 'zod';

import { QUANTITY_FIELDS } from '@/console/src/import/columns/columnNames';
import { ImportError } from '@/console/src/import/importIssues';
import { consoleI18n } from '@/console/src/locales/i18n';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { itemDetailsSchema, MAX_SKU_LENGTH } from '@/domain/materials/catalog';
import { addQuantities } from '@/domain/materials/quantity';
import { LOCALES } from '@/domain/people/types';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import { readOtherColumns } from './otherColumns';
import { toNameKey } from './placePaths';
import type { ImportRow, OtherColumn, RowFormat } from './RowFormat';
import type { RowReader } from './RowReader';
import { findUnit, readOptionalText, readPriceCents, readQuantity } from './typedValues';

/** An item in one place. Null stands for an empty cell. `name` is empty in a row that only updates its SKU. */
export interface ItemRow extends ImportRow {
  sku: string | null;
  name: string;
  unit: string | null;
  minQty: number | null;
  reorderQty: number | null;
  quantity: number | null;
  supplier: string | null;
  partNumber: string | null;
  barcode: string | null;
  unitCostCents: number | null;
  /** The columns that supplied those four fields. An earlier import may have stored them as other columns. */
  purchasingColumnNames: string[];
  placeName: string | null;
  /** The label of the row's bin, by which the Bins export tells apart two bins in one place. */
  binCode: string;
  otherColumns: OtherColumn[];
}

/** The Materials export computes this status, so it is no data to keep. */
const LOW_STOCK_TEXTS: string[] = LOCALES.map((locale) =>
  consoleI18n.getFixedT(locale)('materials.lowStock'),
);

const { shape } = itemDetailsSchema;
const textFieldsSchema = z.object({
  name: shape.name.nullable().transform((name) => name ?? ''),
  sku: shape.sku.nullable(),
  unit: shape.unit.nullable(),
});

/** Rows with the same key describe one item. */
export function getItemKey({ sku, name }: ItemRow): string {
  return sku ? `sku:${normalizeCode(sku)}` : `name:${toNameKey(name)}`;
}

function getBinKey(row: ItemRow): string {
  return `${getItemKey(row)}\n${row.placeName ?? ''}`;
}

function readPurchasingFields(reader: RowReader) {
  const previousCount = reader.usedIndexes.size;
  const values = {
    supplier: readOptionalText(reader, 'supplier', MAX_NAME_LENGTH),
    partNumber: readOptionalText(reader, 'partNumber', MAX_SKU_LENGTH),
    barcode: readOptionalText(reader, 'barcode', MAX_SKU_LENGTH),
    unitCostCents: readPriceCents(reader, 'unitCostCents'),
  };
  const indexes = [...reader.usedIndexes].slice(previousCount);
  return {
    ...values,
    purchasingColumnNames: indexes.flatMap((index) => reader.table.columnLabels[index] ?? []),
  };
}

export const itemRowFormat: RowFormat<ItemRow> = {
  readRow(reader) {
    const unit = reader.readText('unit') || findUnit(reader, QUANTITY_FIELDS);
    const values = reader.parseValues(textFieldsSchema, {
      sku: reader.readIdentifier('sku') || null,
      name: reader.readText('name') || null,
      unit,
    });
    if (!values.name && !values.sku) throw new ImportError('missingName');
    return {
      rowNumber: reader.rowNumber,
      ...values,
      minQty: readQuantity(reader, 'minQty', unit),
      reorderQty: readQuantity(reader, 'reorderQty', unit),
      quantity: readQuantity(reader, 'quantity', unit),
      placeName: reader.readPlaceName(),
      binCode: reader.readText('qrCode'),
      ...readPurchasingFields(reader),
      otherColumns: readOtherColumns(reader).filter(({ value }) => !LOW_STOCK_TEXTS.includes(value)),
      notes: reader.notes,
    };
  },

  listUniqueValues: (row) => [{ key: `${getBinKey(row)}\n${row.binCode}`, value: row.sku ?? row.name }],

  /** An import keeps one bin for an item in a place, so it adds up several. */
  completeRows(rows) {
    const firstRowsByKey = new Map<string, ItemRow>();
    for (const row of rows) {
      const key = `${getBinKey(row)}\n${row.unit}`;
      const firstRow = firstRowsByKey.get(key);
      if (firstRow) {
        firstRow.quantity = addQuantities(firstRow.quantity ?? 0, row.quantity ?? 0);
        firstRow.notes.push({ code: 'binAdded', params: { rowNumber: row.rowNumber } });
      } else firstRowsByKey.set(key, row);
    }
    return [...firstRowsByKey.values()];
  },
};
