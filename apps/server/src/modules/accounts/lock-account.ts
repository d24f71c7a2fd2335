import type { Context } from '#platform/context';
import { unauthenticated } from '#platform/refusal';

/** Makes its changes take turns, so that no profile or session is made for an account as it just was. */
export async function lockAccount(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .selectFrom('account')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => unauthenticated());
}
