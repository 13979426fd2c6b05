import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, spacing } from '@/components/theme/tokens';

interface SelectionBarProps {
  isSelected: boolean;
  accessibilityLabel?: string;
  leading: ReactNode;
  /** Further controls, outside the bar's own touch target. */
  footer: ReactNode;
  onPress(): void;
}

/** The choice that a scanned list depends on. It stays in view above the list and opens a picker. */
export function SelectionBar({
  isSelected,
  accessibilityLabel,
  leading,
  footer,
  onPress,
  children,
}: PropsWithChildren<SelectionBarProps>) {
  return (
    <View style={[styles.bar, isSelected && styles.selected]}>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.control}>
        {leading}
        <Column gap="none" isFlexible>
          {children}
        </Column>
        <ChevronDown size={22} color={colors.secondaryText} />
      </Touchable>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.selected, borderBottomColor: colors.accent },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
