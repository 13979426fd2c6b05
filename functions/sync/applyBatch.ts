import { mapValues, sumBy } from 'es-toolkit';

import { applyOperation } from '@/domain/operations/applyOperation';
import type {
  OperationEffect,
  OperationEnvironment,
  ParsedOperation,
} from '@/domain/operations/applyOperation';
import { createFailure, type Failure } from '@/domain/operations/errors';
import type { SequenceState, Session } from '@/domain/operations/protocol';
import { getResultId, toOperationResult } from '@/domain/operations/types';
import type { OperationOutcome, OperationResult, StoredOperationResult } from '@/domain/operations/types';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import type { RecordReader, RecordWrite } from '@/domain/records/types';
import { isAnonymousOperation } from '@/domain/registry/operations';
import { estimateValueBytes, estimateWriteBytes, MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import type { CommitPlan } from '@/functions/commit/Committer';
import { normalizeJson } from '@/functions/commit/normalizeJson';
import { ReadMemo } from '@/functions/commit/ReadMemo';

import { omitStoredAmounts } from './omitStoredAmounts';

/** Below the 500 KB limit of a stored value on the phone. It also limits one result. */
export const MAX_RECORD_BYTES = 480_000;
/** Leaves room for the sequence document and for the longer length prefixes of long strings. */
const MAX_BATCH_BYTES = MAX_COMMIT_BYTES * 0.97;
const SHORTENED_PARAM_LENGTH = 40;

export interface PushBatch {
  operations: ParsedOperation[];
  clockOffsetMs: number;
  /**
   * Otherwise a new first operation saves the reads of the others' results, because an outbox is applied in order.
   * If one of them has a result all the same, the database refuses the commit that creates it again.
   */
  readsEveryResult: boolean;
}

export interface BatchOutput {
  results: OperationResult[];
  unexpectedErrors: unknown[];
}

interface EvaluatedOperation {
  effect: OperationEffect;
  result: StoredOperationResult;
  byteCount: number;
}

/** An effect depends on the time of the commit, and each attempt has a sequence state of its own. */
const memosByAttempt = new WeakMap<SequenceState, ReadMemo<ParsedOperation, EvaluatedOperation>>();

function getAttemptMemo(sequence: SequenceState): ReadMemo<ParsedOperation, EvaluatedOperation> {
  const memo = memosByAttempt.get(sequence) ?? new ReadMemo();
  memosByAttempt.set(sequence, memo);
  return memo;
}

/** Returns the size of an operation's writes and result, or infinity when one of them is oversized. */
function measureOperation(
  reader: RecordReader,
  writes: RecordWrite[],
  result: StoredOperationResult,
): number {
  const byteCounts = writes.map(({ collection, record }) => {
    // Only a record that was read has a sequence number, so this causes no further read.
    const previousRecord = record.sequenceNumber ? reader.getRecord(collection, record.id) : undefined;
    return estimateWriteBytes({ collection, record, previousRecord });
  });
  byteCounts.push(estimateWriteBytes({ collection: 'operationResults', record: result }));
  return sumBy(byteCounts, (byteCount) => (byteCount > MAX_RECORD_BYTES ? Infinity : byteCount));
}

function shortenFailure({ code, params }: Failure): Failure {
  const shortParams = mapValues(params, (value) =>
    typeof value === 'string' && value.length > SHORTENED_PARAM_LENGTH
      ? `${value.slice(0, SHORTENED_PARAM_LENGTH)}…`
      : value,
  );
  return { code, params: shortParams };
}

/** A large outcome keeps every rejected line, with shorter names in its messages. */
function compactOutcome(outcome: OperationOutcome): OperationOutcome {
  if (estimateValueBytes(outcome) <= MAX_RECORD_BYTES / 2) return outcome;
  const rejectedLines = outcome.rejectedLines.map((line) => ({ ...line, error: shortenFailure(line.error) }));
  return { ...outcome, rejectedLines };
}

/** Applies one operation, or rejects it when no commit could hold it. */
function evaluateOperation(
  parsed: ParsedOperation,
  environment: OperationEnvironment,
  sequenceNumber: number,
): EvaluatedOperation {
  const { operation } = parsed;
  const { reader, userId } = environment;
  const { clientId } = operation;
  const effect = applyOperation(parsed, environment);
  const outcome = normalizeJson(compactOutcome(omitStoredAmounts(effect.outcome)));
  const result = { id: getResultId(userId, clientId), userId, clientId, sequenceNumber, ...outcome };
  // Without a write there may be no commit, and the client must not wait for its sequence number.
  if (isAnonymousOperation(operation) && effect.writes.length === 0) result.sequenceNumber -= 1;
  const byteCount = measureOperation(reader, effect.writes, result);
  if (byteCount <= MAX_BATCH_BYTES) return { effect, result, byteCount };
  const rejection = { operation, reads: [], error: createFailure('payload_too_large') };
  return evaluateOperation(rejection, environment, sequenceNumber);
}

/** Plans the commit of the longest prefix of `operations` that fits in one commit. The prefix is never empty. */
export function applyBatch(
  reader: RecordReader,
  { companyId, userId }: Session,
  { operations, clockOffsetMs, readsEveryResult }: PushBatch,
  sequence: SequenceState,
): CommitPlan<BatchOutput> {
  const { sequenceNumber, committedAt: now } = sequence;
  const memo = getAttemptMemo(sequence);
  const overlay = new RecordOverlay(reader);
  const output: BatchOutput = { results: [], unexpectedErrors: [] };
  let batchBytes = 0;

  function getStoredResult({ operation }: ParsedOperation) {
    return overlay.getRecord('operationResults', getResultId(userId, operation.clientId));
  }

  const mayHaveResults = readsEveryResult || operations.slice(0, 1).some(getStoredResult);
  for (const parsed of operations) {
    const storedResult = mayHaveResults && getStoredResult(parsed);
    if (storedResult) {
      output.results.push(toOperationResult(storedResult));
      // A stored result adds nothing to the commit. Counting it limits the size of the response.
      if ((batchBytes += estimateValueBytes(storedResult)) > MAX_BATCH_BYTES) break;
      continue;
    }
    const { effect, result, byteCount } = memo.getValue(parsed, overlay, (trackedReader) =>
      evaluateOperation(
        parsed,
        { reader: trackedReader, companyId, userId, now, clockOffsetMs },
        sequenceNumber,
      ),
    );
    if ((batchBytes += byteCount) > MAX_BATCH_BYTES) break;

    for (const { collection, record } of effect.writes) overlay.writeRecord(collection, record);
    if (effect.unexpectedError) output.unexpectedErrors.push(effect.unexpectedError);
    if (!isAnonymousOperation(parsed.operation)) overlay.writeRecord('operationResults', result);
    output.results.push(toOperationResult(result));
  }
  const writes = overlay
    .listWrites()
    .map((write) => ({ ...write, isCreate: write.collection === 'operationResults' }));
  return { writes, value: output };
}
