import { query, where, type Firestore } from 'firebase/firestore';

import { fetchAllPages } from '@/console/src/fetchAllPages';
import type { User } from '@/domain/people/types';
import type { ToolEvent } from '@/domain/tools/types';
import { CONDITION_HISTORY_TYPES, DAMAGE_REJECTION_REASON_CODE } from '@/domain/valuation/lossIncidents';
import { buildQuery } from '@/services/backend/buildQuery';

/**
 * Reads from the server every event that starts or ends a loss or damage, and no moves. An incident's outcome, and
 * whether a report repeats an earlier one, depend on events outside any range of dates. An event can be listed twice.
 */
export async function fetchConditionEvents(firestore: Firestore, user: User): Promise<ToolEvent[]> {
  const baseQuery = buildQuery(firestore, user.companyId, {
    collection: 'toolEvents',
    filters: [],
    sortOrder: null,
  });
  const constraints = [
    where('type', 'in', CONDITION_HISTORY_TYPES),
    where('reasonCode', '==', DAMAGE_REJECTION_REASON_CODE),
  ];
  const results = await Promise.all(
    constraints.map((constraint) => fetchAllPages('toolEvents', query(baseQuery, constraint))),
  );
  return results.flat();
}
