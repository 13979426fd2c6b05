import { expect, test } from 'vitest';

import { formatCalendarDate } from '@/lib/formatTime';
import { getTranslator } from '@/locales/translator';

import { createToolFormSchema } from './toolForm';

const parseField = (field, text, dateOrder = 'monthFirst') =>
  createToolFormSchema(dateOrder).shape[field].safeParse(text).data;

test.each([
  ['costCents', '$1,299.00', 129_900],
  ['costCents', '0', 0],
  ['costCents', ' ', null],
  ['costCents', 'about 50', undefined],
  ['costCents', '99999999999', undefined],
  ['purchaseDate', '3/4/25', '2025-03-04'],
  ['purchaseDate', '2/30/25', undefined],
  ['unitCount', '100', 100],
  ['unitCount', '101', undefined],
  ['unitCount', '1.5', undefined],
])('%s reads "%s" as %s', (field, text, expectedValue) => {
  expect(parseField(field, text)).toBe(expectedValue);
});

test.each([
  ['en', 'monthFirst'],
  ['es', 'dayFirst'],
])('in %s, the form reads each date that it shows', (locale, dateOrder) => {
  for (let month = 1; month <= 12; month += 1) {
    const date = `2025-${String(month).padStart(2, '0')}-04`;
    expect(parseField('purchaseDate', formatCalendarDate(getTranslator(locale), date), dateOrder)).toBe(date);
  }
});
