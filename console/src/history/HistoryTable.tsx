import { History } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Column } from '@/console/src/tables/columns';
import { DataTable, FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { Timestamp } from '@/domain/records/types';

import { OlderHistoryButton, type HistoryPagerState } from './OlderHistoryButton';

interface HistoryTableProps<Row> {
  /** The name of the record whose history this is. */
  name: string;
  rows: readonly Row[];
  /** The columns that follow the time. */
  createColumns: ColumnFactory<Row>;
  pager: HistoryPagerState;
  emptyHint: string;
}

/** The pages of a record's history that have been read so far, newest first. */
export function HistoryTable<Row extends { id: string; occurredAt: Timestamp }>({
  name,
  rows,
  createColumns,
  pager,
  emptyHint,
}: HistoryTableProps<Row>) {
  const { t } = useTranslation();
  const columns = useColumns(
    useCallback<ColumnFactory<Row>>(
      (translate, view) => {
        const timeColumn: Column<Row> = {
          header: translate('console.reports.when'),
          getValue: (row) => row.occurredAt,
          type: 'timestamp',
          width: 115,
        };
        return [timeColumn, ...createColumns(translate, view)].map((column) => ({
          ...column,
          isWrapped: true,
        }));
      },
      [createColumns],
    ),
  );
  return (
    <DataTable
      label={`${t('toolCard.history')} · ${name}`}
      rows={rows}
      columns={columns}
      isDense
      initialSortOrder={FIRST_COLUMN_DESCENDING}
      filters={(pager.hasOlderPage || pager.hasFailed) && <OlderHistoryButton {...pager} />}
      printSubtitle={pager.hasOlderPage ? t('console.history.partial') : undefined}
      emptyState={{
        icon: History,
        title: t(pager.isFetching ? 'common.loading' : 'console.history.empty'),
        hint: emptyHint,
      }}
    />
  );
}
