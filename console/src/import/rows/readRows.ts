import type { ImportField } from '@/console/src/import/columns/columnNames';
import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { catchImportError, ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import { countFilledCells, getCellText, type Cell } from '@/console/src/import/read/cells';
import type { Table } from '@/console/src/import/read/readTable';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import type { ImportRow, RowFormat, RowOptions } from './RowFormat';
import { RowReader } from './RowReader';
import { createTableContext } from './TableContext';

export interface RefusedRow {
  rowNumber: number;
  name: string;
  issue: ImportIssue;
}

/** Returns what the user knows a row by, whatever else is wrong with it. */
function getRowName(cells: readonly Cell[], mapping: ColumnMapping): string {
  const readText = (field: ImportField) =>
    mapping[field]?.map((index) => getCellText(cells[index])).find(Boolean);
  const joinTexts = (...fields: ImportField[]) => fields.map(readText).join(' ').trim();
  const name =
    readText('name') ||
    joinTexts('make', 'model') ||
    joinTexts('assetNo', 'sku') ||
    joinTexts('firstName', 'lastName');
  return name.slice(0, MAX_NAME_LENGTH);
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
): { rows: Row[]; errors: RefusedRow[] } {
  const context = createTableContext(table, mapping, options);
  const minCellCount = table.rows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  const rowNumbersByKey = new Map<string, number>();
  const rows: Row[] = [];
  const errors: RefusedRow[] = [];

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

  for (const { rowNumber, cells } of table.rows) {
    const result = catchImportError(() => readUniqueRow(rowNumber, cells));
    if (result instanceof ImportError)
      errors.push({ rowNumber, name: getRowName(cells, mapping), issue: result.issue });
    else rows.push(result);
  }
  return { rows: format.completeRows?.(rows) ?? rows, errors };
}
