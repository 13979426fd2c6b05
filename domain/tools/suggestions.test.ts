import { expect, test } from 'vitest';

import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listNextAssetNos, suggestAssetNo } from './suggestions';

test.each([
  [[], undefined, 'TL-0001'],
  [['LADDER'], undefined, 'TL-0001'],
  [['TL-0099', 'TL-0007', 'GEN-500'], undefined, 'TL-0100'],
  [['TL-0099', 'TL-0007', 'GEN-500'], 'GEN-500', 'GEN-501'],
  [['TL-9', 'TL-10', 'LADDER'], 'LADDER', 'TL-11'],
  [['TL-07'], 'TL-08', 'TL-09'],
  [['999'], undefined, '1000'],
  [['12345678901234567890'], undefined, '12345678901234567891'],
])('after %j and the previous number %s, suggests %s', (assetNoKeys, previousAssetNoKey, expectedAssetNo) => {
  expect(
    suggestAssetNo(
      assetNoKeys.map((assetNoKey) => ({ assetNoKey })),
      previousAssetNoKey,
    ),
  ).toBe(expectedAssetNo);
});

test.each([
  ['tl-08', ['tl-09', 'tl-11']],
  ['CORD', ['CORD-2', 'CORD-3']],
])('the free numbers after %s are %j', (assetNo, expectedAssetNos) => {
  const company = createTestCompany();
  addTool(company, { assetNo: 'TL-10' });
  expect(listNextAssetNos(company, assetNo, 2)).toEqual(expectedAssetNos);
});
