import { once, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { parseText } from '@/tests/support/importFiles';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createTestCompany } from '@/tests/support/testCompany';

import { planImport } from './plan/planImport';
import { planUndo } from './plan/planUndo';
import { completeSteps } from './plan/steps';
import { runImport, runUndo } from './runImport';

const ROW_COUNT = 1700;
const LARGE_TEXT = [
  'Name,Place',
  ...range(ROW_COUNT).map((index) => `Drill ${index % 7},Truck ${index % 3}`),
].join('\n');

async function startImport(
  device,
  text,
  { signal = new AbortController().signal, onProgress = () => {} } = {},
) {
  const file = await parseText('tools', text);
  const options = { locale: 'en', importId: crypto.randomUUID(), fileName: 'tools.csv' };
  return runImport(device.client, (source) => planImport(source, 'tools', file, options), {
    signal,
    onProgress,
  });
}

async function runUntilSettled(server, promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  // Planning takes real time, during which the simulated clock has nothing to do.
  while (!isSettled) await server.clock.advanceUntil(() => isSettled, 1000);
  return promise;
}

test('an import without asset numbers that is stopped and restarted stores each row once', async () => {
  const server = new MemoryServer(createTestCompany());
  const device = await openMemoryPhone(server, 'warehouse');
  const controller = new AbortController();
  const stoppedImport = startImport(device, LARGE_TEXT, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(runUntilSettled(server, stoppedImport)).rejects.toMatchObject({ name: 'AbortError' });
  expect(server.records.listRecords('tools').length).toBeLessThan(ROW_COUNT);

  await device.startApp();
  const fractions = [];
  const shownCounts = [];
  device.client.subscribeToState(() => shownCounts.push(device.view.listRecords('tools').length));
  await runUntilSettled(
    server,
    startImport(device, LARGE_TEXT, { onProgress: (fraction) => fractions.push(fraction) }),
  );

  expect(server.records.listRecords('tools')).toHaveLength(ROW_COUNT);
  expect(server.records.queryRecords('places', 'name', 'Truck 0')).toHaveLength(1);
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.slice(-2).map(Math.ceil)).toEqual([1, 1]);
  expect(fractions.slice(-2).map(Math.floor)).toEqual([0, 1]);
  expect(shownCounts).toEqual(shownCounts.toSorted((left, right) => left - right));
  expect(device.client.listOutboxItems()).toEqual([]);
  expect(device.view.listRecords('tools').filter((tool) => tool.sequenceNumber)).toHaveLength(ROW_COUNT);
});

test('changes by others during and after a stopped bulk import still arrive', async () => {
  const server = new MemoryServer(createTestCompany());
  const [device, phone] = [
    await openMemoryPhone(server, 'warehouse'),
    await openMemoryPhone(server, 'manager'),
  ];
  const controller = new AbortController();
  const renameCompany = (name) => phone.client.submitOperation('updateCompany', { name });
  const onProgress = once(() => renameCompany('During').then(() => controller.abort()));
  await expect(
    runUntilSettled(server, startImport(device, LARGE_TEXT, { signal: controller.signal, onProgress })),
  ).rejects.toThrow();

  const waitForName = (name) =>
    server.clock.advanceUntil(() => device.view.listRecords('companies')[0].name === name);
  expect(await waitForName('During')).toBe(true);
  await renameCompany('After');
  expect(await waitForName('After')).toBe(true);
});

test('two people who import one file at once make no duplicates', async () => {
  const server = new MemoryServer(createTestCompany());
  const devices = [await openMemoryPhone(server, 'warehouse'), await openMemoryPhone(server, 'manager')];
  const text = 'Name,Tag,Place\nDrill,,Annex\nDrill,,Annex\nSaw,A-1,Annex';
  const results = await runUntilSettled(
    server,
    Promise.all(devices.map((device) => startImport(device, text))),
  );

  expect(results.map((result) => result.failuresByRowNumber.size)).toEqual([0, 0]);
  expect(server.records.listRecords('tools')).toHaveLength(3);
  expect(server.records.queryRecords('places', 'name', 'Annex')).toHaveLength(1);
});

test('a row that only the server refuses is reported by its number', async () => {
  const server = new MemoryServer(createTestCompany());
  const [device, phone] = [
    await openMemoryPhone(server, 'manager'),
    await openMemoryPhone(server, 'warehouse'),
  ];
  device.link.setMode('offline');
  const pendingImport = startImport(device, 'Name,Tag\nDrill,A-1\n\nSaw,A-2');
  await phone.client.submitOperation('registerTool', { name: 'Level', assetNo: 'A-2', qrCode: 'LEVEL77777' });
  await phone.waitUntilSynced();
  device.link.setMode('online');
  const { failuresByRowNumber } = await runUntilSettled(server, pendingImport);

  expect([...failuresByRowNumber]).toMatchObject([[4, { code: 'asset_number_taken' }]]);
  expect(server.records.listRecords('tools').map((tool) => tool.name)).toEqual(['Level', 'Drill']);
  expect(device.status).toMatchObject({ unsyncedCount: 0, failedCount: 0 });
});

test('a large import is undone, and a phone that was offline brings back the tool that it moved', async () => {
  const server = new MemoryServer(createTestCompany());
  const device = await openMemoryPhone(server, 'warehouse');
  await runUntilSettled(server, startImport(device, LARGE_TEXT));
  const phone = await openMemoryPhone(server, 'foreman');
  phone.link.setMode('offline');
  const [tool] = phone.view.listRecords('tools');
  const lines = [{ toolId: tool.id, custodyOperationId: tool.custodyOperationId }];
  await phone.client.submitOperation('transferTools', { toType: 'person', toId: 'crew', lines });

  const { view } = device;
  const plan = completeSteps(
    planUndo(view, view.getRecord('users', 'warehouse'), view.listRecords('imports')[0].id),
  );
  const options = { signal: new AbortController().signal, onProgress() {} };
  expect(await runUntilSettled(server, runUndo(device.client, plan, options))).toEqual({ usedCount: 0 });
  expect(server.records.listRecords('tools')).toEqual([]);

  phone.link.setMode('online');
  await phone.waitUntilSynced();
  expect(phone.status).toMatchObject({ failedCount: 0 });
  expect(server.records.listRecords('tools')).toMatchObject([{ id: tool.id, status: 'in_transit' }]);
  expect(server.records.getRecord('places', tool.expectedPlaceId).name).toMatch(/^Truck/);
});
