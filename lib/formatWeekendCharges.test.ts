import { expect, test } from 'vitest';

import { getMonthRange } from '@/domain/dateRange';
import { getTranslator } from '@/locales/translator';

import { formatFieldValue } from './formatFields';
import { formatWeekendCharges } from './formatWeekendCharges';

const t = getTranslator('en');
const TOGGLE_DATES = ['2027-01-10', '2027-03-15', '2027-06-01'];

test.each([
  ['2026-12-01', 'Weekends are free.'],
  ['2027-01-01', 'Weekends are charged from Jan 10, 2027.'],
  ['2027-02-01', 'Weekends are charged.'],
  ['2027-03-01', 'Weekends are charged through Mar 14, 2027.'],
  ['2027-05-01', 'Weekends are free.'],
  ['2027-06-01', 'Weekends are charged.'],
])('the report of the month of %s says "%s"', (date, expectedText) => {
  expect(formatWeekendCharges(t, TOGGLE_DATES, getMonthRange(date))).toBe(expectedText);
});

test('a conflict shows the stored setting in words', () => {
  expect(formatFieldValue(t, 'weekendToggleDates', TOGGLE_DATES.join(', '))).toBe(
    'Weekends are charged from Jan 10, 2027 through Mar 14, 2027. Weekends are charged from Jun 1, 2027.',
  );
});
