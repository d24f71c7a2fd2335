import { formatAs } from './format';
import {
  addDays,
  datesThrough,
  daysBetween,
  weekdayOf,
  weekStartOf,
  type PlainDate,
} from './time/dates';
import { ukInstant, type ClockTime, type Instant } from './time/instants';

/** An ongoing request always has shifts this far ahead. */
export const ONGOING_DAYS_AHEAD = 12 * 7;
export const MAX_DAYS_AHEAD = 366;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export interface Rotation {
  on: number;
  off: number;
  /** How many days into its cycle it is on the pattern's first date. None, unless it was changed. */
  offset?: number;
}

/** Some weekdays, or a rotation. With neither, every day. */
export interface Days {
  from: PlainDate;
  weekdays?: number[];
  rotation?: Rotation;
}

export interface DailyTimes {
  startTime: ClockTime;
  /** On the next day, unless it is later than the start. */
  endTime: ClockTime;
}

export interface Pattern extends Days, DailyTimes {
  breakMinutes: number;
  /** The last start date, or null while the work is ongoing. */
  until: PlainDate | null;
  skip: PlainDate[];
}

export function fallsOn({ from, weekdays, rotation }: Days, date: PlainDate): boolean {
  if (date < from) return false;
  if (!rotation) return weekdays?.includes(weekdayOf(date)) ?? true;
  const { on, off, offset = 0 } = rotation;
  return (daysBetween(from, date) + offset) % (on + off) < on;
}

/** The rotation, for a pattern that began on `from`, in which a block starts on a later date. */
export function rotationStarting(
  date: PlainDate,
  { on, off }: Rotation,
  from: PlainDate,
): Rotation {
  const cycle = on + off;
  return { on, off, offset: (cycle - (daysBetween(from, date) % cycle)) % cycle };
}

/** The pattern's start dates from the first date to the last, both included. */
export function datesOf(pattern: Pattern, first: PlainDate, last: PlainDate): PlainDate[] {
  const end = pattern.until && pattern.until < last ? pattern.until : last;
  const skipped = new Set(pattern.skip);
  return datesThrough(first, end).filter((date) => fallsOn(pattern, date) && !skipped.has(date));
}

/** The wall-clock times hold, so a night is an hour longer or shorter when the clocks change. */
export function shiftOn(
  date: PlainDate,
  { startTime, endTime }: DailyTimes,
): { startsAt: Instant; endsAt: Instant } {
  return {
    startsAt: ukInstant(date, startTime),
    endsAt: ukInstant(endTime > startTime ? date : addDays(date, 1), endTime),
  };
}

export interface RotaLine extends Days {
  id: 'A' | 'B';
  name: string;
}

/** Two lines that share out the pattern's shifts between them. */
export function rotaLinesOf(pattern: Days): RotaLine[] {
  const { from, rotation } = pattern;
  const [length, start, name] = rotation
    ? [rotation.on + rotation.off, addDays(from, -(rotation.offset ?? 0)), 'Every other block']
    : daysAWeek(pattern) === 7
      ? [4, from, '4 on, 4 off']
      : [7, weekStartOf(from), 'Every other week'];
  return (['A', 'B'] as const).map((id, index) => ({
    id,
    name,
    from: addDays(start, index * length),
    rotation: { on: length, off: length },
  }));
}

function daysAWeek({ weekdays = EVERY_DAY, rotation }: Days): number {
  return rotation ? (7 * rotation.on) / (rotation.on + rotation.off) : weekdays.length;
}

/** An average week of the whole pattern, less unpaid breaks. */
export function weeklyMinutesOf(pattern: Pattern): number {
  const minutesOf = (time: ClockTime): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const length = (minutesOf(pattern.endTime) - minutesOf(pattern.startTime) + 1440) % 1440;
  return Math.round((length - pattern.breakMinutes) * daysAWeek(pattern));
}

/** `Mon` for 1. */
export function weekdayName(weekday: number): string {
  return formatAs(`2024-01-0${weekday}`, 'ccc');
}

/** `Mon to Fri`, `Mon, Wed, Sat` or `4 on, 4 off` */
export function describeDays({ weekdays = EVERY_DAY, rotation }: Omit<Days, 'from'>): string {
  if (rotation) return `${rotation.on} on, ${rotation.off} off`;
  if (weekdays.length === 7) return 'Every day';
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  return weekdays.length > 2 && last - first + 1 === weekdays.length
    ? `${weekdayName(first)} to ${weekdayName(last)}`
    : EVERY_DAY.filter((day) => weekdays.includes(day))
        .map(weekdayName)
        .join(', ');
}
