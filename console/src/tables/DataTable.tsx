import { CloseButton, Flex, Group, Paper, Text } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { Fragment, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { EmptyState, type EmptyStateProps } from '@/console/src/components/EmptyState';
import { HistoryGate } from '@/console/src/components/HistoryGate';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { ColumnMenu } from './ColumnMenu';
import type { Column } from './columns';
import type { RowBehavior } from './DataRow';
import { ExportButton, type ExportOptions } from './ExportButton';
import { PrintButton } from './PrintButton';
import type { PrintOptions } from './PrintLayout';
import { sortRows } from './sortRows';
import { TableSearchField } from './TableSearchField';
import { useColumnChoice } from './useColumnChoice';
import { useRowSearch, type RowIdSearch } from './useRowSearch';
import { useSortParam } from './useSortParam';
import { useTableQuery } from './useTableQuery';
import { VirtualTable, type SortOrder } from './VirtualTable';

import './tables.css';

export const NO_SORTED_COLUMN: SortOrder = { columnIndex: -1, isDescending: false };
const FIRST_COLUMN_ASCENDING: SortOrder = { columnIndex: 0, isDescending: false };
export const FIRST_COLUMN_DESCENDING: SortOrder = { columnIndex: 0, isDescending: true };

const TOOLBAR_BORDER = `1px solid ${colors.border}`;

interface DataTableProps<Row> extends RowBehavior<NoInfer<Row>>, ExportOptions<NoInfer<Row>>, PrintOptions {
  /** The table's accessible name, its printed title and the name of its exported file. */
  label: string;
  /** `rows` and `columns` must keep their identity between renders: a change sorts and indexes again. */
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  initialSortOrder?: SortOrder;
  /** Shown beside the search field. */
  filters?: ReactNode;
  /** Shown in a row of its own, for more filters than fit beside the search field. */
  filterBar?: ReactNode;
  /** Shown when there are no rows and no search. Omit it while a filter is set. */
  emptyState?: EmptyStateProps;
  /** Set if rows can load behind the screens. Until they have, the table does not say that there are none. */
  hasDeferredRows?: boolean;
  /** Precedes the URL parameters `search` and `sort`. Each further table of a page needs its own. */
  paramPrefix?: string;
  /** Lets the user choose among `columns`, and names the stored choice. */
  columnStorageKey?: string;
  /** Replaces the search of the cells' text, for rows that have an index. It must keep its identity. */
  searchRowIds?: RowIdSearch;
  /** Replaces the row count, where a row is not one of the things that the user counts. */
  formatCount?(matchingRows: readonly NoInfer<Row>[]): string;
  /** Makes rows selectable. */
  renderSelectionActions?(selectedIds: string[], clearSelection: () => void): ReactNode;
}

/** A table with search, sorting, selection, and totals, printing and export of the rows that match. */
export function DataTable<Row extends { id: string }>(props: DataTableProps<Row>) {
  const {
    label,
    rows,
    columns,
    initialSortOrder,
    filters,
    filterBar,
    emptyState,
    hasDeferredRows,
    paramPrefix = '',
    columnStorageKey,
    searchRowIds,
    formatCount,
    renderSelectionActions,
    listMemberRows,
    printSubtitle,
    printFooter,
    ...rowBehavior
  } = props;
  const { t } = useTranslation();
  const tableQuery = useTableQuery(`${paramPrefix}search`);
  const deferredQuery = useDeferredValue(tableQuery.query);
  const columnChoice = useColumnChoice(columns, columnStorageKey);
  const { visibleColumns } = columnChoice;
  const [chosenSortOrder, setSortOrder] = useSortParam(`${paramPrefix}sort`, visibleColumns);
  const sortOrder = chosenSortOrder ?? initialSortOrder ?? FIRST_COLUMN_ASCENDING;
  const { columnIndex, isDescending } = sortOrder;
  const sortColumn = visibleColumns[columnIndex];
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const clearSelection = () => setSelectedIds(new Set());
  const selection = useMemo(() => ({ selectedIds, onChange: setSelectedIds }), [selectedIds]);
  // A column can look up names in the view, so a changed name can change the order of unchanged rows.
  const sortedRows = useRecordSelector(
    useCallback(
      () => (sortColumn ? sortRows(rows, sortColumn, isDescending) : rows),
      [rows, sortColumn, isDescending],
    ),
  );
  // The best matches come first, until the user sorts by a column.
  const isRanked = !chosenSortOrder && deferredQuery.trim() !== '';
  const matchingRows = useRowSearch(sortedRows, columns, deferredQuery, isRanked, searchRowIds);
  // With nothing to search, print or export, only `filters` stays: it can load older rows.
  const isEmpty = rows.length === 0 && !!emptyState;
  const noMatchesState = {
    icon: SearchX,
    title: t('common.noMatches'),
    hint: t('console.table.noMatchesHint'),
  };

  const EmptyStateFrame = hasDeferredRows ? HistoryGate : Fragment;
  const toolbar = isEmpty ? (
    filters
  ) : (
    <>
      <TableSearchField {...tableQuery} />
      {filters}
      <Group gap="xs" ml="auto" wrap="nowrap">
        <Text role="status" c="dimmed" size="sm">
          {formatCount?.(matchingRows) ?? t('console.table.rowCount', { count: matchingRows.length })}
        </Text>
        {columnStorageKey && <ColumnMenu columns={columns} {...columnChoice} />}
        <PrintButton
          label={label}
          rows={matchingRows}
          columns={visibleColumns}
          query={deferredQuery}
          printSubtitle={printSubtitle}
          printFooter={printFooter}
        />
        <ExportButton label={label} rows={matchingRows} columns={columns} listMemberRows={listMemberRows} />
      </Group>
      {filterBar && (
        <Group gap="xs" w="100%">
          {filterBar}
        </Group>
      )}
    </>
  );

  return (
    <Paper withBorder flex="1 0 auto" display="flex" style={{ flexDirection: 'column', overflow: 'hidden' }}>
      {toolbar && (
        <Group gap="xs" p="sm" style={{ borderBottom: TOOLBAR_BORDER }}>
          {toolbar}
        </Group>
      )}
      <Flex pos="relative" flex={1} mih={{ base: 360, sm: 260 }}>
        {matchingRows.length === 0 ? (
          <EmptyStateFrame>
            <EmptyState {...(isEmpty ? emptyState : noMatchesState)} />
          </EmptyStateFrame>
        ) : (
          <VirtualTable
            label={label}
            rows={matchingRows}
            columns={visibleColumns}
            query={deferredQuery}
            sortOrder={isRanked ? NO_SORTED_COLUMN : sortOrder}
            onSort={setSortOrder}
            selection={renderSelectionActions && selection}
            {...rowBehavior}
          />
        )}
      </Flex>
      {selectedIds.size > 0 && (
        <Group gap="xs" p="sm" justify="flex-end" bg={colors.selected} style={{ borderTop: TOOLBAR_BORDER }}>
          <CloseButton size="lg" aria-label={t('console.table.clearSelection')} onClick={clearSelection} />
          <Text size="sm" fw={600} mr="auto">
            {t('console.table.selectedCount', { count: selectedIds.size })}
          </Text>
          {renderSelectionActions?.([...selectedIds], clearSelection)}
        </Group>
      )}
    </Paper>
  );
}
