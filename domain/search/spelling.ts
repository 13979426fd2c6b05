/** English and Spanish endings, from plural to singular and back. A form that no record has is harmless. */
const INFLECTION_RULES: readonly [ending: RegExp, replacement: string][] = [
  [/(..[^s])s$/, '$1'],
  [/(..[sxzhlrndjyo])es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/(...)ves$/, '$1f'],
  [/(..)ves$/, '$1fe'],
  [/(..)ces$/, '$1z'],
  [/..[^s]$/, '$&s'],
  [/..[sxzhlrndjyo]$/, '$&es'],
  [/(..)y$/, '$1ies'],
  [/(..)fe?$/, '$1ves'],
  [/(..)z$/, '$1ces'],
];

/** In a shorter word, another letter makes another word: fan, van, can. */
const MIN_MISSPELLED_WORD_LENGTH = 4;

/** Lists `word` and its possible singulars and plurals. */
export function listInflections(word: string): string[] {
  const rules = INFLECTION_RULES.filter(([ending]) => ending.test(word));
  return [word, ...rules.map(([ending, replacement]) => word.replace(ending, replacement))];
}

/** Returns whether `typedWord` is `word` with at most one letter added, dropped, replaced or swapped with the next. */
export function isWithinOneTypo(typedWord: string, word: string): boolean {
  if (Math.abs(typedWord.length - word.length) > 1) return false;
  let index = 0;
  while (index < word.length && typedWord[index] === word[index]) index += 1;
  const hasEqualRest = (typedOffset: number, offset: number) =>
    typedWord.slice(index + typedOffset) === word.slice(index + offset);
  if (typedWord[index] === word[index + 1] && typedWord[index + 1] === word[index] && hasEqualRest(2, 2))
    return true;
  return (
    Math.max(typedWord.length, word.length) >= MIN_MISSPELLED_WORD_LENGTH &&
    (hasEqualRest(1, 1) || hasEqualRest(1, 0) || hasEqualRest(0, 1))
  );
}
