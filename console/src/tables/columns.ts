import type { ReactNode } from 'react';

import type { RecordLinkTarget } from '@/console/src/components/RecordLink';

export const DEFAULT_COLUMN_WIDTH = 140;

export type CellValue = string | number | Date | null;

/**
 * Decides how a column's values are shown, sorted and exported.
 *
 * - `text`: a string, which stays text in a spreadsheet even if it is an identifier such as "00731"
 * - `number`: a number
 * - `money`: a number of cents
 * - `calendarDate`: a string such as "2027-01-07"
 * - `timestamp`: a `Date`, or milliseconds since the epoch
 */
export type ColumnType = 'text' | 'number' | 'money' | 'calendarDate' | 'timestamp';

export interface Column<Row> {
  /** Names the column, in every language, in the URL and in a stored choice of columns. */
  id?: string;
  header: string;
  /** The value that is sorted, searched, exported and printed and, without `renderCell`, shown. */
  getValue(row: Row): CellValue;
  /** Replaces `getValue` for sorting. */
  getSortValue?(row: Row): CellValue;
  /** Without it, a string is `text`, a number is `number` and a `Date` is `timestamp`. */
  type?: ColumnType;
  renderCell?(row: Row): ReactNode;
  /** The record whose page the cell links to. A click elsewhere in the row follows the first column's link. */
  getLinkTarget?(row: Row): RecordLinkTarget;
  /** The minimum width in pixels. Spare width is shared in proportion. */
  width?: number;
  /** Adds the sum over the matching rows to the totals row. */
  hasTotal?: boolean;
  /** Long text takes several lines instead of being cut off, as it always does in the first column. */
  isWrapped?: boolean;
  /** Searched and exported, but not shown unless the user chooses it. */
  isHidden?: boolean;
  /** Left out of exports. */
  isDisplayOnly?: boolean;
}

export function getColumnKey<Row>({ id, header }: Column<Row>): string {
  return id ?? header;
}

export function isNumericColumn<Row>({ type }: Column<Row>): boolean {
  return type === 'number' || type === 'money';
}
