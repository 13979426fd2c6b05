import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { ActionButton } from '@/console/src/components/ActionButton';
import { HistoryGate } from '@/console/src/components/HistoryGate';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { defineUserColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { useSelectionDialog } from '@/console/src/tables/useSelectionDialog';
import type { RemovedRecord } from '@/domain/removal/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { formatRecordType, formatRemovalReason, getHistoricalTitle, listArchiveRows } from './archiveRows';
import { useRestoreAction } from './useRestoreAction';

const LATEST_REMOVAL_FIRST = { columnIndex: 3, isDescending: true };

const createColumns: ColumnFactory<RemovedRecord> = (t, view) => [
  {
    header: t('console.fields.name'),
    getValue: ({ collection, id }) => getHistoricalTitle(view, collection, id),
    getLinkTarget: ({ collection, id }) => ({ collection, id }),
    width: 240,
    isWrapped: true,
  },
  { header: t('console.common.type'), getValue: (entry) => formatRecordType(t, entry), width: 110 },
  {
    header: t('console.archive.reason'),
    getValue: (entry) => formatRemovalReason(t, view, entry),
    width: 200,
    isWrapped: true,
  },
  { header: t('console.reports.when'), getValue: (entry) => entry.removedAt, type: 'timestamp', width: 195 },
  defineUserColumn(view, t('console.reports.by'), (entry) => entry.removedByUserId),
];

function RestoreButton({ ids, onClear }: { ids: string[]; onClear(): void }) {
  const view = useRecordView();
  const listEntries = () => ids.flatMap((id) => view.getRecord('removedRecords', id) ?? []);
  const [dialog, openDialog] = useSelectionDialog(() => listEntries().length === ids.length, onClear);
  return (
    <>
      <ActionButton action={useRestoreAction(openDialog)(listEntries())} />
      {dialog}
    </>
  );
}

export function ArchivePage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  const getRestoreAction = useRestoreAction(openDialog);
  const title = t('console.sections.archive');
  return (
    <Page title={title} description={t('console.archive.description')}>
      <HistoryGate>
        <DataTable
          label={title}
          rows={useRecordSelector(listArchiveRows)}
          columns={useColumns(createColumns)}
          initialSortOrder={LATEST_REMOVAL_FIRST}
          emptyState={{
            icon: SECTION_ICONS.archive,
            title: t('console.archive.empty'),
            hint: t('console.archive.emptyHint'),
          }}
          listRowActions={(entry) => [
            getRestoreAction([entry]),
            entry.collection === 'tools' && {
              label: t('console.reports.history.title'),
              icon: History,
              onSelect: () => navigate(`/reports/history?tool=${entry.merge?.survivorId ?? entry.id}`),
            },
          ]}
          renderSelectionActions={(ids, clearSelection) => (
            <RestoreButton ids={ids} onClear={clearSelection} />
          )}
        />
      </HistoryGate>
      {dialog}
    </Page>
  );
}
