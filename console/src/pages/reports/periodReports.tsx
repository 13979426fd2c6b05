import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import type { Count } from '@/domain/counts/types';
import type { RecordSource } from '@/domain/records/RecordStore';

import { FetchedRangeReport } from './rangeReports';
import { summarizeCount, sumProjectUsage, type CountRow, type UsageRow } from './reportRows';

function listCountRows(counts: Count[], source: RecordSource): CountRow[] {
  return counts.map((count) => summarizeCount(source, count));
}

const createCountColumns: ColumnFactory<CountRow> = (t, view) => [
  {
    header: t('console.reports.when'),
    getValue: (count) => new Date(count.occurredAt),
    width: 160,
    isWrapped: true,
  },
  definePlaceColumn(view, t('console.fields.placeName'), (count) => count.placeId, { width: 170 }),
  defineUserColumn(view, t('console.reports.by'), (count) => count.userId, { width: 130 }),
  {
    header: t('console.common.type'),
    getValue: (count) =>
      t(count.results.kind === 'tools' ? 'console.sections.tools' : 'console.sections.materials'),
    width: 120,
  },
  {
    header: t('console.reports.matching'),
    getValue: (count) => count.matchCount,
    type: 'number',
    hasTotal: true,
    width: 110,
  },
  {
    header: t('console.reports.shortages'),
    getValue: (count) => count.shortages.join(', '),
    width: 160,
    isWrapped: true,
  },
  {
    header: t('console.reports.surpluses'),
    getValue: (count) => count.surpluses.join(', '),
    width: 160,
    isWrapped: true,
  },
];

export function CountsReport() {
  return (
    <FetchedRangeReport
      name="counts"
      collection="counts"
      listRows={listCountRows}
      createColumns={createCountColumns}
      initialSortOrder={FIRST_COLUMN_DESCENDING}
    />
  );
}

export const createUsageColumns: ColumnFactory<UsageRow> = (t, view) => [
  {
    header: t('console.reports.project'),
    getValue: (row) => view.getRecord('projects', row.projectId)?.name ?? t('common.none'),
    getLinkTarget: (row) => ({ collection: 'projects', id: row.projectId }),
    width: 220,
  },
  {
    header: t('materials.item'),
    getValue: (row) => view.getRecord('items', row.itemId)?.name ?? '',
    getLinkTarget: (row) => ({ collection: 'items', id: row.itemId }),
    width: 240,
  },
  { header: t('console.fields.sku'), getValue: (row) => view.getRecord('items', row.itemId)?.sku ?? '' },
  { header: t('console.fields.quantity'), getValue: (row) => row.qty, type: 'number', width: 110 },
  {
    header: t('console.fields.unit'),
    getValue: (row) => view.getRecord('items', row.itemId)?.unit ?? '',
    width: 90,
  },
  {
    header: t('console.reports.jobCost.cost'),
    getValue: (row) => row.costCents,
    type: 'money',
    isHidden: view.listRecords('prices').length === 0,
    hasTotal: true,
    width: 120,
  },
];

export function UsageReport() {
  return (
    <FetchedRangeReport
      name="usage"
      collection="stockMoves"
      listRows={sumProjectUsage}
      createColumns={createUsageColumns}
    />
  );
}
