import { takeRightWhile } from 'es-toolkit';
import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { CATALOG_ROLES, hasRole, ROLES } from '@/domain/roles';

import {
  formatPhotoPath,
  isPhotoCancelled,
  listPhotoUrls,
  photoReferenceSchema,
  type PhotoRecord,
  type PhotoReference,
} from './photos';

function requirePhotoRecord(context: OperationContext, collection: PhotoReference['collection'], id: string) {
  if (collection === 'toolPurchases' && !hasRole(context.user, ...CATALOG_ROLES))
    throw new OperationError('permission_denied');
  return context.requireRecord(collection, id);
}

function getUrlChanges(record: PhotoRecord, url: string) {
  if ('photoUrls' in record) return { photoUrls: [...record.photoUrls, url] };
  return 'imageUrl' in record ? { imageUrl: url } : { photoUrl: url };
}

/** Replaces a record's pending photo with the URL of the uploaded file. Idempotent. */
const attachPhoto = defineOperation({
  schema: photoReferenceSchema
    .extend({ url: z.string().max(1000) })
    .refine((payload) => payload.url.endsWith(`/${formatPhotoPath(payload)}`), { path: ['url'] }),
  roles: ROLES,
  listReads: ({ collection, recordId }) => [{ collection, id: recordId }],
  applyPayload(context, { collection, recordId, photoId, url }) {
    const record = requirePhotoRecord(context, collection, recordId);
    const pendingPhoto = record.pendingPhotos.find((photo) => photo.photoId === photoId);
    if (!pendingPhoto && (listPhotoUrls(record).includes(url) || isPhotoCancelled(record, photoId))) return;
    if (!pendingPhoto) throw new OperationError('not_found', { collection });
    if (pendingPhoto.userId !== context.user.id) throw new OperationError('permission_denied');
    // A single photo supersedes earlier ones, which would otherwise hide it or replace it when they arrive.
    const pendingPhotos =
      'photoUrls' in record
        ? record.pendingPhotos.filter((photo) => photo.photoId !== photoId)
        : takeRightWhile(record.pendingPhotos, (photo) => photo.photoId !== photoId);
    context.updateRecord(collection, recordId, { ...getUrlChanges(record, url), pendingPhotos });
  },
});

/** Removes a pending photo that will never be uploaded. Idempotent. */
const discardPhoto = defineOperation({
  schema: photoReferenceSchema,
  roles: ROLES,
  isSilent: true,
  listReads: ({ collection, recordId }) => [{ collection, id: recordId }],
  applyPayload(context, { collection, recordId, photoId }) {
    const { pendingPhotos } = requirePhotoRecord(context, collection, recordId);
    const pendingPhoto = pendingPhotos.find((photo) => photo.photoId === photoId);
    if (!pendingPhoto) return;
    if (pendingPhoto.userId !== context.user.id) throw new OperationError('permission_denied');
    context.updateRecord(collection, recordId, {
      pendingPhotos: pendingPhotos.filter((photo) => photo.photoId !== photoId),
    });
  },
});

export const photoOperations = { attachPhoto, discardPhoto };
