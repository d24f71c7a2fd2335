import { authRoutes } from '@flexshift/contract/auth';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { handle, type Module } from '#platform/module';
import { describeMe } from './describe-me';
import { endLapsedSessions, logOut, refreshSession } from './sessions';
import { logIn, register } from './sign-in';

async function forgetExpired(ctx: Context): Promise<void> {
  await endLapsedSessions(ctx);
  await sql`
    with replies as (delete from first_reply where kept_at < now() - interval '2 days')
    delete from throttle where resets_at < now()`.execute(ctx.db);
}

export const auth: Module = {
  handlers: [
    handle(authRoutes.register, register),
    handle(authRoutes.login, logIn),
    handle(authRoutes.refresh, refreshSession),
    handle(authRoutes.logout, logOut),
    handle(authRoutes.me, describeMe),
  ],
  sweeps: [{ name: 'forget expired sessions and counters', agencyOnly: true, run: forgetExpired }],
};
