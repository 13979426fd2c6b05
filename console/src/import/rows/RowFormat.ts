import type { ImportIssue } from '@/console/src/import/importIssues';
import type { DateOrder } from '@/domain/dateText';
import type { DecimalSeparator } from '@/domain/numberText';

import type { RowReader } from './RowReader';

export interface ImportRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** What the import assumed about the row. */
  notes: ImportIssue[];
}

/** A filled cell that supplies no field. */
export interface OtherColumn {
  name: string;
  value: string;
}

export interface RowOptions {
  /** The start of the text on old labels, for an export that lists only the ID that follows it. */
  aliasPrefix?: string;
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
  /** The columns that are not kept as other columns. */
  ignoredColumnIndexes?: number[];
}

export interface RowFormat<Row extends ImportRow> {
  readRow(reader: RowReader, options: RowOptions): Row;
  /** Lists the values that no other row of the file may have. */
  listUniqueValues(row: Row): { key: string; value: string }[];
  /** Fills in the values that depend on the whole file. */
  completeRows?(rows: Row[]): Row[];
}
