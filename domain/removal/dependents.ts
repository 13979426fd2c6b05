import { listJobProjects } from '@/domain/places/jobProjects';
import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import type { RecordReader, Timestamp } from '@/domain/records/types';

import type { RestorableCollection, RestorableKey } from './types';

function toKeys(collection: RestorableCollection, records: readonly { id: string }[]): RestorableKey[] {
  return records.map(({ id }) => ({ collection, id }));
}

function listDirectDependents(
  reader: RecordReader,
  { collection, id }: RestorableKey,
  now: Timestamp,
): RestorableKey[] {
  switch (collection) {
    case 'items':
      return toKeys('bins', reader.queryRecords('bins', 'itemId', id));
    case 'places':
      return [
        ...toKeys('projects', listJobProjects(reader, id)),
        ...toKeys('bins', reader.queryRecords('bins', 'placeId', id)),
        ...toKeys('places', reader.queryRecords('places', 'parentPlaceId', id)),
      ];
    case 'projects': {
      const requests = reader.queryRecords('equipmentRequests', 'projectId', id);
      const openRequests = requests.filter((request) => request.closedAt === null);
      return [
        ...toKeys('planSheets', reader.queryRecords('planSheets', 'projectId', id)),
        ...toKeys('equipmentRequests', openRequests),
      ];
    }
    case 'planSheets': {
      // Older tasks have left the phones already.
      const recentTasks = reader
        .queryRecords('tasks', 'sheetId', id)
        .filter((task) => (task.closedAt ?? now) > now - HISTORY_RETENTION_MS);
      return toKeys('tasks', recentTasks);
    }
    default:
      return [];
  }
}

/** Lists the records that are removed with the record `key` and return with it, each before what it refers to. */
export function listDependents(reader: RecordReader, key: RestorableKey, now: Timestamp): RestorableKey[] {
  return listDirectDependents(reader, key, now).flatMap((dependent) => [
    ...listDependents(reader, dependent, now),
    dependent,
  ]);
}
