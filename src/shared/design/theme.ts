import { type StyleSheet, useColorScheme as useSystemColorScheme } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from './tokens';
import { usePreference } from '../preferences/preferencesStore';

export function useColorScheme(): ColorScheme {
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreference('appearance');
  return appearance === 'system' ? systemScheme : appearance;
}

export function useColors(): Colors {
  return colorsByScheme[useColorScheme()];
}

/** Returns a hook that gives the style sheet of the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(colorsByScheme.light),
    dark: buildStyles(colorsByScheme.dark),
  };
  return function useStyles() {
    return stylesByScheme[useColorScheme()];
  };
}
