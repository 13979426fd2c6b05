import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { Session } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import type { CollectionName, RecordTypes } from '@/domain/records/types';
import type { FirebaseClients } from '@/lib/firebase';
import type { SyncTransport, Unsubscribe } from '@/sync/ports';
import { REQUEST_TIMEOUT_MS } from '@/sync/timeout';

import { callFunction } from './callFunction';
import { fetchHistory, type HistoryCollection, type HistoryQuery } from './fetchHistory';
import { fetchRecord } from './fetchRecord';
import { createFirebaseTransport } from './firebaseTransport';

export interface Backend {
  callFunction<Response>(name: string, data: unknown): Promise<Response>;
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** The first report can take a minute on a stalled link, so nothing on screen may wait for it. */
  subscribeToAuthUser(onUserId: (userId: string | null) => void): Unsubscribe;
  createSyncTransport(session: Session): SyncTransport;
  fetchHistory<C extends HistoryCollection>(user: User, query: HistoryQuery<C>): Promise<RecordTypes[C][]>;
  fetchRecord<C extends CollectionName>(
    companyId: string,
    collection: C,
    id: string,
  ): Promise<RecordTypes[C] | null>;
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth } = clients;
  return {
    callFunction: (name, data) => callFunction(clients, name, data, AbortSignal.timeout(REQUEST_TIMEOUT_MS)),
    signInWithToken: async (token) => void (await signInWithCustomToken(auth, token)),
    signOut: () => signOut(auth),
    subscribeToAuthUser: (onUserId) => onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null)),
    createSyncTransport: (session) => createFirebaseTransport(clients, session),
    fetchHistory: (user, query) => fetchHistory(clients.firestore, user, query),
    fetchRecord: (companyId, collection, id) => fetchRecord(clients.firestore, companyId, collection, id),
  };
}
