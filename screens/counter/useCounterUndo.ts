import { partition, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { toToolLines } from '@/domain/custody/custodyState';
import { groupLinesByTransfer } from '@/domain/custody/inbox';
import { toLineSelection } from '@/domain/custody/lineSelection';
import type { TransferLine } from '@/domain/custody/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import type { Submission } from '@/sync/Submitter';

/** Returns a function that reverses both directions of a confirmed list. */
export function useCounterUndo(): (submissions: Submission[]) => Promise<void> {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushResultToast = useResultToaster();
  const [submitCancel] = useOperation('cancelTransferLines');
  const [submitUndo] = useOperation('undoTransferLines');
  const [submitTransfer] = useOperation('transferTools');

  /** A cancelled line cannot be reopened, so its tool is sent again unless another operation has moved it. */
  function resendLines(cancelledLines: TransferLine[], clientIds: (string | undefined)[]) {
    return groupLinesByTransfer(cancelledLines).flatMap(({ lines }) => {
      const tools = lines
        .flatMap((line) => view.getRecord('tools', line.toolId) ?? [])
        .filter((tool) => clientIds.includes(tool.custodyOperationId));
      if (!lines[0] || tools.length === 0) return [];
      const destination = pick(lines[0], ['toType', 'toId', 'jobsitePlaceId', 'dueDate']);
      return submitTransfer({ ...destination, lines: toToolLines(tools) });
    });
  }

  return async (submissions) => {
    const [createdLines, closedLines] = partition(
      submissions.flatMap((submission) => submission.listWrittenRecords('transferLines')),
      (line) => submissions.some(({ clientId }) => clientId === line.clientId),
    );
    const [pendingLines, acceptedLines] = partition(createdLines, (line) => line.state === 'pending');
    const reversals = await Promise.all([
      ...(pendingLines.length > 0 ? [submitCancel(toLineSelection(pendingLines))] : []),
      ...(acceptedLines.length > 0 ? [submitUndo(toLineSelection(acceptedLines))] : []),
    ]);
    const resentTransfers = await Promise.all(
      resendLines(
        closedLines.filter((line) => line.state === 'cancelled'),
        [...submissions, ...reversals].map((submission) => submission?.clientId),
      ),
    );
    const results = [...reversals, ...resentTransfers];
    if (results.every((result) => result !== null))
      pushResultToast(results, {
        tone: 'success',
        text: t('transfers.results.undone'),
        localText: t('transfers.results.undone'),
      });
  };
}
