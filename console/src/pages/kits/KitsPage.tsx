import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { AddButton, PrintLabelsButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Kit, Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { KitDialog } from './KitDialog';

type KitRow = Kit & { tools: readonly Tool[] };

function listKitRows(view: RecordSource): KitRow[] {
  return view
    .listRecords('kits')
    .map((kit) => ({ ...kit, tools: view.queryRecords('tools', 'kitId', kit.id) }));
}

const createColumns: ColumnFactory<KitRow> = (t) => [
  { header: t('console.fields.name'), getValue: (kit) => kit.name, width: 200 },
  { header: t('console.sections.tools'), getValue: (kit) => kit.tools.length, type: 'number' },
  {
    header: t('console.kits.contents'),
    getValue: (kit) => kit.tools.map((tool) => `${tool.name} (${tool.assetNo})`).join(', '),
    width: 460,
  },
];

export function KitsPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const listRemovalActions = useRemovalActions(openDialog);
  const editKit = (kit?: Kit) => openDialog((props) => <KitDialog kit={kit} {...props} />);
  return (
    <Page
      title={t('console.sections.kits')}
      actions={<AddButton label={t('console.kits.add')} onClick={() => editKit()} />}
    >
      <DataTable
        label={t('console.sections.kits')}
        rows={useRecordSelector(listKitRows)}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.kits,
          title: t('console.kits.empty'),
          hint: t('console.kits.emptyHint'),
        }}
        onOpenRow={editKit}
        listRowActions={(kit) => [
          { label: t('common.edit'), icon: Pencil, onSelect: () => editKit(kit) },
          ...listRemovalActions('kits', [kit.id]),
        ]}
        renderSelectionActions={(ids) => <PrintLabelsButton type="kit" ids={ids} />}
      />
      {dialog}
    </Page>
  );
}
