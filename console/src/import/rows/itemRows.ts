import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { itemDetailsSchema } from '@/domain/materials/catalog';

import { toNameKey } from './placePaths';
import type { ImportRow, RowFormat } from './RowFormat';

/** An item in one place. Null stands for an empty cell. */
export interface ItemRow extends ImportRow {
  sku: string | null;
  name: string;
  unit: string | null;
  minQty: number | null;
  reorderQty: number | null;
  quantity: number | null;
  placeName: string | null;
}

const { shape } = itemDetailsSchema;
const textFieldsSchema = z.object({
  name: shape.name,
  sku: shape.sku.nullable(),
  unit: shape.unit.nullable(),
});

/** Rows with the same key describe one item. */
export function getItemKey({ sku, name }: ItemRow): string {
  return sku ? `sku:${normalizeCode(sku)}` : `name:${toNameKey(name)}`;
}

export const itemRowFormat: RowFormat<ItemRow> = {
  readRow: (reader) => ({
    rowNumber: reader.rowNumber,
    ...reader.parseValues(textFieldsSchema, {
      sku: reader.readIdentifier('sku') || null,
      name: reader.readText('name'),
      unit: reader.readText('unit') || null,
    }),
    minQty: reader.readQuantity('minQty'),
    reorderQty: reader.readQuantity('reorderQty'),
    quantity: reader.readQuantity('quantity'),
    placeName: reader.readPlaceName(),
    notes: [],
  }),
  listUniqueValues: (row) => [
    { key: `${getItemKey(row)}\n${row.placeName ?? ''}`, value: row.sku ?? row.name },
  ],
};
