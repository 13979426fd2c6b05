import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { colors } from '@/components/theme/tokens';

const MAX_SHOWN_COUNT = 99;

/** A number on the top right corner of its parent, which must include the number in its own label. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="captionStrong" color={colors.navy} allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
});
