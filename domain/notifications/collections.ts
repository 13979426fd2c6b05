import { isString } from 'es-toolkit';
import { z } from 'zod';

import { messageParamsSchema } from '@/domain/operations/errors';
import { defineCollection } from '@/domain/records/defineCollection';
import type { CollectionName } from '@/domain/records/types';
import { RECIPIENT, SERVER } from '@/domain/records/visibility';
import { idSchema, timestampSchema } from '@/domain/schemas';
import { DAY_MS } from '@/domain/time';

import type { NotificationKind } from './types';

const QUEUED_EMAIL_RETENTION_MS = 7 * DAY_MS;

export const notifications = defineCollection({
  schema: z.object({
    /** The recipient's identity ID. */
    userId: idSchema,
    kind: z.custom<NotificationKind>(isString),
    /** The collection of the record that the notification opens. */
    targetType: z.custom<CollectionName>(isString),
    targetId: idSchema,
    /** `count` selects the plural form; `reasonCode` and `note` are shown as a second line. */
    params: messageParamsSchema,
    read: z.boolean(),
    /** Orders the notifications of one commit, which share `at`. */
    occurredAt: timestampSchema,
    at: timestampSchema,
  }),
  visibility: RECIPIENT,
  getClosedAt: (notification) => notification.at,
});

/** The emails and SMS that one commit causes. */
export const queuedEmails = defineCollection({
  schema: z.object({
    notificationIds: z.array(idSchema),
    inviteIds: z.array(idSchema),
    addressChangeIds: z.array(idSchema).default([]),
    at: timestampSchema,
  }),
  visibility: SERVER,
  getDeletionTime: (email) => email.at + QUEUED_EMAIL_RETENTION_MS,
});
