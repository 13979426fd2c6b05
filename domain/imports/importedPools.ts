import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import type { OperationContext } from '@/domain/operations/context';
import { addPoolUnit, getPoolJoinError } from '@/domain/pools/poolRecords';
import { idSchema } from '@/domain/schemas';
import { assertLabelCodeUnused } from '@/domain/tools/toolCodes';
import type { Tool } from '@/domain/tools/types';

export const importedPoolSchema = z.object({ id: idSchema, qrCode: labelCodeSchema });
export type ImportedPool = z.output<typeof importedPoolSchema>;

/** Makes a new tool a unit of `pool`, which its first unit creates. A tool that cannot be one stays single. */
export function joinImportedPool(context: OperationContext, pool: ImportedPool, tool: Tool): void {
  if (getPoolJoinError(tool, pool.id)) return;
  if (!context.getRecord('pools', pool.id)) {
    assertLabelCodeUnused(context, pool.qrCode);
    context.setRecord('pools', { ...pool, name: tool.name, toolIds: [], isDissolved: false });
  }
  addPoolUnit(context, pool.id, tool.id);
}
