import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { SearchField } from '@/components/forms/SearchField';
import { spacing } from '@/components/theme/tokens';
import { createTextFilter } from '@/domain/search/textFilter';

import { CardList } from './CardList';

interface SearchableListProps<Row> {
  rows: readonly Row[];
  placeholder?: string;
  /** False directly below a sheet's title, which has its own spacing. */
  hasTopPadding?: boolean;
  /** Must have a constant identity: a new one rebuilds the search keys. */
  getSearchText(row: NoInfer<Row>): string;
  renderRow(row: Row): ReactElement;
}

/** A search field above a virtualised list. It fills its parent. */
export function SearchableList<Row extends { id: string }>({
  rows,
  placeholder,
  hasTopPadding = true,
  getSearchText,
  renderRow,
}: SearchableListProps<Row>) {
  const [query, setQuery] = useState('');
  const filterRows = useMemo(() => createTextFilter(rows, getSearchText), [rows, getSearchText]);
  const matchingRows = useMemo(() => filterRows(query), [filterRows, query]);
  return (
    <>
      <View style={[styles.search, hasTopPadding && styles.topPadding]}>
        <SearchField value={query} placeholder={placeholder} onChange={setQuery} />
      </View>
      <CardList
        data={matchingRows}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={<NoMatchesState />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  topPadding: { paddingTop: spacing.gutter },
});
