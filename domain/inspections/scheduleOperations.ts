import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema, nameSchema } from '@/domain/schemas';
import { ensureCategory, toCategoryKey } from '@/domain/tools/categories';
import { enableHandoverRules } from '@/domain/tools/handoverRules';
import { requireUnretiredTool } from '@/domain/tools/toolRecords';

import { isActiveSchedule, isInspectable, listCategorySchedules, toScheduleKey } from './dueInspections';
import { intervalSchema } from './intervals';
import type { InspectionSchedule } from './types';

const MAX_SCHEDULE_COUNT = 10;

type ScheduleOwner = Pick<InspectionSchedule, 'categoryId' | 'toolId'>;

export const scheduleDetailsSchema = z.object({
  name: nameSchema,
  interval: intervalSchema,
  firstDueDate: calendarDateSchema,
});

function listOwnerSchedules(reader: RecordReader, { categoryId, toolId }: ScheduleOwner) {
  return toolId
    ? reader.queryRecords('inspectionSchedules', 'toolId', toolId)
    : listCategorySchedules(reader, reader.getRecord('categories', categoryId)?.name ?? '');
}

function assertScheduleAllowed(reader: RecordReader, schedule: InspectionSchedule): void {
  const otherSchedules = listOwnerSchedules(reader, schedule).filter(
    (other) => other.id !== schedule.id && isActiveSchedule(other),
  );
  if (otherSchedules.some((other) => toScheduleKey(other) === toScheduleKey(schedule)))
    throw new OperationError('schedule_name_taken', { name: schedule.name });
  if (otherSchedules.length >= MAX_SCHEDULE_COUNT)
    throw new OperationError('too_many_schedules', { maximum: MAX_SCHEDULE_COUNT });
}

/** Creates a schedule, or replaces the owner's archived one of that name. */
export function addInspectionSchedule(
  context: OperationContext,
  details: ScheduleOwner & Pick<InspectionSchedule, 'name' | 'interval' | 'firstDueDate'>,
): void {
  enableHandoverRules(context);
  const archivedSchedule = listOwnerSchedules(context, details).find(
    (other) => other.isArchived && toScheduleKey(other) === toScheduleKey(details),
  );
  const tool = details.toolId
    ? context.updateRecord('tools', details.toolId, { hasOwnSchedules: true })
    : null;
  const fields = {
    ...details,
    isArchived: false,
    createdAt: context.occurredAt,
    toolRetiredAt: tool?.retiredAt ?? null,
  };
  assertScheduleAllowed(
    context,
    archivedSchedule
      ? context.updateRecord('inspectionSchedules', archivedSchedule.id, fields)
      : context.createRecord('inspectionSchedules', fields),
  );
}

export const createInspectionSchedule = defineOperation({
  schema: scheduleDetailsSchema
    .extend({ categoryName: nameSchema.refine(toCategoryKey).nullish(), toolId: idSchema.nullish() })
    .refine(({ categoryName, toolId }) => !categoryName !== !toolId, { path: ['categoryName'] }),
  roles: CATALOG_ROLES,
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { categoryName, toolId, ...details }) {
    const tool = toolId ? requireUnretiredTool(context, toolId) : null;
    if (tool && !isInspectable(tool)) throw new OperationError('tool_in_pool', { toolName: tool.name });
    const category = ensureCategory(context, categoryName ?? '');
    addInspectionSchedule(context, {
      ...details,
      toolId: tool?.id ?? null,
      categoryId: category?.id ?? null,
    });
  },
});

export const updateInspectionSchedule = defineOperation({
  schema: scheduleDetailsSchema
    .partial()
    .extend({ ...EDIT_FIELDS, scheduleId: idSchema, isArchived: z.boolean().optional() }),
  roles: CATALOG_ROLES,
  listReads: ({ scheduleId }) => toRecordKeys('inspectionSchedules', [scheduleId]),
  applyPayload(context, { scheduleId, ...edit }) {
    const changes = applyEdit(context, 'inspectionSchedules', scheduleId, edit);
    const schedule = context.requireRecord('inspectionSchedules', scheduleId);
    if (isActiveSchedule(schedule) && ('name' in changes || 'isArchived' in changes))
      assertScheduleAllowed(context, schedule);
  },
});
