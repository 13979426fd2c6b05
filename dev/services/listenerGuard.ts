import type { Backend } from '@/services/backend/Backend';
import type { SyncTransport, Unsubscribe } from '@/sync/ports';

/**
 * The Firestore emulator reads a query before it registers its listener, so the listener misses a commit between the
 * two. The other listeners report that commit, and the batch then advances the cursor without all of its records.
 * This starts a subscription again until no commit falls into its start.
 */
export function guardListenerStart(transport: SyncTransport, onBatch?: () => void): SyncTransport {
  return {
    ...transport,
    subscribeToChanges(viewer, cursor, observer) {
      let unsubscribe: Unsubscribe;
      function startSubscription(knownSequenceNumber: number): void {
        let hasStarted = false;
        unsubscribe = transport.subscribeToChanges(viewer, cursor, {
          ...observer,
          onChanges(batch) {
            hasStarted ||= batch.sequence.sequenceNumber <= knownSequenceNumber;
            if (!hasStarted) {
              unsubscribe();
              return startSubscription(batch.sequence.sequenceNumber);
            }
            onBatch?.();
            observer.onChanges(batch);
          },
        });
      }
      startSubscription(cursor);
      return () => unsubscribe();
    },
  };
}

/** Browser tests wait for `hasListened`, so that their first commit does not fall into a start. */
export function addListenerGuard(backend: Backend): Backend & { hasListened(): boolean } {
  let hasListened = false;
  return {
    ...backend,
    createSyncTransport: (session) =>
      guardListenerStart(backend.createSyncTransport(session), () => (hasListened = true)),
    hasListened: () => hasListened,
  };
}
