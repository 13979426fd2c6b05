import type { PropsWithChildren } from 'react';

import type { ColumnFactory } from '@/console/src/tables/useColumns';
import type { CostLine } from '@/domain/costs/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { CostLoader } from './CostLoader';
import { CostRules } from './CostRules';
import { DateRangeControl } from './DateRangeControl';
import { ReportTable } from './ReportTable';
import { useDateRange } from './useDateRange';

const createLineColumns: ColumnFactory<CostLine> = (t, view) => {
  const getItem = (line: CostLine) => view.getRecord('items', line.recordId);
  return [
    {
      header: t('console.fields.name'),
      getValue: (line) => view.getRecord(line.collection, line.recordId)?.name ?? '',
      getLinkTarget: (line) => ({ collection: line.collection, id: line.recordId }),
      width: 230,
      isWrapped: true,
    },
    {
      header: t('console.reports.jobCost.number'),
      getValue: (line) => getItem(line)?.sku ?? view.getRecord('tools', line.recordId)?.assetNo ?? '',
      width: 130,
    },
    {
      header: t('console.common.type'),
      getValue: (line) =>
        t(line.collection === 'items' ? 'console.sections.materials' : 'console.sections.tools'),
      width: 125,
    },
    { header: t('console.fields.quantity'), getValue: (line) => line.quantity, type: 'number', width: 110 },
    {
      header: t('console.fields.unit'),
      getValue: (line) => getItem(line)?.unit ?? t('console.reports.jobCost.days', { count: line.quantity }),
      width: 90,
    },
    {
      header: t('console.reports.jobCost.rate'),
      getValue: (line) => line.priceCents,
      type: 'money',
      width: 110,
    },
    {
      header: t('console.reports.jobCost.cost'),
      getValue: (line) => (line.priceCents === null ? null : line.costCents),
      type: 'money',
      hasTotal: true,
      width: 130,
    },
  ];
};

/** One job's cost lines, with the control for their dates. `children` are further filters. */
export function JobCostDetail({ jobsitePlaceId, children }: PropsWithChildren<{ jobsitePlaceId: string }>) {
  const { range, setRange } = useDateRange('thisMonth');
  const jobName = useRecordSelector((view) => getPlaceLabel(includeRemovedRecords(view), jobsitePlaceId));
  return (
    <>
      <DateRangeControl range={range} setRange={setRange}>
        {children}
      </DateRangeControl>
      <CostLoader range={range} jobsitePlaceId={jobsitePlaceId}>
        {(lines) => (
          <ReportTable
            name="jobCost"
            subject={jobName}
            range={range}
            rows={lines}
            isDense
            createColumns={createLineColumns}
            printFooter={<CostRules range={range} />}
          />
        )}
      </CostLoader>
      <CostRules range={range} />
    </>
  );
}
