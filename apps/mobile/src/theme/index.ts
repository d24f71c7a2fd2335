import { createContext, use } from 'react';
import {
  Appearance,
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { createSavedStore, useStore } from '@/services/store';
import { useTextScale } from './text-size';
import { darkTheme, lightTheme, type Theme } from './tokens';

export { loadFonts, weights } from './fonts';
export { atTextScale, useTextScale } from './text-size';
export {
  MAX_TEXT_SCALE,
  contentWidth,
  radius,
  space,
  TOUCH_TARGET,
  type Space,
  type Tone,
} from './tokens';

export const themeChoice = createSavedStore<'system' | 'light' | 'dark'>('theme', 'system');

// A phone's own pickers, keyboard and dialogs follow the choice too.
themeChoice.subscribe(() => {
  const choice = themeChoice.get();
  if (Platform.OS !== 'web')
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
});

export const ThemeContext = createContext(lightTheme);

/** For the root of the app, which gives it to everything else. */
export function useChosenTheme(): Theme {
  const [choice, system] = [useStore(themeChoice), useColorScheme()];
  return (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return use(ThemeContext);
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

/** From here up, what sits side by side on a phone needs a line each. */
export function useIsTextLarge(): boolean {
  return useTextScale() >= 1.3;
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= 900;
}
