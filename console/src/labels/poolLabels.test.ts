import { expect, test } from 'vitest';

import { addPool } from '@/tests/support/pools';
import { createTestCompany } from '@/tests/support/testCompany';

import { listLabelContents } from './labelContents';

test('a pool has one shelf label in place of those of its units, until it is dissolved', () => {
  const company = createTestCompany();
  const pool = addPool(company, 3);
  const listUrls = (type) =>
    listLabelContents(company, type, 'main-warehouse', 'example.com').map(({ url }) => url);
  expect([listUrls('pool'), listUrls('tool')]).toEqual([[`https://example.com/p/${pool.qrCode}`], []]);
  company.runOperation('warehouse', 'dissolvePool', { poolId: pool.id });
  expect([listUrls('pool').length, listUrls('tool').length]).toEqual([0, 3]);
});
