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
import { clearDamage } from '@/domain/custody/damage';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { ErrorCode } from '@/domain/operations/errors';
import { getRejoinedPoolId } from '@/domain/pools/poolRecords';
import { endRepair } from '@/domain/repairs/repairRecords';
import { idSchema, noteSchema } from '@/domain/schemas';
import { copyPoolDayRates } from '@/domain/tools/dayRates';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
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
      clearDamage(context, tool.id, notifier, note);
      // A repair at a shop stays open until the tool is back.
      if (!isAtRepairShop(context, tool)) endRepair(context, tool, 'repaired');
      // A pending line stays open, and its decision sets the status.
      if (tool.status !== 'in_transit') changeCustody(context, tool.id, {});
    }),
});

/** Takes a tool out of service, out of its holder's list and out of its kit. Its history stays. */
export function applyRetirement(context: OperationContext, toolId: string): void {
  changeCustody(context, toolId, {
    status: 'retired',
    holderUserId: null,
    expectedPlaceId: null,
    kitId: null,
  });
  updateRetiredLabel(context, toolId);
}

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
      endRepair(context, tool, 'not_repaired');
      applyRetirement(context, tool.id);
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
      const poolId = getRejoinedPoolId(context, tool.id);
      if (!poolId) copyPoolDayRates(context, context.requireRecord('tools', tool.id));
      changeCustody(context, tool.id, {
        expectedPlaceId,
        poolId,
        // A rental that was returned is on rent again.
        offRentDate: tool.vendorReturn?.offRentDate ?? tool.offRentDate,
        vendorReturn: null,
      });
      recordToolEvent(context, tool.id, 'reinstate', { placeId: expectedPlaceId });
      updateRetiredLabel(context, tool.id);
    });
  },
});
