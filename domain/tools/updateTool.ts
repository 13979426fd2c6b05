import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { registerPhotoEdit } from '@/domain/photos/photoEdits';
import { createPendingPhotos, MAX_PHOTO_COUNT } from '@/domain/photos/photos';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { assertIdentifiersUnused, toolDetailsSchema } from './toolDetails';
import { requireUnretiredTool } from './toolRecords';
import type { Tool } from './types';

function replacePhoto(
  context: OperationContext,
  tool: Tool,
  photoId: string | null,
  seenPhotoId?: string | null,
): void {
  registerPhotoEdit(context, 'tools', tool.id, seenPhotoId);
  // One user's photos upload in order. Another user's could arrive last and replace the newer photo.
  const ownPhotos = tool.pendingPhotos.filter((photo) => photo.userId === context.user.id);
  const pendingPhotos = [...ownPhotos, ...createPendingPhotos(context, [photoId])].slice(-MAX_PHOTO_COUNT);
  context.updateRecord('tools', tool.id, photoId ? { pendingPhotos } : { photoUrl: null, pendingPhotos: [] });
}

export const updateTool = defineOperation({
  schema: z.object({
    toolId: idSchema,
    changes: toolDetailsSchema.partial().extend(EDIT_FIELDS),
    /** Absent keeps the photo, and null removes it. */
    photoId: idSchema.nullish(),
    seenPhotoId: idSchema.nullish(),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, changes: edit, photoId, seenPhotoId }) {
    const tool = requireUnretiredTool(context, toolId);
    const changes = applyEdit(context, 'tools', toolId, edit);
    assertIdentifiersUnused(context, changes, toolId);
    context.updateRecord('tools', toolId, { assetNoKey: normalizeCode(changes.assetNo ?? tool.assetNo) });
    if (photoId !== undefined) replacePhoto(context, tool, photoId, seenPhotoId);
  },
});
