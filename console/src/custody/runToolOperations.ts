import { groupBy, zip } from 'es-toolkit';

import type { RunOptions } from '@/console/src/import/runOperations';
import { toFailure, type Failure } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { Tool } from '@/domain/tools/types';
import type { Submission } from '@/sync/Submitter';
import type { SyncClient } from '@/sync/SyncClient';

import type { ToolOperation } from './toolOperations';

/** Tables sort and render again after each batch, and stopping takes effect between two batches. */
const TOOLS_PER_BATCH = 500;

export interface ToolFailure {
  tools: readonly Tool[];
  failure: Failure;
}

function listToolFailures(
  tools: readonly Tool[],
  { error, rejectedLines }: Pick<OperationOutcome, 'error' | 'rejectedLines'>,
): ToolFailure[] {
  if (rejectedLines.length === 0) return error ? [{ tools, failure: error }] : [];
  // The line of a single tool's edit is a field. A pool's failure states the pool's name and quantity itself.
  return rejectedLines.map((line) => ({
    tools: tools.length === 1 ? tools : tools.filter(({ id }) => id === line.id),
    failure: line.error,
  }));
}

function splitIntoBatches(operations: readonly ToolOperation[]): ToolOperation[][] {
  let toolCount = 0;
  return Object.values(
    groupBy(operations, ({ tools }) => Math.ceil((toolCount += tools.length) / TOOLS_PER_BATCH)),
  );
}

/**
 * Submits `operations` in order; a refused one does not hold back the others. `failures` has the server's result for
 * each operation that it has answered by the end, and this browser's for the others.
 */
export async function runToolOperations(
  client: Pick<SyncClient, 'submitOperations' | 'waitForConfirmation' | 'listOutboxItems'>,
  operations: readonly ToolOperation[],
  { signal, onProgress }: RunOptions,
): Promise<{ submissions: Submission[]; failures: ToolFailure[] }> {
  const toolsBySubmission = new Map<Submission, readonly Tool[]>();
  const failures: ToolFailure[] = [];
  for (const batch of splitIntoBatches(operations)) {
    if (signal.aborted) break;
    const results = await client.submitOperations(batch);
    // Waiting while the server answers keeps the outbox short, which each of its commits replays.
    let isServerAnswering = true;
    for (const [{ tools }, result] of zip(batch, results)) {
      if (result.status === 'rejected') {
        failures.push({ tools, failure: toFailure(result.reason) });
      } else {
        toolsBySubmission.set(result.value, tools);
        isServerAnswering &&= (await client.waitForConfirmation(result.value)).status !== 'unconfirmed';
      }
    }
    onProgress((toolsBySubmission.size + failures.length) / operations.length);
  }
  const resultsById = new Map(client.listOutboxItems().map((item) => [item.clientId, item.result]));
  for (const [{ clientId, outcome }, tools] of toolsBySubmission)
    failures.push(...listToolFailures(tools, resultsById.get(clientId) ?? outcome));
  return { submissions: [...toolsBySubmission.keys()], failures };
}
