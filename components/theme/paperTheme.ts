import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    secondary: colors.accent,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.placeholder,
    outline: colors.inputBorder,
    error: colors.danger,
  },
};
