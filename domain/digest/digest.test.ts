import { range, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { formatNotification } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';
import { addTool, createTestCompany, runServerTransaction, sendTools } from '@/tests/support/testCompany';

import { DIGEST_SOURCES } from './digestSources';
import { getDigestDate, sendDigests } from './sendDigests';

const [THURSDAY, FRIDAY, SATURDAY] = ['2027-01-21', '2027-01-22', '2027-01-23'];

function runDigestCommit(company, date) {
  return runServerTransaction(company, (transaction) => {
    const entries = DIGEST_SOURCES.flatMap(({ collection, listEntries }) =>
      listEntries(
        transaction,
        company.listRecords(collection).map(({ id }) => id),
        date,
      ),
    );
    return sendDigests(transaction, date, entries);
  });
}

function listDigests(company) {
  return company.queryRecords('notifications', 'kind', 'digest').map((notification) => {
    const { title, detail } = formatNotification(getTranslator('en'), notification);
    return `${notification.userId}: ${title}: ${detail}`;
  });
}

test('each person gets one digest a day, from the due date on', () => {
  const company = createTestCompany();
  company.updateRecord('users', 'warehouse-2', { status: 'disabled' });
  addTool(company, { holderUserId: 'crew', expectedPlaceId: 'jobsite', dueDate: FRIDAY });
  for (const date of [THURSDAY, FRIDAY, FRIDAY, SATURDAY]) runDigestCommit(company, date);
  expect(listDigests(company)).toEqual([
    'crew: 1 of your tools is due back today: Drill 1 (TL-1)',
    'foreman: 1 lent tool is due back today: Drill 1 (Alex Crew, Clinic)',
    'warehouse: 1 lent tool is due back today: Drill 1 (Alex Crew, Clinic)',
    'crew: 1 of your tools is overdue: Drill 1 (TL-1)',
    'foreman: 1 lent tool is overdue: Drill 1 (Alex Crew, Clinic)',
    'warehouse: 1 lent tool is overdue: Drill 1 (Alex Crew, Clinic)',
  ]);
});

test.each(['crew', 'warehouse'])('a tool that %s returned the night before is in no digest', (userId) => {
  const company = createTestCompany();
  sendTools(company, userId, 'main-warehouse', [addTool(company, { holderUserId: 'crew', dueDate: FRIDAY })]);
  runDigestCommit(company, SATURDAY);
  expect(listDigests(company)).toEqual([]);
});

test("a pool's units are named once, with their number", () => {
  const company = createTestCompany();
  range(6).forEach(() =>
    addTool(company, { name: 'Cord', poolId: 'cords', holderUserId: 'crew', dueDate: FRIDAY }),
  );
  runDigestCommit(company, FRIDAY);
  expect(listDigests(company)).toContain('crew: 6 of your tools are due back today: 6 × Cord');
});

test('many people take several commits, and a long section is cut', () => {
  const company = createTestCompany();
  for (const index of range(150)) {
    const status = index === 0 ? 'disabled' : 'active';
    const { id } = company.addUser({
      id: `user-${index}`,
      displayName: `User ${index}`,
      role: 'crew',
      status,
    });
    addTool(company, { holderUserId: id, dueDate: THURSDAY });
  }
  expect([runDigestCommit(company, FRIDAY), runDigestCommit(company, FRIDAY)]).toEqual([true, false]);
  expect(listDigests(company)).toHaveLength(149 + 2);
  expect(listDigests(company)).toContainEqual(
    expect.stringMatching(/^warehouse: 150 lent tools are overdue: ([^;]+; ){10}…$/),
  );
});

test.each([
  ['America/New_York', '2027-03-13T00:00Z', ['2027-03-13 at 03-13T11', '2027-03-14 at 03-14T10']],
  ['Pacific/Auckland', '2027-04-02T12:00Z', ['2027-04-03 at 04-02T17', '2027-04-04 at 04-03T18']],
  [null, '2027-01-22T00:00Z', ['2027-01-22 at 01-22T12', '2027-01-23 at 01-23T12']],
])('in the time zone %s, hourly runs from %s send at 06:00', (timeZone, startTime, expectedRuns) => {
  const runs = range(48)
    .map((hourIndex) => Date.parse(startTime) + hourIndex * HOUR_MS)
    .map((time) => ({ time, date: getDigestDate(time, timeZone) }))
    .filter(({ date }) => date);
  expect(runs).toHaveLength(12);
  expect(
    uniqBy(runs, ({ date }) => date).map(
      ({ date, time }) => `${date} at ${new Date(time).toISOString().slice(5, 13)}`,
    ),
  ).toEqual(expectedRuns);
});
