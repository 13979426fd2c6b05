import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, spacing } from '@/components/theme/tokens';

import { Card } from './Card';

interface DisclosureProps {
  title: string;
  summary: string;
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
}

/** A card that shows its children only while it is open. */
export function Disclosure({
  title,
  summary,
  isOpen,
  onToggle,
  children,
}: PropsWithChildren<DisclosureProps>) {
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card isPadded={false}>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle(!isOpen)} style={styles.heading}>
        <Column gap="none" isFlexible>
          <AppText variant="label">{title}</AppText>
          {!!summary && (
            <AppText variant="caption" numberOfLines={3}>
              {summary}
            </AppText>
          )}
        </Column>
        <Chevron size={20} color={colors.placeholder} />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
