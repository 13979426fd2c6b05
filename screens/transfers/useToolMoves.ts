import { useTranslation } from 'react-i18next';

import { getDestinationName } from '@/domain/custody/destinations';
import { splitLineSelections } from '@/domain/custody/transferParts';
import type { Destination } from '@/domain/custody/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import type { Submission } from '@/sync/Submitter';

import { useHandoverOffer } from './useHandoverOffer';
import { useMoveSubmission, type TransferFields } from './useMoveSubmission';

interface MoveOptions {
  /** Includes the listed tools that could not go. */
  listedCount?: number;
  /** Runs once the change is stored on this device. */
  onStored?(): void;
}

/** Submits transfers and check-ins, and reports the result with Undo. */
export function useToolMoves({ listedCount, onStored }: MoveOptions = {}) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushResultToast = useResultToaster();
  const offerHandoverCode = useHandoverOffer();
  const { submitTransfer, submitCheckIn, isSubmitting } = useMoveSubmission();
  const [, , submitCancel] = useOperation('cancelTransferLines');
  const [, , submitUndo] = useOperation('undoTransferLines');

  function reportResult(
    submissions: Submission[],
    acceptedResult: 'moved' | 'checkedIn',
    destination: Destination,
    tools: Tool[],
  ): void {
    const lastSubmission = submissions.at(-1);
    if (!lastSubmission) return;
    const lines = submissions.flatMap((submission) =>
      submission.listWrittenRecords('transferLines').filter((line) => line.clientId === submission.clientId),
    );
    const isPending = lines.some((line) => line.state === 'pending');
    const count = submissions.flatMap((submission) => submission.listWrittenRecords('tools')).length;
    const skippedCount = (listedCount ?? tools.length) - count;
    const suffix = skippedCount > 0 ? ` · ${t('transfers.batch.refused', { count: skippedCount })}` : '';
    const params = { count, name: getDestinationName(view, destination) };
    const undoLines = () =>
      (isPending ? submitCancel : submitUndo)(splitLineSelections(lines), {
        successText: t('transfers.results.undone'),
      });
    onStored?.();
    pushResultToast(submissions, {
      tone: skippedCount > 0 ? 'warning' : 'success',
      text: t(`transfers.results.${isPending ? 'sent' : acceptedResult}`, params) + suffix,
      localText: t('transfers.results.addressed', params) + suffix,
      action: lines.length > 0 ? { label: t('common.undo'), onPress: undoLines } : undefined,
    });
    if (isPending) void offerHandoverCode(lastSubmission);
  }

  async function sendTools(tools: Tool[], fields: TransferFields): Promise<void> {
    reportResult(await submitTransfer(tools, fields), 'moved', fields, tools);
  }

  async function checkInTools(tools: Tool[], placeId: string): Promise<void> {
    reportResult(
      await submitCheckIn(tools, placeId),
      'checkedIn',
      { toType: 'warehouse', toId: placeId },
      tools,
    );
  }

  return { sendTools, checkInTools, isSubmitting };
}
