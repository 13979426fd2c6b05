import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors } from '@/components/theme/tokens';

import type { Size } from './planGeometry';

/** Fills the screen's content, and renders the plan once its size is known. */
export function PlanFrame({ renderPlan }: { renderPlan(frame: Size): ReactNode }) {
  const [frame, setFrame] = useState<Size | null>(null);

  function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A toast or banner changes the height and must not move the pins. A browser reports zero for a covered screen.
    if (layout.height > 0 && layout.width !== frame?.width)
      setFrame({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.frame} onLayout={measureFrame}>
      {frame && renderPlan(frame)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.border } });
