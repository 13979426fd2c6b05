import { beforeEach, expect, test } from 'vitest';

import { addBin, addReorder, createTakePayload } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { getItemTotal, getOutstandingQty } from './stockLevels';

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
