import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { Touchable } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, sizes, spacing, tones } from '@/components/theme/tokens';

import { useDeferredPress } from './photoLoading';

const VARIANTS = {
  primary: { fill: colors.brand, border: colors.brand, text: colors.onBrand },
  accent: { fill: colors.accent, border: colors.accent, text: colors.navy },
  secondary: { fill: colors.track, border: colors.border, text: colors.text },
  danger: tones.danger,
  success: tones.success,
  text: { fill: colors.transparent, border: colors.transparent, text: colors.link },
};

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  icon?: Icon;
  variant?: keyof typeof VARIANTS;
  /** The height for a button inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): unknown;
}

/** Paper's button truncates its label to one line, which Spanish and large text do not fit. This one wraps. */
export function Button({
  label,
  accessibilityLabel,
  icon: ButtonIcon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  onPress,
}: ButtonProps) {
  const { fill, border, text } = VARIANTS[variant];
  const { isDeferred, handlePress } = useDeferredPress(onPress);
  const isBusy = isLoading || isDeferred;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, !isCompact && styles.large, { backgroundColor: fill, borderColor: border }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={20} color={text} />
      ) : (
        ButtonIcon && <ButtonIcon size={20} strokeWidth={2.4} color={text} style={styles.icon} />
      )}
      <AppText variant="label" color={text} isCentered={!ButtonIcon}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  large: { minHeight: sizes.control },
  icon: { flexShrink: 0 },
});
