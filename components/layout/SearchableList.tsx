import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { spacing } from '@/components/theme/tokens';
import { createTextFilter } from '@/domain/text';

import { CardList } from './CardList';

interface SearchableListProps<Row> {
  rows: readonly Row[];
  placeholder?: string;
  /** Must have a constant identity: a new one rebuilds the search keys. */
  getSearchText(row: Row): string;
  renderRow(row: Row): ReactElement;
}

/** A search field above a virtualised list. It fills its parent. */
export function SearchableList<Row extends { id: string }>({
  rows,
  placeholder,
  getSearchText,
  renderRow,
}: SearchableListProps<Row>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const filterRows = useMemo(() => createTextFilter(rows, getSearchText), [rows, getSearchText]);
  const matchingRows = useMemo(() => filterRows(query), [filterRows, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} placeholder={placeholder} onChange={setQuery} />
      </View>
      <CardList
        data={matchingRows}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
