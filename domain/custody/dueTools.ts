import { sortBy, union } from 'es-toolkit';

import { addCalendarDays } from '@/domain/calendarDate';
import { RecordIndex, type IndexedSource, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { ToolRangeIndex } from '@/domain/tools/ToolRangeIndex';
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

function listPendingLoanToolIds(reader: RecordReader): string[] {
  return listPendingLines(reader)
    .filter((line) => line.dueDate)
    .map((line) => line.toolId);
}

/** Stores nothing. Through it, a selector depends on the lines that have a due date instead of all pending lines. */
class PendingLoanIndex extends RecordIndex {
  constructor(source: RecordSource) {
    super(source, []);
  }

  applyChange({ collection, previous, current }: RecordChange): boolean {
    return collection === 'transferLines' && !!(previous?.dueDate ?? current?.dueDate);
  }

  listToolIds(): string[] {
    return listPendingLoanToolIds(this.source);
  }
}

function toSortedLoans(reader: RecordReader, toolIds: readonly string[]): Loan[] {
  const loans = toolIds.flatMap((id) => {
    const tool = reader.getRecord('tools', id);
    const dueDate = tool && getDueDate(reader, tool);
    return dueDate ? { id, tool, dueDate } : [];
  });
  return sortBy(loans, ['dueDate', ({ tool }) => tool.assetNoKey]);
}

/** Lists the loans of `datedToolIds`, which store a date, and those that a pending line starts, earliest first. */
export function resolveLoans(reader: RecordReader, datedToolIds: readonly string[]): Loan[] {
  return toSortedLoans(reader, union(datedToolIds, listPendingLoanToolIds(reader)));
}

/** Lists every loan, or those that are due by `endDate`, earliest first. */
export function listLoans(source: IndexedSource, endDate?: CalendarDate): Loan[] {
  const toolIds = union(
    source.getIndex(ToolRangeIndex).listToolIds('dueDate', endDate),
    source.getIndex(PendingLoanIndex).listToolIds(),
  );
  return toSortedLoans(source, toolIds).filter(({ dueDate }) => !endDate || dueDate <= endDate);
}

export function hasLoans(source: IndexedSource): boolean {
  return (
    source.getIndex(ToolRangeIndex).hasTools('dueDate') ||
    source.getIndex(PendingLoanIndex).listToolIds().length > 0
  );
}

export function isFriday(date: CalendarDate): boolean {
  return new Date(date).getUTCDay() === FRIDAY_INDEX;
}

/** Returns the first Friday after `date`. */
export function getNextFriday(date: CalendarDate): CalendarDate {
  const nextDate = addCalendarDays(date, 1);
  return isFriday(nextDate) ? nextDate : getNextFriday(nextDate);
}
