import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/components/theme/tokens';

import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  count?: number;
  action?: { label: string; onPress(): void } | false;
}

export function Section({ title, count, action, children }: PropsWithChildren<SectionProps>) {
  return (
    <Column>
      <Row style={styles.heading}>
        <AppText variant="section" role="heading" aria-level={2}>
          {count ? `${title}\u00A0·\u00A0${count}` : title}
        </AppText>
        {action && (
          <Touchable aria-label={`${action.label}: ${title}`} onPress={action.onPress} style={styles.action}>
            <AppText variant="captionStrong" color={colors.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingTop: spacing.sm },
  // The negative margin keeps the heading compact around a full-size touch target.
  action: { marginVertical: -spacing.gutter, justifyContent: 'center', alignItems: 'flex-end' },
});
