import { paymentRoutes, payrollRoutes } from '@flexshift/contract/payroll';
import { expect, test } from 'vitest';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { startWorld } from '#test/world';

test('somebody is found as a bank or HMRC names them, and told from a namesake', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  for (const name of ['Zoë Łąka-O’Test', 'Sam Example', 'Sam Example'])
    await workDays(world, await world.seeker({ name }), '2027-01-12');
  const { id } = (await runPayroll(world, '2027-01-11')).run;
  const find = async (q) => (await coordinator.call(payrollRoutes.lines, { id, q })).items;

  for (const q of ['zoe', 'Zoë', "LAKA-O'TEST ZOE", 'Łąka, Zoë']) {
    expect(await find(q)).toMatchObject([{ workerName: 'Zoë Łąka-O’Test' }]);
    expect((await coordinator.call(payrollRoutes.people, { q })).items).toHaveLength(1);
  }
  const [first, second] = await find('example sam');
  expect(await find(`${first.payrollNumber}`)).toEqual([first]);
  expect(await find(`${second.payrollNumber}R1`)).toEqual([second]);
  expect(await find('%')).toEqual([]);
});

test('payments that can be sent are listed ahead of those that wait for bank details', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seekers = [await payableSeeker(world), await world.seeker(), await world.seeker()];
  for (const seeker of seekers) await workDays(world, seeker, '2027-01-12');
  const { id } = (await runPayroll(world, '2027-01-11')).run;
  world.setTime('2027-01-22T10:00');
  await coordinator.call(payrollRoutes.markPaid, { id });
  await coordinator.call(paymentRoutes.bounce, { id, workerId: seekers[0].id, reason: 'Closed' });

  async function banksIn(sort, cursor?) {
    const page = await coordinator.call(paymentRoutes.listUnsent, { sort, cursor, limit: 1 });
    return [page.items[0].bank, ...(page.nextCursor ? await banksIn(sort, page.nextCursor) : [])];
  }
  expect(await banksIn('sendable')).toEqual(['unchanged', 'missing', 'missing']);
  expect(await banksIn(undefined)).toEqual(['missing', 'missing', 'unchanged']);
});
