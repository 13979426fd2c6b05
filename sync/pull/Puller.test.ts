import { range, sortBy, sumBy } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { toToolLine } from '@/domain/custody/custodyState';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { MemoryPhone } from '@/tests/support/memoryPhone';
import {
  createSyncScenario,
  getBin,
  reconnectPhone,
  reportDamage,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';
import { addTool, sendTools } from '@/tests/support/testCompany';

const TOOL_COUNT = 400;

/** Gives each of 400 tools a closed transfer, and leaves the drill's pending. */
function addHistory(company) {
  for (let toolCount = 0; toolCount < TOOL_COUNT; toolCount += 100) {
    const lines = sendTools(
      company,
      'warehouse',
      'crew',
      range(100).map(() => addTool(company)),
    );
    company.runOperation('crew', 'acceptTransferLines', { lineIds: lines.map((line) => line.id) });
  }
  sendTools(company, 'warehouse', 'foreman', [company.getRecord('tools', 'drill')]);
}

/** Also returns a live array of the pages' responses from now on. */
async function createPagedScenario() {
  const scenario = await createSyncScenario({ arrangeCompany: addHistory });
  const { server } = scenario;
  const getReplicaPage = server.getReplicaPage.bind(server);
  const responses = [];
  server.pageRecordCount = 50;
  server.getReplicaPage = async (...parameters) => {
    responses.push(await getReplicaPage(...parameters));
    return responses.at(-1);
  };
  return { ...scenario, responses };
}

function countSentRecords(responses, collection) {
  const pages = responses
    .flatMap((response) => response.pages)
    .filter((page) => page.collection === collection);
  return sumBy(pages, (page) => JSON.parse(page.recordsJson).length);
}

function updateAllRecords(server, collection, changes) {
  return server.commitChanges((transaction) => {
    const records = server.records
      .listRecords(collection)
      .filter(({ id }) => transaction.getRecord(collection, id));
    for (const { id } of records) transaction.updateRecord(collection, id, changes);
  });
}

function expectServerRecords({ view, server }, collection) {
  const [records, expected] = [view, server.records].map((source) =>
    sortBy(source.listRecords(collection), ['id']),
  );
  expect(records).toEqual(expected);
}

function countRenamedTools({ view }) {
  return view.listRecords('tools').filter((tool) => tool.name === 'Renamed').length;
}

describe('a first load', () => {
  test('opens with every tool and pending line before any history is sent', async () => {
    const { server, clock, responses } = await createPagedScenario();
    const phone = new MemoryPhone(server, 'crew');
    await phone.startApp();
    await clock.advanceUntil(() => phone.view);
    expectServerRecords(phone, 'tools');
    expect(phone.view.listRecords('transferLines')).toMatchObject([{ toolId: 'drill', state: 'pending' }]);
    expect(countSentRecords(responses, 'toolEvents')).toBe(0);
    expect(phone.status.loadProgress.phase).toBe('backfill');

    await phone.waitUntilSynced();
    for (const collection of ['transferLines', 'toolEvents']) expectServerRecords(phone, collection);
  });

  test.each(['download', 'backfill'])('that is killed in its %s receives no record twice', async (phase) => {
    const { server, clock, responses } = await createPagedScenario();
    const phone = new MemoryPhone(server, 'crew');
    await phone.startApp();
    await clock.advanceUntil(
      () => phone.status.loadProgress?.phase === phase && phone.status.loadProgress.percent > 50,
    );
    const { loadProgress } = phone.status;
    const receivedResponses = responses.slice();
    await restartOffline(phone);
    await clock.advanceBy(SECOND_MS);
    expect(phone.status.loadProgress).toEqual(loadProgress);

    responses.length = 0;
    await reconnectPhone(phone);
    for (const collection of ['tools', 'toolEvents']) {
      const { length } = server.records.listRecords(collection);
      expect(countSentRecords([...receivedResponses, ...responses], collection)).toBe(length);
      expectServerRecords(phone, collection);
    }
    expect(phone.disk.listKeys('replica/').filter((key) => key.includes('/download/'))).toEqual([]);
  });

  test('leaves nothing on the phone after a sign-out', async () => {
    const { server, clock } = await createPagedScenario();
    const phone = new MemoryPhone(server, 'crew');
    await phone.startApp();
    await clock.advanceUntil(() => phone.disk.values.size > 0);
    await phone.client.closeClient({ clearsReplica: true });
    await clock.advanceBy(MINUTE_MS);
    expect(phone.disk.values.size).toBe(0);
  });
});

describe('a catch-up', () => {
  test('shows a backlog at once or not at all, and no scan, push or restart repeats a page', async () => {
    const { server, clock, phone, responses } = await createPagedScenario();
    const renamedCounts = new Set();
    phone.client.subscribeToState(() => renamedCounts.add(countRenamedTools(phone)));
    phone.link.getLatencyMs = (name) => (name === 'getReplicaPage' ? 1500 : 10);
    await updateAllRecords(server, 'tools', { name: 'Renamed' });
    while (!(await clock.advanceUntil(() => countRenamedTools(phone) > 0, SECOND_MS))) {
      await takeStock(phone, 0.01);
      phone.client.restartSync();
    }
    expect(renamedCounts).toEqual(new Set([0, TOOL_COUNT + 2]));
    expect(countSentRecords(responses, 'tools')).toBe(TOOL_COUNT + 2);
  });

  test('takes over from listeners that deliver nothing and report no error', async () => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.getLatencyMs = (name) => (name === 'listener' ? DAY_MS : 10);
    await server.updateRecord('tools', 'saw', { name: 'Renamed' });
    await clock.advanceBy(31 * SECOND_MS);
    expect(countRenamedTools(phone)).toBe(1);
  });

  test('starts with a small request, however fast the first load was', async () => {
    const { server, clock, phone, responses } = await createPagedScenario();
    server.pageRecordCount = Infinity;
    await updateAllRecords(server, 'tools', { name: 'Renamed' });
    await clock.advanceUntil(() => countRenamedTools(phone) > 0);
    expect(countSentRecords(responses.slice(0, 1), 'tools')).toBeLessThanOrEqual(250);
  });

  test('resumes after a kill', async () => {
    const { server, clock, phone, responses } = await createPagedScenario();
    await updateAllRecords(server, 'tools', { name: 'Renamed' });
    await clock.advanceUntil(() => phone.status.loadProgress?.loadedCount > 300);
    await restartOffline(phone);
    await clock.advanceBy(SECOND_MS);
    expect(countRenamedTools(phone)).toBe(0);
    responses.length = 0;
    await reconnectPhone(phone);
    expect(countSentRecords(responses, 'tools')).toBeLessThan(100);
    expectServerRecords(phone, 'tools');
  });

  test('applies custody before a backlog of history', async () => {
    const { server, clock, phone, responses } = await createPagedScenario();
    phone.link.setMode('offline');
    await updateAllRecords(server, 'toolEvents', { note: 'Checked' });
    await server.updateRecord('tools', 'saw', { name: 'Renamed' });
    phone.link.setMode('online');
    await clock.advanceUntil(() => countRenamedTools(phone) > 0);
    expect(responses).toHaveLength(1);
    await phone.waitUntilSynced();
    expectServerRecords(phone, 'toolEvents');
  });

  test('delivers tombstones, the results of lost responses and the end of an expired record', async () => {
    const { server, clock, phone } = await createPagedScenario();
    const { pendingLineId } = phone.view.getRecord('tools', 'drill');
    phone.link.getLatencyMs = (name) => (name === 'listener' ? DAY_MS * 100 : 10);
    phone.link.pickFault = (name) => (name === 'pushOperations' ? 'dropResponse' : undefined);
    await takeStock(phone, 3);
    await clock.advanceBy(SECOND_MS);
    await server.commitChanges((transaction) => transaction.deleteRecord('tools', 'saw'));
    await server.updateRecord('transferLines', pendingLineId, { state: 'cancelled', decidedAt: clock.now });
    clock.skipTime(31 * DAY_MS);

    phone.client.restartSync();
    await phone.waitUntilSynced();
    expect(getBin(phone.view).balance).toBe(7);
    expect(phone.view.getRecord('tools', 'saw')).toBeUndefined();
    expect(phone.view.getRecord('transferLines', pendingLineId)).toBeUndefined();
  });
});

