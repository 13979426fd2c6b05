import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  getBin,
  listPhoneFailures,
  reconnectPhone,
  recordBalances,
  restartOffline,
  takeStock,
  transferTools,
} from '@/tests/support/syncScenario';

/** Returns a scenario whose phone is offline and does not know that the warehouse sent the drill to `crew-2`. */
async function createConflictScenario() {
  const scenario = await createSyncScenario();
  scenario.phone.link.setMode('offline');
  const winner = await openMemoryPhone(scenario.server, 'warehouse');
  await transferTools(winner, 'crew-2');
  await winner.waitUntilSynced();
  return scenario;
}

function listPendingReceivers(records) {
  return Object.fromEntries(
    records.queryRecords('transferLines', 'state', 'pending').map((line) => [line.toolId, line.toId]),
  );
}

describe('a lost conflict', () => {
  test('is undone in the view and names who and when, across restarts, until it is dismissed', async () => {
    const { server, phone } = await createConflictScenario();
    const { clientId } = await transferTools(phone, 'crew');
    expect(listPendingReceivers(phone.view)).toEqual({ drill: 'crew' });

    await reconnectPhone(phone);
    await restartOffline(phone);
    expect(listPendingReceivers(phone.view)).toEqual({ drill: 'crew-2' });
    expect(phone.status).toMatchObject({ failedCount: 1, unsyncedCount: 0 });
    const changedAt = server.records.getRecord('tools', 'drill').custodyChangedAt;
    expect(listPhoneFailures(phone)).toMatchObject([
      {
        code: 'changed_by_someone_else',
        params: { userName: 'Wes Warehouse', status: 'in_transit', changedAt },
      },
    ]);

    await phone.client.dismissItem(clientId);
    await restartOffline(phone);
    expect(phone.status.failedCount).toBe(0);
  });

  test('leaves the view with the response, before the winner arrives', async () => {
    const { clock, phone } = await createConflictScenario();
    await transferTools(phone, 'crew');
    phone.link.getLatencyMs = (name) => (name === 'pushOperations' ? 10 : MINUTE_MS);
    phone.link.setMode('online');
    await clock.advanceUntil(() => phone.status.failedCount === 1);
    expect(listPendingReceivers(phone.view)).toEqual({});
  });

  test('on one line keeps the other lines and is still shown', async () => {
    const { clock, phone } = await createConflictScenario();
    const { clientId } = await transferTools(phone, 'crew', ['drill', 'saw']);
    await reconnectPhone(phone);
    await restartOffline(phone);
    expect(listPhoneFailures(phone)).toMatchObject([{ params: { toolName: 'Hammer drill' } }]);

    await phone.client.dismissItem(clientId);
    await clock.advanceBy(0);
    expect(phone.disk.listKeys('outbox/')).toEqual([]);
    expect(listPendingReceivers(phone.view)).toEqual({ drill: 'crew-2', saw: 'crew' });
  });

  test('blocks nothing, and a dependent operation fails with its own reason', async () => {
    const { server, phone } = await createConflictScenario();
    const [line] = (await transferTools(phone, 'crew')).listWrittenRecords('transferLines');
    await phone.client.submitOperation('cancelTransferLines', { lineIds: [line.id] });
    await takeStock(phone, 3);

    await reconnectPhone(phone);
    expect(listPhoneFailures(phone).map((failure) => failure.code)).toEqual([
      'changed_by_someone_else',
      'not_found',
    ]);
    expect(getBin(server.records).balance).toBe(7);
  });
});

test('"Retry now" sends a rejected item once, under a new clientId', async () => {
  const { server, phone } = await createSyncScenario();
  const project = server.records.getRecord('projects', 'project');
  phone.link.setMode('offline');
  const { clientId } = await takeStock(phone, 3);
  await server.commitChanges((transaction) => transaction.deleteRecord('projects', 'project'));
  await reconnectPhone(phone);
  await expect(phone.client.retryItem(clientId)).rejects.toMatchObject({ failure: { code: 'not_found' } });
  expect(phone.status.failedCount).toBe(1);

  await server.commitChanges((transaction) => transaction.setRecord('projects', project));
  await phone.waitUntilSynced();
  phone.link.setMode('offline');
  await Promise.all([phone.client.retryItem(clientId), phone.client.retryItem(clientId)]);
  await restartOffline(phone);
  expect(phone.status).toMatchObject({ unsyncedCount: 1, failedCount: 0 });
  await reconnectPhone(phone);
  expect(getBin(server.records).balance).toBe(7);
});

