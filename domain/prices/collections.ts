import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { nullableTextSchema, textSchema } from '@/domain/schemas';

/** The day rates of a tool, pool or category, or the unit costs of an item. Its ID is that record's. */
export const prices = defineCollection({
  schema: z.object({
    /** Sorted by date, with one entry per date. `amountCents` has up to two decimals, and null ends the price. */
    entries: z.array(z.object({ effectiveDate: textSchema, amountCents: z.number().nullable() })),
    /** For a tool, oldest first: each category name that it had, and the first day of the next one. */
    formerCategories: z.array(z.object({ name: textSchema, replacedDate: textSchema })).default([]),
    /** For a unit, the first day of its pool's rates. Null if the pool had none when the unit joined it. */
    poolJoinDate: nullableTextSchema.default(null),
  }),
  visibility: OFFICE,
  deferredRecords: 'all',
});
