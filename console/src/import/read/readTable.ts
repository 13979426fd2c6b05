import { maxBy } from 'es-toolkit';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import { findHeader, listColumnNames } from '@/console/src/import/columns/mapColumns';
import { ImportError } from '@/console/src/import/importIssues';

import { countFilledCells, type Cell } from './cells';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT, MEGABYTE } from './limits';
import { readDelimitedText, type TextEncoding } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';

export const FILE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];

export interface TableOptions {
  sheetName?: string;
  encoding?: TextEncoding;
}

export interface Table {
  isDelimitedText: boolean;
  paddedDigitCount: number;
  sheetName: string;
  /** The workbook's sheets that are not empty. */
  sheetNames: string[];
  columnNames: string[];
  /** The rows below the header that are not blank. */
  rows: { rowNumber: number; cells: Cell[] }[];
}

/** Reads the chosen sheet or, by default, the one whose header names the most fields of `recordType`. */
export async function readTable(
  bytes: Uint8Array,
  fileName: string,
  recordType: ImportRecordType,
  { sheetName, encoding }: TableOptions,
): Promise<Table> {
  const extension = FILE_EXTENSIONS.find((candidate) => fileName.toLowerCase().endsWith(candidate));
  if (!extension) throw new ImportError('unsupportedFile');
  if (bytes.length > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new ImportError('fileTooLarge', { maximum: MAX_FILE_MEGABYTES });
  const isDelimitedText = extension !== '.xlsx';
  const allSheets = isDelimitedText
    ? [readDelimitedText(bytes, (rows) => findHeader(rows, recordType).index, encoding)]
    : await readWorkbook(bytes);
  const sheets = allSheets.filter((sheet) => sheet.rows.some((cells) => countFilledCells(cells) > 0));
  const sheet =
    sheets.find(({ name }) => name === sheetName) ??
    maxBy(sheets, ({ rows }) => findHeader(rows, recordType).fieldCount);
  if (!sheet) throw new ImportError('noRows');
  const headerIndex = findHeader(sheet.rows, recordType).index;
  const rows = sheet.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }, index) => index > headerIndex && countFilledCells(cells) > 0);
  if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyRows', { maximum: MAX_ROW_COUNT });
  return {
    isDelimitedText,
    paddedDigitCount: sheet.paddedDigitCount,
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    columnNames: listColumnNames(sheet.rows[headerIndex] ?? []),
    rows,
  };
}
