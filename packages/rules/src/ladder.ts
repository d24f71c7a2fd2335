import { scheduledMinutes, type Scheduled } from './attendance';
import { countOf } from './format';
import { sumOf } from './money';
import { addMinutes, DAY, HOUR, latest, minutesBetween, type Instant } from './time/instants';

export const REACH_MILES = 25;
export const WIDER_MILES = 50;
const SEEKERS_PER_PLACE = 3;
export const ESCALATE_AFTER_MINUTES = 2 * HOUR;
/** A request's shifts that start this soon after an urgent one are urgent with it. */
export const URGENT_SPAN_MINUTES = 23 * HOUR;
/** How long a request stays at the very top of the queue after it turns urgent or escalates. */
export const NEWLY_URGENT_MINUTES = 15;
/** Gaps further off may yet fill at the usual rate, so the provider does not pay extra for them. */
export const UPLIFT_DAYS_AHEAD = 14;
const COORDINATOR_DAYS_AHEAD = 7;

export function seekersNeededFor(headcount: number): number {
  return headcount * SEEKERS_PER_PLACE;
}

/** Why so few seekers make a request hard to staff, or null if they are enough. */
export function hardToStaffReason(withinReach: number, headcount: number): string | null {
  if (withinReach >= seekersNeededFor(headcount)) return null;
  if (withinReach === 0) return `No qualified, free seekers within ${REACH_MILES} miles.`;
  return `Only ${countOf(withinReach, 'qualified, free seeker')} within ${REACH_MILES} miles, which is fewer than ${SEEKERS_PER_PLACE} for each place.`;
}

export const ladderSteps = [
  'favourites',
  'nearby',
  'wider',
  'halfUplift',
  'fullUplift',
  'coordinator',
] as const;
export type LadderStep = (typeof ladderSteps)[number];

export const ladderStepNames: Record<LadderStep, string> = {
  favourites: 'Invite favourites',
  nearby: 'Tell seekers nearby',
  wider: `Widen to ${WIDER_MILES} miles`,
  halfUplift: 'Offer half the extra pay',
  fullUplift: 'Offer all the extra pay',
  coordinator: 'Hand to a coordinator',
};

export interface Ladder {
  /** The last step taken, and when. */
  step: LadderStep | null;
  stepAt: Instant | null;
  upliftCapPence: number;
  favouritesUntil: Instant | null;
}

function isUplift(step: LadderStep): boolean {
  return step === 'halfUplift' || step === 'fullUplift';
}

export function stepsLeft({ step, upliftCapPence }: Ladder): LadderStep[] {
  return ladderSteps
    .slice(step ? ladderSteps.indexOf(step) + 1 : 0)
    .filter((next) => upliftCapPence > 0 || !isUplift(next));
}

/** The time left is shared between the steps left, with two shares kept for the last to work in. */
export function nextStep(
  ladder: Ladder,
  firstGapAt: Instant,
  now: Instant,
): { step: LadderStep; dueAt: Instant } | null {
  const left = stepsLeft(ladder);
  const [step] = left;
  if (!step) return null;
  const { stepAt, favouritesUntil } = ladder;
  let dueAt = now;
  if (stepAt) {
    const share = Math.floor(minutesBetween(stepAt, firstGapAt) / (left.length + 2));
    dueAt = addMinutes(stepAt, Math.min(Math.max(share, 10), 2 * DAY));
  }
  if (step !== 'favourites' && favouritesUntil) dueAt = latest(dueAt, favouritesUntil);
  if (isUplift(step)) dueAt = latest(dueAt, addMinutes(firstGapAt, -UPLIFT_DAYS_AHEAD * DAY));
  if (step === 'coordinator')
    dueAt = latest(dueAt, addMinutes(firstGapAt, -COORDINATOR_DAYS_AHEAD * DAY));
  return { step, dueAt };
}

/** The extra hourly pay on a gap that starts then. */
export function upliftFor(
  { step, upliftCapPence }: Ladder,
  startsAt: Instant,
  now: Instant,
): number {
  if (minutesBetween(now, startsAt) > UPLIFT_DAYS_AHEAD * DAY) return 0;
  if (step === 'halfUplift') return Math.ceil(upliftCapPence / 2);
  return step === 'fullUplift' || step === 'coordinator' ? upliftCapPence : 0;
}

/** Lowest first. */
export const riskLevels = ['low', 'medium', 'high', 'urgent'] as const;
export type RiskLevel = (typeof riskLevels)[number];

/** Highest first: those just raised, newest first; then the soonest to start; then those under way, newest first. */
export function urgencyScore(raisedAt: Instant, startsAt: Instant, now: Instant): number {
  if (minutesBetween(raisedAt, now) < NEWLY_URGENT_MINUTES) return Date.parse(raisedAt);
  return startsAt > now ? -Date.parse(startsAt) : Date.parse(startsAt) - Number.MAX_SAFE_INTEGER;
}

export interface Gap extends Scheduled {
  placesLeft: number;
}

/** The level follows the first gap. Within a level, the score is the unfilled hours for each day left to fill them. */
export function riskOf(
  gaps: Gap[],
  isHard: boolean,
  now: Instant,
): { level: RiskLevel; score: number } | null {
  const [first] = gaps;
  if (!first) return null;
  const daysTo = (gap: Gap): number => Math.max(minutesBetween(now, gap.startsAt) / DAY, 0.25);
  const score = sumOf(gaps, (gap) => (gap.placesLeft * scheduledMinutes(gap)) / HOUR / daysTo(gap));
  const days = daysTo(first);
  if (isHard)
    return { level: days <= 4 ? 'high' : days <= 14 ? 'medium' : 'low', score: score * 2 };
  return days <= 4 ? { level: days <= 2 ? 'high' : 'medium', score } : null;
}
