import { expect, test } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { createTakePayload } from '@/tests/support/fieldRecords';
import {
  createSyncScenario,
  getBin,
  reconnectPhone,
  recordBalances,
  restartOffline,
} from '@/tests/support/syncScenario';

/** Returns the failure code of each request, or null for a stored one. */
async function submitBatch({ client }, requests) {
  return (await client.submitOperations(requests)).map(({ reason }) => reason?.failure.code ?? null);
}

function createTakeRequest({ view }, qty) {
  return { op: 'takeStock', payload: createTakePayload(getBin(view), qty) };
}

test('each operation of a batch follows the accepted ones before it, and the view changes once', async () => {
  const { server, phone } = await createSyncScenario({ balance: 10 });
  await restartOffline(phone);
  const balances = recordBalances(phone);
  const lines = [toToolLine(phone.view.getRecord('tools', 'drill'))];
  const transfers = ['crew', 'crew-2'].map((toId) => ({
    op: 'transferTools',
    payload: { toType: 'person', toId, lines },
  }));
  const requests = [createTakeRequest(phone, 6), ...transfers, createTakeRequest(phone, 3)];

  expect(await submitBatch(phone, requests)).toEqual([null, null, 'changed_by_someone_else', null]);
  expect(balances).toEqual([10, 1]);

  await restartOffline(phone);
  const items = phone.client.listOutboxItems();
  expect(items).toMatchObject(requests.toSpliced(2, 1));
  expect(items.map((item) => item.occurredAt - items[0].occurredAt)).toEqual([0, 1, 2]);
  await reconnectPhone(phone);
  expect(getBin(server.records).balance).toBe(1);
});

test('a batch of which storage refuses a part is refused whole, and none of it is sent', async () => {
  const { server, phone } = await createSyncScenario({ balance: 1000 });
  const requests = Array(300).fill(createTakeRequest(phone, 1));
  await restartOffline(phone);
  phone.disk.freeBytes = 2000;

  expect(await submitBatch(phone, requests)).toEqual(requests.map(() => 'storage_failed'));
  expect(getBin(phone.view).balance).toBe(1000);

  phone.disk.freeBytes = Infinity;
  await restartOffline(phone);
  await reconnectPhone(phone);
  expect(getBin(server.records).balance).toBe(1000);
});
