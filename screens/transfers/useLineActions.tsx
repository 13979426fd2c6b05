import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { LineGroup } from '@/domain/custody/lineSelection';
import { splitLineSelections } from '@/domain/custody/transferParts';
import type { TransferLine } from '@/domain/custody/types';
import type { RecordReader } from '@/domain/records/types';
import { listLineTools } from '@/domain/warnings/handoverWarnings';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useUnitCountQuestion } from '@/screens/pools/useUnitCountQuestion';
import { useWarningConfirmation } from '@/screens/warnings/useWarningConfirmation';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { RejectSheet } from './RejectSheet';

function areLinesPending(lines: readonly TransferLine[], reader: RecordReader): boolean {
  return lines.every(({ id }) => reader.getRecord('transferLines', id)?.state === 'pending');
}

/**
 * The decisions on transfer lines, with their questions and confirmations. Render `actionSheets`, or
 * `warningSheet` to only accept.
 */
export function useLineActions() {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushResultToast = useResultToaster();
  const [, , submitAccept] = useOperation('acceptTransferLines');
  const [, , submitReject] = useOperation('rejectTransferLines');
  const [, , submitCancel] = useOperation('cancelTransferLines');
  const [, , submitUndo] = useOperation('undoTransferLines');
  const [linesToReject, setLinesToReject] = useSheetSubject(areLinesPending);
  const [linesToCancel, setLinesToCancel] = useSheetSubject(areLinesPending);
  const { askUnitCount, unitCountSheet } = useUnitCountQuestion();
  const { confirmWarnings, warningSheet } = useWarningConfirmation('accept');

  async function submitAcceptance(lines: readonly TransferLine[], onStored?: () => void): Promise<void> {
    const submissions = await submitAccept(splitLineSelections(lines));
    if (submissions.length === 0) return;
    const count = submissions.flatMap((submission) => submission.listWrittenRecords('transferLines')).length;
    pushResultToast(submissions, { tone: 'success', text: t('transfers.results.accepted', { count }) });
    onStored?.();
  }

  /** `onStored` runs once the decision is stored on this device. */
  function acceptLines(lines: readonly TransferLine[], onStored?: () => void) {
    return confirmWarnings(listLineTools(view, lines), () => submitAcceptance(lines, onStored));
  }

  function undoLines(lines: readonly TransferLine[]) {
    return submitUndo(splitLineSelections(lines), { successText: t('transfers.results.undone') });
  }

  const handlers = {
    accept: acceptLines,
    reject: setLinesToReject,
    cancel: setLinesToCancel,
    undo: undoLines,
  };

  /** Acts on one row of a transfer. For a pool it first asks how many. */
  function decideRow(action: keyof typeof handlers, { line, lines }: LineGroup) {
    const onConfirm = (quantity: number) => handlers[action](lines.slice(0, quantity));
    return askUnitCount({ poolId: line.poolId, maximum: lines.length, action, onConfirm });
  }

  const actionSheets = (
    <>
      {unitCountSheet}
      {warningSheet}
      {linesToReject && (
        <RejectSheet
          toolIds={linesToReject.map((line) => line.toolId)}
          onReject={async (reason, options) => {
            const payloads = splitLineSelections(linesToReject).map((part) => ({ ...part, ...reason }));
            return (await submitReject(payloads, options))[0] ?? null;
          }}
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
            submitCancel(splitLineSelections(linesToCancel), {
              successText: t('transfers.results.cancelled'),
            })
          }
          onClose={() => setLinesToCancel(null)}
        />
      )}
    </>
  );

  return {
    actionSheets,
    warningSheet,
    acceptLines,
    startRejection: setLinesToReject,
    startCancellation: setLinesToCancel,
    undoLines,
    decideRow,
  };
}
