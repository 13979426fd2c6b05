import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import type { TransferLine } from '@/domain/custody/types';
import type { RecordReader } from '@/domain/records/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { RejectSheet } from './RejectSheet';

function toPayload(lines: readonly TransferLine[]) {
  return { lineIds: lines.map((line) => line.id) };
}

function areLinesPending(lines: readonly TransferLine[], reader: RecordReader): boolean {
  return lines.every(({ id }) => reader.getRecord('transferLines', id)?.state === 'pending');
}

/** The decisions on transfer lines, with their questions and confirmations. Render `actionSheets`. */
export function useLineActions() {
  const { t } = useTranslation();
  const pushResultToast = useResultToaster();
  const [submitAccept] = useOperation('acceptTransferLines');
  const [submitReject] = useOperation('rejectTransferLines');
  const [submitCancel] = useOperation('cancelTransferLines');
  const [submitUndo] = useOperation('undoTransferLines');
  const [linesToReject, setLinesToReject] = useSheetSubject(areLinesPending);
  const [linesToCancel, setLinesToCancel] = useSheetSubject(areLinesPending);

  /** Resolves to whether the decision was stored. An inbox can hold more lines than one operation takes. */
  async function acceptLines(lines: readonly TransferLine[]): Promise<boolean> {
    let count = 0;
    let submission = null;
    for (const lineChunk of chunk(lines, MAX_TRANSFER_LINE_COUNT)) {
      submission = await submitAccept(toPayload(lineChunk));
      if (!submission) return false;
      count += lineChunk.length - submission.outcome.rejectedLines.length;
    }
    if (submission)
      pushResultToast(submission, { tone: 'success', text: t('transfers.results.accepted', { count }) });
    return true;
  }

  const actionSheets = (
    <>
      {linesToReject && (
        <RejectSheet
          toolIds={linesToReject.map((line) => line.toolId)}
          onReject={(reason, options) => submitReject({ ...toPayload(linesToReject), ...reason }, options)}
          onClose={() => setLinesToReject(null)}
        />
      )}
      {linesToCancel && (
        <ConfirmSheet
          icon={CUSTODY_ACTION_ICONS.cancel}
          tone="danger"
          title={t('transfers.cancelTitle')}
          message={t('transfers.cancelMessage', { count: linesToCancel.length })}
          confirmLabel={t('transfers.actions.cancel')}
          cancelLabel={t('transfers.keepTransfer')}
          isDestructive
          onConfirm={() =>
            submitCancel(toPayload(linesToCancel), { successText: t('transfers.results.cancelled') })
          }
          onClose={() => setLinesToCancel(null)}
        />
      )}
    </>
  );

  return {
    actionSheets,
    acceptLines,
    startRejection: setLinesToReject,
    startCancellation: setLinesToCancel,
    undoLines: (lines: readonly TransferLine[]) =>
      submitUndo(toPayload(lines), { successText: t('transfers.results.undone') }),
  };
}
