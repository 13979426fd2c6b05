import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';

/** The default region of Cloud Functions. */
export const FUNCTIONS_REGION = 'us-central1';

export interface FirebaseClients {
  auth: Auth;
  /** The first read evaluates the Firestore SDK, which Home does not need. */
  readonly firestore: Firestore;
  /** The URL under which each function is served by its name. */
  functionsUrl: string;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    get firestore() {
      return getFirestore(app);
    },
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  };
}
