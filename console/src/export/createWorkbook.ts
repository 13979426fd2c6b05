import type { Cell } from 'write-excel-file/universal';

import {
  DEFAULT_COLUMN_WIDTH,
  type CellValue,
  type Column,
  type ColumnType,
} from '@/console/src/tables/columns';
import { MINUTE_MS } from '@/domain/time';

import { isConvertibleText, unescapeCell } from './csvCells';
import { getExportValue } from './exportValues';

/** Excel reports a workbook with a longer cell as damaged. */
const MAX_WORKBOOK_CELL_LENGTH = 32_767;
const PIXELS_PER_CHARACTER = 7;
const CELL_FORMATS = {
  text: '@',
  money: '#,##0.00##',
  calendarDate: 'yyyy-mm-dd',
  timestamp: 'yyyy-mm-dd hh:mm',
};

/** The library is a chunk of its own, so that it does not delay the start. */
export async function loadWorkbookWriter() {
  return (await import('write-excel-file/universal')).default;
}

function toTextCell(text: string): Cell {
  // An import also unescapes a workbook's cells, because a CSV export may have been saved as one.
  const value = unescapeCell(text) === text ? text : `'${text}`;
  if (value.length > MAX_WORKBOOK_CELL_LENGTH) return `${value.slice(0, MAX_WORKBOOK_CELL_LENGTH - 1)}…`;
  // A string cell is text in any format. The text format, which is slow to write, keeps it so after an edit.
  return /^\d/.test(value) || isConvertibleText(value) ? { value, format: CELL_FORMATS.text } : value;
}

function toWorkbookCell(value: CellValue, type?: ColumnType): Cell {
  if (value === null || value === '') return null;
  if (typeof value === 'number') return type === 'money' ? { value, format: CELL_FORMATS.money } : value;
  // A workbook's dates have no time zone, and the library writes a `Date` in UTC.
  if (value instanceof Date) {
    const localTime = value.getTime() - value.getTimezoneOffset() * MINUTE_MS;
    return { value: new Date(localTime - value.getMilliseconds()), format: CELL_FORMATS.timestamp };
  }
  return type === 'calendarDate'
    ? { value: new Date(value), format: CELL_FORMATS.calendarDate }
    : toTextCell(value);
}

/** Returns an XLSX file with one sheet, whose header row stays in view and has filters. */
export async function createWorkbook<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Promise<Uint8Array> {
  const writeWorkbook = await loadWorkbookWriter();
  const cells = [
    columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
    ...rows.map((row) => columns.map((column) => toWorkbookCell(getExportValue(column, row), column.type))),
  ];
  const workbook = writeWorkbook(cells, {
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({
      width: Math.max(width, DEFAULT_COLUMN_WIDTH) / PIXELS_PER_CHARACTER,
    })),
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: cells.length, column: columns.length } },
  });
  return new Uint8Array(await workbook.toArrayBuffer());
}
