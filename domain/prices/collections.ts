import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OFFICE } from '@/domain/records/visibility';
import { textSchema } from '@/domain/schemas';

/** The day rates of a tool, pool or category, or the unit costs of an item. Its ID is that record's. */
export const prices = defineCollection({
  schema: z.object({
    /** Sorted by date, with one entry per date. `amountCents` has up to two decimals, and null ends the price. */
    entries: z.array(z.object({ effectiveDate: textSchema, amountCents: z.number().nullable() })),
  }),
  visibility: OFFICE,
  deferredRecords: 'all',
});
