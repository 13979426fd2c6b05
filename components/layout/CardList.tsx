import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/components/theme/tokens';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that fills its parent. Rows are recycled, so they must hold no local state. */
export function CardList<Item extends { id: string }>(listProps: FlashListProps<Item>) {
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
