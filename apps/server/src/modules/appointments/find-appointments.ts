import type { Appointment, Slot } from '@flexshift/contract/appointments';
import type { Context } from '#platform/context';
import { invalid, notFound } from '#platform/refusal';

export const SLOT_COLUMNS = ['slot.id', 'slot.kind', 'startsAt', 'endsAt', 'place'] as const;

const MOST_SHOWN = 50;

export function isSeeker({ actor }: Context): boolean {
  return actor?.role === 'seeker';
}

/** A seeker acts for themselves, and a manager says for whom. */
export function whoseAppointments(ctx: Context, workerId?: string): string {
  const id = isSeeker(ctx) ? ctx.actor?.id : workerId;
  if (!id) throw invalid('invalid_input', 'Say who the appointment is for', 'workerId');
  if (workerId && workerId !== id) throw notFound('person');
  return id;
}

/** Latest first. A worker's leave out the cancelled ones. */
export function findAppointments(
  ctx: Context,
  wanted: { workerId: string } | { id: string },
): Promise<Appointment[]> {
  const query = ctx.db
    .selectFrom('appointment')
    .innerJoin('slot', 'slot.id', 'appointment.slotId')
    .select(['appointment.id', 'slot.kind', 'startsAt', 'endsAt', 'place', 'workerId', 'state'])
    .where('appointment.tenantId', '=', ctx.tenantId)
    .orderBy('startsAt', 'desc')
    .limit(MOST_SHOWN);
  return 'id' in wanted
    ? query.where('appointment.id', '=', wanted.id).execute()
    : query.where('workerId', '=', wanted.workerId).where('state', '<>', 'cancelled').execute();
}

export async function findAppointment(ctx: Context, id: string): Promise<Appointment> {
  const [found] = await findAppointments(ctx, { id });
  if (!found || (isSeeker(ctx) && found.workerId !== ctx.actor?.id)) throw notFound('appointment');
  return found;
}

export async function lockSlot(
  ctx: Context,
  id: string,
): Promise<Slot & { isTaken: boolean; appointmentId?: string }> {
  const slot = await ctx.db
    .selectFrom('slot')
    .select(SLOT_COLUMNS)
    .where((row) => row.and({ id, tenantId: ctx.tenantId }))
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('slot'));
  // A statement of its own, so that it sees a booking made while it waited for the lock.
  const holder = await ctx.db
    .selectFrom('appointment')
    .select('id')
    .where('slotId', '=', id)
    .where('state', '<>', 'cancelled')
    .executeTakeFirst();
  return { ...slot, isTaken: !!holder, appointmentId: holder?.id };
}
