import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { runPayroll } from '#test/payroll';
import { startWorld } from '#test/world';

test.each([
  ['2026-10-24T20:00', '2026-10-25T08:00', 13, 169_00, 20_40],
  ['2027-03-27T20:00', '2027-03-28T08:00', 11, 143_00, 17_26],
])(
  'the night from %s, when the clocks change, is paid for its real length',
  async (start, end, hours, grossPence, holidayPence) => {
    const world = await startWorld('2026-10-19T09:00');
    const seeker = await world.seeker();
    const { id } = await world.work(seeker, start, end);
    expect(await seeker.call(timesheetRoutes.get, { id })).toMatchObject({
      paidMinutes: hours * 60,
      pay: { grossPence, holidayPence },
    });
  },
);

test('checking in to the next shift is no stated finish, so the gap earns no top-up', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const book = async (start: string, end: string) =>
    seeker.call(bookingRoutes.claim, {
      id: await world.shift(`2027-01-12T${start}`, `2027-01-12T${end}`),
    });
  const [morning, afternoon] = [await book('07:00', '10:00'), await book('15:00', '18:00')];
  world.setTime('2027-01-12T07:00');
  await seeker.call(attendanceRoutes.checkIn, { id: morning.id });
  world.setTime('2027-01-12T15:00');
  await seeker.call(attendanceRoutes.checkIn, { id: afternoon.id });
  world.setTime('2027-01-12T15:01');
  await seeker.call(attendanceRoutes.checkOut, { id: morning.id });
  world.setTime('2027-01-12T18:00');
  await seeker.call(attendanceRoutes.checkOut, { id: afternoon.id });
  const { items } = await world.provider.call(timesheetRoutes.list);
  await world.provider.call(timesheetRoutes.approve, { ids: items.map((sheet) => sheet.id) });

  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([
    { workPence: 104_00, topUpPence: 0 },
  ]);
});

test('a dispute over hours that were never clocked pays those recorded until it is decided', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const booking = await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-12T09:00', '2027-01-12T17:00'),
  });
  world.setTime('2027-01-13T09:00');
  await world.sweep();
  await world.coordinator.call(exceptionRoutes.recordHours, {
    id: booking.id,
    startedAt: '2027-01-12T09:00',
    finishedAt: '2027-01-12T11:00',
  });
  const { id } = await world.db.selectFrom('timesheet').select('id').executeTakeFirstOrThrow();
  await seeker.call(timesheetRoutes.dispute, {
    id,
    finishedAt: '2027-01-12T12:00',
    note: 'I left at noon',
  });

  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([{ workPence: 26_00 }]);
});
