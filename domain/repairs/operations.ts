import { z } from 'zod';

import { getDestinationError, getUnusableToolError } from '@/domain/custody/custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  listToolLineReads,
  toolLineSchema,
} from '@/domain/custody/custodyState';
import { clearDamage, markDamaged, notifyOfDamage } from '@/domain/custody/damage';
import { getArrivalChanges } from '@/domain/custody/lineTransitions';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import type { Destination } from '@/domain/custody/types';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { isRepairShop } from '@/domain/places/repairShops';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { getRestorableCustody, toCustodySnapshot } from '@/domain/tools/custodySnapshot';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isUnretired, recordToolEvent } from '@/domain/tools/toolRecords';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import {
  repairCompletionFormSchema,
  repairCostSchema,
  repairEditFormSchema,
  shopSendFormSchema,
} from './repairFields';
import { endRepair, getShopSendError, listToolRepairs } from './repairRecords';

const openRepairSchema = z.object({ toolId: idSchema, repairId: idSchema });
type OpenRepairKey = z.output<typeof openRepairSchema>;

function listOpenRepairReads({ toolId, repairId }: OpenRepairKey) {
  return [...toRecordKeys('tools', [toolId]), ...toRecordKeys('repairs', [repairId])];
}

function requireOpenRepair(context: OperationContext, { toolId, repairId }: OpenRepairKey) {
  const tool = context.requireRecord('tools', toolId);
  assertToolCheck(tool, tool.repairId === repairId ? getUnusableToolError(tool) : 'repair_ended');
  return { tool, repair: context.requireRecord('repairs', repairId) };
}

/** A tool can go to a shop without a damage report, but must not go back into use when the shop has not repaired it. */
function reportUnrepaired(context: OperationContext, tool: Tool, notifier: ToolNotifier): void {
  if (tool.isDamaged || !isUnretired(tool)) return;
  markDamaged(context, tool.id, [context.user.id]);
  notifyOfDamage(
    context,
    recordToolEvent(context, tool.id, 'damaged', { reasonCode: 'not_repaired' }),
    notifier,
  );
}

/** Moves a tool to a repair shop, whoever has it. Its due date becomes the date on which it is expected back. */
const sendToRepairShop = defineOperation({
  schema: shopSendFormSchema.extend(toolLineSchema.shape),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: (payload) => [...listToolLineReads([payload]), ...toRecordKeys('places', [payload.shopId])],
  summarizePayload: ({ shopId }, reader) => ({ receiverName: getPlaceLabel(reader, shopId) }),
  applyPayload(context, { toolId, custodyOperationId, dueDate, ...fields }) {
    const { shopId } = fields;
    assertFreeTextAllowed(context, fields.ticketNumber ?? fields.note);
    if (!isRepairShop(context, shopId)) throw new OperationError('invalid_destination');
    return applyToolLines(context, [{ toolId, custodyOperationId }], (_tool, notifier) => {
      // The line's tool has no `poolId`.
      const tool = context.requireRecord('tools', toolId);
      assertToolCheck(tool, getShopSendError(context, tool));
      endRepair(context, tool, null);
      const { id: repairId } = context.createRecord('repairs', {
        ...fields,
        toolId,
        sentAt: context.occurredAt,
        wasDamaged: tool.isDamaged,
        previousCustody: toCustodySnapshot(tool),
        endedAt: null,
        outcome: null,
        costCents: null,
      });
      changeCustody(context, toolId, { holderUserId: null, expectedPlaceId: shopId, dueDate, repairId });
      recordToolEvent(context, toolId, 'repair_start', { placeId: shopId, dueDate });
      notifier.addTool([getResponsibleUserId(context, tool)], 'tool_moved', tool, {
        params: { destinationName: getPlaceLabel(context, shopId) },
      });
    });
  },
});

