import { memoize } from 'es-toolkit';

import { countDaysBetween } from '@/domain/calendarDate';
import { getDueDate } from '@/domain/custody/loanTerms';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate } from '@/domain/records/types';
import { isSameCategory } from '@/domain/tools/categories';
import { listUserTools } from '@/domain/tools/toolScope';
import { getDisplayStatus, isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import { listToolsAt } from './toolsByPlace';

/** The URL parameters of the Tools page. */
export const TOOL_FILTER_NAMES = ['category', 'holder', 'place', 'status', 'due', 'pool'] as const;
export type ToolFilterName = (typeof TOOL_FILTER_NAMES)[number];
export type ToolFilters = Partial<Record<ToolFilterName, string>>;

/** For each value of the `due` filter, the latest due date, in days after today. */
export const MAX_DAYS_BY_DUE_FILTER = { overdue: -1, overdueLoans: -1, today: 0, week: 7, any: Infinity };
export type DueFilter = keyof typeof MAX_DAYS_BY_DUE_FILTER;

export function filterTools(source: RecordSource, filters: ToolFilters, today: CalendarDate): Tool[] {
  const { category, holder, place, status, due, pool } = filters;
  const isInCategory = memoize((name: string) => isSameCategory(source, name, category ?? ''));
  const heldTools = new Set(holder ? listUserTools(source, holder) : []);
  function isDue(tool: Tool): boolean {
    if (due === 'overdueLoans' && isAtRepairShop(source, tool)) return false;
    const dueDate = getDueDate(source, tool);
    return dueDate !== null && countDaysBetween(today, dueDate) <= MAX_DAYS_BY_DUE_FILTER[due as DueFilter];
  }
  return (place ? listToolsAt(source, place) : source.listRecords('tools')).filter(
    (tool) =>
      (!status || getDisplayStatus(source, tool) === status) &&
      (!pool || getUnitPoolId(tool) === pool) &&
      (!holder || heldTools.has(tool)) &&
      (!category || isInCategory(tool.category)) &&
      (!due || isDue(tool)),
  );
}
