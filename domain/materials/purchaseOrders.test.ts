import { beforeEach, expect, test } from 'vitest';

import { addBin } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { getOrderNumber, groupBySupplier, toOrderPayload } from './purchaseOrders';

let company, groups;

beforeEach(() => {
  company = createTestCompany();
  for (const supplier of [null, 'Riverbend, Inc.', 'Northside', 'riverbend inc'])
    addBin(company, { supplier, balance: 1, minQty: 5 });
  groups = groupBySupplier(company, company.listRecords('reorders'));
});

test('groups the spellings of a supplier, and lists drafts without one last', () => {
  expect(groups.map(({ supplier, reorders }) => [supplier, reorders.length])).toEqual([
    ['Northside', 1],
    ['Riverbend, Inc.', 2],
    [null, 1],
  ]);
});

test('two offline devices show no number, and then get distinct ones', async () => {
  const server = new MemoryServer(company, { instanceCount: 2 });
  const devices = [await openMemoryPhone(server, 'warehouse'), await openMemoryPhone(server, 'warehouse-2')];
  const listNumbers = ({ view }) => view.listRecords('purchaseOrders').map(getOrderNumber).sort();
  for (const [index, device] of devices.entries()) {
    device.link.setMode('offline');
    await device.client.submitOperation('placeOrder', toOrderPayload(groups[index]));
    expect(listNumbers(device)).toEqual([null]);
  }
  for (const device of devices) device.link.setMode('online');
  await server.clock.advanceUntil(() => devices.every((device) => device.isSynced));
  for (const device of devices) expect(listNumbers(device)).toEqual(['PO-0001', 'PO-0002']);
});

test('ordering a group twice is refused and uses no number', () => {
  company.runOperation('warehouse', 'placeOrder', toOrderPayload(groups[0]));
  const { error } = company.tryOperation('warehouse-2', 'placeOrder', toOrderPayload(groups[0]));
  company.runOperation('warehouse', 'placeOrder', toOrderPayload(groups[2]));
  expect(error.code).toBe('reorder_already_ordered');
  expect(company.listRecords('purchaseOrders').map((order) => order.number)).toEqual([1, 2]);
});

test('an item whose supplier has changed is left out of the order', () => {
  const [changedDraft, otherDraft] = groups[1].reorders;
  company.runOperation('manager', 'updateItem', { itemId: changedDraft.itemId, supplier: 'Northside' });
  const { rejectedLines } = company.tryOperation('warehouse', 'placeOrder', toOrderPayload(groups[1]));
  expect(rejectedLines).toMatchObject([{ error: { code: 'supplier_changed' } }]);
  expect(company.listRecords('purchaseOrders')).toMatchObject([{ lines: [{ itemId: otherDraft.itemId }] }]);
  expect(company.getRecord('reorders', changedDraft.id).state).toBe('draft');
});
