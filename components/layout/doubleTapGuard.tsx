import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Emitter } from '@/sync/Emitter';

import {
  DOUBLE_TAP_SLOP_POINTS,
  DOUBLE_TAP_WINDOW_MS,
  DoubleTapDetector,
  type Tap,
} from './DoubleTapDetector';

const detector = new DoubleTapDetector();
const guardedTaps = new Emitter<Tap>();

/** Returns false for the second tap of a double tap. `Touchable` calls it for every press. */
export function acceptPress(
  { nativeEvent, timeStamp }: GestureResponderEvent,
  isRepeatable = false,
): boolean {
  // A browser's click has no `timestamp`.
  const { pageX: x, pageY: y, timestamp: eventTime = timeStamp } = nativeEvent;
  // A press from a keyboard or screen reader has no position.
  if (!x && !y) return true;
  const tap = { x, y, eventTime, deliveryTime: performance.now(), isRepeatable };
  if (!detector.acceptTap(tap)) return false;
  if (!isRepeatable) guardedTaps.emitEvent(tap);
  return true;
}

/** The `onPress` of a text input, whose keyboard can lift the screen's main action under the finger. */
export function recordInputPress(event: GestureResponderEvent): void {
  acceptPress(event, true);
}

/**
 * Covers the position of the last press for the double-tap window, so that a second tap does not reach a native
 * input that has come under it. It must be the last child of the root view.
 */
export function DoubleTapOverlay() {
  const [tap, setTap] = useState<Tap | null>(null);
  useEffect(() => guardedTaps.addListener(setTap), []);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(
      () => setTap((current) => (current === tap ? null : current)),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    <View style={styles.layer}>
      {tap && <View collapsable={false} style={[styles.area, { left: tap.x, top: tap.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  area: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP_POINTS,
    height: 2 * DOUBLE_TAP_SLOP_POINTS,
    margin: -DOUBLE_TAP_SLOP_POINTS,
  },
});
