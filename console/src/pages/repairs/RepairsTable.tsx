import { orderBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { Pencil } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import type { Tone } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable, NO_SORTED_COLUMN } from '@/console/src/tables/DataTable';
import { definePlaceColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import type { Repair } from '@/domain/repairs/types';
import { toZonedDate } from '@/domain/timeZones';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useCompany, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';
import { formatRepairOutcome } from '@/lib/formatRepairs';

import { RepairEditDialog } from './RepairDialogs';
import { useRepairActions } from './toolActions';

interface RepairTableRow extends Repair {
  tool: Tool;
  sentDate: CalendarDate;
  isLate: boolean;
  status: { label: string; tone: Tone };
}

function getRepairStatus(
  t: TFunction,
  reader: RecordReader,
  repair: Repair,
  tool: Tool,
  today: CalendarDate,
): RepairTableRow['status'] {
  const isOpen = repair.endedAt === null;
  if (isOpen && tool.status === 'missing') return { label: t('toolStatuses.missing'), tone: 'danger' };
  if (isOpen && isAtRepairShop(reader, tool))
    return tool.dueDate
      ? { label: formatDueStatus(t, tool.dueDate, today), tone: getDueTone(tool.dueDate, today) }
      : { label: t('toolStatuses.at_shop'), tone: 'neutral' };
  if (!repair.outcome) return { label: t('repairs.noOutcome'), tone: 'warning' };
  return {
    label: formatRepairOutcome(t, repair),
    tone: repair.outcome === 'not_repaired' ? 'neutral' : 'success',
  };
}

const createColumns: ColumnFactory<RepairTableRow> = (t, view) => [
  {
    header: t('console.fields.assetNo'),
    getValue: (row) => row.tool.assetNo,
    width: 110,
  },
  {
    header: t('console.fields.name'),
    getValue: (row) => row.tool.name,
    getLinkTarget: (row) => ({ collection: 'tools', id: row.toolId }),
    width: 150,
    isWrapped: true,
  },
  definePlaceColumn(view, t('placeTypes.repair_shop'), (row) => row.shopId, { width: 130 }),
  { header: t('repairs.ticketHeader'), getValue: (row) => row.ticketNumber, width: 90 },
  { header: t('repairs.sentDate'), getValue: (row) => row.sentDate, type: 'calendarDate', width: 120 },
  {
    header: t('console.fields.status'),
    getValue: (row) => row.status.label,
    renderCell: (row) => <StatusPill {...row.status} />,
    width: 190,
  },
  {
    header: t('fieldNames.costCents'),
    getValue: (row) => row.costCents,
    type: 'money',
    hasTotal: true,
    width: 100,
  },
  {
    header: t('fieldNames.isUnderWarranty'),
    getValue: (row) => t(`edits.booleans.${row.isUnderWarranty}`),
    isHidden: true,
  },
  { header: t('common.note'), getValue: (row) => row.note, isHidden: true },
];

const listStatuses = (row: RepairTableRow) => [row.endedAt === null && 'open', row.isLate && 'late'];

/** Every repair: the open ones first, then the newest. */
export function RepairsTable() {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const [dialog, openDialog] = useDialog();
  const listRepairActions = useRepairActions(openDialog);
  const hasShops = useRecordQuery('places', 'type', 'repair_shop').length > 0;
  const rows = useRecordSelector(
    useCallback(
      (view) =>
        orderBy(
          view.listRecords('repairs'),
          [(repair) => repair.endedAt === null, 'sentAt'],
          ['desc'],
        ).flatMap((repair): RepairTableRow | [] => {
          const tool = view.getRecord('tools', repair.toolId);
          if (!tool) return [];
          return {
            ...repair,
            tool,
            sentDate: toZonedDate(repair.sentAt, timeZone),
            isLate:
              repair.endedAt === null &&
              isAtRepairShop(view, tool) &&
              (getDueDate(view, tool) ?? today) < today,
            status: getRepairStatus(t, view, repair, tool, today),
          };
        }),
      [t, timeZone, today],
    ),
  );
  const tableProps = useStatusFilter({
    rows,
    options: (['open', 'late'] as const).map((value) => ({
      value,
      label: t(`console.repairFilters.${value}`),
    })),
    listStatuses,
    emptyState: {
      icon: SECTION_ICONS.repairs,
      title: t('repairs.empty'),
      hint: t(hasShops ? 'repairs.emptyHint' : 'console.places.noShopHint'),
    },
  });
  const editLabel = t('operations.updateRepair');
  const editRepair = (row: RepairTableRow) =>
    openDialog((props) => (
      <RepairEditDialog title={`${editLabel}: ${row.tool.name}`} repair={row} {...props} />
    ));
  return (
    <>
      <DataTable
        label={t('repairs.title')}
        {...tableProps}
        hasDeferredRows
        initialSortOrder={NO_SORTED_COLUMN}
        columns={useColumns(createColumns)}
        onOpenRow={editRepair}
        listRowActions={(row) => [
          ...(row.endedAt === null ? listRepairActions(row.tool) : []),
          { label: editLabel, icon: Pencil, onSelect: () => editRepair(row) },
        ]}
      />
      {dialog}
    </>
  );
}
