import { chunk } from 'es-toolkit';

import { getRepairError, getRetireError } from '@/domain/condition/lifecycle';
import { getFoundReportError } from '@/domain/condition/reportChecks';
import { getTransferError } from '@/domain/custody/custodyChecks';
import { MAX_TRANSFER_LINE_COUNT, toQuantityLine, toToolLines } from '@/domain/custody/custodyState';
import { planMove, planToolAction, type MovePlan } from '@/domain/custody/movePlans';
import { splitToolLines } from '@/domain/custody/transferParts';
import type { Destination, LoanTerms } from '@/domain/custody/types';
import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { groupUnits } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

/** One operation of an action on several tools, with the tools that it names. */
export type ToolOperation = {
  [Name in OperationName]: { op: Name; payload: OperationPayload<Name>; tools: readonly Tool[] };
}[OperationName];

/** For each operation that changes a tool's condition, why `user` cannot apply it to `tool`, or null. */
export const CONDITION_CHECKS = {
  retireTool: getRetireError,
  // Recording the outcome of an open repair replaces it.
  markRepaired: (tool) => getRepairError(tool) ?? (tool.repairId ? 'repair_open' : null),
  reportFound: (tool, user) => getFoundReportError(user, tool),
  reinstateTool: (tool) => (isUnretired(tool) ? 'tool_not_retired' : null),
} satisfies Partial<Record<OperationName, (tool: Tool, user: User) => ErrorCode | null>>;

export type ConditionOperationName = keyof typeof CONDITION_CHECKS;

/** A move to a warehouse is a check-in, and any other is a transfer. */
export function planMoveTo(
  reader: RecordReader,
  user: User,
  tools: readonly Tool[],
  destination: Destination,
): MovePlan {
  return destination.toType === 'warehouse'
    ? planMove(reader, user, tools, 'checkIn')
    : planToolAction(reader, user, tools, (tool) => getTransferError(reader, user, tool, destination));
}

export function listMoveOperations(
  tools: readonly Tool[],
  destination: Destination,
  terms: LoanTerms,
  batchKey: string,
): ToolOperation[] {
  const toolsByPart = chunk(tools, MAX_TRANSFER_LINE_COUNT);
  return splitToolLines(tools, batchKey).map((part, index) => ({
    tools: toolsByPart[index] ?? [],
    ...(destination.toType === 'warehouse'
      ? { op: 'checkInTools', payload: { placeId: destination.toId, ...part } }
      : { op: 'transferTools', payload: { ...destination, ...terms, ...part } }),
  }));
}

export function listConditionOperations(
  op: ConditionOperationName,
  allTools: readonly Tool[],
  { note, placeId }: { note: string | null; placeId: string },
): ToolOperation[] {
  return chunk(allTools, MAX_TRANSFER_LINE_COUNT).flatMap((partTools): ToolOperation[] => {
    if (op === 'reportFound')
      return [{ op, payload: { lines: toToolLines(partTools), placeId }, tools: partTools }];
    return groupUnits(partTools).map(({ tool, tools }) => {
      const { id: toolId, custodyOperationId, damageReportCount } = tool;
      if (op === 'reinstateTool') return { op, payload: { toolId, custodyOperationId, placeId }, tools };
      const payload = { ...toQuantityLine(tool, tools.length), note };
      return op === 'retireTool'
        ? { op, payload, tools }
        : { op, payload: { ...payload, seenReportCount: damageReportCount }, tools };
    });
  });
}
