import { memoize } from 'es-toolkit';

import { getRootPlace } from '@/domain/places/placeTree';
import { sumCostCents } from '@/domain/prices/amounts';
import { getPriceCents } from '@/domain/prices/priceHistory';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader } from '@/domain/records/types';

import { addToolTotals, ToolTotalsIndex, ZERO_TOOL_TOTALS, type ToolTotals } from './ToolTotalsIndex';

export interface StockValues {
  centsByPlaceId: ReadonlyMap<string, number>;
  /** The items that are in stock and have no unit cost. */
  unpricedItemCount: number;
}

/** `id` is that of a place with its areas, or `held` or `unplaced`. */
export type PlaceValue = ToolTotals & { id: string; stockCents: number };

function getRootId(reader: RecordReader, locationId: string): string {
  return getRootPlace(reader, locationId)?.id ?? locationId;
}

/** Values each bin at the unit cost of `date`, rounded to the cent. */
export function sumStockValues(source: RecordSource, date: CalendarDate): StockValues {
  const centsByPlaceId = new Map<string, number>();
  const unpricedItemIds = new Set<string>();
  const getPlaceId = memoize((placeId: string) => getRootId(source, placeId));
  for (const bin of source.listRecords('bins').filter(({ balance }) => balance > 0)) {
    const priceCents = getPriceCents(source, bin.itemId, date);
    if (priceCents === null) unpricedItemIds.add(bin.itemId);
    const placeId = getPlaceId(bin.placeId);
    const cents = sumCostCents([{ quantity: bin.balance, priceCents }]);
    centsByPlaceId.set(placeId, (centsByPlaceId.get(placeId) ?? 0) + cents);
  }
  return { centsByPlaceId, unpricedItemCount: unpricedItemIds.size };
}

/** Lists the places that have tools or stock. */
export function listPlaceValues(source: IndexedSource, { centsByPlaceId }: StockValues): PlaceValue[] {
  const valuesById = new Map(
    Array.from(centsByPlaceId, ([id, stockCents]) => [id, { ...ZERO_TOOL_TOTALS, id, stockCents }]),
  );
  for (const totals of source.getIndex(ToolTotalsIndex).listTotals()) {
    const id = getRootId(source, totals.locationId);
    const value = valuesById.get(id) ?? { ...ZERO_TOOL_TOTALS, id, stockCents: 0 };
    addToolTotals(value, totals);
    valuesById.set(id, value);
  }
  return Array.from(valuesById.values());
}
