import { useCallbackRef } from '@mantine/hooks';
import { useMemo } from 'react';

import { useStoredState } from '@/console/src/hooks/useStoredState';

import { getColumnKey, type Column } from './columns';

/** Only the columns that the user has switched are stored, so that any other follows its default. */
const NO_CHOSEN_COLUMNS: Record<string, boolean> = {};

export interface ColumnChoice<Row> {
  visibleColumns: readonly Column<Row>[];
  toggleColumn(column: Column<Row>): void;
  resetColumns(): void;
}

/** Remembers in this browser, under `storageKey`, which of `columns` the user shows. */
export function useColumnChoice<Row>(columns: readonly Column<Row>[], storageKey = ''): ColumnChoice<Row> {
  const [visibilityByKey, setVisibilityByKey] = useStoredState(`columns.${storageKey}`, NO_CHOSEN_COLUMNS);
  const visibleColumns = useMemo(
    () => columns.filter((column) => visibilityByKey[getColumnKey(column)] ?? !column.isHidden),
    [columns, visibilityByKey],
  );
  const toggleColumn = useCallbackRef((column: Column<Row>) =>
    setVisibilityByKey({ ...visibilityByKey, [getColumnKey(column)]: !visibleColumns.includes(column) }),
  );
  const resetColumns = useCallbackRef(() => setVisibilityByKey(NO_CHOSEN_COLUMNS));
  return { visibleColumns, toggleColumn, resetColumns };
}
