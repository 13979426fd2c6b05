import { Checkbox, Table, UnstyledButton } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '@/lib/formatTime';

import type { CellValue, Column } from './columns';
import { RowMenu, type RowAction } from './RowMenu';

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

function formatCellValue(t: TFunction, value: CellValue = null): string {
  if (value instanceof Date) return formatDateTime(t, value.getTime());
  return typeof value === 'number' ? t('console.common.number', { value }) : (value ?? '');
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
  const rowName = formatCellValue(t, columns[0]?.getValue(row));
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
      {columns.map(({ header, getValue, renderCell, isNumeric, isWrapped }, columnIndex) => {
        const text = formatCellValue(t, getValue(row));
        return (
          <Table.Td
            key={header}
            title={text}
            data-wrapped={isWrapped}
            ta={isNumeric ? 'right' : undefined}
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
