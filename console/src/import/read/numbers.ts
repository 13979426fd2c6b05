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

/** Lists the distinct values that `text` can mean. `separator` decides only where there would be two. */
export function listNumberReadings(text: string, separator?: DecimalSeparator): number[] {
  const preferredValue = separator ? parseNumber(text, separator) : null;
  if (preferredValue !== null) return [preferredValue];
  return [...new Set(DECIMAL_SEPARATORS.flatMap((candidate) => parseNumber(text, candidate) ?? []))];
}

/** Returns the separator that some of `texts` require and none contradicts. */
export function inferDecimalSeparator(texts: readonly string[]): DecimalSeparator | undefined {
  const requiredSeparators = new Set(
    [...new Set(texts)].flatMap((text) => {
      const separators = DECIMAL_SEPARATORS.filter((separator) => parseNumber(text, separator) !== null);
      return separators.length === 1 ? separators : [];
    }),
  );
  return requiredSeparators.size === 1 ? [...requiredSeparators][0] : undefined;
}
