import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/console/src/components/EmptyState';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { InspectionSchedule } from '@/domain/inspections/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatInterval } from '@/lib/formatInspections';

import { getScheduleInterval, getScheduleOwnerName, listScheduleRows } from './scheduleRows';
import { useScheduleActions } from './useScheduleActions';

/** Lists the few schedules of categories before the many that an import gives single tools. */
const BY_OWNER_TYPE = { columnIndex: 1, isDescending: false };

const createColumns: ColumnFactory<InspectionSchedule> = (t, view) => {
  const formatState = ({ isArchived }: InspectionSchedule) =>
    t(isArchived ? 'inspections.console.stopped' : 'inspections.console.active');
  return [
    { header: t('console.fields.name'), getValue: (row) => row.name, width: 150, isWrapped: true },
    {
      header: t('inspections.console.ownerType'),
      getValue: (row) => t(row.toolId ? 'inspections.console.tool' : 'console.fields.category'),
    },
    {
      header: t('inspections.console.appliesTo'),
      getValue: (row) => getScheduleOwnerName(view, row),
      getLinkTarget: (row) => ({ collection: 'tools', id: row.toolId }),
      width: 200,
      isWrapped: true,
    },
    {
      header: t('fieldNames.interval'),
      getValue: (row) => formatInterval(t, getScheduleInterval(view, row)),
      width: 150,
    },
    {
      header: t('fieldNames.firstDueDate'),
      getValue: (row) => row.firstDueDate,
      type: 'calendarDate',
      width: 170,
    },
    {
      header: t('console.fields.status'),
      getValue: formatState,
      renderCell: (row) => (
        <StatusPill tone={row.isArchived ? 'neutral' : 'success'} label={formatState(row)} />
      ),
    },
  ];
};

export function SchedulesTable({
  emptyState,
  openDialog,
}: {
  emptyState: EmptyStateProps;
  openDialog: OpenDialog;
}) {
  const { t } = useTranslation();
  const { editSchedule, listScheduleActions } = useScheduleActions(openDialog);
  return (
    <DataTable
      label={t('inspections.console.views.schedules')}
      rows={useRecordSelector(listScheduleRows)}
      columns={useColumns(createColumns)}
      initialSortOrder={BY_OWNER_TYPE}
      emptyState={emptyState}
      onOpenRow={editSchedule}
      listRowActions={listScheduleActions}
    />
  );
}
