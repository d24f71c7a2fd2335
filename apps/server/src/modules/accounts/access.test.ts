import {
  accountRoutes,
  invitationRoutes,
  resetRoutes,
  settingsRoutes,
  teamRoutes,
} from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import { employeeRoutes } from '@flexshift/contract/staff';
import { expect, test } from 'vitest';
import { createWorker } from '#modules/workers/create-worker';
import { clientFor } from '#test/client';
import { startMailServer, tokenIn } from '#test/mail-server';
import { PASSWORD, startWorld, type World } from '#test/world';

const newPassword = 'another-long-password';

const signIn = async (world: World, email: string, password = PASSWORD) =>
  clientFor(
    world.app,
    (await world.anyone.call(authRoutes.login, { email, password })).accessToken,
  );
const isSignedIn = async (client: ReturnType<typeof clientFor>) =>
  (await client.send(authRoutes.me)).statusCode === 200;

test('changing a password keeps this device, and ends the others and any reset link', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const tablet = await signIn(world, seeker.email);
  const { link } = await world.coordinator.call(resetRoutes.issue, { email: seeker.email });
  expect(
    await seeker.refusal(accountRoutes.changePassword, { password: 'a guess', newPassword }),
  ).toMatchObject({ status: 422, code: 'wrong_password' });

  await seeker.call(accountRoutes.changePassword, { password: PASSWORD, newPassword });
  expect([await isSignedIn(seeker), await isSignedIn(tablet)]).toEqual([true, false]);
  expect(
    (await world.anyone.refusal(resetRoutes.complete, { token: tokenIn(link), newPassword })).code,
  ).toBe('bad_link');

  const laptop = await signIn(world, seeker.email, newPassword);
  await seeker.call(accountRoutes.signOutEverywhere);
  expect([await isSignedIn(seeker), await isSignedIn(laptop)]).toEqual([false, false]);
});

test('a workspace member can change their name and email, and their wrong guesses are counted', async () => {
  const world = await startWorld();
  const employee = await (await world.workspace()).employee();
  const change = { email: 'new@test.example', password: PASSWORD };
  expect(
    (await employee.refusal(accountRoutes.changeEmail, { ...change, email: world.provider.email }))
      .code,
  ).toBe('email_taken');
  await employee.call(accountRoutes.changeEmail, change);
  await employee.call(accountRoutes.rename, { name: 'New Name' });
  expect(await (await signIn(world, change.email)).call(authRoutes.me)).toMatchObject({
    name: 'New Name',
  });
  expect(await world.db.selectFrom('worker').select('name').execute()).toEqual([
    { name: 'New Name' },
  ]);

  for (let guess = 0; guess < 10; guess++)
    await employee.refusal(accountRoutes.remove, { password: 'a guess' });
  expect((await employee.refusal(accountRoutes.remove, { password: PASSWORD })).status).toBe(429);
});

test('a reset email uses the public address, works once within the hour, and reveals no account', async () => {
  const mail = await startMailServer();
  const world = await startWorld('2027-01-04T09:00', { env: mail.env });
  const { admin } = await world.workspace();
  const ask = (email: string) =>
    world.anyone.call(resetRoutes.request, { email }, { host: 'other.test.example' });

  expect(await ask('nobody@test.example')).toEqual(await ask(admin.email));
  await world.runTasks();
  expect(mail.received).toEqual([
    {
      to: admin.email,
      text: expect.stringContaining('https://shifts.test.example/app/reset-password?token='),
    },
  ]);
  const stale = tokenIn(mail.received[0]!.text);
  expect(
    JSON.stringify(await world.db.selectFrom('passwordReset').selectAll().execute()),
  ).not.toContain(stale);
  world.setTime('2027-01-04T10:00');
  expect(
    (await world.anyone.refusal(resetRoutes.complete, { token: stale, newPassword })).code,
  ).toBe('bad_link');

  await ask(admin.email);
  await world.runTasks();
  const reset = { token: tokenIn(mail.received[1]!.text), newPassword };
  const replies = await Promise.all(
    [1, 2].map(() => world.anyone.send(resetRoutes.complete, reset)),
  );
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 422]);
  expect(await isSignedIn(admin)).toBe(false);
  await signIn(world, admin.email, newPassword);

  await ask(admin.email);
  expect((await world.anyone.refusal(resetRoutes.request, { email: admin.email })).status).toBe(
    429,
  );
});

