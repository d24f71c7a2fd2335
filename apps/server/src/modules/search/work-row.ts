import type { Work } from '@flexshift/contract/search';
import { scheduledMinutes, toQuarterHour } from '@flexshift/rules/attendance';
import { slotBitOf } from '@flexshift/rules/availability';
import { milesBetween, type Point } from '@flexshift/rules/distance';
import { checkShift, checkWhole } from '@flexshift/rules/eligibility/check';
import { payFor, sumOf } from '@flexshift/rules/money';
import { describeDays, type Pattern } from '@flexshift/rules/pattern';
import { basePayFor } from '@flexshift/rules/pay-rate';
import { isLongTerm, type WorkKind } from '@flexshift/rules/search';
import { DAY, minutesBetween, ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import type { KnownShift } from '#modules/bookings/facts';
import type { Searcher } from './load-searcher';

export interface WorkRow extends Point {
  kind: WorkKind;
  /** For a long-term role, the start of its next shift, which sets the pay shown. */
  startsAt: Instant;
  siteName: string;
  locality: string;
  urgent: boolean;
  weeklyMinutes: number | null;
  pattern: Pattern | null;
  trip: Work['trip'];
  /** A Flex shift, every day of a trip, or a long-term role's first open shifts. */
  shifts: [KnownShift, ...KnownShift[]];
}

/** Most of a `WorkRow`, from `request q` and `site t`. */
export const WORK_COLUMNS = `t.name as "siteName", t.locality, t.lat, t.lng, q.urgent, q.weekly_minutes as "weeklyMinutes", q.pattern,
  case q.kind when 'hub' then (select json_build_object('days', q.trip_days, 'pickupPoint', pickup_point,
    'returnPoint', return_point, 'accommodation', accommodation) from trip where id = q.id) end as trip`;

export interface PaidShift {
  startsAt: Instant;
  minutes: number;
  hourlyPence: number;
}

/** What the work would pay, shift by shift as its timesheets will, or for a long-term role's week. */
export function paidShiftsOf({ worker, catalogue }: Searcher, row: WorkRow): PaidShift[] {
  const { roleId } = row.shifts[0];
  const baseOn = (startsAt: Instant): number =>
    basePayFor(catalogue.payTablesOf(roleId), worker, roleId, ukDateOf(startsAt));
  if (isLongTerm(row)) {
    return [
      {
        startsAt: row.startsAt,
        minutes: row.weeklyMinutes ?? 0,
        hourlyPence: baseOn(row.startsAt),
      },
    ];
  }
  return row.shifts.map((shift) => ({
    startsAt: shift.startsAt,
    minutes: toQuarterHour(scheduledMinutes(shift)),
    hourlyPence: baseOn(shift.startsAt) + shift.upliftPence,
  }));
}

export function grossOf(paid: PaidShift[]): number {
  return sumOf(paid, ({ minutes, hourlyPence }) => payFor(minutes, hourlyPence));
}

function blockerOf({ worker, now }: Searcher, row: WorkRow): Work['blocker'] {
  if (row.kind === 'hub') return checkWhole(worker, row.shifts, { now });
  const blocker = checkShift(worker, row.shifts[0], { now });
  // Clashing dates can be left out of a long-term role.
  return blocker && row.shifts.slice(1).every((shift) => checkShift(worker, shift, { now }))
    ? blocker
    : null;
}

function reasonsFor(
  searcher: Searcher,
  shift: KnownShift,
  miles: number,
  matchedName?: string,
): string[] {
  const { worker, skills, availability, travelMiles } = searcher;
  return [
    matchedName && `Matches “${matchedName}”`,
    worker.standings[shift.providerId] === 'favourite' && 'You are a favourite here',
    skills.includes(shift.roleId) && 'One of your roles',
    availability && availability & slotBitOf(shift.startsAt) && 'Fits your week',
    miles <= travelMiles && `Within your ${travelMiles} miles`,
  ].filter((reason) => typeof reason === 'string');
}

export function workOf(
  searcher: Searcher,
  row: WorkRow,
  matchedName?: string,
  paid = paidShiftsOf(searcher, row),
): Work {
  const { kind, shifts, trip } = row;
  const [first] = shifts;
  const miles = milesBetween(searcher.origin, row);
  const isBooked = searcher.worker.bookings.some((booked) =>
    kind === 'flex'
      ? booked.shiftId === first.shiftId
      : booked.requestId === first.requestId && booked.endsAt > searcher.now,
  );
  return {
    id: trip ? first.requestId : first.shiftId,
    requestId: first.requestId,
    kind,
    roleId: first.roleId,
    roleName: searcher.catalogue.roles.get(first.roleId)?.name ?? 'New role',
    siteName: row.siteName,
    locality: row.locality,
    miles: Math.round(miles * 10) / 10,
    startsAt: first.startsAt,
    endsAt: ((trip && shifts.at(-1)) ?? first).endsAt,
    hourlyPence: paid[0]?.hourlyPence ?? 0,
    upliftPence: first.upliftPence,
    paidMinutes: sumOf(paid, ({ minutes }) => minutes),
    grossPence: grossOf(paid),
    placesLeft: trip ? Math.min(...shifts.map((day) => day.placesLeft)) : first.placesLeft,
    urgent: !isLongTerm(row) && (row.urgent || minutesBetween(searcher.now, first.startsAt) < DAY),
    isBooked,
    blocker: isBooked ? null : blockerOf(searcher, row),
    reasons: reasonsFor(searcher, first, miles, matchedName),
    days: isLongTerm(row) && row.pattern ? describeDays(row.pattern) : null,
    trip,
  };
}
