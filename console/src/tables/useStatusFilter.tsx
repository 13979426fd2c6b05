import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/console/src/components/EmptyState';
import type { Option } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';

import { FilterSelect } from './FilterSelect';

interface StatusFilterOptions<Row> {
  rows: readonly Row[];
  options: Option[];
  /** Lists the values of `options` that select `row`. Must keep its identity. */
  listStatuses(row: NoInfer<Row>): (string | false)[];
  emptyState: EmptyStateProps;
}

/** Returns the props of a table whose rows the URL parameter `status` filters. */
export function useStatusFilter<Row>({ rows, options, listStatuses, emptyState }: StatusFilterOptions<Row>) {
  const { t } = useTranslation();
  const [status] = useSearchParam('status');
  const matchingRows = useMemo(
    () => (status ? rows.filter((row) => listStatuses(row).includes(status)) : rows),
    [listStatuses, rows, status],
  );
  if (rows.length === 0) return { rows, emptyState };
  return {
    rows: matchingRows,
    filters: <FilterSelect name="status" label={t('console.fields.status')} data={options} />,
    emptyState: undefined,
  };
}