describe('changes of other phones', () => {
  test('appear under an unsynced take', async () => {
    const { server, clock, phone } = await createSyncScenario();
    const otherPhone = await openMemoryPhone(server, 'crew');
    const balances = recordBalances(phone);
    phone.link.injectFault('pushOperations', 'dropRequest');
    await takeStock(phone, 3);
    await takeStock(otherPhone, 2);
    await clock.advanceBy(MINUTE_MS);
    expect(balances).toEqual([10, 7, 5]);

    await phone.waitUntilSynced();
    expect(balances).toEqual([10, 7, 5]);
  });

  test('are kept when they arrive while a take is being stored', async () => {
    const { server, clock, phone } = await createSyncScenario();
    const otherPhone = await openMemoryPhone(server, 'crew');
    const balances = recordBalances(phone);
    phone.disk.waitForAccess = () => clock.waitFor(500);
    await Promise.all([takeStock(phone, 3), takeStock(otherPhone, 2), clock.advanceBy(MINUTE_MS)]);
    expect(balances).toEqual([10, 8, 5]);
  });

  test('clamp an offline take, and both phones agree on zero', async () => {
    const { server, phone } = await createSyncScenario();
    const otherPhone = await openMemoryPhone(server, 'crew');
    phone.link.setMode('offline');
    await takeStock(phone, 7);
    await takeStock(otherPhone, 6);
    await otherPhone.waitUntilSynced();

    await reconnectPhone(phone);
    await otherPhone.waitUntilSynced();
    expect([getBin(phone.view).balance, getBin(otherPhone.view).balance]).toEqual([0, 0]);
    expect(phone.view.listRecords('notifications')).toMatchObject([{ kind: 'stock_clamped' }]);
  });
});

describe('a wrong clock', () => {
  function listEventTimes(records) {
    return ['drill', 'saw'].flatMap((id) =>
      records.queryRecords('toolEvents', 'toolId', id).map((event) => event.occurredAt),
    );
  }

  test.each([-400 * DAY_MS, 400 * DAY_MS])(
    'off by %d ms changes no winner and no event time',
    async (clockOffsetMs) => {
      const { server, clock, phone: loser } = await createSyncScenario();
      const winner = await openMemoryPhone(server, 'warehouse');
      loser.clockOffsetMs = clockOffsetMs;
      winner.clockOffsetMs = -clockOffsetMs;
      for (const phone of [loser, winner]) phone.link.setMode('offline');
      await transferTools(loser, 'crew');
      await transferTools(winner, 'crew-2');
      const actionTime = clock.now;
      await clock.advanceBy(HOUR_MS);

      await reconnectPhone(winner);
      await reconnectPhone(loser);
      expect(listPendingReceivers(server.records)).toEqual({ drill: 'crew-2' });
      expect([winner.status.failedCount, loser.status.failedCount]).toEqual([0, 1]);
      expect(listEventTimes(server.records)[0]).toBeCloseTo(actionTime, -3);
    },
  );

  test.each([-400 * DAY_MS, 400 * DAY_MS])(
    'off by %d ms and corrected before the push dates the action within its offline period',
    async (clockOffsetMs) => {
      const { server, clock, phone } = await createSyncScenario();
      const { committedAt } = phone.view.sequence;
      phone.link.setMode('offline');
      phone.clockOffsetMs = clockOffsetMs;
      await transferTools(phone, 'crew');
      expect(listEventTimes(phone.view)[0]).toBeGreaterThan(committedAt);

      phone.clockOffsetMs = 0;
      await reconnectPhone(phone);
      expect(listEventTimes(server.records)[0]).toBeGreaterThan(committedAt);
      expect(listEventTimes(server.records)[0]).toBeLessThanOrEqual(clock.now);
    },
  );

  test('set back between two offline actions does not reverse them', async () => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    await transferTools(phone, 'crew', ['drill']);
    phone.clockOffsetMs = -HOUR_MS;
    await restartOffline(phone);
    await transferTools(phone, 'crew', ['saw']);
    await clock.advanceBy(2 * HOUR_MS);

    await reconnectPhone(phone);
    const [drillTime, sawTime] = listEventTimes(server.records);
    expect(sawTime).toBeGreaterThan(drillTime);
  });
});
