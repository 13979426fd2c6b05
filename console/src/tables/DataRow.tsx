import { Checkbox, Table, UnstyledButton } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { MouseEvent, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLink } from '@/console/src/components/RecordLink';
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
  /** Makes the first cell a button, which a click elsewhere in the row also presses. */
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

/** Forwards a click to the first cell's control, unless it hit another control or ended a selection of text. */
function forwardRowClick({ currentTarget, target }: MouseEvent<HTMLElement>): void {
  // React also bubbles the events of the row's menu, which is in a portal.
  const isInRow = target instanceof Element && currentTarget.contains(target);
  if (!isInRow || target.closest('a, button, [data-control-cell]') || getSelection()?.type === 'Range')
    return;
  currentTarget.querySelector<HTMLElement>('.row-button')?.click();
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
      onClick={forwardRowClick}
    >
      {selection && (
        <Table.Td data-control-cell>
          <Checkbox
            aria-label={t('console.table.selectRow', { name: rowName })}
            checked={selection.isSelected}
            onChange={selection.onToggle}
          />
        </Table.Td>
      )}
      {columns.map((column, columnIndex) => {
        const { renderCell, getLinkTarget, isWrapped } = column;
        const text = texts[columnIndex];
        const content = renderCell?.(row) ?? text;
        const link = getLinkTarget && text && (
          <RecordLink {...getLinkTarget(row)} className={columnIndex === 0 ? 'row-button' : undefined}>
            {content}
          </RecordLink>
        );
        return (
          <Table.Td
            key={getColumnKey(column)}
            title={text}
            data-wrapped={columnIndex === 0 || isWrapped}
            ta={isNumericColumn(column) ? 'right' : undefined}
            fw={columnIndex === 0 ? 600 : undefined}
          >
            {columnIndex === 0 && onOpenRow ? (
              <UnstyledButton className="row-button" onClick={() => onOpenRow(row)}>
                {text}
              </UnstyledButton>
            ) : (
              link || content
            )}
          </Table.Td>
        );
      })}
      {listRowActions && (
        <Table.Td px={4} data-control-cell>
          <RowMenu rowName={rowName} actions={compact(listRowActions(row))} />
        </Table.Td>
      )}
    </Table.Tr>
  );
}
