import { sortBy } from 'es-toolkit';

import { addCalendarDays } from '@/domain/calendarDate';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { DatedToolIndex } from '@/domain/tools/DatedToolIndex';
import { isOnRent } from '@/domain/tools/toolStatus';
import type { RentedTool } from '@/domain/tools/types';

/** Friday's reminder then covers a rental that ends on Monday. */
export const OFF_RENT_LEAD_DAY_COUNT = 3;

class OffRentDateIndex extends DatedToolIndex {
  constructor(source: RecordSource) {
    super(source, 'offRentDate');
  }
}

/** Lists those of `toolIds` that are on rent, earliest off-rent date first. */
export function resolveRentedTools(reader: RecordReader, toolIds: readonly string[]): RentedTool[] {
  const tools = toolIds.flatMap((id) => reader.getRecord('tools', id) ?? []).filter(isOnRent);
  return sortBy(tools, ['offRentDate', 'assetNoKey']);
}

/** Only the first call for `source` reads every tool. */
export function listRentedTools(source: IndexedSource): RentedTool[] {
  return resolveRentedTools(source, source.getIndex(OffRentDateIndex).listToolIds());
}

/** Returns whether `offRentDate` has passed or is near enough for reminders. */
export function isRentalEnding(offRentDate: CalendarDate, today: CalendarDate): boolean {
  return offRentDate <= addCalendarDays(today, OFF_RENT_LEAD_DAY_COUNT);
}
