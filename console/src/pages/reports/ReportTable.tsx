import type { TFunction } from 'i18next';
import { useCallback, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/console/src/components/EmptyState';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { limitDateRange, type DateRange } from '@/domain/dateRange';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate } from '@/lib/formatTime';

import { REPORT_ICONS, type ReportName } from './reportNames';
import { ALL_DATES } from './useDateRange';

export type ReportTableProps<Row extends { id: string }> = Omit<
  ComponentProps<typeof DataTable<Row>>,
  'label' | 'columns'
> & {
  name: ReportName;
  /** The job, tool or person that the table is about, for its printed title and its file name. */
  subject?: string;
  /** Printed under the title. */
  range?: DateRange;
  /** Its `view` also finds removed records by ID. */
  createColumns: ColumnFactory<Row>;
};

function formatDateRange(t: TFunction, { startDate, endDate }: DateRange): string {
  const params = { startDate: formatCalendarDate(t, startDate), endDate: formatCalendarDate(t, endDate) };
  return t(startDate === ALL_DATES.startDate ? 'console.reports.openRange' : 'console.reports.range', params);
}

export function createReportEmptyState(t: TFunction, name: ReportName): EmptyStateProps {
  return {
    icon: REPORT_ICONS[name],
    title: t('console.reports.empty'),
    hint: t(`console.reports.${name}.emptyHint`),
  };
}

export function ReportTable<Row extends { id: string }>({
  name,
  subject,
  range,
  createColumns,
  ...tableProps
}: ReportTableProps<Row>) {
  const { t } = useTranslation();
  const today = useToday();
  const columns = useColumns(
    useCallback<ColumnFactory<Row>>(
      (translate, view) => createColumns(translate, includeRemovedRecords(view)),
      [createColumns],
    ),
  );
  return (
    <DataTable
      label={[t(`console.reports.${name}.title`), subject].filter(Boolean).join(' · ')}
      columns={columns}
      emptyState={createReportEmptyState(t, name)}
      printSubtitle={range && formatDateRange(t, limitDateRange(range, today))}
      {...tableProps}
    />
  );
}