test('with no mail server, managers issue reset links for their own organisation only', async () => {
  const world = await startWorld();
  const workspace = await world.workspace();
  const [employee, seeker] = [await workspace.employee(), await world.seeker()];
  expect(await world.anyone.call(resetRoutes.request, { email: seeker.email })).toEqual({
    canEmail: false,
  });

  const unknown = await world.coordinator.refusal(resetRoutes.issue, {
    email: 'nobody@test.example',
  });
  expect(await world.coordinator.refusal(resetRoutes.issue, { email: employee.email })).toEqual(
    unknown,
  );
  expect(await workspace.admin.refusal(resetRoutes.issue, { email: seeker.email })).toEqual(
    unknown,
  );

  const { link } = await workspace.admin.call(resetRoutes.issue, { email: employee.email });
  expect(link).toMatch(/^\/app\/reset-password\?token=/);
  const { accessToken } = await world.anyone.call(resetRoutes.complete, {
    token: tokenIn(link),
    newPassword,
  });
  expect(await clientFor(world.app, accessToken).call(authRoutes.me)).toMatchObject({
    id: employee.id,
    workspaceId: workspace.id,
  });
});

test('an invitation works once, and not after it expires, is replaced or loses its sender', async () => {
  const mail = await startMailServer();
  const world = await startWorld('2027-01-04T09:00', { env: mail.env });
  const { coordinator, anyone } = world;
  const invite = async (email: string, by = coordinator) => ({
    token: tokenIn((await by.call(invitationRoutes.create, { email, name: 'Cory Test' })).link),
    ...{ email, password: newPassword },
  });
  const expectDead = async (acceptance: object) =>
    expect((await anyone.refusal(invitationRoutes.accept, acceptance)).code).toBe('bad_link');

  const replaced = await invite('cory@test.example');
  const current = await invite('cory@test.example');
  await world.runTasks();
  expect(mail.received.map(({ text }) => tokenIn(text))).toContain(current.token);
  await expectDead(replaced);
  expect(
    (await anyone.refusal(invitationRoutes.accept, { ...current, email: coordinator.email })).code,
  ).toBe('email_taken');
  const cory = clientFor(
    world.app,
    (await anyone.call(invitationRoutes.accept, current)).accessToken,
  );
  const { id, role } = await cory.call(authRoutes.me);
  expect(role).toBe('coordinator');
  await expectDead({ ...current, email: 'twice@test.example' });

  const orphaned = await invite('friend@test.example', { ...coordinator, ...cory });
  await coordinator.call(teamRoutes.remove, { id });
  expect(await isSignedIn(cory)).toBe(false);
  await expectDead(orphaned);

  const withdrawn = await invite('withdrawn@test.example');
  await coordinator.call(
    invitationRoutes.revoke,
    (await coordinator.call(teamRoutes.list)).invitations[0],
  );
  await expectDead(withdrawn);

  const late = await invite('late@test.example');
  world.setTime('2027-01-11T09:00');
  await expectDead(late);
});

test("an invited employee's account takes their worker id, unless they have left since", async () => {
  const world = await startWorld();
  const { id, admin } = await world.workspace('Test Kitchens');
  const hire = () =>
    createWorker(world.context(id), { name: 'Em Test', dob: '1990-01-01', status: 'active' });
  const [workerId, leaverId] = [await hire(), await hire()];
  const person = { email: 'em@test.example', name: 'Em Test' };
  const invite = async (who: string) =>
    tokenIn((await admin.call(invitationRoutes.create, { ...person, workerId: who })).link);

  const leaverToken = await invite(leaverId);
  await admin.call(employeeRoutes.leave, { id: leaverId });
  expect(
    (
      await world.anyone.refusal(invitationRoutes.accept, {
        ...person,
        token: leaverToken,
        password: PASSWORD,
      })
    ).code,
  ).toBe('bad_link');

  const token = await invite(workerId);
  expect(await world.anyone.call(invitationRoutes.read, { token })).toEqual({
    ...person,
    role: 'wsEmployee',
    tenantName: 'Test Kitchens',
  });
  await world.anyone.call(invitationRoutes.accept, {
    token,
    email: person.email,
    password: PASSWORD,
  });
  expect(await (await signIn(world, person.email)).call(authRoutes.me)).toMatchObject({
    id: workerId,
    workspaceId: id,
  });
  expect((await admin.refusal(invitationRoutes.create, { ...person, workerId })).code).toBe(
    'has_account',
  );
  expect(
    (await world.coordinator.refusal(invitationRoutes.create, { ...person, workerId })).status,
  ).toBe(404);
});

test("settings are each organisation's own, and a VAT number is tidied", async () => {
  const world = await startWorld();
  const { admin } = await world.workspace();
  const settings = {
    name: 'Renamed',
    address: '1 Test Street',
    vatNumber: '123 4567 89',
    paymentInstructions: '',
  };
  expect((await admin.call(settingsRoutes.update, settings)).vatNumber).toBe('GB123456789');
  expect(
    (await admin.refusal(settingsRoutes.update, { ...settings, vatNumber: '123' })).fields,
  ).toHaveProperty('vatNumber');
  expect(await world.coordinator.call(settingsRoutes.get)).toMatchObject({
    name: 'Flexible Shift Staffing',
    vatNumber: null,
  });
});
