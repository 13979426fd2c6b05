import { noop } from 'es-toolkit';
import { addExpirationListener, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { afterEach, expect, test, vi } from 'vitest';

import { listPhotoUrls } from '@/domain/photos/photos';
import { SECOND_MS } from '@/domain/time';
import { acquireSyncClient } from '@/services/acquireSyncClient';
import { systemClock } from '@/services/DataServices';
import { createSyncScenario, getBin, reportDamage, takeStock } from '@/tests/support/syncScenario';

import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { BACKGROUND_SEND_TIMEOUT_MS, sendOutbox } from './sendOutbox';

vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: vi.fn(),
  addExpirationListener: vi.fn(() => ({ remove() {} })),
}));

afterEach(() => void vi.restoreAllMocks());

/** Returns a phone whose app was killed after `queueChanges` ran without signal, with the task scheduled. */
async function createClosedApp(queueChanges) {
  const { server, clock, phone } = await createSyncScenario();
  phone.link.setMode('offline');
  await queueChanges(phone);
  const { session } = phone.client;
  phone.killApp();
  phone.link.setMode('online');
  vi.spyOn(systemClock, 'getTime').mockImplementation(clock.getTime);
  vi.spyOn(systemClock, 'startTimer').mockImplementation(clock.startTimer);
  const { transport, mediaStore } = phone.link.openConnection(phone.caller);
  const services = {
    ...phone.disk.openStores(),
    mediaStore,
    backend: { createSyncTransport: vi.fn(() => transport) },
    connectivity: { subscribeToLink: () => noop },
    createUuid: server.random.createUuid,
  };
  await expoBackgroundScheduler.scheduleTask((signal) => sendOutbox(services, () => session, signal));

  /** Runs the task as the system does, and returns its duration. */
  async function runTask() {
    const startTime = clock.now;
    let isDone = false;
    const task = defineTask.mock.lastCall[1]().finally(() => (isDone = true));
    await clock.advanceUntil(() => isDone);
    await task;
    return clock.now - startTime;
  }
  return { server, clock, phone, services, session, runTask };
}

test('the task is registered under its name, at the shortest interval', async () => {
  await createClosedApp(noop);
  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test('a closed app sends its changes and photos, and then stops syncing', async () => {
  const { server, clock, phone, runTask } = await createClosedApp((offlinePhone) =>
    Promise.all([takeStock(offlinePhone, 3), reportDamage(offlinePhone)]),
  );
  expect(await runTask()).toBeLessThan(5 * SECOND_MS);
  expect(getBin(server.records).balance).toBe(7);
  expect(server.records.listRecords('toolEvents').flatMap(listPhotoUrls)).toHaveLength(1);

  const storedValues = new Map(phone.disk.values);
  await server.updateRecord('tools', 'saw', { name: 'Miter saw' });
  await clock.advanceBy(BACKGROUND_SEND_TIMEOUT_MS);
  expect(phone.disk.values).toEqual(storedValues);
});

test('with nothing to send, the task opens no client', async () => {
  const { services, runTask } = await createClosedApp(noop);
  await runTask();
  expect(services.backend.createSyncTransport).not.toHaveBeenCalled();
});

test("the task ends at its timeout or the system's, and a later run sends the change", async () => {
  const { server, clock, phone, runTask } = await createClosedApp((offlinePhone) =>
    takeStock(offlinePhone, 3),
  );
  phone.link.setMode('stalled');
  expect(await runTask()).toBe(BACKGROUND_SEND_TIMEOUT_MS);
  clock.startTimer(() => addExpirationListener.mock.lastCall[0](), 20 * SECOND_MS);
  expect(await runTask()).toBe(20 * SECOND_MS);
  phone.link.setMode('online');
  await runTask();
  expect(getBin(server.records).balance).toBe(7);
});

test.each([
  ['before', 0],
  ['during', SECOND_MS],
])('an app that opens %s the task shares its client, which stays open', async (_name, delayMs) => {
  const { server, clock, phone, services, session, runTask } = await createClosedApp((offlinePhone) =>
    takeStock(offlinePhone, 3),
  );
  phone.link.getLatencyMs = () => SECOND_MS;
  const lease = clock.waitFor(delayMs).then(() => acquireSyncClient(services, session));
  await runTask();
  const { client, releaseClient } = await lease;
  await takeStock({ client, view: client.getView() }, 1);
  await clock.advanceBy(5 * SECOND_MS);
  await releaseClient();
  expect(getBin(server.records).balance).toBe(6);
  expect(services.backend.createSyncTransport).toHaveBeenCalledOnce();
});
