import type { Failure } from '@/domain/operations/errors';
import { SECOND_MS } from '@/domain/time';

import type { OutboxItem } from './outbox/outboxItem';
import type { Clock, Unsubscribe } from './ports';
import type { Submission } from './Submitter';

/** Longer than a push over a working link, and short enough for two people who stand face to face. */
export const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;
/** Longer than any toast is shown. */
const LATE_CONFIRMATION_TIMEOUT_MS = 15 * SECOND_MS;

/** What the server has made of a submission. `unconfirmed` means that only this device is known to have it. */
export type Confirmation = { status: 'confirmed' | 'unconfirmed' } | { status: 'failed'; failure: Failure };

export interface ConfirmationSource {
  clock: Clock;
  getItem(clientId: string): OutboxItem | undefined;
  isOffline(): boolean;
  subscribeToState(listener: () => void): Unsubscribe;
}

function getConfirmation({ outcome }: Submission, item: OutboxItem | undefined): Confirmation {
  // The outbox keeps a failed item until the user dismisses it, so an absent item was applied.
  if (!item) return { status: 'confirmed' };
  if (!item.result) return { status: 'unconfirmed' };
  const predictedIds = new Set(outcome.rejectedLines.map((line) => line.id));
  const failure =
    item.result.rejectedLines.find((line) => !predictedIds.has(line.id))?.error ?? item.result.error;
  return failure ? { status: 'failed', failure } : { status: 'confirmed' };
}

/** Resolves with the server's result, or as `unconfirmed` once the link is known to be down or the timeout ends. */
export function waitForConfirmation(
  source: ConfirmationSource,
  submission: Submission,
  timeoutMs = CONFIRMATION_TIMEOUT_MS,
): Promise<Confirmation> {
  return new Promise((resolve) => {
    const cancelTimer = source.clock.startTimer(() => checkResult(true), timeoutMs);
    const unsubscribe = source.subscribeToState(() => checkResult(source.isOffline()));
    function checkResult(isFinal: boolean): void {
      const confirmation = getConfirmation(submission, source.getItem(submission.clientId));
      if (confirmation.status === 'unconfirmed' && !isFinal) return;
      cancelTimer();
      unsubscribe();
      resolve(confirmation);
    }
    checkResult(source.isOffline());
  });
}

/** Like `waitForConfirmation`, with a longer timeout that also runs while the link is down. */
export function waitForLateConfirmation(
  source: ConfirmationSource,
  submission: Submission,
): Promise<Confirmation> {
  return waitForConfirmation({ ...source, isOffline: () => false }, submission, LATE_CONFIRMATION_TIMEOUT_MS);
}
