import { useCallbackRef } from '@mantine/hooks';
import { useMemo } from 'react';

import { useSearchParam } from '@/console/src/hooks/useSearchParam';

import type { Column } from './columns';
import type { SortOrder } from './VirtualTable';

/**
 * Keeps the chosen sort order in the URL parameter `paramName`, as a column's `id` or index after a minus sign for
 * descending order. The order is null unless it names one of `visibleColumns`.
 */
export function useSortParam<Row>(paramName: string, visibleColumns: readonly Column<Row>[]) {
  const [value, setValue] = useSearchParam(paramName);
  const columnIds = visibleColumns.map(({ id }, index) => id ?? String(index));
  const isDescending = !!value?.startsWith('-');
  const columnIndex = value ? columnIds.indexOf(value.slice(Number(isDescending))) : -1;
  const sortOrder = useMemo(
    () => (columnIndex === -1 ? null : { columnIndex, isDescending }),
    [columnIndex, isDescending],
  );
  const setSortOrder = useCallbackRef((order: SortOrder) =>
    setValue(`${order.isDescending ? '-' : ''}${columnIds[order.columnIndex]}`),
  );
  return [sortOrder, setSortOrder] as const;
}
