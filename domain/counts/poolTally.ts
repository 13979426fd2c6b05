import { partition, sortBy } from 'es-toolkit';

import { listPoolUnits } from '@/domain/pools/poolRecords';
import type { PoolQuantity } from '@/domain/pools/types';
import type { RecordReader, Timestamp } from '@/domain/records/types';
import { hasHolderAndPlace } from '@/domain/tools/countEvidence';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

/**
 * Turns the number that a count entered for a pool into units. A surplus is explained by missing units first, and then
 * by those of a warehouse. `countedAt` matters to the server, where later moves can have arrived before the count.
 */
export function tallyPool(
  reader: RecordReader,
  { poolId, quantity }: PoolQuantity,
  isExpected: (tool: Tool) => boolean,
  countedAt: Timestamp = Infinity,
): Record<'foundTools' | 'unfoundTools' | 'unexpectedTools', Tool[]> {
  function hasLeftSinceCount(unit: Tool): boolean {
    if (!unit.lastDeparture || unit.lastDeparture.at <= countedAt) return false;
    const { locationId } = unit.lastDeparture;
    return isExpected({
      ...unit,
      status: 'available',
      holderUserId: locationId,
      expectedPlaceId: locationId,
    });
  }

  const [presentUnits, absentUnits] = partition(listPoolUnits(reader, poolId), isExpected);
  const [departedUnits, otherUnits] = partition(absentUnits, hasLeftSinceCount);
  const expectedUnits = [
    ...departedUnits,
    ...sortBy(presentUnits, [
      (unit) => Number(unit.custodyChangedAt > countedAt),
      (unit) => Number(hasHolderAndPlace(unit)),
      (unit) => Number(!unit.isDamaged),
    ]),
  ];
  const surplusUnits = sortBy(otherUnits, [
    (unit) => Number(unit.status !== 'missing'),
    (unit) => Number(unit.status === 'in_transit' || unit.isDamaged),
    (unit) => Number(isIssued(reader, unit)),
  ]);
  return {
    foundTools: expectedUnits.slice(0, quantity),
    unfoundTools: expectedUnits.slice(Math.max(quantity, departedUnits.length)),
    unexpectedTools: surplusUnits.slice(0, Math.max(0, quantity - expectedUnits.length)),
  };
}
