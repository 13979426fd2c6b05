import { z } from 'zod';

import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  createConflictError,
  custodyLineSchema,
  isPoolLine,
  listToolLineReads,
  toolLineSchema,
} from '@/domain/custody/custodyState';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { ErrorCode } from '@/domain/operations/errors';
import { getRejoinedPoolId } from '@/domain/pools/poolRecords';
import { idSchema, noteSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import { trackCustody } from '@/domain/tools/trackCustody';
import type { Tool } from '@/domain/tools/types';

export const lifecycleNoteSchema = z.object({ note: noteSchema });

export function getRepairError(tool: Tool): ErrorCode | null {
  return getUnusableToolError(tool) ?? (tool.isDamaged ? null : 'tool_not_damaged');
}

export function getRetireError(tool: Tool): ErrorCode | null {
  if (tool.status === 'in_transit') return 'already_in_transit';
  return tool.status === 'retired' ? 'tool_retired' : null;
}

export const markRepaired = defineOperation({
  schema: lifecycleNoteSchema.extend({ seenReportCount: z.int().min(0).optional() }).and(custodyLineSchema),
  roles: ['warehouse'],
  listReads: (line) => listToolLineReads([line]),
  applyPayload: (context, { note, seenReportCount = Infinity, ...line }) =>
    applyToolLines(context, [line], (tool, notifier) => {
      // A repair must not clear a further report that its author has not seen.
      if (
        !isPoolLine(line) &&
        (tool.custodyOperationId !== line.custodyOperationId || tool.damageReportCount > seenReportCount)
      )
        throw createConflictError(context, tool);
      assertToolCheck(tool, getRepairError(tool));
      recordToolEvent(context, tool.id, 'repaired', { note });
      const changes = { isDamaged: false, damageReporterIds: [] };
      // A pending line stays open, and its decision sets the status.
      if (tool.status === 'in_transit') {
        context.updateRecord('tools', tool.id, changes);
        trackCustody(context, tool);
      } else {
        changeCustody(context, tool.id, changes);
      }
      notifier.addTool(
        [...tool.damageReporterIds, getResponsibleUserId(context, tool)],
        'tool_repaired',
        tool,
        {
          params: { note: note ?? '' },
        },
      );
    }),
});

/** Takes a tool out of service, out of its holder's list and out of its kit. Its history stays. */
export const retireTool = defineOperation({
  schema: lifecycleNoteSchema.and(custodyLineSchema),
  roles: ['warehouse'],
  listReads: (line) => listToolLineReads([line]),
  applyPayload: (context, { note, ...line }) =>
    applyToolLines(context, [line], (tool, notifier) => {
      assertToolCheck(tool, getRetireError(tool));
      notifier.addTool([getResponsibleUserId(context, tool)], 'tool_retired', tool, {
        params: { note: note ?? '' },
      });
      recordToolEvent(context, tool.id, 'retire', { note });
      changeCustody(context, tool.id, {
        status: 'retired',
        holderUserId: null,
        expectedPlaceId: null,
        kitId: null,
      });
      updateRetiredLabel(context, tool.id);
    }),
});

export const reinstateTool = defineOperation({
  schema: toolLineSchema.extend({ placeId: idSchema.nullish() }),
  roles: ['warehouse'],
  listReads: ({ placeId, ...line }) => [...listToolLineReads([line]), ...toRecordKeys('places', [placeId])],
  applyPayload(context, { placeId, ...line }) {
    const expectedPlaceId = placeId ? context.requireRecord('places', placeId).id : null;
    return applyToolLines(context, [line], (tool) => {
      assertToolCheck(tool, tool.status === 'retired' ? null : 'tool_not_retired');
      changeCustody(context, tool.id, { expectedPlaceId, poolId: getRejoinedPoolId(context, tool.id) });
      recordToolEvent(context, tool.id, 'reinstate', { placeId: expectedPlaceId });
      updateRetiredLabel(context, tool.id);
    });
  },
});
