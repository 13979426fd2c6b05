import type { Item, Quantity } from './types';

/** Returns a text such as "1250 ft". Digits are not grouped, so what is shown can be typed back unchanged. */
export function formatAmount(qty: Quantity, item: Item | undefined): string {
  return item ? `${qty} ${item.unit}` : String(qty);
}
