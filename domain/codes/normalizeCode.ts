const INVISIBLE_CHARACTER = String.raw`[\s\x00-\x1f\x7f-\x9f\u200b-\u200f]`;
/** The lookbehind keeps the search linear in a long run of white space. */
const INVISIBLE_PADDING = new RegExp(
  `^${INVISIBLE_CHARACTER}+|(?<!${INVISIBLE_CHARACTER})${INVISIBLE_CHARACTER}+$`,
  'g',
);
/** An ISO/IEC 15424 symbology identifier, such as `]Q1`. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;

function isVisibleAscii(charCode: number): boolean {
  return charCode > 0x20 && charCode < 0x7f;
}

/** Removes surrounding white space and control characters, and a scanner's symbology prefix. */
export function trimCode(text: string): string {
  // Nearly every code is clean, and skipping the patterns shortens the build of the index.
  const isClean =
    text[0] !== ']' && isVisibleAscii(text.charCodeAt(0)) && isVisibleAscii(text.charCodeAt(text.length - 1));
  if (isClean) return text;
  return text.replace(INVISIBLE_PADDING, '').replace(SYMBOLOGY_PREFIX, '').replace(INVISIBLE_PADDING, '');
}

/** Returns the form in which codes are compared: trimmed and in upper case. */
export function normalizeCode(text: string): string {
  return trimCode(text).toUpperCase();
}
