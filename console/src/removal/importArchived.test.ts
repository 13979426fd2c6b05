import { expect, test } from 'vitest';

import { archiveRecord, mergeToolRecords } from '@/tests/support/archive';
import { importText } from '@/tests/support/importFiles';
import { createTestCompany } from '@/tests/support/testCompany';

const TOOLS_TEXT = 'Asset number,Name,Place\nA-1,Drill,Main warehouse\nA-2,Hammer drill,Main warehouse';

test('importing an archived tool again brings it back with its details', async () => {
  const company = createTestCompany();
  await importText(company, 'tools', TOOLS_TEXT);
  const [{ id: toolId }] = company.listRecords('tools');
  company.runOperation('manager', 'updateTool', {
    toolId,
    changes: { make: 'Acme' },
    purchase: { costCents: 9900 },
  });
  const tool = company.getRecord('tools', toolId);
  archiveRecord(company, 'tools', toolId);
  await importText(company, 'tools', TOOLS_TEXT);
  expect(company.getRecord('tools', toolId)).toEqual(tool);
  expect(company.getRecord('toolPurchases', toolId).costCents).toBe(9900);
});

test('importing the row of a merged tool again changes nothing', async () => {
  const company = createTestCompany();
  await importText(company, 'tools', TOOLS_TEXT);
  const survivor = mergeToolRecords(company, ...company.listRecords('tools'));
  await importText(company, 'tools', TOOLS_TEXT);
  expect(company.listRecords('tools')).toEqual([survivor]);
});

test('importing a tool at a closed job reopens that job', async () => {
  const company = createTestCompany();
  archiveRecord(company, 'places', 'jobsite');
  await importText(company, 'tools', 'Asset number,Name,Place\nA-1,Drill,Clinic');
  expect(company.listRecords('tools')).toMatchObject([{ expectedPlaceId: 'jobsite' }]);
  expect(company.listRecords('projects')).toMatchObject([{ id: 'project' }]);
});

test('importing an archived item again keeps its unit cost', async () => {
  const company = createTestCompany();
  await importText(company, 'items', 'SKU,Name,Quantity,Unit cost\nW-1,Wire,0,2.50');
  const [item] = company.listRecords('items');
  archiveRecord(company, 'items', item.id);
  await importText(company, 'items', 'SKU,Name,Quantity\nW-1,Wire,0');
  expect(company.listRecords('items')).toEqual([item]);
  expect(company.getRecord('prices', item.id).entries).toMatchObject([{ amountCents: 250 }]);
});

test.each([
  ['tools', 'Asset number,Name\nA-1,'],
  ['items', 'SKU,Quantity,Name\nW-1,0,'],
])('one import restores archived %s and applies their rows', async (recordType, textPrefix) => {
  const company = createTestCompany();
  await importText(company, recordType, `${textPrefix}Old name`);
  const [{ id }] = company.listRecords(recordType);
  archiveRecord(company, recordType, id);
  await importText(company, recordType, `${textPrefix}New name`);
  expect(company.listRecords(recordType)).toMatchObject([{ id, name: 'New name' }]);
});

test.each([
  [
    'tools',
    'Name,Serial number\nDrill,',
    'Name,Serial number\nDrill,',
    { rowChoices: new Map([[2, { type: 'new' }]]) },
  ],
  ['items', 'SKU,Name\nW-1,Wire', 'SKU,Name\nW-2,Wire', {}],
])('a new row leaves archived %s of its name archived', async (recordType, text, newText, choices) => {
  const company = createTestCompany();
  await importText(company, recordType, text);
  const [{ id }] = company.listRecords(recordType);
  archiveRecord(company, recordType, id);
  await importText(company, recordType, newText, choices);
  expect(company.listRecords(recordType)).toHaveLength(1);
  expect(company.getRecord(recordType, id)).toBeUndefined();
});
