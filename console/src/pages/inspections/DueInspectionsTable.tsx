import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/console/src/components/EmptyState';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { DataTable } from '@/console/src/tables/DataTable';
import { FilterSelect } from '@/console/src/tables/FilterSelect';
import { defineToolLocationColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import {
  getDueKey,
  getInspectionStatus,
  getNoticeEndDate,
  INSPECTION_STATUSES,
  type InspectionStatus,
} from '@/domain/inspections/dueInspections';
import { InspectionDueIndex, type InspectionRow } from '@/domain/inspections/InspectionDueIndex';
import { getCategoryName } from '@/domain/tools/categories';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatInterval } from '@/lib/formatInspections';

import { InspectionStatusPill } from './InspectionStatusPill';

/** A value of the status filter that selects everything that is failed, overdue or due soon. */
const ANY_DUE_STATUS = 'due';
const BY_DUE_DATE = { columnIndex: 3, isDescending: false };

interface DueTableRow extends InspectionRow {
  tool: Tool;
  status: InspectionStatus;
}

const createColumns: ColumnFactory<DueTableRow> = (t, view) => [
  {
    header: t('console.fields.assetNo'),
    getValue: (row) => row.tool.assetNo,
    getLinkTarget: (row) => ({ collection: 'tools', id: row.toolId }),
  },
  { header: t('console.fields.name'), getValue: (row) => row.tool.name, width: 150, isWrapped: true },
  { header: t('inspections.schedule'), getValue: (row) => row.schedule.name, isWrapped: true },
  {
    header: t('inspections.console.dueDate'),
    getValue: (row) => row.dueDate,
    getSortValue: getDueKey,
    type: 'calendarDate',
  },
  {
    header: t('console.fields.status'),
    getValue: (row) => t(`inspections.statuses.${row.status}`),
    renderCell: (row) => <InspectionStatusPill status={row.status} />,
    width: 140,
  },
  { header: t('inspections.console.lastPass'), getValue: (row) => row.lastPassDate, type: 'calendarDate' },
  defineToolLocationColumn(view, t('inspections.console.location'), (row) => row.tool, { width: 160 }),
  { header: t('fieldNames.interval'), getValue: (row) => formatInterval(t, row.interval), isHidden: true },
  {
    header: t('console.fields.category'),
    getValue: (row) => getCategoryName(view, row.tool.category),
    isHidden: true,
  },
  { header: t('console.fields.serialNumber'), getValue: (row) => row.tool.serialNumber, isHidden: true },
];

/** One row for each schedule of each tool. */
export function DueInspectionsTable({ emptyState }: { emptyState: EmptyStateProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const [filter] = useSearchParam('status');
  const rows = useRecordSelector(
    useCallback(
      (view) =>
        view
          .getIndex(InspectionDueIndex)
          .listRows(filter === ANY_DUE_STATUS ? getNoticeEndDate(today) : undefined)
          .flatMap((row): DueTableRow | [] => {
            const status = getInspectionStatus(row, today);
            const tool =
              [null, ANY_DUE_STATUS, status].includes(filter) && view.getRecord('tools', row.toolId);
            return tool ? { ...row, tool, status } : [];
          }),
      [filter, today],
    ),
  );
  return (
    <DataTable
      label={t('inspections.title')}
      rows={rows}
      columns={useColumns(createColumns)}
      initialSortOrder={BY_DUE_DATE}
      filters={
        (!!filter || rows.length > 0) && (
          <FilterSelect
            name="status"
            label={t('console.fields.status')}
            data={([ANY_DUE_STATUS, ...INSPECTION_STATUSES] as const).map((value) => ({
              value,
              label: t(`inspections.statuses.${value}`),
            }))}
          />
        )
      }
      emptyState={filter ? undefined : emptyState}
    />
  );
}
