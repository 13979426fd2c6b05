import { z } from 'zod';

import { listUserIdsWithRole } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { FIELD_ROLES, hasRole } from '@/domain/people/roles';
import { idSchema } from '@/domain/schemas';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getDestinationError, getResponsibleUserId, getTransferError } from './custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  listToolLineReads,
  toolLinesSchema,
} from './custodyState';
import { getDestinationName, getReceiverUserId } from './destinations';
import {
  closeLine,
  getArrivalChanges,
  getDestinationEventFields,
  getTransferTarget,
} from './lineTransitions';
import { DESTINATION_TYPES, type Transfer, type TransferLine } from './types';

function createPendingLine(
  context: OperationContext,
  transfer: Transfer,
  receiverUserId: string | null,
  tool: Tool,
  index: number,
): TransferLine {
  const { id: transferId, ...transferFields } = transfer;
  return context.createRecord(
    'transferLines',
    {
      ...transferFields,
      transferId,
      toolId: tool.id,
      receiverUserId,
      state: 'pending',
      reasonCode: null,
      reason: null,
      decidedAt: null,
      decidedByUserId: null,
      remindedAt: null,
      previousStatus: tool.status,
      previousHolderUserId: tool.holderUserId,
      previousExpectedPlaceId: tool.expectedPlaceId,
    },
    index,
  );
}

/** Transfers tools to a person, van or jobsite, or returns them to a warehouse. */
export const transferTools = defineOperation({
  schema: z.object({ toType: z.enum(DESTINATION_TYPES), toId: idSchema, lines: toolLinesSchema }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ toType, toId, lines }) => [
    { collection: toType === 'person' ? 'users' : 'places', id: toId },
    ...listToolLineReads(lines),
  ],
  applyPayload(context, { lines, ...destination }) {
    const { user } = context;
    const destinationError = getDestinationError(context, user, destination);
    if (destinationError) throw new OperationError(destinationError);

    const isReturn = destination.toType === 'warehouse';
    const receiverUserId = getReceiverUserId(context, destination);
    const isAcceptedAtOnce = isReturn ? hasRole(user, 'warehouse') : (receiverUserId ?? user.id) === user.id;
    const inboxUserIds =
      isReturn && !isAcceptedAtOnce ? listUserIdsWithRole(context, 'warehouse') : [receiverUserId];
    const params = { destinationName: getDestinationName(context, destination) };
    const transfer = context.createRecord('transfers', {
      ...destination,
      fromUserId: user.id,
      createdAt: context.now,
      clientId: context.clientId,
    });

    return applyToolLines(context, lines, (tool, notifier, index) => {
      assertToolCheck(tool, getTransferError(context, user, tool, destination));
      const responsibleUserId = getResponsibleUserId(context, tool);
      const line = createPendingLine(context, transfer, receiverUserId, tool, index);
      const options = { target: getTransferTarget(line), params };
      recordToolEvent(
        context,
        tool.id,
        isReturn ? 'return' : 'transfer',
        getDestinationEventFields(destination),
      );
      if (isAcceptedAtOnce) {
        closeLine(context, line, 'accepted');
        changeCustody(context, tool.id, getArrivalChanges(tool, destination, context.occurredAt));
      } else {
        changeCustody(context, tool.id, { status: 'in_transit', pendingLineId: line.id });
        notifier.addTool(inboxUserIds, isReturn ? 'return_received' : 'transfer_received', tool, options);
      }
      if (!inboxUserIds.includes(responsibleUserId))
        notifier.addTool([responsibleUserId], 'tool_moved', tool, options);
    });
  },
});
