import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { eraseCaseNotes } from '#modules/attendance/cases';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { forgetQualifications } from '#modules/qualifications/forget-qualifications';
import type { Context } from '#platform/context';
import { conflict } from '#platform/refusal';
import { changeStatus } from './change-status';
import { updateWorker } from './update-worker';

/** Leaves only what pay records need. Payroll settles a leaver's wages and holiday in its next run. */
export async function forgetWorker(ctx: Context, id: string): Promise<void> {
  await lockWorkers(ctx, [id]);
  const worker = await ctx.db
    .selectFrom('worker')
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('booking')
          .select('id')
          .where('workerId', '=', id)
          .where('state', '=', 'checkedIn'),
      ).as('isOnShift'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
  // A seeker who never applied has no worker row.
  if (!worker) return;
  if (worker.isOnShift)
    throw conflict('on_shift', 'Check out of your shift first, so that its hours are paid');
  await changeStatus(ctx, id, 'left', { summary: 'Deleted their account' });
  await eraseCaseNotes(ctx, id);
  await forgetQualifications(ctx, id);
  await updateWorker(ctx, id, {
    name: FORMER_USER,
    phone: null,
    postcode: null,
    skills: [],
    availability: null,
    statusReason: null,
    deletedAt: ctx.now,
  });
}
