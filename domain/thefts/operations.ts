import { compact, difference, union } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { recordMissing } from '@/domain/condition/reports';
import { THEFT_REASON_CODE, THEFT_WITHDRAWAL_REASON_CODE } from '@/domain/condition/theftReasons';
import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  changeCustody,
  createConflictError,
  listToolLineReads,
  MAX_TRANSFER_LINE_COUNT,
  toolLinesSchema,
} from '@/domain/custody/custodyState';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getSurvivorId } from '@/domain/records/archivedRecords';
import { CATALOG_ROLES } from '@/domain/roles';
import {
  createIdListSchema,
  createOptionalTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  noteSchema,
} from '@/domain/schemas';
import { getRestorableCustody, toCustodySnapshot } from '@/domain/tools/custodySnapshot';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { getTheftLineId, isReportedStolen, listTheftLineIds } from './theftLines';
import type { TheftLine, TheftReport } from './types';

export const theftDetailsSchema = z.object({
  /** Optional, because the police often ask for the list before they give a number. */
  caseNumber: createOptionalTextSchema(MAX_NAME_LENGTH),
  theftDate: calendarDateSchema,
  note: noteSchema,
});

/** Returns the tool, now missing. */
function addTheftLine(context: OperationContext, reportId: string, tool: Tool, notifier: ToolNotifier): Tool {
  if (isReportedStolen(context, tool)) throw createConflictError(context, tool);
  const previousCustody = tool.status === 'missing' ? null : toCustodySnapshot(tool);
  if (previousCustody) {
    assertToolCheck(tool, getUnusableToolError(tool));
    recordMissing(context, tool, { reasonCode: THEFT_REASON_CODE }, notifier);
  }
  const missingTool = context.requireRecord('tools', tool.id);
  context.setRecord('theftLines', {
    id: getTheftLineId(missingTool),
    reportId,
    toolId: tool.id,
    custodyOperationId: missingTool.custodyOperationId,
    previousCustody,
    at: context.now,
  });
  return missingTool;
}

/** Stores `report` with `addedTools` counted, and notifies whoever does not know of it yet. */
function extendReport(context: OperationContext, report: TheftReport, addedTools: readonly Tool[]): void {
  const userIds = [
    ...listRoleRecipientIds(context, 'warehouse', 'manager'),
    ...compact(addedTools.map((tool) => tool.lastHolderUserId)),
  ];
  notifyUsers(context, difference(userIds, report.notifiedUserIds), {
    kind: 'theft_reported',
    targetType: 'places',
    targetId: report.placeId,
    params: { placeName: getPlaceLabel(context, report.placeId) },
  });
  context.setRecord('theftReports', {
    ...report,
    lineCount: report.lineCount + addedTools.length,
    notifiedUserIds: union(report.notifiedUserIds, userIds),
  });
}

/** Reports tools missing as part of the report `reportId`. Only the operation that creates it sets its details. */
const reportTheft = defineOperation({
  schema: theftDetailsSchema.extend({ reportId: z.uuid(), placeId: idSchema, lines: toolLinesSchema }),
  roles: ['warehouse'],
  listReads: ({ reportId, placeId, lines }) => [
    ...listToolLineReads(lines),
    ...toRecordKeys('places', [placeId]),
    ...toRecordKeys('theftReports', [reportId]),
  ],
  applyPayload(context, { reportId, lines, ...fields }) {
    context.requireRecord('places', fields.placeId);
    const addedTools: Tool[] = [];
    const outcome = applyToolLines(
      context,
      lines,
      (tool, notifier) => addedTools.push(addTheftLine(context, reportId, tool, notifier)),
      { isPreferred: (unit) => unit.status === 'missing' && !isReportedStolen(context, unit) },
    );
    const newReport = { ...fields, id: reportId, userId: context.user.id, lineCount: 0, notifiedUserIds: [] };
    if (addedTools.length > 0)
      extendReport(context, context.getRecord('theftReports', reportId) ?? newReport, addedTools);
    return outcome;
  },
});

const updateTheftReport = defineOperation({
  schema: theftDetailsSchema.partial().extend({ ...EDIT_FIELDS, reportId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ reportId }) => toRecordKeys('theftReports', [reportId]),
  applyPayload(context, { reportId, ...edit }) {
    applyEdit(context, 'theftReports', reportId, edit);
  },
});

/** Changes no tool that was missing before its report, or has been found or retired since. */
function restoreCustody(context: OperationContext, line: TheftLine, notifier: ToolNotifier): void {
  const tool = context.getRecord('tools', getSurvivorId(context, line.toolId));
  if (
    !line.previousCustody ||
    tool?.status !== 'missing' ||
    !listTheftLineIds(context, tool).includes(line.id)
  )
    return;
  const custody = getRestorableCustody(context, line.previousCustody);
  // With the status cleared first, `changeCustody` stores no missing period, which would be free in job cost.
  context.updateRecord('tools', tool.id, { status: 'available' });
  changeCustody(context, tool.id, custody, line.previousCustody.movedAt);
  recordToolEvent(context, tool.id, 'found', { reasonCode: THEFT_WITHDRAWAL_REASON_CODE });
  notifier.addTool([getResponsibleUserId(context, custody)], 'theft_withdrawn', tool);
}

/** Removes tools that were not stolen from their report, and puts them back where they were. */
const withdrawTheftLines = defineOperation({
  schema: z.object({ lineIds: createIdListSchema(MAX_TRANSFER_LINE_COUNT) }),
  roles: ['warehouse'],
  listReads: ({ lineIds }) => toRecordKeys('theftLines', lineIds),
  applyPayload(context, { lineIds }) {
    const notifier = new ToolNotifier(context);
    const outcome = applyLines(context, lineIds, String, (lineId) => {
      const line = context.requireRecord('theftLines', lineId);
      restoreCustody(context, line, notifier);
      context.deleteRecord('theftLines', lineId);
      const lineCount = context.requireRecord('theftReports', line.reportId).lineCount - 1;
      if (lineCount > 0) context.updateRecord('theftReports', line.reportId, { lineCount });
      else context.deleteRecord('theftReports', line.reportId);
    });
    notifier.sendNotifications();
    return outcome;
  },
});

export const theftOperations = { reportTheft, updateTheftReport, withdrawTheftLines };
