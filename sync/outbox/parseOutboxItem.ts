import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { createFailure } from '@/domain/operations/errors';
import { MAX_BATCH_LENGTH } from '@/domain/operations/protocol';
import { idSchema } from '@/domain/schemas';

import { OUTBOX_FORMAT_VERSION, type OutboxItem } from './outboxItem';

/** The fields whose corruption would fail a whole push or crash a screen. The server validates the payload. */
const storedItemSchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  clientId: idSchema,
  op: z.string().min(1),
  payload: z
    .unknown()
    .refine((payload) => payload !== undefined && JSON.stringify(payload).length <= MAX_BATCH_LENGTH),
  occurredAt: z.number(),
  outboxIndex: z.number(),
  result: z.object({ sequenceNumber: z.number(), rejectedLines: z.array(z.object({})) }).nullable(),
  photos: z.array(z.object({ photoId: idSchema })),
  subjectNames: z.array(z.string()),
});

/** Parses a stored item. An unreadable one becomes a visible failure and stays stored until it is dismissed. */
export function parseOutboxItem(storageId: string, json: string | null): OutboxItem {
  const [, item] = attempt(() => JSON.parse(json ?? '') as OutboxItem | null);
  if (item && storedItemSchema.safeParse(item).success) return { ...item, storageId };
  const error = createFailure('storage_failed');
  return {
    formatVersion: OUTBOX_FORMAT_VERSION,
    storageId,
    clientId: storageId,
    op: '',
    payload: null,
    schemaVersion: 0,
    occurredAt: 0,
    outboxIndex: 0,
    attempts: 0,
    lastError: error,
    result: { clientId: storageId, status: 'rejected', error, rejectedLines: [], sequenceNumber: 0 },
    photos: [],
    subjectNames: [],
    subjectCount: 0,
    subjectKey: null,
  };
}
