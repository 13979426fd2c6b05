import type { RecordTransaction } from '@/domain/operations/context';
import type { Project } from '@/domain/projects/types';
import { defineMigration } from '@/domain/records/defineMigration';
import { deriveRecordId, getIdPrefix, removeIdIndex } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';

// A job is a jobsite with its projects. Every jobsite has at least one, so that materials can be taken for it.

export function listJobProjects(reader: RecordReader, placeId: string): readonly Project[] {
  return reader.queryRecords('projects', 'jobsitePlaceId', placeId);
}

/** Returns whether `ensureJobProject` created `project` for its present jobsite. */
export function isDefaultProject(project: Project): boolean {
  return removeIdIndex(project.id) === getIdPrefix(project.jobsitePlaceId, 'projects');
}

/** Gives a jobsite that has no project one of its own name. Does nothing for any other `placeId`. */
export function ensureJobProject(transaction: RecordTransaction, placeId: string): void {
  const place = transaction.getRecord('places', placeId);
  if (place?.type !== 'jobsite' || listJobProjects(transaction, placeId).length > 0) return;
  for (let index = 0; ; index += 1) {
    const id = deriveRecordId(placeId, 'projects', index);
    if (!transaction.getRecord('projects', id) && !transaction.getRecord('removedRecords', id))
      return transaction.setRecord('projects', { id, name: place.name, jobsitePlaceId: placeId });
  }
}

export const createJobProjects = defineMigration({
  collection: 'places',
  migrateRecord: (transaction, place) => ensureJobProject(transaction, place.id),
});
