import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { PlaceDialog } from '@/console/src/pages/places/PlaceDialog';
import { usePlaceActions } from '@/console/src/pages/places/usePlaceActions';
import { listToolsAt } from '@/console/src/pages/tools/toolsByPlace';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { listJobProjects } from '@/domain/places/jobProjects';
import type { Place } from '@/domain/places/types';
import { isTaskOpen } from '@/domain/projects/taskRules';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { listJobSheets, listJobTasks } from './jobRecords';

type JobRow = Place & { projectNames: string; toolCount: number; sheetCount: number; openTaskCount: number };

function listJobRows(view: RecordSource): JobRow[] {
  return view.queryRecords('places', 'type', 'jobsite').map((jobsite) => ({
    ...jobsite,
    projectNames: listJobProjects(view, jobsite.id)
      .map(({ name }) => name)
      .join(', '),
    toolCount: listToolsAt(view, jobsite.id).length,
    sheetCount: listJobSheets(view, jobsite.id).length,
    openTaskCount: listJobTasks(view, jobsite.id).filter(isTaskOpen).length,
  }));
}

const createColumns: ColumnFactory<JobRow> = (t, view) => [
  definePlaceColumn(view, t('console.fields.name'), (job) => job.id, { width: 220 }),
  { header: t('projects.project'), getValue: (job) => job.projectNames, width: 200, isWrapped: true },
  defineUserColumn(view, t('console.places.responsible'), (job) => job.responsibleUserId),
  { header: t('console.sections.tools'), getValue: (job) => job.toolCount, type: 'number' },
  { header: t('console.projects.sheets'), getValue: (job) => job.sheetCount, type: 'number', width: 120 },
  {
    header: t('console.projects.openTasks'),
    getValue: (job) => job.openTaskCount,
    type: 'number',
    width: 120,
  },
];

export function JobsPage() {
  const { t } = useTranslation();
  const canCreate = useCanSubmit('createPlace');
  const [dialog, openDialog] = useDialog();
  const addJob = () => openDialog((props) => <PlaceDialog initialFields={{ type: 'jobsite' }} {...props} />);
  const title = t('console.sections.jobs');
  return (
    <Page title={title} actions={canCreate && <AddButton label={t('console.jobs.add')} onClick={addJob} />}>
      <DataTable
        label={title}
        rows={useRecordSelector(listJobRows)}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.jobs,
          title: t('console.jobs.empty'),
          hint: t('console.jobs.emptyHint'),
        }}
        listRowActions={usePlaceActions(openDialog)}
      />
      {dialog}
    </Page>
  );
}
