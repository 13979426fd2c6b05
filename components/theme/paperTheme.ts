import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './tokens';

// `DefaultTheme` is `MD3LightTheme`, a name for which the Babel plugin would import all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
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
