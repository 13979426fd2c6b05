import type { RunOptions } from '@/console/src/import/runOperations';
import { toFailure, type Failure } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { Tool } from '@/domain/tools/types';
import type { Submission } from '@/sync/Submitter';
import type { SyncClient } from '@/sync/SyncClient';

import type { ToolOperation } from './toolOperations';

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

/**
 * Submits `operations` in order; a refused one does not hold back the others. `failures` has the server's result for
 * each operation that it answers within the confirmation timeout, and this browser's for the others.
 */
export async function runToolOperations(
  client: Pick<SyncClient, 'submitOperation' | 'waitForConfirmation' | 'listOutboxItems'>,
  operations: readonly ToolOperation[],
  { signal, onProgress }: RunOptions,
): Promise<{ submissions: Submission[]; failures: ToolFailure[] }> {
  const toolsBySubmission = new Map<Submission, readonly Tool[]>();
  const failures: ToolFailure[] = [];
  for (const [index, { op, payload, tools }] of operations.entries()) {
    if (signal.aborted) break;
    await client.submitOperation(op, payload).then(
      (submission) => toolsBySubmission.set(submission, tools),
      (error: unknown) => failures.push({ tools, failure: toFailure(error) }),
    );
    onProgress((index + 1) / operations.length);
  }
  const submissions = [...toolsBySubmission.keys()];
  const lastSubmission = submissions.at(-1);
  // The outbox is sent in order.
  if (lastSubmission) await client.waitForConfirmation(lastSubmission);
  const resultsById = new Map(client.listOutboxItems().map((item) => [item.clientId, item.result]));
  for (const [{ clientId, outcome }, tools] of toolsBySubmission)
    failures.push(...listToolFailures(tools, resultsById.get(clientId) ?? outcome));
  return { submissions, failures };
}
