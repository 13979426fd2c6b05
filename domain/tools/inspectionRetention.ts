import type { RecordTransaction } from '@/domain/operations/context';
import type { RecordReader, Timestamp } from '@/domain/records/types';

import type { Tool } from './types';

/** Lists the schedules that belong to `tool` itself, archived ones included. */
export function listOwnSchedules(reader: RecordReader, tool: Tool) {
  return tool.hasOwnSchedules ? reader.queryRecords('inspectionSchedules', 'toolId', tool.id) : [];
}

/** Makes a tool's own schedules and latest results leave phones after `closedAt`, or return if it is null. */
export function updateInspectionRetention(
  transaction: RecordTransaction,
  tool: Tool,
  closedAt: Timestamp | null,
): void {
  for (const schedule of listOwnSchedules(transaction, tool)) {
    if (schedule.toolRetiredAt !== closedAt)
      transaction.updateRecord('inspectionSchedules', schedule.id, { toolRetiredAt: closedAt });
  }
  if (tool.inspectionStates.length === 0) return;
  for (const inspection of transaction.queryRecords('inspections', 'latestOfToolId', tool.id)) {
    if (inspection.closedAt !== closedAt)
      transaction.updateRecord('inspections', inspection.id, { closedAt });
  }
}
