import { SegmentedControl } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { groupToolRows, listRowTools, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import { defineToolLocationColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { HOUR_MS } from '@/domain/time';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { IDLE_DAY_COUNTS, listIdleTools } from '@/domain/valuation/idleTools';
import { countUnpricedTools } from '@/domain/valuation/toolValues';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

import { PendingReport } from './PendingReport';
import { ReportTable } from './ReportTable';
import { UnpricedNotice } from './UnpricedNotice';
import { defineValueColumns } from './valueColumns';

const LARGEST_VALUE_FIRST = { columnIndex: 5, isDescending: true };

const createColumns: ColumnFactory<ToolTableRow> = (t, view) => {
  const { name, assetNo, category, since, quantity, value } = defineValueColumns(t, view);
  return [
    name,
    assetNo,
    defineToolLocationColumn(view, t('rentals.location'), (row) => row, { width: 200 }),
    { ...since, type: 'timestamp', getValue: (row) => Math.max(...listRowTools(row).map(getMovedAt)) },
    quantity,
    value,
    { ...category, isHidden: true },
  ];
};

export function IdleReport() {
  const { t } = useTranslation();
  // Sorting every row again each minute would interrupt the reader.
  const hourStart = Math.floor(useCurrentMinute() / HOUR_MS) * HOUR_MS;
  const historyLoad = useHistoryLoad();
  const [dayParam, setDayParam] = useSearchParam('days');
  const dayCount = IDLE_DAY_COUNTS.find((count) => String(count) === dayParam) ?? IDLE_DAY_COUNTS[0];
  const { rows, unpricedCount } = useRecordSelector(
    useCallback(
      (view) => {
        const tools = listIdleTools(view, dayCount, hourStart);
        return { rows: groupToolRows(view, tools), unpricedCount: countUnpricedTools(view, tools) };
      },
      [dayCount, hourStart],
    ),
  );
  if (!historyLoad.isComplete) return <PendingReport loads={[historyLoad]} />;
  const unpricedNotice = <UnpricedNotice toolCount={unpricedCount} />;
  return (
    <>
      <SegmentedControl
        aria-label={t('console.reports.idle.title')}
        data={IDLE_DAY_COUNTS.map((days) => ({
          value: String(days),
          label: t('console.reports.idle.days', { days }),
        }))}
        value={String(dayCount)}
        onChange={setDayParam}
        w="fit-content"
      />
      {unpricedNotice}
      <ReportTable
        name="idle"
        subject={t('console.reports.idle.days', { days: dayCount })}
        rows={rows}
        createColumns={createColumns}
        initialSortOrder={LARGEST_VALUE_FIRST}
        printFooter={unpricedNotice}
      />
    </>
  );
}
