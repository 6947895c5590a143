import { PALETTES, type Palette } from '@wealth/domain/brand';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../store/preferences';

export function useTheme(): { colors: Palette; scheme: 'light' | 'dark' } {
  const preference = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? system : preference;
  return { colors: PALETTES[scheme], scheme };
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
