import { sumBy } from 'es-toolkit';

import { toFailure, type Failure } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import { listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';
import type { SyncClient } from '@/sync/SyncClient';

import type { PlannedOperation } from './plan/packLines';

/** Enough to keep the server busy, and few enough that stopping takes effect soon. */
const MAX_PENDING_LINE_COUNT = 1000;

type OperationFailures = Pick<OperationOutcome, 'error' | 'rejectedLines'>;

export interface RunOptions {
  /** Stops submitting. What is already in the outbox is still sent. */
  signal: AbortSignal;
  onProgress(storedFraction: number): void;
}

/** Resolves with the first outbox state that satisfies `isReached`. */
function waitForOutbox(
  client: SyncClient,
  signal: AbortSignal,
  isReached: (items: readonly OutboxItem[]) => boolean,
): Promise<readonly OutboxItem[]> {
  return new Promise((resolve, reject) => {
    const unsubscribe = client.subscribeToState(checkOutbox);
    signal.addEventListener('abort', checkOutbox);
    checkOutbox();

    function checkOutbox(): void {
      const items = client.listOutboxItems();
      if (!signal.aborted && !isReached(items)) return;
      unsubscribe();
      signal.removeEventListener('abort', checkOutbox);
      if (signal.aborted) reject(signal.reason);
      else resolve(items);
    }
  });
}

/** Waits for the result of the item with `clientId`. Returns its failures, or null without any. */
async function waitForFailures(
  client: SyncClient,
  clientId: string,
  signal: AbortSignal,
): Promise<OperationFailures | null> {
  const findItem = (items: readonly OutboxItem[]) => items.find((item) => item.clientId === clientId);
  const item = findItem(await waitForOutbox(client, signal, (items) => findItem(items)?.result !== null));
  if (!item || listFailures(item).length === 0) return null;
  // The import reports the failures by row, so they need not stay in the sync list.
  await client.dismissItem(clientId);
  return item.result;
}

/** Submits `operations` in order. Resolves with the refused lines once the replica holds the others. */
export async function runOperations(
  client: SyncClient,
  operations: PlannedOperation[],
  { signal, onProgress }: RunOptions,
) {
  const countLines = (operation: PlannedOperation) => operation.rowNumbersByLine.length;
  const totalLineCount = sumBy(operations, countLines);
  const pendingOperations = new Map<string, PlannedOperation>();
  const acknowledgedIds = new Set<string>();
  const failures: { rowNumbers: number[]; failure: Failure }[] = [];
  let submittedLineCount = 0;
  let finishedLineCount = 0;

  function finishOperation(operation: PlannedOperation, outcome: OperationFailures | null): void {
    const failuresByLine = new Map(outcome?.rejectedLines.map(({ id, error }) => [Number(id), error]));
    operation.rowNumbersByLine.forEach((rowNumbers, index) => {
      const failure = failuresByLine.get(index) ?? outcome?.error;
      if (failure) failures.push({ rowNumbers, failure });
    });
    finishedLineCount += countLines(operation);
    onProgress(finishedLineCount / totalLineCount);
  }

  async function waitForCapacity(maxLineCount: number): Promise<void> {
    for (const [clientId, operation] of pendingOperations) {
      if (submittedLineCount - finishedLineCount <= maxLineCount) return;
      finishOperation(operation, await waitForFailures(client, clientId, signal));
      pendingOperations.delete(clientId);
      acknowledgedIds.add(clientId);
    }
  }

  for (const operation of operations) {
    await waitForCapacity(MAX_PENDING_LINE_COUNT - countLines(operation));
    signal.throwIfAborted();
    submittedLineCount += countLines(operation);
    await client.submitOperation(operation.op, operation.payload).then(
      ({ clientId }) => pendingOperations.set(clientId, operation),
      (error: unknown) => finishOperation(operation, { error: toFailure(error), rejectedLines: [] }),
    );
  }
  await waitForCapacity(0);
  await waitForOutbox(
    client,
    signal,
    (items) => !items.some(({ clientId }) => acknowledgedIds.has(clientId)),
  );
  return failures;
}
