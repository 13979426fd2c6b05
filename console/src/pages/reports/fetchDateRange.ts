import { chunk, uniqBy } from 'es-toolkit';
import { query, where, type Firestore } from 'firebase/firestore';

import { fetchAllPages } from '@/console/src/fetchAllPages';
import { listMonths, type DateRange } from '@/domain/dateRange';
import type { User } from '@/domain/people/types';
import type { RecordTypes } from '@/domain/records/types';
import { listVisibilityFilters, type QueryDescription } from '@/domain/registry/queries';
import { DAY_MS } from '@/domain/time';
import { buildQuery } from '@/services/backend/buildQuery';

/** The collections that reports read by `occurredAt`, so that a record that synced late counts on its own day. */
export const DATED_COLLECTIONS = ['cardWarnings', 'counts', 'stockMoves'] as const;
export type RangeCollection = (typeof DATED_COLLECTIONS)[number] | 'toolPeriods';

/** Firestore's limit for `array-contains-any`. */
const MAX_QUERIED_MONTH_COUNT = 30;

export function describeRangeQuery(user: User, collection: RangeCollection): QueryDescription {
  return {
    collection,
    filters: listVisibilityFilters(user, collection),
    sortOrder: collection === 'toolPeriods' ? null : { field: 'occurredAt', direction: 'asc' },
  };
}

/** Matches the records whose `occurredAt` is in the range in any time zone. */
export function listOccurrenceConstraints({ startDate, endDate }: DateRange) {
  return [
    where('occurredAt', '>=', Date.parse(startDate) - DAY_MS),
    where('occurredAt', '<', Date.parse(endDate) + 2 * DAY_MS),
  ];
}

function listRangeConstraints(collection: RangeCollection, range: DateRange) {
  if (collection !== 'toolPeriods') return [listOccurrenceConstraints(range)];
  return chunk(listMonths(range.startDate, range.endDate), MAX_QUERIED_MONTH_COUNT).map((months) => [
    where('months', 'array-contains-any', months),
  ]);
}

/** Reads from the server the records that are in `range` in any time zone, and no history beyond its margins. */
export async function fetchDateRange<C extends RangeCollection>(
  firestore: Firestore,
  user: User,
  collection: C,
  range: DateRange,
): Promise<RecordTypes[C][]> {
  const baseQuery = buildQuery(firestore, user.companyId, describeRangeQuery(user, collection));
  const results = await Promise.all(
    listRangeConstraints(collection, range).map((constraints) =>
      fetchAllPages(collection, query(baseQuery, ...constraints)),
    ),
  );
  return uniqBy(
    results.flatMap((records) => records),
    (record) => record.id,
  );
}
