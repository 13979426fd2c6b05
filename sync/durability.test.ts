import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { MemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  getBin,
  listPhoneFailures,
  reconnectPhone,
  reportDamage,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';
import { addTool } from '@/tests/support/testCompany';

const STORAGE_FAILURE = { failure: { code: 'storage_failed' } };

function listPageKeys({ disk }) {
  return disk.listKeys('replica/').filter((key) => key.includes('/page/'));
}

function getManifestKey({ disk }) {
  return disk.listKeys('replica/').find((key) => key.endsWith('/manifest'));
}

function changeStoredValue({ disk }, key, changes) {
  disk.values.set(key, JSON.stringify({ ...JSON.parse(disk.values.get(key)), ...changes }));
}

describe('a kill at any storage write', () => {
  /** Runs three changes until the process is killed at `stepNumber`, then checks the restart. */
  async function checkKillAtStep(stepNumber, { fault, orderEntries }) {
    const { server, clock, phone } = await createSyncScenario();
    const confirmedChanges = [];
    phone.link.pickFault = (name) => (name === 'pushOperations' ? fault : undefined);
    Object.assign(phone.disk, { orderEntries, killAtStep: phone.disk.stepCount + stepNumber });
    void (async () => {
      confirmedChanges.push(await takeStock(phone, 3));
      confirmedChanges.push(await takeStock(phone, 1));
      confirmedChanges.push(await reportDamage(phone));
    })();
    await clock.advanceBy(MINUTE_MS);
    const wasKilled = !phone.appProcess.isAlive;
    phone.disk.killAtStep = Infinity;

    await restartOffline(phone);
    const { balance } = getBin(phone.view);
    const isDamaged = phone.view.getRecord('tools', 'drill').isDamaged;
    // The change that was being stored may or may not have reached the disk.
    expect([10, 7, 6, 6].slice(confirmedChanges.length, confirmedChanges.length + 2)).toContain(balance);
    expect(phone.view.listRecords('stockMoves').filter((move) => move.kind === 'take')).toHaveLength(
      [10, 7, 6].indexOf(balance),
    );
    if (confirmedChanges.length === 3) expect(isDamaged).toBe(true);
    expect(listPageKeys(phone)).toHaveLength(
      JSON.parse(phone.disk.values.get(getManifestKey(phone))).pageNumbers.length,
    );

    await reconnectPhone(phone);
    expect(getBin(server.records).balance).toBe(balance);
    expect(server.records.listRecords('toolEvents').map((event) => event.photoUrls.length)).toEqual(
      isDamaged ? [1] : [],
    );
    expect(phone.disk.listKeys('outbox/')).toEqual([]);
    return wasKilled;
  }

  test.each([
    { title: 'entries in order', orderEntries: (entries) => entries },
    { title: 'entries in reverse', orderEntries: (entries) => entries.toReversed() },
    { title: 'results from the listener only', orderEntries: (entries) => entries, fault: 'dropResponse' },
  ])('loses and repeats nothing: $title', async (options) => {
    let stepNumber = 1;
    while (await checkKillAtStep(stepNumber, options)) stepNumber += 1;
    expect(stepNumber).toBeGreaterThan(30);
  });
});

describe('full storage', () => {
  test('the replica gives way to the outbox, and returns by itself once there is space', async () => {
    const { clock, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    phone.disk.freeBytes = 0;

    await takeStock(phone, 3);
    await clock.advanceBy(MINUTE_MS);
    expect(phone.disk.listKeys('outbox/')).toHaveLength(1);
    expect(phone.disk.listKeys('replica/')).toEqual([]);
    expect(phone.status.isStorageFull).toBe(true);
    expect(getBin(phone.view).balance).toBe(7);

    phone.disk.freeBytes = Infinity;
    await clock.advanceBy(5 * MINUTE_MS);
    expect(phone.status.isStorageFull).toBe(false);
    await restartOffline(phone);
    expect(getBin(phone.view).balance).toBe(7);
    expect(phone.view.listRecords('tools')).toHaveLength(2);
  });

  test('the replica gives way where a deletion needs space itself', async () => {
    const { phone } = await createSyncScenario();
    const { keyValueStore } = phone.disk.openStores();
    async function deleteValues(keys) {
      await keyValueStore.deleteValues(keys);
      if (phone.disk.freeBytes < 1000) throw new Error('Failed to write manifest file.');
    }
    await phone.startApp({ keyValueStore: { ...keyValueStore, deleteValues } });
    phone.disk.freeBytes = 0;

    await takeStock(phone, 3);
    expect(phone.disk.listKeys('outbox/')).toHaveLength(1);
  });

  test('cached photos give way before the replica does', async () => {
    const { phone } = await createSyncScenario();
    await reportDamage(phone, new Uint8Array(50_000));
    await phone.waitUntilSynced();
    phone.link.setMode('offline');
    phone.disk.freeBytes = 0;

    await takeStock(phone, 3);
    expect(phone.disk.files.size).toBe(0);
    await restartOffline(phone);
    expect(getBin(phone.view).balance).toBe(7);
  });

  test.each([false, true])(
    'a refused change is never sent (the store retains refused values: %s)',
    async (retainsRefusedValues) => {
      const { server, phone } = await createSyncScenario();
      Object.assign(phone.disk, { freeBytes: -1e9, retainsRefusedValues });

      await expect(takeStock(phone, 3)).rejects.toMatchObject(STORAGE_FAILURE);
      expect(getBin(phone.view).balance).toBe(10);
      phone.disk.freeBytes = Infinity;
      await phone.startApp();
      await phone.waitUntilSynced();
      expect(getBin(server.records).balance).toBe(10);
    },
  );

  test('a photo that can never fit does not cost the stored replica', async () => {
    const { clock, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    phone.disk.freeBytes = 1000;

    await expect(reportDamage(phone, new Uint8Array(1e6))).rejects.toMatchObject(STORAGE_FAILURE);
    await clock.advanceBy(0);
    await restartOffline(phone);
    expect(phone.view.getRecord('tools', 'drill').isDamaged).toBe(false);
  });

  test('an item stays stored while the stored replica is older than its result', async () => {
    const { phone } = await createSyncScenario();
    await takeStock(phone, 3);
    phone.disk.freeBytes = 200;
    await phone.waitUntilSynced();
    expect(phone.status).toMatchObject({ isStorageFull: true, unsyncedCount: 0 });

    await restartOffline(phone);
    expect(phone.view.sequence.sequenceNumber).toBe(1);
    expect(getBin(phone.view).balance).toBe(7);
  });

  test('a save that failed is repeated with the pages that it left out', async () => {
    const { clock, phone } = await createSyncScenario();
    await takeStock(phone, 3);
    phone.disk.freeBytes = 200;
    await phone.waitUntilSynced();

    phone.disk.freeBytes = Infinity;
    phone.client.restartSync();
    await clock.advanceBy(0);
    expect(phone.disk.listKeys('outbox/')).toEqual([]);
    await restartOffline(phone);
    expect(getBin(phone.view).balance).toBe(7);
  });
});

describe('unreadable data', () => {
  test.each([
    ['a truncated page', (phone) => phone.disk.values.set(listPageKeys(phone)[0], '{"collection":"to')],
    ['a page of another shape', (phone) => phone.disk.values.set(listPageKeys(phone)[0], '[]')],
    ['a missing page', (phone) => phone.disk.values.delete(listPageKeys(phone)[0])],
    ['an emptied manifest', (phone) => changeStoredValue(phone, getManifestKey(phone), { pageNumbers: [] })],
    ['a newer manifest', (phone) => changeStoredValue(phone, getManifestKey(phone), { formatVersion: 99 })],
  ])('%s rebuilds the replica and keeps the outbox', async (_title, corruptStorage) => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    await takeStock(phone, 3);
    await reportDamage(phone);
    corruptStorage(phone);

    await restartOffline(phone);
    await clock.advanceBy(MINUTE_MS);
    expect(phone.view).toBeNull();
    expect(phone.status.unsyncedCount).toBe(2);
    await reconnectPhone(phone);
    expect([getBin(phone.view).balance, getBin(server.records).balance]).toEqual([7, 7]);
    expect(server.mediaFilesByUrl.size).toBe(1);
  });

  test('a rebuilt replica does not replay an item whose response was lost', async () => {
    const { server, clock, phone } = await createSyncScenario();
    await takeStock(phone, 3);
    await clock.advanceUntil(() => getBin(server.records).balance === 7);
    phone.killApp();
    phone.disk.values.delete(getManifestKey(phone));
    phone.link.pickFault = (name) => (name === 'pushOperations' ? 'dropRequest' : undefined);

    await phone.startApp();
    await clock.advanceUntil(() => phone.view !== null);
    expect(getBin(phone.view).balance).toBe(7);
  });

  test.each([
    ['truncated', (phone, key) => phone.disk.values.set(key, '{"clientId"')],
    ['of a newer format', (phone, key) => changeStoredValue(phone, key, { formatVersion: 99 })],
    ['without a valid clientId', (phone, key) => changeStoredValue(phone, key, { clientId: 'a/b' })],
    ['without a payload', (phone, key) => changeStoredValue(phone, key, { payload: undefined })],
  ])(
    'an outbox item that is %s is shown as failed, is kept and blocks nothing',
    async (_title, corruptItem) => {
      const { server, phone } = await createSyncScenario();
      phone.link.setMode('offline');
      await takeStock(phone, 3);
      const [key] = phone.disk.listKeys('outbox/');
      await takeStock(phone, 1);
      corruptItem(phone, key);
      const storedValue = phone.disk.values.get(key);

      await restartOffline(phone);
      await reconnectPhone(phone);
      expect(getBin(server.records).balance).toBe(9);
      expect(phone.status.failedCount).toBe(1);
      expect(phone.disk.values.get(key)).toBe(storedValue);
      await phone.client.dismissItem(phone.client.listOutboxItems()[0].clientId);
      expect(phone.disk.listKeys('outbox/')).toEqual([]);
    },
  );

  test('a value that fails every read leaves the other items readable', async () => {
    const { server, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    const { clientId } = await takeStock(phone, 3);
    await Promise.all(range(4).map(() => takeStock(phone, 1)));
    const { keyValueStore } = phone.disk.openStores();
    async function getValues(keys) {
      if (keys.some((key) => key.endsWith(clientId))) throw new Error('Row too big to fit into CursorWindow');
      return keyValueStore.getValues(keys);
    }

    await phone.startApp({ keyValueStore: { ...keyValueStore, getValues } });
    await reconnectPhone(phone);
    expect(getBin(server.records).balance).toBe(6);
    expect(listPhoneFailures(phone)).toMatchObject([STORAGE_FAILURE.failure]);
  });
});

describe('the stored replica', () => {
  test('keeps every value below 500 KB and writes only the changed record', async () => {
    const { server, phone } = await createSyncScenario({
      arrangeCompany: (company) => range(100).forEach(() => addTool(company, { name: '€'.repeat(20_000) })),
    });
    await restartOffline(phone);
    const previousKeys = listPageKeys(phone);
    expect(phone.view.listRecords('tools')).toHaveLength(102);
    for (const value of phone.disk.values.values()) expect(Buffer.byteLength(value)).toBeLessThan(500_000);

    await server.updateRecord('tools', 'drill', { name: 'Rotary hammer' });
    await reconnectPhone(phone);
    const newKeys = listPageKeys(phone).filter((key) => !previousKeys.includes(key));
    expect(newKeys.map((key) => JSON.parse(phone.disk.values.get(key)).records)).toMatchObject([
      [{ id: 'drill' }],
    ]);
  });

  test("drops history after 30 days of the server's clock, not of the phone's", async () => {
    const { server, clock, phone } = await createSyncScenario();
    await takeStock(phone, 3);
    await phone.waitUntilSynced();
    phone.clockOffsetMs = 400 * DAY_MS;
    await restartOffline(phone);
    expect(phone.view.queryRecords('stockMoves', 'kind', 'take')).toHaveLength(1);

    clock.skipTime(31 * DAY_MS);
    await server.updateRecord('tools', 'drill', { name: 'Rotary hammer' });
    await reconnectPhone(phone);
    await restartOffline(phone);
    expect(phone.view.listRecords('stockMoves')).toEqual([]);
    expect(Array.from(phone.disk.values.values()).join()).not.toContain('"collection":"stockMoves"');
  });

  test('loads in pages, reports its progress and resumes after a lost connection', async () => {
    const { server, clock } = await createSyncScenario({
      arrangeCompany: (company) => range(48).forEach(() => addTool(company)),
    });
    server.pageRecordCount = 10;
    const phone = new MemoryPhone(server, 'crew');
    await phone.startApp();
    const recordCounts = [];
    await clock.advanceUntil(() => phone.status.loadProgress?.loadedCount === 0);
    phone.client.subscribeToState(
      () => phone.view || recordCounts.push(phone.status.loadProgress.loadedCount),
    );

    await clock.advanceUntil(() => phone.status.loadProgress?.loadedCount > 40);
    phone.link.setMode('offline');
    await server.updateRecord('users', 'foreman', { displayName: 'Fran Ford' });
    await clock.advanceBy(MINUTE_MS);
    expect(phone.view).toBeNull();
    await reconnectPhone(phone);
    expect(recordCounts).toEqual(recordCounts.toSorted((left, right) => left - right));
    expect(phone.view.listRecords('tools')).toHaveLength(50);
    expect(phone.view.getRecord('users', 'foreman').displayName).toBe('Fran Ford');
  });
});

test('a closed client finishes the change in progress and then writes and sends nothing', async () => {
  const { server, clock, phone } = await createSyncScenario();
  await takeStock(phone, 3);
  const submission = takeStock(phone, 1);
  await phone.client.closeClient();
  const { stepCount } = phone.disk;
  expect(phone.disk.listKeys('outbox/')).toHaveLength(2);

  await expect(takeStock(phone, 1)).rejects.toMatchObject({ failure: { code: 'permission_denied' } });
  await Promise.all([submission, clock.advanceBy(10 * MINUTE_MS)]);
  expect(phone.disk.stepCount).toBe(stepCount);
  expect(getBin(server.records).balance).toBe(7);
});
