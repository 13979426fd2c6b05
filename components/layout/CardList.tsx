import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useRef, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/components/theme/tokens';

const ListRefContext = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null> | null>(null);

/** Drops the late layout event of a removed row, on which FlashList throws (Shopify/flash-list#2291). */
function GuardedCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listRef = use(ListRefContext);
  return (
    <View {...viewProps} onLayout={(event) => listRef?.current?.getLayout(index) && onLayout?.(event)} />
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards that fills its parent. Rows are recycled, so they must hold no local state. */
export function CardList<Item extends { id: string }>({
  ref,
  ...listProps
}: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }) {
  const insets = useSafeAreaInsets();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={GuardedCell}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{ padding: spacing.gutter, paddingBottom: spacing.xl + insets.bottom }}
        {...listProps}
      />
    </ListRefContext>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
  header: { paddingBottom: spacing.cardGap },
});
