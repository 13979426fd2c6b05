import { union, without } from 'es-toolkit';

import type { OperationContext } from '@/domain/operations/context';

import type { TransferLine } from './types';

/** Keeps a request within the size of a document. */
const MAX_SENT_TOOL_COUNT = 5000;

// An equipment request lists its tools itself, because it can stay on phones longer than their transfer lines.

/** Records that the tool of `line` goes out for a request. One that is unknown does not fail the transfer. */
export function addSentTool(context: OperationContext, line: TransferLine, requestId: string | null): void {
  const request = context.getRecord('equipmentRequests', requestId);
  if (!request) return;
  context.updateRecord('transferLines', line.id, { equipmentRequestId: request.id });
  const sentToolIds = union(request.sentToolIds, [line.toolId]).slice(0, MAX_SENT_TOOL_COUNT);
  context.updateRecord('equipmentRequests', request.id, { sentToolIds });
}

export function removeSentTool(
  context: OperationContext,
  { equipmentRequestId, toolId }: TransferLine,
): void {
  const request = context.getRecord('equipmentRequests', equipmentRequestId);
  if (request)
    context.updateRecord('equipmentRequests', request.id, {
      sentToolIds: without(request.sentToolIds, toolId),
    });
}
