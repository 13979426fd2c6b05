import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { getToolLocationName } from '@/domain/custody/destinations';
import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { RecordReader } from '@/domain/records/types';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema, nameSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';
import { requireUnretiredTool } from '@/domain/tools/toolRecords';

/** A whole kit fits in one transfer. */
export const MAX_KIT_TOOL_COUNT = MAX_TRANSFER_LINE_COUNT;

export const kitDetailsSchema = z.object({ name: nameSchema });

const toolIdsSchema = z.array(idSchema).max(MAX_KIT_TOOL_COUNT).default([]);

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
  initialToolCount: number,
): Pick<OperationOutcome, 'rejectedLines'> {
  let toolCount = initialToolCount;
  const { rejectedLines } = applyLines(
    context,
    toolIds,
    (toolId) => toolId,
    (toolId) => {
      if (requireUnretiredTool(context, toolId).kitId === kitId) return;
      if (toolCount >= MAX_KIT_TOOL_COUNT)
        throw new OperationError('kit_full', { maximum: MAX_KIT_TOOL_COUNT });
      context.updateRecord('tools', toolId, { kitId });
      toolCount += 1;
    },
  );
  return { rejectedLines };
}

const createKit = defineOperation({
  schema: kitDetailsSchema.extend({ qrCode: labelCodeSchema, toolIds: toolIdsSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ toolIds }) => toRecordKeys('tools', toolIds),
  applyPayload(context, { toolIds, ...fields }) {
    assertLabelCodeUnused(context, fields.qrCode);
    return addKitTools(context, context.createRecord('kits', fields).id, toolIds, 0);
  },
});

/** Takes differences instead of the whole tool list, so that concurrent edits of one kit both survive. */
const updateKit = defineOperation({
  schema: kitDetailsSchema
    .partial()
    .extend({ kitId: idSchema, addedToolIds: toolIdsSchema, removedToolIds: toolIdsSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ kitId, addedToolIds }) => [
    ...toRecordKeys('kits', [kitId]),
    ...toRecordKeys('tools', addedToolIds),
  ],
  applyPayload(context, { kitId, name, addedToolIds, removedToolIds }) {
    const kitTools = context.queryRecords('tools', 'kitId', kitId);
    context.updateRecord('kits', kitId, name ? { name } : {});
    const removedTools = kitTools.filter((tool) => removedToolIds.includes(tool.id));
    for (const tool of removedTools) context.updateRecord('tools', tool.id, { kitId: null });
    return addKitTools(context, kitId, addedToolIds, kitTools.length - removedTools.length);
  },
});

/** Deletes a kit. Its tools stay where they are. */
const deleteKit = defineOperation({
  schema: z.object({ kitId: idSchema }),
  roles: CATALOG_ROLES,
  listReads: ({ kitId }) => toRecordKeys('kits', [kitId]),
  applyPayload(context, { kitId }) {
    const kitTools = context.queryRecords('tools', 'kitId', kitId);
    context.deleteRecord('kits', kitId);
    for (const tool of kitTools) context.updateRecord('tools', tool.id, { kitId: null });
  },
});

export const kitOperations = { createKit, updateKit, deleteKit };
