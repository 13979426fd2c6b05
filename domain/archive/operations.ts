import { z } from 'zod';

import { endToolRequest } from '@/domain/custody/toolRequests';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { MAX_DEPENDENT_COUNT, removeRecord } from '@/domain/removal/removeRecord';
import { restoreRemovedRecord } from '@/domain/removal/restoreRecord';
import type { RemovalReason, RestorableCollection } from '@/domain/removal/types';
import { CATALOG_ROLES, hasRole } from '@/domain/roles';
import { createIdListSchema, idSchema } from '@/domain/schemas';
import { endPeriod, listOpenPeriods } from '@/domain/tools/toolPeriods';
import { recordToolEvent } from '@/domain/tools/toolRecords';

import { notifyOfClosing } from './notifyOfClosing';
import { listRemovalBlockers } from './removalBlockers';
import { ARCHIVABLE_COLLECTIONS, type ArchivableCollection } from './types';
import { isUnused } from './unusedRecords';

const CATALOG_COLLECTIONS: readonly RestorableCollection[] = ['tools', 'items', 'bins', 'kits'];

/** Returns whether `user` may remove and restore records of `collection`: whoever may edit them. */
export function canArchiveRecords(user: User, collection: RestorableCollection): boolean {
  return CATALOG_COLLECTIONS.includes(collection)
    ? hasRole(user, ...CATALOG_ROLES)
    : hasRole(user, 'manager');
}

function removeTool(context: OperationContext, toolId: string, reason: RemovalReason): void {
  // A purge of coordinates does not reach the copies.
  const tool = context.updateRecord('tools', toolId, { lastSeenLat: null, lastSeenLng: null });
  for (const requesterId of tool.requesterIds)
    endToolRequest(context, { requesterId, toolId }, 'unavailable');
  if (reason === 'archived') {
    // A tool that was retired as damaged must not be charged for its damaged days afterwards.
    for (const period of listOpenPeriods(context, tool))
      context.createRecord('toolPeriods', endPeriod(period, context.occurredAt, context.now));
    recordToolEvent(context, toolId, 'archive');
  }
  removeRecord(context, 'tools', toolId, { reason });
}

function removeKit(context: OperationContext, kitId: string): void {
  const memberIds = context.queryRecords('tools', 'kitId', kitId).map((tool) => tool.id);
  removeRecord(context, 'kits', kitId, { reason: memberIds.length > 0 ? 'archived' : 'deleted', memberIds });
  for (const toolId of memberIds) context.updateRecord('tools', toolId, { kitId: null });
}

function removeCheckedRecord(
  context: OperationContext,
  collection: ArchivableCollection,
  id: string,
  isDeletion: boolean,
): void {
  if (!context.getRecord(collection, id) && context.getRecord('removedRecords', id)) return;
  const record = context.requireRecord(collection, id);
  if (isDeletion && !isUnused(context, collection, id, context.occurredAt))
    throw new OperationError('record_was_used');
  const [blocker] = listRemovalBlockers(context, collection, id, isDeletion);
  if (blocker) throw new OperationError(blocker.code, blocker.params);
  const reason = isDeletion ? 'deleted' : 'archived';
  if (collection === 'tools') removeTool(context, id, reason);
  else if (collection === 'kits') removeKit(context, id);
  else removeRecord(context, collection, id, { reason });
  const isJob = 'jobsitePlaceId' in record || ('type' in record && record.type === 'jobsite');
  if (isJob && !context.getRecord(collection, id)) notifyOfClosing(context, id, record.name);
}

/** Archives records, or deletes unused ones. Archiving a jobsite closes its job. */
const removeRecords = defineOperation({
  schema: z.object({
    collection: z.enum(ARCHIVABLE_COLLECTIONS),
    recordIds: createIdListSchema(MAX_DEPENDENT_COUNT),
    isDeletion: z.boolean().default(false),
  }),
  roles: CATALOG_ROLES,
  // Listing a record would bring it back when two people remove it, or name the survivor of its merge.
  listReads: () => [],
  applyPayload(context, { collection, recordIds, isDeletion }) {
    if (!canArchiveRecords(context.user, collection)) throw new OperationError('permission_denied');
    return applyLines(context, recordIds, String, (id) =>
      removeCheckedRecord(context, collection, id, isDeletion),
    );
  },
});

const restoreRecords = defineOperation({
  schema: z.object({ recordIds: createIdListSchema(MAX_DEPENDENT_COUNT) }),
  roles: CATALOG_ROLES,
  listReads: ({ recordIds }) => toRecordKeys('removedRecords', recordIds),
  applyPayload: (context, { recordIds }) =>
    applyLines(context, recordIds, String, (id) => {
      const entry = context.getRecord('removedRecords', id);
      // Someone else, or a late operation, can have brought it back.
      if (!entry || entry.merge) return;
      if (!canArchiveRecords(context.user, entry.collection)) throw new OperationError('permission_denied');
      restoreRemovedRecord(context, entry.collection, id);
      const project = entry.collection === 'projects' && context.requireRecord('projects', id);
      if (project && context.getRecord('places', project.jobsitePlaceId)?.type !== 'jobsite')
        throw new OperationError('place_not_jobsite');
      if (entry.collection === 'tools' && entry.reason === 'archived')
        recordToolEvent(context, id, 'restore');
    }),
});

/** The kit's tools stay where they are. */
const deleteKit = defineOperation({
  schema: z.object({ kitId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ kitId }) => toRecordKeys('kits', [kitId]),
  applyPayload: (context, { kitId }) => removeKit(context, kitId),
});

export const archiveOperations = { removeRecords, restoreRecords, deleteKit };
