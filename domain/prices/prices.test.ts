import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { setDeviceSeparators, US_SEPARATORS } from '@/domain/numberFormat';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { parsePrice, priceTextSchema, sumCostCents } from './amounts';
import { priceRowsSchema } from './priceForm';
import { findPriceCents, getPriceCents, listPriceEntries } from './priceHistory';

let company;

beforeEach(() => {
  company = createTestCompany();
  addTool(company, { id: 'drill' });
});

const toEntries = (amounts) =>
  Object.entries(amounts).map(([effectiveDate, amountCents]) => ({ effectiveDate, amountCents }));
const editPrices = (amounts, seenAmounts = {}, userId = 'warehouse') =>
  company.tryOperation(userId, 'editPrices', {
    collection: 'tools',
    recordIds: ['drill'],
    entries: toEntries(amounts),
    seenEntries: toEntries(seenAmounts),
  });

test('a price applies from its date, the first covers earlier days, and null ends it', () => {
  editPrices({ '2027-01-05': 5000, '2026-12-01': 4000, '2027-02-01': null });
  const dates = ['2020-01-01', '2027-01-04', '2027-01-05', '2027-02-01'];
  expect(dates.map((date) => getPriceCents(company, 'drill', date))).toEqual([4000, 4000, 5000, null]);
});

test('a later first price leaves the days that a fallback price covered', () => {
  const histories = [toEntries({ '2027-01-05': 5000 }), toEntries({ '2026-12-01': 4000 })];
  const dates = ['2026-11-01', '2026-12-15', '2027-01-05'];
  expect(dates.map((date) => findPriceCents(histories, date))).toEqual([4000, 4000, 5000]);
});

test('an entry is backdated, corrected and removed, and entries that the edit did not see stay', () => {
  editPrices({ '2026-12-01': 4000, '2027-01-05': 5000, '2027-03-01': 6000 });
  editPrices({ '2027-01-01': 5500 }, { '2027-01-05': 5000 });
  editPrices({}, { '2027-03-01': 6000 });
  expect(listPriceEntries(company, 'drill')).toEqual(toEntries({ '2026-12-01': 4000, '2027-01-01': 5500 }));
});

test('a date that someone else has changed is a conflict, unless both agree', () => {
  editPrices({ '2027-01-05': 5000 }, {}, 'manager');
  expect(editPrices({ '2027-01-05': 5000 }).error).toBeNull();
  expect(editPrices({ '2027-01-05': 4500 }).error).toMatchObject({
    code: 'changed_by_someone_else',
    params: { field: 'dayRateCents', storedValue: '5000', editedValue: '4500', userName: expect.any(String) },
  });
  expect(editPrices({}, { '2027-01-05': 4000 }).error.code).toBe('changed_by_someone_else');
  expect(getPriceCents(company, 'drill', '2027-01-05')).toBe(5000);
});

test.each([
  ['$0.185', 18.5],
  ['0,185', 18.5],
  ['1.185', 118.5],
  ['1,299', 129_900],
  ['0.0007', 0.07],
  ['-1', null],
  ['forty', null],
])('the price %s is %s cents', (text, expectedCents) => {
  expect(parsePrice(text)).toBe(expectedCents);
});

test("a typed price follows the device's decimal comma", () => {
  setDeviceSeparators({ decimal: ',', group: '.' });
  onTestFinished(() => setDeviceSeparators(US_SEPARATORS));
  expect(['1,185', '1.185', '12.50'].map((text) => priceTextSchema.parse(text))).toEqual([
    118.5, 118_500, 1250,
  ]);
});

test('costs are exact and round once, symmetrically', () => {
  expect(sumCostCents([{ quantity: 210, priceCents: 18.5 }])).toBe(3885);
  expect(sumCostCents([{ quantity: 1.005, priceCents: 100 }])).toBe(101);
  expect(sumCostCents([{ quantity: -1.005, priceCents: 100 }])).toBe(-101);
  expect(sumCostCents(Array(10).fill({ quantity: 1, priceCents: 0.4 }))).toBe(4);
});

test('a blank price field has no entries, and two rows cannot share a date', () => {
  const row = { effectiveDate: '2027-01-05', amountCents: '', isStored: false };
  expect(priceRowsSchema.parse([row])).toEqual([]);
  expect(priceRowsSchema.safeParse([row, row]).error.issues).toMatchObject([{ path: [1, 'effectiveDate'] }]);
});
