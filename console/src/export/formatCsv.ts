import { format } from 'date-fns/format';
import Papa from 'papaparse';

import type { CellValue, Column } from '@/console/src/tables/columns';

import { CONVERTIBLE_TEXT } from './csvCells';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export function formatCsv(rows: readonly (readonly CellValue[])[]): string {
  const plainRows = rows.map((cells) =>
    cells.map((cell) => (cell instanceof Date ? format(cell, 'yyyy-MM-dd HH:mm:ss') : cell)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse(plainRows, { escapeFormulae: CONVERTIBLE_TEXT })}\r\n`;
}

export function formatTableCsv<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): string {
  return formatCsv([
    columns.map((column) => column.header),
    ...rows.map((row) =>
      columns.map(({ type, getValue }) => {
        const value = getValue(row);
        return type === 'money' && typeof value === 'number' ? value / 100 : value;
      }),
    ),
  ]);
}
