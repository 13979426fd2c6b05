import { expect, test, vi } from 'vitest';

import { MemoryServer } from '@/tests/support/memoryServer';
import { createOperation } from '@/tests/support/serverOperations';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { LoaderCache, MAX_LOADER_AGE_MS, MAX_LOADER_CACHE_BYTES } from './LoaderCache';

/** Returns a server with two instances. `readInCommit` evaluates `readValue` in a commit of the first. */
function createInstances() {
  const company = createTestCompany();
  addTool(company, { id: 'drill', name: 'Drill', category: 'Drills' });
  addTool(company, { id: 'saw', category: 'Saws' });
  const server = new MemoryServer(company, { instanceCount: 2 });
  const readInCommit = (readValue) =>
    server.commitChanges((transaction) => {
      transaction.updateRecord('users', 'crew', { locale: 'es' });
      return readValue(transaction);
    });
  return { server, readInCommit };
}

function readDrillName(reader) {
  return reader.getRecord('tools', 'drill')?.name;
}

function listDrillIds(reader) {
  return reader.queryRecords('tools', 'category', 'Drills').map(({ id }) => id);
}

test('consecutive commits read a record and a query once, until the cache expires', async () => {
  const { server, readInCommit } = createInstances();
  const readBoth = (reader) => [readDrillName(reader), listDrillIds(reader)];
  await readInCommit(readBoth);
  const spies = ['readRecords', 'queryRecords'].map((name) => vi.spyOn(server.database, name));
  expect(await readInCommit(readBoth)).toEqual(['Drill', ['drill']]);
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  server.clock.skipTime(MAX_LOADER_AGE_MS);
  await readInCommit(readBoth);
  for (const spy of spies) expect(spy).toHaveBeenCalled();
});

test.each([0, 1])('cached records and queries follow the commits of instance %i', async (instanceIndex) => {
  const { server, readInCommit } = createInstances();
  const updateTool = (id, changes) =>
    server.committers[instanceIndex].commitTransaction(server.companyId, (transaction) =>
      transaction.updateRecord('tools', id, changes),
    );
  await readInCommit(listDrillIds);
  await updateTool('saw', { category: 'Drills' });
  expect(await readInCommit(listDrillIds)).toEqual(['drill', 'saw']);
  await updateTool('drill', { name: 'Driver', category: 'Drivers' });
  await updateTool('saw', { isDeleted: true });
  expect(await readInCommit(readDrillName)).toBe('Driver');
  expect(await readInCommit(listDrillIds)).toEqual([]);
});

test.each(['joinCodes', 'invites', 'operationResults'])(
  'every commit reads %s again, which can change without the sequence',
  async (collection) => {
    const { server, readInCommit } = createInstances();
    const readRecord = (reader) => reader.getRecord(collection, 'id');
    await readInCommit(readRecord);
    const readRecords = vi.spyOn(server.database, 'readRecords');
    await readInCommit(readRecord);
    expect(readRecords).toHaveBeenCalledExactlyOnceWith(server.companyId, [{ collection, id: 'id' }]);
  },
);

test('a batch of new operations reads one result', async () => {
  const { server } = createInstances();
  const caller = { companyId: server.companyId, userId: 'crew', sessionVersion: 1 };
  const operations = ['es', 'en', 'es'].map((locale) => createOperation('updateProfile', { locale }));
  const readRecords = vi.spyOn(server.database, 'readRecords');
  await server.pushOperations(caller, { ...caller, sentAt: server.clock.now, operations });
  const keys = readRecords.mock.calls.flatMap(([, callKeys]) => callKeys);
  expect(keys.filter(({ collection }) => collection === 'operationResults')).toHaveLength(1);
});

test('the least recently used companies leave a full cache', () => {
  const cache = new LoaderCache();
  const entry = { loader: { byteCount: MAX_LOADER_CACHE_BYTES / 2 }, createdAt: 0 };
  for (const companyId of ['a', 'b']) cache.storeEntry(companyId, entry);
  cache.storeEntry('a', cache.takeEntry('a', 0));
  cache.storeEntry('c', entry);
  expect(['a', 'b', 'c'].filter((companyId) => cache.takeEntry(companyId, 0))).toEqual(['a', 'c']);
});
