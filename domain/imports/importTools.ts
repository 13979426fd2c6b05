import { difference, union } from 'es-toolkit';
import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import {
  assertAliasUnused,
  assertLabelCodeUnused,
  MAX_ALIAS_COUNT,
  scannedCodeSchema,
  toAliasCode,
} from '@/domain/tools/toolCodes';
import { assertIdentifiersUnused, toolDetailsSchema } from '@/domain/tools/toolDetails';
import { createToolFields, recordToolEvent, requireUnretiredTool } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { defineImport } from './defineImport';
import {
  canAssignHolder,
  getImportedCustody,
  importedCustodySchema,
  UNASSIGNED_CUSTODY_ID,
} from './importedCustody';

export const MAX_TOOL_LINE_COUNT = 500;

const linksSchema = z.object({
  aliasCodes: z.array(scannedCodeSchema).max(MAX_ALIAS_COUNT).default([]),
  kitId: idSchema.optional(),
});

const newToolSchema = linksSchema.extend({
  details: toolDetailsSchema,
  custody: importedCustodySchema,
  qrCode: labelCodeSchema,
  /** A hash of a row that has no asset number. The tool's ID derives from it, so a repeat finds the tool. */
  rowKey: z.guid().optional(),
});

const toolUpdateSchema = linksSchema.extend({
  toolId: idSchema,
  /** Its `seenValues` also name the kit that `kitId` replaces. */
  changes: toolDetailsSchema.omit({ assetNo: true }).partial().extend(EDIT_FIELDS),
  custody: importedCustodySchema.pick({ holderUserId: true }),
});

export type ToolImportLine = z.input<typeof newToolSchema | typeof toolUpdateSchema>;

export function getImportedToolId(rowKey: string): string {
  return `row-${rowKey}`;
}

/** Returns the old labels and the kit that a tool has after the line. An import removes neither. */
function mergeLinks(
  context: OperationContext,
  line: z.output<typeof linksSchema>,
  current: Pick<Tool, 'id' | 'aliasCodes' | 'kitId'>,
) {
  const aliasCodes = union(current.aliasCodes, line.aliasCodes.map(toAliasCode));
  const kitId = line.kitId ? context.requireRecord('kits', line.kitId).id : current.kitId;
  for (const code of difference(aliasCodes, current.aliasCodes)) assertAliasUnused(context, code, current.id);
  if (aliasCodes.length > MAX_ALIAS_COUNT)
    throw new OperationError('too_many_old_labels', { maximum: MAX_ALIAS_COUNT });
  if (
    kitId &&
    kitId !== current.kitId &&
    context.queryRecords('tools', 'kitId', kitId).length >= MAX_KIT_TOOL_COUNT
  )
    throw new OperationError('kit_full', { maximum: MAX_KIT_TOOL_COUNT });
  return { aliasCodes, kitId };
}

function createTool(context: OperationContext, line: z.output<typeof newToolSchema>, index: number): void {
  const { details, custody, qrCode, rowKey } = line;
  const id = rowKey ? getImportedToolId(rowKey) : context.createId('tools', index);
  const [assetNoOwner] = context.queryRecords('tools', 'assetNoKey', normalizeCode(details.assetNo));
  const isRepeat = rowKey ? !!context.getRecord('tools', id) : assetNoOwner?.name === details.name;
  if (isRepeat) return;
  assertIdentifiersUnused(context, details, null);
  assertLabelCodeUnused(context, qrCode);
  const fields = createToolFields({
    ...details,
    ...mergeLinks(context, line, { id, aliasCodes: [], kitId: null }),
    ...getImportedCustody(context, custody),
    ...(!custody.holderUserId && { custodyOperationId: UNASSIGNED_CUSTODY_ID }),
    companyId: context.companyId,
    qrCode,
  });
  context.writeRecord('tools', { ...fields, id });
  if (fields.status === 'retired') updateRetiredLabel(context, id);
  recordToolEvent(context, id, 'register', {
    placeId: custody.placeId ?? null,
    toUserId: custody.holderUserId ?? null,
  });
}

function updateTool(context: OperationContext, line: z.output<typeof toolUpdateSchema>): void {
  const tool = requireUnretiredTool(context, line.toolId);
  assertIdentifiersUnused(context, line.changes, tool.id);
  const toUserId = canAssignHolder(tool) && line.custody.holderUserId;
  const { aliasCodes } = mergeLinks(context, line, tool);
  applyWholeEdit(context, 'tools', tool.id, { ...line.changes, kitId: line.kitId }, { toolName: tool.name });
  context.updateRecord('tools', tool.id, {
    aliasCodes,
    ...(toUserId && getImportedCustody(context, line.custody)),
  });
  if (toUserId) recordToolEvent(context, tool.id, 'transfer', { toUserId });
}

/** Creates tools and updates their details. A line that was already applied changes nothing. */
export const importTools = defineImport({
  lineSchema: z.union([newToolSchema, toolUpdateSchema]),
  maxLineCount: MAX_TOOL_LINE_COUNT,
  listLineReads: (line) => [
    ...('toolId' in line
      ? toRecordKeys('tools', [line.toolId])
      : toRecordKeys('places', [line.custody.placeId])),
    ...toRecordKeys('users', [line.custody.holderUserId]),
    ...toRecordKeys('kits', [line.kitId]),
  ],
  applyLine: (context, line, index) =>
    'toolId' in line ? updateTool(context, line) : createTool(context, line, index),
});
