import { payrollRoutes } from '@flexshift/contract/payroll';
import { addDays } from '@flexshift/rules/time/dates';
import { at, type World } from './world';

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
