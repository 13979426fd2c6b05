import { hasRole } from '@/domain/people/roles';
import { getIdSeed } from '@/domain/records/recordIds';
import type { RecordKey, RecordReader, RecordWrite, Timestamp } from '@/domain/records/types';

import { OperationContext } from './context';
import type { OperationDefinition } from './defineOperation';
import { createFailure, OperationError, toFailure, type Failure } from './errors';
import { MAX_PAYLOAD_LENGTH } from './protocol';
import { getOperationDefinition } from './registry';
import type { Operation, OperationOutcome } from './types';

export type ParsedOperation = { operation: Operation; reads: RecordKey[] } & (
  { error: Failure } | { error: null; definition: OperationDefinition; payload: unknown }
);

export interface OperationEnvironment {
  reader: RecordReader;
  companyId: string;
  userId: string;
  now: Timestamp;
  /** The server's clock minus the phone's. */
  clockOffsetMs?: number;
}

export interface OperationEffect {
  outcome: OperationOutcome;
  /** Empty when the operation is rejected. */
  writes: RecordWrite[];
  /** What the handler threw, when that was not an `OperationError`. */
  unexpectedError?: unknown;
}

export function createRejection(error: Failure): OperationEffect {
  return { outcome: { status: 'rejected', error, rejectedLines: [] }, writes: [] };
}

/** Validates `operation` once, so that it can be applied any number of times. */
export function parseOperation(operation: Operation): ParsedOperation {
  const definition = getOperationDefinition(operation.op);
  if (!definition) return { operation, reads: [], error: createFailure('unknown_operation') };
  if (JSON.stringify(operation.payload ?? null).length > MAX_PAYLOAD_LENGTH) {
    return { operation, reads: [], error: createFailure('payload_too_large') };
  }
  const parsed = definition.schema.safeParse(operation.payload);
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.').slice(0, 100) ?? '';
    return { operation, reads: [], error: createFailure('invalid_payload', { field }) };
  }
  return {
    operation,
    reads: definition.listReads(parsed.data),
    error: null,
    definition,
    payload: parsed.data,
  };
}

/** Computes the effect of one operation without modifying `reader`. Never throws. */
export function applyOperation(parsed: ParsedOperation, environment: OperationEnvironment): OperationEffect {
  if (parsed.error) return createRejection(parsed.error);
  const { definition, operation, payload } = parsed;
  const { reader, companyId, userId, now, clockOffsetMs = 0 } = environment;
  const user = reader.getRecord('users', userId);
  if (user?.status !== 'active' || !hasRole(user, ...definition.roles)) {
    return createRejection(createFailure('permission_denied'));
  }
  const context = new OperationContext({
    reader,
    companyId,
    user,
    now,
    clientId: operation.clientId,
    idSeed: getIdSeed(definition.isAnonymous ? '' : userId, operation.clientId),
    occurredAt: Math.min(
      Math.max(operation.occurredAt + clockOffsetMs, operation.minOccurredAt ?? 0, 0),
      now,
    ),
  });
  try {
    if (context.company.isDemo && !definition.isAllowedInDemo) throw new OperationError('demo_restricted');
    const outcome: OperationOutcome = {
      status: 'applied',
      error: null,
      rejectedLines: [],
      ...definition.applyPayload(context, payload),
    };
    return { outcome, writes: outcome.status === 'rejected' ? [] : context.listWrites() };
  } catch (error) {
    const rejection = createRejection(toFailure(error));
    return error instanceof OperationError ? rejection : { ...rejection, unexpectedError: error };
  }
}
