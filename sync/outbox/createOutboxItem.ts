import type { Operation } from '@/domain/operations/types';
import { PHOTO_COLLECTIONS, type PhotoRecord } from '@/domain/photos/photos';
import { getRecordName } from '@/domain/records/recordNames';
import type { RecordReader, RecordWrite } from '@/domain/records/types';

import { OUTBOX_FORMAT_VERSION, type OutboxItem, type OutboxPhoto } from './outboxItem';

const MAX_SUBJECT_NAME_COUNT = 3;

/** Finds the record on which the handler listed `photoId` as pending. */
function locatePhoto(writes: readonly RecordWrite[], photoId: string): OutboxPhoto {
  for (const write of writes) {
    const collection = PHOTO_COLLECTIONS.find((candidate) => candidate === write.collection);
    if (
      collection &&
      (write.record as PhotoRecord).pendingPhotos.some((photo) => photo.photoId === photoId)
    ) {
      return { collection, recordId: write.record.id, photoId, error: null };
    }
  }
  throw new Error(`No written record lists photoId ${photoId} as pending`);
}

export function createOutboxItem(
  operation: Operation,
  writes: readonly RecordWrite[],
  photoIds: readonly string[],
  reader: RecordReader,
): Omit<OutboxItem, 'outboxIndex'> {
  const names = new Set(
    writes.flatMap(({ collection, record }) => getRecordName(reader, collection, record) ?? []),
  );
  return {
    ...operation,
    formatVersion: OUTBOX_FORMAT_VERSION,
    storageId: operation.clientId,
    attempts: 0,
    lastError: null,
    result: null,
    photos: photoIds.map((photoId) => locatePhoto(writes, photoId)),
    subjectNames: Array.from(names).slice(0, MAX_SUBJECT_NAME_COUNT),
    subjectCount: names.size,
  };
}
