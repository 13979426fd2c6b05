import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { colors } from '@/components/theme/tokens';
import type { Tally } from '@/domain/counts/tally';
import { BrandPanel } from '@/screens/tags/BrandPanel';

const RING_SIZE = 88;
const RING_WIDTH = 9;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

interface CountProgressProps {
  tally: Tally;
  icon: Icon;
  status: string;
  detail: string;
}

/** How many of the expected tools a count has found, as a ring and in words. */
export function CountProgress({ tally, icon: StatusIcon, status, detail }: CountProgressProps) {
  const { t } = useTranslation();
  const foundCount = tally.foundTools.length;
  const expectedCount = foundCount + tally.missingTools.length;
  const fraction = expectedCount > 0 ? foundCount / expectedCount : 1;
  const summary =
    expectedCount > 0 ? t('counts.progress', { foundCount, expectedCount }) : t('counts.noneExpected');
  return (
    <BrandPanel>
      <Row gap="gutter">
        <View
          role="progressbar"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={expectedCount}
          aria-valuenow={foundCount}
          style={styles.ring}
        >
          <View style={styles.arc}>
            <Svg width={RING_SIZE} height={RING_SIZE} aria-hidden>
              <Circle {...RING_PROPS} stroke={colors.onBrandBorder} />
              {fraction > 0 && (
                <Circle
                  {...RING_PROPS}
                  stroke={colors.accent}
                  strokeLinecap="round"
                  strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
                />
              )}
            </Svg>
          </View>
          {fraction === 1 ? (
            <Check size={36} strokeWidth={3} color={colors.onBrand} />
          ) : (
            <AppText variant="title" color={colors.onBrand} allowFontScaling={false}>
              {Math.floor(fraction * 100)}%
            </AppText>
          )}
        </View>
        <Column gap="xs" isFlexible>
          <AppText variant="title" color={colors.onBrand}>
            {summary}
          </AppText>
          <Row gap="xs">
            <StatusIcon size={16} strokeWidth={2.4} color={colors.accent} />
            <AppText variant="captionStrong" color={colors.accent}>
              {status}
            </AppText>
          </Row>
          <AppText variant="caption" color={colors.onBrandSecondary}>
            {detail}
          </AppText>
        </Column>
      </Row>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
