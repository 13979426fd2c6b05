import { z } from 'zod';

import { isCustodyCurrent } from '@/domain/custody/custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  custodyLineSchema,
  isPoolLine,
  listToolLineReads,
  type toolLineSchema,
  toolLinesSchema,
} from '@/domain/custody/custodyState';
import { markDamaged, notifyOfDamage } from '@/domain/custody/damage';
import { cancelPendingLine } from '@/domain/custody/lineTransitions';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos, photoIdsSchema } from '@/domain/photos/photos';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { pickUnitsAnywhere } from '@/domain/pools/pickUnits';
import { createReasonSchema } from '@/domain/reasons';
import type { RecordFields } from '@/domain/records/types';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema, noteSchema } from '@/domain/schemas';
import { getCountEvidenceError } from '@/domain/tools/countEvidence';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { getSeenAtPlaceChanges, recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getDamageReportError, getFoundReportError, getMissingReportError } from './reportChecks';

export const DAMAGE_REASON_CODES = [
  'does_not_start',
  'broken_part',
  'cord_or_battery',
  'unsafe',
  'other',
] as const;

const evidenceSchema = z.object({ note: noteSchema, photoIds: photoIdsSchema.min(1) });
const damageSchema = createReasonSchema(DAMAGE_REASON_CODES).safeExtend(evidenceSchema.shape);

/** What a person enters to report one tool. */
export const reportFormSchema = z.discriminatedUnion('status', [
  damageSchema.safeExtend({ status: z.literal('damaged') }),
  evidenceSchema.extend({ status: z.literal('missing') }),
]);
export type ReportForm = z.input<typeof reportFormSchema>;

const MAX_PRE_DAMAGE_OPERATION_COUNT = 20;

export function recordDamage(
  context: OperationContext,
  { toolId, custodyOperationId }: z.output<typeof toolLineSchema>,
  details: Partial<RecordFields<'toolEvents'>>,
  notifier: ToolNotifier,
): void {
  const tool = context.requireRecord('tools', toolId);
  // This event is created first: its ID is part of the photos' path and must not depend on a conflict.
  const report = recordToolEvent(context, toolId, 'damaged', details);
  const isCurrent = isCustodyCurrent(tool, custodyOperationId);
  if (isCurrent) assertToolCheck(tool, getDamageReportError(context.user, tool));
  const pendingLine = context.getRecord('transferLines', tool.pendingLineId);
  // A return that the reporter has not seen stays open, because it takes the tool where it must go.
  if (isCurrent || (pendingLine && pendingLine.toType !== 'warehouse')) {
    cancelPendingLine(context, tool, notifier);
    changeCustody(context, toolId, {
      // The reporter's later operations name `clientId`. They must lose if that phone has missed a change.
      custodyOperationId: isCurrent ? context.clientId : tool.custodyOperationId,
      preDamageOperationIds: [...tool.preDamageOperationIds, tool.custodyOperationId].slice(
        -MAX_PRE_DAMAGE_OPERATION_COUNT,
      ),
    });
  }
  context.updateRecord('tools', toolId, { damageReportCount: tool.damageReportCount + 1 });
  markDamaged(context, toolId, [context.user.id]);
  notifyOfDamage(context, report, notifier);
}

/** Damage is a safety matter, so a report never loses a conflict: it applies wherever the tool now is. */
export const reportDamaged = defineOperation({
  schema: damageSchema.and(custodyLineSchema),
  roles: FIELD_ROLES,
  listReads: (line) => listToolLineReads([line]),
  applyPayload(context, { reasonCode, note, photoIds, ...line }) {
    const notifier = new ToolNotifier(context);
    const toolLines = isPoolLine(line)
      ? pickUnitsAnywhere(context, line).map((unit) => ({
          toolId: unit.id,
          // The reporter has not seen the custody of a unit that has entered a transfer since.
          custodyOperationId:
            unit.pendingLineId && !line.source.lineIdPrefix ? context.clientId : unit.custodyOperationId,
        }))
      : [line];
    if (toolLines.length === 0) throw new OperationError('not_found', { collection: 'pools' });
    toolLines.forEach((toolLine, index) => {
      const pendingPhotos = createPendingPhotos(context, index === 0 ? photoIds : []);
      recordDamage(context, toolLine, { reasonCode, note, pendingPhotos }, notifier);
    });
    notifier.sendNotifications();
  },
});

