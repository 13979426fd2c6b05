import { sortBy } from 'es-toolkit';
import type { z } from 'zod';

import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { assertPoolReadLimit, listPoolUnits, poolQuantitySchema } from './poolRecords';
import { getUnitSource, groupInOrder, unitSourceSchema, type UnitSource } from './unitGroups';

/** Names a number of a pool's units by where they are, so that the phone and the server may pick different ones. */
export const poolLineSchema = poolQuantitySchema.extend({ source: unitSourceSchema });
export type PoolLine = z.output<typeof poolLineSchema>;

export interface PickOptions {
  /** Leaves out the units that were reported damaged after the user saw them. Otherwise they are picked last. */
  excludesNewDamage?: boolean;
  /** These units of the source's holder or place are picked first, also when they are in transit by now. */
  isPreferred?(unit: Tool): boolean;
}

/** Lists those of `units` that can stand for `source`, the most fitting first. */
function listCandidates(units: Tool[], source: UnitSource, options: PickOptions): Tool[] {
  const candidates = units.filter((unit) => {
    const { userId, placeId, lineIdPrefix, isDamaged, isMissing } = getUnitSource(unit);
    return (
      userId === source.userId &&
      // A holder's job can change without a change of custody.
      (userId !== null || placeId === source.placeId) &&
      isMissing === source.isMissing &&
      (isDamaged === source.isDamaged || (isDamaged && !options.excludesNewDamage)) &&
      (lineIdPrefix === source.lineIdPrefix || (!source.lineIdPrefix && options.isPreferred?.(unit)))
    );
  });
  return sortBy(candidates, [
    (unit) => Number(!options.isPreferred?.(unit)),
    (unit) => Number(unit.isDamaged),
    (unit) => Number(unit.expectedPlaceId !== source.placeId),
    (unit) => Number(unit.dueDate !== source.dueDate),
  ]);
}

/** Picks distinct units for `lines`, as many as exist. Each has its line's `poolId`, even if that pool is dissolved. */
export function pickUnits(
  reader: RecordReader,
  lines: readonly PoolLine[],
  excludedToolIds: readonly string[],
  options: PickOptions = {},
): Tool[] {
  assertPoolReadLimit(reader, lines);
  const takenIds = new Set(excludedToolIds);
  return groupInOrder(lines, (line) => line.poolId).flatMap(([poolId, poolLines]) => {
    const units = listPoolUnits(reader, poolId);
    // A line that names a transfer has no substitutes, so it picks first.
    return sortBy(poolLines, [({ source }) => Number(!source.lineIdPrefix)]).flatMap(
      ({ source, quantity }) => {
        const freeUnits = units.filter(({ id }) => !takenIds.has(id));
        const pickedUnits = listCandidates(freeUnits, source, options).slice(0, quantity);
        for (const { id } of pickedUnits) takenIds.add(id);
        return pickedUnits.map((unit) => ({ ...unit, poolId }));
      },
    );
  });
}

/** Returns the holder or else the place that has `tool`. One that is in transit or missing has neither. */
function getLocationId({ status, holderUserId, expectedPlaceId }: Tool): string | null {
  return status === 'in_transit' || status === 'missing' ? null : (holderUserId ?? expectedPlaceId);
}

/** Returns the `lastDeparture` of a tool whose custody changes from that of `previous` to that of `current`. */
export function getLastDeparture(previous: Tool, current: Tool): Tool['lastDeparture'] {
  const locationId = previous.poolId && getLocationId(previous);
  return locationId && locationId !== getLocationId(current)
    ? { locationId, at: current.custodyChangedAt }
    : previous.lastDeparture;
}

/** Like `pickUnits`, but makes up a shortfall with the units that left the source last, wherever they now are. */
export function pickUnitsAnywhere(reader: RecordReader, line: PoolLine): Tool[] {
  const pickedUnits = pickUnits(reader, [line], []);
  const pickedIds = new Set(pickedUnits.map(({ id }) => id));
  const otherUnits = sortBy(
    listPoolUnits(reader, line.poolId).filter(({ id, status }) => !pickedIds.has(id) && status !== 'missing'),
    [
      (unit) => Number(unit.lastDeparture?.locationId !== (line.source.userId ?? line.source.placeId)),
      (unit) => Number(unit.isDamaged),
      (unit) => -(unit.lastDeparture?.at ?? 0),
    ],
  );
  return [...pickedUnits, ...otherUnits].slice(0, line.quantity);
}
