import { registerDerivedEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';

import {
  createPendingPhotos,
  listPhotoSources,
  MAX_PHOTO_COUNT,
  type PhotoRecord,
  type PhotoReference,
} from './photos';

/** Returns the ID of the one photo of `record`, which stays the same when its upload ends. */
export function getCurrentPhotoId(record: PhotoRecord): string | null {
  return listPhotoSources(record)[0]?.photoId ?? null;
}

/** Precedes the replacement of a record's one photo. Throws if that photo is no longer `seenPhotoId`. */
export function registerPhotoEdit(
  context: OperationContext,
  collection: PhotoReference['collection'],
  id: string,
  seenPhotoId: string | null | undefined,
): void {
  const storedValue = getCurrentPhotoId(context.requireRecord(collection, id));
  // A photo that is gone leaves nothing to overwrite.
  registerDerivedEdit(context, collection, id, {
    field: 'photoId',
    seenValue: storedValue && seenPhotoId,
    storedValue,
  });
}

/** Replaces the one photo of a record, or removes it if `photoId` is null. */
export function replacePhoto(
  context: OperationContext,
  collection: 'tools' | 'toolPurchases' | 'certifications',
  id: string,
  photoId: string | null,
  seenPhotoId?: string | null,
): void {
  registerPhotoEdit(context, collection, id, seenPhotoId);
  // One user's photos upload in order. Another user's could arrive last and replace the newer photo.
  const ownPhotos = context
    .requireRecord(collection, id)
    .pendingPhotos.filter((photo) => photo.userId === context.user.id);
  const pendingPhotos = [...ownPhotos, ...createPendingPhotos(context, [photoId])].slice(-MAX_PHOTO_COUNT);
  context.updateRecord(collection, id, photoId ? { pendingPhotos } : { photoUrl: null, pendingPhotos: [] });
}
