import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { getToolLocationName } from '@/domain/custody/destinations';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit, applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { RecordReader } from '@/domain/records/types';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema, nameSchema, nullableIdSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';
import { requireUnretiredTool } from '@/domain/tools/toolRecords';

/** A whole kit fits in one transfer. */
export const MAX_KIT_TOOL_COUNT = MAX_TRANSFER_LINE_COUNT;

export const kitDetailsSchema = z.object({ name: nameSchema });

const toolIdsSchema = z.array(idSchema).max(MAX_KIT_TOOL_COUNT).default([]);

/** For each added tool, the kit in which the user saw it. */
const seenKitIdsSchema = z.record(idSchema, nullableIdSchema).default({});
type SeenKitIds = z.output<typeof seenKitIdsSchema>;

export function getSeenKitIds(reader: RecordReader, toolIds: readonly string[]): SeenKitIds {
  return Object.fromEntries(toolIds.map((id) => [id, reader.getRecord('tools', id)?.kitId ?? null]));
}

/** Lists the distinct people and places that have tools of the kit. */
export function listKitLocationNames(reader: RecordReader, kitId: string): string[] {
  return uniq(
    reader.queryRecords('tools', 'kitId', kitId).map((tool) => getToolLocationName(reader, tool)),
  ).filter(Boolean);
}

/** Moves tools into a kit that has `initialToolCount` tools. A refused tool does not undo the other changes. */
function addKitTools(
  context: OperationContext,
  kitId: string,
  toolIds: readonly string[],
  seenKitIds: SeenKitIds,
  initialToolCount: number,
): Pick<OperationOutcome, 'rejectedLines'> {
  let toolCount = initialToolCount;
  const { rejectedLines } = applyLines(
    context,
    toolIds,
    (toolId) => toolId,
    (toolId) => {
      const tool = requireUnretiredTool(context, toolId);
      if (tool.kitId === kitId) return;
      if (tool.poolId) throw new OperationError('tool_in_pool', { toolName: tool.name });
      if (toolCount >= MAX_KIT_TOOL_COUNT)
        throw new OperationError('kit_full', { maximum: MAX_KIT_TOOL_COUNT });
      const seenValues = tool.kitId && toolId in seenKitIds ? { kitId: seenKitIds[toolId] } : {};
      applyWholeEdit(context, 'tools', toolId, { kitId, seenValues }, { toolName: tool.name });
      toolCount += 1;
    },
  );
  return { rejectedLines };
}

const createKit = defineOperation({
  schema: kitDetailsSchema.extend({
    qrCode: labelCodeSchema,
    toolIds: toolIdsSchema,
    seenKitIds: seenKitIdsSchema,
  }),
  roles: CATALOG_ROLES,
  listReads: ({ toolIds }) => toRecordKeys('tools', toolIds),
  applyPayload(context, { toolIds, seenKitIds, ...fields }) {
    assertLabelCodeUnused(context, fields.qrCode);
    const kit = context.createRecord('kits', { ...fields, aliasCodes: [] });
    return addKitTools(context, kit.id, toolIds, seenKitIds, 0);
  },
});

/** Takes differences instead of the whole tool list, so that concurrent edits of one kit both survive. */
const updateKit = defineOperation({
  schema: kitDetailsSchema.partial().extend({
    ...EDIT_FIELDS,
    kitId: idSchema,
    addedToolIds: toolIdsSchema,
    removedToolIds: toolIdsSchema,
    seenKitIds: seenKitIdsSchema,
  }),
  roles: CATALOG_ROLES,
  listReads: ({ kitId, addedToolIds }) => [
    ...toRecordKeys('kits', [kitId]),
    ...toRecordKeys('tools', addedToolIds),
  ],
  applyPayload(context, { kitId, addedToolIds, removedToolIds, seenKitIds, ...edit }) {
    const kitTools = context.queryRecords('tools', 'kitId', kitId);
    applyEdit(context, 'kits', kitId, edit);
    const removedTools = kitTools.filter((tool) => removedToolIds.includes(tool.id));
    for (const tool of removedTools) context.updateRecord('tools', tool.id, { kitId: null });
    return addKitTools(context, kitId, addedToolIds, seenKitIds, kitTools.length - removedTools.length);
  },
});

export const kitOperations = { createKit, updateKit };
