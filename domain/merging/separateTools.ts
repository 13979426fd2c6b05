import { difference, isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import { assertToolCheck } from '@/domain/custody/custodyState';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { toRemovedRecord } from '@/domain/removal/removeRecord';
import { deleteRemovedEntry, reinsertRecord, restoreRemovedRecord } from '@/domain/removal/restoreRecord';
import { idSchema } from '@/domain/schemas';
import { isUnretired, recordToolEvent } from '@/domain/tools/toolRecords';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import {
  CUSTODY_FIELDS,
  DAMAGE_FIELDS,
  FILLED_FIELD_GROUPS,
  listToolCodes,
  type ToolField,
} from './mergedFields';
import { omitDuplicatePhotos } from './mergedPhotos';
import { describeTool, endImpossibleRequests } from './mergeTools';
import { removeOfficeCopies } from './officeRecords';
import { deriveFromHistory, listHistoryKeys, moveHistory } from './toolHistory';
import type { ToolMerge } from './types';

/** Reverts each group of fields that nobody has changed since the merge, and returns whether custody is among them. */
function revertSurvivor(
  context: OperationContext,
  survivor: Tool,
  duplicate: Tool,
  merge: ToolMerge,
): boolean {
  const previousTool = toRemovedRecord('tools', { id: survivor.id, fields: merge.previousFields });
  const mergedTool = toRemovedRecord('tools', { id: survivor.id, fields: merge.mergedFields });
  const isUnchanged = (group: readonly ToolField[]) =>
    isEqual(pick(survivor, group), pick(mergedTool, group));
  const sightingFields = ['lastSeenPlaceId', 'lastSeenPlaceAt'] as const;
  const groups = [...FILLED_FIELD_GROUPS, CUSTODY_FIELDS, DAMAGE_FIELDS, sightingFields].filter(isUnchanged);
  const tool = {
    ...survivor,
    ...pick(previousTool, groups.flat()),
    aliasCodes: difference(survivor.aliasCodes, listToolCodes(duplicate)),
  };
  if (tool.expectedPlaceId && tool.status !== 'missing')
    restoreRemovedRecord(context, 'places', tool.expectedPlaceId);
  context.setRecord('tools', {
    ...tool,
    ...omitDuplicatePhotos(tool, duplicate),
    status: deriveToolStatus(context, tool, tool.status),
    kitId: (isUnretired(tool) && context.getRecord('kits', tool.kitId)?.id) || null,
  });
  endImpossibleRequests(context, tool.id);
  return isUnchanged(CUSTODY_FIELDS);
}

/** Undoes a merge. The duplicate returns as it was, and what has happened since stays with the survivor. */
export const separateTools = defineOperation({
  schema: z.object({ recordId: idSchema }),
  roles: ['warehouse'],
  listReads: ({ recordId }) => toRecordKeys('removedRecords', [recordId]),
  applyPayload(context, { recordId }) {
    if (context.getRecord('tools', recordId)) return;
    const entry = context.requireRecord('removedRecords', recordId);
    const { merge } = entry;
    if (!merge) throw new OperationError('not_found', { collection: 'tools' });
    const { survivorId } = merge;
    if (context.getRecord('removedRecords', survivorId)?.merge) throw new OperationError('merged_again');
    restoreRemovedRecord(context, 'tools', survivorId);
    const survivor = context.requireRecord('tools', survivorId);
    assertToolCheck(survivor, survivor.status === 'in_transit' ? 'tool_being_transferred' : null);
    assertToolCheck(survivor, survivor.poolId ? 'tool_in_pool' : null);

    const duplicate = toRemovedRecord('tools', entry);
    const isCustodyReverted = revertSurvivor(context, survivor, duplicate, merge);
    for (const id of isCustodyReverted ? merge.endedPeriodIds : [])
      if (context.getRecord('toolPeriods', id)) context.deleteRecord('toolPeriods', id);
    removeOfficeCopies(context, recordId, merge);
    deleteRemovedEntry(context, entry);
    // Otherwise the days up to now have been charged through the survivor.
    const lastMove = isCustodyReverted ? duplicate.lastMove : { at: context.occurredAt, from: null };
    reinsertRecord(context, 'tools', { ...duplicate, lastMove });

    const movedIds = new Set(merge.movedIds);
    const movedKeys = listHistoryKeys(context, survivorId).filter(({ id }) => movedIds.has(id));
    moveHistory(context, movedKeys, recordId);
    for (const toolId of [survivorId, recordId]) deriveFromHistory(context, toolId, movedKeys);
    recordToolEvent(context, survivorId, 'separate', { note: describeTool(duplicate) });
    recordToolEvent(context, recordId, 'separate', { note: describeTool(survivor) });
  },
});
