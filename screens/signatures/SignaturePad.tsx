import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/layout/AppText';
import { colors, spacing } from '@/components/theme/tokens';
import { SIGNATURE_WIDTH, type SignaturePoint, type Stroke } from '@/domain/signatures/strokes';

import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  strokes: readonly Stroke[];
  hasError: boolean;
  /** Must keep its identity. */
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({ strokes, hasError, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const gesture = useMemo(() => {
    const toGridPoint = ({ x, y }: SignaturePoint) => ({ x: x / scale, y: y / scale });
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => onChange((previous) => [...previous, [toGridPoint(event)]]))
      .onUpdate((event) =>
        onChange((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), toGridPoint(event)]]),
      );
  }, [onChange, scale]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / SIGNATURE_WIDTH)}
      >
        <SignatureDrawing strokes={strokes} aria-label={t('signatures.padLabel')} />
        <View style={styles.hint}>
          <AppText
            role={hasError ? 'alert' : undefined}
            variant={hasError ? 'captionStrong' : 'caption'}
            color={hasError ? colors.danger : undefined}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {t(hasError ? 'signatures.required' : 'signatures.padLabel')}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs, pointerEvents: 'none' },
});
