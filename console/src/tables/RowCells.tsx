import { memo, type ReactNode } from 'react';

import { RecordLink } from '@/console/src/components/RecordLink';

import { getColumnKey, isNumericColumn, type Column } from './columns';

interface RowCellsProps<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  /** The formatted value of each of `columns`. */
  texts: readonly string[];
  onOpenRow?(row: Row): void;
}

function RowCellsContent<Row>({ row, columns, texts, onOpenRow }: RowCellsProps<Row>): ReactNode {
  return columns.map((column, columnIndex) => {
    const { renderCell, getLinkTarget, isWrapped } = column;
    const isFirst = columnIndex === 0;
    const text = texts[columnIndex];
    const content = renderCell?.(row) ?? text;
    const link = getLinkTarget && text && (
      <RecordLink {...getLinkTarget(row)} className={isFirst ? 'row-button' : undefined}>
        {content}
      </RecordLink>
    );
    return (
      <td
        key={getColumnKey(column)}
        title={text}
        data-primary={isFirst || undefined}
        data-wrapped={isFirst || isWrapped}
        data-numeric={isNumericColumn(column) || undefined}
      >
        {isFirst && onOpenRow ? (
          <button type="button" className="row-button mantine-focus-auto" onClick={() => onOpenRow(row)}>
            {text}
          </button>
        ) : (
          link || content
        )}
      </td>
    );
  });
}

/** Memoised, so that a change of the row's selection or actions does not render its cells. */
export const RowCells = memo(RowCellsContent) as typeof RowCellsContent;
