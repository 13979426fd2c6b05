import { randomUUID } from 'node:crypto';

import { SCHEMA_VERSION } from '@/domain/operations/types';
import { pushOperations } from '@/functions/sync/pushOperations';

import { getTestServer } from './emulator';

export function createOperation(op, payload, fields = {}) {
  return {
    clientId: randomUUID(),
    op,
    payload,
    schemaVersion: SCHEMA_VERSION,
    occurredAt: Date.now(),
    ...fields,
  };
}

/** Commits one operation of `userId` on the test backend, as another phone would, and returns its result. */
export async function pushOperation(company, userId, op, payload, server = getTestServer()) {
  const session = { companyId: company.companyId, userId };
  const request = { ...session, sentAt: Date.now(), operations: [createOperation(op, payload)] };
  const { results } = await pushOperations(server.committer, { ...session, sessionVersion: 1 }, request);
  return results[0];
}
