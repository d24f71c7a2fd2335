import { authRoutes } from '@flexshift/contract/auth';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Brand } from '@/components/Brand';
import { Button, QueryView, Stack } from '@/components/ui';
import { AccountContext } from '@/contexts/AccountContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cacheFor, eraseOtherAccounts } from '@/services/api/query-cache';
import { eraseSharedFiles } from '@/services/device/files';
import { currentSession } from '@/services/session';
import { signOut } from '@/services/sign-in';
import { useStore } from '@/services/store';
import { currentToast } from '@/services/toast';
import { AppNavigator } from './AppNavigator';
import { forgetLaunchLink } from './launch-link';
import { tabsFor } from './tabs';

const ACCOUNT_REFRESH_MS = 60_000;

/** Gives whoever is signed in their own cache and screens. */
export function SessionRoot(): ReactNode {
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
  useEffect(() => forgetLaunchLink, []);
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
