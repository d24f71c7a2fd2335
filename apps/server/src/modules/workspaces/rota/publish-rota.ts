import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql } from 'kysely';
import { bookShifts } from '#modules/bookings/book-shifts';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { notifyEach } from '#modules/notices/notify';
import { createRequests } from '#modules/requests/create-request';
import type { Context } from '#platform/context';
import { problemsOf } from './check-drafts';
import { loadDrafts, weekOf, withRotaLocked, type Draft } from './drafts';

export function describeShift(shift: Pick<Draft, 'startsAt' | 'endsAt' | 'siteName'>): string {
  return `${formatDay(shift.startsAt)}, ${formatTimes(shift.startsAt, shift.endsAt)} at ${shift.siteName}`;
}

/** Turns drafts, each with an employee, into booked shifts. Gives the shifts' ids. */
export async function bookDrafts(ctx: Context, drafts: Draft[]): Promise<string[]> {
  if (drafts.length === 0) return [];
  const requests = await createRequests(
    ctx,
    drafts.map(({ siteId, roleId, startsAt, endsAt, breakMinutes }) => ({
      ...{ siteId, roleId, breakMinutes },
      kind: 'oneOff',
      headcount: 1,
      shifts: [{ startsAt, endsAt }],
    })),
  );
  const made = requests.flatMap(({ shifts }, index) =>
    shifts.map(({ id }) => ({ id, workerId: drafts[index]?.workerId as string })),
  );
  for (const [workerId, own] of groupBy(made, (shift) => shift.workerId))
    await bookShifts(ctx, { workerId, shiftIds: own.map(({ id }) => id), source: 'assigned' });
  await ctx.db
    .deleteFrom('rotaDraft')
    .where('id', '=', sql<string>`any(${drafts.map(({ id }) => id)})`)
    .execute();
  return made.map(({ id }) => id);
}

/** One notice for each employee. */
export function announce(ctx: Context, drafts: Draft[]): Promise<void> {
  return notifyEach(
    ctx,
    [...groupBy(drafts, ({ workerId }) => workerId as string)].map(([accountId, own]) => ({
      accountId,
      kind: 'shift',
      title: `${countOf(own.length, 'new shift')} on your rota`,
      body: own.map(describeShift).join('\n'),
      link: '/schedule',
    })),
  );
}

export function publishRota(
  ctx: Context,
  { weekStart }: { weekStart: PlainDate },
): Promise<{ published: number; held: number }> {
  return withRotaLocked(ctx, async (tx) => {
    const drafts = await loadDrafts(tx, weekOf(weekStart));
    await lockWorkers(
      tx,
      drafts.flatMap(({ workerId }) => workerId ?? []),
    );
    const problems = await problemsOf(tx, drafts);
    const ready = drafts.filter(({ id }) => !problems.has(id));
    await bookDrafts(tx, ready);
    await announce(tx, ready);
    return { published: ready.length, held: problems.size };
  });
}
