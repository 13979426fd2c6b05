import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getLatestFormatVersion } from '@/domain/records/defineMigration';
import { MAX_COMMIT_BYTES } from '@/functions/commit/commitSize';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { MAX_UNCOMMITTED_STEP_COUNT, migrateCompany } from './migrateCompany';

/** Not idempotent, so that a repeated record shows. */
function createSuffixMigration(suffix) {
  return {
    collection: 'tools',
    migrateRecord: (transaction, tool) =>
      transaction.updateRecord('tools', tool.id, { name: tool.name + suffix }),
  };
}

function createServer(toolCount, name) {
  const company = createTestCompany({ formatVersion: 1 });
  for (const index of range(toolCount)) addTool(company, { id: `tool-${index}`, name });
  const server = new MemoryServer(company);
  return { server, context: { database: server.database, committer: server.committers[0] } };
}

test.each(range(1, 40))(
  'a run that fails at database access %i resumes, and migrates each record once',
  async (accessNumber) => {
    const { server, context } = createServer(4, 'Drill');
    const options = {
      migrations: { 2: createSuffixMigration(' A'), 3: createSuffixMigration('B') },
      maxStepSize: 2,
    };
    let accessCount = 0;
    server.database.waitForAccess = async () => {
      if (++accessCount === accessNumber) throw new Error('The instance ended');
    };
    await migrateCompany(context, server.companyId, options).catch((error) =>
      expect(error.message).toBe('The instance ended'),
    );
    server.database.waitForAccess = async () => {};
    await migrateCompany(context, server.companyId, options);
    expect(server.records.listRecords('tools').map((tool) => tool.name)).toEqual(Array(4).fill('Drill AB'));
    expect(server.records.getRecord('companies', server.companyId).formatVersion).toBe(3);
  },
);

test('a step of large records is split to fit a commit', async () => {
  const { server, context } = createServer(30, 'x'.repeat(400_000));
  await migrateCompany(context, server.companyId, { migrations: { 2: createSuffixMigration('!') } });
  expect(server.records.listRecords('tools').map((tool) => tool.name.length)).toEqual(
    Array(30).fill(400_001),
  );
  for (const commit of server.database.commits.slice(1))
    expect(JSON.stringify(commit).length).toBeLessThan(MAX_COMMIT_BYTES);
});

test('steps that change no record share a commit', async () => {
  const { server, context } = createServer(2.5 * MAX_UNCOMMITTED_STEP_COUNT, 'Drill');
  const migration = createSuffixMigration('!');
  const migrateRecord = (transaction, tool) =>
    tool.id === 'tool-1' && migration.migrateRecord(transaction, tool);
  const initialCommitCount = server.database.commits.length;
  await migrateCompany(context, server.companyId, {
    migrations: { 2: { ...migration, migrateRecord } },
    maxStepSize: 1,
  });
  expect(server.records.getRecord('tools', 'tool-1').name).toBe('Drill!');
  expect(server.records.getRecord('companies', server.companyId).formatVersion).toBe(2);
  // The change, two positions and the end.
  expect(server.database.commits.length - initialCommitCount).toBe(4);
});

test('migrations are numbered without a gap', () => {
  expect(() => getLatestFormatVersion({ 2: {}, 4: {} })).toThrow('Expected migrations 2 to 3, found 2, 4');
});
