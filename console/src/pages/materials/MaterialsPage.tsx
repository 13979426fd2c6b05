import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, ImportButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RemovalButtons } from '@/console/src/removal/RemovalButtons';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns } from '@/console/src/tables/useColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { ItemDialog } from './ItemDialog';
import { listItemStock } from './itemStock';
import { createMaterialColumns } from './materialColumns';
import { useItemActions } from './useItemActions';

const listStatuses = (item: { isLow: boolean }) => [item.isLow && 'low'];

export function MaterialsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const today = useToday();
  const items = useRecordSelector(
    useCallback(
      (view) =>
        listItemStock(view).map((item) => ({ ...item, unitCostCents: getPriceCents(view, item.id, today) })),
      [today],
    ),
  );
  const addItem = () => openDialog((props) => <ItemDialog {...props} />);
  const tableProps = useStatusFilter({
    rows: items,
    options: [{ value: 'low', label: t('materials.lowStock') }],
    listStatuses,
    emptyState: {
      icon: SECTION_ICONS.materials,
      title: t('materials.empty'),
      hint: t('console.materials.emptyHint'),
    },
  });
  return (
    <Page
      title={t('console.sections.materials')}
      actions={
        <>
          <ImportButton type="items" />
          <AddButton label={t('console.materials.add')} onClick={addItem} />
        </>
      }
    >
      <DataTable
        label={t('console.sections.materials')}
        {...tableProps}
        columns={useColumns(createMaterialColumns)}
        listRowActions={useItemActions(openDialog)}
        renderSelectionActions={(ids, clearSelection) => (
          <RemovalButtons collection="items" ids={ids} onClear={clearSelection} />
        )}
      />
      {dialog}
    </Page>
  );
}
