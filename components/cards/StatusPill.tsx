import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { TONE_ICONS, type Icon } from '@/components/theme/icons';
import { radii, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: Icon;
}

export function StatusPill({ label, tone, icon: PillIcon = TONE_ICONS[tone] }: StatusPillProps) {
  return (
    <Row gap="xs" style={[styles.pill, toneStyles[tone]]}>
      <PillIcon size={14} strokeWidth={2.4} color={tones[tone].text} style={styles.icon} />
      <AppText variant="captionStrong" color={tones[tone].text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.pill,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
});
