import { addDays, weekdayOf } from './time/dates';
import { ukDateOf, ukInstant, ukTimeOf, type ClockTime, type Instant } from './time/instants';

/** By start time: from 05:00, from 12:00 and from 18:00. */
export const dayParts = ['morning', 'afternoon', 'night'] as const;
export type DayPart = (typeof dayParts)[number];

const PARTS_FROM: [ClockTime, DayPart][] = [
  ['00:00', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'night'],
];

export function dayPartOf(startsAt: Instant): DayPart {
  const time = ukTimeOf(startsAt);
  return PARTS_FROM.reduce<DayPart>((part, [from, next]) => (time >= from ? next : part), 'night');
}

/** A seeker's weekly availability is a set of these 21 bits, or null for any time. */
export function slotBit(weekday: number, part: DayPart): number {
  return 1 << ((weekday - 1) * dayParts.length + dayParts.indexOf(part));
}

export function slotBitOf(startsAt: Instant): number {
  return slotBit(weekdayOf(ukDateOf(startsAt)), dayPartOf(startsAt));
}

/**
 * The instants at which the slots begin and end in turn, over the eight days from an instant's own.
 * The last is a beginning, since it takes in all later time.
 */
export function slotEdges(slots: number, from: Instant): Instant[] {
  const edges: Instant[] = [];
  const isInside = (): boolean => edges.length % 2 === 1;
  const lastDate = addDays(ukDateOf(from), 8);
  for (let date = ukDateOf(from); date < lastDate; date = addDays(date, 1)) {
    for (const [time, part] of PARTS_FROM) {
      const isWanted = (slots & slotBit(weekdayOf(date), part)) !== 0;
      if (isWanted !== isInside()) edges.push(ukInstant(date, time));
    }
  }
  return isInside() ? edges : [...edges, ukInstant(lastDate)];
}
