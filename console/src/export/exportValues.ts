import type { CellValue, Column } from '@/console/src/tables/columns';
import { formatCents } from '@/lib/formatMoney';

/** Returns the cell's value with money in currency units and a timestamp as a `Date`. */
export function getExportValue<Row>({ type, getValue }: Column<Row>, row: Row): CellValue {
  const value = getValue(row);
  if (typeof value !== 'number') return value;
  if (type === 'timestamp') return new Date(value);
  return type === 'money' ? Number(formatCents(value)) : value;
}
