import { Pencil, Trash2 } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { toReorderReference } from '@/domain/materials/reorders';
import type { Reorder } from '@/domain/materials/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { sumOrderCents } from './orderDocument';
import { ReorderDialog } from './ReorderDialog';
import { toReorderRows, type ReorderRow } from './reorderRows';

const createItemColumns: ColumnFactory<ReorderRow> = (t) => [
  {
    header: t('materials.item'),
    getValue: (row) => row.item.name,
    getLinkTarget: (row) => ({ collection: 'items', id: row.itemId }),
    width: 220,
  },
  { header: t('fieldNames.supplier'), getValue: (row) => row.item.supplier, width: 170 },
  { header: t('fieldNames.sku'), getValue: (row) => row.item.sku, isHidden: true },
  { header: t('fieldNames.partNumber'), getValue: (row) => row.item.partNumber, isHidden: true },
  { header: t('fieldNames.unit'), getValue: (row) => row.item.unit, width: 80 },
];

const COLUMN_FACTORIES: Record<'draft' | 'ordered', ColumnFactory<ReorderRow>> = {
  draft: (t, view) => [
    ...createItemColumns(t, view),
    { header: t('materials.total'), getValue: (row) => row.total, type: 'number', width: 120 },
    { header: t('fieldNames.minQty'), getValue: (row) => row.item.minQty, type: 'number', width: 100 },
    { header: t('console.reorders.toOrder'), getValue: (row) => row.qty, type: 'number', width: 100 },
    {
      header: t('console.reorders.amount'),
      getValue: (row) => sumOrderCents([row]),
      type: 'money',
      hasTotal: true,
      width: 110,
    },
  ],
  ordered: (t, view) => [
    ...createItemColumns(t, view),
    { header: t('console.reorders.order'), getValue: (row) => row.orderNumber, width: 110 },
    { header: t('console.reorders.ordered'), getValue: (row) => row.qty, type: 'number', width: 100 },
    {
      header: t('console.reorders.received'),
      getValue: (row) => row.receivedQty,
      type: 'number',
      width: 100,
    },
  ],
};

const SUPPLIER_SORT_ORDER = { columnIndex: 1, isDescending: false };

interface ReorderTableProps {
  state: keyof typeof COLUMN_FACTORIES;
  reorders: readonly Reorder[];
}

export function ReorderTable({ state, reorders }: ReorderTableProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [dialog, openDialog] = useDialog();
  const canEdit = useCanSubmit('discardReorder');
  const [discardReorder] = useOperation('discardReorder');
  const rows = useRecordSelector(
    useCallback((view) => toReorderRows(view, reorders, today), [reorders, today]),
  );
  const isDraft = state === 'draft';
  const editReorder = (row: ReorderRow) => openDialog((props) => <ReorderDialog reorder={row} {...props} />);

  function confirmDiscard(row: ReorderRow): void {
    openDialog((props) => (
      <ConfirmDialog
        {...props}
        title={t('reorders.discardTitle')}
        message={`${row.item.name}. ${t('reorders.discardHint')}`}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardReorder(toReorderReference(row))}
      />
    ));
  }

  const listRowActions = (row: ReorderRow) => [
    isDraft && { label: t('reorders.editQuantity'), icon: Pencil, onSelect: () => editReorder(row) },
    { label: t('common.discard'), icon: Trash2, isDestructive: true, onSelect: () => confirmDiscard(row) },
  ];

  return (
    <>
      <DataTable
        label={t(`reorders.${state}.title`)}
        rows={rows}
        columns={useColumns(COLUMN_FACTORIES[state])}
        initialSortOrder={SUPPLIER_SORT_ORDER}
        emptyState={{
          icon: SECTION_ICONS.reorders,
          title: t(`reorders.${state}.empty`),
          hint: t(`reorders.${state}.emptyHint`),
        }}
        onOpenRow={canEdit && isDraft ? editReorder : undefined}
        listRowActions={canEdit ? listRowActions : undefined}
      />
      {dialog}
    </>
  );
}
