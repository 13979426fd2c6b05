import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, spacing, type Tone } from '@/components/theme/tokens';

import { Card } from './Card';
import { IconTile } from './IconTile';

export interface ListCardProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Status pills under the subtitle. */
  pills?: ReactNode;
  /** Replaces the chevron. It lies outside the card's own touch target, so it can be a button. */
  trailing?: ReactNode;
  /** Buttons or further content under the main row. */
  footer?: ReactNode;
  isSelected?: boolean;
  /** Replaces the chevron, and makes the card's touch target a checkbox whose state is `isSelected`. */
  checkbox?: ReactNode;
  /** A row of a dense `CardList`: it has no frame, and its pills share the subtitle's line. */
  isDense?: boolean;
  testID?: string;
  onPress?(): void;
}

export function ListCard({
  title,
  subtitle,
  icon,
  tone,
  leading,
  pills,
  trailing,
  footer,
  isSelected,
  checkbox,
  isDense,
  testID,
  onPress,
}: ListCardProps) {
  const subtitleText = !!subtitle && (
    <AppText variant="caption" numberOfLines={3}>
      {subtitle}
    </AppText>
  );
  const mainStyle = [styles.main, isDense && styles.denseMain];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="none" isFlexible>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        {!isDense && subtitleText}
        {(isDense || !!pills) && (
          <Row gap={isDense ? 'none' : 'xs'} isWrapping style={isDense ? styles.densePills : styles.pills}>
            {pills}
            {isDense && subtitleText}
          </Row>
        )}
      </Column>
      {checkbox ?? (onPress && !trailing && <ChevronRight size={20} color={colors.placeholder} />)}
    </>
  );
  return (
    <Card isPadded={false} isSelected={isSelected} testID={testID} style={isDense && styles.denseCard}>
      <Row gap="none">
        {onPress ? (
          <Touchable
            {...(!!checkbox && { role: 'checkbox', 'aria-checked': isSelected })}
            onPress={onPress}
            style={mainStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {!!footer && <Column style={styles.footer}>{footer}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  denseCard: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  denseMain: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  densePills: { columnGap: spacing.sm },
  pills: { marginTop: spacing.xs },
  trailing: { paddingRight: spacing.md },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
