import { memoize, minBy, union } from 'es-toolkit';

import { COLUMN_NAMES, listImportFields, type ImportField, type ImportRecordType } from './columnNames';
import { isKnownWord, listColumnWords } from './columnWords';

export interface ColumnMatch {
  field: ImportField;
  /** Among the columns of one field, the lowest is the best. */
  rank: number;
}

/** Words that change no column's meaning: "Tool condition" is the condition, "Vendor name" the vendor. */
const NEUTRAL_WORDS: Record<ImportRecordType, string[]> = {
  tools: ['tool', 'asset', 'item', 'name', 'current', 'main', 'assigned', 'to', 'a'],
  items: ['material', 'product', 'item', 'name', 'current', 'main', 'to', 'a'],
  users: ['employee'],
  certifications: ['certification', 'card', 'training'],
};
/** Neutral only for `NUMBERED_FIELDS`: "Truck #" is a place, but "Vendor #" is no vendor. */
const NUMBER_WORDS = ['number', 'id', 'code'];
const NUMBERED_FIELDS: readonly ImportField[] = [
  'assetNo',
  'sku',
  'model',
  'serialNumber',
  'barcode',
  'placeName',
  'kitName',
  'aliasCodes',
  'phone',
];
/** An extra word ranks a column between two names of its field, and an unknown word after all of them. */
const EXTRA_WORD_RANK = 0.01;
const UNKNOWN_WORD_RANK = 1000;

const CURRENCY_SIGN = /\p{Sc}/u;

const listPatterns = memoize((recordType: ImportRecordType) => {
  const listedNames = Object.entries<string>(COLUMN_NAMES[recordType]).flatMap(([field, names]) =>
    names.split(', ').map((name, rank) => ({ name, field: field as ImportField, rank })),
  );
  const identifiers = listImportFields(recordType).map((field) => ({ name: field, field, rank: 0 }));
  return [...listedNames, ...identifiers].map(({ name, field, rank }) => ({
    field,
    rank,
    words: listColumnWords(name),
    neutralWords: [...NEUTRAL_WORDS[recordType], ...(NUMBERED_FIELDS.includes(field) ? NUMBER_WORDS : [])],
    allowsUnknownWords: name.startsWith('*'),
  }));
});

export function hasUnknownWords({ rank }: ColumnMatch): boolean {
  return rank >= UNKNOWN_WORD_RANK;
}

/** Finds the pattern that has the most of `words` and allows the rest. */
function matchWords(words: readonly string[], recordType: ImportRecordType): ColumnMatch | undefined {
  const matches = listPatterns(recordType).flatMap((pattern) => {
    if (!pattern.words.every((word) => words.includes(word))) return [];
    const extraWords = words.filter((word) => !pattern.words.includes(word));
    const otherWords = extraWords.filter((word) => !pattern.neutralWords.includes(word));
    // The last word says what a column holds: "Location history" is no location.
    const isAllowed = (word: string) =>
      pattern.allowsUnknownWords && !isKnownWord(word) && word !== words.at(-1);
    if (!otherWords.every(isAllowed)) return [];
    const penalty = otherWords.length * UNKNOWN_WORD_RANK + extraWords.length * EXTRA_WORD_RANK;
    return { field: pattern.field, rank: pattern.rank + penalty, penalty };
  });
  return minBy(matches, (match) => match.penalty);
}

/** A currency sign can stand for the word: "Purchase $" is the cost, and "Purchase" the date. */
function matchWholeName(name: string, recordType: ImportRecordType): ColumnMatch | undefined {
  const words = listColumnWords(name);
  const costMatch = CURRENCY_SIGN.test(name) && matchWords(union(words, ['cost']), recordType);
  return costMatch || matchWords(words, recordType);
}

/** A name of alternatives, such as "Shelf / Location", means the first of their fields. */
export function matchColumnName(name: string, recordType: ImportRecordType): ColumnMatch | undefined {
  const wholeMatch = matchWholeName(name, recordType);
  if (!name.includes('/')) return wholeMatch;
  const matches = name.split('/').map((part) => matchWords(listColumnWords(part), recordType));
  if (!matches.every((match) => match !== undefined)) return wholeMatch;
  // A holder column can also name places, but a place column cannot name people.
  const holderMatch = matches.find((match) => match.field === 'holderName');
  return (
    holderMatch ?? wholeMatch ?? minBy(matches, ({ field }) => listImportFields(recordType).indexOf(field))
  );
}
