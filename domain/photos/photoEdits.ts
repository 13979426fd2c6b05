import { registerDerivedEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';

import { listPhotoSources, type PhotoRecord, type PhotoReference } from './photos';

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
