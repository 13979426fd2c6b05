const SURROUNDING_NOISE = /^[\s\x00-\x1f\x7f\u200b]+|(?<![\s\x00-\x1f\x7f\u200b])[\s\x00-\x1f\x7f\u200b]+$/g;
/** An ISO/IEC 15424 symbology identifier, such as `]Q1`. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;

/** Returns the form in which codes are compared: trimmed, without a symbology prefix, in upper case. */
export function normalizeCode(text: string): string {
  return text
    .replace(SURROUNDING_NOISE, '')
    .replace(SYMBOLOGY_PREFIX, '')
    .replace(SURROUNDING_NOISE, '')
    .toUpperCase();
}
