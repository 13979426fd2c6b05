import { differenceBy } from 'es-toolkit';

import {
  formatPhotoPath,
  listPhotoUrls,
  PHOTO_COLLECTIONS,
  toPhotoSource,
  type PhotoRecord,
  type PhotoReference,
} from '@/domain/photos/photos';
import type { BaseRecord, CollectionName } from '@/domain/records/types';
import type { RemovedRecord } from '@/domain/removal/types';

/**
 * Lists the photos that `record` keeps stored. That includes pending ones, whose `attachPhoto` may wait in an
 * outbox, and those of a removed record, which can be restored.
 */
export function listRecordPhotos(
  collection: CollectionName,
  record: BaseRecord | undefined,
): PhotoReference[] {
  if (!record || record.isDeleted) return [];
  if (collection === 'removedRecords') {
    const entry = record as RemovedRecord;
    return listRecordPhotos(entry.collection, { ...entry.fields, id: entry.id });
  }
  const photoCollection = PHOTO_COLLECTIONS.find((name) => name === collection);
  if (!photoCollection) return [];
  const photoRecord = record as PhotoRecord;
  return [...listPhotoUrls(photoRecord).map(toPhotoSource), ...photoRecord.pendingPhotos].map(
    ({ photoId }) => ({
      collection: photoCollection,
      recordId: record.id,
      photoId,
    }),
  );
}

/** Lists the photos that `previousRecord` keeps stored and `record` does not. */
export function listDroppedPhotos(
  collection: CollectionName,
  previousRecord: BaseRecord | undefined,
  record: BaseRecord,
): PhotoReference[] {
  const previousPhotos = listRecordPhotos(collection, previousRecord);
  if (previousPhotos.length === 0) return [];
  return differenceBy(previousPhotos, listRecordPhotos(collection, record), formatPhotoPath);
}
