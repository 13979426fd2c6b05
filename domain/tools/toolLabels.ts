import { z } from 'zod';

import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { Role } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { updateRetiredLabel } from './retiredLabels';
import {
  assertAliasUnused,
  classifyScannedCode,
  MAX_ALIAS_COUNT,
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

/** Makes one more label open a tool. Its own label and its NFC tag keep working. */
export const linkToolLabel = defineOperation({
  ...labelOperationDefaults,
  applyPayload(context, { toolId, scannedCode }) {
    const tool = requireUnretiredTool(context, toolId);
    const { kind, code } = classifyScannedCode(scannedCode);
    if ([tool.qrCode, tool.barcode, ...tool.aliasCodes].includes(code)) return;
    // As an alias, a manufacturer barcode would make every unit of the model open this tool.
    if (kind === 'barcode') {
      if (tool.barcode) throw new OperationError('tool_has_barcode', { toolName: tool.name });
      assertIdentifiersUnused(context, { barcode: code }, toolId);
      applyEdit(context, 'tools', toolId, { barcode: code });
      return;
    }
    assertAliasUnused(context, code, toolId);
    if (tool.aliasCodes.length >= MAX_ALIAS_COUNT) {
      throw new OperationError('too_many_labels', { maximum: MAX_ALIAS_COUNT });
    }
    context.updateRecord('tools', toolId, { aliasCodes: [...tool.aliasCodes, code] });
  },
});

/** Frees a linked label, also that of a retired tool, so that it can be linked to the right one. */
export const unlinkToolLabel = defineOperation({
  ...labelOperationDefaults,
  applyPayload(context, { toolId, scannedCode }) {
    const { aliasCodes } = context.requireRecord('tools', toolId);
    const code = toAliasCode(scannedCode);
    context.updateRecord('tools', toolId, { aliasCodes: aliasCodes.filter((alias) => alias !== code) });
    updateRetiredLabel(context, toolId);
  },
});
