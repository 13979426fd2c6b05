import { beforeEach, describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { addBin, addItem, createTakePayload } from '@/tests/support/fieldRecords';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { getItemTotal, needsCount } from './stockLevels';
import { toBinReference, toStockSource } from './stockMoves';

let company;

beforeEach(() => {
  company = createTestCompany();
});

function reloadBin({ id }) {
  return company.requireRecord('bins', id);
}

describe('takeStock', () => {
  test('leaves exactly 0 after three takes of 0.1 from 0.3', () => {
    const bin = addBin(company, { balance: 0.3 });
    const balances = [0.1, 0.1, 0.1].map((qty) => {
      company.runOperation('crew', 'takeStock', createTakePayload(reloadBin(bin), qty));
      return reloadBin(bin).balance;
    });
    expect(balances).toEqual([0.2, 0.1, 0]);
    expect(needsCount(company, reloadBin(bin))).toBe(false);
  });

  test.each([0, -1, 0.0001])('refuses the quantity %d', (qty) => {
    const result = company.tryOperation('crew', 'takeStock', createTakePayload(addBin(company), qty));
    expect(result.error.code).toBe('invalid_payload');
  });

  test('refuses more than the balance that the phone shows', () => {
    const result = company.tryOperation('crew', 'takeStock', createTakePayload(addBin(company), 10.001));
    expect(result.error).toEqual({ code: 'quantity_exceeds_balance', params: { balance: 10, unit: 'ea' } });
  });

  test('clamps a take that a stale balance allowed, flags it, and notifies the warehouse and the taker', () => {
    const staleBin = addBin(company);
    company.runOperation('crew-2', 'takeStock', createTakePayload(staleBin, 8));
    const written = company.runOperation('crew', 'takeStock', createTakePayload(staleBin, 5));

    expect(reloadBin(staleBin).balance).toBe(0);
    expect(written.listRecords('stockMoves')).toMatchObject([
      { kind: 'take', qty: 2, requestedQty: 5, adjustFlag: true, projectId: 'project' },
    ]);
    const notifications = written.queryRecords('notifications', 'kind', 'stock_clamped');
    expect(notifications.map(({ userId }) => userId)).toEqual(['warehouse', 'warehouse-2', 'crew']);
    expect(needsCount(company, reloadBin(staleBin))).toBe(true);

    company.runOperation('warehouse', 'countStock', { lines: [{ binId: staleBin.id, countedQty: 1 }] });
    expect(needsCount(company, reloadBin(staleBin))).toBe(false);
  });

  test('shows an offline take after a recent count on a phone whose clock is behind', async () => {
    const { id } = addBin(company);
    company.runOperation('warehouse', 'countStock', { lines: [{ binId: id, countedQty: 10 }] });
    const server = new MemoryServer(company);
    const phone = await openMemoryPhone(server, 'crew');
    phone.clockOffsetMs = -5 * HOUR_MS;
    phone.link.setMode('offline');

    await phone.client.submitOperation('takeStock', createTakePayload(phone.view.getRecord('bins', id), 3));
    expect(phone.view.getRecord('bins', id).balance).toBe(7);

    phone.link.setMode('online');
    await phone.waitUntilSynced();
    expect(server.records.getRecord('bins', id).balance).toBe(7);
  });
});

describe('moveStock', () => {
  test('conserves the total when it is clamped', () => {
    const source = addBin(company);
    const destination = addBin(company, { itemId: source.itemId, placeId: 'crew-van', balance: 0 });
    company.runOperation('crew', 'takeStock', createTakePayload(source, 7));
    company.runOperation('warehouse', 'moveStock', {
      from: toStockSource(source),
      to: toBinReference(destination),
      qty: 5,
    });
    expect([reloadBin(source).balance, reloadBin(destination).balance]).toEqual([0, 3]);
  });

  test('creates the bin at a place that has none', () => {
    const source = addBin(company);
    const to = { placeId: 'jobsite', qrCode: company.createLabelCode() };
    company.runOperation('warehouse', 'moveStock', { from: toStockSource(source), to, qty: 2.5 });
    expect(company.queryRecords('bins', 'placeId', 'jobsite')).toMatchObject([{ ...to, balance: 2.5 }]);
    expect(getItemTotal(company, source.itemId)).toBe(10);
  });

  test('refuses the same bin, a bin of another item and a label in use', () => {
    const source = addBin(company);
    const destinations = [
      toBinReference(source),
      toBinReference(addBin(company)),
      { placeId: 'jobsite', qrCode: source.qrCode },
    ];
    const codes = destinations.map(
      (to) =>
        company.tryOperation('warehouse', 'moveStock', { from: toStockSource(source), to, qty: 1 }).error
          .code,
    );
    expect(codes).toEqual(['same_bin', 'bin_holds_other_item', 'code_taken']);
  });
});

describe('the catalogue', () => {
  test('refuses a SKU that differs from another only in case', () => {
    const item = addItem(company, { sku: 'WN-1' });
    const payload = { itemId: addItem(company).id, sku: ' wn-1 ' };
    expect(company.tryOperation('manager', 'updateItem', payload).error.code).toBe('sku_taken');
    expect(company.tryOperation('manager', 'updateItem', { ...payload, itemId: item.id }).error).toBeNull();
  });

  test('keeps the fields that an update omits', () => {
    const item = addItem(company);
    company.runOperation('manager', 'updateItem', { itemId: item.id, name: 'Tape' });
    expect(company.getRecord('items', item.id)).toEqual({
      ...item,
      editStamps: { name: expect.any(Object) },
      name: 'Tape',
    });
  });
});
