import { Pencil, Plus } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, ImportButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { createExtraFieldColumns } from '@/console/src/tables/extraFieldColumns';
import { FilterSelect } from '@/console/src/tables/FilterSelect';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { Item } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { BinDialog } from './BinDialog';
import { ItemDialog } from './ItemDialog';
import { listItemStock, type ItemStock } from './itemStock';

const createColumns: ColumnFactory<ItemStock> = (t, view) => [
  { header: t('console.fields.name'), getValue: (item) => item.name, width: 260 },
  { header: t('console.fields.sku'), getValue: (item) => item.sku },
  { header: t('console.fields.quantity'), getValue: (item) => item.total, isNumeric: true, width: 110 },
  { header: t('console.fields.unit'), getValue: (item) => item.unit, width: 90 },
  { header: t('console.fields.minQty'), getValue: (item) => item.minQty, isNumeric: true, width: 100 },
  { header: t('console.fields.reorderQty'), getValue: (item) => item.reorderQty, isHidden: true },
  {
    header: t('console.fields.status'),
    getValue: (item) => (item.isLow ? t('materials.lowStock') : null),
    renderCell: (item) => item.isLow && <StatusPill tone="warning" label={t('materials.lowStock')} />,
    width: 160,
  },
  ...createExtraFieldColumns(view, 'itemExtras'),
];

export function MaterialsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const [status] = useSearchParam('status');
  const items = useRecordSelector(
    useCallback((view) => listItemStock(view).filter((item) => !status || item.isLow), [status]),
  );
  const editItem = (item?: Item) => openDialog((props) => <ItemDialog item={item} {...props} />);
  const emptyState = {
    icon: SECTION_ICONS.materials,
    title: t('materials.empty'),
    hint: t('console.materials.emptyHint'),
  };
  return (
    <Page
      title={t('console.sections.materials')}
      actions={
        <>
          <ImportButton type="items" />
          <AddButton label={t('console.materials.add')} onClick={() => editItem()} />
        </>
      }
    >
      <DataTable
        label={t('console.sections.materials')}
        rows={items}
        columns={useColumns(createColumns)}
        filters={
          <FilterSelect
            name="status"
            label={t('console.fields.status')}
            data={[{ value: 'low', label: t('materials.lowStock') }]}
          />
        }
        emptyState={status ? undefined : emptyState}
        onOpenRow={editItem}
        listRowActions={(item) => [
          { label: t('common.edit'), icon: Pencil, onSelect: () => editItem(item) },
          {
            label: t('console.bins.add'),
            icon: Plus,
            onSelect: () => openDialog((props) => <BinDialog itemId={item.id} {...props} />),
          },
        ]}
      />
      {dialog}
    </Page>
  );
}
