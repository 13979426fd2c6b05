import { getItemTotal, isLowStock } from '@/domain/materials/stockLevels';
import type { Item } from '@/domain/materials/types';
import type { RecordSource } from '@/domain/records/RecordStore';

export type ItemStock = Item & { total: number; isLow: boolean };

export function listItemStock(source: RecordSource): ItemStock[] {
  return source.listRecords('items').map((item) => {
    const total = getItemTotal(source, item.id);
    return { ...item, total, isLow: isLowStock(item, total) };
  });
}
