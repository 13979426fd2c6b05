import { isDefaultProject } from '@/domain/places/jobProjects';
import type { Project } from '@/domain/projects/types';
import type { RecordReader } from '@/domain/records/types';

export function hasProjectRecords(reader: RecordReader, projectId: string): boolean {
  return (
    reader.queryRecords('planSheets', 'projectId', projectId).length > 0 ||
    reader.queryRecords('equipmentRequests', 'projectId', projectId).length > 0 ||
    reader.queryRecords('stockMoves', 'projectId', projectId).length > 0
  );
}

/** Returns whether `project` exists only because its jobsite does: nobody has created, edited or used it. */
export function isUnusedDefaultProject(reader: RecordReader, project: Project): boolean {
  return isDefaultProject(project) && !project.editStamps && !hasProjectRecords(reader, project.id);
}
