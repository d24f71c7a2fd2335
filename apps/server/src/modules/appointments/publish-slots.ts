import type { Slot, slotRoutes } from '@flexshift/contract/appointments';
import type { Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import { addMinutes } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, invalid } from '#platform/refusal';
import { lockSlot, SLOT_COLUMNS } from './find-appointments';

export async function publishSlots(
  ctx: Context,
  { kind, start, minutes, count, place }: InputOf<typeof slotRoutes.publish>,
): Promise<Page<Slot>> {
  if (start <= ctx.now) throw invalid('in_the_past', 'That time has already passed', 'start');
  const slots = Array.from({ length: count }, (_, index) => ({
    ...{ tenantId: ctx.tenantId, kind, place },
    startsAt: addMinutes(start, index * minutes),
    endsAt: addMinutes(start, (index + 1) * minutes),
  }));
  return wholeList(await ctx.db.insertInto('slot').values(slots).returning(SLOT_COLUMNS).execute());
}

export function removeSlot(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    if ((await lockSlot(tx, id)).isTaken)
      throw conflict('slot_taken', 'Somebody has this slot. Move or cancel their booking first.');
    await tx.db.deleteFrom('slot').where('id', '=', id).execute();
    return { ok: true };
  });
}
