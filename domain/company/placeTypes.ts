import { z } from 'zod';

import type { RecordTransaction } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool, ToolStatus } from '@/domain/tools/types';

import { listPlaceTools } from './placeContents';

/** The tools that one operation updates, so that its commit stays small whatever the size of the place. */
export const PLACE_TYPE_PAGE_SIZE = 300;

/** Returns what must change for `tool` to agree with the type of its place, or null. */
function planToolUpdate(reader: RecordReader, tool: Tool) {
  const isToolIssued = isIssued(reader, tool);
  const correctStatus = (status: ToolStatus): ToolStatus => {
    if (status !== 'available' && status !== 'in_use') return status;
    return isToolIssued ? 'in_use' : 'available';
  };
  const status = correctStatus(tool.status);
  const dueDate = isToolIssued || status === 'missing' ? tool.dueDate : null;
  // A rejection or cancellation restores the status that the line holds.
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  const line = pendingLine && {
    id: pendingLine.id,
    previousStatus: correctStatus(pendingLine.previousStatus),
  };
  const isCurrent =
    status === tool.status &&
    dueDate === tool.dueDate &&
    line?.previousStatus === pendingLine?.previousStatus;
  return isCurrent ? null : { toolId: tool.id, changes: { status, dueDate }, line };
}

/** Updates one page of the tools whose status or due date still follows the former type of the place `placeId`. */
export function updatePlaceTools(transaction: RecordTransaction, placeId: string): void {
  const updates = listPlaceTools(transaction, placeId).flatMap(
    (tool) => planToolUpdate(transaction, tool) ?? [],
  );
  for (const { toolId, changes, line } of updates.slice(0, PLACE_TYPE_PAGE_SIZE)) {
    transaction.updateRecord('tools', toolId, changes);
    if (line) transaction.updateRecord('transferLines', line.id, { previousStatus: line.previousStatus });
  }
}

/** Lists the `applyPlaceType` payloads that complete an `updatePlace`, with room for tools that arrive meanwhile. */
export function listPlaceTypePayloads(reader: RecordReader, placeId: string) {
  const pageCount = Math.round(listPlaceTools(reader, placeId).length / PLACE_TYPE_PAGE_SIZE);
  return Array.from({ length: pageCount }, () => ({ placeId }));
}

/** Continues after an `updatePlace` that changed the type of a place with more than one page of tools. */
export const applyPlaceType = defineOperation({
  schema: z.object({ placeId: idSchema }),
  roles: ['manager'],
  listReads: ({ placeId }) => toRecordKeys('places', [placeId]),
  applyPayload: (context, { placeId }) =>
    updatePlaceTools(context, context.requireRecord('places', placeId).id),
});
