import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { TONE_ICONS } from '@/components/theme/icons';
import { radii, sizes, spacing, tones } from '@/components/theme/tokens';

export type ScanOutcome = 'added' | 'duplicate' | 'warning' | 'refused';

export interface ScanMessage {
  outcome: ScanOutcome;
  text: string;
  action?: { label: string; onPress(): void };
}

const APPEARANCES = {
  added: { tone: 'success', durationMs: 5000 },
  duplicate: { tone: 'warning', durationMs: 2500 },
  warning: { tone: 'warning', durationMs: 8000 },
  refused: { tone: 'danger', durationMs: 8000 },
} as const;

/** The result of the latest scan, along the top edge of the camera. `onDismiss` must keep its identity. */
export function ScanMessageCapsule({
  message,
  onDismiss,
}: {
  message: ScanMessage;
  onDismiss(message: ScanMessage): void;
}) {
  const { action, outcome, text } = message;
  const { tone, durationMs } = APPEARANCES[outcome];
  const ToneIcon = TONE_ICONS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onDismiss(message), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, message, onDismiss]);

  function runAction(): void {
    onDismiss(message);
    action?.onPress();
  }

  return (
    <Row gap="sm" role="status" style={[styles.capsule, { backgroundColor: tones[tone].fill }]}>
      <ToneIcon size={22} color={tones[tone].text} />
      <AppText
        color={tones[tone].text}
        numberOfLines={outcome === 'refused' || outcome === 'warning' ? undefined : 2}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: spacing.xs, fontWeight: '700' },
});
