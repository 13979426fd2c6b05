import { expect, test } from 'vitest';

import { openMemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  reconnectPhone,
  restartOffline,
  transferTools,
} from '@/tests/support/syncScenario';

function describeGroups(phone) {
  return phone.client
    .listFailureGroups()
    .map(({ item, dependentItems }) => [item, ...dependentItems].map(({ op }) => op));
}

async function transferAndCancel(phone, toolIds) {
  const lines = (await transferTools(phone, 'crew', toolIds)).listWrittenRecords('transferLines');
  await phone.client.submitOperation('cancelTransferLines', { lineIds: lines.map(({ id }) => id) });
}

/** Returns a scenario whose phone is offline and does not know that the warehouse sent `toolIds` away. */
async function createConflictScenario(toolIds) {
  const scenario = await createSyncScenario();
  scenario.phone.link.setMode('offline');
  const winner = await openMemoryPhone(scenario.server, 'warehouse');
  await transferTools(winner, 'crew-2', toolIds);
  await winner.waitUntilSynced();
  return scenario;
}

test.each([[['drill']], [['drill', 'saw']]])(
  'a transfer of %j that loses the drill, its undo and the next transfer are one failure',
  async (toolIds) => {
    const { phone } = await createConflictScenario(['drill']);
    await transferAndCancel(phone, toolIds);
    await transferTools(phone, 'foreman-2', toolIds);
    await reconnectPhone(phone);
    await restartOffline(phone);
    expect(describeGroups(phone)).toEqual([['transferTools', 'cancelTransferLines', 'transferTools']]);
    expect(phone.status).toMatchObject({
      failedCount: 1,
      latestFailure: { code: 'changed_by_someone_else' },
    });

    await phone.client.dismissItem(phone.client.listFailureGroups()[0].item.clientId);
    expect(phone.status.failedCount).toBe(0);
  },
);

test('an operation that also loses another tool keeps its own failure', async () => {
  const { phone } = await createConflictScenario(['drill', 'saw']);
  await transferAndCancel(phone, ['drill']);
  await transferTools(phone, 'foreman-2', ['drill', 'saw']);
  await reconnectPhone(phone);
  expect(describeGroups(phone)).toEqual([['transferTools', 'cancelTransferLines'], ['transferTools']]);
});

test('a retry also sends the operations that depended on it', async () => {
  const { server, phone } = await createSyncScenario();
  const setCrewStatus = (status) =>
    server.commitChanges((transaction) => transaction.updateRecord('users', 'crew', { status }));
  phone.link.setMode('offline');
  await transferAndCancel(phone, ['drill']);
  await transferTools(phone, 'foreman');
  await setCrewStatus('disabled');
  await reconnectPhone(phone);
  expect(phone.status).toMatchObject({ failedCount: 1, latestFailure: { code: 'receiver_unavailable' } });

  await setCrewStatus('active');
  await phone.waitUntilSynced();
  await phone.client.retryItem(phone.client.listFailureGroups()[0].item.clientId);
  await phone.waitUntilSynced();
  expect(phone.status.failedCount).toBe(0);
  expect(server.records.getRecord('tools', 'drill')).toMatchObject({
    status: 'in_use',
    holderUserId: 'foreman',
  });
});
