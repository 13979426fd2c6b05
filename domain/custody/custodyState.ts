import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines } from '@/domain/operations/defineOperation';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import type { OperationOutcome, RejectedLine } from '@/domain/operations/types';
import {
  getLastDeparture,
  pickUnits,
  poolLineSchema,
  type PickOptions,
  type PoolLine,
} from '@/domain/pools/pickUnits';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { addShortfalls, listShortfalls } from '@/domain/pools/shortfalls';
import { getUnitSource, groupUnits } from '@/domain/pools/unitGroups';
import type { RecordFields, RecordKey, RecordReader, Timestamp } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';
import { getCustodyStamp } from '@/domain/tools/toolRecords';
import { deriveToolStatus, getDisplayStatus, isIssued } from '@/domain/tools/toolStatus';
import { trackCustody } from '@/domain/tools/trackCustody';
import type { Tool } from '@/domain/tools/types';

import { isCustodyCurrent } from './custodyChecks';
import { getToolLocationName } from './destinations';
import { ToolNotifier } from './ToolNotifier';
import { settleToolRequests } from './toolRequests';

export const MAX_TRANSFER_LINE_COUNT = 200;

/** Names a tool and the custody state in which the user saw it. */
export const toolLineSchema = z.object({ toolId: idSchema, custodyOperationId: idSchema });

export const custodyLineSchema = z.union([
  toolLineSchema,
  poolLineSchema.refine(({ quantity }) => quantity <= MAX_TRANSFER_LINE_COUNT),
]);
export type ToolLine = z.output<typeof custodyLineSchema>;

export function isPoolLine(line: object): line is PoolLine {
  return 'poolId' in line;
}

/** Returns the schema of a list of `lineSchema` and pool lines, which names 1 to `MAX_TRANSFER_LINE_COUNT` tools. */
export function createToolLinesSchema<Line extends { toolId: string }, Input>(
  lineSchema: z.ZodType<Line, Input>,
) {
  return z
    .array(z.union([lineSchema, poolLineSchema]))
    .min(1)
    .max(MAX_TRANSFER_LINE_COUNT)
    .refine(
      (lines) => sumBy(lines, (line) => (isPoolLine(line) ? line.quantity : 1)) <= MAX_TRANSFER_LINE_COUNT,
      `lines must name at most ${MAX_TRANSFER_LINE_COUNT} tools`,
    )
    .refine((lines) => {
      const toolIds = listNamedToolIds(lines);
      return new Set(toolIds).size === toolIds.length;
    }, 'toolId values must be distinct');
}

export const toolLinesSchema = createToolLinesSchema(toolLineSchema);

function listNamedToolIds(lines: readonly ({ toolId: string } | PoolLine)[]): string[] {
  return lines.flatMap((line) => (isPoolLine(line) ? [] : line.toolId));
}

/** Returns the line for a single tool, or for `quantity` units from where the unit `tool` is. */
export function toQuantityLine(tool: Tool, quantity: number): ToolLine {
  const poolId = getUnitPoolId(tool);
  return poolId
    ? { poolId, source: getUnitSource(tool), quantity }
    : { toolId: tool.id, custodyOperationId: tool.custodyOperationId };
}

export function toToolLine(tool: Tool): ToolLine {
  return toQuantityLine(tool, 1);
}

export function toToolLines(tools: readonly Tool[]): ToolLine[] {
  return groupUnits(tools).map((group) => toQuantityLine(group.tool, group.tools.length));
}

export function listToolLineReads(lines: readonly ({ toolId: string } | PoolLine)[]): RecordKey[] {
  return lines.map((line) =>
    isPoolLine(line) ? { collection: 'pools', id: line.poolId } : { collection: 'tools', id: line.toolId },
  );
}

/** Returns the units that the pool lines among `lines` stand for, and what is lacking. */
export function pickLineUnits(
  reader: RecordReader,
  lines: readonly ({ toolId: string } | PoolLine)[],
  options?: PickOptions,
): { units: Tool[]; shortfalls: RejectedLine[] } {
  const poolLines = lines.filter(isPoolLine);
  const units = pickUnits(reader, poolLines, listNamedToolIds(lines), options);
  return { units, shortfalls: listShortfalls(reader, poolLines, units) };
}

