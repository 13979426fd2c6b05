import { z } from 'zod';

import type { User } from '@/domain/people/types';
import type { Timestamp } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import type { Operation, OperationResult } from './types';

export const MAX_BATCH_SIZE = 500;
/** Characters of JSON in one operation's payload. */
export const MAX_PAYLOAD_LENGTH = 400_000;
/** Characters of JSON in all payloads of one push. */
export const MAX_BATCH_LENGTH = 2_000_000;
export const MAX_RESULT_LOOKUP_COUNT = 1000;

export const sessionSchema = z.object({ companyId: idSchema, userId: idSchema });

/** Identifies a signed-in user. Every sync request names it, and the server compares it with the token. */
export type Session = z.infer<typeof sessionSchema>;

/** A company's sequence document. */
export interface SequenceState {
  sequenceNumber: number;
  /** A change tells every client to discard its replica and load it again. */
  replicaGeneration: number;
  /** The server's time at the commit. */
  committedAt: Timestamp;
}

/** The callable status codes that the server uses. */
export type RequestErrorCode = 'invalid-argument' | 'unauthenticated' | 'permission-denied' | 'unavailable';

/** The `details` of a callable error that carries a `RequestError`. */
export interface RequestErrorDetails {
  requestErrorCode: RequestErrorCode;
}

/** Refuses a whole request. Nothing of it is stored, so the client may send it again. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

// Only `clientId` can fail the request. Any other malformed field rejects its own operation.
const sentOperationSchema = z.object({
  clientId: idSchema,
  op: z.string().catch(''),
  payload: z.unknown().default(null),
  schemaVersion: z.number().catch(0),
  occurredAt: z.number().catch(Number.MAX_SAFE_INTEGER),
  minOccurredAt: z.number().optional().catch(undefined),
});

const partialOperationSchema = sentOperationSchema.extend({
  payload: z.string().min(1).max(MAX_PAYLOAD_LENGTH),
  payloadOffset: z.int().min(0),
  payloadLength: z.int().min(1).max(MAX_PAYLOAD_LENGTH),
});

/** An operation whose `payload` is a slice of its JSON, which has `payloadLength` characters in all. */
export type PartialOperation = z.infer<typeof partialOperationSchema>;

export const pushRequestSchema = sessionSchema
  .extend({
    sentAt: z.number(),
    operations: z.array(sentOperationSchema).max(MAX_BATCH_SIZE),
    partialOperation: partialOperationSchema.optional(),
  })
  .refine(
    ({ operations, partialOperation }) =>
      partialOperation ? operations.length === 0 : operations.length > 0,
    'Expected either operations or partialOperation',
  );

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushContent = Pick<PushRequest, 'operations' | 'partialOperation'>;

export function listSentOperations({ operations, partialOperation }: PushContent): Operation[] {
  return partialOperation ? [partialOperation] : operations;
}

export interface PushResponse {
  /** Results for a prefix of the request's operations. The client sends the remainder again. */
  results: OperationResult[];
  /** While a partial operation is incomplete, the `payloadOffset` of its next part. */
  receivedLength?: number;
}

export const replicaHeadRequestSchema = sessionSchema.extend({
  clientIds: z.array(idSchema).max(MAX_RESULT_LOOKUP_COUNT),
});

export type ReplicaHeadRequest = z.infer<typeof replicaHeadRequestSchema>;

/** `revoked`: the office signed this phone out, or the user no longer exists. `erased`: disabled for good. */
export type AccessState = User['status'] | 'revoked' | 'erased';

export type ReplicaHead =
  | { access: Exclude<AccessState, 'active'> }
  | ({ access: 'active'; user: User; results: OperationResult[] } & SequenceState);
