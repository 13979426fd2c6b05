import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL under which each HTTP function is served by its name. */
  functionsUrl: string;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  const functions = getFunctions(app);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
