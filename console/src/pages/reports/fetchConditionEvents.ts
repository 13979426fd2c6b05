import { chunk, limitAsync } from 'es-toolkit';
import { query, where, type Firestore, type QueryConstraint } from 'firebase/firestore';

import { fetchAllPages } from '@/console/src/fetchAllPages';
import type { DateRange } from '@/domain/dateRange';
import type { User } from '@/domain/people/types';
import { RECOVERY_EVENT_TYPES } from '@/domain/thefts/theftLines';
import type { ToolEvent } from '@/domain/tools/types';
import {
  DAMAGE_HISTORY_TYPES,
  DAMAGE_REJECTION_REASON_CODE,
  MISSING_HISTORY_TYPES,
} from '@/domain/valuation/lossIncidents';
import { buildQuery } from '@/services/backend/buildQuery';

import { listOccurrenceConstraints } from './fetchDateRange';

/** Firestore's limit for the product of the lengths of a query's `in` lists. */
const MAX_DISJUNCTION_COUNT = 30;
const MAX_CONCURRENT_QUERY_COUNT = 20;

/** The losses and damage of a range of dates, or one kind of history for each list of tools. */
export type ConditionScope =
  DateRange | Partial<Record<'damagedToolIds' | 'missingToolIds' | 'stolenToolIds', readonly string[]>>;

function listConstraints(scope: ConditionScope): QueryConstraint[][] {
  const rejectionFilter = where('reasonCode', '==', DAMAGE_REJECTION_REASON_CODE);
  if ('startDate' in scope)
    return [where('type', 'in', [...MISSING_HISTORY_TYPES, ...DAMAGE_HISTORY_TYPES]), rejectionFilter].map(
      (filter) => [filter, ...listOccurrenceConstraints(scope)],
    );
  const toTypeFilter = (type: string) => where('type', '==', type);
  const filterByTools = (filters: QueryConstraint[], toolIds: readonly string[] = []) =>
    chunk(toolIds, MAX_DISJUNCTION_COUNT).flatMap((queriedIds) =>
      filters.map((filter) => [filter, where('toolId', 'in', queriedIds)]),
    );
  return [
    ...filterByTools([...DAMAGE_HISTORY_TYPES.map(toTypeFilter), rejectionFilter], scope.damagedToolIds),
    ...filterByTools(MISSING_HISTORY_TYPES.map(toTypeFilter), scope.missingToolIds),
    ...filterByTools(RECOVERY_EVENT_TYPES.map(toTypeFilter), scope.stolenToolIds),
  ];
}

/** Reads from the server the events of `scope`, and no moves. An event can be listed twice. */
export async function fetchConditionEvents(
  firestore: Firestore,
  user: User,
  scope: ConditionScope,
): Promise<ToolEvent[]> {
  const baseQuery = buildQuery(firestore, user.companyId, {
    collection: 'toolEvents',
    filters: [],
    sortOrder: null,
  });
  const fetchEvents = limitAsync(
    (constraints: QueryConstraint[]) => fetchAllPages('toolEvents', query(baseQuery, ...constraints)),
    MAX_CONCURRENT_QUERY_COUNT,
  );
  return (await Promise.all(listConstraints(scope).map((constraints) => fetchEvents(constraints)))).flat();
}
