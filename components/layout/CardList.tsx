import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/components/theme/tokens';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that fills its parent. Rows are recycled, so they must hold no local state. */
export function CardList<Item extends { id: string }>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ padding: spacing.gutter, paddingBottom: spacing.xl + insets.bottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
  header: { paddingBottom: spacing.cardGap },
});
