import { uniqBy } from 'es-toolkit';

import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import type { ErrorCode } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { listToolInspections, toScheduleKey, type ToolInspection } from './dueInspections';
import { MAX_INSPECTION_LINE_COUNT } from './resultOperations';

/** `index` is the tool's position in the batch. Exactly one of `inspection` and `errorCode` is set. */
export interface InspectionBatchRow {
  id: string;
  index: number;
  tool: Tool;
  inspection?: ToolInspection;
  errorCode: ErrorCode | null;
}

/** Returns why `tool` cannot be at position `index` of a batch. */
export function getInspectionError(reader: RecordReader, tool: Tool, index: number): ErrorCode | null {
  if (index >= MAX_INSPECTION_LINE_COUNT) return 'inspection_batch_full';
  return (
    getUnusableToolError(tool) ??
    (listToolInspections(reader, tool).length > 0 ? null : 'no_inspection_schedule')
  );
}

/**
 * Gives each tool of a batch one schedule: the one with `chosenKey`, or else the one that is due first.
 * `scheduleOptions` is empty unless a tool has several.
 */
export function planInspectionBatch(
  reader: RecordReader,
  toolIds: readonly string[],
  chosenKey: string | null,
) {
  const entries = toolIds.flatMap((id, index) => {
    const tool = reader.getRecord('tools', id);
    if (!tool) return [];
    const errorCode = getInspectionError(reader, tool, index);
    return { id, index, tool, errorCode, inspections: errorCode ? [] : listToolInspections(reader, tool) };
  });
  const scheduleOptions = uniqBy(
    entries
      .flatMap(({ inspections }) => (inspections.length > 1 ? inspections : []))
      .map(({ schedule }) => ({ id: toScheduleKey(schedule), label: schedule.name })),
    ({ id }) => id,
  );
  const scheduleKey = (scheduleOptions.find(({ id }) => id === chosenKey) ?? scheduleOptions[0])?.id;
  const rows = entries.map(({ inspections, ...entry }): InspectionBatchRow => ({
    ...entry,
    inspection: inspections.find(({ schedule }) => toScheduleKey(schedule) === scheduleKey) ?? inspections[0],
  }));
  return { rows, scheduleOptions, scheduleKey };
}