/** Deletes a repair that was entered by mistake, and puts the tool back where it was. */
const cancelRepair = defineOperation({
  schema: openRepairSchema,
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: listOpenRepairReads,
  applyPayload(context, key) {
    const { tool, repair } = requireOpenRepair(context, key);
    assertToolCheck(tool, isAtRepairShop(context, tool) ? null : 'tool_not_at_shop');
    const custody = getRestorableCustody(context, repair.previousCustody);
    context.deleteRecord('repairs', repair.id);
    changeCustody(context, tool.id, { ...custody, repairId: null }, repair.previousCustody.movedAt);
    recordToolEvent(context, tool.id, 'repair_cancel', { placeId: repair.shopId });
    const notifier = new ToolNotifier(context);
    notifier.addTool([getResponsibleUserId(context, custody)], 'custody_restored', tool);
    notifier.sendNotifications();
  },
});

/**
 * Records a repair's outcome, and checks the tool in if it is still at the shop. It names no custody state, so a
 * check-in by someone else does not lose the outcome.
 */
const completeRepair = defineOperation({
  schema: repairCompletionFormSchema.extend({
    ...openRepairSchema.shape,
    costCents: repairCostSchema,
    seenReportCount: z.int().min(0),
  }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: (payload) => [...listOpenRepairReads(payload), ...toRecordKeys('places', [payload.placeId])],
  applyPayload(context, { outcome, costCents, placeId, seenReportCount, ...key }) {
    const { tool, repair } = requireOpenRepair(context, key);
    const notifier = new ToolNotifier(context);
    const isAtShop = isAtRepairShop(context, tool);
    if (isAtShop) {
      const destination: Destination = { toType: 'warehouse', toId: placeId };
      assertToolCheck(tool, getDestinationError(context, context.user, destination));
      changeCustody(context, tool.id, getArrivalChanges(tool, destination, context.occurredAt));
    }
    endRepair(context, tool, outcome);
    context.updateRecord('repairs', repair.id, { costCents: costCents ?? repair.costCents });
    // The shop has not repaired damage that came about after the tool left it, or that the user has not seen.
    const isDamageCovered = (isAtShop || repair.wasDamaged) && tool.damageReportCount <= seenReportCount;
    if (outcome !== 'not_repaired' && tool.isDamaged && isDamageCovered)
      clearDamage(context, tool.id, notifier, null);
    recordToolEvent(context, tool.id, 'repair_end', { placeId: repair.shopId, reasonCode: outcome });
    if (outcome === 'not_repaired') reportUnrepaired(context, tool, notifier);
    notifier.sendNotifications();
  },
});

/** Corrects a repair's record, or adds the cost once the invoice has come. A correction never clears damage. */
const updateRepair = defineOperation({
  schema: repairEditFormSchema
    .extend({ costCents: repairCostSchema })
    .partial()
    .extend({ ...EDIT_FIELDS, repairId: idSchema }),
  roles: CATALOG_ROLES,
  isAllowedInDemo: true,
  listReads: ({ repairId }) => toRecordKeys('repairs', [repairId]),
  applyPayload(context, { repairId, ...edit }) {
    const { toolId, endedAt } = context.requireRecord('repairs', repairId);
    const { outcome, ticketNumber, note } = applyEdit(context, 'repairs', repairId, edit);
    assertFreeTextAllowed(context, ticketNumber ?? note ?? null);
    if (outcome === undefined) return;
    if (outcome === null || endedAt === null) throw new OperationError('invalid_payload');
    recordToolEvent(context, toolId, 'repair_correction', { reasonCode: outcome });
    if (outcome !== 'not_repaired' || listToolRepairs(context, toolId)[0]?.id !== repairId) return;
    const notifier = new ToolNotifier(context);
    reportUnrepaired(context, context.requireRecord('tools', toolId), notifier);
    notifier.sendNotifications();
  },
});

export const repairOperations = { sendToRepairShop, cancelRepair, completeRepair, updateRepair };
