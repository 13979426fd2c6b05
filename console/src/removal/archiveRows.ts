import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import { getRecordTitle } from '@/domain/registry/recordNames';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import type { RemovedRecord, RestorableCollection } from '@/domain/removal/types';

/** Lists what people have removed. A dependent has a row only if it did not return with its owner. */
export function listArchiveRows(source: RecordSource): RemovedRecord[] {
  return source
    .listRecords('removedRecords')
    .filter(({ reason, ownerId }) => reason !== 'undone' && !source.getRecord('removedRecords', ownerId));
}

/** Returns the title of a current or removed record. */
export function getHistoricalTitle(
  source: RecordSource,
  collection: RestorableCollection,
  id: string,
): string {
  const reader = includeRemovedRecords(source);
  const record = reader.getRecord(collection, id);
  if (collection === 'places') return getPlaceLabel(reader, id);
  const placeLabel = record && 'placeId' in record && getPlaceLabel(reader, record.placeId);
  return compact([record && getRecordTitle(reader, collection, record), placeLabel]).join(' · ');
}

function isJob({ collection, fields }: RemovedRecord): boolean {
  return collection === 'places' && fields.type === 'jobsite';
}

export function formatRecordType(t: TFunction, entry: RemovedRecord): string {
  const { collection } = entry;
  // Only undoing an import removes these.
  if (collection === 'users' || collection === 'categories') return '';
  return t(`console.archive.types.${isJob(entry) ? 'jobs' : collection}`);
}

export function formatRemovalReason(t: TFunction, source: RecordSource, entry: RemovedRecord): string {
  if (entry.merge)
    return t('console.archive.reasons.merged', {
      name: getHistoricalTitle(source, 'tools', entry.merge.survivorId),
    });
  if (entry.reason !== 'archived') return t('console.archive.reasons.deleted');
  return t(`console.archive.reasons.${isJob(entry) ? 'closed' : 'archived'}`);
}
