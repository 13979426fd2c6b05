import { difference, mapValues, memoize } from 'es-toolkit';

import type { TransferLine } from '@/domain/custody/types';
import type { OperationContext } from '@/domain/operations/context';
import type { OperationDefinition } from '@/domain/operations/defineOperation';
import { canReadQualifications } from '@/domain/qualifications/qualifications';
import type { CalendarDate, CollectionName, RecordTypes, Timestamp } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';
import type { ToolEvent } from '@/domain/tools/types';

import { listMissingToolCards, listWarnedScheduleNames } from './handoverWarnings';

function listWrittenRecords<C extends CollectionName>(context: OperationContext, collection: C) {
  return context
    .listWrites()
    .flatMap((write) => (write.collection === collection ? [write.record as RecordTypes[C]] : []));
}

/** An acceptance records only what has become overdue since its transfer. A failure since then has cancelled the line. */
function recordInspectionWarnings(
  context: OperationContext,
  line: TransferLine,
  event: ToolEvent,
  toCompanyDate: (time: Timestamp) => CalendarDate,
): void {
  const date = toCompanyDate(event.occurredAt);
  const sentDate = event.type === 'accept' && toCompanyDate(line.createdAt);
  if (sentDate && date <= sentDate) return;
  const addressedTool = { tool: context.requireRecord('tools', line.toolId), destination: line };
  const failedInspectionNames = sentDate
    ? []
    : listWarnedScheduleNames(context, addressedTool, 'failed', date);
  const overdueInspectionNames = difference(
    listWarnedScheduleNames(context, addressedTool, 'overdue', date),
    sentDate ? listWarnedScheduleNames(context, addressedTool, 'overdue', sentDate) : [],
  );
  if (failedInspectionNames.length + overdueInspectionNames.length > 0)
    context.updateRecord('toolEvents', event.id, { failedInspectionNames, overdueInspectionNames });
}

function recordCardWarning(
  context: OperationContext,
  line: TransferLine,
  event: ToolEvent,
  date: CalendarDate,
): void {
  const { id, toolId, fromUserId, toId: userId } = line;
  if (line.toType !== 'person') return;
  if (!canReadQualifications(context, context.requireRecord('users', event.userId), userId)) return;
  const tool = context.requireRecord('tools', toolId);
  const missingQualifications = listMissingToolCards(context, tool, userId, date);
  if (missingQualifications.length === 0 || context.getRecord('cardWarnings', id)) return;
  context.setRecord('cardWarnings', {
    id,
    userId,
    fromUserId,
    confirmedByUserId: event.userId,
    toolId,
    eventId: event.id,
    missingQualifications,
    isReversed: false,
    occurredAt: event.occurredAt,
    at: event.at,
  });
}

function reverseCardWarning(context: OperationContext, { id, toType }: TransferLine): void {
  if (toType === 'person' && context.getRecord('cardWarnings', id))
    context.updateRecord('cardWarnings', id, { isReversed: true });
}

/** A handover that syncs late is judged by the day on which it occurred. */
function recordWarnings(context: OperationContext): void {
  const toCompanyDate = memoize((time: Timestamp) => toZonedDate(time, context.company.timeZone));
  const lines = listWrittenRecords(context, 'transferLines');
  const linesByToolId = new Map(lines.map((line) => [line.toolId, line]));
  for (const event of listWrittenRecords(context, 'toolEvents')) {
    const line = linesByToolId.get(event.toolId);
    if (!line) continue;
    if (event.type === 'transfer' || event.type === 'accept') {
      recordInspectionWarnings(context, line, event, toCompanyDate);
      recordCardWarning(context, line, event, toCompanyDate(event.occurredAt));
    } else if (event.type === 'reject' || event.type === 'cancel') reverseCardWarning(context, line);
  }
}

/**
 * Makes each of `operations` also record the warnings of the transfer lines that it writes. Its outcome stays the
 * same, so a warning neither refuses a handover nor shows in the sender's result.
 */
export function addWarningRecording<Operations extends Record<string, OperationDefinition>>(
  operations: Operations,
): Operations {
  return mapValues(operations, (definition): OperationDefinition => ({
    ...definition,
    applyPayload(context, payload) {
      const outcome = definition.applyPayload(context, payload);
      if (context.company.hasHandoverRules) recordWarnings(context);
      return outcome;
    },
  })) as Operations;
}
