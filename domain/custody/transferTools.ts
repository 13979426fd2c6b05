import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type MessageParams } from '@/domain/operations/errors';
import { FIELD_ROLES, hasRole } from '@/domain/roles';
import { idSchema, nullableIdSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getDestinationError, getTransferError, listWaitingDecisions } from './custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  isPoolLine,
  listToolLineReads,
  toolLinesSchema,
} from './custodyState';
import { isLineAnswered, resolveDeferredDecisions } from './deferredDecisions';
import {
  correctDestinationType,
  getDestinationName,
  getReceiverUserId,
  listInboxUserIds,
} from './destinations';
import {
  closeLine,
  getArrivalChanges,
  getDestinationEventFields,
  getTransferTarget,
} from './lineTransitions';
import { getApplicableTerms, getPermittedTerms, LOAN_TERM_FIELDS } from './loanTerms';
import { addSentTool } from './sentTools';
import { ToolNotifier } from './ToolNotifier';
import { BATCH_FIELDS } from './transferParts';
import { createPendingLine, createTransfer } from './transferRecords';
import { DESTINATION_TYPES } from './types';

/** Notifies the receivers of the lines that no deferred decision has already answered. */
function notifyReceivers(
  context: OperationContext,
  lineIds: string[],
  userIds: (string | null)[],
  params: MessageParams,
): void {
  const notifier = new ToolNotifier(context);
  for (const lineId of lineIds) {
    const line = context.requireRecord('transferLines', lineId);
    if (line.state !== 'pending') continue;
    const kind = line.toType === 'warehouse' ? 'return_received' : 'transfer_received';
    const tool = context.requireRecord('tools', line.toolId);
    notifier.addTool(userIds, kind, tool, { target: getTransferTarget(line), params });
  }
  notifier.sendNotifications();
}

/** Transfers tools to a person, van or jobsite, or returns them to a warehouse. */
export const transferTools = defineOperation({
  schema: z.object({
    toType: z.enum(DESTINATION_TYPES),
    toId: idSchema,
    ...LOAN_TERM_FIELDS,
    ...BATCH_FIELDS,
    /** The transfer answers the receiver's request, and fails if that has ended. */
    isRequested: z.boolean().default(false),
    /** The equipment request that the warehouse is fulfilling. */
    equipmentRequestId: nullableIdSchema.default(null),
    lines: toolLinesSchema,
  }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ toType, toId, jobsitePlaceId, lines }) => [
    { collection: toType === 'person' ? 'users' : 'places', id: toId },
    ...toRecordKeys('places', [jobsitePlaceId]),
    ...listToolLineReads(lines),
  ],
  summarizePayload: (destination, reader) => ({ receiverName: getDestinationName(reader, destination) }),
  applyPayload(
    context,
    { lines, jobsitePlaceId, dueDate, batchKey, isRequested, equipmentRequestId, ...seenDestination },
  ) {
    const { user } = context;
    const destination = correctDestinationType(context, seenDestination);
    const destinationError = getDestinationError(context, user, destination);
    if (destinationError) throw new OperationError(destinationError);

    const isReturn = destination.toType === 'warehouse';
    const receiverUserId = getReceiverUserId(context, destination);
    const isAutoAccepted = isReturn ? hasRole(user, 'warehouse') : (receiverUserId ?? user.id) === user.id;
    const inboxUserIds = isAutoAccepted ? [] : listInboxUserIds(context, { ...destination, receiverUserId });
    const params = { destinationName: getDestinationName(context, destination) };
    const transfer = createTransfer(context, destination, batchKey);
    const terms = getApplicableTerms(context, destination, { jobsitePlaceId, dueDate });
    const waitingDecisions = listWaitingDecisions(context, { transferId: transfer.id });

    const lineIds: string[] = [];
    function sendTool(tool: Tool, notifier: ToolNotifier, index: number): void {
      const seenLine = lines[index];
      const line = createPendingLine(context, transfer, tool, index, getPermittedTerms(user, tool, terms));
      const isAnswered = waitingDecisions.some((decision) => isLineAnswered(context, decision, line));
      const isRequestEnded = isRequested && !isAnswered && !tool.requesterIds.includes(destination.toId);
      assertToolCheck(tool, isRequestEnded ? 'tool_request_ended' : null);
      // The tool changed hands by code, so a damage report that overtook this operation applies where it now is.
      const precedesDamage =
        !!seenLine &&
        !isPoolLine(seenLine) &&
        seenLine.custodyOperationId !== tool.custodyOperationId &&
        isAnswered;
      const sentTool = precedesDamage ? { ...tool, isDamaged: false } : tool;
      assertToolCheck(tool, getTransferError(context, user, sentTool, destination));
      const responsibleUserId = getResponsibleUserId(context, tool);
      lineIds.push(line.id);
      if (!isReturn && hasRole(user, 'warehouse')) addSentTool(context, line, equipmentRequestId);
      if (isAutoAccepted) {
        closeLine(context, line, 'accepted');
        changeCustody(context, tool.id, getArrivalChanges(tool, line, context.occurredAt));
      } else {
        changeCustody(context, tool.id, { pendingLineId: line.id });
      }
      recordToolEvent(context, tool.id, isReturn ? 'return' : 'transfer', {
        placeId: line.jobsitePlaceId,
        dueDate: line.dueDate,
        ...getDestinationEventFields(destination),
      });
      if (!inboxUserIds.includes(responsibleUserId))
        notifier.addTool([responsibleUserId], 'tool_moved', tool, {
          target: getTransferTarget(line),
          params,
        });
    }
    const outcome = applyToolLines(context, lines, sendTool, {
      excludesNewDamage: !isReturn,
      listShortfallUserIds: () => inboxUserIds,
    });
    resolveDeferredDecisions(context, waitingDecisions, lineIds);
    notifyReceivers(context, lineIds, inboxUserIds, params);
    // A rejected operation writes nothing, but the receiver must learn that their decision has ended. The
    // sender still sees every failure in `rejectedLines`.
    return waitingDecisions.length > 0 ? { rejectedLines: outcome.rejectedLines } : outcome;
  },
});
