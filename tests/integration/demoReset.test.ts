import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { DAY_MS } from '@/domain/time';
import { resetDemo } from '@/functions/demo/resetDemo';
import {
  getTestServer,
  listStoredRecords,
  readStoredRecord,
  seedTestCompany,
} from '@/tests/support/emulator';
import { pushOperation } from '@/tests/support/serverOperations';
import { createSignInServer } from '@/tests/support/signInServer';
import { addTool } from '@/tests/support/testCompany';

/** Returns the update time of the company's document and of each under it, tombstones included, by path. */
async function readUpdateTimes({ companyId }) {
  const reference = getTestServer().services.firestore.doc(`companies/${companyId}`);
  const snapshots = await Promise.all(
    (await reference.listCollections()).map((collection) => collection.select().get()),
  );
  const documents = [await reference.get(), ...snapshots.flatMap((snapshot) => snapshot.docs)];
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.updateTime.valueOf()]));
}

async function transferAvailableTool(demo) {
  const tool = (await listStoredRecords(demo, 'tools')).find(({ status }) => status === 'available');
  const result = await pushOperation(demo, 'foreman', 'transferTools', {
    toType: 'person',
    toId: 'crew',
    lines: [toToolLine(tool)],
  });
  expect(result.status).toBe('applied');
  return tool;
}

test("the reset leaves nothing of the visitors' work, and touches no real company", async () => {
  const { context, clock } = createSignInServer();
  const demo = { companyId: randomUUID() };
  const realCompany = await seedTestCompany(addTool);
  const realUpdateTimes = await readUpdateTimes(realCompany);
  await resetDemo(context, demo.companyId);
  const samplePaths = Object.keys(await readUpdateTimes(demo));
  const tool = await transferAvailableTool(demo);
  await context.committer.commitTransaction(demo.companyId, (transaction) =>
    range(1100).map(() => transaction.createRecord('seenEvents', { toolId: tool.id, at: transaction.now })),
  );
  await expect.poll(() => listStoredRecords(demo, 'queuedEmails')).toEqual([]);

  clock.now += 2 * DAY_MS;
  await resetDemo(context, demo.companyId);

  expect(Object.keys(await readUpdateTimes(demo))).toEqual(samplePaths);
  expect(await readStoredRecord(demo, 'tools', tool.id)).toMatchObject({
    status: 'available',
    qrCode: tool.qrCode,
  });
  expect((await context.database.readSequence(demo.companyId)).state.replicaGeneration).toBe(2);
  await expect(resetDemo(context, realCompany.companyId)).rejects.toThrow('isDemo');
  expect(await readUpdateTimes(realCompany)).toEqual(realUpdateTimes);
});

test('a transfer that commits during the reset is removed too', async () => {
  const { context } = createSignInServer();
  const demo = { companyId: randomUUID() };
  await resetDemo(context, demo.companyId);
  const sampleLineCount = (await listStoredRecords(demo, 'transferLines')).length;
  let transfer;
  const committer = {
    async commitPlan(companyId, planCommit) {
      await (transfer ??= transferAvailableTool(demo));
      return context.committer.commitPlan(companyId, planCommit);
    },
  };

  await resetDemo({ ...context, committer }, demo.companyId);

  expect(await listStoredRecords(demo, 'transferLines')).toHaveLength(sampleLineCount);
});
