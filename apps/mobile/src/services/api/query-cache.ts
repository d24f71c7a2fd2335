import type { Route } from '@flexshift/contract/core/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { currentSession, type Session } from '../session';
import type { ApiError } from './errors';
import { serializeNewest } from './saved-queries';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const KEY_PREFIX = 'cache:';
const KEEP_FOR_MS = 14 * 24 * 60 * 60 * 1000;

interface AccountCache {
  /** Differs for each sign-in, even of the same account. */
  id: number;
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
}

export function queryKeyOf(route: Route, input: unknown): QueryKey {
  return [route.path, input];
}

let cachesMade = 0;
const caches = new WeakMap<Session, AccountCache>();
const signedOutCache = createCache(null);

/** Each sign-in has a cache of its own, so one account can never be shown another's data. */
export function cacheFor(session: Session | null): AccountCache {
  if (!session) return signedOutCache;
  const cache = caches.get(session) ?? createCache(session);
  caches.set(session, cache);
  return cache;
}

function createCache(session: Session | null): AccountCache {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    key: KEY_PREFIX + session?.accountId,
    storage: session && {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fall due after its account has signed out.
      async setItem(key, value) {
        if (currentSession.get() === session) await AsyncStorage.setItem(key, value);
      },
    },
    throttleTime: 300,
    serialize: (saved) =>
      serializeNewest(
        saved,
        ({ queryHash }) => !!client.getQueryCache().get(queryHash)?.getObserversCount(),
      ),
    retry: removeOldestQuery,
  });
  return {
    id: cachesMade++,
    client,
    persistOptions: {
      persister,
      maxAge: KEEP_FOR_MS,
      dehydrateOptions: {
        // By default a failed refetch would drop the very data that is needed offline.
        shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isPrivate,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

/** Removes from the device whatever any account but the signed-in one has left on it. */
export async function eraseOtherAccounts(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const kept = KEY_PREFIX + currentSession.get()?.accountId;
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== kept));
}
