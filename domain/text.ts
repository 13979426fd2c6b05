const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DIGIT_RUN = /\d+/g;
const SORTED_DIGIT_COUNT = 10;

/** Returns `text` in lower case, without accents and without the typographic punctuation that iOS types. */
export function foldText(text: string): string {
  // ASCII skips `normalize`, which is a JNI call on Android.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[–—]/g, '-')
    .toLowerCase();
}

function padDigits(digits: string): string {
  return digits.padStart(SORTED_DIGIT_COUNT, '0');
}

/** Returns a key that sorts "8 ft" before "12 ft". */
export function toNaturalKey(foldedText: string): string {
  return foldedText.replace(DIGIT_RUN, padDigits);
}

/**
 * Returns a copy of `values` in the alphabetical order of `getText`. The sort is stable. It compares string keys,
 * because `Intl.Collator` costs a native call per comparison on Hermes.
 */
export function sortByText<T>(values: readonly T[], getText: (value: T) => string): T[] {
  return values
    .map((value, index) => {
      // In Spanish, ñ is a letter between n and o.
      const text = foldText(getText(value).replace(/ñ/gi, 'n~'));
      return `${toNaturalKey(text)}\t${padDigits(String(index))}`;
    })
    .sort()
    .map((key) => values[Number(key.slice(-SORTED_DIGIT_COUNT))] as T);
}

/** Takes the place of a name or an address that has been erased. */
export const ERASED_TEXT = '…';
