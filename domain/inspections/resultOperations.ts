import { compact, pick, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { addCalendarDays, calendarDateSchema } from '@/domain/calendarDate';
import { recordDamage } from '@/domain/condition/reports';
import { getUnusableToolError, isCustodyCurrent } from '@/domain/custody/custodyChecks';
import {
  assertToolCheck,
  changeCustody,
  listToolLineReads,
  toolLineSchema,
} from '@/domain/custody/custodyState';
import { withdrawDamage } from '@/domain/custody/damage';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import type { OperationContext } from '@/domain/operations/context';
import {
  applyLines,
  assertFreeTextAllowed,
  defineOperation,
  toRecordKeys,
} from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos } from '@/domain/photos/photos';
import { createOptionalTextSchema, idSchema } from '@/domain/schemas';
import { toZonedDate } from '@/domain/timeZones';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { canVoidInspection, deriveInspectionState, isOnlyCauseOfDamage } from './inspectionResults';
import { INSPECTION_OUTCOMES, type Inspection } from './types';

export const MAX_INSPECTION_LINE_COUNT = 200;
/** Each result of a batch repeats the note, and the whole batch must fit in one commit. */
const MAX_INSPECTION_NOTE_LENGTH = 300;

export const inspectionNoteSchema = createOptionalTextSchema(MAX_INSPECTION_NOTE_LENGTH);

const inspectionLineSchema = toolLineSchema.extend({
  scheduleId: idSchema,
  outcome: z.enum(INSPECTION_OUTCOMES),
  note: inspectionNoteSchema,
});

const inspectionBatchSchema = z.object({
  date: calendarDateSchema,
  note: inspectionNoteSchema,
  photoId: idSchema.nullish(),
  lines: z
    .array(inspectionLineSchema)
    .min(1)
    .max(MAX_INSPECTION_LINE_COUNT)
    .refine(
      (lines) => uniqBy(lines, (line) => line.toolId).length === lines.length,
      'toolIds must be distinct',
    ),
});

type InspectionLine = z.output<typeof inspectionLineSchema>;

function reportFailure(
  context: OperationContext,
  tool: Tool,
  line: InspectionLine,
  notifier: ToolNotifier,
): Inspection['causedDamage'] {
  recordDamage(context, line, { reasonCode: 'failed_inspection', note: line.note }, notifier);
  return tool.isDamaged || getUnusableToolError(tool)
    ? null
    : pick(context.requireRecord('tools', tool.id), ['custodyOperationId', 'damageReportCount']);
}

function recordResult(
  context: OperationContext,
  { date, photoId, ...batch }: z.output<typeof inspectionBatchSchema>,
  line: InspectionLine,
  index: number,
  notifier: ToolNotifier,
): void {
  const { toolId, scheduleId, outcome } = line;
  const tool = context.requireRecord('tools', toolId);
  const schedule = context.requireRecord('inspectionSchedules', scheduleId);
  if ((schedule.toolId ?? toolId) !== toolId) assertToolCheck(tool, 'no_inspection_schedule');
  if (isCustodyCurrent(tool, line.custodyOperationId)) assertToolCheck(tool, getUnusableToolError(tool));
  const note = compact([line.note, batch.note]).join('\n') || null;
  const firstId = context.createId('inspections', 0);
  const hasCertificate = photoId && (index === 0 || context.getRecord('inspections', firstId));
  const inspection = context.createRecord(
    'inspections',
    {
      toolId,
      latestOfToolId: toolId,
      scheduleId,
      scheduleName: schedule.name,
      outcome,
      date,
      note,
      certificate: hasCertificate ? { recordId: firstId, photoId } : null,
      causedDamage: outcome === 'fail' ? reportFailure(context, tool, { ...line, note }, notifier) : null,
      userId: context.user.id,
      occurredAt: context.occurredAt,
      at: context.now,
      voidedByUserId: null,
      voidedAt: null,
      closedAt: tool.retiredAt,
      photoUrl: null,
      pendingPhotos: createPendingPhotos(context, index === 0 ? [photoId] : []),
    },
    index,
  );
  deriveInspectionState(
    context,
    inspection,
    context.queryRecords('inspections', 'latestOfToolId', toolId),
    tool.inspectionStates.find((state) => state.scheduleId === scheduleId),
  );
}

/** A result is a fact, so it applies even if the tool or the schedule has changed since the phone saw it. */
export const recordInspections = defineOperation({
  schema: inspectionBatchSchema,
  roles: ['foreman', 'warehouse'],
  isAllowedInDemo: true,
  listReads: ({ lines }) => [
    ...listToolLineReads(lines),
    ...toRecordKeys(
      'inspectionSchedules',
      lines.map((line) => line.scheduleId),
    ),
  ],
  applyPayload(context, batch) {
    for (const { note } of [batch, ...batch.lines]) assertFreeTextAllowed(context, note);
    // In a company without a time zone, the phone's date can be one day ahead of the server's.
    if (batch.date > addCalendarDays(toZonedDate(context.now, context.company.timeZone), 1))
      throw new OperationError('inspection_date_in_future');
    const notifier = new ToolNotifier(context);
    const outcome = applyLines(
      context,
      batch.lines,
      (line) => line.toolId,
      (line, index) => recordResult(context, batch, line, index, notifier),
    );
    notifier.sendNotifications();
    return outcome;
  },
});

/** Keeps the result in the history, and derives the tool's dates without it. Idempotent. */
export const voidInspection = defineOperation({
  schema: z.object({ toolId: idSchema, inspectionId: idSchema }),
  roles: ['foreman', 'warehouse', 'manager'],
  isAllowedInDemo: true,
  listReads: ({ toolId, inspectionId }) => [
    ...toRecordKeys('tools', [toolId]),
    ...toRecordKeys('inspections', [inspectionId]),
  ],
  applyPayload(context, { toolId, inspectionId }) {
    const tool = context.requireRecord('tools', toolId);
    const inspection = context.getRecord('inspections', inspectionId);
    // Only the server can void a result that the phone has not loaded or no longer stores.
    if (inspection?.toolId !== toolId) return;
    if (!canVoidInspection(context.user, inspection)) throw new OperationError('permission_denied');
    if (inspection.voidedAt !== null) return;
    context.updateRecord('inspections', inspectionId, {
      voidedByUserId: context.user.id,
      voidedAt: context.occurredAt,
      closedAt: context.now,
    });
    deriveInspectionState(context, inspection, context.queryRecords('inspections', 'toolId', toolId));
    if (!isOnlyCauseOfDamage(inspection, tool)) return;
    const notifier = new ToolNotifier(context);
    recordToolEvent(context, toolId, 'repaired', { reasonCode: 'voided_inspection' });
    withdrawDamage(context, toolId, notifier);
    if (tool.status !== 'in_transit') changeCustody(context, toolId, {});
    notifier.sendNotifications();
  },
});
