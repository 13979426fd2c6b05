import { sortBy } from 'es-toolkit';

import { addCalendarDays } from '@/domain/calendarDate';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { ToolRangeIndex } from '@/domain/tools/ToolRangeIndex';
import { isOnRent } from '@/domain/tools/toolStatus';
import type { RentedTool } from '@/domain/tools/types';

/** Friday's reminder then covers a rental that ends on Monday. */
export const OFF_RENT_LEAD_DAY_COUNT = 3;

/** Lists those of `toolIds` that are on rent, earliest off-rent date first. */
export function resolveRentedTools(reader: RecordReader, toolIds: readonly string[]): RentedTool[] {
  const tools = toolIds.flatMap((id) => reader.getRecord('tools', id) ?? []).filter(isOnRent);
  return sortBy(tools, ['offRentDate', 'assetNoKey']);
}

export function hasRentedTools(source: IndexedSource): boolean {
  return listRentedTools(source).length > 0;
}

export function listRentedTools(source: IndexedSource): RentedTool[] {
  return resolveRentedTools(source, source.getIndex(ToolRangeIndex).listToolIds('offRentDate'));
}

function getLastEndingDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, OFF_RENT_LEAD_DAY_COUNT);
}

/** Lists the rentals for which `isRentalEnding` holds. */
export function listEndingRentals(source: IndexedSource, today: CalendarDate): RentedTool[] {
  const toolIds = source.getIndex(ToolRangeIndex).listToolIds('offRentDate', getLastEndingDate(today));
  return resolveRentedTools(source, toolIds);
}

/** Returns whether `offRentDate` has passed or is near enough for reminders. */
export function isRentalEnding(offRentDate: CalendarDate, today: CalendarDate): boolean {
  return offRentDate <= getLastEndingDate(today);
}
