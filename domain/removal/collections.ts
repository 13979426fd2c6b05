import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { idSchema, nullableIdSchema, textSchema, timestampSchema } from '@/domain/schemas';

import { RESTORABLE_COLLECTIONS } from './types';

/** A record that has left its collection and can return to it. Its ID is that record's. */
export const removedRecords = defineCollection({
  schema: z.object({
    collection: z.enum(RESTORABLE_COLLECTIONS),
    /** Never money, because an operation of any role can read it on the server. */
    fields: z.record(textSchema, z.unknown()),
    /** `deleted`: it had never been used. */
    reason: z.enum(['deleted', 'archived', 'merged']).default('deleted'),
    /** The record with which it was removed, and with which it returns. */
    ownerId: nullableIdSchema.default(null),
    removedByUserId: idSchema,
    removedAt: timestampSchema,
  }),
  visibility: OFFICE,
  deferredRecords: 'all',
});