/** Makes `tool` missing and cancels its pending line. Returns the ID of whoever was responsible for it. */
export function recordMissing(
  context: OperationContext,
  tool: Tool,
  details: Partial<RecordFields<'toolEvents'>>,
  notifier: ToolNotifier,
): string | null {
  const lastHolderUserId = getResponsibleUserId(context, tool);
  recordToolEvent(context, tool.id, 'missing', { ...details, placeId: tool.expectedPlaceId });
  cancelPendingLine(context, tool, notifier);
  changeCustody(context, tool.id, { status: 'missing', holderUserId: null, lastHolderUserId });
  return lastHolderUserId;
}

/** Reports one tool or some units of one pool with photos, or several tools from the reporter's own count. */
export const reportMissing = defineOperation({
  schema: z
    .object({
      lines: toolLinesSchema,
      note: noteSchema,
      photoIds: photoIdsSchema,
      countId: idSchema.nullish(),
    })
    .refine(
      ({ lines, photoIds, countId }) =>
        countId ? photoIds.length === 0 : photoIds.length > 0 && lines.length === 1,
      { path: ['photoIds'] },
    ),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ lines, countId }) => [...listToolLineReads(lines), ...toRecordKeys('counts', [countId])],
  applyPayload(context, { lines, note, photoIds, countId }) {
    assertFreeTextAllowed(context, note);
    const pendingPhotos = createPendingPhotos(context, photoIds);
    const warehouseUserIds = listRoleRecipientIds(context, 'warehouse');
    const count = countId ? context.requireRecord('counts', countId) : null;
    if (count && count.userId !== context.user.id) throw new OperationError('permission_denied');
    function reportTool(tool: Tool, notifier: ToolNotifier): void {
      assertToolCheck(tool, getMissingReportError(context, context.user, tool));
      assertToolCheck(tool, count && getCountEvidenceError(count, tool));
      const details = {
        note,
        // A photo belongs to one record, so the first unit's event takes them all.
        pendingPhotos: pendingPhotos.splice(0),
        countId: count?.id ?? null,
      };
      const responsibleUserId = recordMissing(context, tool, details, notifier);
      notifier.addTool([...warehouseUserIds, responsibleUserId], 'tool_missing', tool, {
        params: { note: note ?? '' },
        target: count ? { collection: 'counts', id: count.id } : undefined,
      });
    }
    return applyToolLines(context, lines, reportTool, {
      isPreferred: (unit) => !!count && !getCountEvidenceError(count, unit),
    });
  },
});

export const reportFound = defineOperation({
  schema: z.object({ lines: toolLinesSchema, placeId: idSchema }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ lines, placeId }) => [...listToolLineReads(lines), ...toRecordKeys('places', [placeId])],
  applyPayload(context, { lines, placeId }) {
    const recipientIds = listRoleRecipientIds(context, 'warehouse', 'manager');
    const placeName = getPlaceLabel(context, context.requireRecord('places', placeId).id);
    return applyToolLines(context, lines, (tool, notifier) => {
      assertToolCheck(tool, getFoundReportError(context.user, tool));
      const foundTool = changeCustody(context, tool.id, {
        status: 'available',
        expectedPlaceId: placeId,
        ...getSeenAtPlaceChanges(tool, placeId, context.occurredAt),
      });
      recordToolEvent(context, tool.id, 'found', { placeId });
      const userIds = [...recipientIds, tool.lastHolderUserId, getResponsibleUserId(context, foundTool)];
      notifier.addTool(userIds, 'tool_found', tool, { params: { placeName } });
    });
  },
});
