import { expect, test } from 'vitest';

import { listMoneyReadings, parseMoney } from './money';

test.each([
  ['$1,299.00', 129_900],
  ['1,299', 129_900],
  [' $ 1,299.5 ', 129_950],
  ['1.299,00 €', 129_900],
  ['1\u00a0299,5', 129_950],
  ['US$89.99', 8999],
  ['$2,500 MXN', 250_000],
  ['0', 0],
  ['1299.005', 129_901],
  ['1.299', null],
  ['-5', null],
  ['$', null],
  ['about 200', null],
  ['1e999', null],
])('parseMoney(%j) is %j', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test('a separator decides an ambiguous amount', () => {
  expect(listMoneyReadings('$1.250')).toEqual([125, 125_000]);
  expect(listMoneyReadings('$1.250', 'comma')).toEqual([125_000]);
});
