import { authRoutes } from '@flexshift/contract/auth';
import {
  IDEMPOTENCY_HEADER,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@flexshift/contract/core/route';
import {
  currentSession,
  endSession,
  readSavedSession,
  saveSession,
  type Session,
} from '../session';
import { toast } from '../toast';
import { ApiError, failures } from './errors';
import { send } from './http';

/** Calls a route as the signed-in account. A 401 leads to one refresh and one retry. */
export async function callApi<R extends Route>(
  route: R,
  input: InputOf<R>,
  idempotencyKey?: string,
): Promise<ReplyOf<R>> {
  if (route.access === 'public') return callWithToken(route, input, undefined, idempotencyKey);
  const session = currentSession.get();
  if (!session) throw new ApiError(401, failures.signedOut);

  const { accessToken } = session.tokens;
  const attempt = (): Promise<ReplyOf<R>> =>
    callWithToken(route, input, session.tokens.accessToken, idempotencyKey);
  const reply = await attempt().catch(async (error: ApiError) => {
    if (error.status !== 401) throw error;
    requireCurrent(session);
    // Another call may have refreshed the tokens while this one was out.
    if (session.tokens.accessToken === accessToken) await refreshOnce(session);
    return attempt();
  });
  requireCurrent(session);
  return reply;
}

export function callWithToken<R extends Route>(
  route: R,
  input: InputOf<R>,
  accessToken?: string,
  idempotencyKey?: string,
): Promise<ReplyOf<R>> {
  return send(route, input, {
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
  });
}

function requireCurrent(session: Session): void {
  if (currentSession.get() !== session) throw new ApiError(401, failures.signedOut);
}

const refreshes = new WeakMap<Session, Promise<void>>();

function refreshOnce(session: Session): Promise<void> {
  const refresh =
    refreshes.get(session) ?? refreshTokens(session).finally(() => refreshes.delete(session));
  refreshes.set(session, refresh);
  return refresh;
}

async function refreshTokens(session: Session): Promise<void> {
  // Another browser tab may have spent this tab's refresh token, and saved the next.
  const saved = await readSavedSession();
  const { refreshToken } = (saved?.accountId === session.accountId ? saved : session).tokens;
  try {
    session.tokens = await send(authRoutes.refresh, { refreshToken });
  } catch (error) {
    const wasRefused = error instanceof ApiError && !error.isTemporary;
    if (wasRefused && currentSession.get() === session) {
      await endSession();
      toast('You have been signed out. Please sign in again.', { kind: 'notice' });
    }
    throw error;
  }
  requireCurrent(session);
  await saveSession(session);
}
