import { z } from 'zod';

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

/** Gives a tool its Bluetooth tag, in place of any earlier one. */
const pairBleTag = defineOperation({
  schema: toolTagSchema.extend({ batteryMillivolts: z.int().min(1).max(0xffff).nullish() }),
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, bleTagId, batteryMillivolts }) {
    assertTagAssignable(context, toolId, 'bleTagId', bleTagId);
    context.updateRecord('tools', toolId, { bleTagId, bleBatteryMillivolts: batteryMillivolts ?? null });
  },
});

/** Names the tag, so that a removal that syncs late leaves a newer tag alone. */
const removeBleTag = defineOperation({
  schema: toolTagSchema,
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, bleTagId }) {
    if (context.requireRecord('tools', toolId).bleTagId !== bleTagId) return;
    context.updateRecord('tools', toolId, { bleTagId: null, bleBatteryMillivolts: null });
  },
});

export const bleOperations = { pairBleTag, removeBleTag };
