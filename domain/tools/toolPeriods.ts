import { listMonths } from '@/domain/dateRange';
import { listHistoricalPlaceChain } from '@/domain/places/placeTree';
import type { RecordFields, RecordReader, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';

import { getDamageReport, getMissingReport, getMovedAt } from './custodyMarks';
import type { Tool, ToolPeriod } from './types';

export type OpenToolPeriod = Pick<ToolPeriod, 'toolId' | 'type' | 'placeId' | 'startedAt'>;

/** Returns the time that `tool` has spent with its holder and place. `placeId` is null outside a jobsite. */
export function getLocationPeriod(reader: RecordReader, tool: Tool): OpenToolPeriod {
  // A missing tool's job can have been closed.
  const [place] = listHistoricalPlaceChain(reader, tool.expectedPlaceId);
  const placeId = place?.type === 'jobsite' ? place.id : null;
  return { toolId: tool.id, type: 'location', placeId, startedAt: getMovedAt(tool) };
}

/** Lists the periods of `tool` that have not ended, and so have no record yet. */
export function listOpenPeriods(reader: RecordReader, tool: Tool): OpenToolPeriod[] {
  const reports = { missing: getMissingReport(tool), damaged: getDamageReport(tool) };
  const conditionPeriods = (['missing', 'damaged'] as const).flatMap((type) =>
    reports[type] ? { toolId: tool.id, type, placeId: null, startedAt: reports[type].at } : [],
  );
  const locationPeriod = getLocationPeriod(reader, tool);
  return locationPeriod.placeId ? [locationPeriod, ...conditionPeriods] : conditionPeriods;
}

export function endPeriod(
  period: OpenToolPeriod,
  endedAt: Timestamp,
  now: Timestamp,
): RecordFields<'toolPeriods'> {
  // The margin of a day covers every time zone.
  const months = listMonths(
    Math.min(period.startedAt, endedAt) - DAY_MS,
    Math.max(period.startedAt, endedAt) + DAY_MS,
  );
  return { ...period, endedAt, months, at: now };
}
