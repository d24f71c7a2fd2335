import type { Context } from '#platform/context';

/** For a deleted account. */
export async function forgetQualifications(ctx: Context, workerId: string): Promise<void> {
  await ctx.db.deleteFrom('workerQualification').where('workerId', '=', workerId).execute();
}
