import { inferConvention, listReadings } from './textConventions';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const POINT_NUMBER = /^[+-]?(?:(?:[1-9]\d{0,2}(?:[, ']\d{3})+|\d+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

/** Returns the value of `text` under one convention, or null when it is not a number in that convention. */
function parseNumber(text: string, separator: DecimalSeparator): number | null {
  const plainText = text.normalize('NFKC');
  const pointText =
    separator === 'point' ? plainText : plainText.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  return POINT_NUMBER.test(pointText) ? Number(pointText.replace(/[, ']/g, '')) : null;
}

export function listNumberReadings(text: string, separator?: DecimalSeparator): number[] {
  return listReadings(text, DECIMAL_SEPARATORS, parseNumber, separator);
}

export function inferDecimalSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  return inferConvention(texts, DECIMAL_SEPARATORS, parseNumber);
}
