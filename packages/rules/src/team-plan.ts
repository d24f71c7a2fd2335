import { slotBitOf } from './availability';
import { checkShift, checkShifts, type Attempt } from './eligibility/check';
import type { ShiftFacts, WorkerFacts } from './eligibility/facts';
import { minutesInWeek } from './eligibility/hours';
import { missingDailyRestHours } from './eligibility/rest';
import { spanOf } from './eligibility/span';
import { groupBy } from './group';
import { sumOf } from './money';
import { shiftsOf, shiftVariable, teamVariable, writeTeamModel, type Option } from './team-model';
import { ageOn } from './time/dates';
import { HOUR, ukDateOf } from './time/instants';

// A plan asks less than the law allows, since it has to last for months.
const SHIFTS_A_WEEK = 5;
const HOURS_A_WEEK = { young: 40, usual: 48, optedOut: 60 };
// If the freest seekers, up to this many choices of shift, cover every place, the rest need no solving.
const CHOICES_TRIED_FIRST = 8000;
const SHORTLIST_EXTRAS = 12;

export interface Candidate {
  facts: WorkerFacts;
  miles: number;
  availability: number | null;
}

/** The variables that are above zero, or null if no solution was found in that many seconds. */
export type Solve = (model: string, seconds: number) => Promise<Record<string, number> | null>;

export interface Plan<Seeker> {
  members: { seeker: Seeker; shifts: ShiftFacts[] }[];
  upperBound: number;
}

/** What each seeker could be asked to do, by the eligibility check and the limits above. */
export function optionsFor(
  shifts: ShiftFacts[],
  attempt: Attempt,
): (candidate: Candidate, seeker: number) => Option {
  const slots = shifts.map((shift, index) => ({
    shift,
    index,
    span: spanOf(shift),
    bit: slotBitOf(shift.startsAt),
  }));
  const clashesAmong = (young: boolean): [number, number][] =>
    slots.flatMap(({ span, index }) =>
      slots
        .slice(index + 1, index + 3)
        .filter(
          (next) =>
            next.span.start < span.end || missingDailyRestHours([span, next.span], span, young),
        )
        .map((next): [number, number] => [index, next.index]),
    );
  const clashes = { adult: clashesAmong(false), young: clashesAmong(true) };

  return ({ facts, miles, availability }, seeker) => {
    const young = ageOn(facts.dob, ukDateOf(attempt.now)) < 18;
    const hours = HOURS_A_WEEK[young ? 'young' : facts.optedOut ? 'optedOut' : 'usual'];
    const weeklyMinutes = Math.min(hours * HOUR, facts.weeklyCapMinutes ?? Infinity);
    const diary = facts.bookings.map(spanOf);
    const takeable = slots.filter(
      ({ shift, bit }) => (availability ?? bit) & bit && !checkShift(facts, shift, attempt),
    );
    const weeks = [...groupBy(takeable, ({ span }) => span.week)]
      .map(([week, own]) => {
        const longestFirst = own.map(({ span }) => span.minutes).sort((a, b) => b - a);
        let room = weeklyMinutes - minutesInWeek(diary, week);
        const fitting = longestFirst.filter((minutes) => (room -= minutes) >= 0).length;
        const limit = Math.min(
          fitting,
          SHIFTS_A_WEEK - diary.filter((span) => span.week === week).length,
        );
        return { shifts: own.map(({ index }) => index), limit };
      })
      .filter(({ limit }) => limit > 0);
    const offered = new Set(weeks.flatMap((week) => week.shifts));
    return {
      seeker,
      miles,
      weeks,
      clashes: clashes[young ? 'young' : 'adult'].filter((pair) =>
        pair.every((shift) => offered.has(shift)),
      ),
    };
  };
}

/**
 * Covers the most places, then with the fewest people, then with the least travel. A relaxed model
 * gives the bound and a shortlist, from which the team and its rota are chosen.
 * Null if the solver ran out of time.
 */
export async function planTeam<Seeker extends Candidate>(
  {
    seekers,
    shifts,
    attempt,
    all,
  }: { seekers: Seeker[]; shifts: ShiftFacts[]; attempt: Attempt; all: Option[] },
  solve: Solve,
): Promise<Plan<Seeker> | null> {
  const options = all.filter((option) => option.weeks.length > 0);
  if (options.length === 0) return { members: [], upperBound: 0 };
  const places = shifts.map((shift) => shift.placesLeft);

  const coverOf = (solution: Record<string, number>): number =>
    Math.floor(
      0.01 +
        sumOf(options, (option) =>
          sumOf(shiftsOf(option), (shift) => solution[shiftVariable(option.seeker, shift)] ?? 0),
        ),
    );
  const capacityOf = (option: Option): number => sumOf(option.weeks, (week) => week.limit);
  const freest = options.toSorted((a, b) => capacityOf(b) - capacityOf(a) || a.miles - b.miles);

  let choices = 0;
  const tried = freest.filter(
    (option) => (choices += shiftsOf(option).length) <= CHOICES_TRIED_FIRST,
  );
  let relaxed = await solve(writeTeamModel({ options: tried, places, stage: 'cover' }), 20);
  if (relaxed && options.length > tried.length && coverOf(relaxed) < sumOf(places, Number)) {
    relaxed = await solve(writeTeamModel({ options, places, stage: 'cover' }), 20);
  }
  if (!relaxed) return null;
  const upperBound = coverOf(relaxed);

  const used = options.filter(({ seeker }) => relaxed[teamVariable(seeker)]);
  const shortlist = [...new Set([...used, ...freest.slice(0, SHORTLIST_EXTRAS)])];
  const chosen = await solve(writeTeamModel({ options: shortlist, places, stage: 'team' }), 1.5);
  const team =
    chosen && coverOf(chosen) >= upperBound
      ? shortlist.filter(({ seeker }) => chosen[teamVariable(seeker)])
      : used;

  // Ties go to the same weekdays each week, in a block.
  const weekdays = shifts.map((shift) => spanOf(shift).day % 7);
  const preference = (seeker: number, shift: number): number =>
    ((team.findIndex((one) => one.seeker === seeker) * 4 + (weekdays[shift] ?? 0)) % 7) ** 2 / 36;
  const rota = await solve(writeTeamModel({ options: team, places, stage: 'rota', preference }), 8);
  if (!rota) return null;

  // The model only approximates rest across weeks, so the real check has the last word.
  const members = team.map(({ seeker: index }) => {
    const seeker = seekers[index] as Seeker;
    const planned = shifts.filter((_, shift) => rota[shiftVariable(index, shift)]);
    const refusals = checkShifts(seeker.facts, planned, attempt);
    return { seeker, shifts: planned.filter((_, position) => !refusals[position]) };
  });
  return { members: members.filter((member) => member.shifts.length > 0), upperBound };
}
