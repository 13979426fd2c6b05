import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import { colors, tones } from '@/components/theme/tokens';
import type { Task } from '@/domain/projects/types';

import { PIN_SIZE, type PinCluster } from './pinClusters';
import { toFramePoint, type PlanLayout, type Viewport } from './planGeometry';
import { TASK_APPEARANCES } from './taskAppearance';

const HEAD_SIZE = 32;
/** How far the square corner of the rotated head reaches below its circle. */
const TIP_LENGTH = (HEAD_SIZE * (Math.SQRT2 - 1)) / 2;

interface PlanPinProps {
  tasks: PinCluster<Task>;
  layout: PlanLayout;
  viewport: SharedValue<Viewport>;
  isSelected: boolean;
  onPress(tasks: PinCluster<Task>): void;
}

/** A pin of constant size. Its tip, the bottom center of its touch target, marks the first task's position. */
export const PlanPin = memo(function PlanPin({ tasks, layout, viewport, isSelected, onPress }: PlanPinProps) {
  const { t } = useTranslation();
  const [{ x, y, title, status }] = tasks;
  const isCluster = tasks.length > 1;
  const { icon: StatusIcon, tone } = TASK_APPEARANCES[status];
  const backgroundColor = isCluster ? colors.navy : tones[tone].text;
  const positionStyle = useAnimatedStyle(() => {
    const point = toFramePoint(layout, viewport.get(), { x, y });
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Touchable
        aria-label={
          isCluster
            ? t('plans.cluster', { total: tasks.length })
            : `${title}, ${t(`tasks.statuses.${status}`)}`
        }
        onPress={() => onPress(tasks)}
        style={styles.target}
      >
        <View style={[styles.head, { backgroundColor }, isSelected && styles.selected]}>
          <View style={styles.content}>
            {isCluster ? (
              <AppText variant="captionStrong" color={colors.onBrand} allowFontScaling={false}>
                {tasks.length}
              </AppText>
            ) : (
              <StatusIcon size={16} strokeWidth={3} color={colors.onBrand} />
            )}
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -PIN_SIZE / 2, top: -PIN_SIZE },
  target: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: TIP_LENGTH },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 0,
    borderWidth: 2,
    borderColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  selected: { boxShadow: `0 0 0 4px ${colors.accent}` },
  content: { transform: [{ rotate: '-45deg' }] },
});
