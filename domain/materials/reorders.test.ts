import { beforeEach, describe, expect, test } from 'vitest';

import { addBin, addReorder, createTakePayload } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { listPhoneFailures, reconnectPhone } from '@/tests/support/syncScenario';
import { createTestCompany } from '@/tests/support/testCompany';

import { toReorderReference } from './reorders';
import { findOpenReorder, getItemTotal, getOutstandingQty } from './stockLevels';

let company;

beforeEach(() => {
  company = createTestCompany();
});

function takeFromFirstBin(qty) {
  return company.runOperation('crew', 'takeStock', createTakePayload(company.listRecords('bins')[0], qty));
}

function receiveDelivery({ id: reorderId, itemId }, qty) {
  const to = { binId: company.queryRecords('bins', 'itemId', itemId)[0].id };
  company.runOperation('warehouse', 'receiveStock', { itemId, reorderId, qty, to });
}

function addOrder(qty) {
  const reorder = addReorder(company);
  company.runOperation('warehouse', 'markReorderOrdered', { reorderId: reorder.id, qty });
  return reorder;
}

function listStates() {
  return company.listRecords('reorders').map((reorder) => reorder.state);
}

test('drafts once, when the total of all bins falls below the minimum', () => {
  const { itemId } = addBin(company, { balance: 6, minQty: 5, reorderQty: 20 });
  addBin(company, { itemId, balance: 2, placeId: 'crew-van' });
  takeFromFirstBin(3);
  expect(listStates()).toEqual([]);

  const written = takeFromFirstBin(0.001);
  takeFromFirstBin(1);
  expect(company.listRecords('reorders')).toMatchObject([{ itemId, state: 'draft', qty: 20 }]);
  expect(written.listRecords('notifications')).toMatchObject([
    { kind: 'reorder_drafted', userId: 'warehouse' },
    { kind: 'reorder_drafted', userId: 'warehouse-2' },
  ]);
});

test('drafts the shortfall for an item without a reorder quantity', () => {
  addBin(company, { balance: 6, minQty: 5, reorderQty: 0 });
  expect(takeFromFirstBin(2.5).listRecords('reorders')).toMatchObject([{ qty: 1.5 }]);
});

test.each([
  ['each takes it below the minimum', 2],
  ['only both together take it below the minimum', 1],
])('two offline phones make one draft when %s', async (_title, qty) => {
  const bin = addBin(company, { balance: 6, minQty: 5 });
  const server = new MemoryServer(company, { instanceCount: 2 });
  const phones = [await openMemoryPhone(server, 'crew'), await openMemoryPhone(server, 'crew-2')];
  for (const phone of phones) {
    phone.link.setMode('offline');
    await phone.client.submitOperation('takeStock', createTakePayload(bin, qty));
  }
  for (const phone of phones) phone.link.setMode('online');
  await server.clock.advanceUntil(() => phones.every((phone) => phone.isSynced));

  for (const records of [server.records, ...phones.map((phone) => phone.view)]) {
    expect(records.getRecord('bins', bin.id).balance).toBe(6 - 2 * qty);
    expect(records.listRecords('reorders')).toMatchObject([{ state: 'draft' }]);
  }
});

test('a short delivery leaves the rest open; a full one lets the item be drafted again', () => {
  const order = addOrder(10);
  receiveDelivery(order, 2.5);
  expect(listStates()).toEqual(['ordered']);
  expect(getOutstandingQty(company.getRecord('reorders', order.id))).toBe(7.5);

  receiveDelivery(order, 7.5);
  expect(listStates()).toEqual(['received']);
  takeFromFirstBin(8);
  expect(listStates()).toEqual(['received', 'draft']);
});

test.each([
  ['an automatic draft', {}, []],
  ['an edited draft', { isEdited: true }, ['draft']],
  ['a draft of release 1.0.0 with the reorder quantity', { isEdited: null }, []],
  ['a draft of release 1.0.0 with another quantity', { isEdited: null, qty: 7 }, ['draft']],
])('restocking leaves of %s (%j) the states %j', (_description, fields, expectedStates) => {
  const draft = addReorder(company);
  company.updateRecord('reorders', draft.id, fields);
  receiveDelivery(draft, 4);
  expect(listStates()).toEqual(expectedStates);
});

test('a late edit brings back a draft that restocking deleted, and it then stays', () => {
  const draft = addReorder(company);
  receiveDelivery(draft, 4);
  company.runOperation('warehouse', 'setReorderQty', { ...toReorderReference(draft), qty: 30 });
  receiveDelivery(draft, 4);
  expect(company.listRecords('reorders')).toMatchObject([{ state: 'draft', qty: 30 }]);
});

test('adding a reorder takes over an automatic draft, but not that of a person', () => {
  const { id, itemId } = addReorder(company);
  company.runOperation('warehouse', 'addReorder', { itemId, qty: 7 });
  expect(company.tryOperation('warehouse-2', 'addReorder', { itemId, qty: 9 }).error.code).toBe(
    'reorder_exists',
  );
  expect(company.listRecords('reorders')).toMatchObject([{ id, qty: 7 }]);
});

