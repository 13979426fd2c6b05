import { mapValues } from 'es-toolkit';

import type { TransferLine } from '@/domain/custody/types';
import type { OperationContext } from '@/domain/operations/context';
import type { OperationDefinition } from '@/domain/operations/defineOperation';
import { canReadQualifications } from '@/domain/qualifications/qualifications';
import type { CalendarDate, CollectionName, RecordTypes } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';
import type { ToolEvent } from '@/domain/tools/types';

import { listMissingToolCards, listOverdueInspectionNames } from './handoverWarnings';

function listWrittenRecords<C extends CollectionName>(context: OperationContext, collection: C) {
  return context
    .listWrites()
    .flatMap((write) => (write.collection === collection ? [write.record as RecordTypes[C]] : []));
}

/** A handover that syncs late is judged by the day on which it happened. */
function getEventDate(context: OperationContext, event: ToolEvent): CalendarDate {
  return toZonedDate(event.occurredAt, context.company.timeZone);
}

function recordOverdueInspections(context: OperationContext, line: TransferLine, event: ToolEvent): void {
  const tool = context.requireRecord('tools', line.toolId);
  const names = listOverdueInspectionNames(
    context,
    { tool, destination: line },
    getEventDate(context, event),
  );
  if (names.length > 0) context.updateRecord('toolEvents', event.id, { overdueInspectionNames: names });
}

function recordCardWarning(context: OperationContext, line: TransferLine, event: ToolEvent): void {
  const { id, toolId, fromUserId, toId: userId } = line;
  if (!canReadQualifications(context.requireRecord('users', event.userId), userId)) return;
  const tool = context.requireRecord('tools', toolId);
  const missingQualifications = listMissingToolCards(context, tool, userId, getEventDate(context, event));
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

function recordWarnings(context: OperationContext): void {
  const lines = listWrittenRecords(context, 'transferLines');
  const linesByToolId = new Map(lines.map((line) => [line.toolId, line]));
  for (const event of listWrittenRecords(context, 'toolEvents')) {
    const line = linesByToolId.get(event.toolId);
    if (line && event.type === 'transfer') recordOverdueInspections(context, line, event);
    if (line?.toType !== 'person') continue;
    if (event.type === 'transfer' || event.type === 'accept') recordCardWarning(context, line, event);
    if ((event.type === 'reject' || event.type === 'cancel') && context.getRecord('cardWarnings', line.id))
      context.updateRecord('cardWarnings', line.id, { isReversed: true });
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
      recordWarnings(context);
      return outcome;
    },
  })) as Operations;
}
