import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { SERVER } from '@/domain/records/visibility';
import { idSchema, nullableTextSchema, textSchema } from '@/domain/schemas';

/** An unfinished erasure of one person. A root record leaves no tombstone, so what it holds of them ends with it. */
export const erasures = defineCollection({
  schema: z.object({
    companyId: idSchema,
    userId: idSchema,
    /** Every identity that the user can have had. */
    identityIds: z.array(idSchema),
    /** Each address and name that other records may have copied, with the text that takes its place. */
    replacements: z.array(z.object({ text: textSchema, replacement: textSchema })),
    /** Null while the name stays. */
    replacementName: nullableTextSchema,
    /** The pass in progress, and the last record that it has processed. */
    passKey: nullableTextSchema,
    lastRecordId: nullableTextSchema,
  }),
  visibility: SERVER,
  isRoot: true,
});
