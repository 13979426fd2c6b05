import { uniq } from 'es-toolkit';

import { MIN_CALENDAR_DATE } from '@/domain/calendarDate';
import { isInDateRange, type DateRange } from '@/domain/dateRange';
import { listMergedToolIds } from '@/domain/records/archivedRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';
import { getMissingReport } from '@/domain/tools/custodyMarks';
import type { ToolEvent } from '@/domain/tools/types';

import { getStartedCondition, listLossIncidents, listPaidRepairs, type LossIncident } from './lossIncidents';

export interface IncidentRange extends DateRange {
  timeZone: string | null;
  today: CalendarDate;
}

function isTimeInRange(time: Timestamp | undefined, range: IncidentRange): boolean {
  return time !== undefined && isInDateRange(toZonedDate(time, range.timeZone), range);
}

/**
 * Lists, sorted, the tools whose incidents in `range` depend on events outside it: those that need their whole
 * history of damage, and those that need that of disappearances. `source` should find removed records.
 */
export function listHistoryToolIds(
  source: RecordSource,
  rangeEvents: readonly ToolEvent[],
  range: IncidentRange,
) {
  const includesToday = range.endDate >= range.today;
  if (includesToday && range.startDate === MIN_CALENDAR_DATE)
    return { damagedToolIds: [], missingToolIds: [] };
  const listReportedToolIds = (condition: string) =>
    rangeEvents
      .filter((event) => getStartedCondition(event) === condition && isTimeInRange(event.occurredAt, range))
      .map(({ toolId }) => toolId);
  // A damage report can repeat an earlier one, and a repair can belong to one.
  const damagedToolIds = uniq([
    ...listReportedToolIds('damaged'),
    ...listPaidRepairs(source).flatMap(({ toolId, sentAt }) => (isTimeInRange(sentAt, range) ? toolId : [])),
  ]);
  // Only merged records have overlapping disappearances. Any other needs a later event only if one has ended it.
  const undecidedToolIds = listReportedToolIds('missing').filter((toolId) => {
    const tool = source.getRecord('tools', toolId);
    if (!tool || listMergedToolIds(source, toolId).length > 1) return !!tool;
    return !includesToday && !isTimeInRange(getMissingReport(tool)?.at, range);
  });
  // The value of a tool that was retired while both damaged and missing counts for the disappearance.
  const retiredToolIds = damagedToolIds.filter((id) => source.getRecord('tools', id)?.status === 'retired');
  return {
    damagedToolIds: damagedToolIds.sort(),
    missingToolIds: uniq([...undecidedToolIds, ...retiredToolIds]).sort(),
  };
}

/** As `listLossIncidents`. `events` need only be those of `range` and the histories of `listHistoryToolIds`. */
export function listRangeIncidents(
  source: RecordSource,
  events: readonly ToolEvent[],
  range: IncidentRange,
): LossIncident[] {
  return listLossIncidents(source, events).filter(({ occurredAt }) => isTimeInRange(occurredAt, range));
}
