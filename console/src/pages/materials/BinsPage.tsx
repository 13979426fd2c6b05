import { useTranslation } from 'react-i18next';

import { AddButton, PrintLabelsButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RemovalButtons } from '@/console/src/removal/RemovalButtons';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { Bin, Item } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { BinDialog } from './BinDialog';

type BinRow = Bin & { item: Item };

function listBinRows(view: RecordSource): BinRow[] {
  return view
    .listRecords('items')
    .flatMap((item) => view.queryRecords('bins', 'itemId', item.id).map((bin) => ({ ...bin, item })));
}

const createColumns: ColumnFactory<BinRow> = (t, view) => [
  { header: t('materials.item'), getValue: (bin) => bin.item.name, width: 240 },
  { header: t('console.fields.sku'), getValue: (bin) => bin.item.sku },
  { header: t('console.fields.placeName'), getValue: (bin) => getPlaceLabel(view, bin.placeId), width: 220 },
  { header: t('console.fields.quantity'), getValue: (bin) => bin.balance, isNumeric: true, width: 110 },
  { header: t('console.fields.unit'), getValue: (bin) => bin.item.unit, width: 90 },
  { header: t('console.fields.qrCode'), getValue: (bin) => bin.qrCode, isHidden: true },
];

export function BinsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const listRemovalActions = useRemovalActions(openDialog);
  const editBin = (bin?: Bin) => openDialog((props) => <BinDialog bin={bin} {...props} />);
  return (
    <Page
      title={t('console.sections.bins')}
      actions={<AddButton label={t('console.bins.add')} onClick={() => editBin()} />}
    >
      <DataTable
        label={t('console.sections.bins')}
        rows={useRecordSelector(listBinRows)}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.bins,
          title: t('console.bins.empty'),
          hint: t('console.bins.emptyHint'),
        }}
        onOpenRow={editBin}
        listRowActions={(bin) => listRemovalActions('bins', [bin.id])}
        renderSelectionActions={(ids) => (
          <>
            <RemovalButtons collection="bins" ids={ids} />
            <PrintLabelsButton type="bin" ids={ids} />
          </>
        )}
      />
      {dialog}
    </Page>
  );
}
