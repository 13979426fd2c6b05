import { sumBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import {
  applyOperation,
  createRejection,
  parseOperation,
  type ParsedOperation,
} from '@/domain/operations/applyOperation';
import { createFailure } from '@/domain/operations/errors';
import {
  MAX_BATCH_LENGTH,
  RequestError,
  type PushRequest,
  type PushResponse,
  type SequenceState,
} from '@/domain/operations/protocol';
import { isAnonymousOperation } from '@/domain/operations/registry';
import { getResultId, SCHEMA_VERSION, toOperationResult } from '@/domain/operations/types';
import type { Operation, OperationResult, StoredOperationResult } from '@/domain/operations/types';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import type { RecordReader, RecordWrite } from '@/domain/records/types';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/auth/access';
import type { Committer } from '@/functions/commit/Committer';

const MAX_COMMIT_BYTES = 4 * 1024 * 1024;
/** Below the 500 KB limit of a replica page on the phone. */
const MAX_RECORD_BYTES = 480_000;

/** Returns the size of `writes`, or infinity when one record exceeds `MAX_RECORD_BYTES`. */
function measureWrites(writes: RecordWrite[]): number {
  return sumBy(writes, ({ record }) => {
    const byteCount = Buffer.byteLength(JSON.stringify(record));
    return byteCount > MAX_RECORD_BYTES ? Infinity : byteCount;
  });
}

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

/** Touches every record that the batch is known to read, so that one bulk read loads them all. */
function prefetchReads(reader: RecordReader, caller: Caller, batch: ParsedOperation[]): void {
  reader.getRecord('companies', caller.companyId);
  for (const { operation, reads } of batch) {
    reader.getRecord('operationResults', getResultId(caller.userId, operation.clientId));
    for (const { collection, id } of reads) reader.getRecord(collection, id);
  }
}

function applyBatch(
  reader: RecordReader,
  caller: Caller,
  batch: ParsedOperation[],
  sequence: SequenceState,
  sentAt: number,
) {
  const { companyId, userId } = caller;
  const { sequenceNumber, committedAt: now } = sequence;
  const overlay = new RecordOverlay(reader);
  const results: OperationResult[] = [];
  const unexpectedErrors: unknown[] = [];
  let commitBytes = 0;

  for (const parsed of batch) {
    const { clientId } = parsed.operation;
    const resultId = getResultId(userId, clientId);
    const storedResult = overlay.getRecord('operationResults', resultId);
    if (storedResult) {
      results.push(toOperationResult(storedResult));
      continue;
    }
    let effect = applyOperation(parsed, {
      reader: overlay,
      companyId,
      userId,
      now,
      clockOffsetMs: now - sentAt,
    });
    const effectBytes = measureWrites(effect.writes);
    if (effectBytes > MAX_COMMIT_BYTES) effect = createRejection(createFailure('payload_too_large'));
    else if ((commitBytes += effectBytes) > MAX_COMMIT_BYTES) break;

    for (const { collection, record } of effect.writes) overlay.writeRecord(collection, record);
    if (effect.unexpectedError) unexpectedErrors.push(effect.unexpectedError);
    const result: StoredOperationResult = {
      ...effect.outcome,
      id: resultId,
      userId,
      clientId,
      sequenceNumber,
    };
    if (!isAnonymousOperation(parsed.operation)) overlay.writeRecord('operationResults', result);
    // Without a write there may be no commit, and the client must not wait for its sequence number.
    else if (effect.writes.length === 0) result.sequenceNumber = sequenceNumber - 1;
    results.push(toOperationResult(result));
  }
  return { writes: overlay.listWrites(), value: { results, unexpectedErrors } };
}

/** Applies a prefix of `request.operations`, in order, in one commit. A repeated `clientId` applies once. */
export async function pushOperations(
  committer: Committer,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  assertSameSession(caller, request);
  const batchLength = sumBy(request.operations, ({ payload }) => JSON.stringify(payload ?? null).length);
  if (batchLength > MAX_BATCH_LENGTH) {
    throw new RequestError(
      'invalid-argument',
      `Payloads must total <= ${MAX_BATCH_LENGTH} characters, received ${batchLength}`,
    );
  }
  const batch = selectCommittablePrefix(request.operations).map(parseOperation);
  const { results, unexpectedErrors } = await committer.commitPlan(caller.companyId, (reader, sequence) => {
    prefetchReads(reader, caller, batch);
    requireActiveUser(caller, reader.getRecord('users', caller.userId));
    return applyBatch(reader, caller, batch, sequence, request.sentAt);
  });
  for (const error of unexpectedErrors) logger.error('An operation handler threw', error);
  return { results };
}
