import { compact, pick, union } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { useRecordOptions, type Option } from '@/console/src/hooks/useRecordOptions';
import type { TableFilter } from '@/console/src/tables/FilterBar';
import { hasLoans } from '@/domain/custody/dueTools';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sortByText } from '@/domain/text';
import { countCategoryNames } from '@/domain/tools/categories';
import { countToolsByStatus } from '@/domain/tools/homeSummary';
import type { DisplayStatus } from '@/domain/tools/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';

import {
  MAX_DAYS_BY_DUE_FILTER,
  TOOL_FILTER_NAMES,
  type DueFilter,
  type ToolFilterName,
  type ToolFilters,
} from './toolFilters';
import { UNPLACED_GROUPS } from './toolsByPlace';

function sortOptions(options: readonly Option[]): Option[] {
  return sortByText(options, (option) => option.label);
}

function listCategoryOptions(source: RecordSource): Option[] {
  const names = source.listRecords('tools').map((tool) => tool.category);
  return sortOptions(countCategoryNames(source, names).map(({ name }) => ({ value: name, label: name })));
}

/** Includes people who have left, because they can still have tools. */
function listHolderOptions(source: RecordSource): Option[] {
  const users = source.listRecords('users').filter((user) => user.status !== 'pending');
  return sortOptions(users.map((user) => ({ value: user.id, label: user.displayName })));
}

/** The result keeps its identity while only other URL parameters, such as the search, change. */
export function useToolFilterValues(): ToolFilters {
  const [searchParams] = useSearchParams();
  const json = JSON.stringify(pick(Object.fromEntries(searchParams), TOOL_FILTER_NAMES));
  return useMemo(() => JSON.parse(json), [json]);
}

/** The result keeps its identity while the options do, so that a search renders no filter. */
export function useToolFilters({ due, status, pool: poolId }: ToolFilters): TableFilter[] {
  const { t } = useTranslation();
  const pool = useRecord('pools', poolId);
  const statusCounts = useRecordSelector(countToolsByStatus);
  const categoryOptions = useRecordSelector(listCategoryOptions);
  const holderOptions = useRecordSelector(listHolderOptions);
  const placeOptions = useRecordOptions('allPlaces');
  const showsDueFilter = useRecordSelector(hasLoans) || !!due;
  return useMemo(() => {
    const statuses = union(
      statusCounts.map((entry) => entry.status),
      compact([status as DisplayStatus | undefined]),
    );
    // Without a tool at a repair shop, `overdueLoans` equals `overdue`.
    const dueFilters = (Object.keys(MAX_DAYS_BY_DUE_FILTER) as DueFilter[]).filter(
      (value) => value !== 'overdueLoans' || value === due || statuses.includes('at_shop'),
    );
    const filters: Record<ToolFilterName, Omit<TableFilter, 'name'> | false | undefined> = {
      category: { label: t('console.fields.category'), data: categoryOptions },
      holder: { label: t('console.fields.holderName'), data: holderOptions },
      place: {
        label: t('console.fields.placeName'),
        data: [
          ...UNPLACED_GROUPS.map((value) => ({ value, label: t(`console.tools.groups.${value}`) })),
          ...placeOptions,
        ],
      },
      status: {
        label: t('console.fields.status'),
        data: statuses.map((value) => ({
          value,
          label: t(`toolStatuses.${value}`, { defaultValue: value }),
        })),
      },
      due: showsDueFilter && {
        label: t('loans.dueBack'),
        data: dueFilters.map((value) => ({
          value,
          label: t(value === 'today' ? 'loans.dueOrOverdue' : `console.toolTable.dueFilters.${value}`),
        })),
      },
      pool: pool && { label: t('pools.title'), data: [{ value: pool.id, label: pool.name }] },
    };
    return TOOL_FILTER_NAMES.flatMap((name) => (filters[name] ? { name, ...filters[name] } : []));
  }, [categoryOptions, due, holderOptions, placeOptions, pool, showsDueFilter, status, statusCounts, t]);
}
