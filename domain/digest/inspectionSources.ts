import { compact, sortBy, uniq } from 'es-toolkit';

import { addCalendarDays } from '@/domain/calendarDate';
import {
  getDueKey,
  getNoticeEndDate,
  isActiveSchedule,
  listCategorySchedules,
} from '@/domain/inspections/dueInspections';
import { listInspectionRows, type InspectionRow } from '@/domain/inspections/InspectionDueIndex';
import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { getResponsibleUserId } from '@/domain/tools/responsibility';

import type { DigestEntry, DigestSection, ScanningDigestSource } from './types';

/** A holder only has to hand the tool in, which a month of daily messages would not speed up. */
const HOLDER_NOTICE_DAY_COUNT = 7;

function getDigestSection({ failDate, dueDate }: InspectionRow, today: CalendarDate): DigestSection {
  if (failDate) return 'inspectionsFailed';
  return dueDate < today ? 'inspectionsOverdue' : 'inspectionsDueSoon';
}

function toDigestEntries(reader: RecordReader, rows: InspectionRow[], today: CalendarDate): DigestEntry[] {
  const endDate = getNoticeEndDate(today);
  const holderEndDate = addCalendarDays(today, HOLDER_NOTICE_DAY_COUNT);
  const warehouseUserIds = listRoleRecipientIds(reader, 'warehouse');
  const dueRows = rows.filter((row) => getDueKey(row) <= endDate);
  return sortBy(dueRows, [getDueKey]).flatMap((row) => {
    const tool = reader.getRecord('tools', row.toolId);
    if (!tool) return [];
    const holderUserId = getDueKey(row) <= holderEndDate && getResponsibleUserId(reader, tool);
    return uniq(compact([holderUserId, ...warehouseUserIds])).map((userId): DigestEntry => ({
      userId,
      section: getDigestSection(row, today),
      name: `${tool.name} (${tool.assetNo}): ${row.schedule.name}`,
    }));
  });
}

/** The candidates are the spellings of the tools' categories, so only the tools that have a schedule are read. */
const CATEGORY_SCHEDULE_SOURCE: ScanningDigestSource = {
  selectCandidates: async (scanner) =>
    (await scanner.listDistinctValues('inspectionSchedules', 'categoryId')).length > 0
      ? scanner.listDistinctValues('tools', 'category')
      : [],
  listEntries(reader, categoryNames, today) {
    const rows = categoryNames.flatMap((name) => {
      const schedules = listCategorySchedules(reader, name);
      const tools = schedules.some(isActiveSchedule) ? reader.queryRecords('tools', 'category', name) : [];
      return tools.flatMap((tool) => listInspectionRows(reader, tool, schedules));
    });
    return toDigestEntries(
      reader,
      rows.filter(({ schedule }) => !schedule.toolId),
      today,
    );
  },
};

const TOOL_SCHEDULE_SOURCE: ScanningDigestSource = {
  selectCandidates: (scanner) => scanner.listIds('inspectionSchedules'),
  listEntries(reader, scheduleIds, today) {
    const toolIds = uniq(scheduleIds.map((id) => reader.getRecord('inspectionSchedules', id)?.toolId));
    const rows = toolIds
      .flatMap((toolId) => reader.getRecord('tools', toolId) ?? [])
      .flatMap((tool) => listInspectionRows(reader, tool));
    return toDigestEntries(
      reader,
      rows.filter(({ schedule }) => schedule.toolId),
      today,
    );
  },
};

export const INSPECTION_DIGEST_SOURCES = [CATEGORY_SCHEDULE_SOURCE, TOOL_SCHEDULE_SOURCE];
