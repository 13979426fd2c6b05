import { expect, test } from 'vitest';

import { getRecordPagePath } from '@/console/src/shell/recordPagePaths';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { buildSampleCompany } from '@/functions/demo/sample';
import { addPool } from '@/tests/support/pools';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { createRecordSearch } from './recordSearch';
import { getToolIndexClass, searchAllTools } from './toolSearch';

function withIndexes(company) {
  return Object.assign(company, { getIndex: (IndexClass) => new IndexClass(company) });
}

function searchRecords(company, query) {
  return createRecordSearch(withIndexes(company), 'en')(query);
}

const sampleCompany = buildSampleCompany('sample', Date.UTC(2027, 0, 15), false);

test.each(['tools', 'pools', 'kits', 'items', 'places', 'projects', 'users'])(
  'a record of %s is found by its name and has a page',
  (collection) => {
    const [{ name, displayName }] = sampleCompany.listRecords(collection);
    const result = searchRecords(sampleCompany, name ?? displayName).results.find(
      (candidate) => candidate.collection === collection,
    );
    expect(result.name).toBe(name ?? displayName);
    expect(getRecordPagePath(sampleCompany, result)).toMatch(/^\//);
  },
);

test.each(['tool', 'pool', 'kit', 'bin', 'user'])('the label of a %s opens it', (type) => {
  const [{ id, qrCode, badgeCode }] = sampleCompany.listRecords(`${type}s`);
  const labelUrl = formatLabelUrl('example.com', type, qrCode ?? badgeCode);
  expect(searchRecords(sampleCompany, labelUrl).certainResult).toMatchObject({ collection: `${type}s`, id });
});

test.each(['TL-12', 'sn-4471', '0412345006782', 'https://example.com/old/9', 'band'])(
  '%j opens its tool',
  (query) => {
    const company = createTestCompany();
    const { id } = addTool(company, {
      name: 'Band saw',
      assetNo: 'TL-12',
      serialNumber: 'SN-4471',
      barcode: '412345006782',
      aliasCodes: ['https://example.com/old/9'],
    });
    addTool(company, { assetNo: 'TL-120' });
    expect(searchRecords(company, query).certainResult.id).toBe(id);
  },
);

test('a SKU opens its item, although its bins match too', () => {
  const [{ id, sku }] = sampleCompany.listRecords('items');
  expect(searchRecords(sampleCompany, sku).certainResult).toMatchObject({ collection: 'items', id });
});

test('the start of a number and a shared barcode list their tools and open none', () => {
  const company = createTestCompany();
  for (const assetNo of ['TL-12', 'TL-30'])
    addTool(company, { name: 'Saw', assetNo, barcode: '412345006782' });
  expect(searchRecords(company, 'TL-1')).toMatchObject({ results: { length: 1 }, certainResult: undefined });
  expect(searchRecords(company, '412345006782')).toMatchObject({
    results: { length: 2 },
    certainResult: undefined,
  });
});

test('the units of a pool are found as the pool', () => {
  const company = createTestCompany();
  const pool = addPool(company, 3, { barcode: '412345006782' });
  for (const query of ['cord', '412345006782', company.getRecord('tools', pool.toolIds[1]).assetNo])
    expect(searchRecords(company, query).certainResult).toMatchObject({ collection: 'pools', id: pool.id });
});

test('the Tools table is searched by status, notes and label', () => {
  const company = withIndexes(createTestCompany());
  const tool = addTool(company, { holderUserId: 'crew', notes: 'Loose chuck' });
  addTool(company);
  for (const query of ['en uso', 'chuck', tool.qrCode])
    expect(searchAllTools(company, 'es', query)).toEqual([tool]);
});

test('the tool index follows a change of a purchase', () => {
  const company = createTestCompany();
  const tool = addTool(company);
  const index = new (getToolIndexClass('en'))(company);
  const searchVendor = () => index.searchTools({ query: 'northside', limit: 5 });
  expect(searchVendor()).toEqual([]);

  const current = { id: tool.id, vendor: 'Northside', extraFields: [] };
  company.addRecord('toolPurchases', current);
  index.applyChange({ collection: 'toolPurchases', id: tool.id, current });

  expect(searchVendor()).toEqual([tool]);
});
