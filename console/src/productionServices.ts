import { indexedDBLocalPersistence } from 'firebase/auth';

import { createFirebaseClients } from '@/lib/firebase';
import { requireSetting } from '@/lib/settings';

import { createBrowserServices, type ConsoleServices } from './browserServices';

function readSetting(name: string): string {
  return requireSetting(name, import.meta.env[name]);
}

export function createProductionServices(): ConsoleServices {
  const firebaseOptions = {
    apiKey: readSetting('EXPO_PUBLIC_FIREBASE_API_KEY'),
    projectId: readSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
  };
  return createBrowserServices(
    createFirebaseClients(firebaseOptions, indexedDBLocalPersistence),
    readSetting('EXPO_PUBLIC_LINK_HOST'),
  );
}
