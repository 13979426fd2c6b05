import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { SERVER } from '@/domain/records/visibility';
import { idSchema, nullableIdSchema, timestampSchema } from '@/domain/schemas';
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

/** The position of an unfinished removal of coordinates. Its ID is the company's. */
export const coordinatePurges = defineCollection({
  schema: z.object({ passIndex: z.number(), lastRecordId: nullableIdSchema }),
  visibility: SERVER,
  isRoot: true,
});
