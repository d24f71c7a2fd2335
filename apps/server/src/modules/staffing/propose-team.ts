import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { InputOf } from '@flexshift/contract/core/route';
import {
  MAX_PLANNED_SEEKERS,
  MAX_PLANNED_SHIFTS,
  type staffingRoutes,
  type TeamPlan,
} from '@flexshift/contract/staffing';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { WIDER_MILES } from '@flexshift/rules/ladder';
import { sumOf } from '@flexshift/rules/money';
import { optionsFor, planTeam, type Candidate } from '@flexshift/rules/team-plan';
import { sql } from 'kysely';
import { loadShiftFacts, loadWorkerFacts, type KnownShift } from '#modules/bookings/facts';
import type { Context } from '#platform/context';
import { conflict } from '#platform/refusal';
import { isFavourite, isQualified, milesFrom, wouldCommute } from './matching';
import { withSolver } from './solver';
import { loadVacancy, requireNotTrip, type Vacancy } from './vacancy';

type Seeker = Candidate & { workerId: string; name: string };

/** Favourites, then the nearest. Those who have turned this request down are not asked again. */
async function loadSeekers(
  ctx: Context,
  vacancy: Vacancy,
  shifts: KnownShift[],
  miles?: number,
): Promise<Seeker[]> {
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first || !last) return [];
  const { site, providerId, request } = vacancy;
  const { rows } = await sql<Omit<Seeker, 'facts'>>`
    select id as worker_id, name, availability, round(${milesFrom(site)} * 10) / 10 as miles from worker w
    where ${isQualified(ctx, vacancy, first)}
      and (${wouldCommute(site, miles)} or (${isFavourite(providerId)} and ${wouldCommute(site, WIDER_MILES)}))
      and id not in (select worker_id from offer where request_id = ${request.id} and state = 'declined')
    order by ${isFavourite(providerId)} desc, miles, id limit ${MAX_PLANNED_SEEKERS}`.execute(
    ctx.db,
  );
  const known = await loadWorkerFacts(
    ctx,
    rows.map((row) => row.workerId),
    first.startsAt,
    last.startsAt,
  );
  return rows.flatMap((row) =>
    known.filter(({ id }) => id === row.workerId).map((facts) => ({ ...row, facts })),
  );
}

export async function proposeTeam(
  ctx: Context,
  { id, miles }: InputOf<typeof staffingRoutes.proposeTeam>,
): Promise<TeamPlan> {
  const vacancy = await loadVacancy(ctx, id);
  requireNotTrip(vacancy);
  const shifts = await loadShiftFacts(
    ctx,
    vacancy.gaps.slice(0, MAX_PLANNED_SHIFTS).map((gap) => gap.id),
  );
  const seekers = await loadSeekers(ctx, vacancy, shifts, miles);
  const attempt = { now: ctx.now, invited: true };

  const plan = await withSolver(async (solve) => {
    const optionOf = optionsFor(shifts, attempt);
    const all = [];
    for (const [index, seeker] of seekers.entries()) {
      all.push(optionOf(seeker, index));
      await letOthersRun();
    }
    return planTeam({ seekers, shifts, attempt, all }, solve);
  });
  if (!plan)
    throw conflict('solver_busy', 'Planning took too long. Try again with a shorter distance.');

  return {
    places: sumOf(shifts, (shift) => shift.placesLeft),
    covered: sumOf(plan.members, (member) => member.shifts.length),
    upperBound: plan.upperBound,
    seekerCount: seekers.length,
    laterShifts: vacancy.gaps.length - shifts.length,
    members: plan.members
      .map(({ seeker, shifts: own }) => ({
        ...{ workerId: seeker.workerId, name: seeker.name, miles: seeker.miles },
        minutes: sumOf(own, scheduledMinutes),
        shifts: own.map(({ shiftId, startsAt, endsAt }) => ({ id: shiftId, startsAt, endsAt })),
      }))
      .sort((a, b) => b.minutes - a.minutes),
  };
}
