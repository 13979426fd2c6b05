import { Box, Group, SegmentedControl, Text } from '@mantine/core';
import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchParam, useSearchParamWriter } from '@/console/src/hooks/useSearchParam';
import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { LOSS_GROUPINGS, sumLosses } from '@/domain/valuation/lossTotals';
import { useCompany, useRecordSelector } from '@/hooks/data/useRecords';

import { DateRangeControl } from './DateRangeControl';
import { LOSS_COLUMN_FACTORIES } from './lossColumns';
import { PendingReport } from './PendingReport';
import { ReportTable } from './ReportTable';
import { UnpricedNotice } from './UnpricedNotice';
import { useDateRange } from './useDateRange';
import { useLossIncidents } from './useLossIncidents';

const LARGEST_LOSS_FIRST = { columnIndex: 6, isDescending: true };

export function LossesReport() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { range, setRange } = useDateRange('last90Days');
  const [groupingParam] = useSearchParam('by');
  const writeParams = useSearchParamWriter();
  const grouping = LOSS_GROUPINGS.find((name) => name === groupingParam) ?? 'incident';
  const { incidents, loads } = useLossIncidents(range);
  const rows = useRecordSelector(
    useCallback(
      (view) => incidents && sumLosses(includeRemovedRecords(view), incidents, grouping, timeZone),
      [grouping, incidents, timeZone],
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
        <PendingReport loads={loads} />
      )}
      {rulesText}
    </>
  );
}
