import type { Me } from '@flexshift/contract/auth';
import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTheme } from '@/theme';
import { AppMapContext, mapFor, TABS, type AppMap } from './app-map';
import { coverable, coveringOptions } from './covering';
import { forgetLaunchLink, keepArrivingLinks, takeLaunchPath } from './launch-link';
import { LazyScreen, loadScreen } from './LazyScreen';
import { screens } from './registry';
import type { ScreenDefinition } from './screen';
import { ScreenHost } from './ScreenHost';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const screenOptions = { headerShown: false, ...coveringOptions };
const PRELOAD_AFTER_MS = 1500;

interface AppNavigatorProps {
  /** Fixed for the navigator's life: give it a new key when the account or its stage changes. */
  me: Me | null;
}

export function AppNavigator({ me }: AppNavigatorProps): ReactNode {
  const [map] = useState(() => mapFor(me, screens));
  const [initialState] = useState<InitialState>(() => {
    const path = takeLaunchPath(map.links, !!me);
    return (path && getStateFromPath(path, map.links)) || { routes: [{ name: map.root }] };
  });
  useEffect(() => (map.root === TABS ? undefined : keepArrivingLinks(map.links)), [map]);
  const linking = useMemo(() => ({ prefixes: ['flexshift://'], config: map.links }), [map]);
  usePreloadedScreens(map);

  return (
    <AppMapContext value={map}>
      <NavigationContainer
        theme={useNavigationTheme()}
        linking={linking}
        initialState={initialState}
        onStateChange={me ? forgetLaunchLink : undefined}
        documentTitle={{
          formatter: (options) => [options?.title, 'Flexshift'].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator
          initialRouteName={map.root}
          screenOptions={screenOptions}
          screenLayout={coverable}
        >
          {me && <Stack.Screen name={TABS} component={TabNavigator} />}
          {map.stacked.map((name) => (
            <Stack.Screen key={name} name={name}>
              {({ route }) => (
                <ScreenHost isRoot={name === map.root}>
                  <LazyScreen
                    definition={map.screens[name] as ScreenDefinition}
                    params={route.params}
                  />
                </ScreenHost>
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppMapContext>
  );
}

/** Fetches this account's other screens once the first is up, so they open at once, and offline. */
function usePreloadedScreens({ tabs, stacked, screens: own }: AppMap): void {
  useEffect(() => {
    const timer = setTimeout(async () => {
      for (const name of [...tabs.map(({ screen }) => screen), ...stacked]) {
        await loadScreen(own[name] as ScreenDefinition).catch(() => {});
      }
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [tabs, stacked, own]);
}

function useNavigationTheme(): Theme {
  const { isDark, colours, tones } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: tones.primary.text,
        background: colours.page,
        card: colours.card,
        text: colours.heading,
        border: colours.border,
        notification: colours.dangerFill,
      },
    }),
    [isDark, colours, tones],
  );
}
