import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { createSavedStore, useStore } from '@/services/store';
import { darkTheme, lightTheme, type Theme } from './tokens';

export { loadFonts, weights } from './fonts';
export { contentWidth, radius, space, TOUCH_TARGET, type Space, type Tone } from './tokens';

export const themeChoice = createSavedStore<'system' | 'light' | 'dark'>('theme', 'system');

export function useTheme(): Theme {
  const choice = useStore(themeChoice);
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
}

/** Makes a hook that gives the styles for the current theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(stylesFor(lightTheme));
  const dark = StyleSheet.create(stylesFor(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= 900;
}
