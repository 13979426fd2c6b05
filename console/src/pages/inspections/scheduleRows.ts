import { listToolInspections } from '@/domain/inspections/dueInspections';
import { DEFAULT_INSPECTION_INTERVAL } from '@/domain/inspections/intervals';
import type { InspectionInterval, InspectionSchedule } from '@/domain/inspections/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { getCategoryName } from '@/domain/tools/categories';

/** Lists the schedules, stopped ones included, except those of retired and removed tools. */
export function listScheduleRows(source: RecordSource): InspectionSchedule[] {
  return source.listRecords('inspectionSchedules').filter(({ toolRetiredAt }) => toolRetiredAt === null);
}

export function getScheduleOwnerName(
  reader: RecordReader,
  { toolId, categoryId }: InspectionSchedule,
): string {
  const tool = reader.getRecord('tools', toolId);
  return tool
    ? `${tool.assetNo} · ${tool.name}`
    : getCategoryName(reader, reader.getRecord('categories', categoryId)?.name ?? '');
}

/** Returns the interval in effect, which for an imported schedule is its category's. */
export function getScheduleInterval(reader: RecordReader, schedule?: InspectionSchedule): InspectionInterval {
  if (schedule?.interval) return schedule.interval;
  const tool = reader.getRecord('tools', schedule?.toolId);
  const inspection =
    tool && listToolInspections(reader, tool).find((other) => other.schedule.id === schedule?.id);
  return inspection?.interval ?? DEFAULT_INSPECTION_INTERVAL;
}
