import type { OperationContext } from '@/domain/operations/context';
import { deriveRecordId, getIdSeed } from '@/domain/records/recordIds';
import type { Tool } from '@/domain/tools/types';

const MAX_PRE_DAMAGE_OPERATION_COUNT = 20;

/** Returns the `preDamageOperationIds` of `tool` once a damage report has replaced its `custodyOperationId`. */
export function extendPreDamageIds(tool: Tool): string[] {
  return [...tool.preDamageOperationIds, tool.custodyOperationId].slice(-MAX_PRE_DAMAGE_OPERATION_COUNT);
}

/**
 * Gives the tool a `custodyOperationId` that no queued operation names. Queued repairs then lose, because their
 * authors have not seen a damage report. Other operations that named the previous value still apply.
 */
export function invalidateQueuedRepairs(context: OperationContext, toolId: string): void {
  context.updateRecord('tools', toolId, {
    custodyOperationId: deriveRecordId(getIdSeed(context.user.id, context.clientId), 'custody'),
    preDamageOperationIds: extendPreDamageIds(context.requireRecord('tools', toolId)),
  });
}
