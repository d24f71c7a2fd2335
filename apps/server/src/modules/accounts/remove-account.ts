import { endSessions } from '#modules/auth/sessions';
import type { Context } from '#platform/context';

/** Removing the account row takes its sessions, notices, links and other personal rows with it. */
export async function removeAccount(ctx: Context, id: string): Promise<void> {
  await endSessions(ctx, id);
  await ctx.db.deleteFrom('firstReply').where('accountId', '=', id).execute();
  await ctx.db.deleteFrom('account').where('id', '=', id).execute();
}
