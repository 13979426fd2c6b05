import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

import type { Session } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { getRecordPath } from '@/domain/registry/paths';
import type { FirebaseClients } from '@/lib/firebase';
import type { SyncTransport } from '@/sync/ports';

import { callFunction } from './callFunction';
import { subscribeToChanges } from './subscribeToChanges';

export function createFirebaseTransport(
  { firestore, functions }: FirebaseClients,
  { companyId, userId }: Session,
): SyncTransport {
  return {
    pushOperations: (request) => callFunction(functions, 'pushOperations', request),
    getReplicaHead: (request) => callFunction(functions, 'getReplicaHead', request),
    getReplicaPage: (request) => callFunction(functions, 'getReplicaPage', request),
    subscribeToChanges: (viewer, cursor, observer) =>
      subscribeToChanges(firestore, companyId, viewer, cursor, observer),
    subscribeToUserStatus: (onStatus, onError) =>
      onSnapshot(
        doc(firestore, getRecordPath(companyId, 'users', userId)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onStatus((snapshot.data() as User | undefined)?.status ?? null);
        },
        onError,
      ),
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
