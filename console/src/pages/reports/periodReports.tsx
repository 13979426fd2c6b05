import { SegmentedControl } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { useRecordView } from '@/hooks/data/useRecords';
import type { HistoryCollection } from '@/services/backend/fetchHistory';

import { HistoryLoader } from './HistoryLoader';
import { summarizeCount, sumProjectUsage, type CountRow, type UsageRow } from './reportRows';
import { ReportTable } from './ReportTable';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: Infinity };
type Period = keyof typeof PERIOD_DAY_COUNTS;

export function PeriodLoader<C extends HistoryCollection>(props: ComponentProps<typeof HistoryLoader<C>>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('quarter');
  return (
    <>
      <SegmentedControl
        aria-label={t('console.reports.period')}
        data={(Object.keys(PERIOD_DAY_COUNTS) as Period[]).map((value) => ({
          value,
          label: t(`console.reports.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
        w="fit-content"
      />
      <HistoryLoader {...props} dayCount={PERIOD_DAY_COUNTS[period]} />
    </>
  );
}

const createCountColumns: ColumnFactory<CountRow> = (t, view) => [
  {
    header: t('console.reports.when'),
    getValue: (count) => new Date(count.occurredAt),
    width: 160,
    isWrapped: true,
  },
  {
    header: t('console.fields.placeName'),
    getValue: (count) => getPlaceLabel(view, count.placeId),
    width: 170,
    isWrapped: true,
  },
  { header: t('console.reports.by'), getValue: (count) => getUserName(view, count.userId), width: 130 },
  {
    header: t('console.common.type'),
    getValue: (count) =>
      t(count.results.kind === 'tools' ? 'console.sections.tools' : 'console.sections.materials'),
    width: 120,
  },
  {
    header: t('console.reports.matching'),
    getValue: (count) => count.matchCount,
    isNumeric: true,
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
  const view = useRecordView();
  return (
    <PeriodLoader collection="counts">
      {(counts) => (
        <ReportTable
          name="counts"
          rows={counts.map((count) => summarizeCount(view, count))}
          createColumns={createCountColumns}
          initialSortOrder={FIRST_COLUMN_DESCENDING}
        />
      )}
    </PeriodLoader>
  );
}

const createUsageColumns: ColumnFactory<UsageRow> = (t, view) => [
  {
    header: t('console.reports.project'),
    getValue: (row) => view.getRecord('projects', row.projectId)?.name ?? t('common.none'),
    width: 220,
  },
  {
    header: t('materials.item'),
    getValue: (row) => view.getRecord('items', row.itemId)?.name ?? '',
    width: 240,
  },
  { header: t('console.fields.sku'), getValue: (row) => view.getRecord('items', row.itemId)?.sku ?? '' },
  { header: t('console.fields.quantity'), getValue: (row) => row.qty, isNumeric: true, width: 110 },
  {
    header: t('console.fields.unit'),
    getValue: (row) => view.getRecord('items', row.itemId)?.unit ?? '',
    width: 90,
  },
];

export function UsageReport() {
  return (
    <PeriodLoader collection="stockMoves">
      {(moves) => (
        <ReportTable name="usage" rows={sumProjectUsage(moves)} createColumns={createUsageColumns} />
      )}
    </PeriodLoader>
  );
}
