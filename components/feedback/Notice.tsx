import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { TONE_ICONS, type Icon } from '@/components/theme/icons';
import { radii, spacing, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

interface NoticeProps {
  tone: Tone;
  icon?: Icon;
  title?: string;
  message?: string;
}

/** A tinted message inside a screen. The children are buttons. */
export function Notice({
  tone,
  icon: NoticeIcon = TONE_ICONS[tone],
  title,
  message,
  children,
}: PropsWithChildren<NoticeProps>) {
  const color = tones[tone].text;
  return (
    <Column role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, toneStyles[tone]]}>
      <Row>
        <NoticeIcon size={22} color={color} />
        <Column gap="none" isFlexible>
          {!!title && (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          )}
          {!!message && <AppText color={color}>{message}</AppText>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.card } });
