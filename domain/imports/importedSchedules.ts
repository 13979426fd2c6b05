import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { isActiveSchedule, toScheduleKey } from '@/domain/inspections/dueInspections';
import { addInspectionSchedule, scheduleDetailsSchema } from '@/domain/inspections/scheduleOperations';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';

import { markImportedEdits } from './origins';

/** One for each column of due dates. */
const MAX_IMPORTED_SCHEDULE_COUNT = 2;

export const importedSchedulesSchema = z
  .array(scheduleDetailsSchema.omit({ interval: true }).extend(EDIT_FIELDS))
  .max(MAX_IMPORTED_SCHEDULE_COUNT);
export type ImportedSchedules = z.output<typeof importedSchedulesSchema>;

/** Gives a tool its own first due dates. A new schedule has no interval, so its category's applies. */
export function importSchedules(
  context: OperationContext,
  toolId: string,
  schedules: ImportedSchedules = [],
): void {
  for (const { name, firstDueDate, seenValues } of schedules) {
    const storedSchedule = context
      .queryRecords('inspectionSchedules', 'toolId', toolId)
      .find((schedule) => isActiveSchedule(schedule) && toScheduleKey(schedule) === toScheduleKey({ name }));
    if (storedSchedule) {
      applyWholeEdit(context, 'inspectionSchedules', storedSchedule.id, { firstDueDate, seenValues });
      markImportedEdits(context, 'inspectionSchedules', storedSchedule.id);
    } else {
      addInspectionSchedule(context, { toolId, categoryId: null, name, interval: null, firstDueDate });
    }
  }
}

/** Deletes the schedules that an undone import gave a tool which is now imported again. */
export function deleteImportedSchedules(context: OperationContext, toolId: string): void {
  for (const { id } of context.queryRecords('inspectionSchedules', 'toolId', toolId))
    context.deleteRecord('inspectionSchedules', id);
}
