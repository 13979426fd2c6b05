import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordSelector } from '@/hooks/data/useRecords';

import type { Column } from './columns';
import { useCellFormatter } from './useCellFormatter';

interface TotalsRowProps<Row> {
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  hasSelectionCell?: boolean;
  hasActionsCell?: boolean;
}

export function hasTotals<Row>(columns: readonly Column<Row>[]): boolean {
  return columns.some((column) => column.hasTotal);
}

export function TotalsRow<Row>({ rows, columns, hasSelectionCell, hasActionsCell }: TotalsRowProps<Row>) {
  const { t } = useTranslation();
  const formatCell = useCellFormatter();
  // Costs and prices load behind the screens, and a partial sum would look like a result.
  const { isComplete } = useHistoryLoad();
  const totals = useRecordSelector(
    useCallback(
      () =>
        columns.map(({ hasTotal, getValue }) =>
          hasTotal ? sumBy(rows, (row) => Number(getValue(row))) : null,
        ),
      [columns, rows],
    ),
  );
  return (
    <tr className="totals-row" aria-rowindex={rows.length + 2}>
      {hasSelectionCell && <td />}
      {columns.map(({ type, hasTotal }, columnIndex) =>
        columnIndex === 0 && !hasTotal ? (
          <th key={columnIndex} scope="row">
            {t('console.table.total')}
          </th>
        ) : (
          <td key={columnIndex} data-numeric>
            {hasTotal && type === 'money' && !isComplete ? '…' : formatCell(totals[columnIndex], type)}
          </td>
        ),
      )}
      {hasActionsCell && <td />}
    </tr>
  );
}
