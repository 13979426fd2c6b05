import { listUnitsByPrefix } from './measures';
import { listNeedles } from './needles';
import type { TextSegment } from './searchText';
import { listInflections } from './spelling';
import type { SearchCorpus, SearchTerm } from './types';

const MIN_INFIX_LETTER_COUNT = 3;

/** Matches a word in any inflection, joined or split. Only a word that no record has is taken for a typo. */
export function createWordTerm(
  { vocabulary, hasMatch }: SearchCorpus,
  word: string,
  previousSegment: TextSegment | undefined,
  nextSegment: TextSegment | undefined,
): SearchTerm {
  const forms = listInflections(word);
  const joinedForms = [
    ...(previousSegment?.kind === 'word' ? listInflections(previousSegment.phrase + word) : []),
    ...(nextSegment?.kind === 'word' ? listInflections(word + nextSegment.phrase) : []),
  ];
  const exact = [...forms, ...joinedForms]
    .flatMap((form) => vocabulary.listPhrases(form))
    .map((phrase) => ` ${phrase} `);
  const splitPrefixes = vocabulary
    .findPhrases((letters) => letters.startsWith(word))
    .filter((phrase) => !phrase.startsWith(word))
    .map((phrase) => ` ${phrase.slice(0, word.length + 1)}`);
  const units = previousSegment && previousSegment.kind !== 'word' ? listUnitsByPrefix(word) : [];
  const prefix = [` ${word}`, ...splitPrefixes, ...units.map((unit) => ` ${unit} `)];
  if (word.length < MIN_INFIX_LETTER_COUNT) return { exact, prefix };

  const partial = [word, ...forms.filter((form) => form.length < word.length).map((form) => `${form} `)];
  const containsWord = (text: string) => partial.some((needle) => `${text} `.includes(needle));
  if (hasMatch([listNeedles({ exact, prefix })]) || vocabulary.findPhrases(containsWord).some(containsWord))
    return { exact, prefix, partial };
  const corrections = vocabulary.listCorrections(word);
  return {
    exact: corrections.map((phrase) => ` ${phrase} `),
    partial: [word, ...corrections.map((phrase) => `${phrase} `)],
  };
}
