import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { RecordKey } from '@/domain/records/types';
import { CATALOG_ROLES, type Role } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

export interface LinePosition {
  index: number;
  /** Null in a payload of release 1.0.0, which listed no imports. */
  importId: string | null;
}

/** Defines an operation whose lines apply independently. The ID of a rejected line is its index. */
export function defineImport<LineSchema extends z.ZodType>(options: {
  lineSchema: LineSchema;
  maxLineCount: number;
  roles?: readonly Role[];
  listLineReads(line: z.output<LineSchema>): RecordKey[];
  applyLine(context: OperationContext, line: z.output<LineSchema>, position: LinePosition): void;
}) {
  return defineOperation({
    schema: z.object({
      importId: idSchema.nullable().default(null),
      lines: z.array(options.lineSchema).min(1).max(options.maxLineCount),
    }),
    roles: options.roles ?? CATALOG_ROLES,
    listReads: ({ importId, lines }) => [
      ...toRecordKeys('imports', [importId]),
      ...lines.flatMap(options.listLineReads),
    ],
    applyPayload(context, { importId, lines }) {
      if (importId) context.requireRecord('imports', importId);
      return applyLines(
        context,
        lines,
        (_line, index) => String(index),
        (line, index) => options.applyLine(context, line, { index, importId }),
      );
    },
  });
}
