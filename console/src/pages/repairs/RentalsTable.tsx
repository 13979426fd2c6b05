import { orderBy } from 'es-toolkit';
import { Handshake, Pencil } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getRentalTone } from '@/components/theme/dueTones';
import type { Tone } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { ToolDialog } from '@/console/src/pages/tools/ToolDialog';
import { DataTable, NO_SORTED_COLUMN } from '@/console/src/tables/DataTable';
import { defineToolLocationColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import { getPriceCents } from '@/domain/prices/priceHistory';
import type { CalendarDate } from '@/domain/records/types';
import { isRentalEnding, listRentedTools } from '@/domain/rentals/rentedTools';
import { toZonedDate } from '@/domain/timeZones';
import { isOnRent, isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatRentalStatus } from '@/lib/formatRentals';

import { useRentalActions } from './toolActions';

interface RentalTableRow extends Tool {
  /** The off-rent date, or the date of the return. */
  endDate: CalendarDate;
  isEnding: boolean;
  dayRateCents: number | null;
  rentalStatus: { label: string; tone: Tone };
}

const createColumns: ColumnFactory<RentalTableRow> = (t, view) => [
  {
    header: t('console.fields.assetNo'),
    getValue: (row) => row.assetNo,
    getLinkTarget: ({ id }) => ({ collection: 'tools', id }),
    width: 110,
  },
  { header: t('console.fields.name'), getValue: (row) => row.name, width: 130, isWrapped: true },
  { header: t('fieldNames.rentalVendor'), getValue: (row) => row.rentalVendor, width: 120, isWrapped: true },
  defineToolLocationColumn(view, t('rentals.location'), (row) => row, { width: 120 }),
  { header: t('fieldNames.offRentDate'), getValue: (row) => row.endDate, type: 'calendarDate', width: 120 },
  {
    header: t('console.fields.status'),
    getValue: (row) => row.rentalStatus.label,
    renderCell: (row) => <StatusPill {...row.rentalStatus} />,
    width: 210,
  },
  { header: t('fieldNames.dayRateCents'), getValue: (row) => row.dayRateCents, type: 'money', width: 100 },
];

const listStatuses = (row: RentalTableRow) => [row.isEnding && 'ending', isOnRent(row) && 'onRent'];

/** The tools on rent by off-rent date, then the returned ones, newest first. */
export function RentalsTable() {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const [dialog, openDialog] = useDialog();
  const listRentalActions = useRentalActions(openDialog);
  const rows = useRecordSelector(
    useCallback(
      (view): RentalTableRow[] => {
        const rentedRows = listRentedTools(view).map((tool) => ({
          ...tool,
          endDate: tool.offRentDate,
          rentalStatus: {
            label: formatRentalStatus(t, tool.offRentDate, today),
            tone: getRentalTone(tool.offRentDate, today),
          },
        }));
        const returnedTools = view.queryRecords('tools', 'status', 'retired').filter(isReturnedToVendor);
        const returnedRows = orderBy(returnedTools, ['custodyChangedAt'], ['desc']).map((tool) => ({
          ...tool,
          endDate: toZonedDate(tool.custodyChangedAt, timeZone),
          rentalStatus: { label: t('toolStatuses.returned_to_vendor'), tone: 'neutral' as const },
        }));
        return [...rentedRows, ...returnedRows].map((row) => ({
          ...row,
          isEnding: isOnRent(row) && isRentalEnding(row.endDate, today),
          dayRateCents: getPriceCents(view, row.id, today),
        }));
      },
      [t, timeZone, today],
    ),
  );
  const tableProps = useStatusFilter({
    rows,
    options: (['onRent', 'ending'] as const).map((value) => ({
      value,
      label: t(`console.repairFilters.${value}`),
    })),
    listStatuses,
    emptyState: { icon: Handshake, title: t('rentals.empty'), hint: t('rentals.emptyHint') },
  });
  return (
    <>
      <DataTable
        label={t('rentals.title')}
        {...tableProps}
        initialSortOrder={NO_SORTED_COLUMN}
        columns={useColumns(createColumns)}
        listRowActions={(tool) => [
          ...listRentalActions(tool),
          isOnRent(tool) && {
            label: t('common.edit'),
            icon: Pencil,
            onSelect: () => openDialog((props) => <ToolDialog tool={tool} {...props} />),
          },
        ]}
      />
      {dialog}
    </>
  );
}
