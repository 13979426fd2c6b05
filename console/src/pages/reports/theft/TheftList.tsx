import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import { PendingReport } from '@/console/src/pages/reports/PendingReport';
import { REPORT_ICONS } from '@/console/src/pages/reports/reportNames';
import { ReportTable } from '@/console/src/pages/reports/ReportTable';
import { MONEY_TOTAL, NUMBER_TOTAL } from '@/console/src/pages/reports/valueColumns';
import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { countUnpricedTools, sumToolValueCents } from '@/domain/valuation/toolValues';

import { THEFT_LIST_PATH, type TheftRow } from './theftRows';
import { useTheftRows } from './useTheftRows';

const COUNT_COLUMN = { ...NUMBER_TOTAL, width: 120 };

const createColumns: ColumnFactory<TheftRow> = (t, view) => [
  { header: t('fieldNames.theftDate'), getValue: (row) => row.theftDate, type: 'calendarDate' },
  {
    header: t('console.reports.theft.place'),
    getValue: (row) => row.placeName,
    getLinkTarget: (row) => ({ collection: 'places', id: row.placeId }),
    width: 160,
    isWrapped: true,
  },
  { header: t('fieldNames.caseNumber'), getValue: (row) => row.caseNumber, width: 150 },
  {
    ...COUNT_COLUMN,
    header: t('console.reports.theft.stolenCount'),
    getValue: (row) => row.stolenTools.length,
  },
  {
    ...COUNT_COLUMN,
    header: t('console.reports.theft.recoveredCount'),
    getValue: (row) => row.recoveredTools.length,
  },
  {
    ...COUNT_COLUMN,
    header: t('console.reports.value.unpriced'),
    getValue: (row) => countUnpricedTools(view, row.stolenTools),
  },
  {
    ...MONEY_TOTAL,
    header: t('console.reports.toolValue'),
    getValue: (row) => sumToolValueCents(view, row.stolenTools),
  },
];

export function ReportTheftButton() {
  const { t } = useTranslation();
  return (
    <Button component={Link} to={`${THEFT_LIST_PATH}/new`} leftSection={<REPORT_ICONS.theft size={16} />}>
      {t('console.reports.theft.create')}
    </Button>
  );
}

export function TheftList() {
  const navigate = useNavigate();
  const { rows, load } = useTheftRows();
  return rows ? (
    <ReportTable
      name="theft"
      rows={rows}
      createColumns={createColumns}
      initialSortOrder={FIRST_COLUMN_DESCENDING}
      onOpenRow={({ id }) => navigate(`${THEFT_LIST_PATH}/${id}`)}
    />
  ) : (
    <PendingReport loads={[load]} />
  );
}
