import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Choice, type ChoiceOption } from '@/components/forms/Choice';
import { SearchField } from '@/components/forms/SearchField';
import { CardList } from '@/components/layout/CardList';
import { spacing } from '@/components/theme/tokens';
import { DESTINATION_TYPES, type Destination } from '@/domain/custody/types';
import { createTextFilter } from '@/domain/text';

import { useDestinationOptions } from './useDestinationOptions';

interface ChipRowProps<Option> {
  label: string;
  options: readonly Option[];
  selectedId?: string;
  onSelect(option: Option): void;
}

function ChipRow<Option extends ChoiceOption>({
  label,
  options,
  selectedId,
  onSelect,
}: ChipRowProps<Option>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.controls}
      >
        {options.map((option) => (
          <Choice
            key={option.id}
            layout="chip"
            option={{ ...option, detail: undefined }}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function RecentDestinations({ onSelect }: { onSelect(destination: Destination): void }) {
  const { t } = useTranslation();
  const options = useDestinationOptions().filter((option) => option.isRecent);
  if (options.length === 0) return null;
  return (
    <ChipRow
      label={t('transfers.draft.recent')}
      options={options}
      onSelect={({ destination }) => onSelect(destination)}
    />
  );
}

/** Every destination, with a search and a filter by type. It fills a full-height sheet. */
export function DestinationPicker({
  selectedId,
  onSelect,
}: {
  selectedId?: string;
  onSelect(destination: Destination): void;
}) {
  const { t } = useTranslation();
  const options = useDestinationOptions();
  const [query, setQuery] = useState('');
  const [typeFilter, setTypeFilter] = useState('all');
  const filterOptions = useMemo(
    () => createTextFilter(options, ({ label, detail }) => `${label} ${detail}`),
    [options],
  );
  const typeOptions = [
    { id: 'all', label: t('transfers.draft.allTypes') },
    ...DESTINATION_TYPES.map((id) => ({
      id,
      label: id === 'person' ? t('transfers.person') : t(`placeTypes.${id}`),
    })),
  ];
  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChange={setQuery} />
      </View>
      <ChipRow
        label={t('transfers.to')}
        options={typeOptions}
        selectedId={typeFilter}
        onSelect={({ id }) => setTypeFilter(id)}
      />
      <CardList
        data={filterOptions(query).filter(
          ({ destination }) => typeFilter === 'all' || destination.toType === typeFilter,
        )}
        renderItem={({ item }) => (
          <Choice
            option={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.destination)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
