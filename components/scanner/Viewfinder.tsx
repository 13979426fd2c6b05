import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/theme/tokens';

const CORNER_THICKNESS = 4;

/** A dark mask over the camera, with a clear window marked by corner brackets. */
export function Viewfinder() {
  return (
    <View style={styles.overlay}>
      <View style={styles.window}>
        <View style={[styles.corner, styles.top, styles.left]} />
        <View style={[styles.corner, styles.top, styles.right]} />
        <View style={[styles.corner, styles.bottom, styles.left]} />
        <View style={[styles.corner, styles.bottom, styles.right]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  window: {
    width: '70%',
    maxHeight: '50%',
    aspectRatio: 1,
    borderRadius: radii.chip / 2,
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  corner: { position: 'absolute', width: 30, height: 30, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: CORNER_THICKNESS },
  bottom: { bottom: 0, borderBottomWidth: CORNER_THICKNESS },
  left: { left: 0, borderLeftWidth: CORNER_THICKNESS },
  right: { right: 0, borderRightWidth: CORNER_THICKNESS },
});
