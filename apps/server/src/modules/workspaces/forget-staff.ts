import type { Context } from '#platform/context';
import { unassignDrafts } from './rota/drafts';

/** Erases what a workspace keeps about somebody beyond their `worker` row. */
export async function forgetStaff(ctx: Context, workerId: string): Promise<void> {
  await ctx.db.deleteFrom('staffNote').where('workerId', '=', workerId).execute();
  await ctx.db.deleteFrom('staffFile').where('workerId', '=', workerId).execute();
  await unassignDrafts(ctx, workerId);
}
