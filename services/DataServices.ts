import type { Session } from '@/domain/operations/protocol';
import type { MediaStore } from '@/sync/photos/mediaPorts';
import type { Clock, FileStore, KeyValueStore } from '@/sync/ports';
import { SyncClient } from '@/sync/SyncClient';

import type { Backend } from './backend/Backend';
import type { Connectivity } from './connectivity/Connectivity';

/** The services that the app and the console both need. */
export interface DataServices {
  /** The host in label, tag and invite links. */
  linkHost: string;
  backend: Backend;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  mediaStore: MediaStore;
  connectivity: Connectivity;
  createUuid(): string;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function openSyncClient(services: DataServices, session: Session): Promise<SyncClient> {
  const { backend, keyValueStore, fileStore, mediaStore, createUuid } = services;
  return SyncClient.openClient({
    session,
    keyValueStore,
    fileStore,
    mediaStore,
    createUuid,
    transport: backend.createSyncTransport(session),
    clock: systemClock,
    getRandomFraction: Math.random,
  });
}
