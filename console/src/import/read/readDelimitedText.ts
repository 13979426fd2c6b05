import { Buffer } from 'buffer';

import { detect as detectEncoding } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { ImportError, MAX_QUOTED_LENGTH } from '@/console/src/import/importIssues';

import type { Cell, Sheet } from './cells';
import { HEADER_SEARCH_ROW_COUNT, MAX_LINE_COUNT, MAX_ROW_COUNT } from './limits';

/** The encodings in which Excel saves CSV. The last two look like Windows text, so the user must name them. */
export const TEXT_ENCODINGS = ['utf8', 'win1252', 'macintosh', 'cp850'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** What Spanish accents, or other scripts, turn into when one legacy encoding is read as another. */
const MISDECODED_TEXT =
  /[A-Za-z][‡‚¡¢£¤–—][a-z]|[a-z]’(?!(?:[stdm]|ll|re|ve)\b)[a-z]|[À-ÿ]{4}|[\u0100-\u1fff\u3000-\uffff]/;

function assertEncodingMatches(rows: string[][], encoding: string): void {
  const pattern = encoding.startsWith('UTF') ? /\ufffd/ : MISDECODED_TEXT;
  rows.forEach((cells, index) => {
    const value = cells.find((cell) => pattern.test(cell));
    if (value) throw new ImportError('garbledText', { value: value.slice(0, MAX_QUOTED_LENGTH) }, index + 1);
  });
}

export function readDelimitedText(
  bytes: Uint8Array,
  findHeaderIndex: (rows: Cell[][]) => number,
  chosenEncoding?: TextEncoding,
): Sheet {
  const encoding = chosenEncoding ?? detectEncoding(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new ImportError('unreadableFile');
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, '\n');
  // Papa Parse gets the delimiter from the header alone, because a title or decimal commas mislead it.
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT).map((line) => Papa.parse<string[]>(line));
  const delimiter = lines[findHeaderIndex(lines.map((line) => line.data[0] ?? []))]?.meta.delimiter;
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAX_LINE_COUNT });
  if (meta.truncated) throw new ImportError('tooManyRows', { maximum: MAX_ROW_COUNT });
  // An unbalanced quote swallows the rows after it, so no part of the file is trustworthy.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new ImportError('unbalancedQuote', {}, (quoteError.row ?? 0) + 1);
  if (!chosenEncoding) assertEncodingMatches(data, encoding);
  return { name: '', rows: data, paddedDigitCount: 0 };
}
