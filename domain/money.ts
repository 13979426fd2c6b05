import { listNumberReadings, type DecimalSeparator } from './numberText';

const MAX_MONEY_TEXT_LENGTH = 40;
const CURRENCY_MARKS =
  /(?:us|mx|ca?)?\p{Sc}|usd|mxn|cad|eur(?:os?)?|gbp|m\.?n\.?|dlls?\.?|dollars?|d[oó]lar(?:es)?|pesos?/giu;
/** Nobody writes cents as three digits after a comma, so "1,299" has thousands. */
const THOUSANDS_COMMA = /^[1-9]\d{0,2},\d{3}$/;

export function toCents(amount: number): number {
  // Drops the binary rounding error, by which 1.005 would round down.
  return Math.round(Number((amount * 100).toFixed(4)));
}

export function removeCurrencyMarks(text: string): string {
  return text.replace(CURRENCY_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** Lists the amounts, in cents, that `text` can mean. A negative amount has no reading. */
export function listMoneyReadings(
  text: string,
  separator?: DecimalSeparator,
  convertAmount = toCents,
): number[] {
  if (text.length > MAX_MONEY_TEXT_LENGTH) return [];
  const numberText = removeCurrencyMarks(text);
  return listNumberReadings(numberText, separator ?? (THOUSANDS_COMMA.test(numberText) ? 'point' : undefined))
    .filter((amount) => amount >= 0 && Number.isFinite(amount))
    .map(convertAmount);
}

/** Returns the cents of an amount such as "$1,299.00" or "1.299,00 €", or null unless it has exactly one reading. */
export function parseMoney(text: string): number | null {
  const [cents = null, otherCents] = listMoneyReadings(text);
  return otherCents === undefined ? cents : null;
}
