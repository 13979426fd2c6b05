import { z } from 'zod';

import { QUANTITY_FIELDS } from '@/console/src/import/columns/columnNames';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { itemDetailsSchema } from '@/domain/materials/catalog';

import { toNameKey } from './placePaths';
import type { ImportRow, OtherColumn, RowFormat } from './RowFormat';

/** An item in one place. Null stands for an empty cell. */
export interface ItemRow extends ImportRow {
  sku: string | null;
  name: string;
  unit: string | null;
  minQty: number | null;
  reorderQty: number | null;
  quantity: number | null;
  placeName: string | null;
  otherColumns: OtherColumn[];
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
  readRow(reader) {
    const unit = reader.readText('unit') || reader.findUnit(QUANTITY_FIELDS);
    return {
      rowNumber: reader.rowNumber,
      ...reader.parseValues(textFieldsSchema, {
        sku: reader.readIdentifier('sku') || null,
        name: reader.readText('name'),
        unit,
      }),
      minQty: reader.readQuantity('minQty', unit),
      reorderQty: reader.readQuantity('reorderQty', unit),
      quantity: reader.readQuantity('quantity', unit),
      placeName: reader.readPlaceName(),
      otherColumns: reader.readOtherColumns(),
      notes: reader.notes,
    };
  },
  listUniqueValues: (row) => [
    { key: `${getItemKey(row)}\n${row.placeName ?? ''}`, value: row.sku ?? row.name },
  ],
};
