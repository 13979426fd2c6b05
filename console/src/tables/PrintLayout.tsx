import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/data/useRecords';

import { getColumnKey, isNumericColumn, type Column } from './columns';
import { hasTotals, TotalsRow } from './TotalsRow';
import { useCellFormatter } from './useCellFormatter';

/** About 150 pages. */
const MAX_PRINTED_ROW_COUNT = 5000;

export interface PrintOptions {
  /** Printed under the title, for what the filters select, such as a date range. */
  printSubtitle?: string;
  /** Printed after the table, such as a line to sign. */
  printFooter?: ReactNode;
}

export interface PrintLayoutProps<Row> extends PrintOptions {
  label: string;
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  query: string;
}

export function PrintLayout<Row extends { id: string }>(props: PrintLayoutProps<Row>) {
  const { label, rows, columns, query, printSubtitle, printFooter } = props;
  const { t } = useTranslation();
  const company = useCompany();
  const formatCell = useCellFormatter({ isAbsolute: true });
  const [printDate] = useState(() => new Date());
  return (
    <div className="print-layout">
      <h1>{label}</h1>
      <p>
        {compact([printSubtitle, query.trim() && t('console.table.printedQuery', { query })]).join(' · ')}
      </p>
      <p>
        {[company.name, formatCell(printDate), t('console.table.rowCount', { count: rows.length })].join(
          ' · ',
        )}
      </p>
      {rows.length > MAX_PRINTED_ROW_COUNT && (
        <strong>{t('console.table.printLimit', { limit: MAX_PRINTED_ROW_COUNT })}</strong>
      )}
      <table>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={getColumnKey(column)} data-numeric={isNumericColumn(column) || undefined}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, MAX_PRINTED_ROW_COUNT).map((row) => (
            <tr key={row.id}>
              {columns.map((column) => (
                <td
                  key={getColumnKey(column)}
                  data-type={column.type}
                  data-numeric={isNumericColumn(column) || undefined}
                >
                  {formatCell(column.getValue(row), column.type)}
                </td>
              ))}
            </tr>
          ))}
          {/* A browser repeats `tfoot` on every page, where it would read as that page's total. */}
          {hasTotals(columns) && <TotalsRow rows={rows} columns={columns} />}
        </tbody>
      </table>
      {printFooter}
    </div>
  );
}
