import type { OperationContext } from '@/domain/operations/context';
import type { RecordReader, Timestamp } from '@/domain/records/types';

import { getCustodyAt, getDamageReport, getMissingReport, getMovedAt, isSameLocation } from './custodyMarks';
import { endPeriod, getLocationPeriod, listOpenPeriods, type OpenToolPeriod } from './toolPeriods';
import { isIssued } from './toolStatus';
import type { Custody, Tool } from './types';

export interface CustodyTransition {
  previousTool: Tool;
  /** The custody of `previousTool`, as far as it is known. */
  previousCustody: Custody;
  tool: Tool;
  at: Timestamp;
  /** For an undo, since when the tool had been where it returns to. The undone move then never happened. */
  restoredMovedAt?: Timestamp | null;
}

function getLastMove({ previousTool, previousCustody, tool, at, restoredMovedAt }: CustodyTransition) {
  const since = getMovedAt(previousTool);
  if (isSameLocation(previousTool, tool)) return previousTool.lastMove ?? { at: since, from: null };
  return restoredMovedAt ? { at: restoredMovedAt, from: null } : { at, from: { ...previousCustody, since } };
}

/** Returns who last had the tool: the responsible person or, in a warehouse, the one from whom it came. */
function getLastUserId(reader: RecordReader, { previousTool, previousCustody, tool, at }: CustodyTransition) {
  // An import sets a holder and a condition at once.
  if (!isSameLocation(previousTool, tool))
    return tool.status === 'missing' ? tool.lastHolderUserId : tool.holderUserId;
  if (at < getMovedAt(previousTool) || isIssued(reader, tool)) return previousCustody.responsibleUserId;
  return previousTool.lastMove?.from?.responsibleUserId ?? null;
}

export function deriveCustodyMarks(
  reader: RecordReader,
  transition: CustodyTransition,
): Pick<Tool, 'lastMove' | 'missingReport' | 'damageReport'> {
  const { previousTool, tool, at } = transition;
  const createReport = () => ({ at, userId: getLastUserId(reader, transition) });
  return {
    lastMove: getLastMove(transition),
    missingReport: tool.status === 'missing' ? (getMissingReport(previousTool) ?? createReport()) : null,
    damageReport: tool.isDamaged ? (getDamageReport(previousTool) ?? createReport()) : null,
  };
}

export function listEndedPeriods(
  reader: RecordReader,
  { previousTool, tool, at, restoredMovedAt }: CustodyTransition,
): OpenToolPeriod[] {
  const isEnded = {
    location: !isSameLocation(previousTool, tool) && !restoredMovedAt,
    missing: tool.status !== 'missing',
    damaged: !tool.isDamaged,
  };
  const periods = listOpenPeriods(reader, previousTool).filter((period) => isEnded[period.type]);
  // A period that ends before its start corrects its predecessor, so it is also stored outside a jobsite.
  const isInverted = isEnded.location && at < getMovedAt(previousTool);
  return isInverted && !periods.some((period) => period.placeId)
    ? [getLocationPeriod(reader, previousTool), ...periods]
    : periods;
}

/** Updates the marks and stores the ended periods of a tool whose location or condition may have just changed. */
export function trackCustody(
  context: OperationContext,
  previousTool: Tool,
  restoredMovedAt?: Timestamp | null,
): void {
  const at = context.occurredAt;
  const tool = context.requireRecord('tools', previousTool.id);
  const previousCustody = getCustodyAt(context, previousTool, at);
  const transition = { previousTool, previousCustody, tool, at, restoredMovedAt };
  context.updateRecord('tools', tool.id, deriveCustodyMarks(context, transition));
  for (const period of listEndedPeriods(context, transition))
    context.createRecord('toolPeriods', endPeriod(period, at, context.now));
}
