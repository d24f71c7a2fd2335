import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIcons } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { readLaunchLink } from '@/navigation/launch-link';
import { SessionRoot } from '@/navigation/SessionRoot';
import { watchConnection } from '@/services/api/connection';
import { clockOffsetMs } from '@/services/clock';
import { keepOfflineCopy } from '@/services/device/offline-copy';
import { restoreSession } from '@/services/session';
import { loadFonts, themeChoice, ThemeContext, useChosenTheme } from '@/theme';

// Otherwise it gives way to the first render, which is empty.
void preventAutoHideAsync();

export function App(): ReactNode {
  const theme = useChosenTheme();
  const [isReady, setReady] = useState(false);
  useEffect(watchConnection, []);
  useEffect(() => {
    // Whatever cannot be restored starts afresh, which is better than not starting.
    void Promise.allSettled([
      loadFonts(),
      loadIcons(),
      restoreSession(),
      readLaunchLink(),
      themeChoice.restore(),
      clockOffsetMs.restore(),
    ]).then(() => setReady(true));
    keepOfflineCopy().catch(() => {});
  }, []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider style={{ backgroundColor: theme.colours.page }}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {isReady && <SessionRoot />}
        <ToastHost />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
