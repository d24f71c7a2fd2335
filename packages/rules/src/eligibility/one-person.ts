import { datesOf, shiftOn, weeklyMinutesOf, type Pattern } from '../pattern';
import type { Scheduled } from '../attendance';
import { addDays } from '../time/dates';
import { checkShifts } from './check';
import type { WorkerFacts } from './facts';

const FREE_ADULT: WorkerFacts = {
  id: '',
  status: 'active',
  dob: '1900-01-01',
  rtwExpiresOn: null,
  weeklyCapMinutes: null,
  optedOut: true,
  firstWorkAt: null,
  qualifications: [],
  standings: {},
  bookings: [],
  leaveDates: [],
};

/** Whether the rest rules would let anybody at all work every one of these shifts. */
export function onePersonCouldWork(shifts: Scheduled[], compensatoryRest: boolean): boolean {
  const facts = shifts.map((shift) => ({
    ...shift,
    shiftId: shift.startsAt,
    requestId: '',
    providerId: '',
    blocksUntil: shift.endsAt,
    tripDays: null,
    compensatoryRest,
    cancelled: false,
    placesLeft: 1,
    qualifications: [],
    favouritesUntil: null,
  }));
  return checkShifts(FREE_ADULT, facts, { now: '' }).every((refusal) => !refusal);
}

/** The week that a long-term role is advertised at: one of its two rota lines, if it is too much for one person. */
export function personalWeekOf(pattern: Pattern, compensatoryRest: boolean): number {
  const { from, breakMinutes } = pattern;
  const sample = datesOf({ ...pattern, skip: [] }, from, addDays(from, 41)).map((date) => ({
    ...shiftOn(date, pattern),
    breakMinutes,
  }));
  const minutes = weeklyMinutesOf(pattern);
  return onePersonCouldWork(sample, compensatoryRest) ? minutes : Math.round(minutes / 2);
}
