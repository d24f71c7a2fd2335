import {
  addMinutes,
  DAY,
  earliest,
  HOUR,
  latest,
  minutesBetween,
  type Instant,
} from './time/instants';

export const CHECK_IN_OPENS_MINUTES = 30;
export const CHECK_OUT_CAP_MINUTES = 2 * HOUR;
export const AUTO_CLOSE_MINUTES = 6 * HOUR;
export const NO_SHOWS_TO_SUSPEND = 3;
/** More extra time than this is not paid until somebody has agreed to it. */
export const UNQUESTIONED_EXTRA_MINUTES = 30;
const QUARTER_HOUR = 15;

export interface Scheduled {
  startsAt: Instant;
  endsAt: Instant;
  breakMinutes: number;
}

export function scheduledMinutes({ startsAt, endsAt, breakMinutes }: Scheduled): number {
  return minutesBetween(startsAt, endsAt) - breakMinutes;
}

export function toQuarterHour(minutes: number): number {
  return Math.round(minutes / QUARTER_HOUR) * QUARTER_HOUR;
}

/** The last moment at which a seeker can cancel. */
export function cancelDeadline(startsAt: Instant): Instant {
  return addMinutes(startsAt, -DAY);
}

export function checkInOpensAt(startsAt: Instant): Instant {
  return addMinutes(startsAt, -CHECK_IN_OPENS_MINUTES);
}

export interface Clocked {
  checkInAt: Instant;
  startedEarly: boolean;
  checkOutAt: Instant;
  /** When the worker says that they finished, if they checked out late. */
  finishedAt: Instant | null;
}

export interface CountedTime {
  countedFrom: Instant;
  countedTo: Instant;
  breakMinutes: number;
  paidMinutes: number;
  /** Unrounded and uncapped: the minimum wage is proved on these. */
  realMinutes: number;
}

export interface WorkedTime extends CountedTime {
  capped: boolean;
}

export function countedStart(
  { startsAt }: Pick<Scheduled, 'startsAt'>,
  { checkInAt, startedEarly }: Pick<Clocked, 'checkInAt' | 'startedEarly'>,
): Instant {
  return startedEarly ? checkInAt : latest(checkInAt, startsAt);
}

export function workedTime(shift: Scheduled, clocked: Clocked): WorkedTime {
  const countedFrom = countedStart(shift, clocked);
  const finish = latest(countedFrom, clocked.finishedAt ?? clocked.checkOutAt);
  const countedTo = earliest(finish, addMinutes(shift.endsAt, CHECK_OUT_CAP_MINUTES));
  const elapsed = minutesBetween(countedFrom, countedTo);
  const underHalfWorked = elapsed * 2 < minutesBetween(shift.startsAt, shift.endsAt);
  const breakMinutes = underHalfWorked ? 0 : Math.min(shift.breakMinutes, elapsed);
  return {
    countedFrom,
    countedTo,
    breakMinutes,
    paidMinutes: toQuarterHour(elapsed - breakMinutes),
    realMinutes:
      minutesBetween(countedFrom, clocked.finishedAt ? finish : countedTo) - breakMinutes,
    capped: countedTo < finish,
  };
}

/** Leaving with no time counted, or before the start with none to pay, is not attending. */
export function isNothingWorked(shift: Scheduled, time: CountedTime): boolean {
  return (
    time.countedTo <= time.countedFrom ||
    (time.countedTo <= shift.startsAt && time.paidMinutes === 0)
  );
}

/** Times that a person has stated or approved. They replace the real minutes too. */
export function statedTime(
  countedFrom: Instant,
  countedTo: Instant,
  breakMinutes: number,
): CountedTime {
  const realMinutes = minutesBetween(countedFrom, countedTo) - breakMinutes;
  return {
    countedFrom,
    countedTo,
    breakMinutes,
    paidMinutes: toQuarterHour(realMinutes),
    realMinutes,
  };
}

/** The part of the clocked time that was scheduled, which is paid while the rest is in question. */
export function timeWithinSchedule(shift: Scheduled, clocked: Clocked): CountedTime {
  const { capped, ...time } = workedTime(shift, {
    checkInAt: earliest(clocked.checkInAt, shift.endsAt),
    startedEarly: false,
    checkOutAt: earliest(clocked.finishedAt ?? clocked.checkOutAt, shift.endsAt),
    finishedAt: null,
  });
  return time;
}

/** Counted minutes before the start and after the end. */
export function extraMinutes(shift: Scheduled, { countedFrom, countedTo }: CountedTime): number {
  const early = minutesBetween(countedFrom, earliest(countedTo, shift.startsAt));
  const late = minutesBetween(latest(countedFrom, shift.endsAt), countedTo);
  return Math.max(early, 0) + Math.max(late, 0);
}
