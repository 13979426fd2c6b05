import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { addCertification } from '@/tests/support/fieldRecords';
import { MemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  getBin,
  listPhoneFailures,
  listReceivedRequests,
  reconnectPhone,
  reportDamage,
  restartOffline,
  takeStock,
  transferTools,
} from '@/tests/support/syncScenario';

function addCards(company) {
  range(3).forEach(() => addCertification(company, 'crew'));
}

describe('a role change', () => {
  test.each([
    { userId: 'foreman', role: 'crew', cardCount: 0 },
    { userId: 'crew-2', role: 'foreman', cardCount: 3 },
  ])(
    'of $userId to $role rebuilds the replica without a moment that has no view',
    async ({ userId, role, cardCount }) => {
      const { server, phone } = await createSyncScenario({ userId, arrangeCompany: addCards });
      const states = [];
      phone.client.subscribeToState(() =>
        states.push({ hasView: phone.view !== null, isOffline: phone.status.isOffline }),
      );

      await server.updateRecord('users', userId, { role });
      await phone.waitUntilSynced();
      expect(states.filter(({ hasView, isOffline }) => !hasView || isOffline)).toEqual([]);
      await restartOffline(phone);
      expect(phone.view.getRecord('users', userId).role).toBe(role);
      expect(phone.view.listRecords('certifications')).toHaveLength(cardCount);
    },
  );

  test('while offline judges each queued change by the new role', async () => {
    const { server, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    await transferTools(phone, 'crew');
    await takeStock(phone, 3);
    await server.updateRecord('users', 'foreman', { role: 'crew' });

    await reconnectPhone(phone);
    expect(listPhoneFailures(phone)).toMatchObject([{ code: 'not_holder' }]);
    expect([getBin(phone.view).balance, getBin(server.records).balance]).toEqual([7, 7]);
  });

  test('that is reverted during a first load leaves no record of the other role', async () => {
    const { server, clock } = await createSyncScenario({ arrangeCompany: addCards });
    server.pageRecordCount = 2;
    const phone = new MemoryPhone(server, 'crew-2');
    await phone.startApp();
    await clock.advanceUntil(() => phone.status.loadProgress?.loadedCount === 0);
    await server.updateRecord('users', 'crew-2', { role: 'foreman' });
    await clock.advanceUntil(() => phone.status.loadProgress?.loadedCount > 0);
    await server.updateRecord('users', 'crew-2', { role: 'crew' });

    await phone.waitUntilSynced();
    expect(phone.view.listRecords('certifications')).toEqual([]);
  });
});

test('a new replica generation loads the replica again', async () => {
  const { server, phone } = await createSyncScenario();
  // A reset deletes records without tombstones.
  server.records.writeRecord('tools', { id: 'saw', isDeleted: true });
  await server.startNewGeneration();
  await phone.waitUntilSynced();
  expect(phone.view.listRecords('tools')).toMatchObject([{ id: 'drill' }]);
});

describe('the end of access', () => {
  test.each([
    ['disabled', { status: 'disabled' }],
    ['revoked', { sessionVersion: 2 }],
  ])(
    "%s: clears the company's data, and keeps unsynced work for the user's return",
    async (access, changes) => {
      const { server, clock, phone } = await createSyncScenario();
      await reportDamage(phone);
      await phone.waitUntilSynced();
      await server.updateRecord('tools', 'drill', { status: 'available', isDamaged: false });
      await phone.waitUntilSynced();
      phone.link.setMode('offline');
      const { photoId } = await reportDamage(phone);
      await server.updateRecord('users', 'foreman', changes);

      phone.link.setMode('online');
      await clock.advanceBy(10 * MINUTE_MS);
      expect(phone.status).toMatchObject({ access, unsyncedCount: 1 });
      expect(phone.client.listOutboxItems()).toMatchObject([{ lastError: { code: 'permission_denied' } }]);
      expect(phone.view).toBeNull();
      expect(phone.disk.listKeys('replica/')).toEqual([]);
      expect([...phone.disk.files.keys()]).toEqual([expect.stringContaining(photoId)]);
      expect(server.records.listRecords('toolEvents')).toHaveLength(1);

      await server.updateRecord('users', 'foreman', { status: 'active' });
      phone.signIn('foreman');
      await phone.startApp();
      await phone.waitUntilSynced();
      expect(server.records.listRecords('toolEvents').map((event) => event.photoUrls.length)).toEqual([1, 1]);
    },
  );

  test('reaches a phone that has nothing to send', async () => {
    const { server, clock, phone } = await createSyncScenario();
    await server.updateRecord('users', 'foreman', { status: 'disabled' });
    await clock.advanceBy(2 * SECOND_MS);
    expect(phone.status.access).toBe('disabled');
  });
});

test('a pending user gets the replica on approval', async () => {
  const { server, clock } = await createSyncScenario();
  await server.updateRecord('users', 'crew', { status: 'pending' });
  const phone = new MemoryPhone(server, 'crew');
  await phone.startApp();
  await clock.advanceBy(MINUTE_MS);
  expect(phone.status.access).toBe('pending');
  expect(listReceivedRequests(phone, 'getReplicaHead')).toHaveLength(1);

  await server.updateRecord('users', 'crew', { status: 'active' });
  await phone.waitUntilSynced();
  expect(phone.view.listRecords('tools')).toHaveLength(2);
});

describe('a second user on the same phone', () => {
  function listTakes(server) {
    return server.records.queryRecords('stockMoves', 'kind', 'take').map(({ userId, qty }) => [userId, qty]);
  }

  async function switchUser(phone, userId) {
    await phone.client.closeClient({ clearsReplica: true });
    expect(phone.disk.listKeys('replica/')).toEqual([]);
    phone.signIn(userId);
    await phone.startApp();
    await reconnectPhone(phone);
    await phone.server.clock.advanceBy(MINUTE_MS);
  }

  test("neither sees nor sends the first user's changes, which wait for that user", async () => {
    const { server, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    await takeStock(phone, 3);
    await reportDamage(phone);

    await switchUser(phone, 'crew');
    expect(getBin(phone.view).balance).toBe(10);
    await takeStock(phone, 1);
    await phone.waitUntilSynced();
    expect(listTakes(server)).toEqual([['crew', 1]]);

    await switchUser(phone, 'foreman');
    expect(listTakes(server)).toEqual([
      ['crew', 1],
      ['foreman', 3],
    ]);
    expect(server.mediaFilesByUrl.size).toBe(1);
  });

  test("a push that gets the second user's token is refused and stays queued", async () => {
    const { server, clock, phone } = await createSyncScenario();
    const { pushOperations } = phone.link.openConnection({ ...phone.caller, userId: 'crew' }).transport;
    await phone.startApp({
      transport: { ...phone.link.openConnection(phone.caller).transport, pushOperations },
    });

    await takeStock(phone, 3);
    await clock.advanceBy(MINUTE_MS);
    expect(listTakes(server)).toEqual([]);
    expect(phone.status).toMatchObject({ unsyncedCount: 1, failedCount: 0 });
  });
});
