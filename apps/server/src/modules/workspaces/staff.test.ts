import { invitationRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { adjustmentRoutes } from '@flexshift/contract/payroll';
import { candidateRoutes, employeeRoutes, joinRoutes } from '@flexshift/contract/staff';
import { expect, test } from 'vitest';
import { clientFor } from '#test/client';
import { runPayroll } from '#test/payroll';
import { PASSWORD, ROLE, startWorld } from '#test/world';

const zoe = {
  name: "Zoë Łąka-O'Test",
  dob: '1995-02-03',
  email: 'zoe@test.example',
  position: 'Packer',
};

async function startWorkspace() {
  const world = await startWorld();
  const workspace = await world.workspace('Test Bakery');
  return { world, workspace, admin: workspace.admin };
}

test('an application code works as people type it, and stops when applications close', async () => {
  const { world, admin } = await startWorkspace();
  expect(await admin.call(joinRoutes.link)).toEqual({ code: null });
  const code = (await admin.call(joinRoutes.setOpen, { open: true })).code!;
  const typed = `${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase();
  expect(await world.anyone.call(joinRoutes.describe, { code: typed })).toEqual({
    workspaceName: 'Test Bakery',
  });

  await world.anyone.call(joinRoutes.apply, { ...zoe, code: typed, about: 'Two years of packing' });
  world.setTime('2027-01-04T10:00');
  await world.anyone.call(joinRoutes.apply, { ...zoe, code, name: 'Other', position: 'Baker' });
  const { items, counts } = await admin.call(candidateRoutes.list, {});
  expect(items).toMatchObject([{ name: zoe.name, position: 'Packer', stage: 'applied' }]);
  expect(counts).toEqual({ applied: 1, interview: 0, offer: 0, rejected: 0 });
  expect((await admin.call(candidateRoutes.get, { id: items[0]!.id })).notes).toMatchObject([
    { body: 'Applied again, for: Baker' },
    { body: 'Two years of packing', author: 'From their application' },
  ]);
  expect(
    await world.anyone.refusal(joinRoutes.apply, { ...zoe, code, dob: '2011-01-05' }),
  ).toMatchObject({ code: 'bad_age' });

  await admin.call(joinRoutes.setOpen, { open: false });
  expect((await admin.call(joinRoutes.setOpen, { open: true })).code).not.toBe(code);
  expect((await world.anyone.refusal(joinRoutes.apply, { ...zoe, code })).status).toBe(404);
});

test('a candidate is hired above the minimum wage for their age, and is then onboarded', async () => {
  const { world, admin } = await startWorkspace();
  const { id } = await admin.call(candidateRoutes.add, zoe);
  await admin.call(candidateRoutes.move, { id, stage: 'offer' });
  await admin.call(candidateRoutes.addNote, { id, body: 'Can start on Monday' });
  expect((await admin.call(employeeRoutes.list, {})).items).toEqual([]);
  expect((await admin.refusal(employeeRoutes.get, { id })).status).toBe(404);

  expect(
    await admin.refusal(candidateRoutes.hire, { id, role: ROLE, payPence: 1271 }),
  ).toMatchObject({
    message: 'Rate must be above minimum wage',
  });
  await admin.call(candidateRoutes.hire, { id, role: ROLE, payPence: 1272 });
  for (const route of [candidateRoutes.erase, candidateRoutes.move])
    expect((await admin.refusal(route, { id, stage: 'rejected' })).code).toBe('already_hired');

  for (const step of ['rightToWork', 'contract', 'contract', 'induction'] as const)
    await admin.call(employeeRoutes.tick, { id, step, done: true });
  expect((await admin.call(employeeRoutes.list, {})).items).toMatchObject([
    { id, email: zoe.email, payPence: 1272, isOnboarding: false },
  ]);
  await admin.call(employeeRoutes.tick, { id, step: 'contract', done: false });
  world.setTime('2027-04-01T09:00');
  expect(await admin.call(employeeRoutes.get, { id })).toMatchObject({
    stepsDone: ['rightToWork', 'induction'],
    payTodayPence: 1322,
    notes: [{ body: 'Can start on Monday', author: admin.name }],
  });

  const young = { name: 'Una', dob: '2008-01-01', role: ROLE, payPence: 1200 };
  const una = await admin.call(employeeRoutes.add, young);
  expect(
    await admin.refusal(employeeRoutes.update, { ...young, ...una, dob: zoe.dob }),
  ).toMatchObject({
    fields: { payPence: 'Rate must be above minimum wage' },
  });
});

test('candidates and employees are paged and searched, and a candidate can be erased', async () => {
  const { world, admin } = await startWorkspace();
  const ids = [];
  for (const name of ['Cal', 'Abe', '100% Bea']) {
    ids.push((await admin.call(candidateRoutes.add, { ...zoe, name, about: 'Private' })).id);
    await admin.call(employeeRoutes.add, { name, dob: zoe.dob, role: ROLE, payPence: 1300 });
  }
  const first = await admin.call(candidateRoutes.list, { limit: 2 });
  const rest = await admin.call(candidateRoutes.list, { cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ id }) => id).sort()).toEqual(ids.toSorted());

  const names = async (input: object) =>
    (await admin.call(employeeRoutes.list, input)).items.map(({ name }) => name);
  const { nextCursor } = await admin.call(employeeRoutes.list, { limit: 2 });
  expect(await names({ cursor: nextCursor })).toEqual(['Cal']);
  expect(await names({ q: '%' })).toEqual(['100% Bea']);
  expect(await names({ q: 'WAREHOUSE' })).toHaveLength(3);

  const id = ids[0]!;
  await admin.call(candidateRoutes.erase, { id });
  expect((await admin.refusal(candidateRoutes.get, { id })).status).toBe(404);
  expect(await names({ left: true })).toEqual([]);
  expect((await admin.call(candidateRoutes.list, {})).counts).toMatchObject({
    applied: 2,
    rejected: 0,
  });
  expect(
    await world.db.selectFrom('staffNote').selectAll().where('workerId', '=', id).execute(),
  ).toEqual([]);
});

test('removing access keeps the employee and lets them be invited again; leaving voids an invitation', async () => {
  const { world, workspace, admin } = await startWorkspace();
  const employee = await workspace.employee();
  const { id, email, name } = employee;
  expect((await employee.refusal(employeeRoutes.list, {})).status).toBe(403);
  expect((await admin.refusal(employeeRoutes.removeAccess, { id: admin.id })).status).toBe(404);

  await admin.call(employeeRoutes.removeAccess, { id });
  expect((await employee.refusal(authRoutes.me)).status).toBe(401);
  expect(await admin.call(employeeRoutes.get, { id })).toMatchObject({ name, signInEmail: null });
  const { link } = await admin.call(invitationRoutes.create, { email, name, workerId: id });
  const token = /[\w-]+$/.exec(link)![0];
  await world.anyone.call(invitationRoutes.read, { token });

  await admin.call(employeeRoutes.leave, { id });
  await world.anyone.refusal(invitationRoutes.accept, { token, email, password: PASSWORD });
  expect((await admin.call(employeeRoutes.list, {})).items).toEqual([]);
  expect((await admin.call(employeeRoutes.list, { left: true })).items).toMatchObject([
    { id, leftOn: '2027-01-04' },
  ]);
  expect((await admin.refusal(employeeRoutes.leave, { id })).code).toBe('has_left');
  const again = await admin.call(invitationRoutes.create, { email, name, workerId: id });
  await world.anyone.call(invitationRoutes.accept, {
    token: /[\w-]+$/.exec(again.link)![0],
    email,
    password: PASSWORD,
  });
});

test('a leaver can sign in to read their last payslip, until their access is removed', async () => {
  const { world, workspace, admin } = await startWorkspace();
  const { id, email } = await workspace.employee();
  await admin.call(adjustmentRoutes.add, {
    workerId: id,
    kind: 'sickPay',
    amountPence: 5000,
    reason: 'Two days',
  });
  await admin.call(employeeRoutes.leave, { id });
  const { run } = await runPayroll(world, '2027-01-04', admin);

  const { accessToken } = await world.anyone.call(authRoutes.login, { email, password: PASSWORD });
  const leaver = clientFor(world.app, accessToken);
  expect(await leaver.call(payslipRoutes.get, run)).toMatchObject({ grossPence: 5000 });
  await admin.call(employeeRoutes.removeAccess, { id });
  expect((await leaver.refusal(payslipRoutes.get, run)).status).toBe(401);
});
