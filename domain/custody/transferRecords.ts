import type { OperationContext } from '@/domain/operations/context';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import type { Tool } from '@/domain/tools/types';

import { getReceiverUserId } from './destinations';
import { NO_LOAN_TERMS } from './loanTerms';
import type { Destination, LoanTerms, Transfer, TransferLine } from './types';

/** Writes the operation's one transfer. A repeated call writes the same record. */
export function createTransfer(
  context: OperationContext,
  destination: Destination,
  batchKey: string | null,
): Transfer {
  const { user, now, clientId } = context;
  return context.createRecord(
    'transfers',
    { ...destination, fromUserId: user.id, createdAt: now, clientId, batchKey },
    0,
  );
}

/** The line keeps the present custody of `tool`, which a rejection, a cancellation or an undo restores. */
export function createPendingLine(
  context: OperationContext,
  transfer: Transfer,
  tool: Tool,
  index: number,
  terms: LoanTerms = NO_LOAN_TERMS,
): TransferLine {
  const { id: transferId, ...transferFields } = transfer;
  return context.createRecord(
    'transferLines',
    {
      ...transferFields,
      ...terms,
      transferId,
      toolId: tool.id,
      poolId: tool.poolId,
      receiverUserId: getReceiverUserId(context, transfer),
      state: 'pending',
      reasonCode: null,
      reason: null,
      decidedAt: null,
      decidedByUserId: null,
      remindedAt: null,
      equipmentRequestId: null,
      previousDueDate: tool.dueDate,
      previousStatus: tool.status,
      previousHolderUserId: tool.holderUserId,
      previousExpectedPlaceId: tool.expectedPlaceId,
      previousMovedAt: getMovedAt(tool),
    },
    index,
  );
}
