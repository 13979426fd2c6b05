import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  MAX_BATCH_LENGTH,
  MAX_BATCH_SIZE,
  MAX_PAYLOAD_LENGTH,
  RequestError,
} from '@/domain/operations/protocol';
import { SCHEMA_VERSION } from '@/domain/operations/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createTakePayload } from '@/tests/support/fieldRecords';
import { REQUEST_FAULTS } from '@/tests/support/memoryLink';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  getBin,
  listPhoneFailures,
  listReceivedRequests,
  reconnectPhone,
  recordBalances,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';

import { MAX_CATCH_UP_COMMIT_COUNT } from './pull/syncPoint';
import { MIN_COMPACTION_ITEM_COUNT } from './Submitter';

function listBatchSizes(phone) {
  return listReceivedRequests(phone, 'pushOperations').map((request) => request.operations.length);
}

async function queueTakes(phone, takeCount) {
  phone.link.setMode('offline');
  await Promise.all(range(takeCount).map(() => takeStock(phone, 1)));
}

/** Queues a take of 3 whose stored item gets `changes`, and a take of 1 behind it. */
async function queueChangedItem(phone, changes) {
  phone.link.setMode('offline');
  await takeStock(phone, 3);
  const [key] = phone.disk.listKeys('outbox/');
  await takeStock(phone, 1);
  phone.disk.values.set(key, JSON.stringify({ ...JSON.parse(phone.disk.values.get(key)), ...changes }));
  await restartOffline(phone);
}

describe('a take of 3 from 10 applies once and shows only 7', () => {
  const latencies = [
    { listenerMs: 1, pushMs: 50 },
    { listenerMs: 200 * SECOND_MS, pushMs: 50 },
  ];
  const cases = [undefined, ...REQUEST_FAULTS].flatMap((fault) =>
    latencies.map((latency) => ({ fault, ...latency })),
  );

  test.each(cases)('fault $fault, listener latency $listenerMs ms', async ({ fault, listenerMs, pushMs }) => {
    const { server, clock, phone } = await createSyncScenario();
    const balances = recordBalances(phone);
    const { id } = getBin(phone.view);
    phone.link.injectFault('pushOperations', fault);
    phone.link.getLatencyMs = (name) => (name === 'listener' ? listenerMs : pushMs);

    await takeStock(phone, 3);
    expect(phone.status.unsyncedCount).toBe(1);
    expect(phone.view.hasUnsyncedChanges('bins', id)).toBe(true);
    // A repeated request gets the stored result, even before a slow listener reports it.
    await clock.advanceBy(3 * MINUTE_MS);
    expect(phone.status.unsyncedCount).toBe(0);
    await clock.advanceBy(10 * MINUTE_MS);
    expect(balances).toEqual([10, 7]);
    expect(getBin(server.records).balance).toBe(7);
    expect(phone.view.hasUnsyncedChanges('bins', id)).toBe(false);
    expect(phone.client.listOutboxItems()).toEqual([]);
  });

  test('when an older change and a restart come between the result and its effect', async () => {
    const { server, clock, phone } = await createSyncScenario();
    const balances = recordBalances(phone);
    phone.link.getLatencyMs = (name) => (name === 'listener' ? MINUTE_MS : 10);
    await server.updateRecord('tools', 'saw', { name: 'Miter saw' });
    await takeStock(phone, 3);
    await clock.advanceUntil(() => phone.view.getRecord('tools', 'saw').name === 'Miter saw');
    expect(phone.status.unsyncedCount).toBe(0);
    expect(balances).toEqual([10, 7]);

    await restartOffline(phone);
    expect(getBin(phone.view).balance).toBe(7);
  });
});

