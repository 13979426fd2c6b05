import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { LOOPBACK_HOST } from '@/dev/config';
import { createEmulatorClients } from '@/dev/services/emulatorClients';

import { createTestSignIn, TEST_PORTS } from './emulator';

/**
 * Returns a separate instance of the client SDK, signed in when `userId` is given. End it with `deleteApp`. With the
 * `ports` of a backend proxy, all of its traffic crosses that proxy's link.
 */
export async function createTestClients(company, userId, ports = TEST_PORTS) {
  const clients = createEmulatorClients(LOOPBACK_HOST, ports, inMemoryPersistence, randomUUID());
  if (userId)
    await signInWithCustomToken(clients.auth, (await createTestSignIn(company.companyId, userId)).token);
  return clients;
}
