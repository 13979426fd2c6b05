import { identity } from 'es-toolkit';

import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import type { CardWarning } from '@/domain/warnings/types';
import { formatMissingQualifications } from '@/lib/formatWarnings';

import { FetchedRangeReport } from './rangeReports';

const createColumns: ColumnFactory<CardWarning> = (t, view) => [
  {
    header: t('console.reports.when'),
    getValue: (warning) => new Date(warning.occurredAt),
    width: 130,
    isWrapped: true,
  },
  defineUserColumn(view, t('console.reports.person'), (warning) => warning.userId, { width: 130 }),
  {
    header: t('console.fields.assetNo'),
    getValue: (warning) => view.getRecord('tools', warning.toolId)?.assetNo ?? '',
    getLinkTarget: (warning) => ({ collection: 'tools', id: warning.toolId }),
    width: 120,
  },
  {
    header: t('console.reports.cardWarnings.tool'),
    getValue: (warning) => view.getRecord('tools', warning.toolId)?.name ?? '',
    width: 140,
    isWrapped: true,
  },
  {
    header: t('console.reports.cardWarnings.missingCards'),
    getValue: (warning) => formatMissingQualifications(t, warning.missingQualifications),
    width: 170,
    isWrapped: true,
  },
  defineUserColumn(view, t('console.reports.cardWarnings.sender'), (warning) => warning.fromUserId, {
    isHidden: true,
  }),
  defineUserColumn(
    view,
    t('console.reports.cardWarnings.confirmedBy'),
    (warning) => warning.confirmedByUserId,
    { width: 150 },
  ),
  {
    header: t('common.note'),
    getValue: (warning) => (warning.isReversed ? t('console.reports.cardWarnings.reversed') : ''),
    width: 110,
    isWrapped: true,
  },
];

export function CardWarningsReport() {
  return (
    <FetchedRangeReport
      name="cardWarnings"
      collection="cardWarnings"
      listRows={identity}
      createColumns={createColumns}
      initialSortOrder={FIRST_COLUMN_DESCENDING}
    />
  );
}
