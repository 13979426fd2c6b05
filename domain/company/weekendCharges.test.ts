import { expect, test } from 'vitest';

import { setWeekendCharges, weekendToggleDatesSchema } from './weekendCharges';

test.each([
  [[], true, '2027-01-10', ['2027-01-10']],
  [['2027-01-10'], false, '2027-03-01', ['2027-01-10', '2027-03-01']],
  [['2027-01-10'], false, '2027-01-10', []],
  [['2027-02-01'], false, '2027-01-10', []],
  [['2027-01-10', '2027-03-01'], true, '2027-02-01', ['2027-01-10']],
  [['2027-01-10', '2027-03-01'], true, '2026-12-01', ['2026-12-01']],
])('%j with isCharged %s from %s is %j', (toggleDates, isCharged, effectiveDate, expectedDates) => {
  expect(setWeekendCharges(toggleDates, isCharged, effectiveDate)).toEqual(expectedDates);
});

test.each(['2027-01-10', '2027-01-09', '0027-03-01'])('%s cannot follow 2027-01-10', (date) => {
  expect(weekendToggleDatesSchema.safeParse(['2027-01-10', date]).success).toBe(false);
});
