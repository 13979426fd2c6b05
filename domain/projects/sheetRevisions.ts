import { pick } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { photoOperations } from '@/domain/photos/operations';
import { registerPhotoEdit } from '@/domain/photos/photoEdits';
import { createPendingPhotos, toPhotoSource } from '@/domain/photos/photos';
import { idSchema, nullableIdSchema } from '@/domain/schemas';
import { toZonedDate } from '@/domain/timeZones';

import { isTaskOpen, listTaskRecipientIds } from './taskRules';
import type { EarlierRevision, PlanSheet, ProjectNotificationKind } from './types';

/** A decoded image of this size takes 64 MB. Android refuses to draw a bitmap above 100 MB. */
export const MAX_SHEET_EDGE_PIXELS = 4096;
const MAX_SHEET_REVISION_COUNT = 100;

const REVISION_FIELDS = ['width', 'height', 'revisionDate', 'pageKey'] as const;

const edgeSchema = z.int().min(1).max(MAX_SHEET_EDGE_PIXELS);

export const sheetImageSchema = z.object({
  photoId: idSchema,
  width: edgeSchema,
  height: edgeSchema,
  /** By default the day of the upload. */
  revisionDate: calendarDateSchema.nullish(),
  pageKey: nullableIdSchema.default(null),
});

type SheetImage = z.output<typeof sheetImageSchema>;

export function toRevision(context: OperationContext, image: SheetImage) {
  const revisionDate = image.revisionDate ?? toZonedDate(context.occurredAt, context.company.timeZone);
  return { ...pick(image, REVISION_FIELDS), revisionDate };
}

/** Lists the PDF pages that `sheet` has or is receiving. A page that was withdrawn or never arrived is not among them. */
export function listPageKeys(sheet: PlanSheet): string[] {
  const isUploading = sheet.pendingPhotos.length > 0;
  return [
    ...sheet.earlierRevisions.filter((revision) => !revision.isWithdrawn),
    sheet.imageUrl ? sheet : null,
    isUploading ? (sheet.pendingRevision ?? sheet) : null,
  ].flatMap((revision) => revision?.pageKey ?? []);
}

export function assertPageUnused(sheets: readonly PlanSheet[], pageKey: string): void {
  const sheet = sheets.find((candidate) => listPageKeys(candidate).includes(pageKey));
  if (sheet) throw new OperationError('page_already_added', { title: sheet.title });
}

/** The sheet keeps its present image, size and date until `image` is uploaded. */
export function addPendingRevision(context: OperationContext, sheetId: string, image: SheetImage): void {
  const sheet = context.requireRecord('planSheets', sheetId);
  if (image.pageKey) assertPageUnused([sheet], image.pageKey);
  if (sheet.earlierRevisions.length + 1 >= MAX_SHEET_REVISION_COUNT)
    throw new OperationError('too_many_sheet_revisions', { maximum: MAX_SHEET_REVISION_COUNT });
  context.updateRecord('planSheets', sheetId, {
    pendingRevision: toRevision(context, image),
    pendingPhotos: createPendingPhotos(context, [image.photoId]),
  });
}

function toEarlierRevisions(sheet: PlanSheet, isWithdrawn: boolean): EarlierRevision[] {
  return sheet.imageUrl ? [{ ...pick(sheet, REVISION_FIELDS), imageUrl: sheet.imageUrl, isWithdrawn }] : [];
}

function notifyOfRevision(context: OperationContext, sheet: PlanSheet, kind: ProjectNotificationKind): void {
  const openTasks = context.queryRecords('tasks', 'sheetId', sheet.id).filter(isTaskOpen);
  notifyUsers(context, openTasks.flatMap(listTaskRecipientIds), {
    kind,
    targetType: 'planSheets',
    targetId: sheet.id,
    params: { sheetTitle: sheet.title },
  });
}

/** Extends the photo area's operation: a revision takes effect, and is announced, when its image has arrived. */
export const attachPhoto = defineOperation({
  ...photoOperations.attachPhoto,
  applyPayload(context, payload) {
    const previous = payload.collection === 'planSheets' && context.getRecord('planSheets', payload.recordId);
    photoOperations.attachPhoto.applyPayload(context, payload);
    if (!previous || context.requireRecord('planSheets', previous.id).imageUrl === previous.imageUrl) return;
    context.updateRecord('planSheets', previous.id, {
      ...previous.pendingRevision,
      pendingRevision: null,
      earlierRevisions: [...previous.earlierRevisions, ...toEarlierRevisions(previous, false)],
    });
    if (previous.imageUrl) notifyOfRevision(context, previous, 'sheet_revised');
  },
});

/** Makes an earlier revision current again. The present one is kept as withdrawn, so this can be undone too. */
export const restoreSheetRevision = defineOperation({
  schema: z.object({ sheetId: idSchema, photoId: idSchema, seenPhotoId: nullableIdSchema }),
  roles: ['manager'],
  listReads: ({ sheetId }) => toRecordKeys('planSheets', [sheetId]),
  applyPayload(context, { sheetId, photoId, seenPhotoId }) {
    registerPhotoEdit(context, 'planSheets', sheetId, seenPhotoId);
    const sheet = context.requireRecord('planSheets', sheetId);
    const revision = sheet.earlierRevisions.find(
      ({ imageUrl }) => toPhotoSource(imageUrl).photoId === photoId,
    );
    if (!revision) throw new OperationError('not_found', { collection: 'planSheets' });
    context.updateRecord('planSheets', sheetId, {
      ...pick(revision, [...REVISION_FIELDS, 'imageUrl']),
      earlierRevisions: [
        ...sheet.earlierRevisions.filter((other) => other !== revision),
        ...toEarlierRevisions(sheet, true),
      ],
    });
    notifyOfRevision(context, sheet, 'sheet_revision_restored');
  },
});
