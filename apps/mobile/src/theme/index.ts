import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { createSavedStore, createStore, useStore } from '@/services/store';
import { darkTheme, lightTheme, type Theme } from './tokens';

export { loadFonts, weights } from './fonts';
export { contentWidth, radius, space, TOUCH_TARGET, type Space, type Tone } from './tokens';

export const themeChoice = createSavedStore<'system' | 'light' | 'dark'>('theme', 'system');

function chosenTheme(): Theme {
  const choice = themeChoice.get();
  return (choice === 'system' ? Appearance.getColorScheme() : choice) === 'dark'
    ? darkTheme
    : lightTheme;
}

// One listener serves every component. On the web, useColorScheme adds one for each, at each render.
const currentTheme = createStore(chosenTheme());
themeChoice.subscribe(() => currentTheme.set(chosenTheme()));
Appearance.addChangeListener(() => currentTheme.set(chosenTheme()));

export function useTheme(): Theme {
  return useStore(currentTheme);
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
