import { uniqBy } from 'es-toolkit';

import type { Operation } from '@/domain/operations/types';
import { PHOTO_COLLECTIONS, type PhotoRecord } from '@/domain/photos/photos';
import type { RecordKey, RecordReader, RecordWrite } from '@/domain/records/types';
import { COLLECTIONS } from '@/domain/registry/collections';
import { getRecordTitle } from '@/domain/registry/recordNames';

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

/** Lists the named records among `writes`. Those with one title, such as an item and its bins, count once. */
function listSubjects(writes: readonly RecordWrite[], reader: RecordReader) {
  const subjects = writes.flatMap(({ collection, record }) => {
    const name = getRecordTitle(reader, collection, record);
    return name ? [{ name, key: { collection, id: record.id } }] : [];
  });
  return uniqBy(subjects, ({ name }) => name);
}

/** Finds the unnamed record that groups the subjects and has a screen, such as a transfer or a conversation. */
function findGroupKey(writes: readonly RecordWrite[]): RecordKey | undefined {
  const write = writes.find(
    ({ collection }) => COLLECTIONS[collection].isLinkTarget && !COLLECTIONS[collection].getName,
  );
  return write && { collection: write.collection, id: write.record.id };
}

export function createOutboxItem(
  operation: Operation,
  writes: readonly RecordWrite[],
  photoIds: readonly string[],
  reader: RecordReader,
): Omit<OutboxItem, 'outboxIndex'> {
  const subjects = listSubjects(writes, reader);
  const firstKey = subjects[0]?.key;
  const isSingleTarget = subjects.length === 1 && firstKey && COLLECTIONS[firstKey.collection].isLinkTarget;
  return {
    ...operation,
    formatVersion: OUTBOX_FORMAT_VERSION,
    storageId: operation.clientId,
    attempts: 0,
    lastError: null,
    result: null,
    photos: photoIds.map((photoId) => locatePhoto(writes, photoId)),
    subjectNames: subjects.slice(0, MAX_SUBJECT_NAME_COUNT).map((subject) => subject.name),
    subjectCount: subjects.length,
    subjectKey: isSingleTarget ? firstKey : (findGroupKey(writes) ?? firstKey ?? null),
  };
}
