import { dayParts, slotBit, type DayPart } from './availability';
import type { Ineligible } from './eligibility/facts';
import { EVERY_DAY } from './pattern';

export const workKinds = ['flex', 'partTime', 'fullTime', 'hub'] as const;
export type WorkKind = (typeof workKinds)[number];

export const workKindNames: Record<WorkKind, string> = {
  flex: 'Flex shifts',
  partTime: 'Part-time',
  fullTime: 'Full-time',
  hub: 'Hub trips',
};

export const searchSorts = ['bestMatch', 'soonest', 'nearest', 'bestPaid'] as const;
export type SearchSort = (typeof searchSorts)[number];

export const dayPartNames: Record<DayPart, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  night: 'Night',
};

export const RADIUS_STEPS = [5, 10, 25, 50, 100];

/** Results are counted exactly up to here. */
export const MAX_COUNT = 200;

export interface Tally {
  count: number;
  hasMore: boolean;
}

/** `37`, or `200+` */
export function formatTally({ count, hasMore }: Tally): string {
  return `${count}${hasMore ? '+' : ''}`;
}

/** The availability bits for some weekdays at some times of day. Naming none means all. */
export function slotsOf(weekdays: readonly number[] = [], parts: readonly DayPart[] = []): number {
  let slots = 0;
  for (const day of weekdays.length > 0 ? weekdays : EVERY_DAY)
    for (const part of parts.length > 0 ? parts : dayParts) slots |= slotBit(day, part);
  return slots;
}

export const ALL_SLOTS = slotsOf();

/** `3.4 miles`, or `about 3 miles` when either end is known only by its district. */
export function formatMiles(miles: number, isApproximate: boolean): string {
  if (isApproximate && miles < 1.5) return 'within about a mile';
  const figure = isApproximate || miles >= 10 ? Math.round(miles) : miles.toFixed(1);
  return `${isApproximate ? 'about ' : ''}${figure} miles`;
}

export function isLongTerm({ kind }: { kind: WorkKind }): boolean {
  return kind === 'partTime' || kind === 'fullTime';
}

/** The opt-out is no bar, since it can be signed on the way. */
export function canBook(work: { isBooked: boolean; blocker: Ineligible | null }): boolean {
  return !work.isBooked && (!work.blocker || work.blocker.code === 'opt_out_needed');
}
