import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, spacing } from '@/components/theme/tokens';

export interface Fact {
  icon: Icon;
  text: string;
  onPress?(): void;
}

/** One short statement in a card, which needs no label. */
export function FactRow({
  icon: RowIcon,
  text,
  variant = 'body',
  onPress,
}: Fact & { variant?: 'label' | 'body' | 'caption' }) {
  const content = (
    <>
      <View style={styles.icon}>
        <RowIcon
          size={variant === 'caption' ? 16 : 22}
          color={variant === 'label' ? colors.text : colors.secondaryText}
        />
      </View>
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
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
    paddingVertical: spacing.xs,
  },
  icon: { width: 22, alignItems: 'center' },
  text: { flex: 1 },
});
