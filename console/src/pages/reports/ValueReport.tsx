import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';

import { PendingReport } from './PendingReport';
import { ReportTable } from './ReportTable';
import { UnpricedNotice } from './UnpricedNotice';
import { usePlaceValues, type PlaceValueRow } from './usePlaceValues';
import { MONEY_TOTAL, NUMBER_TOTAL } from './valueColumns';

const LARGEST_TOTAL_FIRST = { columnIndex: 5, isDescending: true };

const createColumns: ColumnFactory<PlaceValueRow> = (t) => [
  {
    header: t('console.fields.placeName'),
    getValue: (row) => row.name,
    getLinkTarget: ({ id }) => ({ collection: 'places', id }),
    width: 210,
    isWrapped: true,
  },
  { ...NUMBER_TOTAL, header: t('console.sections.tools'), getValue: (row) => row.ownedToolCount },
  { ...NUMBER_TOTAL, header: t('console.reports.value.unpriced'), getValue: (row) => row.unpricedToolCount },
  { ...MONEY_TOTAL, header: t('console.reports.value.tools'), getValue: (row) => row.toolCents },
  { ...MONEY_TOTAL, header: t('console.reports.value.stock'), getValue: (row) => row.stockCents },
  { ...MONEY_TOTAL, header: t('console.table.total'), getValue: (row) => row.toolCents + row.stockCents },
];

export function ValueReport() {
  const { t } = useTranslation();
  const historyLoad = useHistoryLoad();
  const { rows, unpricedItemCount } = usePlaceValues();
  const listedRows = useMemo(() => rows.filter((row) => row.ownedToolCount + row.stockCents > 0), [rows]);
  if (!historyLoad.isComplete) return <PendingReport loads={[historyLoad]} />;
  const unpricedNotice = (
    <UnpricedNotice toolCount={sumBy(rows, (row) => row.unpricedToolCount)} itemCount={unpricedItemCount} />
  );
  return (
    <>
      {unpricedNotice}
      <ReportTable
        name="value"
        rows={listedRows}
        createColumns={createColumns}
        initialSortOrder={LARGEST_TOTAL_FIRST}
        printSubtitle={t('console.reports.value.description')}
        printFooter={unpricedNotice}
      />
    </>
  );
}
