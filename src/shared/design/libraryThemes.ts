import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colorsByScheme, type ColorScheme, fixedColors, fontFamilies } from './tokens';

export function buildMaterialTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = colorsByScheme[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      secondary: colors.secondary,
      secondaryContainer: colors.secondaryTint,
      onSecondaryContainer: colors.secondary,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.hairline,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.hairline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colorsByScheme[scheme === 'dark' ? 'light' : 'dark'].primaryPressed,
      backdrop: fixedColors.backdrop,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
}

export function buildNavigationTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}
