import { expect, test } from 'vitest';

import { inferDateOrder, listDateReadings } from './dateText';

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
