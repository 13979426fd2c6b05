import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import type { Icon } from '@/components/theme/icons';
import { colors } from '@/components/theme/tokens';

import { RowFrame } from './RowFrame';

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
  return (
    <RowFrame isCompact onPress={onPress}>
      <View style={styles.icon}>
        <RowIcon
          size={variant === 'caption' ? 16 : 22}
          color={variant === 'label' ? colors.text : colors.secondaryText}
        />
      </View>
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ icon: { width: 22, alignItems: 'center' }, text: { flex: 1 } });
