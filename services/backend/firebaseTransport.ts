import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

import type { Session } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { getRecordPath } from '@/domain/registry/paths';
import type { FirebaseClients } from '@/lib/firebase';
import type { SyncTransport } from '@/sync/ports';

import { callFunction } from './callFunction';
import { subscribeToChanges } from './subscribeToChanges';

export function createFirebaseTransport(
  clients: FirebaseClients,
  { companyId, userId }: Session,
): SyncTransport {
  return {
    pushOperations: (request, signal) => callFunction(clients, 'pushOperations', request, signal),
    getReplicaHead: (request, signal) => callFunction(clients, 'getReplicaHead', request, signal),
    getReplicaPage: (request, signal) => callFunction(clients, 'getReplicaPage', request, signal),
    subscribeToChanges: (viewer, cursor, observer) =>
      subscribeToChanges(clients.firestore, companyId, viewer, cursor, observer),
    subscribeToUserStatus: (onStatus, onError) =>
      onSnapshot(
        doc(clients.firestore, getRecordPath(companyId, 'users', userId)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onStatus((snapshot.data() as User | undefined)?.status ?? null);
        },
        onError,
      ),
    async resetConnection() {
      await disableNetwork(clients.firestore);
      await enableNetwork(clients.firestore);
    },
  };
}
