import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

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

type GridProps = PropsWithChildren<{ minColumnWidth?: number }>;

function GridCell({ children, minColumnWidth }: GridProps) {
  const { fontScale } = useWindowDimensions();
  if (minColumnWidth)
    return <View style={[styles.cell, { flexBasis: minColumnWidth * fontScale }]}>{children}</View>;
  return (
    <View style={styles.cell}>
      <View style={styles.cellContent}>{children}</View>
    </View>
  );
}

/**
 * Puts children side by side while each fits on one line, and otherwise wraps them, so that no word is broken.
 * With `minColumnWidth`, which grows with the phone's text size, the columns are equal and wrap below that width.
 */
export function Grid({ children, minColumnWidth }: GridProps) {
  return (
    <Row isWrapping style={styles.grid}>
      {Children.map(
        children,
        (child) => isValidElement(child) && <GridCell minColumnWidth={minColumnWidth}>{child}</GridCell>,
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
  // Short labels get equal widths, and two of them fit a card on a 320-point screen.
  cellContent: { minWidth: 124 },
});
