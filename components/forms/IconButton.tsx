import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/feedback/CountBadge';
import { Touchable, type TouchableProps } from '@/components/layout/Touchable';
import type { Icon } from '@/components/theme/icons';
import { colors, radii, tones } from '@/components/theme/tokens';

import { useDeferredPress } from './photoLoading';

const VARIANTS = {
  neutral: tones.neutral,
  plain: { fill: colors.transparent, border: colors.transparent, text: colors.secondaryText },
  onBrand: { fill: colors.onBrandFill, border: colors.onBrandBorder, text: colors.onBrand },
  onCamera: { fill: colors.navy, border: colors.onBrandBorder, text: colors.onBrand },
  accent: { fill: colors.accent, border: colors.accent, text: colors.navy },
};

interface IconButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  icon: Icon;
  label: string;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
  onPress(): unknown;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  variant = 'neutral',
  badgeCount = 0,
  isDisabled,
  isRepeatable,
  onPress,
}: IconButtonProps) {
  const { t } = useTranslation();
  const { fill, border, text } = VARIANTS[variant];
  const { isDeferred, handlePress } = useDeferredPress(onPress);
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, total: badgeCount }) : label}
      disabled={isDisabled || isDeferred}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <ButtonIcon size={22} color={text} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card, borderWidth: 1 },
});
