import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { registerPhotoEdit } from '@/domain/photos/photoEdits';
import { createPendingPhotos, listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import { idSchema, nameSchema } from '@/domain/schemas';

import { addPendingRevision, assertPageUnused, sheetImageSchema, toRevision } from './sheetRevisions';
import type { PlanSheet } from './types';

export const projectDetailsSchema = z.object({ name: nameSchema, jobsitePlaceId: idSchema });

/** Returns the image to show. An attached image stays in use until its replacement is uploaded. */
export function getSheetImage(sheet: PlanSheet): PhotoSource | undefined {
  return listPhotoSources(sheet.imageUrl ? { ...sheet, pendingPhotos: [] } : sheet)[0];
}

function assertJobsite(context: OperationContext, placeId: string): void {
  if (context.requireRecord('places', placeId).type !== 'jobsite') {
    throw new OperationError('place_not_jobsite');
  }
}

export const createProject = defineOperation({
  schema: projectDetailsSchema,
  roles: ['manager'],
  listReads: ({ jobsitePlaceId }) => toRecordKeys('places', [jobsitePlaceId]),
  applyPayload(context, details) {
    assertJobsite(context, details.jobsitePlaceId);
    context.createRecord('projects', details);
  },
});

export const updateProject = defineOperation({
  schema: projectDetailsSchema.partial().extend({ ...EDIT_FIELDS, projectId: idSchema }),
  roles: ['manager'],
  listReads: ({ projectId, jobsitePlaceId }) => [
    ...toRecordKeys('projects', [projectId]),
    ...toRecordKeys('places', [jobsitePlaceId]),
  ],
  applyPayload(context, { projectId, ...edit }) {
    const changes = applyEdit(context, 'projects', projectId, edit);
    if (changes.jobsitePlaceId) assertJobsite(context, changes.jobsitePlaceId);
  },
});

export const createPlanSheet = defineOperation({
  schema: z.object({ projectId: idSchema, title: nameSchema, image: sheetImageSchema }),
  roles: ['manager'],
  listReads: ({ projectId }) => toRecordKeys('projects', [projectId]),
  applyPayload(context, { projectId, title, image }) {
    context.requireRecord('projects', projectId);
    if (image.pageKey) {
      const sheets = context.queryRecords('planSheets', 'pageKey', image.pageKey);
      assertPageUnused(
        sheets.filter((sheet) => sheet.projectId === projectId),
        image.pageKey,
      );
    }
    context.createRecord('planSheets', {
      projectId,
      title,
      imageUrl: null,
      ...toRevision(context, image),
      pendingPhotos: createPendingPhotos(context, [image.photoId]),
      pendingRevision: null,
      earlierRevisions: [],
    });
  },
});

/** Renames a sheet or adds a revision. Pins keep their relative positions. */
export const updatePlanSheet = defineOperation({
  schema: z.object({
    ...EDIT_FIELDS,
    sheetId: idSchema,
    title: nameSchema.optional(),
    image: sheetImageSchema.nullish(),
    seenPhotoId: idSchema.nullish(),
  }),
  roles: ['manager'],
  listReads: ({ sheetId }) => toRecordKeys('planSheets', [sheetId]),
  applyPayload(context, { sheetId, image, seenPhotoId, ...edit }) {
    applyEdit(context, 'planSheets', sheetId, edit);
    if (!image) return;
    registerPhotoEdit(context, 'planSheets', sheetId, seenPhotoId);
    addPendingRevision(context, sheetId, image);
  },
});
