import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/components/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'cardGap', isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ isWrapping, style, ...stackProps }: StackProps & { isWrapping?: boolean }) {
  return <Column {...stackProps} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

/** Lays out children in equal columns, and wraps them when a column would be narrower than `minColumnWidth`. */
export function Grid({ children, minColumnWidth = 130 }: PropsWithChildren<{ minColumnWidth?: number }>) {
  return (
    <Row isWrapping style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          isValidElement(child) && <View style={[styles.cell, { flexBasis: minColumnWidth }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
