import { toHistoryReader } from '@/domain/records/archivedRecords';
import type { RecordReader } from '@/domain/records/types';

import type { Place } from './types';

/** Levels in a place tree, the warehouse, van or jobsite at its root included. */
export const MAX_PLACE_DEPTH = 8;

/** Lists the place with `placeId` and its ancestors, root first. */
export function listPlaceChain(reader: RecordReader, placeId: string | null): Place[] {
  const chain: Place[] = [];
  let place = reader.getRecord('places', placeId);
  while (place && chain.length < MAX_PLACE_DEPTH) {
    chain.unshift(place);
    place = reader.getRecord('places', place.parentPlaceId);
  }
  return chain;
}

/** As `listPlaceChain`, but also for a place that has been archived. */
export function listHistoricalPlaceChain(reader: RecordReader, placeId: string | null): Place[] {
  const isCurrent = !placeId || reader.getRecord('places', placeId);
  return listPlaceChain(isCurrent ? reader : toHistoryReader(reader), placeId);
}

/** Returns the warehouse, van or jobsite that is, or contains, the place with `placeId`. */
export function getRootPlace(reader: RecordReader, placeId: string | null): Place | undefined {
  return listPlaceChain(reader, placeId)[0];
}

/** Returns a name such as "Main warehouse › Tool crib", or an empty string for an unknown `placeId`. */
export function getPlaceLabel(reader: RecordReader, placeId: string | null): string {
  return listHistoricalPlaceChain(reader, placeId)
    .map((place) => place.name)
    .join(' › ');
}

/** Lists `placeId` and the IDs of all areas inside it. */
export function listPlaceIdsWithin(reader: RecordReader, placeId: string): string[] {
  const placeIds = new Set([placeId]);
  for (const parentId of placeIds) {
    for (const area of reader.queryRecords('places', 'parentPlaceId', parentId)) placeIds.add(area.id);
  }
  return Array.from(placeIds);
}
