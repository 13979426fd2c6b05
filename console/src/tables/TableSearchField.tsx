import { CloseButton, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import type { TableQuery } from './useTableQuery';

export function TableSearchField({ query, setQuery, flushQuery }: TableQuery) {
  const { t } = useTranslation();
  return (
    <TextInput
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      leftSection={<Search size={16} />}
      rightSection={
        query && <CloseButton aria-label={t('common.clearSearch')} onClick={() => setQuery('')} />
      }
      value={query}
      onChange={(event) => setQuery(event.currentTarget.value)}
      onBlur={flushQuery}
      // A handheld scanner ends a code with Enter, and its next code replaces the selected text.
      onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.select()}
      flex="1 1 11.25rem"
      maw={{ sm: 280 }}
    />
  );
}
