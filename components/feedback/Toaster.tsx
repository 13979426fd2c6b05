import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { TONE_ICONS } from '@/components/theme/icons';
import { radii, sizes, spacing, tones } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';
import { ToasterContext, type ToastMessage } from '@/hooks/interface/useToaster';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

function ToastCapsule({ message, onDismiss }: { message: ToastMessage; onDismiss(): void }) {
  const { tone, text, action } = message;
  const insets = useSafeAreaInsets();
  const ToneIcon = TONE_ICONS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      onDismiss,
      message.action || message.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(150)}
      role="status"
      style={[styles.capsule, toneStyles[tone], { top: insets.top + 6 }]}
    >
      <Row isFlexible style={styles.message}>
        <ToneIcon size={22} color={tones[tone].text} />
        <AppText color={tones[tone].text} numberOfLines={tone === 'success' ? 3 : 0} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {action && <Button variant="text" isCompact label={action.label} onPress={handleAction} />}
    </Animated.View>
  );
}

/** Shows the latest toast above `children`. Taps pass through it, so it never delays the next action. */
export function Toaster({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const dismissToast = useCallback(() => setMessage(null), []);
  return (
    <ToasterContext value={setMessage}>
      {children}
      <View style={styles.layer}>
        {message && <ToastCapsule message={message} onDismiss={dismissToast} />}
      </View>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  capsule: {
    marginHorizontal: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, pointerEvents: 'none' },
  text: { flex: 1, fontWeight: '700' },
});
