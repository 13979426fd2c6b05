import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { catchImportError, ImportError } from '@/console/src/import/importIssues';
import { countFilledCells, getCellText, type Cell } from '@/console/src/import/read/cells';
import type { Table } from '@/console/src/import/read/readTable';

import type { ImportRow, RowFormat, RowOptions } from './RowFormat';
import { RowReader } from './RowReader';
import { createTableContext } from './TableContext';

const TOTAL_LABEL = /^(?:(?:grand |gran |sub)?total(?:s|es| general)?|sum|suma):?$/i;

/** Excludes the rules, totals and repeated headers of a printed report, and the folders in Sortly's export. */
function isRecordRow(cells: readonly Cell[], { columnNames }: Table, mapping: ColumnMapping): boolean {
  if (!cells.some((cell) => /[\p{L}\d]/u.test(String(cell ?? '')))) return false;
  const words = cells.filter((cell) => typeof cell === 'string' && /\p{L}/u.test(cell));
  if (words.length === 1 && TOTAL_LABEL.test(getCellText(words[0]))) return false;
  if (mapping.entryType?.some((index) => /^folder$/i.test(getCellText(cells[index])))) return false;
  return !columnNames.every((name, index) => getCellText(cells[index]) === name);
}

/** Throws for a line of text whose cells may have shifted because a value contains the delimiter. */
function assertCellsAligned(cells: readonly Cell[], columnCount: number, minCellCount: number): void {
  if (cells.some((cell) => /^ +"/.test(String(cell)))) throw new ImportError('spaceBeforeQuote');
  if (cells.length > Math.max(columnCount, minCellCount) || countFilledCells(cells.slice(columnCount)) > 0)
    throw new ImportError('tooManyCells');
}

/** Reads each row on its own, so that a refused row leaves the others usable. */
export function readRows<Row extends ImportRow>(
  table: Table,
  mapping: ColumnMapping,
  format: RowFormat<Row>,
  options: RowOptions,
): { rows: Row[]; errors: ImportError[] } {
  const recordRows = table.rows.filter(({ cells }) => isRecordRow(cells, table, mapping));
  if (recordRows.length === 0) throw new ImportError('noRows');
  const context = createTableContext({ ...table, rows: recordRows }, mapping, options);
  const minCellCount = recordRows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  const rowNumbersByKey = new Map<string, number>();
  const rows: Row[] = [];
  const errors: ImportError[] = [];

  function readUniqueRow(rowNumber: number, cells: readonly Cell[]): Row {
    if (table.isDelimitedText) assertCellsAligned(cells, table.columnNames.length, minCellCount);
    const row = format.readRow(new RowReader(rowNumber, cells, context), options);
    const uniqueValues = format.listUniqueValues(row);
    for (const { key, value } of uniqueValues) {
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber) throw new ImportError('duplicateRow', { value, firstRowNumber });
    }
    for (const { key } of uniqueValues) rowNumbersByKey.set(key, rowNumber);
    return row;
  }

  for (const { rowNumber, cells } of recordRows) {
    const result = catchImportError(() => readUniqueRow(rowNumber, cells));
    if (result instanceof ImportError)
      errors.push(new ImportError(result.issue.code, result.issue.params, rowNumber));
    else rows.push(result);
  }
  return { rows: format.completeRows?.(rows) ?? rows, errors };
}
