import { sortBy, union } from 'es-toolkit';

import { addCalendarDays } from '@/domain/calendarDate';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { DatedToolIndex } from '@/domain/tools/DatedToolIndex';
import type { Tool } from '@/domain/tools/types';

import { listPendingLines } from './inbox';
import { getDueDate } from './loanTerms';

const FRIDAY_INDEX = 5;

/** A tool that has a due date. `id` is the tool's. */
export interface Loan {
  id: string;
  tool: Tool;
  dueDate: CalendarDate;
}

class DueDateIndex extends DatedToolIndex {
  constructor(source: RecordSource) {
    super(source, 'dueDate');
  }
}

/** Lists the loans of `datedToolIds`, which store a date, and those that a pending line starts, earliest first. */
export function resolveLoans(reader: RecordReader, datedToolIds: readonly string[]): Loan[] {
  const pendingToolIds = listPendingLines(reader).flatMap((line) => (line.dueDate ? line.toolId : []));
  const loans = union(datedToolIds, pendingToolIds).flatMap((id) => {
    const tool = reader.getRecord('tools', id);
    const dueDate = tool && getDueDate(reader, tool);
    return dueDate ? { id, tool, dueDate } : [];
  });
  return sortBy(loans, ['dueDate', ({ tool }) => tool.assetNoKey]);
}

/** Lists every loan. Only the first call for `source` reads every tool. */
export function listLoans(source: IndexedSource): Loan[] {
  return resolveLoans(source, source.getIndex(DueDateIndex).listToolIds());
}

export function isFriday(date: CalendarDate): boolean {
  return new Date(date).getUTCDay() === FRIDAY_INDEX;
}

/** Returns the first Friday after `date`. */
export function getNextFriday(date: CalendarDate): CalendarDate {
  const nextDate = addCalendarDays(date, 1);
  return isFriday(nextDate) ? nextDate : getNextFriday(nextDate);
}
