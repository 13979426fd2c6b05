import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { DEV_PROJECT_ID, type Ports } from '@/dev/config';
import { createFirebaseClients, FUNCTIONS_REGION, type FirebaseClients } from '@/lib/firebase';

export function createEmulatorClients(
  host: string,
  ports: Ports,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients(
    { apiKey: 'emulator', projectId: DEV_PROJECT_ID },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  return {
    ...clients,
    functionsUrl: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
