import type { ReactNode } from 'react';

export type CellValue = string | number | Date | null;

export interface Column<Row> {
  header: string;
  /** The value that is sorted, searched and exported and, without `renderCell`, shown. */
  getValue(row: Row): CellValue;
  renderCell?(row: Row): ReactNode;
  /** The minimum width in pixels. Spare width is shared in proportion. */
  width?: number;
  isNumeric?: boolean;
  /** Long text takes several lines instead of being cut off. */
  isWrapped?: boolean;
  /** Searched and exported, but not shown. */
  isHidden?: boolean;
}
