import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { idSchema, nullableTextSchema, textSchema, timestampSchema } from '@/domain/schemas';
import { custodySnapshotSchema } from '@/domain/tools/custodySnapshot';

export const theftReports = defineCollection({
  schema: z.object({
    placeId: idSchema,
    caseNumber: nullableTextSchema,
    theftDate: textSchema,
    note: nullableTextSchema,
    userId: idSchema,
    /** The number of its `theftLines`. The report is deleted with the last one. */
    lineCount: z.number(),
    /** A report can take several operations, and notifies each person once. */
    notifiedUserIds: z.array(idSchema),
  }),
  visibility: OFFICE,
  getName: (report, reader): string | undefined => reader.getRecord('places', report.placeId)?.name,
});

/** One tool of a theft report. Its ID is that of `getTheftLineId`. */
export const theftLines = defineCollection({
  schema: z.object({
    reportId: idSchema,
    toolId: idSchema,
    /** The tool's `custodyOperationId` once it was missing. It has the same until it is found or retired. */
    custodyOperationId: idSchema,
    /** Null if the tool was missing before the report. */
    previousCustody: custodySnapshotSchema.nullable(),
    at: timestampSchema,
  }),
  visibility: OFFICE,
  getName: (line, reader): string | undefined => reader.getRecord('tools', line.toolId)?.name,
});
