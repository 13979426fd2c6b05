import { compact, sortBy, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import type { PoolQuantity } from './types';

export const MAX_POOL_UNIT_COUNT = 500;
/** The units of all pools that one operation names, each of which the server reads. */
const MAX_READ_UNIT_COUNT = 10_000;

export const poolQuantitySchema = z.object({
  poolId: idSchema,
  quantity: z.int().min(1).max(MAX_POOL_UNIT_COUNT),
});

/** Returns the pool by which `tool` is moved and listed. A retired unit keeps `poolId` only for its labels. */
export function getUnitPoolId(tool: Tool): string | null {
  return isUnretired(tool) ? tool.poolId : null;
}

export function isSingleTool(tool: Tool): boolean {
  return !getUnitPoolId(tool);
}

/** Lists the units in the order in which operations pick them: longest unmoved first, which spares a recent Undo. */
export function listPoolUnits(reader: RecordReader, poolId: string): Tool[] {
  const units = (reader.getRecord('pools', poolId)?.toolIds ?? [])
    .flatMap((toolId) => reader.getRecord('tools', toolId) ?? [])
    .filter((tool) => isUnretired(tool) && (tool.poolId ?? poolId) === poolId);
  return sortBy(units, ['custodyChangedAt', 'id']);
}

export function listPoolReads(lines: readonly { poolId: string }[]): RecordKey[] {
  return lines.map(({ poolId }) => ({ collection: 'pools', id: poolId }));
}

export function assertPoolReadLimit(reader: RecordReader, lines: readonly { poolId: string }[]): void {
  const poolIds = uniq(lines.map((line) => line.poolId));
  if (sumBy(poolIds, (id) => reader.getRecord('pools', id)?.toolIds.length ?? 0) > MAX_READ_UNIT_COUNT)
    throw new OperationError('too_many_pool_units', { maximum: MAX_READ_UNIT_COUNT });
}

export function sumQuantities(entries: readonly { quantity: number }[]): number {
  return sumBy(entries, (entry) => entry.quantity);
}

/** Returns the total of those of `entries` that name `poolId`. */
export function getPoolQuantity(entries: readonly PoolQuantity[], poolId: string): number {
  return sumQuantities(entries.filter((entry) => entry.poolId === poolId));
}

/** Returns one entry per pool, in the order of first occurrence. */
export function mergePoolQuantities(entries: readonly PoolQuantity[]): PoolQuantity[] {
  const quantities = new Map<string, number>();
  for (const { poolId, quantity } of entries)
    quantities.set(poolId, (quantities.get(poolId) ?? 0) + quantity);
  return Array.from(quantities, ([poolId, quantity]) => ({ poolId, quantity }));
}

/** Counts the units among `tools` by pool. */
export function countPoolUnits(tools: readonly Tool[]): PoolQuantity[] {
  return mergePoolQuantities(compact(tools.map(getUnitPoolId)).map((poolId) => ({ poolId, quantity: 1 })));
}

/** Returns why `tool` cannot be a unit of the pool `poolId`, which is null for a new pool. */
export function getPoolJoinError(tool: Tool, poolId: string | null): ErrorCode | null {
  if (!isUnretired(tool)) return 'tool_retired';
  if (tool.kitId) return 'tool_in_kit';
  // A unit has no card, on which a rental or a repair ends.
  if (tool.rentalVendor) return 'tool_rented';
  if (tool.repairId) return 'repair_open';
  return tool.poolId && tool.poolId !== poolId ? 'tool_in_pool' : null;
}

/** Makes a tool a unit, wherever it is. A dissolved pool starts again with this unit. */
export function addPoolUnit(transaction: RecordTransaction, poolId: string, toolId: string): void {
  const pool = transaction.requireRecord('pools', poolId);
  const tool = transaction.requireRecord('tools', toolId);
  const errorCode = getPoolJoinError(tool, poolId);
  if (errorCode) throw new OperationError(errorCode, { toolName: tool.name });
  if (tool.poolId === poolId) return;
  // A unit that an undone import removed is still listed when it is imported again.
  let toolIds = pool.isDissolved ? [] : pool.toolIds.filter((id) => id !== toolId);
  // Retired units stay listed, so that they can be reinstated into the pool, until their room is needed.
  if (toolIds.length >= MAX_POOL_UNIT_COUNT) toolIds = listPoolUnits(transaction, poolId).map(({ id }) => id);
  if (toolIds.length >= MAX_POOL_UNIT_COUNT)
    throw new OperationError('pool_full', { maximum: MAX_POOL_UNIT_COUNT });
  transaction.updateRecord('pools', poolId, { toolIds: [...toolIds, toolId], isDissolved: false });
  transaction.updateRecord('tools', toolId, { poolId });
}

/** Returns the `poolId` of a tool that comes back into service: null unless its pool still lists it. */
export function getRejoinedPoolId(reader: RecordReader, toolId: string): string | null {
  const pool = reader.getRecord('pools', reader.getRecord('tools', toolId)?.poolId);
  return pool && !pool.isDissolved && pool.toolIds.includes(toolId) ? pool.id : null;
}
