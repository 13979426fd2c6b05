import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';

import type { Place } from './types';

export function isRepairShop(reader: RecordReader, placeId: string | null | undefined): boolean {
  return reader.getRecord('places', placeId)?.type === 'repair_shop';
}

export function hasRepairShops(reader: RecordReader): boolean {
  return reader.queryRecords('places', 'type', 'repair_shop').length > 0;
}

/** Returns a place that can have areas, bins, counts and new tools, which a repair shop cannot. */
export function requireStoragePlace(transaction: RecordTransaction, placeId: string): Place {
  const place = transaction.requireRecord('places', placeId);
  if (place.type === 'repair_shop') throw new OperationError('place_is_repair_shop', { name: place.name });
  return place;
}
