import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { IsCoveredContext } from '@/components/sheets/SheetHost';
import { TONE_ICONS } from '@/components/theme/icons';
import { radii, sizes, spacing, tones } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

import { CurrentToastContext } from './Toaster';

/** The current toast, for a `StatusArea`. Under a sheet it renders nothing, because the sheet shows it. */
export function Toast() {
  const toast = use(CurrentToastContext);
  if (!toast || use(IsCoveredContext)) return null;
  const { tone, text, action, isLowPriority, onDismiss } = toast;
  const ToneIcon = TONE_ICONS[tone];

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row role="status" style={[styles.toast, toneStyles[tone], action && styles.withAction]}>
      <ToneIcon size={20} color={tones[tone].text} />
      <AppText
        variant="captionStrong"
        color={tones[tone].text}
        numberOfLines={isLowPriority ? 2 : 0}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && <Button variant="text" isCompact label={action.label} onPress={handleAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter, borderRadius: radii.card },
  withAction: { paddingRight: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.xs, fontSize: 14 },
});
