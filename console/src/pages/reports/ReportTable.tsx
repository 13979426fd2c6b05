import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';

import { REPORT_ICONS, type ReportName } from './reportNames';

type ReportTableProps<Row extends { id: string }> = Omit<
  ComponentProps<typeof DataTable<Row>>,
  'label' | 'columns'
> & {
  name: ReportName;
  createColumns: ColumnFactory<Row>;
};

export function ReportTable<Row extends { id: string }>({
  name,
  createColumns,
  ...tableProps
}: ReportTableProps<Row>) {
  const { t } = useTranslation();
  return (
    <DataTable
      label={t(`console.reports.${name}.title`)}
      columns={useColumns(createColumns)}
      emptyState={{
        icon: REPORT_ICONS[name],
        title: t('console.reports.empty'),
        hint: t(`console.reports.${name}.emptyHint`),
      }}
      {...tableProps}
    />
  );
}
