import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Choice, type ChoiceOption } from '@/components/forms/Choice';
import { SearchField } from '@/components/forms/SearchField';
import { CardList } from '@/components/layout/CardList';
import { spacing } from '@/components/theme/tokens';
import { createTextFilter } from '@/domain/text';

import { Sheet } from './Sheet';

/** Longer lists get the full height and a search field. */
const MAX_SHORT_LIST_LENGTH = 6;

interface OptionListProps {
  options: readonly ChoiceOption[];
  renderOption(option: ChoiceOption): React.JSX.Element;
}

function SearchableOptions({ options, renderOption }: OptionListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const filterOptions = useMemo(
    () => createTextFilter(options, ({ label, detail = '' }) => `${label} ${detail}`),
    [options],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChange={setQuery} />
      </View>
      <CardList
        data={filterOptions(query)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </>
  );
}

interface PickerSheetProps {
  title: string;
  options: readonly ChoiceOption[];
  selectedId?: string | null;
  /** Runs after `onClose`. */
  onSelect(id: string): void;
  onClose(): void;
}

export function PickerSheet({ title, options, selectedId, onSelect, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function selectOption(id: string): void {
    onClose();
    onSelect(id);
  }

  function renderOption(option: ChoiceOption) {
    return (
      <Choice
        key={isLongList ? undefined : option.id}
        option={option}
        isSelected={option.id === selectedId}
        onPress={() => selectOption(option.id)}
      />
    );
  }

  return (
    <Sheet title={title} isFullHeight={isLongList} onClose={onClose}>
      {isLongList ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View style={styles.shortList}>{options.map(renderOption)}</View>
      )}
      {options.length === 0 && (
        <EmptyState icon={SearchX} title={t('common.noOptions')} message={t('common.noOptionsHint')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  shortList: { gap: spacing.sm },
});
