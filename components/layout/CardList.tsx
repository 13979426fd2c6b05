import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useRef, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/components/theme/tokens';

/** By default the first screen of rows is drawn two at a time, with a synchronous layout after each pair. */
const DRAW_OPTIONS = { initialDrawBatchSize: 8 };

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
  isDense,
  ...listProps
}: FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** The rows touch each other and the edges of the screen. */
  isDense?: boolean;
}) {
  const insets = useSafeAreaInsets();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={GuardedCell}
        keyExtractor={(item) => item.id}
        overrideProps={DRAW_OPTIONS}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={isDense ? null : CardSeparator}
        ListHeaderComponentStyle={isDense ? styles.denseHeader : styles.header}
        contentContainerStyle={{
          padding: isDense ? 0 : spacing.gutter,
          paddingBottom: spacing.xl + insets.bottom,
        }}
        {...listProps}
      />
    </ListRefContext>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
  denseHeader: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { paddingBottom: spacing.cardGap },
});
