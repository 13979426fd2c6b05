import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/components/theme/tokens';

/** How long a tap can still be aimed at what the screen showed before a change. */
const SETTLE_DELAY_MS = 500;
const ROW_GAP = 6;

interface StatusAreaProps {
  /** Takes the area out of the layout and puts it at this offset, over content that has no controls there. */
  floatingTop?: number;
  /** Space below the rows while there are any. */
  bottomInset?: number;
}

/**
 * Holds the toast and banners. When a row comes or goes, the area briefly keeps its height and absorbs taps, so
 * that a tap meant for the previous layout does nothing.
 */
export function StatusArea({ floatingTop, bottomInset = 0, children }: PropsWithChildren<StatusAreaProps>) {
  const [height, setHeight] = useState(0);
  const [settledHeight, setSettledHeight] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setSettledHeight(height), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [height]);
  const hasRows = height + settledHeight > 0;
  // The first row is on the screen before it is measured.
  const isInert = height === 0 || height !== settledHeight;

  return (
    <View
      style={[
        floatingTop === undefined ? hasRows && styles.docked : [styles.floating, { top: floatingTop }],
        hasRows && { paddingTop: ROW_GAP, paddingBottom: ROW_GAP + bottomInset },
      ]}
    >
      <View style={[styles.frame, { minHeight: settledHeight }, isInert && styles.inert]}>
        <View
          onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
          style={styles.rows}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  docked: { borderTopWidth: 1, borderTopColor: colors.border },
  floating: { position: 'absolute', left: 0, right: 0 },
  frame: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  inert: { pointerEvents: 'box-only' },
  rows: { gap: ROW_GAP },
});
