import { z } from 'zod';

import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { idSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getDestinationError, getUnusableToolError } from './custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  isPoolLine,
  listToolLineReads,
  toolLinesSchema,
} from './custodyState';
import { getDestinationName } from './destinations';
import { cancelPendingLine, closeLine, getArrivalChanges, getTransferTarget } from './lineTransitions';
import type { ToolNotifier } from './ToolNotifier';
import { BATCH_FIELDS } from './transferParts';
import { createPendingLine, createTransfer } from './transferRecords';
import type { Destination } from './types';

/**
 * Moves tools straight into a warehouse or one of its areas, whoever has them. Each tool that moves gets an accepted
 * line, which `undoTransferLines` reverses.
 */
export const checkInTools = defineOperation({
  schema: z.object({ placeId: idSchema, ...BATCH_FIELDS, lines: toolLinesSchema }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ placeId, lines }) => [...toRecordKeys('places', [placeId]), ...listToolLineReads(lines)],
  summarizePayload: ({ placeId }, reader) => ({ receiverName: getPlaceLabel(reader, placeId) }),
  applyPayload(context, { placeId, batchKey, lines }) {
    const destination: Destination = { toType: 'warehouse', toId: placeId };
    const destinationError = getDestinationError(context, context.user, destination);
    if (destinationError) throw new OperationError(destinationError);
    const params = { destinationName: getDestinationName(context, destination) };

    function checkInTool(tool: Tool, notifier: ToolNotifier, index: number): void {
      assertToolCheck(tool, getUnusableToolError(tool));
      const responsibleUserId = getResponsibleUserId(context, tool);
      const pendingLine = context.getRecord('transferLines', tool.pendingLineId);
      const returnLine = pendingLine?.toType === 'warehouse' ? pendingLine : null;
      if (returnLine) {
        closeLine(context, returnLine, 'accepted');
        notifier.addTool([returnLine.fromUserId], 'transfer_accepted', tool, {
          target: getTransferTarget(returnLine),
        });
      } else {
        cancelPendingLine(context, tool, notifier);
      }
      if (responsibleUserId !== returnLine?.fromUserId)
        notifier.addTool([responsibleUserId], 'tool_moved', tool, { params });
      if (tool.holderUserId || tool.expectedPlaceId !== placeId) {
        const line = createPendingLine(context, createTransfer(context, destination, batchKey), tool, index);
        closeLine(context, line, 'accepted');
      }
      changeCustody(context, tool.id, getArrivalChanges(tool, destination, context.occurredAt));
      recordToolEvent(context, tool.id, 'check_in', { placeId });
    }
    return applyToolLines(context, lines, checkInTool, {
      // The units at the counter are those that their holder is returning, whether or not the user saw that return.
      isPreferred: (unit) => context.getRecord('transferLines', unit.pendingLineId)?.toType === 'warehouse',
      listShortfallUserIds: (poolId) =>
        lines.flatMap((line) => (isPoolLine(line) && line.poolId === poolId ? line.source.userId : [])),
    });
  },
});