test('ten quick changes of signal leave the phone online and current', async () => {
  const { server, clock, phone } = await createSyncScenario();
  for (const stepIndex of range(20)) {
    phone.link.setMode(stepIndex % 2 === 0 ? 'offline' : 'online');
    await clock.advanceBy(3 * stepIndex);
  }
  await server.updateRecord('tools', 'saw', { name: 'Renamed' });
  await clock.advanceBy(6 * SECOND_MS);
  expect(phone.status.isOffline).toBe(false);
  expect(countRenamedTools(phone)).toBe(1);
});

test('changes arrive without listeners while a photo uploads', async () => {
  const { server, clock, phone } = await createSyncScenario();
  phone.link.throttleLink({ bitsPerSecond: 100_000 });
  await reportDamage(phone, new Uint8Array(300_000));
  phone.client.restartSync();
  const getChangeBatch = vi.spyOn(server, 'getChangeBatch');
  await clock.advanceBy(3 * SECOND_MS);
  await server.updateRecord('tools', 'saw', { name: 'Renamed' });
  await clock.advanceBy(10 * SECOND_MS);
  expect(countRenamedTools(phone)).toBe(1);
  expect(getChangeBatch).not.toHaveBeenCalled();
  await clock.advanceBy(MINUTE_MS);
  expect(getChangeBatch).toHaveBeenCalled();
});

