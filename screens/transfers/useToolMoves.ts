import { useTranslation } from 'react-i18next';

import { toToolLine } from '@/domain/custody/custodyState';
import { getDestinationName } from '@/domain/custody/destinations';
import type { Destination, TransferLine } from '@/domain/custody/types';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster, type ToastMessage } from '@/hooks/interface/useToaster';

/** Submits transfers and check-ins and reports the result. `listedCount` includes tools that could not go. */
export function useToolMoves() {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const [submitTransfer, isTransferring] = useOperation('transferTools');
  const [submitCheckIn, isCheckingIn] = useOperation('checkInTools');
  const [submitCancel] = useOperation('cancelTransferLines');
  const [submitUndo] = useOperation('undoTransferLines');

  function describeResult(
    result: 'sent' | 'moved' | 'checkedIn',
    destination: Destination,
    count: number,
    listedCount: number,
  ): ToastMessage {
    const text = t(`transfers.results.${result}`, { count, name: getDestinationName(view, destination) });
    if (count === listedCount) return { tone: 'success', text };
    return {
      tone: 'warning',
      text: `${text} · ${t('transfers.batch.refused', { count: listedCount - count })}`,
    };
  }

  /** Resolves to the created lines, which are none after a failure. */
  async function sendTools(
    tools: Tool[],
    destination: Destination,
    listedCount = tools.length,
  ): Promise<TransferLine[]> {
    const submission = await submitTransfer({ ...destination, lines: tools.map(toToolLine) });
    if (!submission) return [];
    const lines = submission.listWrittenRecords('transferLines');
    const payload = { lineIds: lines.map((line) => line.id) };
    const isPending = lines.some((line) => line.state === 'pending');
    pushToast({
      ...describeResult(isPending ? 'sent' : 'moved', destination, lines.length, listedCount),
      action: {
        label: t('common.undo'),
        onPress: () =>
          (isPending ? submitCancel : submitUndo)(payload, { successText: t('transfers.results.undone') }),
      },
    });
    return lines;
  }

  /** Resolves to whether the check-in was stored. */
  async function checkInTools(tools: Tool[], placeId: string, listedCount = tools.length): Promise<boolean> {
    const submission = await submitCheckIn({ placeId, lines: tools.map(toToolLine) });
    if (!submission) return false;
    const count = tools.length - submission.outcome.rejectedLines.length;
    pushToast(describeResult('checkedIn', { toType: 'warehouse', toId: placeId }, count, listedCount));
    return true;
  }

  return { sendTools, checkInTools, isSubmitting: isTransferring || isCheckingIn };
}
