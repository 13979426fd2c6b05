import { expect, test } from 'vitest';

import { inferDateOrder, listDateReadings, parseTypedDate } from './dateText';

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  '2025-03-14T23:30:00-06:00',
  '3/14/25',
  '3/14/2025 12:00:00 AM',
  '14.03.2025',
  '14-Mar-25',
  'March 14th, 2025',
  'Friday, March 14, 2025',
  'viernes, 14 de marzo de 2025',
])('%s has one reading', (text) => {
  expect(listDateReadings(text)).toEqual(['2025-03-14']);
  expect(listDateReadings(text, 'dayFirst')).toEqual(['2025-03-14']);
});

test.each(['', '2019', '3/2025', 'lifetime', '2/30/25', '13/13/25', '1/2/3', '3/4/1825', '3 years 25'])(
  '%j is not a date',
  (text) => expect(listDateReadings(text)).toEqual([]),
);

test('an order, chosen or required by another date, decides an ambiguous one', () => {
  expect(listDateReadings('3/4/25')).toEqual(['2025-03-04', '2025-04-03']);
  expect(listDateReadings('3/4/98', 'dayFirst')).toEqual(['1998-04-03']);
  expect(inferDateOrder(['3/4/25', '2025-01-20', '25/4/25'])).toBe('dayFirst');
  expect(inferDateOrder(['3/4/25', '20 Jan 2025'])).toBeUndefined();
  expect(inferDateOrder(['4/25/25', '25/4/25'])).toBeUndefined();
});

test.each([
  ['3/4/25', 'monthFirst', '2025-03-04'],
  ['3/4/25', 'dayFirst', '2025-04-03'],
  ['3/24/25', 'dayFirst', '2025-03-24'],
  ['030425', 'monthFirst', '2025-03-04'],
  ['03042025', 'dayFirst', '2025-04-03'],
  ['20122025', 'dayFirst', '2025-12-20'],
  ['20250304', 'dayFirst', '2025-03-04'],
  ['3/4', 'monthFirst', '2027-03-04'],
  ['12/28', 'monthFirst', '2026-12-28'],
  ['4 de marzo', 'monthFirst', '2027-03-04'],
  ['Mar 4', 'dayFirst', '2027-03-04'],
  ['2/30/27', 'monthFirst', null],
  ['3/4/202', 'monthFirst', null],
  ['March 2025', 'monthFirst', null],
  ['3/2025', 'monthFirst', null],
  ['2025-03', 'monthFirst', null],
  ['3', 'monthFirst', null],
  ['', 'monthFirst', null],
])('"%s", typed %s in January 2027, is %s', (text, order, expectedDate) => {
  expect(parseTypedDate(text, order, '2027-01-10')).toBe(expectedDate);
});
