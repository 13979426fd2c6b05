import { randomUUID } from 'node:crypto';

import { chunk, delay } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';

import { Committer } from '@/functions/commit/Committer';
import { pushOperations } from '@/functions/sync/pushOperations';

import { createTestServer, getTestServer } from './emulator';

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

/** Returns a recording instance on an empty project of the emulator, where no trigger runs. */
export function createIsolatedServer() {
  // Points the admin SDK at the emulator.
  getTestServer();
  const firestore = new Firestore({ projectId: `demo-${randomUUID().slice(0, 8)}` });
  return createRecordingServer(createTestServer({ firestore }));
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

/** Appends `suffix` to the name of each of `tools`, in commits of an import's size. */
export async function renameTools(company, tools, suffix) {
  for (const toolChunk of chunk(tools, 500)) {
    await commitChanges(company, (transaction) => {
      for (const tool of toolChunk.flatMap(({ id }) => transaction.getRecord('tools', id) ?? []))
        transaction.updateRecord('tools', tool.id, { name: tool.name + suffix });
    });
  }
}
