import { isEqual } from 'es-toolkit';

import { getIdSeed } from '@/domain/records/recordIds';
import type { RecordKey, RecordReader, RecordWrite, Timestamp } from '@/domain/records/types';

import { OperationContext } from './context';
import { getAccessError, type OperationDefinition } from './defineOperation';
import { createFailure, OperationError, toFailure, type Failure } from './errors';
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

export function createRejectedEffect(error: Failure): OperationEffect {
  return { outcome: { status: 'rejected', error, rejectedLines: [] }, writes: [] };
}

/** Adds the edit conflicts to `outcome`. They reject the operation if it changes nothing else in `reader`. */
function addEditConflicts(
  outcome: OperationOutcome,
  context: OperationContext,
  reader: RecordReader,
): OperationOutcome {
  const [conflict] = context.editConflicts;
  if (!conflict) return outcome;
  const rejectedLines = [...context.editConflicts, ...outcome.rejectedLines];
  const hasChanges = context
    .listWrites()
    .some(({ collection, record }) => !isEqual(record, reader.getRecord(collection, record.id)));
  return hasChanges
    ? { ...outcome, rejectedLines }
    : { status: 'rejected', error: conflict.error, rejectedLines };
}

/** Computes the effect of one operation without modifying `reader`. Never throws. */
export function applyOperation(parsed: ParsedOperation, environment: OperationEnvironment): OperationEffect {
  if (parsed.error) return createRejectedEffect(parsed.error);
  const { definition, operation, payload } = parsed;
  const { reader, companyId, userId, now, clockOffsetMs = 0 } = environment;
  const user = reader.getRecord('users', userId);
  const company = reader.getRecord('companies', companyId);
  if (!user || !company) return createRejectedEffect(createFailure('permission_denied'));
  const accessError = getAccessError(definition, user, company);
  if (accessError) return createRejectedEffect(createFailure(accessError));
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
    const outcome = addEditConflicts(
      { status: 'applied', error: null, rejectedLines: [], ...definition.applyPayload(context, payload) },
      context,
      reader,
    );
    return { outcome, writes: outcome.status === 'rejected' ? [] : context.listWrites() };
  } catch (error) {
    const rejection = createRejectedEffect(toFailure(error));
    return error instanceof OperationError ? rejection : { ...rejection, unexpectedError: error };
  }
}
