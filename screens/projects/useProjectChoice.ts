import { useMemo } from 'react';

import { sortByText } from '@/domain/text';
import { useRecordList } from '@/hooks/data/useRecords';
import { useLastChoice } from '@/hooks/useLastChoice';

/** Returns the options of a project field, and its default: the last choice, or the only project. */
export function useProjectChoice() {
  const projects = useRecordList('projects');
  const [lastProjectId, rememberProject] = useLastChoice('project', 'projects');
  const projectOptions = useMemo(
    () => sortByText(projects, (project) => project.name).map(({ id, name }) => ({ id, label: name })),
    [projects],
  );
  const onlyProjectId = projects.length === 1 ? projects[0]?.id : undefined;
  return { projectOptions, defaultProjectId: lastProjectId ?? onlyProjectId, rememberProject };
}
