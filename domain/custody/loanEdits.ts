import { z } from 'zod';

import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { addShortfalls } from '@/domain/pools/shortfalls';
import type { RecordReader } from '@/domain/records/types';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema, nullableIdSchema } from '@/domain/schemas';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { recordToolEvent } from '@/domain/tools/toolRecords';
import { isIssued } from '@/domain/tools/toolStatus';
import { trackCustody } from '@/domain/tools/trackCustody';
import type { Tool } from '@/domain/tools/types';

import { getTransferError, getUnusableToolError } from './custodyChecks';
import {
  applyToolLines,
  assertToolCheck,
  createToolLinesSchema,
  isPoolLine,
  listToolLineReads,
  pickLineUnits,
  toolLineSchema,
} from './custodyState';
import { DUE_DATE_EXTENSION_ROLES, getDueDate, toJobsiteId } from './loanTerms';
import { ToolNotifier } from './ToolNotifier';

// Neither operation replaces `custodyOperationId`, so a handover queued on another phone still applies afterwards.

export function getJobChangeError(reader: RecordReader, user: User, tool: Tool): ErrorCode | null {
  return getTransferError(reader, user, tool, null) ?? (tool.holderUserId ? null : 'tool_not_held');
}

export function getDueDateChangeError(reader: RecordReader, tool: Tool): ErrorCode | null {
  const pendingLine = reader.getRecord('transferLines', tool.pendingLineId);
  const isOnLoan = pendingLine ? pendingLine.toType !== 'warehouse' : isIssued(reader, tool);
  return getUnusableToolError(tool) ?? (isOnLoan ? null : 'tool_not_issued');
}

/** Sets or clears the job of tools that stay with their holder. */
export const changeToolJob = defineOperation({
  schema: z.object({
    jobsitePlaceId: nullableIdSchema,
    lines: createToolLinesSchema(toolLineSchema.extend({ seenPlaceId: nullableIdSchema })),
  }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ jobsitePlaceId, lines }) => [
    ...toRecordKeys('places', [jobsitePlaceId]),
    ...listToolLineReads(lines),
  ],
  summarizePayload: ({ jobsitePlaceId }, reader) => ({ receiverName: getPlaceLabel(reader, jobsitePlaceId) }),
  applyPayload(context, { jobsitePlaceId, lines }) {
    if (toJobsiteId(context, jobsitePlaceId) !== jobsitePlaceId)
      throw new OperationError('invalid_destination');
    return applyToolLines(context, lines, (tool, notifier, index) => {
      assertToolCheck(tool, getJobChangeError(context, context.user, tool));
      if (tool.expectedPlaceId === jobsitePlaceId) return;
      const line = lines[index];
      const edit = {
        expectedPlaceId: jobsitePlaceId,
        seenValues: { expectedPlaceId: line && !isPoolLine(line) ? line.seenPlaceId : tool.expectedPlaceId },
      };
      applyWholeEdit(context, 'tools', tool.id, edit, { toolName: tool.name });
      trackCustody(context, tool);
      recordToolEvent(context, tool.id, 'job_change', { placeId: jobsitePlaceId });
      notifier.addTool([tool.holderUserId], 'job_changed', tool, {
        params: { jobsiteName: getPlaceLabel(context, jobsitePlaceId) },
      });
    });
  },
});

/** Sets, moves or clears the date on which tools are due back, whoever has them by now. */
export const changeDueDate = defineOperation({
  schema: z.object({
    dueDate: nullableCalendarDateSchema,
    lines: createToolLinesSchema(z.object({ toolId: idSchema, seenDueDate: nullableCalendarDateSchema })),
  }),
  roles: DUE_DATE_EXTENSION_ROLES,
  isAllowedInDemo: true,
  listReads: ({ lines }) => listToolLineReads(lines),
  applyPayload(context, { dueDate, lines }) {
    const notifier = new ToolNotifier(context);
    const { units, shortfalls } = pickLineUnits(context, lines);
    const toolLines = [
      ...lines.flatMap((line) => (isPoolLine(line) ? [] : line)),
      ...units.map((unit) => ({ toolId: unit.id, seenDueDate: getDueDate(context, unit) })),
    ];
    const outcome = applyLines(
      context,
      toolLines,
      (line) => line.toolId,
      ({ toolId, seenDueDate }) => {
        const tool = context.requireRecord('tools', toolId);
        assertToolCheck(tool, getDueDateChangeError(context, tool));
        const pendingLine = context.getRecord('transferLines', tool.pendingLineId);
        const edit = { dueDate, seenValues: { dueDate: seenDueDate } };
        const params = { toolName: tool.name };
        // A date that comes with a pending line must also end with its rejection.
        const changes =
          pendingLine && (pendingLine.dueDate || !tool.dueDate)
            ? applyWholeEdit(context, 'transferLines', pendingLine.id, edit, params)
            : applyWholeEdit(context, 'tools', toolId, edit, params);
        if (changes.dueDate === undefined) return;
        // A line without a date would fall back to the tool's.
        if (!dueDate) context.updateRecord('tools', toolId, { dueDate });
        recordToolEvent(context, toolId, 'due_date_change', { dueDate });
        const userIds = [getResponsibleUserId(context, tool), pendingLine?.receiverUserId ?? null];
        notifier.addTool(userIds, 'due_date_changed', tool, { params: { dueBackDate: dueDate ?? '' } });
      },
    );
    notifier.sendNotifications();
    return addShortfalls(outcome, toolLines.length, shortfalls);
  },
});
