import { maxBy } from 'es-toolkit';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import { findHeader, listColumnNames } from '@/console/src/import/columns/mapColumns';
import { ImportError } from '@/console/src/import/importIssues';

import { countFilledCells, type Cell } from './cells';
import {
  FILE_EXTENSIONS,
  MAX_FILE_MEGABYTES,
  MAX_PADDED_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  MEGABYTE,
  type TextEncoding,
} from './limits';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';

export interface TableOptions {
  sheetName?: string;
  encoding?: TextEncoding;
}

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  isDelimitedText: boolean;
  /** Set for text that is not Unicode, whose encoding its bytes do not settle. */
  hasLegacyEncoding: boolean;
  sheetName: string;
  /** The workbook's sheets that are not empty. */
  sheetNames: string[];
  columnNames: string[];
  /** The rows below the header that are not blank. */
  rows: TableRow[];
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
  if (bytes.length > MAX_PADDED_FILE_MEGABYTES * MEGABYTE)
    throw new ImportError('fileTooLarge', { maximum: MAX_FILE_MEGABYTES });
  const isDelimitedText = extension !== '.xlsx';
  const allSheets = isDelimitedText
    ? [readDelimitedText(bytes, (rows) => findHeader(rows, recordType).index, encoding)]
    : await readWorkbook(bytes);
  const sheets = allSheets.filter((sheet) => sheet.rows.some((cells) => countFilledCells(cells) > 0));
  const sheet =
    sheets.find(({ name }) => name === sheetName) ??
    maxBy(sheets, ({ rows }) => findHeader(rows, recordType).score);
  if (!sheet) throw new ImportError('noRows');
  const headerIndex = findHeader(sheet.rows, recordType).index;
  const rows = sheet.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }, index) => index > headerIndex && countFilledCells(cells) > 0);
  if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyRows', { maximum: MAX_ROW_COUNT });
  return {
    isDelimitedText,
    hasLegacyEncoding: !/^(?:utf|ascii|$)/i.test(sheet.encoding ?? ''),
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name),
    columnNames: listColumnNames(sheet.rows[headerIndex] ?? []),
    rows,
  };
}
