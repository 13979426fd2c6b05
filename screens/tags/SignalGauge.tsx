import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { AppText } from '@/components/layout/AppText';
import { colors } from '@/components/theme/tokens';

const DIAMETER = 248;
const CENTER = DIAMETER / 2;
const HEIGHT = 196;
const SEGMENT_COUNT = 29;
const SEGMENT_WIDTH = 8;
const ARC_RADIANS = (4 / 3) * Math.PI;

/** The segments lengthen from the weak end of the arc to the strong one. */
const SEGMENTS = range(SEGMENT_COUNT).map((index) => {
  const fraction = index / (SEGMENT_COUNT - 1);
  const angle = (fraction - 0.5) * ARC_RADIANS;
  const outerRadius = CENTER - SEGMENT_WIDTH / 2;
  const innerRadius = outerRadius - 10 - 18 * fraction;
  return {
    x1: CENTER + innerRadius * Math.sin(angle),
    y1: CENTER - innerRadius * Math.cos(angle),
    x2: CENTER + outerRadius * Math.sin(angle),
    y2: CENTER - outerRadius * Math.cos(angle),
  };
});

/** The large meter of Find. `strength` runs from 0 to 1, and is null while the tag is not heard. */
export function SignalGauge({ strength }: { strength: number | null }) {
  const { t } = useTranslation();
  const percent = Math.round((strength ?? 0) * 100);
  const activeSegmentCount = strength === null ? 0 : Math.max(1, Math.round(strength * SEGMENT_COUNT));
  return (
    <View
      accessible
      role="meter"
      aria-label={t('find.signal')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.gauge}
    >
      <Svg width={DIAMETER} height={HEIGHT} aria-hidden>
        {SEGMENTS.map((segment, index) => (
          <Line
            key={index}
            {...segment}
            stroke={index < activeSegmentCount ? colors.accent : colors.onBrandBorder}
            strokeWidth={SEGMENT_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View style={styles.reading}>
        <AppText variant="display" color={colors.onBrand} allowFontScaling={false} style={styles.figure}>
          {strength === null ? '–' : percent}
        </AppText>
        <AppText variant="section" color={colors.onBrandSecondary} maxFontSizeMultiplier={1.4}>
          {t('find.signal')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  reading: { position: 'absolute', left: 0, right: 0, top: CENTER - 44, alignItems: 'center' },
  figure: { fontSize: 68, lineHeight: 78, fontVariant: ['tabular-nums'] },
});