describe('a record that is larger than a response', () => {
  async function startLargeRecord() {
    const scenario = await createPagedScenario();
    const { server, clock, phone, responses } = scenario;
    await restartOffline(phone);
    await server.updateRecord('tools', 'saw', { name: 'a🔨'.repeat(60_000) });
    server.pageRecordCount = 10;
    phone.link.setMode('online');
    await clock.advanceUntil(() => responses.filter(({ fragment }) => fragment).length === 10);
    return scenario;
  }

  test('arrives in well-formed fragments, and resumes after a kill', async () => {
    const { phone, responses } = await startLargeRecord();
    await phone.startApp();
    await phone.waitUntilSynced();
    const fragments = responses.flatMap(({ fragment }) => fragment ?? []);
    expect(fragments.filter(({ offset }) => offset === 0)).toHaveLength(1);
    expect(fragments.every(({ text }) => text.isWellFormed())).toBe(true);
    expectServerRecords(phone, 'tools');
  });

  test('starts again when it changes meanwhile', async () => {
    const { server, phone } = await startLargeRecord();
    await server.updateRecord('tools', 'saw', { name: 'b'.repeat(180_000) });
    await phone.waitUntilSynced();
    expectServerRecords(phone, 'tools');
  });
});

describe('a backfill', () => {
  async function startUpgradedApp() {
    const scenario = await createPagedScenario();
    const { disk, link } = scenario.phone;
    const manifestKey = disk.listKeys('replica/').find((key) => key.endsWith('/manifest'));
    disk.values.set(
      manifestKey,
      JSON.stringify({ ...JSON.parse(disk.values.get(manifestKey)), fingerprint: {} }),
    );
    link.getLatencyMs = (name) => (name === 'getReplicaPage' ? SECOND_MS : 10);
    await scenario.phone.startApp();
    return scenario;
  }

  test('lets changes through, and its older response does not undo them', async () => {
    const { server, clock, phone, responses } = await startUpgradedApp();
    await clock.advanceUntil(() => responses.at(-1)?.pages[0]?.collection === 'tools');
    const [renamedTool, deletedTool] = JSON.parse(responses.at(-1).pages[0].recordsJson);
    await server.updateRecord('tools', renamedTool.id, { name: 'Renamed' });
    await server.commitChanges((transaction) => transaction.deleteRecord('tools', deletedTool.id));
    await clock.advanceBy(100);
    expectServerRecords(phone, 'tools');
    await phone.waitUntilSynced();
    expectServerRecords(phone, 'tools');
  });

  test('replaces a corrupt page of history, and the phone works meanwhile', async () => {
    const { phone } = await createPagedScenario();
    const [key] = Array.from(phone.disk.values).find(([, value]) =>
      value.includes('"collection":"toolEvents"'),
    );
    phone.disk.values.set(key, '{"collection":"toolEv');
    await restartOffline(phone);
    await restartOffline(phone);
    expectServerRecords(phone, 'tools');
    await reconnectPhone(phone);
    expectServerRecords(phone, 'toolEvents');
  });
});

