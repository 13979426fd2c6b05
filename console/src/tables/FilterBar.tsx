import { Button } from '@mantine/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { useSearchParamWriter } from '@/console/src/hooks/useSearchParam';

import { FilterSelect } from './FilterSelect';

export type TableFilter = ComponentProps<typeof FilterSelect>;

/** Returns a text such as "Place: Van 2 · Status: Missing" for the `values` that `filters` have, by name. */
export function describeFilters(
  filters: readonly TableFilter[],
  values: Partial<Record<string, string>>,
): string {
  return filters
    .flatMap(({ name, label, data }) =>
      data.filter((option) => option.value === values[name]).map((option) => `${label}: ${option.label}`),
    )
    .join(' · ');
}

export function FilterBar({ filters }: { filters: readonly TableFilter[] }) {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const writeParams = useSearchParamWriter();
  return (
    <>
      {filters.map((filter) => (
        <FilterSelect key={filter.name} {...filter} />
      ))}
      {filters.some(({ name }) => searchParams.has(name)) && (
        <Button
          variant="subtle"
          px="xs"
          onClick={() => writeParams(Object.fromEntries(filters.map(({ name }) => [name, null])))}
        >
          {t('console.table.clearFilters')}
        </Button>
      )}
    </>
  );
}
