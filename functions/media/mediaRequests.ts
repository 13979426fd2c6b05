import { OperationError } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { formatPhotoPath, listPhotoUrls, MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPES } from '@/domain/photos/photos';
import type { PhotoContentType, PhotoRecord, PhotoReference } from '@/domain/photos/photos';
import { canReadRecord } from '@/domain/registry/visibility';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

import { readMediaFile, writeMediaFile, type MediaFile } from './mediaDocuments';

const FILE_SIGNATURES: Record<PhotoContentType, string> = {
  'image/jpeg': 'ffd8ff',
  'image/png': '89504e470d0a1a0a',
};

export interface MediaRequest {
  context: ServerContext;
  user: User;
  reference: PhotoReference;
}

async function requireVisibleRecord({ context, user, reference }: MediaRequest): Promise<PhotoRecord> {
  const record = await readRecord(context.database, user.companyId, reference.collection, reference.recordId);
  if (!record || !canReadRecord(user, reference.collection, record)) throw new OperationError('not_found');
  return record;
}

function isAttached(record: PhotoRecord, reference: PhotoReference): boolean {
  return listPhotoUrls(record).some((url) => url.endsWith(formatPhotoPath(reference)));
}

function findPendingPhoto(record: PhotoRecord, { photoId }: PhotoReference) {
  return record.pendingPhotos.find((photo) => photo.photoId === photoId);
}

/** Stores a photo that its record lists as pending for this user. An attached photo is never replaced. */
export async function uploadMedia(request: MediaRequest, bytes: Buffer): Promise<void> {
  const { context, user, reference } = request;
  if (bytes.length > MAX_PHOTO_BYTES) throw new OperationError('photo_too_large');
  const contentType = PHOTO_CONTENT_TYPES.find((type) =>
    bytes.toString('hex', 0, 8).startsWith(FILE_SIGNATURES[type]),
  );
  if (!contentType) throw new OperationError('photo_type_unsupported');
  const record = await requireVisibleRecord(request);
  if (isAttached(record, reference)) return;
  if (findPendingPhoto(record, reference)?.userId !== user.id) throw new OperationError('permission_denied');
  await writeMediaFile(context.services.firestore, user.companyId, reference, {
    bytes,
    contentType,
    userId: user.id,
  });
}

/** Returns a photo that a record visible to the user currently lists. */
export async function downloadMedia(request: MediaRequest): Promise<MediaFile> {
  const { context, user, reference } = request;
  const record = await requireVisibleRecord(request);
  const isListed = isAttached(record, reference) || findPendingPhoto(record, reference);
  const file = isListed && (await readMediaFile(context.services.firestore, user.companyId, reference));
  if (!file) throw new OperationError('not_found');
  return file;
}

/** Deletes the user's own upload, unless a record still shows it. */
export async function removeMedia({ context, user, reference }: MediaRequest): Promise<void> {
  const { firestore } = context.services;
  const file = await readMediaFile(firestore, user.companyId, reference);
  if (!file) return;
  const record = await readRecord(context.database, user.companyId, reference.collection, reference.recordId);
  if (file.userId !== user.id || (record && isAttached(record, reference)))
    throw new OperationError('permission_denied');
  await writeMediaFile(firestore, user.companyId, reference, null);
}
