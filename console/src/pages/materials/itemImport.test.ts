import { beforeEach, expect, test } from 'vitest';

import { formatTableCsv } from '@/console/src/export/formatCsv';
import { consoleI18n } from '@/console/src/locales/i18n';
import { getPriceCents } from '@/domain/prices/priceHistory';
import { importText, listActions, undoImportAt } from '@/tests/support/importFiles';
import { createTestCompany } from '@/tests/support/testCompany';

import { listItemStock } from './itemStock';
import { createMaterialColumns } from './materialColumns';

const FILE_TEXT =
  'SKU,Name,Qty,Vendor,Mfr Part #,UPC,Cost\nW-12,Wire,500,Riverbend,11-2001,036000291452,$0.185';
const IMPORTED_FIELDS = {
  supplier: 'Riverbend',
  partNumber: '11-2001',
  barcode: '036000291452',
  unitCostCents: 18.5,
};

let company;

beforeEach(() => {
  company = createTestCompany();
});

function listItems() {
  return listItemStock(company).map((item) => ({
    ...item,
    unitCostCents: getPriceCents(company, item.id, '2100-01-01'),
    extraFields: company.getRecord('itemExtras', item.id)?.extraFields ?? [],
  }));
}

test.each([
  [FILE_TEXT, { ...IMPORTED_FIELDS, extraFields: [] }],
  ['Part #,Name\n11-2001,Wire', { sku: '11-2001', partNumber: null }],
  [
    'Name,Supplier,Model Number,Item Number,Purchase Cost\nWire,Viva,M-1,I-1,47.81',
    { sku: 'I-1', partNumber: 'M-1', supplier: 'Viva', unitCostCents: 4781 },
  ],
  [
    'SKU;Nombre;Proveedor;Precio por unidad\nW-12;Cable;Norte;0,185 €',
    { supplier: 'Norte', unitCostCents: 18.5 },
  ],
  ['SKU,Name,Price (per 1000 ft)\nW-12,Wire,185', { unitCostCents: null, extraFields: [{ value: '185' }] }],
  [
    'SKU,Name,UPC,Cost\nW-12,Wire,3.6E+10,call',
    { barcode: null, unitCostCents: null, extraFields: [{ value: '3.6E+10' }, { value: 'call' }] },
  ],
])('imports %j', async (text, expectedFields) => {
  await importText(company, 'items', text);
  expect(listItems()).toMatchObject([expectedFields]);
});

test('a field takes over the other column that an earlier import stored', async () => {
  await importText(company, 'items', 'SKU,Name\nW-12,Wire');
  const extraFields = [
    { name: 'Vendor', value: 'Riverbend' },
    { name: 'Colour', value: 'Red' },
  ];
  company.addRecord('itemExtras', { id: listItems()[0].id, extraFields });
  await importText(company, 'items', FILE_TEXT);
  expect(listItems()).toMatchObject([{ ...IMPORTED_FIELDS, extraFields: extraFields.slice(1) }]);
});

test.each(['en', 'es'])(
  'the export in %s imports again unchanged, and into another company',
  async (locale) => {
    await importText(company, 'items', FILE_TEXT);
    const text = formatTableCsv(createMaterialColumns(consoleI18n.getFixedT(locale), company), listItems());
    expect(listActions(await importText(company, 'items', text))).toEqual(['unchanged']);
    company = createTestCompany();
    await importText(company, 'items', text);
    expect(listItems()).toMatchObject([{ ...IMPORTED_FIELDS, sku: 'W-12', extraFields: [] }]);
  },
);

test('undoing an import removes a priced item, whose cost does not return with it', async () => {
  await importText(company, 'items', FILE_TEXT);
  undoImportAt(company, 0);
  expect(listItems()).toEqual([]);
  await importText(company, 'items', 'SKU,Name\nW-12,Wire');
  expect(listItems()).toMatchObject([{ supplier: null, unitCostCents: null }]);
});

test('a unit cost that was edited by hand survives the same file and an undo', async () => {
  await importText(company, 'items', FILE_TEXT);
  const { id, entries: seenEntries } = company.listRecords('prices')[0];
  const entries = [{ ...seenEntries[0], amountCents: 20 }];
  company.runOperation('warehouse', 'editPrices', {
    collection: 'items',
    recordIds: [id],
    entries,
    seenEntries,
  });
  await importText(company, 'items', FILE_TEXT);
  undoImportAt(company, 0);
  expect(listItems()).toMatchObject([{ unitCostCents: 20 }]);
});
