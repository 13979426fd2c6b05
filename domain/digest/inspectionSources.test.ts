import { compact, uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { addFailedHarness, addSchedule } from '@/tests/support/inspections';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { INSPECTION_DIGEST_SOURCES } from './inspectionSources';

async function listEntries(company, today) {
  const listDistinctValues = async (collection, field) =>
    uniq(compact(company.listRecords(collection).map((record) => record[field])));
  const scanner = { listDistinctValues, listIds: (collection) => listDistinctValues(collection, 'id') };
  const entryLists = await Promise.all(
    INSPECTION_DIGEST_SOURCES.map(async (source) =>
      source.listEntries(company, await source.selectCandidates(scanner), today),
    ),
  );
  return entryLists.flat().map(({ userId, section, name }) => `${userId} ${section} ${name}`);
}

test.each(['category', 'tool'])(
  "a %s's schedule reaches the warehouse 30 days ahead and the holder 7",
  async (ownerType) => {
    const company = createTestCompany();
    company.updateRecord('users', 'warehouse-2', { status: 'disabled' });
    const tool = addTool(company, { category: 'HARNESSES', holderUserId: 'crew' });
    addSchedule(company);
    if (ownerType === 'tool') addSchedule(company, { toolId: tool.id });
    const describeEntries = (section, ...userIds) =>
      userIds.map((userId) => `${userId} ${section} Drill 1 (TL-1): Inspection`);

    expect(await listEntries(company, '2027-01-01')).toEqual([]);
    expect(await listEntries(company, '2027-01-02')).toEqual(
      describeEntries('inspectionsDueSoon', 'warehouse'),
    );
    expect(await listEntries(company, '2027-01-25')).toEqual(
      describeEntries('inspectionsDueSoon', 'crew', 'warehouse'),
    );
    expect(await listEntries(company, '2027-02-02')).toEqual(
      describeEntries('inspectionsOverdue', 'crew', 'warehouse'),
    );
  },
);

test.each(['2027-01-01', '2041-01-01'])(
  'a failure reaches the holder and the warehouse on %s',
  async (today) => {
    const company = createTestCompany();
    addFailedHarness(company, { holderUserId: 'crew' });
    expect(await listEntries(company, today)).toEqual(
      ['crew', 'warehouse', 'warehouse-2'].map(
        (userId) => `${userId} inspectionsFailed Harness (TL-1): Inspection`,
      ),
    );
  },
);

test('no tool of a company without schedules is read', async () => {
  const company = createTestCompany();
  addTool(company, { category: 'Harnesses' });
  const spies = ['listRecords', 'queryRecords', 'getRecord'].map((method) => vi.spyOn(company, method));
  expect(await listEntries(company, '2027-02-02')).toEqual([]);
  expect(spies.flatMap((spy) => spy.mock.calls.map(([collection]) => collection))).not.toContain('tools');
});
