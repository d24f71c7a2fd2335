import {
  AVERAGING_WEEKS,
  type ShiftFacts,
  type WorkerFacts,
} from '@flexshift/rules/eligibility/facts';
import type { Earner } from '@flexshift/rules/pay-rate';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';

// The eligibility check's inputs, as SQL that builds JSON, so that a claim can read all of them at once.

export interface KnownWorker extends WorkerFacts, Earner {
  version: number;
}

export interface KnownShift extends ShiftFacts {
  version: number;
  roleId: string;
  upliftPence: number;
  byApplication: boolean;
}

export const LIVE_STATES = `('booked', 'checkedIn', 'completed')`;

function workFields(table: string): string {
  return `'requestId', ${table}.request_id, 'startsAt', iso(${table}.starts_at), 'endsAt', iso(${table}.ends_at),
    'blocksUntil', iso(${table}.blocks_until), 'breakMinutes', ${table}.break_minutes`;
}

/** SQL for the `KnownWorker` of `worker w`, good for shifts that start between two SQL instants. */
export function workerFactsSql(from: string, to: string, weeks = String(AVERAGING_WEEKS)): string {
  const margin = `make_interval(weeks => ${weeks})`;
  return `json_build_object(
    'id', w.id, 'version', w.version, 'status', w.status, 'dob', w.dob, 'ownPayPence', w.own_pay_pence,
    'rtwExpiresOn', w.rtw_expires_on, 'weeklyCapMinutes', w.weekly_cap_minutes, 'optedOut', w.opted_out_at is not null,
    'firstWorkAt', (select iso(min(starts_at)) from booking where worker_id = w.id and state in ${LIVE_STATES}),
    'qualifications', array(select json_build_object('code', code, 'expiresOn', expires_on)
      from worker_qualification where worker_id = w.id),
    'standings', (select coalesce(json_object_agg(provider_id, standing), '{}') from provider_worker where worker_id = w.id),
    'leaveDates', array(select date from leave_day where worker_id = w.id and date >= ${from}::date - 1),
    'bookings', array(select json_build_object('shiftId', b.shift_id, ${workFields('b')}, 'tripDays', b.trip_days,
        'compensatoryRest', b.role_id in (select id from role where tenant_id = w.tenant_id and compensatory_rest))
      from booking b where b.worker_id = w.id and b.state in ${LIVE_STATES}
        and b.starts_at between ${from} - ${margin} and ${to} + ${margin} order by b.starts_at))`;
}

/** The tables that `SHIFT_FACTS` reads. */
export const SHIFT_TABLES = `shift s join request q on q.id = s.request_id
  join role ro on ro.tenant_id = s.tenant_id and ro.id = s.role_id`;

/** SQL for the `KnownShift` of a row of `SHIFT_TABLES`. */
export const SHIFT_FACTS = `json_build_object(
  'shiftId', s.id, 'version', s.version, ${workFields('s')}, 'tripDays', q.trip_days, 'roleId', s.role_id,
  'compensatoryRest', ro.compensatory_rest, 'providerId', s.provider_id, 'cancelled', s.cancelled_at is not null,
  'placesLeft', s.headcount - s.filled, 'qualifications', ro.qualifications || q.qualifications,
  'favouritesUntil', iso(q.favourites_until), 'byApplication', q.by_application, 'upliftPence', s.uplift_pence,
  'waitlist', array(select e.worker_id from waitlist_entry e where e.shift_id = s.id and not exists (
    select from booking b where b.shift_id = s.id and b.worker_id = e.worker_id and b.state <> 'cancelled') order by e.id))`;

const WORKERS = `select ${workerFactsSql('$3::timestamptz', '$4::timestamptz', '$5')} as facts
  from worker w where w.tenant_id = $1 and w.id = any($2)`;

/** For checking shifts that start from `from` to `to`. */
export async function loadWorkerFacts(
  ctx: Context,
  workerIds: string[],
  from: Instant,
  to: Instant,
  weeksAround = AVERAGING_WEEKS,
): Promise<KnownWorker[]> {
  const rows = await queryPrepared<{ facts: KnownWorker }>(ctx.db, WORKERS, [
    ctx.tenantId,
    workerIds,
    from,
    to,
    weeksAround,
  ]);
  return rows.map((row) => row.facts);
}

const SHIFTS = `select ${SHIFT_FACTS} as facts from ${SHIFT_TABLES}
  where s.tenant_id = $1 and s.id = any($2) order by s.starts_at`;

/** In date order. */
export async function loadShiftFacts(ctx: Context, shiftIds: string[]): Promise<KnownShift[]> {
  const rows = await queryPrepared<{ facts: KnownShift }>(ctx.db, SHIFTS, [ctx.tenantId, shiftIds]);
  return rows.map((row) => row.facts);
}