/**
 * Every change of a tool's custody goes through this function. `changes.status` is a request to `deriveToolStatus`.
 * An undo passes as `restoredMovedAt` what `getMovedAt` returned before the move.
 */
export function changeCustody(
  context: OperationContext,
  toolId: string,
  changes: Partial<RecordFields<'tools'>>,
  restoredMovedAt?: Timestamp | null,
): Tool {
  const fields = { pendingLineId: null, ...getCustodyStamp(context), ...changes };
  const previousTool = context.requireRecord('tools', toolId);
  const tool = { ...previousTool, ...fields };
  const status = deriveToolStatus(context, tool, changes.status);
  // A loan ends at a warehouse or with retirement. A missing tool can still be found on its job.
  const dueDate = tool.dueDate && (status === 'missing' || isIssued(context, tool)) ? tool.dueDate : null;
  const lastDeparture = getLastDeparture(previousTool, { ...tool, status });
  context.updateRecord('tools', toolId, { ...fields, status, dueDate, lastDeparture });
  trackCustody(context, previousTool, restoredMovedAt);
  settleToolRequests(context, previousTool);
  return context.requireRecord('tools', toolId);
}

/** Returns the error for an operation that lost a conflict: who changed `tool`, when, and its state now. */
export function createConflictError(reader: RecordReader, tool: Tool): OperationError {
  return new OperationError('changed_by_someone_else', {
    toolName: tool.name,
    status: getDisplayStatus(reader, tool),
    locationName: getToolLocationName(reader, tool),
    userName: reader.getRecord('users', tool.custodyChangedByUserId)?.displayName ?? '',
    changedAt: tool.custodyChangedAt,
  });
}

export function assertToolCheck(tool: Tool, errorCode: ErrorCode | null): void {
  if (errorCode) throw new OperationError(errorCode, { toolName: tool.name });
}

interface ToolLineOptions extends PickOptions {
  /** Lists who, beside the user, is told that the pool `poolId` had too few units. */
  listShortfallUserIds?(poolId: string): (string | null)[];
}

/**
 * Calls `applyToTool` for each line whose tool is in the custody state that the line names, with the line's index, and
 * then for each unit that the pool lines pick, with the indexes that follow.
 */
export function applyToolLines(
  context: OperationContext,
  lines: readonly ToolLine[],
  applyToTool: (tool: Tool, notifier: ToolNotifier, index: number) => void,
  { listShortfallUserIds, ...pickOptions }: ToolLineOptions = {},
): OperationOutcome {
  const notifier = new ToolNotifier(context);
  const { units, shortfalls } = pickLineUnits(context, lines, pickOptions);
  const entries = [
    ...lines.flatMap((line, index) => (isPoolLine(line) ? [] : { ...line, poolId: null, index })),
    ...units.map(({ id: toolId, custodyOperationId, poolId }, unitIndex) => ({
      toolId,
      custodyOperationId,
      poolId,
      index: lines.length + unitIndex,
    })),
  ];
  const outcome = applyLines(
    context,
    entries,
    (entry) => entry.poolId ?? entry.toolId,
    ({ toolId, custodyOperationId, poolId, index }) => {
      const tool = context.requireRecord('tools', toolId);
      if (!isCustodyCurrent(tool, custodyOperationId)) throw createConflictError(context, tool);
      // A transfer line is of a pool exactly if its sender named the pool, as their later operations then do too.
      applyToTool(tool.poolId === poolId ? tool : { ...tool, poolId }, notifier, index);
    },
  );
  notifier.sendNotifications();
  const result = addShortfalls(outcome, entries.length, shortfalls);
  const knownShortfalls = shortfalls.filter(({ error }) => error.code === 'pool_shortfall');
  if (!listShortfallUserIds || knownShortfalls.length === 0 || outcome.error) return result;
  for (const { id, error } of knownShortfalls)
    notifyUsers(
      context,
      [context.user.id, ...listShortfallUserIds(id)],
      { kind: 'pool_shortfall', targetType: 'pools', targetId: id, params: error.params },
      { includesActor: true },
    );
  // Even if no unit existed the operation applies, because a rejected one would tell nobody else.
  return { ...result, status: 'applied', error: null };
}
