import { Checkbox, Table, UnstyledButton } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordSelector } from '@/hooks/data/useRecords';

import { getColumnKey, isNumericColumn, type Column } from './columns';
import { RowMenu, type RowAction } from './RowMenu';
import { useCellFormatter } from './useCellFormatter';

const ROW_HEIGHT = 52;
const DENSE_ROW_HEIGHT = 41;

export interface RowBehavior<Row> {
  isDense?: boolean;
  /** Names the row's controls for a screen reader. The default is the first cell's text. */
  getRowName?(row: Row): string;
  /** Makes the first cell a button. */
  onOpenRow?(row: Row): void;
  listRowActions?(row: Row): (RowAction | false)[];
}

interface DataRowProps<Row> extends RowBehavior<Row> {
  ref: Ref<HTMLTableRowElement>;
  row: Row;
  rowIndex: number;
  columns: readonly Column<Row>[];
  selection?: { isSelected: boolean; onToggle(): void };
}

export function getRowHeight(isDense = false): number {
  return isDense ? DENSE_ROW_HEIGHT : ROW_HEIGHT;
}

export function DataRow<Row>({
  ref,
  row,
  rowIndex,
  columns,
  selection,
  isDense,
  getRowName,
  onOpenRow,
  listRowActions,
}: DataRowProps<Row>) {
  const { t } = useTranslation();
  const formatCell = useCellFormatter();
  // A column can read other records, which change without `row`.
  const texts = useRecordSelector(() => columns.map(({ getValue, type }) => formatCell(getValue(row), type)));
  const rowName = getRowName?.(row) ?? texts[0] ?? '';
  return (
    <Table.Tr
      ref={ref}
      data-index={rowIndex}
      h={getRowHeight(isDense)}
      aria-rowindex={rowIndex + 2}
      data-selected={selection?.isSelected || undefined}
    >
      {selection && (
        <Table.Td>
          <Checkbox
            aria-label={t('console.table.selectRow', { name: rowName })}
            checked={selection.isSelected}
            onChange={selection.onToggle}
          />
        </Table.Td>
      )}
      {columns.map((column, columnIndex) => {
        const { renderCell, isWrapped } = column;
        const text = texts[columnIndex];
        return (
          <Table.Td
            key={getColumnKey(column)}
            title={text}
            data-wrapped={isWrapped}
            ta={isNumericColumn(column) ? 'right' : undefined}
            fw={columnIndex === 0 ? 600 : undefined}
          >
            {columnIndex === 0 && onOpenRow ? (
              <UnstyledButton className="row-button" onClick={() => onOpenRow(row)}>
                {text}
              </UnstyledButton>
            ) : (
              (renderCell?.(row) ?? text)
            )}
          </Table.Td>
        );
      })}
      {listRowActions && (
        <Table.Td px={4}>
          <RowMenu rowName={rowName} actions={compact(listRowActions(row))} />
        </Table.Td>
      )}
    </Table.Tr>
  );
}
