import { z } from 'zod';

import type { Certification } from '@/domain/certifications/types';
import { updateCard } from '@/domain/certifications/writeCard';
import { findOpenReorder, isAutomaticDraft } from '@/domain/materials/stockLevels';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getContact } from '@/domain/people/contacts';
import type { User } from '@/domain/people/types';
import { listJobProjects } from '@/domain/places/jobProjects';
import type { RecordReader, RecordTypes } from '@/domain/records/types';
import { removeRecord } from '@/domain/removal/removeRecord';
import { isUnusedDefaultProject } from '@/domain/removal/unusedProjects';
import { hasRole } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { listOwnSchedules } from '@/domain/tools/inspectionRetention';
import type { Tool, ToolPurchase } from '@/domain/tools/types';

import { defineImport } from './defineImport';
import { isUnmoved } from './importedCustody';
import { isEditedByHand } from './origins';
import type { ImportedCollection, ImportOrigin } from './types';

/** Each line stores a copy of its record, and 200 of the largest fit in one commit. */
export const MAX_UNDO_LINE_COUNT = 200;

type UseCheck<C extends ImportedCollection> = (
  reader: RecordReader,
  record: RecordTypes[C],
  origin: ImportOrigin,
) => boolean;

function hasPhoto(record: Tool | ToolPurchase | Certification | undefined): boolean {
  return !!record && (record.photoUrl !== null || record.pendingPhotos.length > 0);
}

function hasRecords(...lists: (readonly unknown[])[]): boolean {
  return lists.some((list) => list.length > 0);
}

const USE_CHECKS: { [C in ImportedCollection]: UseCheck<C> } = {
  certifications: (_reader, card) => card.state === 'rejected' || hasPhoto(card),
  tools(reader, tool, { aliasCount }) {
    const purchase = reader.getRecord('toolPurchases', tool.id);
    return (
      !isUnmoved(tool) ||
      [tool.lastSeenAt, tool.lastSeenPlaceAt, tool.nfcUid, tool.bleTagId, tool.dueDate].some(
        (value) => value !== null,
      ) ||
      tool.inspectionStates.length > 0 ||
      listOwnSchedules(reader, tool).some(
        (schedule) => schedule.interval !== null || isEditedByHand(schedule),
      ) ||
      tool.aliasCodes.length > aliasCount ||
      [tool, purchase].some(hasPhoto) ||
      [purchase, reader.getRecord('prices', tool.id)].some(isEditedByHand)
    );
  },
  bins: (_reader, bin, { at }) => bin.countedAt !== null || (bin.changedAt ?? 0) > at,
  items(reader, item) {
    const reorder = findOpenReorder(reader, item.id);
    return (
      hasRecords(reader.queryRecords('bins', 'itemId', item.id)) ||
      (!!reorder && !isAutomaticDraft(reorder, item)) ||
      isEditedByHand(reader.getRecord('prices', item.id))
    );
  },
  kits: (reader, { id, aliasCodes }) => hasRecords(aliasCodes, reader.queryRecords('tools', 'kitId', id)),
  categories: (reader, { id, name, mergedIntoId }) =>
    mergedIntoId !== null ||
    isEditedByHand(reader.getRecord('prices', id)) ||
    hasRecords(
      reader.queryRecords('tools', 'category', name),
      reader.queryRecords('categories', 'mergedIntoId', id),
      reader.queryRecords('inspectionSchedules', 'categoryId', id),
    ),
  places: (reader, { id, type }) =>
    (type === 'warehouse' && reader.queryRecords('places', 'type', type).length === 1) ||
    hasRecords(
      reader.queryRecords('places', 'parentPlaceId', id),
      reader.queryRecords('tools', 'expectedPlaceId', id),
      reader.queryRecords('bins', 'placeId', id),
      listJobProjects(reader, id).filter((project) => !isUnusedDefaultProject(reader, project)),
      reader.queryRecords('transfers', 'toId', id),
      reader.queryRecords('transferLines', 'state', 'pending').filter((line) => line.jobsitePlaceId === id),
      reader.queryRecords('counts', 'placeId', id),
    ),
  users: (reader, { id, status }) =>
    status !== 'active' ||
    getContact(reader, id).joinedAt !== null ||
    hasRecords(
      reader.queryRecords('tools', 'holderUserId', id),
      reader.queryRecords('places', 'responsibleUserId', id),
      reader.queryRecords('transfers', 'toId', id),
      reader.queryRecords('tasks', 'assigneeId', id),
      reader.queryRecords('certifications', 'userId', id),
    ),
};

function isUsed<C extends ImportedCollection>(
  reader: RecordReader,
  collection: C,
  origin: ImportOrigin,
): boolean {
  const record = reader.getRecord(collection, origin.id);
  return !!record && (isEditedByHand(record) || USE_CHECKS[collection](reader, record, origin));
}

/** Returns whether undoing its import keeps a record: someone has used it, or another record refers to it. */
export function isKeptByUndo(reader: RecordReader, user: User, origin: ImportOrigin): boolean {
  return (
    (['users', 'certifications'].includes(origin.collection) && !hasRole(user, 'manager')) ||
    isUsed(reader, origin.collection, origin)
  );
}

/** Removes records that an import created. A record comes after those that refer to it. */
export const undoImport = defineImport({
  lineSchema: z.object({ recordId: idSchema }),
  maxLineCount: MAX_UNDO_LINE_COUNT,
  // Listing the record itself would bring it back when two people undo one import.
  listLineReads: ({ recordId }) => toRecordKeys('importOrigins', [recordId]),
  applyLine(context, { recordId }, { importId }) {
    const origin = context.requireRecord('importOrigins', recordId);
    if (!context.getRecord(origin.collection, recordId)) return;
    if (!importId || origin.importId !== importId || isKeptByUndo(context, context.user, origin))
      throw new OperationError('used_since_import');
    // The warehouse can read `removedRecords`, so a card leaves no copy there.
    if (origin.collection === 'certifications') updateCard(context, recordId, { isDeleted: true });
    else removeRecord(context, origin.collection, recordId);
    context.updateRecord('importOrigins', recordId, { importId: null });
    context.updateRecord('imports', importId, {
      undoneByUserId: context.user.id,
      undoneAt: context.occurredAt,
    });
  },
});
