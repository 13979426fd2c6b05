import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { SERVER } from '@/domain/records/visibility';
import { idSchema, timestampSchema } from '@/domain/schemas';
import { DAY_MS } from '@/domain/time';

const SEEN_EVENT_RETENTION_MS = 90 * DAY_MS;

/** A tool event of type `seen`. It has no user, and its collection is closed to clients. */
export const seenEvents = defineCollection({
  schema: z.object({
    toolId: idSchema,
    type: z.literal('seen'),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    occurredAt: timestampSchema,
    at: timestampSchema,
  }),
  visibility: SERVER,
  getDeletionTime: (event) => event.at + SEEN_EVENT_RETENTION_MS,
});