test.each([
  ['took over a draft', () => addReorder(company)],
  ['made the draft', () => ({ id: 'offline-draft', itemId: addBin(company).itemId })],
])('an edit does not overwrite the unseen quantity of someone who %s', (_case, getSeenDraft) => {
  const { id: reorderId, itemId } = getSeenDraft();
  company.runOperation('warehouse', 'addReorder', { itemId, qty: 7 });
  const payload = { reorderId, itemId, qty: 9, seenValues: { qty: 4 } };
  expect(company.tryOperation('warehouse-2', 'setReorderQty', payload).error.code).toBe(
    'changed_by_someone_else',
  );
  expect(company.listRecords('reorders')).toMatchObject([{ qty: 7 }]);
});

test('receives a delivery whose reorder someone else discarded', () => {
  const order = addOrder(10);
  company.runOperation('warehouse-2', 'discardReorder', { reorderId: order.id });
  receiveDelivery(order, 10);
  expect(listStates()).toEqual(['discarded']);
  expect(getItemTotal(company, order.itemId)).toBe(11);
});

test('refuses to order twice or to edit a closed reorder', () => {
  const payload = { reorderId: addOrder(10).id, qty: 30 };
  expect(company.tryOperation('warehouse-2', 'markReorderOrdered', payload).error.code).toBe(
    'reorder_already_ordered',
  );
  company.runOperation('warehouse', 'discardReorder', payload);
  expect(company.tryOperation('warehouse-2', 'setReorderQty', payload).error.code).toBe('reorder_closed');
});

test('discarding a draft leaves it alone once someone else has ordered it', () => {
  const reference = toReorderReference(addOrder(10));
  expect(company.tryOperation('warehouse-2', 'discardReorder', reference).error?.code).toBe(
    'reorder_already_ordered',
  );
  expect(listStates()).toEqual(['ordered']);
});

describe('a draft that only an offline phone made', () => {
  let bin, server, phone, reference;

  beforeEach(async () => {
    bin = addBin(company, { balance: 6, minQty: 5, reorderQty: 20 });
    server = new MemoryServer(company);
    phone = await openMemoryPhone(server, 'warehouse');
    phone.link.setMode('offline');
    await phone.client.submitOperation('takeStock', createTakePayload(bin, 2));
    reference = toReorderReference(findOpenReorder(phone.view, bin.itemId));
  });

  async function submitOnOtherPhone(op, payload) {
    const otherPhone = await openMemoryPhone(server, 'warehouse-2');
    await otherPhone.client.submitOperation(op, payload);
    await otherPhone.waitUntilSynced();
  }

  test.each([
    ['another draft synced first', () => submitOnOtherPhone('takeStock', createTakePayload(bin, 2))],
    ['the server drafts none', () => submitOnOtherPhone('updateItem', { itemId: bin.itemId, minQty: 0 })],
  ])('is ordered and received when %s', async (_title, arrangeServer) => {
    const { itemId, reorderId } = reference;
    await phone.client.submitOperation('markReorderOrdered', { ...reference, qty: 30 });
    await phone.client.submitOperation('receiveStock', { itemId, reorderId, qty: 10, to: { binId: bin.id } });
    await arrangeServer();
    await reconnectPhone(phone);

    expect(listPhoneFailures(phone)).toEqual([]);
    expect(server.records.listRecords('reorders')).toMatchObject([
      { state: 'ordered', qty: 30, receivedQty: 10 },
    ]);
  });

  test('is edited and discarded when another draft synced first', async () => {
    await phone.client.submitOperation('setReorderQty', { ...reference, qty: 30 });
    await phone.client.submitOperation('discardReorder', reference);
    await submitOnOtherPhone('takeStock', createTakePayload(bin, 2));
    await reconnectPhone(phone);

    expect(listPhoneFailures(phone)).toEqual([]);
    expect(server.records.listRecords('reorders')).toMatchObject([{ state: 'discarded', qty: 30 }]);
  });
});

test("an order never lands on another item's draft from the same offline count", async () => {
  const bins = ['Tape', 'Conduit'].map((name, index) =>
    addBin(company, { name, balance: 6, minQty: 5 * index }),
  );
  const server = new MemoryServer(company);
  const phone = await openMemoryPhone(server, 'warehouse');
  phone.link.setMode('offline');
  await phone.client.submitOperation('countStock', {
    lines: bins.map(({ id }) => ({ binId: id, countedQty: 1 })),
  });
  const reference = toReorderReference(findOpenReorder(phone.view, bins[1].itemId));
  await phone.client.submitOperation('markReorderOrdered', { ...reference, qty: 30 });
  await server.updateRecord('items', bins[0].itemId, { minQty: 5 });
  await reconnectPhone(phone);

  expect(bins.map(({ itemId }) => findOpenReorder(server.records, itemId).state)).toEqual([
    'draft',
    'ordered',
  ]);
});
