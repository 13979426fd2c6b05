import { z } from 'zod';

import { listMoneyReadings } from '@/domain/money';
import { getDeviceSeparators } from '@/domain/numberFormat';
import type { DecimalSeparator } from '@/domain/numberText';
import { createParsedTextSchema } from '@/domain/schemas';

export const MAX_PRICE_CENTS = 100_000_000;
/** A price has four decimals of the currency, which are two of a cent. */
const PRICE_SCALE = 100;
const QUANTITY_SCALE = 1000;
const PRODUCT_SCALE = BigInt(PRICE_SCALE * QUANTITY_SCALE);

/** Cents with up to two decimals: $0.185 is 18.5. */
export const priceCentsSchema = z
  .number()
  .min(0)
  .max(MAX_PRICE_CENTS)
  .refine((cents) => Math.round(cents * PRICE_SCALE) / PRICE_SCALE === cents);

/** Converts an amount of the currency to cents, rounded to two decimals. */
export function toPriceCents(amount: number): number {
  return Math.round(Number((amount * 100 * PRICE_SCALE).toFixed(2))) / PRICE_SCALE;
}

/** Returns the cents of a price such as "$0.185", or null unless it has exactly one reading that is in range. */
export function parsePrice(text: string, separator?: DecimalSeparator): number | null {
  const readings = listMoneyReadings(text, separator, toPriceCents);
  // Prices often have three decimals, so without `separator` "1.185" has no thousands.
  const [cents] = readings.length > 1 ? listMoneyReadings(text, 'point', toPriceCents) : readings;
  return cents !== undefined && cents <= MAX_PRICE_CENTS ? cents : null;
}

/** A price as it is typed, read in the device's number format if it has that form. Blank text parses to null. */
export const priceTextSchema = createParsedTextSchema(
  (text) => parsePrice(text, getDeviceSeparators().decimal === ',' ? 'comma' : 'point') ?? parsePrice(text),
  'moneyText',
);

/** Returns the exact sum of each quantity times its price, rounded once to whole cents, half away from zero. */
export function sumCostCents(lines: readonly { quantity: number; priceCents: number | null }[]): number {
  const sum = lines.reduce(
    (total, { quantity, priceCents }) =>
      total +
      BigInt(Math.round(quantity * QUANTITY_SCALE)) * BigInt(Math.round((priceCents ?? 0) * PRICE_SCALE)),
    BigInt(0),
  );
  return Number((sum + PRODUCT_SCALE / BigInt(sum < 0 ? -2 : 2)) / PRODUCT_SCALE);
}
