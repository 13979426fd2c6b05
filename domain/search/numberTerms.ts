import { listNeedles } from './needles';
import { splitCodeSegment, type TextSegment } from './searchText';
import type { Needles, SearchCorpus, SearchTerm } from './types';

/** Fewer digits occur in nearly every serial number. */
const MIN_INFIX_DIGIT_COUNT = 3;
/** People quote the last four characters of a serial number, which often equal another tool's asset number. */
const MIN_CODE_FRAGMENT_LENGTH = 4;

export interface NumberContext {
  corpus: SearchCorpus;
  /** The word before the number in the query. */
  previousWord?: { text: string; term: SearchTerm };
  /** What the terms that are already decided require. */
  conditions: readonly Needles[];
  /** Whether the query ends in the number, so that more digits may follow. */
  isIncomplete: boolean;
}

/** Returns the term for the previous word directly followed by `suffix`, if a record has that. */
function findAdjacentTerm({ corpus, previousWord }: NumberContext, suffix: string): SearchTerm | null {
  if (!previousWord) return null;
  const { text, term } = previousWord;
  const exact = listNeedles({
    exact: [` ${text} `, ` ${text}`, ...term.exact].map((start) => start + suffix),
  });
  return corpus.hasMatch([listNeedles(term), exact]) ? { exact } : null;
}

/** Matches a whole number, and part of one only where no whole number matches. "Van 3" is read as one name. */
export function createNumberTerm(context: NumberContext, segment: TextSegment): SearchTerm {
  const { corpus, previousWord, conditions, isIncomplete } = context;
  const { phrase: value, compactText: digits } = segment;
  const adjacentTerm =
    findAdjacentTerm(context, `${value} `) ?? (isIncomplete ? findAdjacentTerm(context, digits) : null);
  if (adjacentTerm) return adjacentTerm;

  const isShort = digits.length < MIN_INFIX_DIGIT_COUNT && digits === value;
  // Without a Van 3, the 3 can still be a size, but not part of a code in another van.
  if (isShort && previousWord && corpus.vocabulary.isNumberedWord(previousWord.text))
    return { exact: [`| ${value} `] };
  const exact = [` ${value} `];
  if (digits.length < MIN_CODE_FRAGMENT_LENGTH && corpus.hasMatch([...conditions, exact])) return { exact };
  // A 7 that is complete still finds a 7-1/4" saw.
  return { exact, prefix: [isIncomplete ? ` ${digits}` : ` ${value}+`], partial: isShort ? [] : [digits] };
}

/** Matches a number with its unit. Names often omit the unit of a fraction. */
export function createMeasureTerm(context: NumberContext, { phrase }: TextSegment): SearchTerm {
  const [value = ''] = phrase.split(' ');
  const exact = [` ${phrase} `];
  if (value.includes('/')) return { exact, partial: phrase === `${value} in` ? [` ${value} `] : [] };
  if (context.corpus.hasMatch([...context.conditions, exact])) return { exact };
  // "Van 3 in use" has no inches.
  return findAdjacentTerm(context, `${value} `) ?? { exact };
}

/** Matches a code with any separators and leading zeros, and part of one only where no whole code matches. */
export function createCodeTerm({ hasMatch }: SearchCorpus, segment: TextSegment): SearchTerm {
  const { compactText } = segment;
  const tokens = splitCodeSegment(segment).map(({ phrase }) => phrase);
  const phrase = tokens.join(' ');
  const exact = [` ${compactText} `, ` ${phrase} `];
  // "TL-004" equals TL-0004 and starts TL-0041, but it does not start TL-0400.
  const isPadded = tokens.join('') !== compactText;
  if (hasMatch([isPadded ? [` ${compactText} `] : exact])) return { exact };
  return {
    exact,
    prefix: isPadded ? [` ${compactText}`] : [` ${compactText}`, ` ${phrase}`],
    partial: compactText.length < MIN_CODE_FRAGMENT_LENGTH ? [] : [compactText],
  };
}
