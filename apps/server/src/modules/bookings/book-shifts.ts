import type { Booking } from '@flexshift/contract/bookings';
import { checkWhole } from '@flexshift/rules/eligibility/check';
import { basePayFor, type PayTables } from '@flexshift/rules/pay-rate';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { payTablesSql } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import { inTransaction } from '#platform/database/transaction';
import { conflict, notFound } from '#platform/refusal';
import {
  LIVE_STATES,
  SHIFT_FACTS,
  SHIFT_TABLES,
  workerFactsSql,
  type KnownShift,
  type KnownWorker,
} from './facts';
import type { BookingSource } from './tables';

export interface BookingOrder {
  workerId: string;
  /** All are booked, or none. */
  shiftIds: string[];
  source: BookingSource;
  groupId?: string;
}

type Bookings = [Booking, ...Booking[]];

interface Known {
  worker: KnownWorker | null;
  shifts: KnownShift[] | null;
  tables: PayTables;
}

// The sub-select hides the number of shifts, or PostgreSQL would plan every claim afresh.
export const READ_FACTS = `
  select wanted.shifts, ${payTablesSql('$1', 'r.role_id = any(wanted.roles)')} as tables,
    (select ${workerFactsSql('wanted.first', 'wanted.last')} from worker w where w.id = $2 and w.tenant_id = $1) as worker
  from (
    select json_agg(${SHIFT_FACTS} order by s.starts_at) as shifts, array_agg(s.role_id) as roles,
      min(s.starts_at) as first, max(s.starts_at) as last
    from ${SHIFT_TABLES} where s.tenant_id = $1 and s.id = any((select $3::uuid[])::uuid[])
  ) wanted`;

// One statement is one transaction. It books only if nothing that the check relied on has changed,
// and locks the worker and then the shifts in id order, as everything else does.
export const WRITE_BOOKINGS = `
  with seeker as (
    update worker set version = version + 1 where id = $1 and version = $2 returning id
  ), free as (
    select s.id, wanted.pay from shift s
    join unnest($3::uuid[], $4::int[], $5::int[]) wanted (id, version, pay) on wanted.id = s.id
    where s.version = wanted.version and s.filled < s.headcount and exists (select from seeker)
    order by s.id for no key update of s
  ), taken as (
    update shift s set filled = filled + 1 from free
    where s.id = free.id and (select count(*) from free) = cardinality($3)
    returning s.*, free.pay
  )
  insert into booking (tenant_id, worker_id, shift_id, group_id, source, request_id, role_id, trip_days,
    starts_at, ends_at, blocks_until, break_minutes, claimed_pay_pence, created_at)
  select tenant_id, $1, id, $6, $7, request_id, role_id, case when kind = 'hub' then cardinality($3) end,
    starts_at, ends_at, blocks_until, break_minutes, pay, $8
  from taken order by starts_at
  returning id, shift_id, state, starts_at, ends_at`;

const EXISTING_BOOKINGS = `select id, shift_id, state, starts_at, ends_at from booking
  where worker_id = $1 and shift_id = any($2) and state in ${LIVE_STATES} order by starts_at`;

function requireRightRoute({ source }: BookingOrder, shifts: KnownShift[]): void {
  for (const shift of shifts) {
    if (
      shift.tripDays &&
      !(
        shifts.length === shift.tripDays && shifts.every((day) => day.requestId === shift.requestId)
      )
    ) {
      throw conflict('whole_trip', 'A Hub trip is booked whole. Join the trip instead.');
    }
    if (shift.byApplication && source === 'claim') {
      throw conflict(
        'application_needed',
        'This provider picks from applicants. Apply for the role instead.',
      );
    }
  }
}

/** Empty when something changed between the read and the write. */
async function tryToBook(ctx: Context, order: BookingOrder, isLocked = false): Promise<Booking[]> {
  const { workerId, shiftIds, source } = order;
  const [known] = await queryPrepared<Known>(ctx.db, READ_FACTS, [
    ctx.tenantId,
    workerId,
    shiftIds,
  ]);
  if (!known?.shifts || known.shifts.length !== shiftIds.length) throw notFound('shift');
  const { worker, shifts, tables } = known;
  if (!worker) throw conflict('not_active', 'Only Active seekers can book work');
  if (shiftIds.every((id) => worker.bookings.some((booked) => booked.shiftId === id))) {
    return queryPrepared(ctx.db, EXISTING_BOOKINGS, [workerId, shiftIds]);
  }

  requireRightRoute(order, shifts);
  const attempt = {
    now: ctx.now,
    byManager: source === 'assigned',
    invited: source === 'invitation' || source === 'waitlist',
  };
  const refusal = checkWhole(worker, shifts, attempt);
  if (refusal) throw conflict(refusal.code, refusal.message);
  // The write guards only the headcount, so places held for a waitlist need the locks.
  if (!isLocked && shifts.some((shift) => shift.waitlist?.length)) return [];

  return queryPrepared(ctx.db, WRITE_BOOKINGS, [
    workerId,
    worker.version,
    shifts.map((shift) => shift.shiftId),
    shifts.map((shift) => shift.version),
    shifts.map((shift) => basePayFor(tables, worker, shift.roleId, ukDateOf(shift.startsAt))),
    order.groupId ?? null,
    source,
    ctx.now,
  ]);
}

function bookUnderLocks(ctx: Context, order: BookingOrder): Promise<Booking[]> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .selectFrom('worker')
      .select('id')
      .where('id', '=', order.workerId)
      .forNoKeyUpdate()
      .execute();
    await tx.db
      .selectFrom('shift')
      .select('id')
      .where('id', 'in', order.shiftIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    return tryToBook(tx, order, true);
  });
}

/** The only way that a booking is made. Gives the bookings in date order, and the same ones on a repeat. */
export async function bookShifts(ctx: Context, order: BookingOrder): Promise<Bookings> {
  // A lost race is nearly always settled by reading again. Locks end a run of bad luck.
  for (const attempt of [tryToBook, tryToBook, bookUnderLocks]) {
    const bookings = await attempt(ctx, order);
    if (bookings.length > 0) return bookings as Bookings;
  }
  throw conflict('conflict', 'That shift has just changed. Try again.');
}
