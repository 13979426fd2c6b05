import { Button, CloseButton, Divider, Flex, Group, Paper, Text, TextInput } from '@mantine/core';
import { Download, Search, SearchX } from 'lucide-react';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { EmptyState, type EmptyStateProps } from '@/console/src/components/EmptyState';
import { downloadFile } from '@/console/src/export/downloadFile';
import { formatTableCsv } from '@/console/src/export/formatCsv';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { useRecordSelector } from '@/hooks/data/useRecords';

import type { Column } from './columns';
import type { RowBehavior } from './DataRow';
import { PrintButton } from './PrintButton';
import type { PrintOptions } from './PrintLayout';
import { sortRows } from './sortRows';
import { useRowSearch } from './useRowSearch';
import { VirtualTable, type SortOrder } from './VirtualTable';

import './tables.css';

const NO_SORTED_COLUMN: SortOrder = { columnIndex: -1, isDescending: false };
const FIRST_COLUMN_ASCENDING: SortOrder = { columnIndex: 0, isDescending: false };
export const FIRST_COLUMN_DESCENDING: SortOrder = { columnIndex: 0, isDescending: true };

interface DataTableProps<Row> extends RowBehavior<NoInfer<Row>>, PrintOptions {
  /** The table's accessible name and the name of its CSV file. */
  label: string;
  /** `rows` and `columns` must keep their identity between renders: a change sorts and indexes again. */
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  initialSortOrder?: SortOrder;
  filters?: ReactNode;
  /** Shown when there are no rows and no search. Omit it while a filter is set. */
  emptyState?: EmptyStateProps;
  /** Makes rows selectable. */
  renderSelectionActions?(selectedIds: string[]): ReactNode;
}

/** A table with search, sorting, selection, and totals, printing and export of the rows that match. */
export function DataTable<Row extends { id: string }>(props: DataTableProps<Row>) {
  const {
    label,
    rows,
    columns,
    initialSortOrder,
    filters,
    emptyState,
    renderSelectionActions,
    printSubtitle,
    printFooter,
    ...rowBehavior
  } = props;
  const { t } = useTranslation();
  const [linkedQuery] = useSearchParam('search');
  // What the user types replaces the query of a link, until another link is followed.
  const [typedQuery, setTypedQuery] = useState<{ text: string; linkedQuery: string | null }>();
  const query = typedQuery?.linkedQuery === linkedQuery ? typedQuery.text : (linkedQuery ?? '');
  const setQuery = (text: string) => setTypedQuery({ text, linkedQuery });
  const [chosenSortOrder, setSortOrder] = useState<SortOrder>();
  const sortOrder = chosenSortOrder ?? initialSortOrder ?? FIRST_COLUMN_ASCENDING;
  const { columnIndex, isDescending } = sortOrder;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const deferredQuery = useDeferredValue(query);
  const visibleColumns = useMemo(() => columns.filter((column) => !column.isHidden), [columns]);
  // A column can look up names in the view, so a changed name can change the order of unchanged rows.
  const sortedRows = useRecordSelector(
    useCallback(() => {
      const sortColumn = visibleColumns[columnIndex];
      return sortColumn ? sortRows(rows, sortColumn, isDescending) : rows;
    }, [rows, visibleColumns, columnIndex, isDescending]),
  );
  // The best matches come first, until the user sorts by a column.
  const isRanked = !chosenSortOrder && deferredQuery.trim() !== '';
  const matchingRows = useRowSearch(sortedRows, columns, deferredQuery, isRanked);
  const noMatchesState = {
    icon: SearchX,
    title: t('common.noMatches'),
    hint: t('console.table.noMatchesHint'),
  };

  return (
    <Paper withBorder flex="1 0 auto" display="flex" style={{ flexDirection: 'column', overflow: 'hidden' }}>
      <Group gap="xs" p="sm">
        <TextInput
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          leftSection={<Search size={16} />}
          rightSection={
            query && <CloseButton aria-label={t('common.clearSearch')} onClick={() => setQuery('')} />
          }
          value={query}
          onChange={(event) => setQuery(event.currentTarget.value)}
          flex="1 1 180px"
          maw={{ sm: 280 }}
        />
        {filters}
        <Group gap="sm" ml="auto">
          <Text role="status" c="dimmed" size="sm">
            {t('console.table.rowCount', { count: matchingRows.length })}
          </Text>
          <PrintButton
            label={label}
            rows={matchingRows}
            columns={visibleColumns}
            query={deferredQuery}
            printSubtitle={printSubtitle}
            printFooter={printFooter}
          />
          <Button
            variant="default"
            leftSection={<Download size={16} />}
            disabled={matchingRows.length === 0}
            onClick={() => downloadFile(label, 'csv', formatTableCsv(columns, matchingRows))}
          >
            {t('console.table.exportCsv')}
          </Button>
        </Group>
      </Group>
      <Divider color={colors.border} />
      <Flex pos="relative" flex={1} mih={360}>
        {matchingRows.length === 0 ? (
          <EmptyState {...(rows.length === 0 && emptyState ? emptyState : noMatchesState)} />
        ) : (
          <VirtualTable
            label={label}
            rows={matchingRows}
            columns={visibleColumns}
            query={deferredQuery}
            sortOrder={isRanked ? NO_SORTED_COLUMN : sortOrder}
            onSort={setSortOrder}
            selection={renderSelectionActions && { selectedIds, onChange: setSelectedIds }}
            {...rowBehavior}
          />
        )}
      </Flex>
      {selectedIds.size > 0 && (
        <Group gap="xs" p="sm" bg={colors.selected} style={{ borderTop: `1px solid ${colors.border}` }}>
          <Text size="sm" fw={600} mr="auto">
            {t('console.table.selectedCount', { count: selectedIds.size })}
          </Text>
          <Button variant="default" onClick={() => setSelectedIds(new Set())}>
            {t('console.common.clear')}
          </Button>
          {renderSelectionActions?.([...selectedIds])}
        </Group>
      )}
    </Paper>
  );
}
