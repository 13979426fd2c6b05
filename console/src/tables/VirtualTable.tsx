import { Box, Group, Table, UnstyledButton, useMatches, VisuallyHidden } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { useVirtualizer } from '@tanstack/react-virtual';
import { sumBy } from 'es-toolkit';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';

import { DEFAULT_COLUMN_WIDTH, getColumnKey, isNumericColumn, type Column } from './columns';
import { DataRow, getRowHeight, type RowBehavior } from './DataRow';
import { RowCheckbox } from './RowCheckbox';
import { hasTotals, TotalsRow } from './TotalsRow';
import { useCellFormatter } from './useCellFormatter';

const CONTROL_COLUMN_WIDTH = 48;
/** Leaves part of the second column in view on a phone. */
const NARROW_FIRST_COLUMN_WIDTH = 160;

export interface SortOrder {
  /** An index into the visible columns. */
  columnIndex: number;
  isDescending: boolean;
}

export interface TableSelection {
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
}

interface VirtualTableProps<Row> extends RowBehavior<Row> {
  label: string;
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  query: string;
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
  selection?: TableSelection;
}

/** Renders only the rows in view, between two spacer rows. */
function VirtualTableContent<Row extends { id: string }>(props: VirtualTableProps<Row>) {
  const { label, rows, columns, query, sortOrder, onSort, selection, ...rowBehavior } = props;
  const { t } = useTranslation();
  const formatCell = useCellFormatter();
  const scrollRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- The console does not use the React Compiler.
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => getRowHeight(rowBehavior.isDense),
    overscan: 6,
  });
  useEffect(
    () => void scrollRef.current?.scrollTo({ top: 0 }),
    [query, sortOrder.columnIndex, sortOrder.isDescending],
  );
  const virtualRows = virtualizer.getVirtualItems();
  const isNarrow = useMatches({ base: true, xs: false }, { getInitialValueInEffect: false });
  const getWidth = (column: Column<Row>) =>
    Math.min(
      column.width ?? DEFAULT_COLUMN_WIDTH,
      isNarrow && column === columns[0] ? NARROW_FIRST_COLUMN_WIDTH : Infinity,
    );
  const totalWidth = sumBy(columns, getWidth);
  const isAllSelected = !!selection && rows.every((row) => selection.selectedIds.has(row.id));
  const SortIcon = sortOrder.isDescending ? ArrowDown : ArrowUp;

  const selectRows = useCallbackRef((changedRows: readonly Row[], isSelected: boolean) => {
    const selectedIds = new Set(selection?.selectedIds);
    for (const { id } of changedRows) selectedIds[isSelected ? 'add' : 'delete'](id);
    selection?.onChange(selectedIds);
  });

  return (
    <Box
      ref={scrollRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      pos="absolute"
      inset={0}
      className="table-viewport"
    >
      <Table
        className="data-table"
        aria-label={label}
        aria-rowcount={rows.length + (hasTotals(columns) ? 2 : 1)}
        layout="fixed"
        stickyHeader
        data-dense={rowBehavior.isDense}
        horizontalSpacing="sm"
        borderColor={colors.border}
        miw={
          totalWidth + CONTROL_COLUMN_WIDTH * [selection, rowBehavior.listRowActions].filter(Boolean).length
        }
      >
        <Table.Thead>
          <Table.Tr aria-rowindex={1}>
            {selection && (
              <Table.Th w={CONTROL_COLUMN_WIDTH}>
                <RowCheckbox
                  label={t('console.table.selectAll')}
                  isChecked={isAllSelected}
                  onToggle={() => selectRows(rows, !isAllSelected)}
                />
              </Table.Th>
            )}
            {columns.map((column, columnIndex) => {
              const isSorted = sortOrder.columnIndex === columnIndex;
              const direction = sortOrder.isDescending ? 'descending' : 'ascending';
              return (
                <Table.Th
                  key={getColumnKey(column)}
                  w={`${(100 * getWidth(column)) / totalWidth}%`}
                  aria-sort={isSorted ? direction : undefined}
                >
                  <UnstyledButton
                    className="section-label"
                    w="100%"
                    h={40}
                    onClick={() => onSort({ columnIndex, isDescending: isSorted && !sortOrder.isDescending })}
                  >
                    <Group
                      component="span"
                      gap={4}
                      wrap="nowrap"
                      justify={isNumericColumn(column) ? 'flex-end' : undefined}
                    >
                      {column.header}
                      {isSorted && <SortIcon size={14} />}
                    </Group>
                  </UnstyledButton>
                </Table.Th>
              );
            })}
            {rowBehavior.listRowActions && (
              <Table.Th w={CONTROL_COLUMN_WIDTH}>
                <VisuallyHidden>{t('console.table.actions')}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          <tr aria-hidden style={{ height: virtualRows[0]?.start ?? 0 }} />
          {virtualRows.map(({ index }) => {
            const row = rows[index];
            if (!row) return null;
            return (
              <DataRow
                key={row.id}
                ref={virtualizer.measureElement}
                row={row}
                rowIndex={index}
                columns={columns}
                formatCell={formatCell}
                isSelected={!!selection?.selectedIds.has(row.id)}
                onSelectRows={selection && selectRows}
                {...rowBehavior}
              />
            );
          })}
          <tr aria-hidden style={{ height: virtualizer.getTotalSize() - (virtualRows.at(-1)?.end ?? 0) }} />
        </Table.Tbody>
        {hasTotals(columns) && (
          <tfoot>
            <TotalsRow
              rows={rows}
              columns={columns}
              hasSelectionCell={!!selection}
              hasActionsCell={!!rowBehavior.listRowActions}
            />
          </tfoot>
        )}
      </Table>
    </Box>
  );
}

/** Memoised, so that a keystroke in the search field does not render the rows before their deferred search. */
export const VirtualTable = memo(VirtualTableContent) as typeof VirtualTableContent;
