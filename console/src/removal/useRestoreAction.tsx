import { ArchiveRestore, Split } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { HistoryDialogGate } from '@/console/src/components/HistoryGate';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { canArchiveRecords } from '@/domain/archive/operations';
import { listRestorationPayloads } from '@/domain/archive/removalPayloads';
import type { RemovedRecord } from '@/domain/removal/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';

import { getHistoricalTitle } from './archiveRows';

/** Returns a function that gives the action which brings `entries` back, if the user has one. Merges are undone singly. */
export function useRestoreAction(openDialog: OpenDialog): (entries: RemovedRecord[]) => RowAction | false {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const [canRestore, canSeparate] = [useCanSubmit('restoreRecords'), useCanSubmit('separateTools')];
  const [, , restoreRecords] = useOperation('restoreRecords');
  const [separateTools] = useOperation('separateTools');

  const confirmSeparation = (recordId: string, survivorId: string) =>
    openDialog((props) => (
      <ConfirmDialog
        title={t('console.merge.separateTitle', { name: getHistoricalTitle(view, 'tools', recordId) })}
        message={t('console.merge.separateMessage', { name: getHistoricalTitle(view, 'tools', survivorId) })}
        confirmLabel={t('operations.separateTools')}
        onConfirm={() => separateTools({ recordId }, { successText: t('console.merge.separated') })}
        {...props}
      />
    ));

  async function restoreEntries(entries: RemovedRecord[]): Promise<boolean> {
    const payloads = listRestorationPayloads(
      view,
      entries.map(({ id }) => id),
    );
    return (await restoreRecords(payloads, { successText: t('console.archive.restored') })).length > 0;
  }

  const confirmRestoration = (entries: RemovedRecord[], name: string) =>
    openDialog((props) => (
      <HistoryDialogGate title={t('operations.restoreRecords')} {...props}>
        <ConfirmDialog
          title={t(`console.archive.${entries.length > 1 ? 'restoreSelectionTitle' : 'restoreTitle'}`, {
            name,
          })}
          message={t('console.archive.restoreMessage')}
          confirmLabel={t('operations.restoreRecords')}
          isDestructive={false}
          onConfirm={() => restoreEntries(entries)}
          {...props}
        />
      </HistoryDialogGate>
    ));

  return (allEntries) => {
    const { id: recordId, merge } = allEntries[0] ?? {};
    if (recordId && merge && allEntries.length === 1) {
      const onSelect = () => confirmSeparation(recordId, merge.survivorId);
      return canSeparate && { label: t('operations.separateTools'), icon: Split, onSelect };
    }
    const entries = allEntries.filter((entry) => !entry.merge && canArchiveRecords(user, entry.collection));
    const [entry] = entries;
    if (!entry || !canRestore) return false;
    const onSelect = () => confirmRestoration(entries, getHistoricalTitle(view, entry.collection, entry.id));
    return { label: t('operations.restoreRecords'), icon: ArchiveRestore, onSelect };
  };
}
