import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { MessageRow } from '@/components/feedback/MessageRow';
import { spacing } from '@/components/theme/tokens';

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

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onDismiss(message), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, message, onDismiss]);

  return (
    <MessageRow
      tone={tone}
      text={text}
      isTruncated={outcome === 'added' || outcome === 'duplicate'}
      action={action}
      style={styles.capsule}
      onDismiss={() => onDismiss(message)}
    />
  );
}

const styles = StyleSheet.create({
  capsule: { position: 'absolute', top: spacing.xs, left: spacing.sm, right: spacing.sm },
});
