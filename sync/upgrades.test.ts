import { expect, onTestFinished, test, vi } from 'vitest';

import { MANAGERS, MEMBERS } from '@/domain/records/visibility';
import { COLLECTIONS } from '@/domain/registry/collections';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { addCertification } from '@/tests/support/fieldRecords';
import {
  createSyncScenario,
  getBin,
  listReceivedRequests,
  reconnectPhone,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';

vi.mock('@/domain/kits/collections', async (importOriginal) => {
  const [{ kits }, { z }] = await Promise.all([importOriginal(), import('zod')]);
  return { kits: { ...kits, schema: kits.schema.extend({ color: z.string().default('red') }) } };
});

/** Gives `collection` the definition of another release. Returns a function that restores today's. */
function overrideDefinition(collection, changes) {
  const definition = COLLECTIONS[collection];
  const restoreDefinition = () => void (COLLECTIONS[collection] = definition);
  COLLECTIONS[collection] = { ...definition, ...changes };
  onTestFinished(restoreDefinition);
  return restoreDefinition;
}

function addKit(company) {
  company.addRecord('kits', { id: 'kit', name: 'Rough-in kit', qrCode: company.createLabelCode() });
}

/** Restarts `phone` without signal, takes stock, reconnects, and lists the collections that it then loads. */
async function listLoadedCollections(phone) {
  await restartOffline(phone);
  phone.link.receivedRequests.length = 0;
  const expectedBalance = getBin(phone.view).balance - 1;
  await takeStock(phone, 1);
  await phone.server.updateRecord('tools', 'saw', { name: `Saw ${expectedBalance}` });
  const shownBalances = new Set();
  phone.client.subscribeToState(() => phone.isRunning && shownBalances.add(getBin(phone.view).balance));
  await reconnectPhone(phone);
  await phone.server.clock.advanceBy(MINUTE_MS);
  expect(shownBalances).toEqual(new Set([expectedBalance]));
  expect(getBin(phone.server.records).balance).toBe(expectedBalance);
  expect(phone.view.getRecord('tools', 'saw').name).toBe(`Saw ${expectedBalance}`);
  return listReceivedRequests(phone, 'getReplicaPage').flatMap(({ pageTokens }) =>
    pageTokens.filter((token) => token.range === 'all').map((token) => token.collection),
  );
}

test('a stored record gets the default of a new field without signal', async () => {
  const { phone } = await createSyncScenario({ arrangeCompany: addKit });
  phone.disk.values.forEach((value, key, values) => values.set(key, value.replace(',"color":"red"', '')));
  expect(Array.from(phone.disk.values.values()).join()).not.toContain('color');
  await restartOffline(phone);
  expect(phone.view.getRecord('kits', 'kit')).toMatchObject({ name: 'Rough-in kit', color: 'red' });
  expect(await listLoadedCollections(phone)).toEqual([]);
});

test("an upgraded phone loads a new collection's earlier records once, and nothing else", async () => {
  const upgradeApp = overrideDefinition('kits', { visibility: MANAGERS });
  const { phone } = await createSyncScenario({ arrangeCompany: addKit });
  expect(phone.view.listRecords('kits')).toEqual([]);
  upgradeApp();
  expect(await listLoadedCollections(phone)).toEqual(['kits']);
  expect(await listLoadedCollections(phone)).toEqual([]);
  expect(phone.view.listRecords('kits')).toMatchObject([{ id: 'kit' }]);
});

test('a wider visibility loads the records that were hidden', async () => {
  const { phone } = await createSyncScenario({
    userId: 'crew',
    arrangeCompany: (company) => addCertification(company, 'crew-2'),
  });
  expect(phone.view.listRecords('certifications')).toEqual([]);
  overrideDefinition('certifications', { visibility: MEMBERS });
  expect(await listLoadedCollections(phone)).toEqual(['certifications']);
  expect(phone.view.listRecords('certifications')).toMatchObject([{ userId: 'crew-2' }]);
});

test('a collection that a release does not read leaves the phone, and a later release loads it again', async () => {
  const { phone, server } = await createSyncScenario({ arrangeCompany: addKit });
  const upgradeApp = overrideDefinition('kits', { visibility: MANAGERS });
  await restartOffline(phone);
  expect(phone.view.listRecords('kits')).toEqual([]);
  await server.updateRecord('kits', 'kit', { name: 'Trim kit' });
  expect(await listLoadedCollections(phone)).toEqual([]);
  expect(Array.from(phone.disk.values.values()).join()).not.toContain('Rough-in kit');
  upgradeApp();
  expect(await listLoadedCollections(phone)).toEqual(['kits']);
  expect(phone.view.getRecord('kits', 'kit').name).toBe('Trim kit');
});

test('a longer retention loads the records that had expired', async () => {
  const upgradeApp = overrideDefinition('kits', { getClosedAt: () => DAY_MS });
  const { phone } = await createSyncScenario({ arrangeCompany: addKit });
  expect(phone.view.listRecords('kits')).toEqual([]);
  upgradeApp();
  expect(await listLoadedCollections(phone)).toEqual(['kits']);
  expect(phone.view.listRecords('kits')).toMatchObject([{ id: 'kit' }]);
});
