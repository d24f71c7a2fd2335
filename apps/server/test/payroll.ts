import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { addDays } from '@flexshift/rules/time/dates';
import { parse } from 'csv-parse/sync';
import { at, PASSWORD, type Person, type World } from './world';

type Manager = Pick<World['coordinator'], 'call'>;

async function draftAndApprove(world: World, manager: Manager, weekStart: string) {
  const { id } = await manager.call(payrollRoutes.draft, { weekStart });
  await world.runTasks();
  const { revision } = await manager.call(payrollRoutes.get, { id });
  await manager.call(payrollRoutes.approve, { id, revision });
  await world.runTasks();
  return manager.call(payrollRoutes.get, { id });
}

/** Drafts and approves a week's run, and any open one before it, no earlier than its Monday at 12:30. */
export async function runPayroll(
  world: World,
  weekStart: string,
  manager: Manager = world.coordinator,
) {
  const monday = `${addDays(weekStart, 7)}T12:30`;
  if (world.context().now < at(monday)) world.setTime(monday);
  await world.runTasks();
  const [latest] = (await manager.call(payrollRoutes.list, {})).items;
  if (latest?.state === 'draft' && latest.weekStart < weekStart && latest.totals?.lineCount)
    await draftAndApprove(world, manager, latest.weekStart);
  const run = await draftAndApprove(world, manager, weekStart);
  const lines = await world.db
    .selectFrom('payLine')
    .selectAll()
    .where('runId', '=', run.id)
    .execute();
  return { run, lines };
}

export const BANK = { holder: 'Test Holder', sortCode: '089999', accountNumber: '66374958' };

/** An Active seeker with bank details and starter statement B, which gives code 1257L W1. */
export async function payableSeeker(world: World, details: Parameters<World['seeker']>[0] = {}) {
  const seeker = await world.seeker(details);
  await seeker.call(payDetailRoutes.setBank, { ...BANK, holder: seeker.name, password: PASSWORD });
  await seeker.call(payDetailRoutes.setStarter, { kind: 'B' });
  return seeker;
}

/** Works 09:00 to 17:00 on each date. Gives the timesheets. */
export async function workDays(world: World, seeker: Person, ...dates: string[]) {
  const timesheets = [];
  for (const date of dates)
    timesheets.push(await world.work(seeker, `${date}T09:00`, `${date}T17:00`));
  return timesheets;
}

export async function noticesOf(world: World, { id }: { id: string }) {
  const notices = await world.db
    .selectFrom('notice')
    .select('title')
    .where('accountId', '=', id)
    .where('kind', '=', 'pay')
    .orderBy('id')
    .execute();
  return notices.map((notice) => notice.title);
}

export function csvRows({ bytes }: { bytes: Uint8Array }) {
  return parse<Record<string, string>>(Buffer.from(bytes), { bom: true, columns: true });
}
