import type { ScheduledBooking } from '@flexshift/contract/attendance';
import type { CaseKind, CaseState } from '@flexshift/contract/exceptions';
import type { Timesheet } from '@flexshift/contract/timesheets';
import { checkInOpensAt, toQuarterHour, type CountedTime } from '@flexshift/rules/attendance';
import { formatDuration, formatHours, formatTimes } from '@flexshift/rules/format';
import { minutesBetween, type Instant } from '@flexshift/rules/time/instants';
import type { Tone } from '@/theme';

export interface Status {
  label: string;
  tone: Tone;
}

export const caseNames: Record<CaseKind, string> = {
  dispute: 'Disputed hours',
  missedCheckIn: 'Missed check-in',
  cantAttend: "Can't attend",
  extraTime: 'Extra time',
};

export const caseStatuses: Record<CaseState, Status> = {
  open: { label: 'Awaiting a decision', tone: 'warning' },
  upheld: { label: 'Agreed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  lapsed: { label: 'No longer needed', tone: 'neutral' },
};

export function canCheckIn({ state, startsAt, endsAt }: ScheduledBooking, now: Instant): boolean {
  return state === 'booked' && now >= checkInOpensAt(startsAt) && now < endsAt;
}

/** Late enough to cost a quarter of an hour's pay. */
export function isLate(startsAt: Instant, checkInAt: Instant): boolean {
  return toQuarterHour(minutesBetween(startsAt, checkInAt)) > 0;
}

export function wasMissed({ state, endsAt }: ScheduledBooking, now: Instant): boolean {
  return state === 'noShow' || (state === 'booked' && now >= endsAt);
}

export function isAhead({ state, endsAt }: ScheduledBooking, now: Instant): boolean {
  return state === 'checkedIn' || (state === 'booked' && now < endsAt);
}

export function bookingStatus(booking: ScheduledBooking, now: Instant): Status {
  const { state, openCase, excuse, isApproved } = booking;
  if (state === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  if (openCase) return caseStatuses.open;
  if (state === 'checkedIn') return { label: 'Checked in', tone: 'warning' };
  if (state === 'completed') return approvalStatus(isApproved);
  if (wasMissed(booking, now)) {
    return excuse ? { label: 'Excused', tone: 'neutral' } : { label: 'No-show', tone: 'danger' };
  }
  return { label: canCheckIn(booking, now) ? 'Check-in open' : 'Booked', tone: 'primary' };
}

function approvalStatus(isApproved: boolean): Status {
  return isApproved
    ? { label: 'Approved', tone: 'success' }
    : { label: 'Awaiting approval', tone: 'warning' };
}

export function timesheetStatus({ state, openCase, autoApproved }: Timesheet): Status {
  if (openCase) return caseStatuses.open;
  return autoApproved
    ? { label: 'Approved by payroll', tone: 'success' }
    : approvalStatus(state === 'approved');
}

/** Why a timesheet deserves a look before it is approved. */
export function queryOn({ flag, extraMinutes }: Timesheet): string | null {
  if (flag === 'noCheckOut') return 'No check-out, so it closed at the scheduled end';
  if (flag === 'capped') return 'A late check-out, capped at 2 hours after the end';
  return extraMinutes >= 15 ? `${formatDuration(extraMinutes)} outside the scheduled hours` : null;
}

export function describeTime({ countedFrom, countedTo, paidMinutes }: CountedTime): string {
  return `${formatTimes(countedFrom, countedTo)} · ${formatHours(paidMinutes)}`;
}
