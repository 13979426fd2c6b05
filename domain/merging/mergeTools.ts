import { omit } from 'es-toolkit';
import { z } from 'zod';

import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import { endToolRequest, getToolRequestId } from '@/domain/custody/toolRequests';
import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { removeRecord } from '@/domain/removal/removeRecord';
import { idSchema } from '@/domain/schemas';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { endPeriod, listOpenPeriods } from '@/domain/tools/toolPeriods';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getMergeFailure, mergeToolFields, pickLaterCustody } from './mergedFields';
import { copyFormerCategories, copyOfficeRecords } from './officeRecords';
import { deriveFromHistory, listHistoryKeys, moveHistory } from './toolHistory';

/** The duplicate's events, transfers, repairs and inspections, which move in one commit. */
export const MAX_MERGED_RECORD_COUNT = 1500;

/** A purge of coordinates does not reach a stored copy. */
const NO_COORDINATES = { lastSeenLat: null, lastSeenLng: null };

function toStoredFields(tool: Tool) {
  return { ...omit(tool, ['id', 'sequenceNumber', 'editStamps']), ...NO_COORDINATES };
}

/** The earlier custody ended when the later one began, so no job is charged for both. */
function endEarlierCustody(context: OperationContext, survivor: Tool, duplicate: Tool): string[] {
  const laterTool = pickLaterCustody(survivor, duplicate);
  const endedAt = getMovedAt(laterTool);
  return listOpenPeriods(context, laterTool === survivor ? duplicate : survivor)
    .filter((period) => period.type !== 'damaged' && period.startedAt < endedAt)
    .map((period) => context.createRecord('toolPeriods', endPeriod(period, endedAt, context.now)).id);
}

function moveRequests(context: OperationContext, toolId: string, duplicate: Tool): void {
  for (const requesterId of duplicate.requesterIds) {
    const request = context.getRecord('toolRequests', getToolRequestId(requesterId, duplicate.id));
    const { requesterIds } = context.requireRecord('tools', toolId);
    endToolRequest(context, { requesterId, toolId: duplicate.id }, 'withdrawn');
    if (!request || requesterIds.includes(requesterId)) continue;
    const id = getToolRequestId(requesterId, toolId);
    context.setRecord('toolRequests', { ...omit(request, ['sequenceNumber']), id, toolId });
    context.updateRecord('tools', toolId, { requesterIds: [...requesterIds, requesterId] });
  }
  endImpossibleRequests(context, toolId);
}

/** Ends the requests for a tool that has become unusable, and that of the person who now has it. */
export function endImpossibleRequests(context: OperationContext, toolId: string): void {
  const tool = context.requireRecord('tools', toolId);
  for (const requesterId of tool.requesterIds) {
    if (tool.isDamaged || getUnusableToolError(tool))
      endToolRequest(context, { requesterId, toolId }, 'unavailable');
    else if (requesterId === getResponsibleUserId(context, tool))
      endToolRequest(context, { requesterId, toolId }, 'sent');
  }
}

/** A receiver can have answered the code of a transfer that has yet to sync. */
function moveWaitingDecisions(context: OperationContext, toolId: string, duplicateId: string): void {
  for (const { id, toolIds } of context.queryRecords('deferredDecisions', 'state', 'waiting')) {
    if (toolIds.includes(duplicateId))
      context.updateRecord('deferredDecisions', id, {
        toolIds: toolIds.map((decidedId) => (decidedId === duplicateId ? toolId : decidedId)),
      });
  }
}

function notifyFormerHolders(context: OperationContext, mergedTool: Tool, tools: readonly Tool[]): void {
  for (const tool of tools) {
    const userId = getResponsibleUserId(context, tool);
    if (userId === getResponsibleUserId(context, mergedTool)) continue;
    const params = { toolName: tool.name, assetNo: tool.assetNo };
    notifyUsers(context, [userId], {
      kind: 'tool_merged',
      targetType: 'tools',
      targetId: mergedTool.id,
      params,
    });
  }
}

/** Makes one tool of two records. `toolId` keeps its ID, number and name. */
export const mergeTools = defineOperation({
  schema: z
    .object({ toolId: idSchema, duplicateToolId: idSchema })
    .refine(({ toolId, duplicateToolId }) => toolId !== duplicateToolId, { path: ['duplicateToolId'] }),
  roles: ['warehouse'],
  listReads: ({ toolId, duplicateToolId }) => toRecordKeys('tools', [toolId, duplicateToolId]),
  applyPayload(context, { toolId, duplicateToolId }) {
    // Both IDs have followed an earlier merge of the same tools.
    if (toolId === duplicateToolId) return;
    const movedKeys = listHistoryKeys(context, duplicateToolId);
    const survivor = context.requireRecord('tools', toolId);
    const duplicate = context.requireRecord('tools', duplicateToolId);
    const failure = getMergeFailure(context, survivor, duplicate);
    if (failure) throw new OperationError(failure.code, failure.params);
    if (movedKeys.length > MAX_MERGED_RECORD_COUNT)
      throw new OperationError('merge_too_large', {
        assetNo: duplicate.assetNo,
        maximum: MAX_MERGED_RECORD_COUNT,
      });

    const mergedTool = mergeToolFields(context, survivor, duplicate);
    context.setRecord('tools', mergedTool);
    if (mergedTool.category !== survivor.category) copyFormerCategories(context, survivor, duplicate);
    moveRequests(context, toolId, duplicate);
    moveWaitingDecisions(context, toolId, duplicateToolId);
    moveHistory(context, movedKeys, toolId);
    context.updateRecord('tools', duplicateToolId, NO_COORDINATES);
    const merge = {
      survivorId: toolId,
      previousFields: toStoredFields(survivor),
      mergedFields: toStoredFields(mergedTool),
      movedIds: movedKeys.map(({ id }) => id),
      endedPeriodIds: endEarlierCustody(context, survivor, duplicate),
      ...copyOfficeRecords(context, toolId, duplicateToolId),
    };
    removeRecord(context, 'tools', duplicateToolId, { reason: 'merged', merge });
    deriveFromHistory(context, toolId, movedKeys);
    recordToolEvent(context, toolId, 'merge', { note: describeTool(duplicate) });
    notifyFormerHolders(context, mergedTool, [survivor, duplicate]);
  },
});

/** The note of an event. It keeps a serial number that the survivor does not take. */
export function describeTool({ name, assetNo, serialNumber }: Tool): string {
  return [assetNo, name, serialNumber].filter(Boolean).join(' · ');
}
