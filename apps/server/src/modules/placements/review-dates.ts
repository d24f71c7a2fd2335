import type { WorkDate } from '@flexshift/contract/placements';
import { checkShifts } from '@flexshift/rules/eligibility/check';
import { countOf, formatDay } from '@flexshift/rules/format';
import { basePayFor } from '@flexshift/rules/pay-rate';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { loadShiftFacts, loadWorkerFacts } from '#modules/bookings/facts';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { conflict } from '#platform/refusal';

const DATES_NAMED = 4;

export interface Wish {
  shiftIds: string[];
  invited: boolean;
}

/** For each wish, the shifts that the worker does not have yet: in date order, priced, and checked as a set. */
export async function reviewWishes(
  ctx: Context,
  workerId: string,
  wishes: Wish[],
): Promise<WorkDate[][]> {
  const all = await loadShiftFacts(
    ctx,
    wishes.flatMap((wish) => wish.shiftIds),
  );
  const [first, last] = [all[0], all.at(-1)];
  if (!first || !last) return wishes.map(() => []);
  const [worker] = await loadWorkerFacts(ctx, [workerId], first.startsAt, last.startsAt);
  if (!worker) throw conflict('not_active', 'Only Active seekers can book work');
  const tables = await loadPayTables(ctx);
  const held = new Set(worker.bookings.map(({ shiftId }) => shiftId));

  return wishes.map(({ shiftIds, invited }) => {
    const wanted = new Set(shiftIds.filter((id) => !held.has(id)));
    const shifts = all.filter(({ shiftId }) => wanted.has(shiftId));
    const problems = checkShifts(worker, shifts, { now: ctx.now, invited });
    return shifts.map(
      ({ shiftId, startsAt, endsAt, breakMinutes, roleId, upliftPence }, index) => ({
        ...{ shiftId, startsAt, endsAt, breakMinutes },
        payPence: basePayFor(tables, worker, roleId, ukDateOf(startsAt)) + upliftPence,
        problem: problems[index] ?? null,
      }),
    );
  });
}

export async function reviewDates(ctx: Context, workerId: string, wish: Wish): Promise<WorkDate[]> {
  return (await reviewWishes(ctx, workerId, [wish]))[0] ?? [];
}

export function possibleIds(dates: WorkDate[]): string[] {
  return dates.filter((date) => !date.problem).map((date) => date.shiftId);
}

/** `Tue 12 Jan, Wed 13 Jan and 3 more` */
export function nameDates(dates: WorkDate[]): string {
  const named = dates.slice(0, DATES_NAMED).map((date) => formatDay(date.startsAt));
  const more = dates.length - named.length;
  return named.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** Refuses unless every date can be taken: with the reason if none can, or else naming those that cannot. */
export function requireAllPossible(dates: WorkDate[]): void {
  const clashes = dates.filter((date) => date.problem);
  const problem = clashes[0]?.problem;
  if (!problem) return;
  if (clashes.length === dates.length) throw conflict(problem.code, problem.message);
  throw conflict(
    'dates_clash',
    `Nothing was booked, because you can't take ${countOf(clashes.length, 'date')}: ${nameDates(clashes)}. Leave out what clashes and try again.`,
  );
}
