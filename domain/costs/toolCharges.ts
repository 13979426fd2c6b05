import { groupBy, maxBy, orderBy, uniq } from 'es-toolkit';

import { addCalendarDays, countDaysBetween } from '@/domain/calendarDate';
import { areWeekendsCharged } from '@/domain/company/weekendCharges';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader, Timestamp } from '@/domain/records/types';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { toZonedDate } from '@/domain/timeZones';
import { getDayRates } from '@/domain/tools/dayRates';
import { listOpenPeriods, type OpenToolPeriod } from '@/domain/tools/toolPeriods';
import type { ToolPeriod } from '@/domain/tools/types';

import type { Charge, CostSettings } from './types';

/** The date of day index 0: a Monday before every date that a user can enter. */
const ORIGIN_DATE = '1900-01-01';

/** Without `endedAt`, the period lasts. */
type CostPeriod = OpenToolPeriod & { endedAt?: Timestamp };

function toDayIndex(date: CalendarDate): number {
  return countDaysBetween(ORIGIN_DATE, date);
}

function countWeekdaysBefore(dayIndex: number): number {
  return 5 * Math.floor(dayIndex / 7) + Math.min(dayIndex % 7, 5);
}

/** Drops each period that ends before its start, and ends the `location` period before it at that time. */
function applyLateMoves(periods: readonly CostPeriod[]): CostPeriod[] {
  const correctedTimes = new Map<Timestamp | undefined, Timestamp>();
  return orderBy(periods, ['startedAt'], ['desc']).flatMap((period) => {
    const isLocation = period.type === 'location';
    const endedAt = (isLocation && correctedTimes.get(period.endedAt)) || period.endedAt;
    if (endedAt === undefined || endedAt >= period.startedAt) return { ...period, endedAt };
    if (isLocation) correctedTimes.set(period.startedAt, endedAt);
    return [];
  });
}

/** Splits the range wherever a period, a rate or weekend charging starts or ends, so the work does not depend on its length. */
function chargeTool(
  reader: RecordReader,
  periods: readonly CostPeriod[],
  { startDate, endDate, timeZone, weekendToggleDates }: CostSettings,
): Charge[] {
  const [startIndex, endIndex] = [toDayIndex(startDate), toDayIndex(endDate) + 1];
  // A span has every day that its period touches, from `fromIndex` up to but not including `toIndex`.
  const spans = Object.entries(groupBy(periods, (period) => period.toolId)).flatMap(
    ([toolId, ownPeriods]) => {
      const tool = reader.getRecord('tools', toolId);
      if (!tool) return [];
      const dayRates = getDayRates(reader, tool);
      return applyLateMoves(ownPeriods).map((period) => ({
        ...period,
        tool,
        dayRates,
        fromIndex: toDayIndex(toZonedDate(period.startedAt, timeZone)),
        toIndex:
          period.endedAt === undefined ? endIndex : toDayIndex(toZonedDate(period.endedAt, timeZone)) + 1,
      }));
    },
  );
  const boundaries = uniq([
    startIndex,
    ...spans.flatMap((span) => [span.fromIndex, span.toIndex]),
    ...uniq(spans.map((span) => span.dayRates)).flatMap(({ changeDates }) => changeDates.map(toDayIndex)),
    ...weekendToggleDates.map(toDayIndex),
  ])
    .filter((dayIndex) => dayIndex >= startIndex && dayIndex < endIndex)
    .sort((left, right) => left - right);

  return boundaries.flatMap((fromIndex, index): Charge | [] => {
    const toIndex = boundaries[index + 1] ?? endIndex;
    const activeSpans = spans.filter((span) => span.fromIndex <= fromIndex && fromIndex < span.toIndex);
    const lastSpan = maxBy(activeSpans, (span) => span.startedAt);
    if (!lastSpan?.placeId || activeSpans.some((span) => span.type !== 'location')) return [];
    const { placeId: jobsitePlaceId, tool, dayRates } = lastSpan;
    const date = addCalendarDays(ORIGIN_DATE, fromIndex);
    return {
      jobsitePlaceId,
      collection: tool.poolId ? 'pools' : 'tools',
      recordId: tool.poolId ?? tool.id,
      quantity: areWeekendsCharged(weekendToggleDates, date)
        ? toIndex - fromIndex
        : countWeekdaysBefore(toIndex) - countWeekdaysBefore(fromIndex),
      priceCents: dayRates.findRateCents(date),
    };
  });
}

/**
 * Charges each day to the last jobsite where the tool was expected that day, unless it was missing or damaged at any
 * time of the day. Merged records are one tool, and each period has the rates of its own record.
 * `endedPeriods` must include those of every month of the range.
 */
export function listToolCharges(
  source: RecordSource,
  endedPeriods: readonly ToolPeriod[],
  settings: CostSettings,
): Charge[] {
  const reader = includeRemovedRecords(source);
  const openPeriods = source.listRecords('tools').flatMap((tool) => listOpenPeriods(reader, tool));
  const periodsByToolId = groupBy([...endedPeriods, ...openPeriods], ({ toolId }) =>
    getSurvivorId(source, toolId),
  );
  return Object.values(periodsByToolId).flatMap((periods) => chargeTool(reader, periods, settings));
}
