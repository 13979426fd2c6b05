import {
  createTheme,
  darken,
  lighten,
  type CSSVariablesResolver,
  type MantineColorsTuple,
} from '@mantine/core';

import { colors, radii, sizes, spacing, tones } from '@/components/theme/tokens';

/** Mantine fills with shade 6 and hovers with shade 7. */
function createShades(color: string): MantineColorsTuple {
  const getTint = (amount: number) => lighten(color, amount);
  return [
    getTint(0.94),
    getTint(0.88),
    getTint(0.75),
    getTint(0.6),
    getTint(0.4),
    getTint(0.2),
    color,
    darken(color, 0.2),
    darken(color, 0.3),
    darken(color, 0.4),
  ];
}

export const mantineTheme = createTheme({
  colors: { brand: createShades(colors.brand), danger: createShades(colors.danger) },
  primaryColor: 'brand',
  black: colors.text,
  radius: { md: `${radii.chip}px`, lg: `${radii.card}px`, xl: `${radii.panel}px` },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: {
    fontFamily: 'Montserrat, sans-serif',
    fontWeight: '800',
    sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' } },
  },
  components: {
    Paper: { defaultProps: { radius: 'lg' } },
    Modal: { defaultProps: { radius: 'lg', padding: 'lg', yOffset: sizes.header + spacing.sm } },
    // A separator would also stand at the start of a wrapped row.
    SegmentedControl: { defaultProps: { withItemsBorders: false } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--color-page': colors.page,
    '--color-border': colors.border,
    '--color-input-border': colors.inputBorder,
    '--color-selected': colors.selected,
    '--color-selected-border': tones.brand.border,
    '--color-accent': colors.accent,
    '--color-on-accent': colors.navy,
    '--color-on-brand': colors.onBrand,
    '--color-on-brand-fill': colors.onBrandFill,
  },
  light: {
    '--mantine-color-dimmed': colors.secondaryText,
    '--mantine-color-placeholder': colors.placeholder,
    '--mantine-color-error': colors.danger,
    '--mantine-color-anchor': colors.link,
  },
  dark: {},
});
