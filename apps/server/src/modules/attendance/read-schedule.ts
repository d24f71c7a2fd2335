import type { attendanceRoutes, ScheduledBooking } from '@flexshift/contract/attendance';
import { id as uuid, instant } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import { cancelDeadline, timeWithinSchedule, type Scheduled } from '@flexshift/rules/attendance';
import { earningsFor, sumOf } from '@flexshift/rules/money';
import { bookedPayFor } from '@flexshift/rules/pay-rate';
import { ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { notFound } from '#platform/refusal';
import { namedBookings } from './booking-rows';
import { casesOf, OPEN_CASE } from './cases';
import { noShowCountSql } from './no-shows';

const TRIP_DAY = sql<number | null>`case when b.trip_days is not null then
  (select count(*) from booking where group_id = b.group_id and starts_at <= b.starts_at) end`;
const FIRST_START = sql<string>`case when b.trip_days is null then b.starts_at
  else (select min(starts_at) from booking where group_id = b.group_id) end`;

/** What the shift pays if it is worked to its end, less whatever a late check-in has missed. */
function expectedMinutes(shift: Scheduled & { checkInAt: Instant | null }): number {
  return timeWithinSchedule(shift, {
    checkInAt: shift.checkInAt ?? shift.startsAt,
    startedEarly: false,
    checkOutAt: shift.endsAt,
    finishedAt: null,
  }).paidMinutes;
}

/** Soonest first or, with a limit, that many of the latest. */
async function ownBookings(
  ctx: SignedIn,
  filter: RawBuilder<boolean>,
  latest?: number,
): Promise<ScheduledBooking[]> {
  const order = latest ? 'desc' : 'asc';
  const rows = await namedBookings(ctx)
    .leftJoin('timesheet as t', 't.bookingId', 'b.id')
    .leftJoin('trip', 'trip.id', 'b.requestId')
    .select([
      'b.id',
      'b.shiftId',
      'b.requestId',
      'b.state',
      'b.breakMinutes',
      'b.tripDays',
      'b.checkInAt',
      'b.excuse',
      's.kind',
      'site.locality',
      'trip.pickupPoint',
    ])
    .select([
      'b.roleId',
      'b.claimedPayPence',
      'b.comparablePayPence',
      's.upliftPence',
      'w.dob',
      'w.ownPayPence',
      'b.mayLeaveFreely',
    ])
    .select(['t.id as timesheetId', 't.paidMinutes', 't.basePayPence', 't.approvedAt'])
    .select([TRIP_DAY.as('tripDay'), FIRST_START.as('firstStart'), OPEN_CASE.as('openCase')])
    .where('b.workerId', '=', ctx.actor.id)
    .where(filter)
    .orderBy('b.startsAt', order)
    .orderBy('b.id', order)
    .$if(!!latest, (query) => query.limit(latest as number))
    .execute();
  const tables = await loadPayTables(ctx);

  return rows.map((row) => {
    const {
      roleId,
      claimedPayPence,
      comparablePayPence,
      upliftPence,
      dob,
      ownPayPence,
      mayLeaveFreely,
      basePayPence,
      approvedAt,
      firstStart,
      ...shown
    } = row;
    const paidMinutes = row.paidMinutes ?? expectedMinutes(row);
    const hourlyPence = basePayPence ?? bookedPayFor(tables, row, row, ukDateOf(row.startsAt));
    const deadline = mayLeaveFreely ? row.endsAt : cancelDeadline(firstStart);
    return {
      ...shown,
      cancelUntil: ctx.actor.role === 'seeker' ? deadline : null,
      paidMinutes,
      hourlyPence,
      ...earningsFor(paidMinutes, hourlyPence),
      isApproved: approvedAt !== null,
    };
  });
}

export async function readSchedule(
  ctx: SignedIn,
  input: InputOf<typeof attendanceRoutes.schedule>,
): Promise<ReplyOf<typeof attendanceRoutes.schedule>> {
  const after = readCursor<[string, string]>(input, [instant, uuid]);
  const keyOf = (booking: ScheduledBooking): unknown[] => [booking.startsAt, booking.id];
  const isToCome = sql<boolean>`(b.state = 'checkedIn' or (b.state = 'booked' and b.ends_at > ${ctx.now}))`;
  const { noShows } = await ctx.db
    .selectFrom('worker as w')
    .select(sql.raw<number>(noShowCountSql('w.id')).as('noShows'))
    .where('id', '=', ctx.actor.id)
    .executeTakeFirstOrThrow(() => notFound('application'));

  if (input.view === 'past') {
    const isEarlier = after ? sql`(b.starts_at, b.id) < (${sql.join(after)})` : sql`true`;
    const filter = sql<boolean>`b.state <> 'cancelled' and not ${isToCome} and ${isEarlier}`;
    const past = await ownBookings(ctx, filter, fetchSize(input));
    return { ...pageOf(past, input, keyOf), totals: null, leave: [], noShows };
  }

  // Work is posted a year ahead at most, so all of it can be priced for the totals.
  const upcoming = await ownBookings(ctx, isToCome);
  const leave = await ctx.db
    .selectFrom('leaveDay')
    .select(['date', 'minutes'])
    .where('workerId', '=', ctx.actor.id)
    .where('date', '>=', ukDateOf(ctx.now))
    .orderBy('date')
    .execute();
  const totals = {
    shifts: upcoming.length,
    paidMinutes: sumOf(upcoming, (booking) => booking.paidMinutes),
    grossPence: sumOf(upcoming, (booking) => booking.grossPence),
  };
  const rest = upcoming.filter((booking) => !after || booking.startsAt > after[0]);
  return { ...pageOf(rest, input, keyOf), totals, leave, noShows };
}

export async function readBooking(
  ctx: SignedIn,
  { id }: { id: string },
): Promise<ReplyOf<typeof attendanceRoutes.booking>> {
  const [booking] = await ownBookings(ctx, sql`b.id = ${id}`);
  if (!booking) throw notFound('booking');
  const place = await ctx.db
    .selectFrom('request')
    .innerJoin('site', 'site.id', 'request.siteId')
    .innerJoin('provider', 'provider.id', 'request.providerId')
    .select(['companyName', 'contactName', 'contactPhone', 'kit', 'safetyNotes'])
    .select(
      sql<string>`concat_ws(', ', nullif(site.address, ''), site.locality, site.postcode)`.as(
        'address',
      ),
    )
    .where('request.id', '=', booking.requestId)
    .executeTakeFirstOrThrow();
  const trip = await ctx.db
    .selectFrom('trip')
    .select(['pickupPoint', 'returnPoint', 'accommodation'])
    .where('id', '=', booking.requestId)
    .executeTakeFirst();
  return { ...booking, ...place, trip: trip ?? null, cases: await casesOf(ctx, id) };
}
