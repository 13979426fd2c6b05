import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors } from '@/components/theme/tokens';
import { getSignalLevel, SIGNAL_LEVELS } from '@/domain/ble/tagSignal';

const BAR_HEIGHT_STEP = 6;

/** The strength of a tag in a list. `rssi` is null for a tag that has gone silent. */
export function SignalBars({ rssi }: { rssi: number | null }) {
  const { t } = useTranslation();
  const level = rssi === null ? null : getSignalLevel(rssi);
  const activeBarCount = level ? SIGNAL_LEVELS.indexOf(level) + 1 : 0;
  return (
    <Column gap="xs" style={styles.indicator}>
      <View aria-hidden style={styles.bars}>
        {SIGNAL_LEVELS.map((barLevel, index) => (
          <View
            key={barLevel}
            style={[
              styles.bar,
              { height: (index + 1) * BAR_HEIGHT_STEP },
              index < activeBarCount && styles.litBar,
            ]}
          />
        ))}
      </View>
      <AppText variant="captionStrong" color={colors.brand} isCentered maxFontSizeMultiplier={1.3}>
        {t(`find.levels.${level ?? 'none'}`)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the row's text from wrapping differently when the level changes.
  indicator: { width: 76, alignItems: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 7, borderRadius: 2, backgroundColor: colors.border },
  litBar: { backgroundColor: colors.brand },
});