describe('an unusable connection', () => {
  test.each(['offline', 'stalled', 'captivePortal', 'expiredToken'])(
    '%s: the change waits, with backoff, and then syncs',
    async (mode) => {
      const { server, clock, phone } = await createSyncScenario();
      phone.link.setMode(mode);
      await takeStock(phone, 3);
      await clock.advanceBy(HOUR_MS);
      expect(phone.status).toMatchObject({
        access: 'active',
        isOffline: true,
        unsyncedCount: 1,
        failedCount: 0,
      });
      expect(getBin(phone.view).balance).toBe(7);
      const [{ attempts, lastError }] = phone.client.listOutboxItems();
      expect(lastError.code).toBe('server_unreachable');
      expect(attempts).toBeGreaterThan(30);
      expect(attempts).toBeLessThan(250);

      await reconnectPhone(phone);
      expect(getBin(server.records).balance).toBe(7);
      expect(phone.status).toMatchObject({ isOffline: false, syncedAt: clock.now });
    },
  );

  test("a captive portal's answer to an access check does not clear the replica", async () => {
    const { clock, phone } = await createSyncScenario();
    phone.link.setMode('expiredToken');
    await takeStock(phone, 3);
    await clock.advanceBy(0);
    phone.link.setMode('captivePortal');
    await clock.advanceBy(MINUTE_MS);
    expect(getBin(phone.view).balance).toBe(7);
  });

  test('a failed response whose result came through the listener does not show the next change as offline', async () => {
    const { clock, phone } = await createSyncScenario();
    phone.link.injectFault('pushOperations', 'failResponse');
    phone.link.getLatencyMs = (name) => (name === 'listener' ? 100 : 10);
    await takeStock(phone, 3);
    await clock.advanceBy(MINUTE_MS);
    await takeStock(phone, 1);
    expect(phone.status).toMatchObject({ unsyncedCount: 1, isOffline: false });
  });

  test('a recovered listener ends the wait for a request that was lost', async () => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.setMode('stalled');
    await takeStock(phone, 3);
    await clock.advanceBy(7 * SECOND_MS);
    phone.link.setMode('online');
    await clock.advanceBy(SECOND_MS);
    expect(getBin(server.records).balance).toBe(7);
  });

  test('30 days offline, with a restart each day, keep every change and its order', async () => {
    const { server, clock, phone } = await createSyncScenario({ balance: 1000 });
    const otherPhone = await openMemoryPhone(server, 'crew');
    const clientIds = [];
    for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
      await restartOffline(phone);
      for (let takeIndex = 0; takeIndex < 8; takeIndex += 1)
        clientIds.push((await takeStock(phone, 1)).clientId);
      await takeStock(otherPhone, 2);
      await otherPhone.waitUntilSynced();
      clock.skipTime(DAY_MS);
    }
    expect(phone.status.unsyncedCount).toBe(240);

    await reconnectPhone(phone);
    await otherPhone.waitUntilSynced();
    const sentIds = listReceivedRequests(phone, 'pushOperations').flatMap(({ operations }) =>
      operations.map(({ clientId }) => clientId),
    );
    expect([...new Set(sentIds)]).toEqual(clientIds);
    expect([phone.view, otherPhone.view, server.records].map((records) => getBin(records).balance)).toEqual([
      700, 700, 700,
    ]);
  });

  test('a replica that is weeks and thousands of commits behind is loaded in pages again', async () => {
    const { server, clock, phone } = await createSyncScenario();
    await queueTakes(phone, 1);
    phone.killApp();
    clock.skipTime(30 * DAY_MS);
    for (const index of range(MAX_CATCH_UP_COMMIT_COUNT + 1))
      await server.updateRecord('tools', 'saw', { name: `Saw ${index}` });

    await restartOffline(phone);
    expect(getBin(phone.view).balance).toBe(9);
    await reconnectPhone(phone);
    const pageTokens = listReceivedRequests(phone, 'getReplicaPage').flatMap((request) => request.pageTokens);
    expect(
      pageTokens.filter(({ collection, range }) => collection === 'bins' && range === 'all'),
    ).toHaveLength(2);
    expect(phone.view.getRecord('tools', 'saw').name).toBe(`Saw ${MAX_CATCH_UP_COMMIT_COUNT}`);
    expect(getBin(phone.view).balance).toBe(9);
  });

  test('30 days of detections stay few and keep the latest sighting and battery level of each tool', async () => {
    const { server, clock, phone } = await createSyncScenario({
      arrangeCompany: (company) => company.updateRecord('tools', 'drill', { bleTagId: '0'.repeat(32) }),
    });
    function recordDetection(detection) {
      return phone.client.submitOperation('recordDetections', { detections: [detection], coordinates: null });
    }
    phone.link.setMode('offline');
    const firstTime = clock.now;
    await recordDetection({ toolId: 'saw' });
    await recordDetection({ toolId: 'saw', batteryMillivolts: 3000, isBatteryUpdate: true });
    await recordDetection({ toolId: 'drill', batteryMillivolts: 2900 });
    for (let index = 0; index < 30 * 96; index += 1) {
      clock.skipTime(15 * MINUTE_MS);
      await recordDetection({ toolId: 'drill' });
    }
    const lastTime = clock.now;
    expect(phone.disk.listKeys('outbox/').length).toBeLessThan(MIN_COMPACTION_ITEM_COUNT);
    expect(phone.status.unsyncedCount).toBe(0);
    expect(phone.view.hasUnsyncedChanges('tools', 'drill')).toBe(false);

    await takeStock(phone, 3);
    await reconnectPhone(phone);
    expect(listReceivedRequests(phone, 'pushOperations')[0].operations).toMatchObject([{ op: 'takeStock' }]);
    expect(server.records.getRecord('tools', 'saw').lastSeenAt).toBeCloseTo(firstTime, -3);
    expect(server.records.getRecord('tools', 'drill').lastSeenAt).toBeCloseTo(lastTime, -3);
    expect(server.records.getRecord('tools', 'drill').bleBatteryMillivolts).toBe(2900);
  });
});

