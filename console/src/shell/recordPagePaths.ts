import type { Project } from '@/domain/projects/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CollectionName, RecordReader, RecordTypes } from '@/domain/records/types';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';

export function getProjectPagePath({ id, jobsitePlaceId }: Project): string {
  return `/jobs/${jobsitePlaceId}?tab=plans&project=${id}`;
}

const RECORD_PATH_BUILDERS: {
  [C in CollectionName]?: (record: RecordTypes[C], reader: RecordReader) => string | undefined;
} = {
  tools: ({ id }) => `/tools/${id}`,
  pools: ({ id }) => `/tools/pools/${id}`,
  kits: ({ name }) => `/kits?${new URLSearchParams({ search: name })}`,
  items: ({ id }) => `/materials/${id}`,
  bins: ({ itemId, qrCode }) => `/materials/${itemId}?search=${qrCode}`,
  places: ({ id, type }) => `/${type === 'jobsite' ? 'jobs' : 'places'}/${id}`,
  projects: ({ jobsitePlaceId }) => `/jobs/${jobsitePlaceId}`,
  planSheets({ projectId }, reader) {
    const project = reader.getRecord('projects', projectId);
    return project && getProjectPagePath(project);
  },
  users: ({ id }) => `/people/${id}`,
};

/** The collections whose pages still show the history of a removed record. */
const REMOVED_PAGE_COLLECTIONS: readonly CollectionName[] = ['tools', 'items', 'places'];

/** Returns the path of a record's own page, or else of the page that lists it, or null when there is neither. */
export function getRecordPagePath<C extends CollectionName>(
  source: RecordSource,
  { collection, id }: { collection: C; id: string },
): string | null {
  const reader = REMOVED_PAGE_COLLECTIONS.includes(collection) ? includeRemovedRecords(source) : source;
  const record = reader.getRecord(collection, id);
  return (record && RECORD_PATH_BUILDERS[collection]?.(record, reader)) ?? null;
}
