import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { countOpenTasks } from '@/domain/projects/taskRules';
import type { PlanSheet, Project } from '@/domain/projects/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { ProjectDialog } from './ProjectDialog';

type ProjectRow = Project & { sheets: readonly PlanSheet[]; openTaskCount: number };

function listProjectRows(view: RecordSource): ProjectRow[] {
  return view.listRecords('projects').map((project) => {
    const sheets = view.queryRecords('planSheets', 'projectId', project.id);
    return { ...project, sheets, openTaskCount: sumBy(sheets, (sheet) => countOpenTasks(view, sheet.id)) };
  });
}

const createColumns: ColumnFactory<ProjectRow> = (t, view) => [
  { header: t('console.fields.name'), getValue: (project) => project.name, width: 240 },
  {
    header: t('placeTypes.jobsite'),
    getValue: (project) => getPlaceLabel(view, project.jobsitePlaceId),
    width: 200,
  },
  { header: t('console.projects.sheets'), getValue: (project) => project.sheets.length, isNumeric: true },
  {
    header: t('console.projects.openTasks'),
    getValue: (project) => project.openTaskCount,
    isNumeric: true,
    width: 160,
  },
];

export function ProjectsPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  return (
    <Page
      title={t('console.sections.projects')}
      actions={
        <AddButton
          label={t('console.projects.add')}
          onClick={() => openDialog((props) => <ProjectDialog {...props} />)}
        />
      }
    >
      <DataTable
        label={t('console.sections.projects')}
        rows={useRecordSelector(listProjectRows)}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.projects,
          title: t('console.projects.empty'),
          hint: t('console.projects.emptyHint'),
        }}
        onOpenRow={(project) => navigate(`/projects/${project.id}`)}
      />
      {dialog}
    </Page>
  );
}
