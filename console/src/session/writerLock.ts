import { useEffect, useState } from 'react';

import type { Session } from '@/domain/operations/protocol';
import type { SyncClient } from '@/sync/SyncClient';

function getLockName({ companyId, userId }: Session): string {
  return `toolmuster/${companyId}/${userId}`;
}

/** Queues for the Web Lock that lets one tab at a time write the stored outbox and replica of `session`. */
export function useWriterLock(session: Session): 'requesting' | 'waiting' | 'held' {
  const [isHeld, setIsHeld] = useState(false);
  const [isQueued, setIsQueued] = useState(false);
  const lockName = getLockName(session);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    navigator.locks
      .request(lockName, { signal }, () => {
        signal.throwIfAborted();
        setIsHeld(true);
        return new Promise((releaseLock) => signal.addEventListener('abort', releaseLock));
      })
      .catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    void navigator.locks
      .query()
      .then(({ pending = [] }) => setIsQueued(pending.some((request) => request.name === lockName)));
    return () => controller.abort();
  }, [lockName]);

  return isHeld ? 'held' : isQueued ? 'waiting' : 'requesting';
}

export function requestLockRelease(session: Session): void {
  const channel = new BroadcastChannel(getLockName(session));
  channel.postMessage('release');
  channel.close();
}

/** When another tab asks, finishes writing and reloads, which releases the lock and queues for it again. */
export function useLockReleaseOnRequest(client: SyncClient): void {
  useEffect(() => {
    const channel = new BroadcastChannel(getLockName(client.session));
    channel.onmessage = () => client.closeClient().then(() => window.location.reload());
    return () => channel.close();
  }, [client]);
}
