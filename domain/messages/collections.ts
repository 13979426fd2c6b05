import { z } from 'zod';

import { SINGLE_PHOTO_FIELDS } from '@/domain/photos/photoFields';
import { defineCollection } from '@/domain/records/defineCollection';
import { PARTICIPANTS } from '@/domain/records/visibility';
import { idSchema, nullableTextSchema, nullableTimestampSchema, timestampSchema } from '@/domain/schemas';

/** One participant's side of a conversation. */
const participantStateSchema = z.object({
  receivedCount: z.number(),
  readCount: z.number(),
  /** When a message last caused a notification, and so an email, for this participant. */
  notifiedAt: nullableTimestampSchema,
});

/** Its ID derives from `participantIds`, so two people who both start it offline get the same one. */
export const conversations = defineCollection({
  schema: z.object({
    /** Identity IDs. */
    participantIds: z.array(idSchema),
    statesByUserId: z.record(idSchema, participantStateSchema),
    lastMessageAt: timestampSchema,
    lastMessageOccurredAt: nullableTimestampSchema.default(null),
    lastSenderId: idSchema,
    /** The start of the last message, null when it is only a photo, or empty when it was erased. */
    lastMessagePreview: nullableTextSchema,
  }),
  visibility: PARTICIPANTS,
  isLinkTarget: true,
});

export const messages = defineCollection({
  schema: z.object({
    conversationId: idSchema,
    participantIds: z.array(idSchema),
    senderId: idSchema,
    body: nullableTextSchema,
    /** When it was written. Null in messages of release 1.0.0. */
    occurredAt: nullableTimestampSchema.default(null),
    /** When it arrived. Strictly increasing within a conversation, so a late message is never above a read one. */
    at: timestampSchema,
    ...SINGLE_PHOTO_FIELDS,
  }),
  visibility: PARTICIPANTS,
  getClosedAt: (message) => message.at,
  deferredRecords: 'closed',
  getName: (message) => message.body ?? undefined,
});
