import { isEqual, pick } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { Timestamp } from '@/domain/records/types';
import { getMovedAt, isSameLocation } from '@/domain/tools/custodyMarks';
import { sortToolEvents } from '@/domain/tools/toolHistory';
import { endPeriod, listOpenPeriods, type OpenToolPeriod } from '@/domain/tools/toolPeriods';
import { deriveCustodyMarks, listEndedPeriods } from '@/domain/tools/trackCustody';
import type { Tool, ToolEvent } from '@/domain/tools/types';

import type { TransferLine } from './types';

const STATE_BEFORE_HISTORY = {
  status: 'available',
  isDamaged: false,
  holderUserId: null,
  expectedPlaceId: null,
  lastMove: null,
  missingReport: null,
  damageReport: null,
} satisfies Partial<Tool>;

/** Returns whether a `transfer` or `return` event moved the tool itself, and was not undone. An import has no line. */
function isImmediateMove(event: ToolEvent, lines: readonly TransferLine[]): boolean {
  const toId = event.toUserId ?? event.placeId;
  return lines
    .filter((line) => line.createdAt === event.at && line.toId === toId)
    .every(
      (line) =>
        line.state === 'accepted' && line.decidedAt === event.at && line.decidedByUserId === event.userId,
    );
}

function getEventChanges(tool: Tool, event: ToolEvent, lines: readonly TransferLine[]): Partial<Tool> {
  const location = { holderUserId: event.toUserId, expectedPlaceId: event.placeId };
  switch (event.type) {
    case 'transfer':
    case 'return':
      return isImmediateMove(event, lines) ? location : {};
    case 'register':
    case 'accept':
    case 'check_in':
    case 'found':
    case 'retire':
    case 'reinstate':
      return { ...location, status: 'available' };
    case 'missing':
      return { status: 'missing', holderUserId: null, lastHolderUserId: tool.holderUserId };
    case 'repaired':
      return { isDamaged: false };
    default:
      return event.type === 'damaged' || event.reasonCode === 'arrived_damaged' ? { isDamaged: true } : {};
  }
}

function storePeriod(transaction: RecordTransaction, period: OpenToolPeriod, endedAt: Timestamp): void {
  const id = deriveRecordId([period.toolId, period.type, period.startedAt, endedAt].join('/'), 'toolPeriods');
  // With `endedAt` as its time of writing, an old period does not stay in replicas.
  if (endedAt > period.startedAt && !transaction.getRecord('toolPeriods', id))
    transaction.setRecord('toolPeriods', { ...endPeriod(period, endedAt, endedAt), id });
}

/** Stores the periods that `events` ended, and returns the state of the tool after them. */
function replayEvents(transaction: RecordTransaction, initialTool: Tool, events: readonly ToolEvent[]): Tool {
  const lines = transaction.queryRecords('transferLines', 'toolId', initialTool.id);
  return events.reduce((previousTool, event) => {
    const tool = { ...previousTool, ...getEventChanges(previousTool, event, lines) };
    // Who was then responsible for a van or jobsite is unknown.
    const { holderUserId: responsibleUserId, expectedPlaceId } = previousTool;
    const previousCustody = { responsibleUserId, expectedPlaceId };
    const transition = { previousTool, previousCustody, tool, at: event.occurredAt };
    for (const period of listEndedPeriods(transaction, transition))
      storePeriod(transaction, period, event.occurredAt);
    return { ...tool, ...deriveCustodyMarks(transaction, transition) };
  }, initialTool);
}

/** Derives the marks and periods of a tool from its events of format 1, which have no `custody`. */
export const deriveToolPeriods = defineMigration({
  collection: 'tools',
  migrateRecord(transaction, tool) {
    const events = sortToolEvents(transaction.queryRecords('toolEvents', 'toolId', tool.id))
      .filter((event) => !event.custody)
      .reverse();
    const [firstEvent, lastEvent] = [events[0], events.at(-1)];
    if (!firstEvent || !lastEvent || firstEvent === lastEvent) return;
    const initialTool = { ...tool, ...STATE_BEFORE_HISTORY, custodyChangedAt: firstEvent.occurredAt };
    const replayedTool = replayEvents(transaction, initialTool, events);
    const lastingTypes = listOpenPeriods(transaction, tool)
      .filter((period) => period.startedAt <= lastEvent.occurredAt)
      .map((period) => period.type);
    // An operation since the upgrade has stored the rest of such a period, from the last event on.
    for (const period of listOpenPeriods(transaction, replayedTool))
      if (!lastingTypes.includes(period.type)) storePeriod(transaction, period, lastEvent.occurredAt);

    const movedAt = getMovedAt(tool);
    const isMovedAtLate =
      isSameLocation(tool, replayedTool) &&
      movedAt <= lastEvent.occurredAt &&
      movedAt > getMovedAt(replayedTool);
    const marks = {
      lastMove: (isMovedAtLate ? replayedTool : tool).lastMove,
      damageReport: (lastingTypes.includes('damaged') && replayedTool.isDamaged ? replayedTool : tool)
        .damageReport,
    };
    if (!isEqual(marks, pick(tool, ['lastMove', 'damageReport'])))
      transaction.updateRecord('tools', tool.id, marks);
  },
});
