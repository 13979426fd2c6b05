import { FolderPlus } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';

import { CustodyHistoryTable } from '@/console/src/history/CustodyHistoryTable';
import { useDialog } from '@/console/src/hooks/useDialog';
import { PlaceContent } from '@/console/src/pages/places/PlaceContent';
import { ProjectDialog } from '@/console/src/pages/projects/ProjectDialog';
import { JobCostDetail } from '@/console/src/pages/reports/JobCostDetail';
import { isReportOffered } from '@/console/src/pages/reports/reportGroups';
import { RecordRoute } from '@/console/src/records/RecordRoute';
import { RecordTabs, type RecordTab } from '@/console/src/records/RecordTabs';
import { getProjectPagePath } from '@/console/src/shell/recordPagePaths';
import type { Place } from '@/domain/places/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordList, useRecordSelector } from '@/hooks/data/useRecords';

import { JobPlans } from './JobPlans';
import { listJobMembers, listJobSheets, listJobTasks } from './jobRecords';
import { JobMaterialTable, JobMemberTable, JobTaskTable } from './jobTables';

/** What a job has used and cost. A closed job keeps these tabs. */
function useChargeTabs(
  placeId: string,
  name: string,
): [materialsTab: RecordTab | false, costTab: RecordTab | false] {
  const { t } = useTranslation();
  const hasPrices = useRecordList('prices').length > 0;
  const hasMaterials = useRecordSelector((view) => isReportOffered(view, 'usage'));
  return [
    hasMaterials && {
      name: 'materials',
      label: t('console.sections.materials'),
      content: <JobMaterialTable placeId={placeId} name={name} />,
    },
    hasPrices && {
      name: 'cost',
      label: t('console.reports.jobCost.cost'),
      content: <JobCostDetail jobsitePlaceId={placeId} />,
    },
  ];
}

function JobContent({ jobsite }: { jobsite: Place }) {
  const { t } = useTranslation();
  const { id, name } = jobsite;
  const canAddProject = useCanSubmit('createProject');
  const [dialog, openDialog] = useDialog();
  const members = useRecordSelector(useCallback((view) => listJobMembers(view, jobsite), [jobsite]));
  const tasks = useRecordSelector(useCallback((view) => listJobTasks(view, id), [id]));
  const sheetCount = useRecordSelector((view) => listJobSheets(view, id).length);
  const [materialsTab, costTab] = useChargeTabs(id, name);
  return (
    <>
      <PlaceContent
        place={jobsite}
        jobActions={[
          canAddProject && {
            label: t('console.projects.add'),
            icon: FolderPlus,
            onSelect: () => openDialog((props) => <ProjectDialog jobsitePlaceId={id} {...props} />),
          },
        ]}
        jobTabs={[
          {
            name: 'people',
            label: t('console.sections.people'),
            count: members.length,
            content: <JobMemberTable name={name} members={members} />,
          },
          materialsTab,
          {
            name: 'tasks',
            label: t('tasks.tasks'),
            count: tasks.length,
            isOptional: true,
            content: <JobTaskTable name={name} tasks={tasks} />,
          },
          {
            name: 'plans',
            label: t('console.jobs.plans'),
            count: sheetCount,
            content: <JobPlans placeId={id} />,
          },
          costTab,
        ]}
      />
      {dialog}
    </>
  );
}

function ClosedJobTabs({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const content = <CustodyHistoryTable type="place" id={id} name={name} />;
  return (
    <RecordTabs
      tabs={[{ name: 'history', label: t('toolCard.history'), content }, ...useChargeTabs(id, name)]}
    />
  );
}

export function JobPage() {
  return (
    <RecordRoute
      collection="places"
      parentSection="jobs"
      renderRemoved={(id, name) => <ClosedJobTabs id={id} name={name} />}
    >
      {(place) =>
        place.type === 'jobsite' ? (
          <JobContent jobsite={place} />
        ) : (
          <Navigate to={`/places/${place.id}`} replace />
        )
      }
    </RecordRoute>
  );
}

/** Opens a bookmarked `/projects/<id>` at that project's plans. */
export function ProjectRedirect() {
  return (
    <RecordRoute collection="projects" parentSection="jobs">
      {(project) => <Navigate to={getProjectPagePath(project)} replace />}
    </RecordRoute>
  );
}
