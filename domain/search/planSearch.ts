import { compact, uniqBy } from 'es-toolkit';

import { foldText } from '@/domain/text';

import { listNeedles } from './needles';
import { createCodeTerm, createMeasureTerm, createNumberTerm } from './numberTerms';
import {
  formatCodeSearchText,
  formatSearchText,
  joinCodeSegments,
  splitCodeSegment,
  splitSegments,
  type TextSegment,
} from './searchText';
import type { Needles, SearchCorpus, SearchPass, SearchTerm } from './types';
import { createWordTerm } from './wordTerms';

/** Above the length of any name or code. The rest of a query is ignored. */
const MAX_QUERY_LENGTH = 200;
const MIN_SPACED_CODE_LENGTH = 6;
const MIN_JOINED_WORD_LENGTH = 3;
/** Ignored between other parts of a query, so that "escalera de 8 pies" finds "Escalera 8 ft". */
const CONNECTING_WORDS = ['de', 'del', 'para', 'of', 'for'];

/** Joins a code that was typed with spaces, and splits a word from its number where they form no code. */
function regroupSegments(corpus: SearchCorpus, segments: TextSegment[]): TextSegment[] {
  const code = (segments.length > 1 && joinCodeSegments(segments)) || '';
  if (code.length >= MIN_SPACED_CODE_LENGTH && corpus.hasMatch([[` ${code} `]]))
    return [{ kind: 'code', phrase: segments.map(({ phrase }) => phrase).join(' '), compactText: code }];
  return segments.flatMap((segment) => {
    if (segment.kind !== 'code') return segment;
    const parts = splitCodeSegment(segment).map(({ phrase }) => phrase);
    const hasWord = parts.some(
      (part) => part.length >= MIN_JOINED_WORD_LENGTH && corpus.vocabulary.listPhrases(part).length > 0,
    );
    return hasWord && !corpus.hasMatch([listNeedles(createCodeTerm(corpus, segment))])
      ? splitSegments(parts.join(' '))
      : segment;
  });
}

/** Words and codes are decided first, because they decide how a number is read. */
function createTerms(corpus: SearchCorpus, segments: TextSegment[], isIncomplete: boolean): SearchTerm[] {
  const terms = segments.map((segment, index) => {
    if (segment.kind === 'code') return createCodeTerm(corpus, segment);
    if (segment.kind !== 'word') return null;
    return createWordTerm(corpus, segment.phrase, segments[index - 1], segments[index + 1]);
  });
  segments.forEach((segment, index) => {
    if (terms[index]) return;
    const previousSegment = segments[index - 1];
    const term = terms[index - 1];
    const context = {
      corpus,
      previousWord:
        term && previousSegment?.kind === 'word' ? { text: previousSegment.phrase, term } : undefined,
      conditions: compact(terms).map(listNeedles),
      isIncomplete: isIncomplete && index === segments.length - 1,
    };
    terms[index] = (segment.kind === 'measure' ? createMeasureTerm : createNumberTerm)(context, segment);
  });
  return compact(terms);
}

/** Returns the needle of an asset or serial number that equals `query` but reads like a size, such as "EL-1/2". */
function listLiteralNeedles(corpus: SearchCorpus, query: string, segments: readonly TextSegment[]): Needles {
  const needles = [formatCodeSearchText(foldText(query))];
  const canBeSize = /[^\w\s-]/.test(query) || segments.some(({ kind }) => kind === 'measure');
  return canBeSize && corpus.hasMatch([needles]) ? needles : [];
}

/** Returns the passes that find the matches of `query`, best first. The last pass finds all of them. */
export function planSearch(corpus: SearchCorpus, query: string): SearchPass[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  if (text === '') return [{ conditions: [] }];
  const segments = regroupSegments(corpus, splitSegments(text));
  if (segments.length === 0) return [];
  const requiredSegments = segments.filter(
    ({ phrase }, index) => index === 0 || index === segments.length - 1 || !CONNECTING_WORDS.includes(phrase),
  );
  const terms = createTerms(corpus, requiredSegments, query === query.trimEnd());
  const prefixConditions = terms.map(({ exact, prefix }) => listNeedles({ exact, prefix }));
  const exactConditions = terms.map(({ exact, prefix }) =>
    listNeedles(exact.length > 0 ? { exact } : { exact, prefix }),
  );
  const canEqualField = terms.every(({ exact }) => exact.length > 0);
  const passes = compact([
    canEqualField && { conditions: [...exactConditions, [formatSearchText(segments)]], isPrimaryOnly: true },
    { conditions: exactConditions, isPrimaryOnly: true },
    { conditions: prefixConditions, isPrimaryOnly: true },
    { conditions: exactConditions },
    { conditions: prefixConditions },
    { conditions: terms.map(listNeedles) },
  ]);
  const literalNeedles = listLiteralNeedles(corpus, text, segments);
  return uniqBy(passes, (pass) => JSON.stringify(pass)).map((pass) => ({
    ...pass,
    conditions: pass.conditions.map((needles) => [...needles, ...literalNeedles]),
  }));
}
