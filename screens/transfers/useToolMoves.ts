import { useTranslation } from 'react-i18next';

import { toToolLine } from '@/domain/custody/custodyState';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination, LoanTerms } from '@/domain/custody/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import type { Submission } from '@/sync/Submitter';

import { useHandoverOffer } from './useHandoverOffer';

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
  const [submitTransfer, isTransferring] = useOperation('transferTools');
  const [submitCheckIn, isCheckingIn] = useOperation('checkInTools');
  const [submitCancel] = useOperation('cancelTransferLines');
  const [submitUndo] = useOperation('undoTransferLines');

  function reportResult(
    submission: Submission,
    acceptedResult: 'moved' | 'checkedIn',
    destination: Destination,
    tools: Tool[],
  ): void {
    const lines = submission
      .listWrittenRecords('transferLines')
      .filter((line) => line.clientId === submission.clientId);
    const isPending = lines.some((line) => line.state === 'pending');
    const count = tools.length - submission.outcome.rejectedLines.length;
    const skippedCount = (listedCount ?? tools.length) - count;
    const suffix = skippedCount > 0 ? ` · ${t('transfers.batch.refused', { count: skippedCount })}` : '';
    const params = { count, name: getDestinationName(view, destination) };
    const undoLines = () =>
      (isPending ? submitCancel : submitUndo)(
        { lineIds: lines.map((line) => line.id) },
        { successText: t('transfers.results.undone') },
      );
    onStored?.();
    pushResultToast(submission, {
      tone: skippedCount > 0 ? 'warning' : 'success',
      text: t(`transfers.results.${isPending ? 'sent' : acceptedResult}`, params) + suffix,
      localText: t('transfers.results.addressed', params) + suffix,
      action: lines.length > 0 ? { label: t('common.undo'), onPress: undoLines } : undefined,
    });
    if (isPending) void offerHandoverCode(submission);
  }

  async function sendTools(tools: Tool[], destination: Destination & Partial<LoanTerms>): Promise<void> {
    const submission = await submitTransfer({ ...destination, lines: tools.map(toToolLine) });
    if (submission) reportResult(submission, 'moved', destination, tools);
  }

  async function checkInTools(tools: Tool[], placeId: string): Promise<void> {
    const submission = await submitCheckIn({ placeId, lines: tools.map(toToolLine) });
    if (submission) reportResult(submission, 'checkedIn', { toType: 'warehouse', toId: placeId }, tools);
  }

  return { sendTools, checkInTools, isSubmitting: isTransferring || isCheckingIn };
}
