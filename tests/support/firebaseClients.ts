import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { LOOPBACK_HOST } from '@/dev/config';
import { createEmulatorClients } from '@/dev/services/emulatorClients';

import { createTestSignIn, TEST_PORTS } from './emulator';

/** Returns a separate instance of the client SDK, signed in when `userId` is given. End it with `deleteApp`. */
export async function createTestClients(company, userId) {
  const clients = createEmulatorClients(LOOPBACK_HOST, TEST_PORTS, inMemoryPersistence, randomUUID());
  if (userId)
    await signInWithCustomToken(clients.auth, (await createTestSignIn(company.companyId, userId)).token);
  return clients;
}
