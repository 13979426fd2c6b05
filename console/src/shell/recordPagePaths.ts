import type { CollectionName, RecordKey, RecordReader } from '@/domain/records/types';
import { COLLECTIONS } from '@/domain/registry/collections';
import { getRecordName } from '@/domain/registry/recordNames';

import type { SectionName } from './sections';

const SECTIONS_BY_COLLECTION: Partial<Record<CollectionName, SectionName>> = {
  tools: 'tools',
  pools: 'tools',
  kits: 'kits',
  items: 'materials',
  bins: 'bins',
  places: 'places',
  projects: 'projects',
  users: 'people',
};

/** Returns the path of the page that lists a record, searched for that record, or null when there is none. */
export function getRecordPagePath(reader: RecordReader, { collection, id }: RecordKey): string | null {
  const record = reader.getRecord(collection, id);
  if (!record) return null;
  if (collection === 'planSheets' && 'projectId' in record) return `/projects/${record.projectId}`;
  // A bin has the name of its item, which other bins share.
  if (collection === 'bins' && 'qrCode' in record) return `/bins?search=${record.qrCode}`;
  const section = SECTIONS_BY_COLLECTION[collection];
  const search =
    COLLECTIONS[collection].getNumber?.(record as never) ?? getRecordName(reader, collection, record) ?? '';
  return section ? `/${section}?${new URLSearchParams({ search })}` : null;
}
