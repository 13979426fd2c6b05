import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { OperationError } from '@/domain/operations/errors';
import type { DataServices } from '@/services/DataServices';

import { DevSwitch } from './DevSwitch';

type NetworkServices = Pick<DataServices, 'backend' | 'mediaStore' | 'connectivity'>;

export const signalSwitch = new DevSwitch(true);

function requireSignal<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
  return signalSwitch.getValue() ? sendRequest() : Promise.reject(new OperationError('server_unreachable'));
}

/** Wraps the network services so that `signalSwitch` works like airplane mode. */
export function addSignalSwitch(
  { backend, mediaStore, connectivity }: NetworkServices,
  firestore: Firestore,
): NetworkServices {
  signalSwitch.subscribeToValue((hasSignal) => void (hasSignal ? enableNetwork : disableNetwork)(firestore));
  return {
    backend: {
      ...backend,
      callFunction: (name, data) => requireSignal(() => backend.callFunction(name, data)),
      createSyncTransport(session) {
        const transport = backend.createSyncTransport(session);
        return {
          ...transport,
          pushOperations: (request, signal) => requireSignal(() => transport.pushOperations(request, signal)),
          getReplicaHead: (request, signal) => requireSignal(() => transport.getReplicaHead(request, signal)),
          getReplicaPage: (request, signal) => requireSignal(() => transport.getReplicaPage(request, signal)),
          resetConnection: () => requireSignal(() => transport.resetConnection()),
        };
      },
    },
    mediaStore: {
      upload: (file, path, options) => requireSignal(() => mediaStore.upload(file, path, options)),
      download: (url, options) => requireSignal(() => mediaStore.download(url, options)),
      remove: (url) => requireSignal(() => mediaStore.remove(url)),
    },
    connectivity: {
      subscribeToLink(onChange) {
        const subscriptions = [
          connectivity.subscribeToLink((isConnected) => onChange(isConnected && signalSwitch.getValue())),
          signalSwitch.subscribeToValue(onChange),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
