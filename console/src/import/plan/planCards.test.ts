import { beforeEach, expect, test } from 'vitest';

import { formatTemplate } from '@/console/src/import/templates';
import { consoleI18n } from '@/console/src/locales/i18n';
import { addCertification } from '@/tests/support/fieldRecords';
import { importText, listActions, parseText, previewText, undoImportAt } from '@/tests/support/importFiles';
import { createTestCompany } from '@/tests/support/testCompany';

const HEADER = 'Employee,Certification,Cert #,Issued,Expires\n';
const LIFT_ROW = 'Pat Lee,Aerial Lift,00731,1/15/2025,1/15/2028';

let company;

beforeEach(async () => {
  company = createTestCompany();
  await importText(company, 'users', 'Name\nPat Lee\nJosé Peña', { fileName: 'people.csv' });
});

const importCards = (text, options?) => importText(company, 'certifications', HEADER + text, options);
const listCards = () => company.listRecords('certifications');
const listExpiryDates = () => listCards().map((card) => card.expiresOn);

function editCard(changes) {
  const [{ id, type, number, issuedOn, expiresOn }] = listCards();
  company.runOperation('manager', 'updateCertification', {
    certificationId: id,
    type,
    number,
    issuedOn,
    expiresOn,
    ...changes,
  });
}

test('cards of people without a phone are verified, and importing them again changes nothing', async () => {
  const text = `${LIFT_ROW}\n"Pena, Jose",osha-10,,,\nJosé Peña,Forklift,F-1,,3 de marzo de 2029`;
  expect(listActions(await importCards(text))).toEqual(['create', 'create', 'create']);
  expect(listCards()).toMatchObject([
    {
      type: 'Aerial Lift',
      number: '00731',
      issuedOn: '2025-01-15',
      expiresOn: '2028-01-15',
      state: 'verified',
    },
    { type: 'OSHA 10', expiresOn: null },
    { type: 'Forklift', expiresOn: '2029-03-03' },
  ]);
  expect(company.listRecords('companies')[0].certificationTypes).toEqual([
    'OSHA 10',
    'Aerial Lift',
    'Forklift',
  ]);
  expect((await previewText(company, 'certifications', HEADER + text)).operations).toEqual([]);
});

test.each([
  ...['en', 'es'].map((locale) => formatTemplate(consoleI18n.getFixedT(locale), 'certifications').trim()),
  'Worker Name,Course,Certificate No.,Completion Date,Exp. Date',
  'Person,Certification Name,Card ID,Date Issued,Valid Until',
  'Empleado,Tipo de certificación,Número,Fecha de emisión,Fecha de vencimiento',
])('reads the columns %s', async (header) => {
  expect((await parseText('certifications', `${header}\n${LIFT_ROW}`)).rows).toMatchObject([
    {
      name: 'Pat Lee',
      cardType: 'Aerial Lift',
      cardNumber: '00731',
      issuedOn: '2025-01-15',
      expiresOn: '2028-01-15',
    },
  ]);
});

test.each([
  ['Name,Certification,Good for\nPat Lee,Forklift,2028-01-01', 'noCardColumn'],
  [`${HEADER}Pat Lee,Forklift,,,03/2028`, 'notCardDate'],
  [`${HEADER}Pat Lee,Forklift,,,3/4/28`, 'ambiguousDate'],
  [`${HEADER}Pat Lee,Forklift,,2028-01-01,2025-01-01`, 'expiresBeforeIssue'],
  [`${HEADER}Pat Lee,,,,2028-01-01`, 'missingCardType'],
  ['Name,Certification,Expires,Status\nPat Lee,Forklift,2028-01-01,Revoked', 'unverifiedCard'],
  ['Name,Certification,Expires,Status\nPat Lee,Forklift,,Expired', 'unverifiedCard'],
])('refuses %j with %s', async (text, code) => {
  expect(await parseText('certifications', text)).toMatchObject({ rows: [], errors: [{ code }] });
});

test('an empty date makes no permanent card of a type that expires', async () => {
  const rows = await importCards(`${LIFT_ROW}\nJosé Peña,Aerial Lift,,,\nJosé Peña,Aerial Lift,,,No vence`);
  expect(listActions(rows)).toEqual(['create', 'refuse', 'create']);
});

test('refuses a repeated card, and an unknown person until one is chosen', async () => {
  const text = `${LIFT_ROW}\n${LIFT_ROW}\nPepe,OSHA 10,,,`;
  expect(listActions(await importCards(text))).toEqual(['create', 'refuse', 'refuse']);
  await importCards(text, { rowChoices: new Map([[4, { type: 'match', recordId: 'crew' }]]) });
  expect(listCards()).toMatchObject([{ type: 'Aerial Lift' }, { userId: 'crew' }]);
});

test('an earlier date corrects the imported card, and a later one renews it', async () => {
  await importCards(LIFT_ROW.replace('2028', '2038'));
  expect(listActions(await importCards(LIFT_ROW))).toEqual(['update']);
  expect(listActions(await importCards(LIFT_ROW.replace('2028', '2031')))).toEqual(['create']);
  expect(listExpiryDates()).toEqual(['2028-01-15', '2031-01-15']);
});

test('importing again undoes no edit or revocation, and changes no submitted card', async () => {
  await importCards(LIFT_ROW);
  editCard({ expiresOn: '2027-06-30' });
  const [{ id, userId }] = listCards();
  company.runOperation('manager', 'revokeCertification', { certificationId: id, reasonCode: 'wrong_card' });
  addCertification(company, userId);
  expect(listActions(await importCards(`${LIFT_ROW}\nPat Lee,OSHA 10,X-9,,`))).toEqual([
    'unchanged',
    'unchanged',
  ]);
});

test('a manager’s own imported card is pending', async () => {
  await importCards(`${company.getRecord('users', 'manager').displayName},OSHA 10,,,`);
  expect(listCards()).toMatchObject([{ userId: 'manager', state: 'pending' }]);
});

test('an undo keeps an edited card, and leaves no details where the warehouse reads', async () => {
  const text = `${LIFT_ROW}\nJosé Peña,OSHA 10,SECRET-1,,`;
  await importCards(text);
  editCard({ number: '731' });
  expect(undoImportAt(company, -1, 'warehouse').operations).toEqual([]);
  expect(undoImportAt(company, -1)).toMatchObject({
    removedCounts: { certifications: 1 },
    keptCounts: { certifications: 1 },
  });
  expect(company.listRecords('removedRecords')).toEqual([]);
  for (const origin of company.queryRecords('importOrigins', 'collection', 'certifications'))
    expect(origin).toMatchObject({ rowKey: null, cellHashes: '' });
  expect(listActions(await importCards(text))).toEqual(['unchanged', 'create']);
});
