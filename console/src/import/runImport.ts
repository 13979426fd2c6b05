import { sumBy } from 'es-toolkit';

import { OperationError, toFailure, type Failure } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { listFailures } from '@/sync/outbox/outboxItem';
import type { SyncClient } from '@/sync/SyncClient';

import type { PlannedOperation } from './plan/importPlan';
import type { ImportPlan } from './plan/planImport';

/** The view replays every unconfirmed line after each commit, so an unbounded outbox would cost quadratic time. */
const MAX_UNCONFIRMED_LINE_COUNT = 1000;

type Refusal = Pick<OperationOutcome, 'error' | 'rejectedLines'>;

interface RunOptions {
  /** Stops submitting. What is already in the outbox is still sent. */
  signal: AbortSignal;
  onProgress(storedFraction: number): void;
}

export interface ImportResult {
  plan: ImportPlan;
  /** What the server refused although the plan expected it to apply. */
  failuresByRowNumber: Map<number, Failure>;
}

/** Resolves once the replica holds the item's effect, with the part that the server refused. */
function waitForConfirmation(
  client: SyncClient,
  clientId: string,
  signal: AbortSignal,
): Promise<Refusal | null> {
  return new Promise((resolve, reject) => {
    let refusal: Refusal | null = null;
    const unsubscribe = client.subscribeToState(checkItem);
    signal.addEventListener('abort', checkItem);
    checkItem();

    function checkItem(): void {
      const item = client.listOutboxItems().find((candidate) => candidate.clientId === clientId);
      if (!item || signal.aborted) {
        unsubscribe();
        signal.removeEventListener('abort', checkItem);
        resolve(refusal);
      } else if (!refusal && listFailures(item).length > 0) {
        refusal = item.result;
        // The import reports the refusal by row, so it need not stay in the sync list.
        client.dismissItem(clientId).catch(reject);
      }
    }
  });
}

/** Submits `operations` in order and returns the refused lines. */
async function runOperations(
  client: SyncClient,
  operations: PlannedOperation[],
  { signal, onProgress }: RunOptions,
) {
  const countLines = (operation: PlannedOperation) => operation.rowNumbersByLine.length;
  const totalLineCount = sumBy(operations, countLines);
  const unconfirmed: { operation: PlannedOperation; clientId: string }[] = [];
  const failures: { rowNumbers: number[]; failure: Failure }[] = [];
  let submittedLineCount = 0;
  let finishedLineCount = 0;

  function finishOperation(operation: PlannedOperation, refusal: Refusal | null): void {
    const failuresByLine = new Map(refusal?.rejectedLines.map(({ id, error }) => [Number(id), error]));
    operation.rowNumbersByLine.forEach((rowNumbers, index) => {
      const failure = failuresByLine.get(index) ?? refusal?.error;
      if (failure) failures.push({ rowNumbers, failure });
    });
    finishedLineCount += countLines(operation);
    onProgress(finishedLineCount / totalLineCount);
  }

  async function waitForCapacity(maxLineCount: number): Promise<void> {
    while (submittedLineCount - finishedLineCount > maxLineCount) {
      const oldest = unconfirmed.shift();
      if (!oldest) break;
      const refusal = await waitForConfirmation(client, oldest.clientId, signal);
      signal.throwIfAborted();
      finishOperation(oldest.operation, refusal);
    }
  }

  for (const operation of operations) {
    await waitForCapacity(MAX_UNCONFIRMED_LINE_COUNT - countLines(operation));
    signal.throwIfAborted();
    submittedLineCount += countLines(operation);
    await client.submitOperation(operation.op, operation.payload).then(
      ({ clientId }) => unconfirmed.push({ operation, clientId }),
      (error: unknown) => finishOperation(operation, { error: toFailure(error), rejectedLines: [] }),
    );
  }
  await waitForCapacity(0);
  return failures;
}

/** Creates the places and kits that the file names, then stores its rows. Resolves when the server has them all. */
export async function runImport(
  client: SyncClient,
  createPlan: (source: RecordSource) => ImportPlan,
  options: RunOptions,
): Promise<ImportResult> {
  function planWithCurrentView(): ImportPlan {
    const view = client.getView();
    if (!view) throw new OperationError('permission_denied');
    return createPlan(view);
  }

  let plan = planWithCurrentView();
  if (plan.setupOperations.length > 0) {
    const [refusal] = await runOperations(client, plan.setupOperations, { ...options, onProgress() {} });
    plan = planWithCurrentView();
    if (plan.setupOperations.length > 0)
      throw new OperationError(refusal?.failure.code ?? 'not_found', refusal?.failure.params);
  }
  const failures = await runOperations(client, plan.operations, options);
  const entries = failures.flatMap(({ rowNumbers, failure }) =>
    rowNumbers.map((number) => [number, failure] as const),
  );
  return { plan, failuresByRowNumber: new Map(entries) };
}
