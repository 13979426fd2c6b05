import { delay } from 'es-toolkit';

import { Committer } from '@/functions/commit/Committer';
import { pushOperations } from '@/functions/sync/pushOperations';

import { getTestServer } from './emulator';

/** Returns a function instance that lists its successful commits in `commits`. */
export function createRecordingServer({ services, database } = getTestServer()) {
  const commits = [];
  async function commitWrites(companyId, commit) {
    const isCommitted = await database.commitWrites(companyId, commit);
    if (isCommitted) commits.push(commit);
    return isCommitted;
  }
  const committer = new Committer({
    database: { ...database, commitWrites },
    getTime: services.getTime,
    waitWithJitter: delay,
  });
  return { services, database, committer, commits };
}

/** Sends a batch to the function instance `server`, without the callable around it. */
export async function pushThroughServer(
  server,
  { companyId },
  operations,
  { userId = 'crew', sentAt = Date.now() } = {},
) {
  const caller = { companyId, userId, sessionVersion: 1 };
  return (await pushOperations(server.committer, caller, { companyId, userId, sentAt, operations })).results;
}

/** Commits `applyChanges(transaction)`, as a server job does. */
export function commitChanges({ companyId }, applyChanges) {
  return getTestServer().committer.commitTransaction(companyId, applyChanges);
}
