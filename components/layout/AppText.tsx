import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, HEADING_FONT_FAMILY } from '@/components/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[styles.base, variants[variant], isCentered && styles.centered, !!color && { color }, style]}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: HEADING_FONT_FAMILY, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 18, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
    color: colors.secondaryText,
  },
});

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