describe('a malformed operation', () => {
  test.each([
    ['unknown_operation', { op: 'borrowLadder' }],
    ['invalid_payload', { payload: { qty: 'three' } }],
  ])('fails with %s and does not block the next', async (code, changes) => {
    const { server, phone } = await createSyncScenario();
    await queueChangedItem(phone, changes);
    await reconnectPhone(phone);
    expect(listPhoneFailures(phone)).toMatchObject([{ code }]);
    expect(getBin(server.records).balance).toBe(9);
  });

  test("an operation of a newer schema than the server's waits and is not rejected", async () => {
    const { server, clock, phone } = await createSyncScenario();
    await queueChangedItem(phone, { schemaVersion: SCHEMA_VERSION + 1 });
    phone.link.setMode('online');
    await clock.advanceBy(10 * MINUTE_MS);
    expect(phone.status).toMatchObject({ unsyncedCount: 2, failedCount: 0 });
    expect(server.records.listRecords('operationResults')).toEqual([]);
  });
});

describe('limits', () => {
  function takeWithPadding(phone, length) {
    return phone.client.submitOperation('takeStock', {
      ...createTakePayload(getBin(phone.view), 1),
      padding: 'x'.repeat(length),
    });
  }

  test('a burst is sent in batches that grow to the maximum size', async () => {
    const { server, phone } = await createSyncScenario({ balance: 1000 });
    await Promise.all(range(750).map(() => takeStock(phone, 1)));
    await phone.waitUntilSynced();
    expect(listBatchSizes(phone)).toEqual([1, expect.any(Number), MAX_BATCH_SIZE, expect.any(Number)]);
    expect(getBin(server.records).balance).toBe(250);
  });

  test('a reconnect tries one small batch, and sends each operation once', async () => {
    const { clock, phone } = await createSyncScenario({ balance: 1000 });
    await queueTakes(phone, 150);
    await clock.advanceBy(MINUTE_MS);
    await reconnectPhone(phone);
    await clock.advanceBy(MINUTE_MS);
    expect(listBatchSizes(phone)).toEqual([7, 143]);
  });

  test('a payload over the limit is refused at once and nothing is stored', async () => {
    const { phone } = await createSyncScenario();
    await expect(takeWithPadding(phone, MAX_PAYLOAD_LENGTH)).rejects.toMatchObject({
      failure: { code: 'payload_too_large' },
    });
    expect(phone.disk.listKeys('outbox/')).toEqual([]);
  });

  test('large payloads are split so that no request exceeds the limit', async () => {
    const { server, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    await Promise.all(range(8).map(() => takeWithPadding(phone, MAX_PAYLOAD_LENGTH - 1000)));
    await reconnectPhone(phone);
    for (const { operations } of listReceivedRequests(phone, 'pushOperations'))
      expect(JSON.stringify(operations).length).toBeLessThan(MAX_BATCH_LENGTH);
    expect(getBin(server.records).balance).toBe(2);
  });

  test('the batch shrinks while the server answers unavailable', async () => {
    const { server, phone } = await createSyncScenario({ balance: 1000 });
    const pushOperations = server.pushOperations.bind(server);
    server.pushOperations = (caller, request) => {
      if (request.operations.length > 30) throw new RequestError('unavailable', 'The commit conflicted');
      return pushOperations(caller, request);
    };
    await queueTakes(phone, 100);
    await reconnectPhone(phone);
    expect(listBatchSizes(phone).slice(0, 3)).toEqual([7, 93, 23]);
    expect(getBin(server.records).balance).toBe(900);
  });

  test('the batch shrinks while the link is too slow for it', async () => {
    const { server, phone } = await createSyncScenario({ balance: 1000 });
    phone.link.pickFault = (_name, request) => (request.operations?.length > 30 ? 'dropRequest' : undefined);
    await queueTakes(phone, 100);
    await reconnectPhone(phone);
    expect(getBin(server.records).balance).toBe(900);
  });
});
