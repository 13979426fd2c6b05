import { getOrderNumber } from '@/domain/materials/purchaseOrders';
import { getItemTotal } from '@/domain/materials/stockLevels';
import type { Item, Quantity, Reorder } from '@/domain/materials/types';
import { getPriceCents } from '@/domain/prices/priceHistory';
import type { CalendarDate, RecordReader } from '@/domain/records/types';

export type ReorderRow = Reorder & {
  item: Item;
  total: Quantity;
  unitCostCents: number | null;
  orderNumber: string | null;
};

export function toReorderRows(
  reader: RecordReader,
  reorders: readonly Reorder[],
  today: CalendarDate,
): ReorderRow[] {
  return reorders.flatMap((reorder) => {
    const item = reader.getRecord('items', reorder.itemId);
    const order = reader.getRecord('purchaseOrders', reorder.purchaseOrderId);
    if (!item) return [];
    return {
      ...reorder,
      item,
      total: getItemTotal(reader, item.id),
      unitCostCents: getPriceCents(reader, item.id, today),
      orderNumber: order ? getOrderNumber(order) : null,
    };
  });
}
