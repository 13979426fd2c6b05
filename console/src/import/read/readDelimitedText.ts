import { Buffer } from 'buffer';

import { detect as detectEncoding } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { ImportError } from '@/console/src/import/importIssues';

import { countFilledCells, type Cell, type Sheet } from './cells';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_LINE_COUNT,
  MAX_ROW_COUNT,
  MEGABYTE,
  type TextEncoding,
} from './limits';

const LINE_FEED = 0x0a;
const EMPTY_ROW_BYTES = new Set(Buffer.from(',;\t \r\n'));
const BLANK_ROW: Cell[] = [];

/** Removes the empty rows that follow the last filled one. */
function trimEmptyRows(bytes: Uint8Array): Uint8Array {
  const lastFilledIndex = bytes.findLastIndex((byte) => !EMPTY_ROW_BYTES.has(byte));
  return bytes.subarray(0, bytes.indexOf(LINE_FEED, lastFilledIndex + 1) + 1 || bytes.length);
}

function parseRows(text: string, delimiter: string | undefined): Cell[][] {
  const rows: Cell[][] = [];
  let filledRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    // Fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step({ data: cells, errors }) {
      // An unbalanced quote swallows the rows after it, so no part of the file is trustworthy.
      if (errors.some((error) => error.type === 'Quotes'))
        throw new ImportError('unbalancedQuote', {}, rows.length + 1);
      const isFilled = countFilledCells(cells) > 0;
      if (isFilled) filledRowCount += 1;
      rows.push(isFilled ? cells : BLANK_ROW);
      if (filledRowCount > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT || rows.length > MAX_LINE_COUNT)
        throw new ImportError('tooManyRows', { maximum: MAX_ROW_COUNT });
    },
  });
  return rows;
}

export function readDelimitedText(
  paddedBytes: Uint8Array,
  findHeaderIndex: (rows: Cell[][]) => number,
  chosenEncoding?: TextEncoding,
): Sheet {
  const bytes = trimEmptyRows(paddedBytes);
  if (bytes.length > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new ImportError('fileTooLarge', { maximum: MAX_FILE_MEGABYTES });
  const encoding = chosenEncoding ?? detectEncoding(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new ImportError('unreadableFile');
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, '\n');
  // Papa Parse gets the delimiter from the header alone, because a title or decimal commas mislead it.
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT).map((line) => Papa.parse<string[]>(line));
  const delimiter = lines[findHeaderIndex(lines.map((line) => line.data[0] ?? []))]?.meta.delimiter;
  return { name: '', rows: parseRows(text, delimiter), encoding };
}
