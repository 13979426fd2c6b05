import { pick } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { Option } from '@/console/src/hooks/useRecordOptions';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { sumJobCosts, type JobCost } from '@/domain/costs/jobCosts';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import { toRemovedRecord } from '@/domain/removal/removeRecord';
import { sortByText } from '@/domain/text';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { CostLoader } from './CostLoader';
import { CostRules } from './CostRules';
import { DateRangeControl } from './DateRangeControl';
import { JobCostDetail } from './JobCostDetail';
import { ReportTable } from './ReportTable';
import { useDateRange } from './useDateRange';
import { MONEY_TOTAL } from './valueColumns';

const createJobColumns: ColumnFactory<JobCost> = (t, view) => [
  {
    header: t('console.reports.jobCost.job'),
    getValue: (job) => getPlaceLabel(view, job.id),
    width: 260,
    isWrapped: true,
  },
  {
    header: t('console.reports.jobCost.toolDays'),
    getValue: (job) => job.toolDayCount,
    type: 'number',
    hasTotal: true,
  },
  { ...MONEY_TOTAL, header: t('console.sections.tools'), getValue: (job) => job.toolCents },
  { ...MONEY_TOTAL, header: t('console.sections.materials'), getValue: (job) => job.materialCents },
  { ...MONEY_TOTAL, header: t('console.reports.jobCost.cost'), getValue: (job) => job.totalCents },
];

function listJobOptions(source: RecordSource): Option[] {
  const removedPlaces = source
    .queryRecords('removedRecords', 'collection', 'places')
    .map((entry) => toRemovedRecord('places', entry));
  const jobsites = [...source.listRecords('places'), ...removedPlaces].filter(
    ({ type }) => type === 'jobsite',
  );
  return sortByText(jobsites, ({ name }) => name).map(({ id, name }) => ({ value: id, label: name }));
}

function JobCostSummary({ onOpenJob, children }: PropsWithChildren<{ onOpenJob(placeId: string): void }>) {
  const { range, setRange } = useDateRange('thisMonth');
  return (
    <>
      <DateRangeControl range={range} setRange={setRange}>
        {children}
      </DateRangeControl>
      <CostLoader range={range}>
        {(lines) => (
          <ReportTable
            name="jobCost"
            range={range}
            rows={sumJobCosts(lines)}
            createColumns={createJobColumns}
            onOpenRow={(job) => onOpenJob(job.id)}
            printFooter={<CostRules range={range} />}
          />
        )}
      </CostLoader>
      <CostRules range={range} />
    </>
  );
}

export function JobCostReport() {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const jobsitePlaceId = searchParams.get('job');
  // A new history entry, so that Back returns to the summary. The other table's search and sort order are dropped.
  const openJob = (job: string | null) =>
    setSearchParams({ ...pick(Object.fromEntries(searchParams), ['from', 'to']), ...(job && { job }) });
  const jobSelect = (
    <SearchSelect
      clearable
      label={t('console.reports.jobCost.job')}
      placeholder={t('console.reports.jobCost.allJobs')}
      data={useRecordSelector(listJobOptions)}
      value={jobsitePlaceId}
      onChange={openJob}
      w={{ base: '100%', xs: 260 }}
    />
  );
  return jobsitePlaceId ? (
    <JobCostDetail jobsitePlaceId={jobsitePlaceId}>{jobSelect}</JobCostDetail>
  ) : (
    <JobCostSummary onOpenJob={openJob}>{jobSelect}</JobCostSummary>
  );
}
