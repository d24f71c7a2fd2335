import { authRoutes } from '@flexshift/contract/auth';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Brand } from '@/components/Brand';
import { Button, QueryView, Stack } from '@/components/ui';
import { loadIcons } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/ToastHost';
import { AccountContext } from '@/contexts/AccountContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { AppNavigator } from '@/navigation/AppNavigator';
import { readLaunchLink } from '@/navigation/launch-link';
import { tabsFor } from '@/navigation/tabs';
import { watchConnection } from '@/services/api/connection';
import { cacheFor, eraseOtherAccounts } from '@/services/api/query-cache';
import { clockOffsetMs } from '@/services/clock';
import { eraseSharedFiles } from '@/services/device/files';
import { keepOfflineCopy } from '@/services/device/offline-copy';
import { currentSession, restoreSession } from '@/services/session';
import { signOut } from '@/services/sign-in';
import { useStore } from '@/services/store';
import { currentToast } from '@/services/toast';
import { loadFonts, themeChoice, ThemeContext, useChosenTheme } from '@/theme';

const ACCOUNT_REFRESH_MS = 60_000;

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

function SessionRoot(): ReactNode {
  const session = useStore(currentSession);
  const cache = cacheFor(session);
  useEffect(() => {
    void eraseOtherAccounts();
    if (session) return () => currentToast.set(null);
    eraseSharedFiles();
  }, [session]);

  return (
    <PersistQueryClientProvider
      key={cache.id}
      client={cache.client}
      persistOptions={cache.persistOptions}
    >
      {session ? <SignedIn /> : <AppNavigator me={null} />}
    </PersistQueryClientProvider>
  );
}

function SignedIn(): ReactNode {
  const isRestoring = useIsRestoring();
  const account = useApiQuery(authRoutes.me, {}, { refetchInterval: ACCOUNT_REFRESH_MS });
  const me = account.data;
  if (isRestoring) return null;
  if (!me) {
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <Stack align="center">
          <Brand />
          <QueryView query={account}>{() => null}</QueryView>
          <Button label="Sign out" variant="link" onPress={signOut} />
        </Stack>
      </View>
    );
  }
  return (
    <AccountContext value={me}>
      <AppNavigator key={JSON.stringify(tabsFor(me))} me={me} />
    </AccountContext>
  );
}
