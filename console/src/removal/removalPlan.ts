import { partition } from 'es-toolkit';

import { listRemovalBlockers } from '@/domain/archive/removalBlockers';
import type { ArchivableCollection } from '@/domain/archive/types';
import { isUnused } from '@/domain/archive/unusedRecords';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';

export type RemovalKind = 'delete' | 'archive' | 'closeJob' | 'mixed';

/** Returns whether history names a record in a field for which the server has no index. */
function isMentioned(source: RecordSource, collection: ArchivableCollection, id: string): boolean {
  if (collection === 'places')
    return listPlaceIdsWithin(source, id).some(
      (placeId) => source.countRecords('toolEvents', 'placeId', placeId) > 0,
    );
  return (
    collection === 'items' &&
    (source.queryRecords('stockMoves', 'itemId', id).some((move) => move.kind !== 'adjust') ||
      source.listRecords('equipmentRequests').some(({ lines }) => lines.some((line) => line.itemId === id)))
  );
}

export function getRemovalKind(
  source: RecordSource,
  collection: ArchivableCollection,
  id: string,
  now: Timestamp,
): RemovalKind {
  if (isUnused(source, collection, id, now) && !isMentioned(source, collection, id)) return 'delete';
  return collection === 'places' && source.getRecord('places', id)?.type === 'jobsite'
    ? 'closeJob'
    : 'archive';
}

/** Sorts the records `ids` into those to delete, those to archive and those that cannot be removed. */
export function planRemoval(
  source: RecordSource,
  collection: ArchivableCollection,
  ids: readonly string[],
  now: Timestamp,
) {
  const entries = ids
    .filter((id) => source.getRecord(collection, id))
    .map((id) => {
      const kind = getRemovalKind(source, collection, id, now);
      return { id, kind, blockers: listRemovalBlockers(source, collection, id, kind === 'delete') };
    });
  const [blockedEntries, removedEntries] = partition(entries, (entry) => entry.blockers.length > 0);
  const [deletedEntries, archivedEntries] = partition(removedEntries, (entry) => entry.kind === 'delete');
  return {
    kind: (ids.length === 1 && entries[0]?.kind) || ('mixed' as RemovalKind),
    deletedIds: deletedEntries.map(({ id }) => id),
    archivedIds: archivedEntries.map(({ id }) => id),
    blockedCount: blockedEntries.length,
    blockers: blockedEntries.flatMap((entry) => entry.blockers),
  };
}
