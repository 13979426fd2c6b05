const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// One shared collator: `localeCompare` constructs one per call on Hermes.
const nameCollator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });

export function compareText(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Returns a copy of `values` in the alphabetical order of `getText`. */
export function sortByText<T>(values: readonly T[], getText: (value: T) => string): T[] {
  return [...values].sort((left, right) => compareText(getText(left), getText(right)));
}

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

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a filter for the `values` whose text contains every term of a query, ignoring case and accents. */
export function createTextFilter<T>(
  values: readonly T[],
  getText: (value: T) => string,
): (query: string) => readonly T[] {
  let searchKeys: string[] | undefined;
  return (query) => {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) return values;
    const keys = (searchKeys ??= values.map((value) => foldText(getText(value))));
    return values.filter((_value, index) => terms.every((term) => keys[index]?.includes(term)));
  };
}
