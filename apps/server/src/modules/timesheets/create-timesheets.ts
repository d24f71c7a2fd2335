import { workedTime, type Clocked } from '@flexshift/rules/attendance';
import { earningsFor } from '@flexshift/rules/money';
import { bandOn, bookedPayFor, minimumWageOn } from '@flexshift/rules/pay-rate';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { BookingRow } from '#modules/bookings/own-booking';
import { runEqualTreatment } from '#modules/equal-treatment/run-clocks';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';

/** A booking with no check-out closes at its scheduled end. */
export function clockingsOf(booking: BookingRow): Clocked {
  return {
    ...booking,
    checkInAt: booking.checkInAt ?? booking.startsAt,
    checkOutAt: booking.checkOutAt ?? booking.endsAt,
  };
}

/** Prices completed bookings. */
export async function createTimesheets(ctx: Context, bookingIds: string[]): Promise<void> {
  if (bookingIds.length === 0) return;
  await runEqualTreatment(ctx, bookingIds);
  const tables = await loadPayTables(ctx);
  const bookings = await ctx.db
    .selectFrom('booking')
    .innerJoin('shift', 'shift.id', 'booking.shiftId')
    .innerJoin('worker', 'worker.id', 'booking.workerId')
    .selectAll('booking')
    .select(['providerId', 'siteId', 'chargePence', 'upliftPence', 'dob', 'ownPayPence'])
    .where('booking.id', '=', sql<string>`any(${bookingIds})`)
    .execute();

  await insertMany(
    ctx.db,
    'timesheet',
    bookings.map((booking) => {
      const { tenantId, workerId, shiftId, providerId, siteId, roleId } = booking;
      const workDate = ukDateOf(booking.startsAt);
      const { capped, ...time } = workedTime(booking, clockingsOf(booking));
      const basePayPence = bookedPayFor(tables, booking, booking, workDate);
      return {
        tenantId,
        bookingId: booking.id,
        workerId,
        shiftId,
        providerId,
        siteId,
        roleId,
        workDate,
        weekStart: weekStartOf(workDate),
        ...time,
        basePayPence,
        minimumWagePence: minimumWageOn(
          tables.minimumWages,
          bandOn(booking.dob, workDate),
          workDate,
        ),
        chargePence: Math.max(booking.chargePence, booking.comparableChargePence ?? 0),
        ...earningsFor(time.paidMinutes, basePayPence),
        flag: booking.checkOutAt ? (capped ? ('capped' as const) : null) : ('noCheckOut' as const),
      };
    }),
  );
}
