import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/components/theme/tokens';

const CORNER_THICKNESS = 4;

/** A dark mask over the camera, with a clear window marked by corner brackets and crossed by a line. */
export function Viewfinder({ isCompact }: { isCompact: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.overlay}>
      <View style={[styles.window, isCompact ? styles.compactWindow : styles.squareWindow]}>
        <Animated.View
          testID="scan-line"
          style={[lineStyles.track, isMotionReduced ? lineStyles.still : lineStyles.moving]}
        >
          <View style={styles.line} />
        </Animated.View>
        <View style={[styles.corner, styles.top, styles.left]} />
        <View style={[styles.corner, styles.top, styles.right]} />
        <View style={[styles.corner, styles.bottom, styles.left]} />
        <View style={[styles.corner, styles.bottom, styles.right]} />
      </View>
    </View>
  );
}

const lineStyles = css.create({
  track: { flex: 1, margin: spacing.md },
  still: { transform: [{ translateY: '50%' }] },
  moving: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: '0%' }] },
      to: { transform: [{ translateY: '100%' }] },
    }),
    animationDuration: '1.7s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  window: { borderRadius: radii.chip / 2, boxShadow: `0 0 0 1000px ${colors.backdrop}` },
  squareWindow: { width: '70%', maxHeight: '50%', aspectRatio: 1 },
  // It lies below the hint and between the two controls.
  compactWindow: {
    flex: 1,
    alignSelf: 'stretch',
    marginTop: sizes.control,
    marginBottom: spacing.md,
    marginHorizontal: sizes.touchTarget + 2 * spacing.md,
  },
  line: {
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
    boxShadow: `0 0 8px 1px ${colors.accent}`,
  },
  corner: { position: 'absolute', width: 30, height: 30, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: CORNER_THICKNESS },
  bottom: { bottom: 0, borderBottomWidth: CORNER_THICKNESS },
  left: { left: 0, borderLeftWidth: CORNER_THICKNESS },
  right: { right: 0, borderRightWidth: CORNER_THICKNESS },
});
