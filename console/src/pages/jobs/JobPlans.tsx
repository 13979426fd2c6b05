import { Group, Text } from '@mantine/core';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/console/src/components/ActionBar';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { ProjectDialog } from '@/console/src/pages/projects/ProjectDialog';
import { SheetsPanel } from '@/console/src/pages/projects/SheetsPanel';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { listJobProjects } from '@/domain/places/jobProjects';
import { sortByText } from '@/domain/text';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** The sheets of one of the job's projects, which the URL parameter `project` chooses. */
export function JobPlans({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const canEdit = useCanSubmit('updateProject');
  const [dialog, openDialog] = useDialog();
  const listRemovalActions = useRemovalActions(openDialog);
  const [projectId, setProjectId] = useSearchParam('project');
  const projects = useRecordSelector((view) =>
    sortByText(listJobProjects(view, placeId), ({ name }) => name),
  );
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  if (!project) return null;
  const hasSeveralProjects = projects.length > 1;
  return (
    <>
      <Group gap="xs">
        {hasSeveralProjects ? (
          <SearchSelect
            aria-label={t('projects.project')}
            data={projects.map(({ id, name }) => ({ value: id, label: name }))}
            value={project.id}
            onChange={setProjectId}
            w={320}
          />
        ) : (
          <Text fw={600} mr="xs">
            {t('projects.project')}: {project.name}
          </Text>
        )}
        <ActionBar
          subjectName={project.name}
          actions={[
            canEdit && {
              label: t('console.projects.edit'),
              icon: Pencil,
              onSelect: () =>
                openDialog((props) => (
                  <ProjectDialog project={project} jobsitePlaceId={placeId} {...props} />
                )),
            },
            ...(hasSeveralProjects ? listRemovalActions('projects', [project.id]) : []),
          ]}
          maxButtonCount={1}
        />
      </Group>
      <SheetsPanel key={project.id} projectId={project.id} />
      {dialog}
    </>
  );
}
