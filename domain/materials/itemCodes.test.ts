import { expect, test } from 'vitest';

import { CodeIndex, resolveCode } from '@/domain/codes';
import { createCompanyView } from '@/tests/support/companyView';
import { addItem } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

const UPC = '036000291452';

function resolveScan(company, text, format = null) {
  return resolveCode(createCompanyView(company, 'crew').getIndex(CodeIndex), { text, format });
}

test.each([
  [' thhn-12 ', null],
  [UPC, 'upc_a'],
  [`0${UPC}`, 'ean13'],
])('%j opens its item, also after an edit that omits the barcode', (text, format) => {
  const company = createTestCompany();
  const { id } = addItem(company, { sku: 'THHN-12', barcode: UPC });
  company.runOperation('manager', 'updateItem', { itemId: id, name: 'Wire' });
  expect(resolveScan(company, text, format)).toEqual([{ type: 'item', id }]);
});

test('a tool keeps a number and a barcode that an item shares', () => {
  const company = createTestCompany();
  const { id } = addTool(company, { assetNo: '100', barcode: UPC });
  addItem(company, { sku: '100', barcode: UPC });
  for (const text of ['100', UPC]) expect(resolveScan(company, text)).toEqual([{ type: 'tool', id }]);
});
