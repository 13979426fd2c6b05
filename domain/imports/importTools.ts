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
import { reclaimLabelCode } from '@/domain/removal/removalRules';
import { restoreUsedRecord, takeRemovedRecord } from '@/domain/removal/restoreRecord';
import { idSchema } from '@/domain/schemas';
import { ensureCategory, findCategory } from '@/domain/tools/categories';
import { keepFormerCategory } from '@/domain/tools/dayRates';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';
import {
  assertAliasUnused,
  assertLabelCodeUnused,
  MAX_ALIAS_COUNT,
  scannedCodeSchema,
  toAliasCode,
} from '@/domain/tools/toolCodes';
import { assertIdentifiersUnused, toolDetailsSchema } from '@/domain/tools/toolDetails';
import { purchaseEditSchema, writeToolPurchase, type PurchaseEdit } from '@/domain/tools/toolPurchases';
import { createToolFields, isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { defineImport, type LinePosition } from './defineImport';
import {
  getImportedCustody,
  importedCustodySchema,
  isUnmoved,
  recordImportEvent,
  replaceImportedCustody,
} from './importedCustody';
import { importedPoolSchema, joinImportedPool } from './importedPools';
import { deleteImportedSchedules, importedSchedulesSchema, importSchedules } from './importedSchedules';
import { createOrigin, markImportedEdits, rowMemorySchema, updateOrigin } from './origins';

export const MAX_TOOL_LINE_COUNT = 500;

const sharedFieldsSchema = z.object({
  aliasCodes: z.array(scannedCodeSchema).max(MAX_ALIAS_COUNT).default([]),
  kitId: idSchema.optional(),
  purchase: purchaseEditSchema.omit({ photoId: true, seenPhotoId: true }).optional(),
  schedules: importedSchedulesSchema.optional(),
  memory: rowMemorySchema.optional(),
});

const newToolSchema = sharedFieldsSchema.extend({
  details: toolDetailsSchema,
  custody: importedCustodySchema,
  qrCode: labelCodeSchema,
  /** A hash of a row that has no asset number. The tool's ID derives from it, so a repeat finds the tool. */
  rowKey: z.guid().optional(),
  /** The removed tool whose ID and label the new one takes. */
  removedId: idSchema.optional(),
  pool: importedPoolSchema.optional(),
});

const toolUpdateSchema = sharedFieldsSchema.extend({
  toolId: idSchema,
  /** Its `seenValues` also name the kit that `kitId` replaces. */
  changes: toolDetailsSchema.partial().extend(EDIT_FIELDS),
  /** Ignored once the tool has moved. */
  custody: importedCustodySchema,
  /** Otherwise `custody` can only name the holder of an available tool, as in release 1.0.0. */
  replacesCustody: z.boolean().default(false),
});

export type ToolImportLine = z.input<typeof newToolSchema | typeof toolUpdateSchema>;

export function getImportedToolId(rowKey: string): string {
  return `row-${rowKey}`;
}

/** Returns the old labels and the kit that a tool has after the line. An import removes neither. */
function mergeLinks(
  context: OperationContext,
  line: z.output<typeof sharedFieldsSchema>,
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

function importCategory(context: OperationContext, name: string, importId: string | null): void {
  const newCategory = !findCategory(context, name) && ensureCategory(context, name);
  if (newCategory) createOrigin(context, 'categories', newCategory.id, { importId });
}

function importPurchase(context: OperationContext, toolId: string, edit: PurchaseEdit): void {
  writeToolPurchase(context, toolId, edit, applyWholeEdit);
  markImportedEdits(context, 'toolPurchases', toolId);
}

function createTool(
  context: OperationContext,
  line: z.output<typeof newToolSchema>,
  { index, importId }: LinePosition,
): void {
  const { details, custody, rowKey } = line;
  const knownId = line.removedId ?? (rowKey && getImportedToolId(rowKey));
  const [assetNoOwner] = context.queryRecords('tools', 'assetNoKey', normalizeCode(details.assetNo));
  const isRepeat = knownId ? !!context.getRecord('tools', knownId) : assetNoOwner?.name === details.name;
  if (isRepeat || restoreUsedRecord(context, 'tools', line.removedId)) return;
  const removedTool = takeRemovedRecord(context, 'tools', knownId);
  const id = removedTool?.id ?? (rowKey ? getImportedToolId(rowKey) : context.createId('tools', index));
  if (rowKey && context.getRecord('tools', id)) return;
  const qrCode = removedTool?.qrCode === line.qrCode ? reclaimLabelCode(context, line.qrCode) : line.qrCode;
  assertIdentifiersUnused(context, details, null);
  assertLabelCodeUnused(context, qrCode);
  const fields = createToolFields({
    ...details,
    ...mergeLinks(context, line, { id, aliasCodes: [], kitId: null }),
    ...getImportedCustody(context, custody),
    companyId: context.companyId,
    qrCode,
  });
  context.writeRecord('tools', { ...fields, id });
  if (line.pool) joinImportedPool(context, line.pool, { ...fields, id });
  // The removed tool's values came from an import that was undone.
  if (removedTool && context.getRecord('toolPurchases', id)) context.deleteRecord('toolPurchases', id);
  if (line.purchase) importPurchase(context, id, line.purchase);
  if (removedTool?.hasOwnSchedules) deleteImportedSchedules(context, id);
  importSchedules(context, id, line.schedules);
  if (fields.status === 'retired') updateRetiredLabel(context, id);
  importCategory(context, details.category, importId);
  recordImportEvent(context, id, 'register', custody);
  const origin = { ...line.memory, importId, aliasCount: fields.aliasCodes.length };
  createOrigin(context, 'tools', id, origin, { isNewId: !removedTool });
}

function updateTool(
  context: OperationContext,
  line: z.output<typeof toolUpdateSchema>,
  { importId }: LinePosition,
): void {
  const { toolId, custody } = line;
  const tool = context.requireRecord('tools', toolId);
  if (!isUnretired(tool) && !isUnmoved(tool))
    throw new OperationError('tool_retired', { toolName: tool.name });
  if (line.kitId && tool.poolId) throw new OperationError('tool_in_pool', { toolName: tool.name });
  assertIdentifiersUnused(context, line.changes, toolId);
  const { aliasCodes } = mergeLinks(context, line, tool);
  const edit = { ...line.changes, kitId: line.kitId };
  const { assetNo = tool.assetNo, category } = applyWholeEdit(context, 'tools', toolId, edit, {
    toolName: tool.name,
  });
  context.updateRecord('tools', toolId, { aliasCodes, assetNoKey: normalizeCode(assetNo) });
  keepFormerCategory(context, tool, category ?? tool.category);
  if (category) importCategory(context, category, importId);
  const setsCustody = line.replacesCustody || (!!custody.holderUserId && tool.status === 'available');
  if (setsCustody && isUnmoved(tool)) replaceImportedCustody(context, tool, custody);
  if (!isUnretired(tool) || custody.condition === 'retired') updateRetiredLabel(context, toolId);
  markImportedEdits(context, 'tools', toolId);
  if (line.purchase) importPurchase(context, toolId, line.purchase);
  importSchedules(context, toolId, line.schedules);
  const previousAliasCount = context.getRecord('importOrigins', toolId)?.aliasCount ?? 0;
  const aliasCount = previousAliasCount + aliasCodes.length - tool.aliasCodes.length;
  updateOrigin(context, 'tools', toolId, { ...line.memory, aliasCount });
}

/** Creates tools and updates them. A line that was already applied changes nothing. */
export const importTools = defineImport({
  lineSchema: z.union([newToolSchema, toolUpdateSchema]),
  maxLineCount: MAX_TOOL_LINE_COUNT,
  listLineReads: (line) => [
    ...toRecordKeys('tools', 'toolId' in line ? [line.toolId] : []),
    ...toRecordKeys('places', [line.custody.placeId]),
    ...toRecordKeys('users', [line.custody.holderUserId]),
    ...toRecordKeys('kits', [line.kitId]),
  ],
  applyLine: (context, line, position) =>
    'toolId' in line ? updateTool(context, line, position) : createTool(context, line, position),
});
