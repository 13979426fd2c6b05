import { MapPin } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintLabelsButton } from '@/console/src/components/actionButtons';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RemovalButtons } from '@/console/src/removal/RemovalButtons';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { definePlaceColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { Bin, Item } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { BinDialog } from './BinDialog';

type BinRow = Bin & { item: Item };

const createColumns: ColumnFactory<BinRow> = (t, view) => [
  {
    header: t('materials.item'),
    getValue: (bin) => bin.item.name,
    getLinkTarget: (bin) => ({ collection: 'items', id: bin.itemId }),
    width: 230,
  },
  { header: t('console.fields.sku'), getValue: (bin) => bin.item.sku, width: 120 },
  definePlaceColumn(view, t('console.fields.placeName'), (bin) => bin.placeId, { width: 220 }),
  { header: t('console.fields.quantity'), getValue: (bin) => bin.balance, type: 'number', width: 100 },
  { header: t('console.fields.unit'), getValue: (bin) => bin.item.unit, width: 80 },
  { header: t('console.fields.qrCode'), getValue: (bin) => bin.qrCode, isHidden: true },
];

export function BinTable({ label, bins }: { label: string; bins: readonly Bin[] }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const listRemovalActions = useRemovalActions(openDialog);
  const rows = useRecordSelector(
    useCallback(
      (view) =>
        bins.flatMap((bin) => {
          const item = view.getRecord('items', bin.itemId);
          return item ? { ...bin, item } : [];
        }),
      [bins],
    ),
  );
  return (
    <>
      <DataTable
        label={label}
        rows={rows}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.bins,
          title: t('console.bins.empty'),
          hint: t('console.bins.emptyHint'),
        }}
        listRowActions={(bin) => [
          {
            label: t('console.bins.edit'),
            icon: MapPin,
            onSelect: () => openDialog((props) => <BinDialog bin={bin} {...props} />),
          },
          ...listRemovalActions('bins', [bin.id]),
        ]}
        renderSelectionActions={(ids, clearSelection) => (
          <>
            <RemovalButtons collection="bins" ids={ids} onClear={clearSelection} />
            <PrintLabelsButton type="bin" ids={ids} />
          </>
        )}
      />
      {dialog}
    </>
  );
}
