import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { idSchema, textSchema, timestampSchema } from '@/domain/schemas';

import { REMOVABLE_COLLECTIONS } from './types';

/** A record that has left its collection and can return to it. Its ID is that record's. */
export const removedRecords = defineCollection({
  schema: z.object({
    collection: z.enum(REMOVABLE_COLLECTIONS),
    /** Never money, because an operation of any role can read it on the server. */
    fields: z.record(textSchema, z.unknown()),
    removedByUserId: idSchema,
    removedAt: timestampSchema,
  }),
  visibility: OFFICE,
  deferredRecords: 'all',
});
