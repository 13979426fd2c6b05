import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OWNER } from '@/domain/records/visibility';
import { idSchema, textSchema } from '@/domain/schemas';

import { failureSchema } from './errors';

export const operationResults = defineCollection({
  schema: z.object({
    clientId: idSchema,
    userId: idSchema,
    status: z.enum(['applied', 'rejected', 'deferred']),
    error: failureSchema.nullable(),
    /** The lines that failed, each with the ID of the record that it names. */
    rejectedLines: z.array(z.object({ id: textSchema, error: failureSchema })),
  }),
  visibility: OWNER,
});
