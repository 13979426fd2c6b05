import { isEqual } from 'es-toolkit';

import type { SequenceState } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import { toViewer, type Viewer } from '@/domain/records/visibility';
import type { ChangeBatch } from '@/sync/ports';

export const MAX_CATCH_UP_COMMIT_COUNT = 2000;

/** A state of the server as one viewer reads it. */
export interface SyncPoint {
  viewer: Viewer;
  sequence: SequenceState;
}

/** Returns whether the changes after `start` lead to `end`, and cost less than a full load. */
export function canReachByChanges(start: SyncPoint, end: SyncPoint): boolean {
  const commitCount = end.sequence.sequenceNumber - start.sequence.sequenceNumber;
  const durationMs = end.sequence.committedAt - start.sequence.committedAt;
  return (
    isEqual(start.viewer, end.viewer) &&
    start.sequence.replicaGeneration === end.sequence.replicaGeneration &&
    // A negative count means that the server was restored from a backup.
    commitCount >= 0 &&
    (commitCount <= MAX_CATCH_UP_COMMIT_COUNT || durationMs <= HISTORY_RETENTION_MS)
  );
}

export function canApplyBatch(start: SyncPoint, { sequence, writes }: ChangeBatch): boolean {
  const user = writes.find(
    ({ collection, record }) => collection === 'users' && record.id === start.viewer.id,
  )?.record as User | undefined;
  if (user && user.status !== 'active') return false;
  return canReachByChanges(start, { sequence, viewer: user ? toViewer(user) : start.viewer });
}
