import { expect, test } from 'vitest';

import { importText, previewText } from '@/tests/support/importFiles';
import { createTestCompany } from '@/tests/support/testCompany';

const TEXT = `Tag,Name,Holder,Place,Status
1,Drill,Al,Annex,Code 7
2,Saw,AL,annex > Rack,code 7
3,Pump,Truck 9,,
4,Level,"Lee, Pat",,
5,Bender,,The clinic job,`;

function listAnswers({ questions }) {
  return questions.map(({ key, answer, rowNumbers }) => `${key} ${answer} ${rowNumbers.size}`).sort();
}

test('each unknown value is asked once, and no default makes a usable tool or a warehouse', async () => {
  const plan = await previewText(createTestCompany(), 'tools', TEXT);
  expect(listAnswers(plan)).toEqual([
    'holder:al nobody 2',
    'holder:lee, pat nobody 1',
    'holder:truck 9 van 1',
    'place:annex jobsite 2',
    'place:the clinic job jobsite 1',
    'status:code 7 damaged 2',
  ]);
  expect(plan.newRecordCounts).toMatchObject({ tools: 5, places: 4, users: 0 });
});

test('a cell that no field expresses is kept in the history', async () => {
  const company = createTestCompany();
  await importText(company, 'tools', TEXT);
  expect(company.listRecords('toolEvents')[0].note).toBe('Holder: Al · Status: Code 7');
});

test('answers apply to every row, and to the next file, also after their records were renamed', async () => {
  const company = createTestCompany();
  const answers = new Map([
    ['holder:al', 'users/crew'],
    ['holder:lee, pat', 'person'],
    ['place:annex', 'places/main-warehouse'],
    ['place:the clinic job', 'places/jobsite'],
    ['status:code 7', 'usable'],
  ]);
  const rows = await importText(company, 'tools', TEXT, { answers });
  const details = [
    'Alex Crew · Main warehouse',
    'Alex Crew · Main warehouse › Rack',
    'Truck 9',
    'Pat Lee',
    'Clinic',
  ];
  expect(rows.map((row) => row.detail)).toEqual(details);

  company.updateRecord('places', company.queryRecords('places', 'name', 'Truck 9')[0].id, { name: 'Ford' });
  const plan = await previewText(company, 'tools', TEXT.replace(/^(\d),/gm, 'B$1,Large '));
  expect(plan.rows.map((row) => row.detail)).toEqual(details.with(2, 'Ford'));
  expect(new Set(plan.questions.map((question) => question.answerSource))).toEqual(new Set(['memory']));
  expect(plan.setupOperations).toEqual([]);
});

test('an area name that two places have waits for an answer', async () => {
  const company = createTestCompany();
  company.addPlace({ id: 'site-crib', type: 'area', name: 'Tool crib', parentPlaceId: 'jobsite' });
  const text = 'Name,Place\nDrill,Tool crib';
  expect(listAnswers(await previewText(company, 'tools', text))).toEqual(['place:tool crib null 1']);
  await importText(company, 'tools', text, { answers: new Map([['place:tool crib', 'places/site-crib']]) });
  expect(company.listRecords('tools')).toMatchObject([{ expectedPlaceId: 'site-crib' }]);
});
