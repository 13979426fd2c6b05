import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit, applyWholeEdit } from '@/domain/operations/applyEdit';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import { bleTagIdSchema } from './toolTags';

/** Throws unless the tool `toolId` can take the tag whose identity is `value` in `field`. */
export function assertTagAssignable(
  reader: RecordReader,
  toolId: string,
  field: 'bleTagId' | 'nfcUid',
  value: string,
): void {
  const otherTool = reader.queryRecords('tools', field, value).find((tool) => tool.id !== toolId);
  const tool = reader.getRecord('tools', toolId);
  if (!tool) throw new OperationError('not_found', { collection: 'tools' });
  if (tool.status === 'retired') throw new OperationError('tool_retired', { toolName: tool.name });
  if (otherTool)
    throw new OperationError('tag_taken', { toolName: otherTool.name, assetNo: otherTool.assetNo });
}

const toolTagSchema = z.object({ toolId: idSchema, bleTagId: bleTagIdSchema });

/** Gives a tool its Bluetooth tag, in place of the one that the user saw. */
const pairBleTag = defineOperation({
  schema: toolTagSchema.extend({ ...EDIT_FIELDS, batteryMillivolts: z.int().min(1).max(0xffff).nullish() }),
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, bleTagId, batteryMillivolts, seenValues }) {
    assertTagAssignable(context, toolId, 'bleTagId', bleTagId);
    applyWholeEdit(context, 'tools', toolId, { bleTagId, seenValues });
    context.updateRecord('tools', toolId, { bleBatteryMillivolts: batteryMillivolts ?? null });
  },
});

/** Names the tag, so that a removal that syncs late leaves a newer tag alone. */
const removeBleTag = defineOperation({
  schema: toolTagSchema,
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, bleTagId }) {
    if (context.requireRecord('tools', toolId).bleTagId !== bleTagId) return;
    applyEdit(context, 'tools', toolId, { bleTagId: null });
    context.updateRecord('tools', toolId, { bleBatteryMillivolts: null });
  },
});

export const bleOperations = { pairBleTag, removeBleTag };
