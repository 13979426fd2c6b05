import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Choice, getOptionSearchText, type ChoiceOption } from '@/components/forms/Choice';
import { SearchableList } from '@/components/layout/SearchableList';
import { spacing } from '@/components/theme/tokens';

import { Sheet } from './Sheet';

/** Longer lists get the full height and a search field. */
const MAX_SHORT_LIST_LENGTH = 6;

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
        <SearchableList
          rows={options}
          hasTopPadding={false}
          getSearchText={getOptionSearchText}
          renderRow={renderOption}
        />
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
  shortList: { gap: spacing.sm },
});
