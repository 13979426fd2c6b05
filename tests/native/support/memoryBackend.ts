import { jest } from '@jest/globals';
import { asyncNoop, noop } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { MemoryLink } from '@/tests/support/memoryLink';

/**
 * Returns the services that use the network, connected to the `MemoryServer` as `userId`. `responses` holds
 * the results of other callables by name. The rest, and history pages, fail as they do without signal.
 */
export function connectToServer(server, userId, responses = {}) {
  const link = new MemoryLink(server);
  link.getLatencyMs = () => 0;
  const { sessionVersion } = server.records.getRecord('users', userId);
  const { transport, mediaStore } = link.openConnection({
    companyId: server.companyId,
    userId,
    sessionVersion,
  });
  jest.spyOn(transport, 'subscribeToChanges');
  jest.spyOn(transport, 'resetConnection');
  const failRequest = () => Promise.reject(new OperationError('server_unreachable'));
  const backend = {
    callFunction: async (name) => responses[name] ?? failRequest(),
    signInWithToken: asyncNoop,
    signOut: asyncNoop,
    subscribeToAuthUser: () => noop,
    createSyncTransport: () => transport,
    fetchHistory: failRequest,
    fetchRecord: async (_companyId, collection, id) => server.records.getRecord(collection, id) ?? null,
  };
  return { transport, services: { backend, mediaStore } };
}
