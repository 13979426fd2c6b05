import { foldText } from '@/domain/text';

import { FRACTION_PATTERN, isUnit, normalizeMeasures } from './measures';

// Search text has a space on both sides of each token, and a bar around each field and before each measure:
// "Ladder 8'" is "| ladder | 8 ft |". A code is followed by its compact form: "| tl 417 tl0417 |". So every kind of
// match is a native substring lookup.

const LETTERS_PATTERN = String.raw`[a-z\u00df-\u1fff\u2c00-\uffff]+`;
/** A long serial number or label code stays whole: its digits are not numbers. A zero-padded counter is split. */
const LONG_CODE_PATTERN = String.raw`\b(?![a-z]*0\d+\b)[a-z\d]{8,}`;
const NON_INTEGER_PATTERN = String.raw`(?<![\d./])(?:(?:\d+\+)?${FRACTION_PATTERN}|\d{1,3}\.\d{1,2}(?![\d.]))`;

const LETTERS_OR_DIGITS = new RegExp(String.raw`${LETTERS_PATTERN}|\d+`, 'g');
const CODE_TOKEN = new RegExp(`${LONG_CODE_PATTERN}|${LETTERS_OR_DIGITS.source}`, 'g');
const TEXT_TOKEN = new RegExp(`${NON_INTEGER_PATTERN}|${CODE_TOKEN.source}`, 'g');
const ONLY_LONG_CODE = new RegExp(`^${LONG_CODE_PATTERN}$`);
const LEADING_ZEROS = /^0+(?=\d)/;
const MAX_CODE_PREFIX_LENGTH = 3;

/** A word, or a run without white space that has a digit. */
export interface TextSegment {
  kind: 'word' | 'number' | 'measure' | 'code';
  /** The tokens without leading zeros, separated by spaces. */
  phrase: string;
  /** The tokens as written, without separators. */
  compactText: string;
}

function unpadToken(token: string): string {
  return token[0] === '0' ? token.replace(LEADING_ZEROS, '') : token;
}

function createSegment(kind: TextSegment['kind'], tokens: readonly string[]): TextSegment {
  return { kind, phrase: tokens.map(unpadToken).join(' '), compactText: tokens.join('') };
}

function classifyTokens(tokens: readonly string[]): TextSegment['kind'] {
  const [firstToken = '', secondToken = ''] = tokens;
  if (tokens.some((token) => token.includes('/'))) return 'measure';
  if (!/^[\d.]+$/.test(firstToken)) return 'code';
  if (tokens.length === 1) return 'number';
  return tokens.length === 2 && isUnit(secondToken) ? 'measure' : 'code';
}

export function splitSegments(text: string): TextSegment[] {
  return normalizeMeasures(foldText(text))
    .split(/\s+/)
    .flatMap((run): TextSegment | TextSegment[] => {
      const tokens = run.match(TEXT_TOKEN) ?? [];
      if (!/\d/.test(run)) return tokens.map((word) => ({ kind: 'word', phrase: word, compactText: word }));
      const kind = classifyTokens(tokens);
      return createSegment(kind, kind === 'code' ? (run.match(CODE_TOKEN) ?? []) : tokens);
    });
}

/** Splits a code wherever letters and digits meet. */
export function splitCodeSegment({ phrase }: TextSegment): TextSegment[] {
  return (phrase.match(LETTERS_OR_DIGITS) ?? []).map((token) =>
    createSegment(/\d/.test(token) ? 'number' : 'word', [token]),
  );
}

/** Returns `segments` without separators if together they can be one code, such as "SN 407 2291". */
export function joinCodeSegments(segments: readonly TextSegment[]): string | null {
  const isCode =
    segments.some(({ kind }) => kind !== 'word') &&
    segments.every(({ kind, phrase }) =>
      kind === 'word' ? phrase.length <= MAX_CODE_PREFIX_LENGTH : kind !== 'measure',
    );
  return isCode ? segments.map((segment) => segment.compactText).join('') : null;
}

/** Returns the search text of the field that consists of `segments`. */
export function formatSearchText(segments: readonly TextSegment[]): string {
  if (segments.length === 0) return '';
  const phrases = segments.map(({ kind, phrase }) => (kind === 'measure' ? `| ${phrase}` : phrase));
  const joinedCode = joinCodeSegments(segments);
  const compactTexts = joinedCode
    ? [joinedCode]
    : segments.flatMap(({ kind, compactText }) => (kind === 'code' || kind === 'number' ? compactText : []));
  return ['|', ...phrases, ...compactTexts.filter((text) => !phrases.includes(text)), '|'].join(' ');
}

/** Returns the search text of a field that is known to be a code, at a fraction of the cost of `splitSegments`. */
export function formatCodeSearchText(foldedCode: string): string {
  if (foldedCode[0] !== '0' && ONLY_LONG_CODE.test(foldedCode)) return `| ${foldedCode} |`;
  const { phrase, compactText } = createSegment('code', foldedCode.match(CODE_TOKEN) ?? []);
  return phrase === compactText ? `| ${phrase} |` : `| ${phrase} ${compactText} |`;
}
