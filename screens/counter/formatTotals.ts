import type { TFunction } from 'i18next';

import { COUNTER_DIRECTIONS, type CounterDirection } from '@/domain/counter/counterList';
import type { Tool } from '@/domain/tools/types';

/** Returns a text such as "2 in · 1 out", which is empty without tools. */
export function formatTotals(t: TFunction, tools: Record<CounterDirection, Tool[]>): string {
  return COUNTER_DIRECTIONS.filter((direction) => tools[direction].length > 0)
    .map((direction) => t(`counter.totals.${direction}`, { count: tools[direction].length }))
    .join(' · ');
}
