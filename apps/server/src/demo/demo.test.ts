import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { searchRoutes } from '@flexshift/contract/search';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { addMinutes, DAY } from '@flexshift/rules/time/instants';
import { expect, test } from 'vitest';
import { modules } from '#modules/index';
import { brokenInvariants } from '#platform/invariants';
import { clientFor } from '#test/client';
import { onPostgres } from '#test/databases';
import { startDemoWorld } from '#test/demo-world';

test.runIf(onPostgres()).each([
  ['early on a Monday', '2026-11-02T00:30'],
  ['late on a Sunday', '2027-01-10T23:20'],
  ['in a tax year with no table yet', '2027-04-23T13:00'],
])(
  'a demo first opened %s has payslips, and a shift to check in to at once',
  async (_, firstDay) => {
    const demo = await startDemoWorld(firstDay);
    const seeker = clientFor(demo.app, (await demo.signIn('seeker1')).accessToken);
    expect((await seeker.call(payslipRoutes.list)).items.length).toBeGreaterThan(1);

    const [soonest] = (
      await seeker.call(searchRoutes.search, {
        sort: 'soonest',
        canTake: true,
        role: 'warehouse-operative',
        miles: 10,
      })
    ).items;
    const coordinator = clientFor(demo.app, (await demo.signIn('coordinator')).accessToken);
    const queue = await coordinator.call(staffingRoutes.queue, { only: 'urgent', limit: 3 });
    expect(queue.items.map((item) => item.firstGapId)).toContain(soonest.id);

    const booking = await seeker.call(bookingRoutes.claim, soonest);
    expect(await seeker.call(attendanceRoutes.checkIn, booking)).toMatchObject({
      state: 'checkedIn',
    });

    const eightWeeksOn = addMinutes(demo.services.clock.now(), 56 * DAY);
    expect(
      await demo.db
        .selectFrom('booking')
        .select('id')
        .where('startsAt', '>', eightWeeksOn)
        .execute(),
    ).toEqual([]);
    expect(await brokenInvariants(demo.db, modules)).toEqual([]);
  },
);
