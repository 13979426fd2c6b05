export const colors = {
  brand: '#4B3A34',
  accent: '#F4A261',
  selected: '#FFF8EE',
  navy: '#0B1C2D',
  teal: '#1A7A70',
  page: '#F8FAFC',
  card: '#FFFFFF',
  signInPanel: '#F1FAEE',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  track: '#F1F5F9',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholder: '#64748B',
  link: '#1D4ED8',
  danger: '#B42318',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#DCD5D2',
  onBrandFill: 'rgba(255, 255, 255, 0.12)',
  onBrandBorder: 'rgba(255, 255, 255, 0.22)',
  backdrop: 'rgba(11, 28, 45, 0.6)',
  transparent: 'transparent',
} as const;

export const tones = {
  success: { text: '#047857', fill: '#ECFDF5', border: '#A7F3D0' },
  warning: { text: '#92400E', fill: '#FEF3C7', border: '#FDE68A' },
  info: { text: '#1D4ED8', fill: '#EFF6FF', border: '#BFDBFE' },
  danger: { text: colors.danger, fill: '#FEF3F2', border: '#FECDCA' },
  neutral: { text: colors.secondaryText, fill: colors.track, border: colors.border },
  brand: { text: colors.brand, fill: colors.selected, border: '#FBD9BC' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, cardGap: 10, md: 12, gutter: 16, lg: 20, xl: 28 } as const;

export const radii = { chip: 8, tile: 12, card: 14, pill: 20, panel: 24 } as const;

export const sizes = { touchTarget: 48, control: 56, header: 60, column: 130 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const HEADING_FONT_FAMILY = 'Montserrat_800ExtraBold';
