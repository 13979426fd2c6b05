import { Box, Group, SegmentedControl, Text } from '@mantine/core';
import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchParam, useSearchParamWriter } from '@/console/src/hooks/useSearchParam';
import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { isInDateRange } from '@/domain/dateRange';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { toZonedDate } from '@/domain/timeZones';
import { listLossIncidents } from '@/domain/valuation/lossIncidents';
import { LOSS_GROUPINGS, sumLosses } from '@/domain/valuation/lossTotals';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';

import { DateRangeControl } from './DateRangeControl';
import { LOSS_COLUMN_FACTORIES } from './lossColumns';
import { PendingReport } from './PendingReport';
import { ReportTable } from './ReportTable';
import { UnpricedNotice } from './UnpricedNotice';
import { useDateRange } from './useDateRange';
import { useConditionEvents } from './useServerRecords';

const LARGEST_LOSS_FIRST = { columnIndex: 6, isDescending: true };

export function LossesReport() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { range, setRange } = useDateRange('last90Days');
  const [groupingParam] = useSearchParam('by');
  const writeParams = useSearchParamWriter();
  const grouping = LOSS_GROUPINGS.find((name) => name === groupingParam) ?? 'incident';
  const { records: events, ...load } = useConditionEvents();
  const rows = useRecordSelector(
    useCallback(
      (view) => {
        if (!events) return null;
        const source = includeRemovedRecords(view);
        const incidents = listLossIncidents(source, events).filter((incident) =>
          isInDateRange(toZonedDate(incident.occurredAt, timeZone), range),
        );
        return sumLosses(source, incidents, grouping, timeZone);
      },
      [events, grouping, range, timeZone],
    ),
  );
  const unpricedNotice = <UnpricedNotice toolCount={sumBy(rows ?? [], (row) => row.unpricedCount)} />;
  const rulesText = (
    <Text size="xs" c="dimmed">
      {t('console.reports.losses.rules')}
    </Text>
  );
  return (
    <>
      <Group align="flex-end">
        <Box flex="1 1 35rem">
          <DateRangeControl range={range} setRange={setRange} />
        </Box>
        <SegmentedControl
          aria-label={t('console.reports.losses.title')}
          data={LOSS_GROUPINGS.map((value) => ({
            value,
            label: t(`console.reports.losses.groupings.${value}`),
          }))}
          value={grouping}
          onChange={(by) => writeParams({ by, sort: null, search: null })}
        />
      </Group>
      {unpricedNotice}
      {rows ? (
        <ReportTable
          key={grouping}
          name="losses"
          subject={t(`console.reports.losses.groupings.${grouping}`)}
          range={range}
          rows={rows}
          createColumns={LOSS_COLUMN_FACTORIES[grouping]}
          columnStorageKey={grouping === 'incident' ? 'losses' : undefined}
          initialSortOrder={
            ['person', 'job'].includes(grouping) ? LARGEST_LOSS_FIRST : FIRST_COLUMN_DESCENDING
          }
          printFooter={
            <>
              {unpricedNotice}
              {rulesText}
            </>
          }
        />
      ) : (
        <PendingReport loads={[load]} />
      )}
      {rulesText}
    </>
  );
}