test('a reload that is killed at any storage write leaves a replica that opens without signal', async () => {
  let stepCount = 0;
  for (let wasKilled = true; wasKilled;) {
    const { server, clock, phone } = await createSyncScenario();
    phone.disk.killAtStep = phone.disk.stepCount + (stepCount += 1);
    await server.startNewGeneration();
    await clock.advanceBy(MINUTE_MS);
    wasKilled = !phone.appProcess.isAlive;
    phone.disk.killAtStep = Infinity;
    await restartOffline(phone);
    expectServerRecords(phone, 'tools');
    await reconnectPhone(phone);
    expectServerRecords(phone, 'stockMoves');
  }
  expect(stepCount).toBeGreaterThan(20);
});

describe('a start from storage', () => {
  /** Starts the app on a disk that takes time, and resolves as soon as the app has opened. */
  async function openFromSlowDisk({ phone, clock }) {
    phone.disk.waitForAccess = () => clock.waitFor(10);
    void phone.startApp();
    await clock.advanceUntil(() => phone.isRunning);
  }

  test('opens before it reads history', async () => {
    const scenario = await createPagedScenario();
    const { phone, clock } = scenario;
    phone.link.setMode('offline');
    await openFromSlowDisk(scenario);
    expect(phone.view.listRecords('transferLines')).toMatchObject([{ state: 'pending' }]);
    await clock.advanceBy(SECOND_MS);
    expectServerRecords(phone, 'transferLines');
  });

  test('waits for history if an unsent change needs it', async () => {
    const scenario = await createPagedScenario();
    const { phone } = scenario;
    const lines = [toToolLine(phone.view.getRecord('tools', 'saw'))];
    const submission = await phone.client.submitOperation('transferTools', {
      toType: 'van',
      toId: 'spare-van',
      lines,
    });
    await phone.waitUntilSynced();
    phone.link.setMode('offline');
    const lineIds = submission.listWrittenRecords('transferLines').map((line) => line.id);
    await phone.client.submitOperation('undoTransferLines', { lineIds });
    await openFromSlowDisk(scenario);
    expect(phone.view.getRecord('tools', 'saw').expectedPlaceId).toBe('main-warehouse');
  });
});

test('listeners that omit an acknowledged change are replaced within seconds', async () => {
  const { phone, clock } = await createSyncScenario();
  const { transport } = phone.link.openConnection(phone.caller, { isAlive: true });
  await phone.startApp({ transport: { ...transport, subscribeToChanges: () => () => {} } });
  await clock.advanceBy(SECOND_MS);
  await takeStock(phone, 1);
  await clock.advanceBy(5 * SECOND_MS);
  expect(phone.isSynced).toBe(false);
  await clock.advanceBy(7 * SECOND_MS);
  expect(phone.isSynced).toBe(true);
});

test("listeners that never start hold up another user's change for seconds only", async () => {
  const { server, phone, clock } = await createSyncScenario();
  const { transport } = phone.link.openConnection(phone.caller, { isAlive: true });
  await phone.startApp({ transport: { ...transport, subscribeToChanges: () => () => {} } });
  await clock.advanceBy(SECOND_MS);
  await server.updateRecord('tools', 'saw', { name: 'Renamed' });
  await clock.advanceBy(10 * SECOND_MS);
  expect(phone.view.getRecord('tools', 'saw').name).toBe('Renamed');
});
