import { sumOf } from './money';

// The team plan as a linear model in CPLEX LP text. `x<seeker>_<shift>` is 1 where a seeker works a
// shift, and `y<seeker>` where they are on the team.

export interface Option {
  seeker: number;
  miles: number;
  /** The shifts that they could take in each week, and how many of them they may be given. */
  weeks: { shifts: number[]; limit: number }[];
  /** Pairs of shifts too close for them to work both. */
  clashes: [number, number][];
}

export interface TeamModel {
  options: Option[];
  /** The places left on each shift. */
  places: number[];
  /** `cover` is relaxed, for the bound. `team` picks whole people, and `rota` whole shifts for a given team. */
  stage: 'cover' | 'team' | 'rota';
  /** Settles ties, from 0 to 1. */
  preference?: (seeker: number, shift: number) => number;
}

// One more place covered takes one more person at most, and all the travel together costs less than
// a person, so these weights rank cover, then people, then travel.
const PLACE = 30_000;
const PERSON = 10_000;

export function shiftVariable(seeker: number, shift: number): string {
  return `x${seeker}_${shift}`;
}

export function teamVariable(seeker: number): string {
  return `y${seeker}`;
}

export function shiftsOf(option: Option): number[] {
  return option.weeks.flatMap((week) => week.shifts);
}

export function writeTeamModel({ options, places, stage, preference }: TeamModel): string {
  const longest = Math.max(1, ...options.map((option) => option.miles));
  const perMile = PERSON / (longest * (sumOf(places, Number) + 1));
  const objective: string[] = [];
  const rows: string[] = [];
  const shiftVariables: string[] = [];
  const takers = places.map((): string[] => []);

  for (const option of options) {
    const { seeker, miles, weeks, clashes } = option;
    const x = (shift: number): string => shiftVariable(seeker, shift);
    for (const shift of shiftsOf(option)) {
      const worth = PLACE - (miles - (preference?.(seeker, shift) ?? 0) / 100) * perMile;
      objective.push(`+ ${worth.toFixed(5)} ${x(shift)}`);
      shiftVariables.push(x(shift));
      takers[shift]?.push(x(shift));
    }
    if (stage !== 'rota') objective.push(`- ${PERSON} ${teamVariable(seeker)}`);
    for (const { shifts, limit } of weeks) {
      const taken = shifts.map(x).join(' + ');
      rows.push(
        stage === 'rota'
          ? `${taken} <= ${limit}`
          : `${taken} - ${limit} ${teamVariable(seeker)} <= 0`,
      );
    }
    for (const pair of clashes) rows.push(`${pair.map(x).join(' + ')} <= 1`);
  }
  for (const [shift, variables] of takers.entries()) {
    if (variables.length > 0) rows.push(`${variables.join(' + ')} <= ${places[shift]}`);
  }

  const teamVariables = stage === 'rota' ? [] : options.map(({ seeker }) => teamVariable(seeker));
  return [
    ...['Maximize', ...objective, 'Subject To', ...rows, 'Bounds'],
    ...[...shiftVariables, ...teamVariables].map((variable) => `${variable} <= 1`),
    ...(stage === 'cover'
      ? []
      : ['Generals', ...(stage === 'team' ? teamVariables : shiftVariables)]),
    'End',
  ].join('\n');
}
