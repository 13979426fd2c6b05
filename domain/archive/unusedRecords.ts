import { isUnmoved } from '@/domain/imports/importedCustody';
import type { Bin } from '@/domain/materials/types';
import { listJobProjects } from '@/domain/places/jobProjects';
import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import type { RecordReader, RecordTypes, Timestamp } from '@/domain/records/types';
import { hasProjectRecords } from '@/domain/removal/unusedProjects';

import type { ArchivableCollection } from './types';

/** An opening balance is no use. */
function isBinUnused(reader: RecordReader, { id, countedAt, changedAt }: Bin): boolean {
  if (countedAt !== null) return false;
  if (changedAt === null) return true;
  const origin = reader.getRecord('importOrigins', id);
  if (origin?.importId) return changedAt <= origin.at;
  const moves = reader.queryRecords('stockMoves', 'toBinId', id);
  return moves.some((move) => move.kind === 'adjust' && move.occurredAt === changedAt);
}

const UNUSED_CHECKS: {
  [C in ArchivableCollection]: (reader: RecordReader, record: RecordTypes[C], now: Timestamp) => boolean;
} = {
  tools: (reader, tool) =>
    isUnmoved(tool) &&
    tool.dueDate === null &&
    tool.damageReportCount === 0 &&
    tool.inspectionStates.length === 0 &&
    (tool.lastSeenPlaceAt ?? 0) <= tool.custodyChangedAt &&
    reader.queryRecords('archivedRecords', 'survivorId', tool.id).length === 0,
  bins: isBinUnused,
  items: (reader, { id }) =>
    reader.queryRecords('bins', 'itemId', id).every((bin) => isBinUnused(reader, bin)),
  kits: (reader, { id }) => reader.queryRecords('tools', 'kitId', id).length === 0,
  // A device cannot tell for a place that is older than its history.
  places: (reader, { id, createdAt }, now) =>
    (createdAt ?? 0) > now - HISTORY_RETENTION_MS &&
    reader.queryRecords('tools', 'expectedPlaceId', id).length === 0 &&
    reader.queryRecords('transfers', 'toId', id).length === 0 &&
    reader.queryRecords('counts', 'placeId', id).length === 0 &&
    reader.queryRecords('bins', 'placeId', id).every((bin) => isBinUnused(reader, bin)) &&
    listJobProjects(reader, id).every((project) => isUnused(reader, 'projects', project.id, now)) &&
    reader
      .queryRecords('places', 'parentPlaceId', id)
      .every((area) => isUnused(reader, 'places', area.id, now)),
  projects: (reader, { id, jobsitePlaceId }, now) =>
    (reader.getRecord('places', jobsitePlaceId)?.createdAt ?? 0) > now - HISTORY_RETENTION_MS &&
    !hasProjectRecords(reader, id),
};

/** Returns whether a current record has never been used, so that it can be deleted. */
export function isUnused<C extends ArchivableCollection>(
  reader: RecordReader,
  collection: C,
  id: string,
  now: Timestamp,
): boolean {
  const record = reader.getRecord(collection, id);
  return !!record && UNUSED_CHECKS[collection](reader, record, now);
}
