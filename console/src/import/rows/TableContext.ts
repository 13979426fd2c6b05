import { DATE_FIELDS, QUANTITY_FIELDS, type ImportField } from '@/console/src/import/columns/columnNames';
import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { listReadOnlyColumnIndexes } from '@/console/src/import/columns/readOnlyColumns';
import { getCellText, toColumnLetters, type Cell } from '@/console/src/import/read/cells';
import type { Table } from '@/console/src/import/read/readTable';
import { inferDateOrder, type DateOrder } from '@/domain/dateText';
import { removeCurrencyMarks } from '@/domain/money';
import { inferDecimalSeparator, type DecimalSeparator } from '@/domain/numberText';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import { splitQuantity } from './quantityText';
import type { RowOptions } from './RowFormat';

/** What the rows of one file share. */
export interface TableContext {
  columnNames: readonly string[];
  columnLabels: readonly string[];
  mapping: ColumnMapping;
  ignoredIndexes: ReadonlySet<number>;
  decimalSeparator: DecimalSeparator | undefined;
  dateOrder: DateOrder | undefined;
  /** The first spelling of each place in the file. */
  placeNamesByKey: Map<string, string>;
}

/** Returns a unique label for each column: its name, with its letters where the name is blank or repeated. */
function listColumnLabels(columnNames: readonly string[]): string[] {
  return columnNames.map((name, index) => {
    if (!name) return toColumnLetters(index);
    const suffix = columnNames.indexOf(name) === index ? '' : ` (${toColumnLetters(index)})`;
    return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  });
}

export function createTableContext(table: Table, mapping: ColumnMapping, options: RowOptions): TableContext {
  const isText = (cell: Cell | undefined) => typeof cell === 'string';
  const listTexts = (fields: readonly ImportField[]) =>
    fields
      .flatMap((field) => mapping[field] ?? [])
      .flatMap((index) => [...new Set(table.rows.map(({ cells }) => cells[index]))])
      .filter(isText)
      .map(getCellText);
  const numberTexts = [
    ...listTexts(QUANTITY_FIELDS).map((text) => splitQuantity(text).numberText),
    ...listTexts(['costCents', 'unitCostCents']).map(removeCurrencyMarks),
  ];
  return {
    columnNames: table.columnNames,
    columnLabels: listColumnLabels(table.columnNames),
    mapping,
    ignoredIndexes: new Set([
      ...(options.ignoredColumnIndexes ?? listReadOnlyColumnIndexes(table.columnNames)),
      ...(mapping.entryType ?? []),
    ]),
    decimalSeparator: options.decimalSeparator ?? inferDecimalSeparator(numberTexts),
    dateOrder: options.dateOrder ?? inferDateOrder(listTexts(DATE_FIELDS)),
    placeNamesByKey: new Map(),
  };
}
