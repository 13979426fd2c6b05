import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';

import { formatNumber, formatNumberInput, setDeviceSeparators, US_SEPARATORS } from '@/domain/numberFormat';
import { formatNotification } from '@/lib/formatMessages';
import { getTranslator } from '@/locales/translator';

import {
  addQuantities,
  MAX_QUANTITY,
  parseQuantity,
  positiveQuantityTextSchema,
  quantitySchema,
  subtractQuantities,
} from './quantity';

const thousandths = fc.integer({ min: 0, max: MAX_QUANTITY * 1000 });
const SPANISH_SEPARATORS = { decimal: ',', group: '.' };
const FRENCH_SEPARATORS = { decimal: ',', group: '\u202f' };
const SWISS_SEPARATORS = { decimal: '.', group: '’' };

afterEach(() => setDeviceSeparators(US_SEPARATORS));

test.each([
  ['3', 3],
  ['1,000', 1000],
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['1,50', 1.5],
  [' 12 ', 12],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['007', 7],
  ['0', 0],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1,1250', 1.125],
  ['1234,567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  ['1.234.567', 1_234_567],
  ['1 250', 1250],
])('parses %j as %d', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each([
  ['', 'quantityRequired'],
  ['  ', 'quantityRequired'],
  ['0', 'quantityZero'],
  ['0,00', 'quantityZero'],
  ['-2', 'quantityNegative'],
  ['−0.5', 'quantityNegative'],
  ['1.500', 'quantityAmbiguous'],
  ['0.0001', 'quantityTooPrecise'],
  ['1000000000', 'quantityTooLarge'],
  ['.', 'quantityNotNumeric'],
  ['1e3', 'quantityNotNumeric'],
  ['1/2', 'quantityNotNumeric'],
  ['1 5', 'quantityNotNumeric'],
  ['1,2,3', 'quantityNotNumeric'],
  ['3 ft', 'quantityNotNumeric'],
])('refuses %j with %s', (text, messageKey) => {
  expect(positiveQuantityTextSchema.safeParse(text).error.issues).toMatchObject([{ params: { messageKey } }]);
});

test('names both readings of an ambiguous quantity', () => {
  expect(parseQuantity('1.250')).toMatchObject({ integer: 1250, decimal: 1.25 });
});

test.each([
  ['1.000', SPANISH_SEPARATORS, 1000],
  ['1,125', SPANISH_SEPARATORS, 1.125],
  ['1.5', SPANISH_SEPARATORS, 1.5],
  ['1,000', SPANISH_SEPARATORS, { messageKey: 'quantityAmbiguous', integer: 1000, decimal: 1 }],
  ['1.125', FRENCH_SEPARATORS, { messageKey: 'quantityAmbiguous', integer: 1125, decimal: 1.125 }],
])('parses %j on a device with %j as %j', (text, separators, expected) => {
  setDeviceSeparators(separators);
  expect(parseQuantity(text)).toEqual(expected);
});

test('a notification shows its quantity with the separators of the device', () => {
  setDeviceSeparators(SPANISH_SEPARATORS);
  const content = { kind: 'reorder_drafted', params: { itemName: 'Wire', total: 1794.5, unit: 'm' } };
  expect(formatNotification(getTranslator('en'), content).title).toContain('1.794,5 m');
});

test('parses every displayed quantity back to itself', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        thousandths,
        fc.nat(99_999),
        fc.nat(99_999).map((units) => units * 1000),
      ),
      fc.constantFrom(US_SEPARATORS, SPANISH_SEPARATORS, FRENCH_SEPARATORS, SWISS_SEPARATORS),
      (value, separators) => {
        setDeviceSeparators(separators);
        for (const formatValue of [formatNumber, formatNumberInput])
          expect(parseQuantity(formatValue(value / 1000))).toBe(value / 1000);
        expect(quantitySchema.safeParse(value / 1000).success).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('adds and subtracts without rounding errors', () => {
  fc.assert(
    fc.property(thousandths, thousandths, (left, right) => {
      const sum = addQuantities(left / 1000, right / 1000);
      expect(sum).toBe((left + right) / 1000);
      expect(subtractQuantities(sum, right / 1000)).toBe(left / 1000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
