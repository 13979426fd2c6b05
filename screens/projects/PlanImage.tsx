import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Notice } from '@/components/feedback/Notice';
import { colors, spacing } from '@/components/theme/tokens';
import type { PhotoSource } from '@/domain/photos/photos';
import { usePhotoWithPreview } from '@/hooks/data/usePhotoUri';

import { toFramePoint, type PlanLayout, type Viewport } from './planGeometry';

interface PlanImageProps {
  source: PhotoSource;
  label: string;
  layout: PlanLayout;
  viewport: SharedValue<Viewport>;
}

/** The drawing under the pins, or a blank sheet with the reason why the drawing is missing. */
export function PlanImage({ source, label, layout, viewport }: PlanImageProps) {
  const { t } = useTranslation();
  const { uri, status } = usePhotoWithPreview(source, 'original');
  const transformStyle = useAnimatedStyle(() => {
    const center = toFramePoint(layout, viewport.get(), { x: 0.5, y: 0.5 });
    return {
      transform: [
        { translateX: center.x - layout.sheet.width / 2 },
        { translateY: center.y - layout.sheet.height / 2 },
        { scale: viewport.get().zoom },
      ],
    };
  });
  return (
    <View style={styles.layer}>
      <Animated.View testID="plan-image" style={[styles.sheet, layout.sheet, transformStyle]}>
        {!!uri && (
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="fill"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} />}
      </Animated.View>
      {(status === 'offline' || status === 'missing') && (
        <Notice tone="warning" message={t(source.url ? 'plans.imageOffline' : 'plans.imagePending')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', padding: spacing.md, pointerEvents: 'none' },
  sheet: { position: 'absolute', left: 0, top: 0, justifyContent: 'center', backgroundColor: colors.card },
});
