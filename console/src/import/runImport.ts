import { OperationError, type Failure } from '@/domain/operations/errors';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { SyncClient } from '@/sync/SyncClient';

import type { ImportPlan } from './plan/planImport';
import type { UndoPlan } from './plan/planUndo';
import { completeStepsInSlices, type Steps } from './plan/steps';
import { runOperations, type RunOptions } from './runOperations';

export interface ImportResult {
  plan: ImportPlan;
  /** What the server refused although the plan expected it to apply. */
  failuresByRowNumber: Map<number, Failure>;
}

/** Creates the places, kits and holders that the file names, then stores its rows. Resolves when the server has them all. */
export async function runImport(
  client: SyncClient,
  createPlan: (source: RecordSource) => Steps<ImportPlan>,
  options: RunOptions,
): Promise<ImportResult> {
  function planWithCurrentView(): Promise<ImportPlan> {
    const view = client.getView();
    if (!view) throw new OperationError('permission_denied');
    return completeStepsInSlices(createPlan(view), options.signal);
  }

  let plan = await planWithCurrentView();
  if (plan.setupOperations.length > 0) {
    const [firstLine] = await runOperations(client, plan.setupOperations, { ...options, onProgress() {} });
    plan = await planWithCurrentView();
    if (plan.setupOperations.length > 0)
      throw new OperationError(firstLine?.failure.code ?? 'not_found', firstLine?.failure.params);
  }
  const failures = await runOperations(client, plan.operations, options);
  const entries = failures.flatMap(({ rowNumbers, failure }) =>
    rowNumbers.map((number) => [number, failure] as const),
  );
  return { plan, failuresByRowNumber: new Map(entries) };
}

/** Removes the records of `plan`. Resolves with the number that the server kept because they had been used. */
export async function runUndo(
  client: SyncClient,
  plan: UndoPlan,
  options: RunOptions,
): Promise<{ usedCount: number }> {
  const failures = await runOperations(client, plan.operations, options);
  const otherFailure = failures.find(({ failure }) => failure.code !== 'used_since_import')?.failure;
  if (otherFailure) throw new OperationError(otherFailure.code, otherFailure.params);
  return { usedCount: failures.length };
}
