import { Select, type ComboboxItem, type OptionsFilter, type SelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { createTextFilter } from '@/domain/search/textFilter';

const MAX_SHOWN_OPTION_COUNT = 200;

/** Mantine filters on every render, so the options are indexed once for as long as they keep their identity. */
const filtersByOptions = new WeakMap<object, (query: string) => readonly ComboboxItem[]>();

export const filterOptions: OptionsFilter = ({ options, search }) => {
  const searchOptions =
    filtersByOptions.get(options) ?? createTextFilter(options as ComboboxItem[], (option) => option.label);
  filtersByOptions.set(options, searchOptions);
  return searchOptions(search).slice(0, MAX_SHOWN_OPTION_COUNT);
};

/** A select whose options are found by typing. */
export function SearchSelect(props: SelectProps) {
  const { t } = useTranslation();
  return (
    <Select
      searchable
      filter={filterOptions}
      allowDeselect={props.clearable ?? false}
      nothingFoundMessage={t(props.data?.length ? 'common.noMatches' : 'common.noOptions')}
      clearButtonProps={{ 'aria-label': t('console.common.clear') }}
      comboboxProps={{ keepMounted: false }}
      onFocus={(event) => event.currentTarget.select()}
      {...props}
    />
  );
}
