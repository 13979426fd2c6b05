import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/layout/Touchable';
import { colors, spacing } from '@/components/theme/tokens';

interface RowFrameProps {
  isCompact?: boolean;
  onPress?(): void;
}

/** A row inside a card. With `onPress` it is a button that ends in a chevron. */
export function RowFrame({ isCompact, onPress, children }: PropsWithChildren<RowFrameProps>) {
  const style = [styles.row, isCompact && styles.compact];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
      <ChevronRight size={20} color={colors.placeholder} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
  compact: { paddingVertical: spacing.xs },
});
