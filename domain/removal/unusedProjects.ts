import { isDefaultProject } from '@/domain/places/jobProjects';
import type { Project } from '@/domain/projects/types';
import type { RecordReader } from '@/domain/records/types';

/** Returns whether `project` exists only because its jobsite does: nobody has created, edited or used it. */
export function isUnusedDefaultProject(reader: RecordReader, project: Project): boolean {
  return (
    isDefaultProject(project) &&
    !project.editStamps &&
    reader.queryRecords('planSheets', 'projectId', project.id).length === 0 &&
    reader.queryRecords('equipmentRequests', 'projectId', project.id).length === 0 &&
    reader.queryRecords('stockMoves', 'projectId', project.id).length === 0
  );
}
