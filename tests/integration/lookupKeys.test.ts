import { expect, test } from 'vitest';

import { getTestServer, seedTestCompany } from '@/tests/support/emulator';
import { commitChanges } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool } from '@/tests/support/testCompany';

function seedTools() {
  return seedTestCompany((company) => {
    addTool(company, { id: 'drill', assetNoKey: 'a/1', aliasCodes: ['old-1', 'old-2'] });
    addTool(company, { id: 'saw', assetNoKey: '__b__' });
  });
}

function findToolIds(company, field, values) {
  return commitChanges(company, (transaction) =>
    values.map((value) => transaction.queryRecords('tools', field, value).map((tool) => tool.id)),
  );
}

async function countToolKeyEntries(company) {
  const { docs } = await getTestServer()
    .services.firestore.collection(`companies/${company.companyId}/lookupKeys`)
    .get();
  const entryNames = docs.flatMap((document) => Object.keys(document.data()));
  return entryNames.filter((name) => name.startsWith('tools:')).length;
}

test('finds a record by a unique value, in its own company only', async () => {
  const [company, emptyCompany] = await Promise.all([seedTools(), seedTestCompany()]);
  expect(await findToolIds(company, 'assetNoKey', ['a/1', '__b__', 'c'])).toEqual([['drill'], ['saw'], []]);
  expect(await findToolIds(company, 'qrCode', ['a/1'])).toEqual([[]]);
  expect(await findToolIds(emptyCompany, 'assetNoKey', ['a/1'])).toEqual([[]]);
});

test('two records can exchange their values in one commit', async () => {
  const company = await seedTools();
  await commitChanges(company, (transaction) => {
    transaction.updateRecord('tools', 'drill', { assetNoKey: '__b__' });
    transaction.updateRecord('tools', 'saw', { assetNoKey: 'a/1' });
  });
  expect(await findToolIds(company, 'assetNoKey', ['a/1', '__b__'])).toEqual([['saw'], ['drill']]);
});

test('a change or a deletion releases the value', async () => {
  const company = await seedTools();
  await commitChanges(company, (transaction) => {
    transaction.updateRecord('tools', 'drill', { assetNoKey: 'c' });
    transaction.deleteRecord('tools', 'saw');
  });
  expect(await findToolIds(company, 'assetNoKey', ['a/1', '__b__', 'c'])).toEqual([[], [], ['drill']]);
  expect(await countToolKeyEntries(company)).toBe(4);
});

test('an asset number is registered once', async () => {
  const company = await seedTestCompany();
  const errors = [];
  for (const assetNo of ['TL-9', ' tl-9 ']) {
    const payload = { name: 'Drill', assetNo, qrCode: company.createLabelCode() };
    errors.push((await pushOperation(company, 'warehouse', 'registerTool', payload)).error?.code);
  }
  expect(errors).toEqual([undefined, 'asset_number_taken']);
});

test('a value can be shared by records and by fields, and an array matches by any element', async () => {
  const company = await seedTools();
  await commitChanges(company, (transaction) => {
    transaction.updateRecord('tools', 'drill', { aliasCodes: ['old-2', 'old-3'] });
    transaction.updateRecord('tools', 'saw', { aliasCodes: ['old-3', 'a/1'] });
  });
  const values = ['old-1', 'old-2', 'old-3', 'a/1'];
  expect(await findToolIds(company, 'aliasCodes', values)).toEqual([
    [],
    ['drill'],
    ['drill', 'saw'],
    ['saw'],
  ]);
  expect(await findToolIds(company, 'assetNoKey', values)).toEqual([[], [], [], ['drill']]);
});
