import { slotBitOf } from '@flexshift/rules/availability';
import { EARTH_RADIUS_MILES, type Point } from '@flexshift/rules/distance';
import { youngWorkerLimit } from '@flexshift/rules/eligibility/hours';
import { spanOf } from '@flexshift/rules/eligibility/span';
import { addMinutes, DAY, ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import type { Wanted } from './vacancy';

// Matching picks whom to count or tell, in one query over every seeker. It books nobody: the
// eligibility check still decides that.

interface Times {
  startsAt: Instant;
  endsAt: Instant;
  breakMinutes?: number;
}

/** Whether a seeker is free is judged on this many shifts. */
const SAMPLE_SIZE = 7;
const MILES_PER_DEGREE = (EARTH_RADIUS_MILES * Math.PI) / 180;

/** `milesBetween` for `worker w`. */
export function milesFrom({ lat, lng }: Point): RawBuilder<number> {
  return sql`${2 * EARTH_RADIUS_MILES}::float8 * sqrt(sin(radians(w.lat - ${lat}) / 2) ^ 2
    + cos(radians(w.lat)) * cos(radians(${lat})) * sin(radians(w.lng - ${lng}) / 2) ^ 2)`;
}

/** A square that holds the circle, which the index can search. */
export function roughlyWithin({ lat, lng }: Point, miles: number): RawBuilder<boolean> {
  const north = miles / MILES_PER_DEGREE;
  const east = north / Math.cos(((lat + north) * Math.PI) / 180);
  return sql`(w.lat between ${lat - north} and ${lat + north} and w.lng between ${lng - east} and ${lng + east})`;
}

export function isAdult(on: Instant): RawBuilder<boolean> {
  return sql`w.dob <= (${ukDateOf(on)}::date - interval '18 years')::date`;
}

export function isFavourite(providerId: string): RawBuilder<boolean> {
  return sql`w.id in (select worker_id from provider_worker where provider_id = ${providerId} and standing = 'favourite')`;
}

function isForAdults({ startsAt, endsAt, breakMinutes = 0 }: Times): boolean {
  const span = spanOf({
    startsAt,
    endsAt,
    breakMinutes,
    blocksUntil: endsAt,
    shiftId: '',
    requestId: '',
    tripDays: null,
    compensatoryRest: false,
  });
  return youngWorkerLimit([span], span) !== null;
}

/** Active seekers who do this work and may do it on that day. */
export function isQualified(ctx: Context, wanted: Wanted, shift: Times): RawBuilder<boolean> {
  const date = ukDateOf(shift.startsAt);
  const holds = wanted.qualifications.map(
    (code) => sql`and exists (select from worker_qualification
      where worker_id = w.id and code = ${code} and (expires_on is null or expires_on >= ${date}))`,
  );
  return sql`w.tenant_id = ${ctx.tenantId} and w.status = 'active'
    and (${wanted.roleId} = any(w.skills) or w.skills = '{}' or ${isFavourite(wanted.providerId)})
    and (w.rtw_expires_on is null or w.rtw_expires_on >= ${date})
    and w.id not in (select worker_id from provider_worker where provider_id = ${wanted.providerId} and standing = 'blocked')
    and ${isForAdults(shift) ? isAdult(shift.startsAt) : sql`true`} ${sql.join(holds, sql` `)}`;
}

function isFreeFor(ctx: Context, { startsAt, endsAt }: Times): RawBuilder<boolean> {
  // No booking lasts or blocks for a day, so the index on its end finds every overlap.
  return sql`(coalesce(w.availability, -1) & ${slotBitOf(startsAt)} <> 0 and w.id not in (
    select worker_id from booking where tenant_id = ${ctx.tenantId} and state in ('booked', 'checkedIn')
      and ends_at between ${addMinutes(startsAt, -DAY)} and ${addMinutes(endsAt, DAY)}
      and starts_at < ${endsAt} and blocks_until > ${startsAt}
    union all select worker_id from leave_day where date between ${ukDateOf(startsAt)} and ${ukDateOf(addMinutes(endsAt, -1))}))`;
}

/** A condition on `worker w`: qualified, and free for any, or for half, of the first few shifts. */
export function matches(
  ctx: Context,
  wanted: Wanted,
  shifts: Times[],
  freeFor: 'any' | 'half',
): RawBuilder<boolean> {
  const sample = shifts.slice(0, SAMPLE_SIZE);
  if (!sample[0]) return sql`false`;
  const free = sample.map((shift) => isFreeFor(ctx, shift));
  // With `or`, a later shift's bookings are read only if somebody is busy for all before it.
  const isFreeEnough =
    freeFor === 'any'
      ? sql.join(free, sql` or `)
      : sql`${sql.join(free, sql`::int + `)}::int >= ${Math.ceil(sample.length / 2)}`;
  return sql`${isQualified(ctx, wanted, sample[0])} and (${isFreeEnough})`;
}

/** Takes Flex work, and lives within that many miles or else within their own travel distance. */
export function wouldCommute(site: Point, miles?: number): RawBuilder<boolean> {
  if (miles)
    return sql`w.mode <> 'hub' and ${roughlyWithin(site, miles)} and ${milesFrom(site)} <= ${miles}`;
  return sql`w.mode <> 'hub' and abs(w.lat - ${site.lat}) * ${MILES_PER_DEGREE} <= w.travel_miles and ${milesFrom(site)} <= w.travel_miles`;
}

export async function seekersWhere(
  ctx: Context,
  ...conditions: RawBuilder<boolean>[]
): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`select id from worker w where ${sql.join(conditions, sql` and `)}`.execute(ctx.db);
  return rows.map((row) => row.id);
}
