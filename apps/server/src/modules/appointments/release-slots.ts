import type { Context } from '#platform/context';

/** Cancels every appointment that a worker still has booked. */
export async function releaseSlots(ctx: Context, workerId: string): Promise<void> {
  await ctx.db
    .updateTable('appointment')
    .set({ state: 'cancelled' })
    .where((row) => row.and({ workerId, tenantId: ctx.tenantId, state: 'booked' }))
    .execute();
}
