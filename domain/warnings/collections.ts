import { z } from 'zod';

import { nullableCalendarDateSchema } from '@/domain/calendarDate';
import { qualifications } from '@/domain/qualifications/collections';
import { defineCollection } from '@/domain/records/defineCollection';
import { idSchema, textSchema, timestampSchema } from '@/domain/schemas';

/** A tool went to a person without a card that its category requires. Its ID is the transfer line's. */
export const cardWarnings = defineCollection({
  schema: z.object({
    /** The receiver. */
    userId: idSchema,
    fromUserId: idSchema,
    /** Who went on: the sender, or the receiver if the sender may not read their qualifications. */
    confirmedByUserId: idSchema,
    toolId: idSchema,
    /** The event of that confirmation. All members read the event, so it does not refer back. */
    eventId: idSchema,
    missingQualifications: z.array(z.object({ type: textSchema, expiredOn: nullableCalendarDateSchema })),
    /** The line was then rejected, cancelled or undone. */
    isReversed: z.boolean(),
    occurredAt: timestampSchema,
    at: timestampSchema,
  }),
  visibility: qualifications.visibility,
  getClosedAt: (warning) => warning.at,
});
