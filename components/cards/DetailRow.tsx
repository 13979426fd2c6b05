import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { colors } from '@/components/theme/tokens';

import { RowFrame } from './RowFrame';

interface DetailRowProps {
  icon: Icon;
  label: string;
  value: string;
  onPress?(): void;
}

/** One labelled value inside a `RowGroup`. */
export function DetailRow({ icon: RowIcon, label, value, onPress }: DetailRowProps) {
  return (
    <RowFrame onPress={onPress}>
      <RowIcon size={22} color={colors.secondaryText} />
      <Column gap="none" isFlexible>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label">{value}</AppText>
      </Column>
    </RowFrame>
  );
}
