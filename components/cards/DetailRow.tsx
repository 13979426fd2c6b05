import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, spacing } from '@/components/theme/tokens';

interface DetailRowProps {
  icon: Icon;
  label: string;
  value: string;
  onPress?(): void;
}

/** One labelled value inside a `RowGroup`. */
export function DetailRow({ icon: RowIcon, label, value, onPress }: DetailRowProps) {
  const content = (
    <>
      <RowIcon size={22} color={colors.secondaryText} />
      <Column gap="none" isFlexible>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label">{value}</AppText>
      </Column>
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
    paddingVertical: spacing.cardGap,
  },
});
