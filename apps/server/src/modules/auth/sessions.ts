import { timingSafeEqual } from 'node:crypto';
import type { Tokens } from '@flexshift/contract/auth';
import { SignJWT } from 'jose';
import { sql } from 'kysely';
import type { Actor, Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { unauthenticated } from '#platform/refusal';
import { signatureOf } from '#platform/secrets';

declare module '#platform/database/events' {
  interface Topics {
    /** Some of an account's sessions have ended: check each again. */
    sessionsEnded: { accountId: string };
  }
}

const ACCESS_TOKEN_LIFE = '15m';
// Every process looks through its tokens for each ending, so a backlog is spread out.
const LAPSES_PER_SWEEP = 500;
const SESSION_HAS_LAPSED = sql<boolean>`(refreshed_at < now() - interval '30 days' or started_at < now() - interval '90 days')`;

export interface AccessClaims {
  actor: Actor;
  generation: number;
}

function refreshTokenOf(ctx: Context, sessionId: string, generation: number): string {
  const name = `${sessionId}.${generation}`;
  return `${name}.${signatureOf(ctx.services.secrets.signingKey, `refresh ${name}`)}`;
}

function readRefreshToken(
  ctx: Context,
  token: string,
): { sessionId: string; generation: number } | null {
  const [sessionId = '', generation] = token.split('.');
  const [given, expected] = [
    Buffer.from(token),
    Buffer.from(refreshTokenOf(ctx, sessionId, Number(generation))),
  ];
  return given.length === expected.length && timingSafeEqual(given, expected)
    ? { sessionId, generation: Number(generation) }
    : null;
}

async function tokensFor(
  ctx: Context,
  accountId: string,
  sessionId: string,
  generation: number,
): Promise<Tokens> {
  const account = await ctx.db
    .selectFrom('account')
    .select(['id', 'role', 'tenantId', 'orgId'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const claims: AccessClaims = { actor: { ...account, sessionId }, generation };
  const accessToken = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(accountId)
    .setExpirationTime(ACCESS_TOKEN_LIFE)
    .sign(ctx.services.secrets.signingKey);
  return { accessToken, refreshToken: refreshTokenOf(ctx, sessionId, generation) };
}

export async function startSession(
  ctx: Context,
  account: { id: string; tenantId: string },
): Promise<Tokens> {
  const session = await ctx.db
    .insertInto('session')
    .values({ accountId: account.id, tenantId: account.tenantId })
    .returning(['id', 'generation'])
    .executeTakeFirstOrThrow();
  return tokensFor(ctx, account.id, session.id, session.generation);
}

/** Ends an account's sessions in every process at once: all of them, all but one, or only one. */
export async function endSessions(
  ctx: Context,
  accountId: string,
  which: { except?: string; only?: string } = {},
): Promise<void> {
  let sessions = ctx.db.deleteFrom('session').where('accountId', '=', accountId);
  if (which.except) sessions = sessions.where('id', '<>', which.except);
  if (which.only) sessions = sessions.where('id', '=', which.only);
  await sessions.execute();
  await ctx.services.events.publish(ctx.db, 'sessionsEnded', { accountId });
  ctx.services.events.emit('sessionsEnded', { accountId });
}

/** A chat socket needs no refresh, so it would otherwise outlive its session. */
export async function endLapsedSessions(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .selectFrom('session')
    .select(['id', 'accountId'])
    .where(SESSION_HAS_LAPSED)
    .limit(LAPSES_PER_SWEEP)
    .execute();
  for (const { id, accountId } of lapsed) await endSessions(ctx, accountId, { only: id });
}

/**
 * A spent refresh token means that it was stolen or that its reply was lost. It is forgiven while
 * the tokens that replaced it have never been used; otherwise the session ends for both holders.
 */
export async function refreshSession(
  ctx: Context,
  { refreshToken }: { refreshToken: string },
): Promise<Tokens> {
  const given = readRefreshToken(ctx, refreshToken);
  const tokens =
    given &&
    (await inTransaction(ctx, async (tx) => {
      const session = await tx.db
        .selectFrom('session')
        .selectAll()
        .where('id', '=', given.sessionId)
        .where((row) => row.not(SESSION_HAS_LAPSED))
        .forUpdate()
        .executeTakeFirst();
      if (!session) return null;
      const replyWasLost =
        given.generation === session.generation - 1 && session.usedGeneration < session.generation;
      if (given.generation !== session.generation && !replyWasLost) {
        await endSessions(tx, session.accountId, { only: session.id });
        return null;
      }
      const generation = given.generation + 1;
      await tx.db
        .updateTable('session')
        .set({ generation, refreshedAt: sql`now()` })
        .where('id', '=', session.id)
        .execute();
      return tokensFor(tx, session.accountId, session.id, generation);
    }));
  if (!tokens) throw unauthenticated();
  return tokens;
}

export async function logOut(
  ctx: Context,
  { refreshToken }: { refreshToken: string },
): Promise<{ ok: true }> {
  const given = readRefreshToken(ctx, refreshToken);
  const session =
    given &&
    (await ctx.db
      .selectFrom('session')
      .select(['id', 'accountId'])
      .where('id', '=', given.sessionId)
      .executeTakeFirst());
  if (session) await endSessions(ctx, session.accountId, { only: session.id });
  return { ok: true };
}
