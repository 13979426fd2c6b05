import { difference } from 'es-toolkit';

import { createRandomCode } from '@/console/src/randomCodes';
import { toBinReference, toStockSource } from '@/domain/materials/stockMoves';
import type { Bin } from '@/domain/materials/types';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';

/** Returns the `moveStock` payload that empties `bin` into its item's bin inside `toPlaceId`, or into a new one. */
export function createStockReturn(reader: RecordReader, bin: Bin, fromPlaceId: string, toPlaceId: string) {
  const placeIds = difference(listPlaceIdsWithin(reader, toPlaceId), listPlaceIdsWithin(reader, fromPlaceId));
  const toBin = reader
    .queryRecords('bins', 'itemId', bin.itemId)
    .find(({ placeId }) => placeIds.includes(placeId));
  const to = toBin ? toBinReference(toBin) : { placeId: toPlaceId, qrCode: createRandomCode() };
  return { from: toStockSource(bin), to, qty: bin.balance };
}
