import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/components/theme/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  isSelected?: boolean;
}

export function Card({ isPadded = true, isSelected, style, ...viewProps }: CardProps) {
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, isSelected && styles.selected, style]}
    />
  );
}

/** A card of `DetailRow`, `MenuRow` or `SwitchRow` elements, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.gutter, gap: spacing.cardGap },
  selected: { backgroundColor: colors.selected, borderColor: colors.accent },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.track },
});
