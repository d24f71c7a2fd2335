import { authRoutes } from '@flexshift/contract/auth';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { handle, type Module } from '#platform/module';
import { describeMe } from './describe-me';
import { logOut, refreshSession, SESSION_HAS_LAPSED } from './sessions';
import { logIn, register } from './sign-in';

function forgetExpired({ db }: Context): Promise<unknown> {
  return sql`
    with sessions as (delete from session where ${SESSION_HAS_LAPSED}),
      replies as (delete from first_reply where kept_at < now() - interval '2 days')
    delete from throttle where resets_at < now()`.execute(db);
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
