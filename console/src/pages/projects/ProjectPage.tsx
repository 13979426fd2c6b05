import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';

import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRecord } from '@/hooks/data/useRecords';

import { ProjectDialog } from './ProjectDialog';
import { SheetsPanel } from './SheetsPanel';

export function ProjectPage() {
  const { t } = useTranslation();
  const { projectId = '' } = useParams();
  const project = useRecord('projects', projectId);
  const jobsite = useRecord('places', project?.jobsitePlaceId);
  const [dialog, openDialog] = useDialog();
  if (!project) return <Navigate to="/projects" replace />;

  return (
    <Page
      title={project.name}
      description={jobsite?.name}
      parentSection="projects"
      actions={
        <Button
          variant="default"
          onClick={() => openDialog((props) => <ProjectDialog project={project} {...props} />)}
        >
          {t('console.projects.edit')}
        </Button>
      }
    >
      <SheetsPanel projectId={projectId} />
      {dialog}
    </Page>
  );
}
