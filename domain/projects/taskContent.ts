import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos, listPhotoSources, photoIdsSchema } from '@/domain/photos/photos';
import { ROLES } from '@/domain/roles';
import { idSchema, MAX_NOTE_LENGTH, typedTextSchema } from '@/domain/schemas';

import {
  notifyOfTask,
  requirePermittedTask,
  requireTaskForChange,
  taskIdSchema,
  taskOperationDefaults,
} from './taskChanges';
import { MAX_TASK_COMMENT_COUNT } from './taskRetention';
import { canRemoveTaskPhoto } from './taskRules';

export const MAX_TASK_PHOTO_COUNT = 20;

export const commentSchema = z.object({ body: typedTextSchema.min(1).max(MAX_NOTE_LENGTH) });

export const addTaskPhotos = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema.extend({ photoIds: photoIdsSchema.min(1) }),
  applyPayload(context, { taskId, photoIds }) {
    const task = requirePermittedTask(context, taskId);
    const existingIds = listPhotoSources(task).map((source) => source.photoId);
    const newIds = uniq(photoIds).filter((photoId) => !existingIds.includes(photoId));
    if (existingIds.length + newIds.length > MAX_TASK_PHOTO_COUNT) {
      throw new OperationError('too_many_task_photos', { maximum: MAX_TASK_PHOTO_COUNT });
    }
    const newPhotos = createPendingPhotos(context, newIds);
    context.updateRecord('tasks', taskId, {
      pendingPhotos: [...task.pendingPhotos, ...newPhotos],
      photoAuthors: [
        ...task.photoAuthors.filter(({ photoId }) => existingIds.includes(photoId)),
        ...newPhotos,
      ],
    });
  },
});

export const removeTaskPhoto = defineOperation({
  ...taskOperationDefaults,
  schema: taskIdSchema.extend({ photoId: idSchema }),
  roles: ROLES,
  isAllowedInDemo: true,
  applyPayload(context, { taskId, photoId }) {
    const task = context.requireRecord('tasks', taskId);
    const source = listPhotoSources(task).find((candidate) => candidate.photoId === photoId);
    if (!source) return;
    if (!canRemoveTaskPhoto(context.user, task, photoId)) throw new OperationError('permission_denied');
    const isOtherPhoto = (photo: { photoId: string }) => photo.photoId !== photoId;
    context.updateRecord('tasks', taskId, {
      photoUrls: task.photoUrls.filter((url) => url !== source.url),
      pendingPhotos: task.pendingPhotos.filter(isOtherPhoto),
      photoAuthors: task.photoAuthors.filter(isOtherPhoto),
      ...(!source.url && {
        cancelledPhotoIds: [...task.cancelledPhotoIds, photoId].slice(-MAX_TASK_PHOTO_COUNT),
      }),
    });
  },
});

export const addComment = defineOperation({
  ...taskOperationDefaults,
  schema: commentSchema.extend(taskIdSchema.shape),
  applyPayload(context, { taskId, body }) {
    const task = requireTaskForChange(context, taskId);
    if (context.queryRecords('comments', 'taskId', taskId).length >= MAX_TASK_COMMENT_COUNT)
      throw new OperationError('too_many_comments', { maximum: MAX_TASK_COMMENT_COUNT });
    const { user, occurredAt, now } = context;
    context.createRecord('comments', {
      taskId,
      body,
      userId: user.id,
      occurredAt,
      at: now,
      closedAt: task.closedAt,
    });
    notifyOfTask(context, task, 'task_commented', { note: body });
  },
});

export const removeComment = defineOperation({
  schema: z.object({ commentId: idSchema }),
  roles: ROLES,
  listReads: ({ commentId }) => toRecordKeys('comments', [commentId]),
  applyPayload(context, { commentId }) {
    if (context.requireRecord('comments', commentId).userId !== context.user.id)
      throw new OperationError('permission_denied');
    // A tombstone keeps its fields, and every member can read it.
    context.updateRecord('comments', commentId, { body: '' });
    context.deleteRecord('comments', commentId);
  },
});
