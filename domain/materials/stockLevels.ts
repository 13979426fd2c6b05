import { maxBy } from 'es-toolkit';

import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { sortByText } from '@/domain/text';

import { subtractQuantities, sumQuantities } from './quantity';
import type { Bin, Item, Quantity, Reorder, StockMove } from './types';

/** Suppliers round an order up to whole boxes or reels. */
const MAX_EXPECTED_DELIVERY_RATIO = 1.5;

/** Returns the sum of the balances of the item's bins. */
export function getItemTotal(reader: RecordReader, itemId: string): Quantity {
  return sumQuantities(reader.queryRecords('bins', 'itemId', itemId).map((bin) => bin.balance));
}

/** Lists the item's bins in the order of their places' names. */
export function listItemBins(reader: RecordReader, itemId: string): (Bin & { placeLabel: string })[] {
  const bins = reader
    .queryRecords('bins', 'itemId', itemId)
    .map((bin) => ({ ...bin, placeLabel: getPlaceLabel(reader, bin.placeId) }));
  return sortByText(bins, (bin) => bin.placeLabel);
}

/** Returns the item's fullest bin inside a warehouse, which is the default for deliveries and moves. */
export function findMainBin(reader: RecordReader, itemId: string): Bin | undefined {
  const warehouseBins = reader
    .queryRecords('bins', 'itemId', itemId)
    .filter((bin) => getRootPlace(reader, bin.placeId)?.type === 'warehouse');
  return maxBy(warehouseBins, (bin) => bin.balance);
}

export function isLowStock(item: Item, total: Quantity): boolean {
  return total < item.minQty;
}

/** Returns the item's draft or ordered reorder. An item has at most one. */
export function findOpenReorder(reader: RecordReader, itemId: string): Reorder | undefined {
  return reader.queryRecords('reorders', 'openItemId', itemId)[0];
}

/** Returns whether low stock made `reorder` and nobody has edited or ordered it. */
export function isAutomaticDraft({ state, isEdited, qty }: Reorder, item: Item): boolean {
  return state === 'draft' && !(isEdited ?? qty !== item.reorderQty);
}

/** Returns whether a delivery of `qty` exceeds `order` by so much that it may be mistyped. */
export function isExcessiveDelivery(order: Reorder, qty: Quantity): boolean {
  return order.receivedQty + qty > order.qty * MAX_EXPECTED_DELIVERY_RATIO;
}

export function getOutstandingQty({ qty, receivedQty }: Reorder): Quantity {
  return Math.max(0, subtractQuantities(qty, receivedQty));
}

export function listBinMoves(reader: RecordReader, binId: string): StockMove[] {
  return [
    ...reader.queryRecords('stockMoves', 'toBinId', binId),
    ...reader.queryRecords('stockMoves', 'fromBinId', binId),
  ];
}

/** Returns whether material changed hands in `move`. Adjustments, reversed moves and reversals only correct records. */
export function isPhysicalMove({ kind, reversedMoveId, reversalMoveId }: StockMove): boolean {
  return kind !== 'adjust' && !reversedMoveId && !reversalMoveId;
}

export function isCountedSince({ countedAt }: Bin, move: StockMove): boolean {
  return countedAt !== null && countedAt >= move.occurredAt;
}

/** Returns whether a move into or out of `bin` was clamped since its last count. */
export function needsCount(reader: RecordReader, bin: Bin): boolean {
  return listBinMoves(reader, bin.id).some((move) => move.adjustFlag && !isCountedSince(bin, move));
}
