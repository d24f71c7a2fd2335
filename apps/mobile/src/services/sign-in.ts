import { authRoutes, type Tokens } from '@flexshift/contract/auth';
import { callApi, callWithToken } from './api/client';
import { cacheFor, queryKeyOf } from './api/query-cache';
import { currentSession, endSession, saveSession } from './session';

/** Opens the app as the account that these tokens belong to. */
export async function signIn(tokens: Tokens): Promise<void> {
  const me = await callWithToken(authRoutes.me, {}, tokens.accessToken);
  const session = { accountId: me.id, tokens };
  await saveSession(session);
  cacheFor(session).client.setQueryData(queryKeyOf(authRoutes.me, {}), me);
  currentSession.set(session);
}

/** Takes effect at once. With no signal the server is not told, and the token expires there. */
export async function signOut(): Promise<void> {
  const refreshToken = currentSession.get()?.tokens.refreshToken;
  await endSession();
  if (refreshToken) callApi(authRoutes.logout, { refreshToken }).catch(() => {});
}
