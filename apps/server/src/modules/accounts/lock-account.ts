import type { Context } from '#platform/context';
import { unauthenticated } from '#platform/refusal';

/** Keeps applying and deleting apart, so that no profile is made for an account that has just gone. */
export async function lockAccount(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .selectFrom('account')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => unauthenticated());
}
