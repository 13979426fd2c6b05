import { memoize } from 'es-toolkit';

import { formatCodeSearchText, formatSearchText, splitSegments } from './searchText';
import { isWithinOneTypo, listInflections } from './spelling';

const MIN_MISSPELLED_PREFIX_LENGTH = 5;
/** A field that has neither words nor measures. Most distinct fields are such codes. */
const PLAIN_CODE = /^(?=\D*\d)(?:[a-z][a-z\d-]*|[a-z\d]{10,})$/i;

/** The words of the searched records. It only grows: a word that no record has any longer matches nothing. */
export class Vocabulary {
  /** Each word and each pair of adjacent words, by its letters: "bandsaw" has "band saw" and "bandsaw". */
  private readonly phrasesByLetters = new Map<string, string[]>();
  private readonly numberedWords = new Set<string>();

  /** Adds the words of a field, and returns its search text. */
  readonly indexField = memoize((text: string): string => {
    if (PLAIN_CODE.test(text)) return formatCodeSearchText(text.toLowerCase());
    const segments = splitSegments(text);
    segments.forEach(({ kind, phrase: word }, index) => {
      if (kind !== 'word') return;
      const nextSegment = segments[index + 1];
      this.addPhrase(word);
      if (nextSegment?.kind === 'word') this.addPhrase(`${word} ${nextSegment.phrase}`);
      if (nextSegment?.kind === 'number') this.numberedWords.add(word);
    });
    return formatSearchText(segments);
  });

  indexFields(texts: readonly string[]): string {
    return texts.map((text) => this.indexField(text)).join('');
  }

  /** Returns whether a plain number follows `word` in some field, as in "Van 12". */
  isNumberedWord(word: string): boolean {
    return this.numberedWords.has(word);
  }

  listPhrases(letters: string): string[] {
    return this.phrasesByLetters.get(letters) ?? [];
  }

  findPhrases(isMatch: (letters: string) => boolean): string[] {
    return Array.from(this.phrasesByLetters.keys())
      .filter(isMatch)
      .flatMap((letters) => this.listPhrases(letters));
  }

  /** Lists the phrases that are one typo from `word` or its singular, or else those whose start is. */
  listCorrections(word: string): string[] {
    const forms = listInflections(word).filter((form) => form.length <= word.length);
    const phrases = this.findPhrases((letters) => forms.some((form) => isWithinOneTypo(form, letters)));
    if (phrases.length > 0 || word.length < MIN_MISSPELLED_PREFIX_LENGTH) return phrases;
    return this.findPhrases(
      (letters) =>
        letters[0] === word[0] &&
        [-1, 0, 1].some((offset) => isWithinOneTypo(word, letters.slice(0, word.length + offset))),
    );
  }

  private addPhrase(phrase: string): void {
    const letters = phrase.replace(' ', '');
    const phrases = this.listPhrases(letters);
    if (!phrases.includes(phrase)) this.phrasesByLetters.set(letters, phrases.concat(phrase));
  }
}
