import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { TONE_ICONS } from '@/components/theme/icons';
import { radii, sizes, spacing, tones, type Tone } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

/** The icon and a long Spanish word, at the default text size. */
const MIN_MESSAGE_WIDTH = 130;

interface MessageRowProps {
  tone: Tone;
  text: string;
  /** Cuts the text after two lines. */
  isTruncated?: boolean;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
  /** Runs before the action. */
  onDismiss(): void;
}

/** A transient message. Its action moves below the text where a word would otherwise break. */
export function MessageRow({ tone, text, isTruncated, action, style, onDismiss }: MessageRowProps) {
  const { fontScale } = useWindowDimensions();
  const ToneIcon = TONE_ICONS[tone];
  const color = tones[tone].text;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row role="status" gap="none" isWrapping style={[styles.row, toneStyles[tone], style]}>
      <Row style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <ToneIcon size={20} color={color} />
        <AppText color={color} numberOfLines={isTruncated ? 2 : 0} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs, lineHeight: 19, fontWeight: '700' },
});
