import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Choice, getOptionSearchText, type ChoiceOption } from '@/components/forms/Choice';
import { SearchableList } from '@/components/layout/SearchableList';
import { spacing } from '@/components/theme/tokens';
import { DESTINATION_TYPES, type Destination } from '@/domain/custody/types';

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
        contentContainerStyle={styles.chips}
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
  const [typeFilter, setTypeFilter] = useState('all');
  const rows = useMemo(
    () => options.filter(({ destination }) => typeFilter === 'all' || destination.toType === typeFilter),
    [options, typeFilter],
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
      <ChipRow
        label={t('transfers.to')}
        options={typeOptions}
        selectedId={typeFilter}
        onSelect={({ id }) => setTypeFilter(id)}
      />
      <SearchableList
        rows={rows}
        getSearchText={getOptionSearchText}
        renderRow={(row) => (
          <Choice option={row} isSelected={row.id === selectedId} onPress={() => onSelect(row.destination)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
