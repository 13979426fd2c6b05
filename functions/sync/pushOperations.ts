import { sumBy, uniqBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { ParsedOperation } from '@/domain/operations/applyOperation';
import { createFailure } from '@/domain/operations/errors';
import { MAX_BATCH_LENGTH, RequestError } from '@/domain/operations/protocol';
import type { PushRequest, PushResponse } from '@/domain/operations/protocol';
import { getResultId, SCHEMA_VERSION, type Operation } from '@/domain/operations/types';
import type { RecordReader } from '@/domain/records/types';
import { isAnonymousOperation } from '@/domain/registry/operations';
import { parseOperation } from '@/domain/registry/parseOperation';
import { requireActiveUser, type Caller } from '@/functions/callables/access';
import type { Committer } from '@/functions/commit/Committer';
import { normalizeJson } from '@/functions/commit/normalizeJson';
import { IdCollisionError, PermanentDatabaseError } from '@/functions/commit/RecordDatabase';

import { applyBatch, type BatchOutput, type PushBatch } from './applyBatch';

/** The SDK takes seconds to report a refused query. This allows four refusals per request, within its timeout. */
const BATCH_REDUCTION_DIVISOR = 8;

/** Returns the leading operations that this server understands and that may share a commit. */
function selectCommittablePrefix(operations: Operation[]): Operation[] {
  const isAnonymousBatch = operations.slice(0, 1).some(isAnonymousOperation);
  const endIndex = operations.findIndex(
    (operation) =>
      operation.schemaVersion > SCHEMA_VERSION || isAnonymousOperation(operation) !== isAnonymousBatch,
  );
  if (endIndex === 0) throw new RequestError('unavailable', `schemaVersion must be <= ${SCHEMA_VERSION}`);
  return endIndex === -1 ? operations : operations.slice(0, endIndex);
}

/** Turns an operation that can never be committed into a rejection, so that those behind it proceed. */
function rejectOperation(operation: Operation, cause: unknown): ParsedOperation {
  logger.error(`Operation ${operation.op} cannot be committed`, cause);
  return { operation, reads: [], error: createFailure('internal_error') };
}

function prepareOperation(operation: Operation): ParsedOperation {
  try {
    return parseOperation({ ...operation, payload: normalizeJson(operation.payload) });
  } catch (error) {
    return rejectOperation(operation, error);
  }
}

/** Touches every record that the batch is known to read, so that one bulk read loads them all. */
function prefetchReads(
  reader: RecordReader,
  caller: Caller,
  { operations, readsEveryResult }: PushBatch,
): void {
  reader.getRecord('companies', caller.companyId);
  for (const { operation } of readsEveryResult ? operations : operations.slice(0, 1))
    reader.getRecord('operationResults', getResultId(caller.userId, operation.clientId));
  for (const { collection, id } of operations.flatMap(({ reads }) => reads)) reader.getRecord(collection, id);
}

/** Returns what to try after the database refused `batch`: a shorter prefix, until the cause stands alone. */
function reduceBatch(batch: PushBatch, error: PermanentDatabaseError): PushBatch {
  const { operations } = batch;
  if (error instanceof IdCollisionError && !batch.readsEveryResult)
    return { ...batch, readsEveryResult: true };
  if (operations.every((parsed) => parsed.error)) throw error;
  return {
    ...batch,
    operations:
      operations.length > 1
        ? operations.slice(0, Math.ceil(operations.length / BATCH_REDUCTION_DIVISOR))
        : operations.map(({ operation }) => rejectOperation(operation, error)),
  };
}

/** Commits a prefix of `batch`. */
async function commitBatch(committer: Committer, caller: Caller, batch: PushBatch): Promise<BatchOutput> {
  try {
    return await committer.commitPlan(caller.companyId, (reader, sequence) => {
      prefetchReads(reader, caller, batch);
      requireActiveUser(caller, reader.getRecord('users', caller.userId));
      return applyBatch(reader, caller, batch, sequence);
    });
  } catch (error) {
    if (!(error instanceof PermanentDatabaseError)) throw error;
    return commitBatch(committer, caller, reduceBatch(batch, error));
  }
}

/** Applies a prefix of `request.operations`, in order, in one commit. A repeated `clientId` applies once. */
export async function pushOperations(
  committer: Committer,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  // Measured on arrival, so that time in the commit queue does not count as clock error.
  const clockOffsetMs = committer.getTime() - request.sentAt;
  const batchLength = sumBy(request.operations, ({ payload }) => JSON.stringify(payload ?? null).length);
  if (batchLength > MAX_BATCH_LENGTH) {
    throw new RequestError(
      'invalid-argument',
      `Payloads must total <= ${MAX_BATCH_LENGTH} characters, received ${batchLength}`,
    );
  }
  const operations = selectCommittablePrefix(request.operations);
  const { results, unexpectedErrors } = await commitBatch(committer, caller, {
    operations: operations.map(prepareOperation),
    clockOffsetMs,
    readsEveryResult: uniqBy(operations, ({ clientId }) => clientId).length < operations.length,
  });
  for (const error of unexpectedErrors) logger.error('An operation handler threw', error);
  return { results };
}
