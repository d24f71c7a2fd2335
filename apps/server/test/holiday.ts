import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { addDays } from '@flexshift/rules/time/dates';
import { addMinutes } from '@flexshift/rules/time/instants';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { runPayroll } from './payroll';
import { at, type World } from './world';

export type Seeker = Awaited<ReturnType<World['seeker']>>;

/** Works a shift from 07:00 on each of some days in a row, and has the timesheets approved. */
export async function workDays(world: World, seeker: Seeker, first: string, hours: number[]) {
  const timesheets = [];
  for (const [day, length] of hours.entries()) {
    const start = at(`${addDays(first, day)}T07:00`);
    timesheets.push(await world.work(seeker, start, addMinutes(start, length * 60)));
  }
  await world.provider.call(timesheetRoutes.approve, { ids: timesheets.map(({ id }) => id) });
  return timesheets;
}

/** Runs a week's payroll, and gives a way to look up each person's line. */
export async function payWeek(world: World, weekStart: string) {
  const { lines } = await runPayroll(world, weekStart);
  return (person: { id: string }) => lines.find((line) => line.workerId === person.id);
}

export function giveBalance(world: World, person: { id: string }, hours: number, pence: number) {
  return world.coordinator.call(holidayAdminRoutes.correct, {
    workerId: person.id,
    minutes: hours * 60,
    pence,
    reason: 'Brought over',
  });
}
