import { sql } from 'kysely';
import { notify, type Notice } from '#modules/notices/notify';
import { isAdult, matches, seekersWhere } from '#modules/staffing/matching';
import { loadVacancy } from '#modules/staffing/vacancy';
import type { Task } from '#platform/module';

/** A task, because a trip suits seekers across the whole UK. */
export const announceTrips: Task<{ tripId: string; notice: Notice }> = {
  name: 'announce Hub trips',
  async run(ctx, { tripId, notice }) {
    const trip = await loadVacancy(ctx, tripId);
    const seekers = await seekersWhere(
      ctx,
      sql`w.mode <> 'flex'`,
      isAdult(ctx.now),
      matches(ctx, trip, trip.gaps, 'any'),
    );
    await notify(ctx, seekers, { ...notice, onceKey: `trip ${tripId}` });
  },
};
