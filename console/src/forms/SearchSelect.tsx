import { Select, type ComboboxItem, type OptionsFilter, type SelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { createTextFilter } from '@/domain/text';

const MAX_SHOWN_OPTION_COUNT = 200;

export const filterOptions: OptionsFilter = ({ options, search }) =>
  createTextFilter(
    options as ComboboxItem[],
    (option) => option.label,
  )(search).slice(0, MAX_SHOWN_OPTION_COUNT);

/** A select whose options are found by typing, without regard to case or accents. */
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
