import { z } from 'zod';

import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { defineCollection } from '@/domain/records/defineCollection';
import { OWNER } from '@/domain/records/visibility';
import { idSchema, textSchema } from '@/domain/schemas';

/** All that the warehouse may know of a person's cards, derived from them. Its ID is the user's. */
export const qualifications = defineCollection({
  schema: z.object({
    userId: idSchema,
    /** For each type with a verified card, the latest expiry. Null never expires. */
    heldTypes: z.array(z.object({ type: textSchema, expiresOn: nullableCalendarDateSchema })),
  }),
  visibility: { ...OWNER, roles: ['foreman', 'warehouse', 'manager'] },
});
