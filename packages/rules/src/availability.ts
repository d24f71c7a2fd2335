import { weekdayOf } from './time/dates';
import { ukDateOf, ukTimeOf, type Instant } from './time/instants';

/** By start time: from 05:00, from 12:00 and from 18:00. */
export const dayParts = ['morning', 'afternoon', 'night'] as const;
export type DayPart = (typeof dayParts)[number];

export function dayPartOf(startsAt: Instant): DayPart {
  const time = ukTimeOf(startsAt);
  return time < '05:00' || time >= '18:00' ? 'night' : time < '12:00' ? 'morning' : 'afternoon';
}

/** A seeker's weekly availability is a set of these 21 bits, or null for any time. */
export function slotBit(weekday: number, part: DayPart): number {
  return 1 << ((weekday - 1) * dayParts.length + dayParts.indexOf(part));
}

export function slotBitOf(startsAt: Instant): number {
  return slotBit(weekdayOf(ukDateOf(startsAt)), dayPartOf(startsAt));
}
