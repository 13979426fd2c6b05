import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { applyLines } from '@/domain/operations/defineOperation';
import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { RecordFields, RecordKey, RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';
import { getCustodyStamp } from '@/domain/tools/toolRecords';
import { deriveToolStatus, isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import { isCustodyCurrent } from './custodyChecks';
import { getToolLocationName } from './destinations';
import { ToolNotifier } from './ToolNotifier';

export const MAX_TRANSFER_LINE_COUNT = 200;

/** Names a tool and the custody state in which the user saw it. */
export const toolLineSchema = z.object({ toolId: idSchema, custodyOperationId: idSchema });
export type ToolLine = z.infer<typeof toolLineSchema>;

export const toolLinesSchema = z
  .array(toolLineSchema)
  .min(1)
  .max(MAX_TRANSFER_LINE_COUNT)
  .refine(
    (lines) => new Set(lines.map((line) => line.toolId)).size === lines.length,
    'toolId values must be distinct',
  );

export function toToolLine(tool: Tool): ToolLine {
  return { toolId: tool.id, custodyOperationId: tool.custodyOperationId };
}

export function listToolLineReads(lines: readonly ToolLine[]): RecordKey[] {
  return lines.map((line) => ({ collection: 'tools', id: line.toolId }));
}

/** Every change of a tool's custody goes through this function. `changes.status` is a request to `deriveToolStatus`. */
export function changeCustody(
  context: OperationContext,
  toolId: string,
  changes: Partial<RecordFields<'tools'>>,
): Tool {
  const fields = { pendingLineId: null, ...getCustodyStamp(context), ...changes };
  const tool = { ...context.requireRecord('tools', toolId), ...fields };
  const status = deriveToolStatus(context, tool, changes.status);
  // A loan ends at a warehouse or with retirement. A missing tool can still be found on its job.
  const dueDate = tool.dueDate && (status === 'missing' || isIssued(context, tool)) ? tool.dueDate : null;
  return context.updateRecord('tools', toolId, { ...fields, status, dueDate });
}

/** Returns the error for an operation that lost a conflict: who changed `tool`, when, and its state now. */
export function createConflictError(reader: RecordReader, tool: Tool): OperationError {
  return new OperationError('changed_by_someone_else', {
    toolName: tool.name,
    status: tool.status,
    locationName: getToolLocationName(reader, tool),
    userName: reader.getRecord('users', tool.custodyChangedByUserId)?.displayName ?? '',
    changedAt: tool.custodyChangedAt,
  });
}

export function assertToolCheck(tool: Tool, errorCode: ErrorCode | null): void {
  if (errorCode) throw new OperationError(errorCode, { toolName: tool.name });
}

/** Calls `applyToTool` for each line whose tool is in the custody state that the line names. */
export function applyToolLines(
  context: OperationContext,
  lines: readonly ToolLine[],
  applyToTool: (tool: Tool, notifier: ToolNotifier, index: number) => void,
): OperationOutcome {
  const notifier = new ToolNotifier(context);
  const outcome = applyLines(
    context,
    lines,
    (line) => line.toolId,
    (line, index) => {
      const tool = context.requireRecord('tools', line.toolId);
      if (!isCustodyCurrent(tool, line.custodyOperationId)) throw createConflictError(context, tool);
      applyToTool(tool, notifier, index);
    },
  );
  notifier.sendNotifications();
  return outcome;
}
