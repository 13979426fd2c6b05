import { isEqual } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import { isInDateRange } from '@/domain/dateRange';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordTypes, Timestamp } from '@/domain/records/types';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { toZonedDate } from '@/domain/timeZones';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';

import { DateRangeControl } from './DateRangeControl';
import type { RangeCollection } from './fetchDateRange';
import { PendingReport } from './PendingReport';
import { ReportTable, type ReportTableProps } from './ReportTable';
import { ALL_DATES, useDateRange } from './useDateRange';
import { useRangeRecords } from './useRangeRecords';

type FetchedReportProps<C extends RangeCollection, Row extends { id: string }> = Omit<
  ReportTableProps<Row>,
  'rows'
> & {
  collection: C;
  /** Must keep its identity. `source` also finds removed records by ID. */
  listRows(records: RecordTypes[C][], source: RecordSource): Row[];
};

/** A report on the records of the chosen dates, which it reads from the server. */
export function FetchedRangeReport<C extends RangeCollection, Row extends { id: string }>({
  collection,
  listRows,
  ...tableProps
}: FetchedReportProps<C, Row>) {
  const { range, setRange } = useDateRange('last90Days');
  const { records, ...load } = useRangeRecords(collection, range);
  const rows = useRecordSelector(
    useCallback((view) => records && listRows(records, includeRemovedRecords(view)), [listRows, records]),
  );
  return (
    <>
      <DateRangeControl range={range} setRange={setRange} />
      {rows ? <ReportTable {...tableProps} rows={rows} range={range} /> : <PendingReport loads={[load]} />}
    </>
  );
}

type FilteredReportProps<Row extends { id: string }> = ReportTableProps<Row> & {
  /** Must keep its identity. */
  getTime(row: Row): Timestamp;
  /** Names what `getTime` returns. */
  rangeLabel?: string;
};

/** A report on `rows`, which the user can narrow to a range of dates. */
export function FilteredRangeReport<Row extends { id: string }>({
  rows,
  getTime,
  rangeLabel,
  ...tableProps
}: FilteredReportProps<Row>) {
  const { timeZone } = useCompany();
  const { range, setRange } = useDateRange('all');
  const matchingRows = useMemo(
    () =>
      isEqual(range, ALL_DATES)
        ? rows
        : rows.filter((row) => isInDateRange(toZonedDate(getTime(row), timeZone), range)),
    [getTime, range, rows, timeZone],
  );
  return (
    <>
      <DateRangeControl range={range} setRange={setRange} label={rangeLabel} />
      <ReportTable
        {...tableProps}
        rows={matchingRows}
        range={range}
        {...(rows.length > 0 && { emptyState: undefined })}
      />
    </>
  );
}
