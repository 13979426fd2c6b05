import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/console/src/components/ActionButton';
import { Notice } from '@/console/src/components/Notice';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';

import { formatRemovalReason, getHistoricalTitle } from './archiveRows';
import { useRestoreAction } from './useRestoreAction';

/** Says what became of the record `id` if it has been removed, and offers to bring it back. */
export function RemovedRecordNotice({ id }: { id: string | undefined }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const entry = useRecord('removedRecords', id);
  const [dialog, openDialog] = useDialog();
  const getRestoreAction = useRestoreAction(openDialog);
  if (!entry) return null;
  const name = getHistoricalTitle(view, entry.collection, entry.id);
  return (
    <>
      <Notice
        tone="info"
        text={t('console.archive.removedNotice', { name, reason: formatRemovalReason(t, view, entry) })}
        action={<ActionButton action={getRestoreAction([entry])} />}
      />
      {dialog}
    </>
  );
}
