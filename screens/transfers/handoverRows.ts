import type { DeferredDecision } from '@/domain/custody/types';
import { getPoolQuantity, sumQuantities } from '@/domain/pools/poolRecords';
import type { PoolQuantity } from '@/domain/pools/types';

import type { LineSummary } from './TransferLineCard';

export type HandoverRow = LineSummary & { quantity: number };

function getOutcome(decision?: DeferredDecision): Pick<LineSummary, 'state' | 'reasonCode' | 'reason'> {
  if (!decision?.rejectReason) return { state: decision ? 'accepted' : 'pending' };
  return {
    state: 'rejected',
    reasonCode: decision.rejectReason.reasonCode,
    reason: decision.rejectReason.note,
  };
}

/** Lists what a transfer code names, with the user's `decisions` so far. A pool has a row for each, and for the rest. */
export function listHandoverRows(
  toolIds: readonly string[],
  pools: readonly PoolQuantity[],
  decisions: readonly DeferredDecision[],
): HandoverRow[] {
  const toolRows = toolIds.map((toolId) => ({
    ...getOutcome(decisions.find((decision) => decision.toolIds.includes(toolId))),
    id: toolId,
    toolId,
    quantity: 1,
  }));
  const poolRows = pools.flatMap(({ poolId, quantity }) => {
    const decidedRows = decisions.map((decision) => ({
      ...getOutcome(decision),
      id: `${poolId}/${decision.id}`,
      poolId,
      quantity: getPoolQuantity(decision.pools, poolId),
    }));
    return [
      ...decidedRows,
      { ...getOutcome(), id: poolId, poolId, quantity: quantity - sumQuantities(decidedRows) },
    ];
  });
  return [...toolRows, ...poolRows.filter((row) => row.quantity > 0)];
}

/** Returns the fields of the `decideHandover` payload that name `rows`. */
export function toHandoverSelection(rows: readonly HandoverRow[]): {
  toolIds: string[];
  pools: PoolQuantity[];
} {
  return {
    toolIds: rows.flatMap((row) => row.toolId ?? []),
    pools: rows.flatMap(({ poolId, quantity }) => (poolId ? { poolId, quantity } : [])),
  };
}
