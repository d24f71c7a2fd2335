import { jwtVerify } from 'jose';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Actor, Services } from '#platform/context';
import type { Authenticate } from '#platform/http/routes';
import { unauthenticated } from '#platform/refusal';
import type { AccessClaims } from './sessions';

/** Checks a token's signature and session once, and remembers it until it expires or its session ends. */
export function createAuthenticator(services: Services): Authenticate {
  const { events, secrets } = services;
  const known = new LRUCache<string, { actor: Actor; expiresAtMs: number }>({ max: 20_000 });
  let endings = 0;
  events.subscribe('reconnected', () => {
    endings++;
    known.clear();
  });
  events.subscribe('sessionsEnded', ({ accountId }) => {
    endings++;
    for (const [token, { actor }] of [...known.entries()])
      if (actor.id === accountId) known.delete(token);
  });

  async function check(token: string): Promise<Actor> {
    const endingsBefore = endings;
    const { payload } = await jwtVerify<AccessClaims>(token, secrets.signingKey, {
      algorithms: ['HS256'],
    }).catch(() => Promise.reject(unauthenticated()));
    const session = await services.pool
      .updateTable('session')
      .set({ usedGeneration: sql`greatest(used_generation, ${payload.generation})` })
      .where('id', '=', payload.actor.sessionId)
      .returning('id')
      .executeTakeFirst();
    if (!session) throw unauthenticated();
    // A session that ended during the look-up may have been this one.
    if (endings === endingsBefore)
      known.set(token, { actor: payload.actor, expiresAtMs: (payload.exp ?? 0) * 1000 });
    return payload.actor;
  }

  return (token) => {
    const entry = known.get(token);
    // eslint-disable-next-line no-restricted-syntax -- tokens expire in real time
    return entry && entry.expiresAtMs > Date.now() ? entry.actor : check(token);
  };
}
