import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import type { CellValue, Column } from '@/console/src/tables/columns';

import { escapeCell } from './csvCells';
import { getExportValue } from './exportValues';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet may split unquoted text at these too, which would start a cell that is not escaped. */
const OTHER_DELIMITERS = /[;\t]/;

function formatCsvCell(value: CellValue): string | number | null {
  if (value instanceof Date) return lightFormat(value, 'yyyy-MM-dd HH:mm:ss');
  return typeof value === 'string' ? escapeCell(value) : value;
}

export function formatCsv(rows: readonly (readonly CellValue[])[]): string {
  const text = Papa.unparse(
    rows.map((cells) => cells.map(formatCsvCell)),
    { quotes: (cell) => OTHER_DELIMITERS.test(cell) },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

export function formatTableCsv<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): string {
  return formatCsv([
    columns.map((column) => column.header),
    ...rows.map((row) => columns.map((column) => getExportValue(column, row))),
  ]);
}
