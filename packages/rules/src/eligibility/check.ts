import { formatDate, formatDay, formatDayTime, formatHours } from '../format';
import { ageOn } from '../time/dates';
import { addMinutes, ukDateOf, type Instant } from '../time/instants';
import { qualificationNames } from '../vocabulary';
import { ineligibleCodes, type Ineligible, type ShiftFacts, type WorkerFacts } from './facts';
import { averagesOver48Hours, minutesInWeek, youngWorkerLimit } from './hours';
import { crowdsSevenDayTrip, hasFortnightlyRest, missingDailyRestHours } from './rest';
import { diaryOf, spanOf } from './span';

export interface Attempt {
  now: Instant;
  /** A coordinator or an admin is placing the worker, which they may do until the shift ends. */
  byManager?: boolean;
  /** The worker was asked, so need not wait for the provider's favourites. */
  invited?: boolean;
}

function no(code: Ineligible['code'], message: string): Ineligible {
  return { code, message };
}

function isYoung(worker: WorkerFacts, shift: ShiftFacts): boolean {
  return ageOn(worker.dob, ukDateOf(shift.startsAt)) < 18;
}

export function checkStanding(worker: WorkerFacts, shift: ShiftFacts): Ineligible | null {
  if (worker.status === 'suspended')
    return no('not_active', 'Your account is suspended. Contact your coordinator.');
  if (worker.status !== 'active') return no('not_active', 'Only Active seekers can book work');
  const date = ukDateOf(shift.startsAt);
  if (worker.rtwExpiresOn && worker.rtwExpiresOn < date) {
    return no(
      'right_to_work',
      `Right to work ends on ${formatDate(worker.rtwExpiresOn)}, before this shift`,
    );
  }
  for (const code of shift.qualifications) {
    const held = worker.qualifications.find((qualification) => qualification.code === code);
    if (!held) return no('qualification', `Needs: ${qualificationNames[code]}`);
    if (held.expiresOn && held.expiresOn < date) {
      return no(
        'qualification',
        `${qualificationNames[code]} runs out on ${formatDate(held.expiresOn)}, before this shift`,
      );
    }
  }
  return null;
}

function checkPlace(worker: WorkerFacts, shift: ShiftFacts, attempt: Attempt): Ineligible | null {
  const standing = worker.standings[shift.providerId];
  if (shift.cancelled || standing === 'blocked')
    return no('shift_closed', 'This shift is not available');
  if (attempt.now >= (attempt.byManager ? shift.endsAt : shift.startsAt)) {
    return no('shift_closed', 'This shift has already started');
  }
  const mayGoFirst = attempt.byManager || attempt.invited || standing === 'favourite';
  if (shift.favouritesUntil && attempt.now < shift.favouritesUntil && !mayGoFirst) {
    return no('favourites_first', `Opens to everyone on ${formatDayTime(shift.favouritesUntil)}`);
  }
  if (shift.placesLeft <= 0) return no('shift_full', 'Shift just filled');
  const waiting = attempt.byManager ? [] : (shift.waitlist ?? []);
  const ahead = waiting.includes(worker.id) ? waiting.indexOf(worker.id) : waiting.length;
  return shift.placesLeft > ahead
    ? null
    : no('shift_full', 'The last place is being offered to the waitlist');
}

function checkClash(worker: WorkerFacts, shift: ShiftFacts): Ineligible | null {
  const clash = worker.bookings.find(
    (work) => work.startsAt < shift.blocksUntil && shift.startsAt < work.blocksUntil,
  );
  if (clash) {
    return no(
      'overlap',
      `Clashes with a ${clash.tripDays ? 'Hub trip' : 'booked shift'} on ${formatDay(clash.startsAt)}`,
    );
  }
  if (worker.leaveDates.length === 0) return null;
  const [firstDate, lastDate] = [
    ukDateOf(shift.startsAt),
    ukDateOf(addMinutes(shift.blocksUntil, -1)),
  ];
  const leave = worker.leaveDates.find((date) => date >= firstDate && date <= lastDate);
  return leave ? no('on_leave', `Clashes with leave on ${formatDay(leave)}`) : null;
}

/** The limits for under 18s that a shift breaks by itself, whatever else is booked. */
export function checkOldEnough(worker: WorkerFacts, shift: ShiftFacts): Ineligible | null {
  const span = spanOf(shift);
  const limit = isYoung(worker, shift) && youngWorkerLimit([span], span);
  return limit ? no('young_worker', limit) : null;
}

function checkWorkingTime(worker: WorkerFacts, shift: ShiftFacts): Ineligible | null {
  const wanted = spanOf(shift);
  const diary = diaryOf(worker.bookings, wanted);
  const young = isYoung(worker, shift);

  const restHours = missingDailyRestHours(diary, wanted, young);
  if (restHours)
    return no('daily_rest', `Leaves less than ${restHours} hours of rest between working days`);
  if (crowdsSevenDayTrip(diary, wanted))
    return no('weekly_rest', 'A 7-day trip needs 24 hours free before and after it');
  if (!hasFortnightlyRest(diary, wanted))
    return no('weekly_rest', 'Leaves less than two full days of rest in a fortnight');
  // Under 18s cannot opt out, and their own limit is lower.
  if (!young && !worker.optedOut && averagesOver48Hours(diary, wanted, worker.firstWorkAt)) {
    return no(
      'opt_out_needed',
      'Takes the average above 48 hours a week, which needs the signed opt-out',
    );
  }
  if (
    worker.weeklyCapMinutes !== null &&
    minutesInWeek(diary, wanted.week) > worker.weeklyCapMinutes
  ) {
    return no(
      'visa_hours',
      `Goes over the visa's limit of ${formatHours(worker.weeklyCapMinutes)} a week`,
    );
  }
  const limit = young && youngWorkerLimit(diary, wanted);
  return limit ? no('young_worker', limit) : null;
}

/** The one check behind every way of booking. Null means that the worker can take the shift. */
export function checkShift(
  worker: WorkerFacts,
  shift: ShiftFacts,
  attempt: Attempt,
): Ineligible | null {
  return (
    checkStanding(worker, shift) ??
    checkPlace(worker, shift, attempt) ??
    checkClash(worker, shift) ??
    checkWorkingTime(worker, shift)
  );
}

/** Checks shifts, given in date order, as a set: each counts as booked for those after it, unless it is refused. */
export function checkShifts(
  worker: WorkerFacts,
  shifts: ShiftFacts[],
  attempt: Attempt,
): (Ineligible | null)[] {
  const bookings = [...worker.bookings];
  return shifts.map((shift) => {
    const refusal = checkShift({ ...worker, bookings }, shift, attempt);
    if (!refusal) bookings.push(shift);
    return refusal;
  });
}

/** Why shifts that come as a whole, such as a trip's days, cannot be taken: the earliest rule that any breaks. */
export function checkWhole(
  worker: WorkerFacts,
  shifts: ShiftFacts[],
  attempt: Attempt,
): Ineligible | null {
  const refusals = checkShifts(worker, shifts, attempt).filter((refusal) => refusal !== null);
  return (
    refusals.sort((a, b) => ineligibleCodes.indexOf(a.code) - ineligibleCodes.indexOf(b.code))[0] ??
    null
  );
}
