import { rem } from '@mantine/core';
import { compact } from 'es-toolkit';
import { memo, type MouseEvent, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordSelector } from '@/hooks/data/useRecords';

import type { Column } from './columns';
import { RowCells } from './RowCells';
import { RowCheckbox } from './RowCheckbox';
import { LazyRowMenu, RowMenu, type RowAction } from './RowMenu';
import type { CellFormatter } from './useCellFormatter';

const ROW_HEIGHT = 52;
const DENSE_ROW_HEIGHT = 41;

export interface RowBehavior<Row> {
  isDense?: boolean;
  /** Names the row's controls for a screen reader. The default is the first cell's text. */
  getRowName?(row: Row): string;
  /** Makes the first cell a button, which a click elsewhere in the row also presses. */
  onOpenRow?(row: Row): void;
  listRowActions?(row: Row): (RowAction | false)[];
  /** Defers `listRowActions` until a row's menu opens. */
  hasActionsInEveryRow?: boolean;
}

interface DataRowProps<Row> extends RowBehavior<Row> {
  ref: Ref<HTMLTableRowElement>;
  row: Row;
  rowIndex: number;
  columns: readonly Column<Row>[];
  formatCell: CellFormatter;
  isSelected: boolean;
  /** Gives the row a checkbox. */
  onSelectRows?(rows: readonly Row[], isSelected: boolean): void;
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

function DataRowContent<Row>({
  ref,
  row,
  rowIndex,
  columns,
  formatCell,
  isSelected,
  onSelectRows,
  isDense,
  getRowName,
  onOpenRow,
  listRowActions,
  hasActionsInEveryRow,
}: DataRowProps<Row>) {
  const { t } = useTranslation();
  // A column can read other records, which change without `row`.
  const texts = useRecordSelector(() => columns.map(({ getValue, type }) => formatCell(getValue(row), type)));
  const rowName = getRowName?.(row) ?? texts[0] ?? '';
  return (
    <tr
      ref={ref}
      data-index={rowIndex}
      style={{ height: rem(getRowHeight(isDense)) }}
      aria-rowindex={rowIndex + 2}
      data-selected={isSelected || undefined}
      onClick={forwardRowClick}
    >
      {onSelectRows && (
        <td data-control-cell="selection">
          <RowCheckbox
            label={t('console.table.selectRow', { name: rowName })}
            isChecked={isSelected}
            onToggle={() => onSelectRows([row], !isSelected)}
          />
        </td>
      )}
      <RowCells row={row} columns={columns} texts={texts} onOpenRow={onOpenRow} />
      {listRowActions && (
        <td data-control-cell="actions">
          {hasActionsInEveryRow ? (
            <LazyRowMenu rowName={rowName} listActions={() => compact(listRowActions(row))} />
          ) : (
            <RowMenu rowName={rowName} actions={compact(listRowActions(row))} />
          )}
        </td>
      )}
    </tr>
  );
}

/**
 * Memoised, so that scrolling renders only the rows that come into view. Rows and their common cells use plain
 * elements, because a Mantine component computes its styles on every render.
 */
export const DataRow = memo(DataRowContent) as typeof DataRowContent;
