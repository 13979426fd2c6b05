import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, radii } from '@/components/theme/tokens';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH, type Stroke } from '@/domain/signatures/strokes';
import { formatStrokePath } from '@/lib/formatStrokePath';

const BASELINE = { x1: 20, x2: SIGNATURE_WIDTH - 20, y1: 125, y2: 125 };

/** Fills the width of its parent. */
export function SignatureDrawing({ strokes, ...viewProps }: ViewProps & { strokes: readonly Stroke[] }) {
  return (
    <View accessible role="img" {...viewProps} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Line {...BASELINE} stroke={colors.inputBorder} strokeDasharray="4 5" />
        <Path
          d={strokes.map(formatStrokePath).join('')}
          fill="none"
          stroke={colors.navy}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
});
