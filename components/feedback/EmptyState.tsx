import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/cards/IconTile';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { colors, spacing, type Tone } from '@/components/theme/tokens';

interface EmptyStateProps {
  icon: Icon;
  /** `danger` makes it an error state. */
  tone?: Tone;
  title: string;
  message?: string;
}

/** Explains why there is nothing to show. The children are buttons for what to do next. */
export function EmptyState({ icon, tone, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column gap="sm" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={60} />
      <AppText variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText color={colors.secondaryText} isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {!!children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
