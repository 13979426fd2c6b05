import { Checkbox, Table, UnstyledButton } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { isNumericColumn, type Column } from './columns';
import { RowMenu, type RowAction } from './RowMenu';
import { useCellFormatter } from './useCellFormatter';

export const ROW_HEIGHT = 52;

export interface RowBehavior<Row> {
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

export function DataRow<Row>({
  ref,
  row,
  rowIndex,
  columns,
  selection,
  onOpenRow,
  listRowActions,
}: DataRowProps<Row>) {
  const { t } = useTranslation();
  const formatCell = useCellFormatter();
  const rowName = formatCell(columns[0]?.getValue(row), columns[0]?.type);
  return (
    <Table.Tr
      ref={ref}
      data-index={rowIndex}
      h={ROW_HEIGHT}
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
        const { header, type, getValue, renderCell, isWrapped } = column;
        const text = formatCell(getValue(row), type);
        return (
          <Table.Td
            key={header}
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
