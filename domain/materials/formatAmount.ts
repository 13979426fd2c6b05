import { formatNumber } from '@/domain/numberFormat';

import type { Item, Quantity } from './types';

/** Returns a text such as "1,250 ft". */
export function formatAmount(qty: Quantity, item: Pick<Item, 'unit'> | undefined): string {
  return item ? `${formatNumber(qty)} ${item.unit}` : formatNumber(qty);
}
