import { createFailure } from '@/domain/operations/errors';
import type { OperationOutcome, RejectedLine } from '@/domain/operations/types';
import type { RecordReader } from '@/domain/records/types';

import { mergePoolQuantities } from './poolRecords';
import type { PoolQuantity } from './types';

/** Lists one rejected line for each pool of which `pickedUnits` has fewer than `requests` name. */
export function listShortfalls(
  reader: RecordReader,
  requests: readonly PoolQuantity[],
  pickedUnits: readonly { poolId: string | null }[],
): RejectedLine[] {
  return mergePoolQuantities(requests).flatMap(({ poolId, quantity }) => {
    const pickedCount = pickedUnits.filter((unit) => unit.poolId === poolId).length;
    if (pickedCount >= quantity) return [];
    const pool = reader.getRecord('pools', poolId);
    const error = pool
      ? createFailure('pool_shortfall', { toolName: pool.name, pickedCount, quantity })
      : createFailure('not_found', { collection: 'pools' });
    return { id: poolId, error };
  });
}

/** Adds `shortfalls` to the `outcome` of `lineCount` lines. The operation is rejected if none of those applied. */
export function addShortfalls(
  outcome: OperationOutcome,
  lineCount: number,
  shortfalls: readonly RejectedLine[],
): OperationOutcome {
  const rejectedLines = [...outcome.rejectedLines, ...shortfalls];
  const error = outcome.rejectedLines.length === lineCount ? (rejectedLines[0]?.error ?? null) : null;
  return { status: error ? 'rejected' : 'applied', error, rejectedLines };
}
