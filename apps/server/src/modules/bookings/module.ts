import { bookingRoutes } from '@flexshift/contract/bookings';
import { handle, type Module } from '#platform/module';
import { bookShifts } from './book-shifts';
import { cancelBooking } from './cancel-booking';
import { readOptOut, setOptOut } from './opt-out';

export const bookings: Module = {
  handlers: [
    handle(bookingRoutes.claim, async (ctx, { id }) => {
      const [booking] = await bookShifts(ctx, {
        workerId: ctx.actor.id,
        shiftIds: [id],
        source: 'claim',
      });
      return booking;
    }),
    handle(bookingRoutes.cancel, cancelBooking),
    handle(bookingRoutes.optOut, readOptOut),
    handle(bookingRoutes.setOptOut, setOptOut),
  ],
  invariants: [
    {
      name: "A shift's filled count equals its bookings",
      query: `select count(*) as broken from shift s left join (
          select shift_id, count(*) as booked from booking where state <> 'cancelled' group by shift_id
        ) b on b.shift_id = s.id where s.filled <> coalesce(b.booked, 0)`,
    },
    {
      name: 'A Hub trip is booked whole',
      query: `select count(*) as broken from (
          select from booking where trip_days is not null group by group_id having count(*) <> max(trip_days)
        ) partial`,
    },
  ],
};
