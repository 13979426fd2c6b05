import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation } from '@/domain/operations/defineOperation';
import type { RecordKey } from '@/domain/records/types';
import { CATALOG_ROLES } from '@/domain/roles';

/** Defines an operation whose lines apply independently. The ID of a rejected line is its index. */
export function defineImport<LineSchema extends z.ZodType>(options: {
  lineSchema: LineSchema;
  maxLineCount: number;
  listLineReads(line: z.output<LineSchema>): RecordKey[];
  applyLine(context: OperationContext, line: z.output<LineSchema>, index: number): void;
}) {
  return defineOperation({
    schema: z.object({ lines: z.array(options.lineSchema).min(1).max(options.maxLineCount) }),
    roles: CATALOG_ROLES,
    listReads: ({ lines }) => lines.flatMap(options.listLineReads),
    applyPayload: (context, { lines }) =>
      applyLines(
        context,
        lines,
        (_line, index) => String(index),
        (line, index) => options.applyLine(context, line, index),
      ),
  });
}
