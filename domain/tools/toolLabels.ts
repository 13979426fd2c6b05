import { without } from 'es-toolkit';
import { z } from 'zod';

import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { RecordReader } from '@/domain/records/types';
import type { Role } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { updateRetiredLabel } from './retiredLabels';
import {
  assertAliasUnused,
  classifyScannedCode,
  MAX_ALIAS_COUNT,
  NUMBER_KINDS,
  scannedCodeSchema,
  toAliasCode,
} from './toolCodes';
import { assertIdentifiersUnused } from './toolDetails';
import { requireUnretiredTool } from './toolRecords';

const LABEL_ROLES: readonly Role[] = ['foreman', 'warehouse'];

const labelOperationDefaults = {
  schema: z.object({ toolId: idSchema, scannedCode: scannedCodeSchema }),
  roles: LABEL_ROLES,
  listReads: ({ toolId }: { toolId: string }) => toRecordKeys('tools', [toolId]),
};

const kitLabelOperationDefaults = {
  schema: z.object({ kitId: idSchema, scannedCode: scannedCodeSchema }),
  roles: LABEL_ROLES,
  listReads: ({ kitId }: { kitId: string }) => toRecordKeys('kits', [kitId]),
};

function appendAliasCode(
  reader: RecordReader,
  aliasCodes: readonly string[],
  code: string,
  ownToolId: string | null,
): string[] {
  assertAliasUnused(reader, code, ownToolId);
  if (aliasCodes.length >= MAX_ALIAS_COUNT) {
    throw new OperationError('too_many_labels', { maximum: MAX_ALIAS_COUNT });
  }
  return [...aliasCodes, code];
}

/** Makes one more label open a tool. Its own label and its NFC tag keep working. */
export const linkToolLabel = defineOperation({
  ...labelOperationDefaults,
  schema: labelOperationDefaults.schema.extend({ numberKind: z.enum(NUMBER_KINDS).nullish() }),
  applyPayload(context, { toolId, scannedCode, numberKind }) {
    const tool = requireUnretiredTool(context, toolId);
    const { kind, code } = classifyScannedCode(scannedCode, numberKind);
    if ([tool.qrCode, tool.barcode, ...tool.aliasCodes].includes(code)) return;
    // As an alias, a manufacturer barcode would make every unit of the model open this tool.
    if (kind === 'barcode') {
      if (tool.barcode) throw new OperationError('tool_has_barcode', { toolName: tool.name });
      assertIdentifiersUnused(context, { barcode: code }, toolId);
      applyEdit(context, 'tools', toolId, { barcode: code });
      return;
    }
    context.updateRecord('tools', toolId, {
      aliasCodes: appendAliasCode(context, tool.aliasCodes, code, toolId),
    });
  },
});

/** Frees a linked label, also that of a retired tool, so that it can be linked to the right one. */
export const unlinkToolLabel = defineOperation({
  ...labelOperationDefaults,
  applyPayload(context, { toolId, scannedCode }) {
    const { aliasCodes } = context.requireRecord('tools', toolId);
    context.updateRecord('tools', toolId, { aliasCodes: without(aliasCodes, toAliasCode(scannedCode)) });
    updateRetiredLabel(context, toolId);
  },
});

/** Makes one more label open a kit. A kit has no barcode, so any number is a label. */
export const linkKitLabel = defineOperation({
  ...kitLabelOperationDefaults,
  applyPayload(context, { kitId, scannedCode }) {
    const { qrCode, aliasCodes } = context.requireRecord('kits', kitId);
    const code = toAliasCode(scannedCode);
    if (code === qrCode || aliasCodes.includes(code)) return;
    context.updateRecord('kits', kitId, { aliasCodes: appendAliasCode(context, aliasCodes, code, null) });
  },
});

export const unlinkKitLabel = defineOperation({
  ...kitLabelOperationDefaults,
  applyPayload(context, { kitId, scannedCode }) {
    const { aliasCodes } = context.requireRecord('kits', kitId);
    context.updateRecord('kits', kitId, { aliasCodes: without(aliasCodes, toAliasCode(scannedCode)) });
  },
});
