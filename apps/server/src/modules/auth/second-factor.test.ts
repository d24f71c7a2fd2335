import { resetRoutes } from '@flexshift/contract/accounts';
import { authRoutes, secondFactorRoutes } from '@flexshift/contract/auth';
import { noticeRoutes } from '@flexshift/contract/notices';
import { URI } from 'otpauth';
import { expect, test } from 'vitest';
import { commands } from '#cli/commands';
import { systemContext } from '#platform/context';
import { clientFor } from '#test/client';
import { PASSWORD, startWorld } from '#test/world';

const { read, setUp, confirm, remove } = secondFactorRoutes;
const { login, register, me } = authRoutes;
const credentials = { email: 'ada@test.example', password: PASSWORD };

// A workspace's admin, since their requests run in a transaction that a refusal would roll back.
async function setUpWorld() {
  const world = await startWorld();
  const { accessToken } = await world.anyone.call(register, {
    ...credentials,
    role: 'wsAdmin',
    workspaceName: 'Example Care',
  });
  const owner = clientFor(world.app, accessToken);
  const made = await owner.call(setUp, credentials);
  const startMs = Date.now();
  const codeAt = (step: number) =>
    URI.parse(made.uri).generate({ timestamp: startMs + step * 30_000 });
  return { ...world, ...made, owner, codeAt };
}

async function turnedOnWorld() {
  const world = await setUpWorld();
  await world.owner.call(confirm, { code: world.codeAt(0) });
  return world;
}

test('it needs the password, is off until a code confirms it, and then signs out other devices', async () => {
  const { anyone, app, owner, codeAt, recoveryCodes } = await setUpWorld();
  expect(await owner.refusal(setUp, { password: 'wrong' })).toMatchObject({
    code: 'wrong_password',
  });
  const elsewhere = clientFor(app, (await anyone.call(login, credentials)).accessToken);
  for (const code of [codeAt(-5), recoveryCodes[0]!, '１２３４５６'])
    expect(await owner.refusal(confirm, { code })).toMatchObject({ code: 'wrong_code' });
  expect(await owner.call(read)).toEqual({ isOn: false, recoveryCodesLeft: 0 });

  await owner.call(confirm, { code: codeAt(0) });
  expect(await owner.call(read)).toEqual({ isOn: true, recoveryCodesLeft: 8 });
  expect(await elsewhere.refusal(me)).toMatchObject({ status: 401 });
  expect(await owner.refusal(setUp, credentials)).toMatchObject({ code: 'already_on' });
});

test('no sign-in without a code outlives the turning on that it races with', async () => {
  const { anyone, db, owner, codeAt } = await setUpWorld();
  let isOn = false;
  const keepSigningIn = async () => {
    while (!isOn) await anyone.send(login, credentials);
  };
  const racers = Array.from({ length: 6 }, keepSigningIn);
  await anyone.call(login, credentials);
  await owner.call(confirm, { code: codeAt(0) }).finally(() => (isOn = true));
  await Promise.all(racers);
  const { id } = await owner.call(me);
  expect(
    await db.selectFrom('session').select('id').where('accountId', '=', id).execute(),
  ).toHaveLength(1);
});

test('confirming again after a lost reply says that it is on', async () => {
  const { owner, codeAt } = await turnedOnWorld();
  expect(await owner.refusal(confirm, { code: codeAt(0) })).toMatchObject({ code: 'already_on' });
});

test('neither the secret nor a recovery code is stored as it was shown', async () => {
  const { db, key, recoveryCodes } = await turnedOnWorld();
  const stored = JSON.stringify(
    await db.selectFrom('secondFactor').selectAll().executeTakeFirstOrThrow(),
  );
  for (const secret of [
    key,
    ...recoveryCodes,
    ...recoveryCodes.map((code) => code.replaceAll('-', '')),
  ])
    expect(stored).not.toContain(secret);
});

test('signing in needs the password and a code, and a code works once even when two race', async () => {
  const { anyone, codeAt } = await turnedOnWorld();
  expect(await anyone.refusal(login, credentials)).toMatchObject({ code: 'code_needed' });
  expect(
    await anyone.refusal(login, { ...credentials, password: 'wrong', code: codeAt(1) }),
  ).toMatchObject({ status: 401 });
  expect(await anyone.refusal(login, { ...credentials, code: codeAt(0) })).toMatchObject({
    code: 'wrong_code',
  });
  const replies = await Promise.all(
    [1, 2].map(() => anyone.send(login, { ...credentials, code: codeAt(1) })),
  );
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 422]);
});

test('a recovery code works once, however it is spaced, and its owner is told', async () => {
  const { anyone, owner, recoveryCodes } = await turnedOnWorld();
  const code = recoveryCodes[3]!;
  await anyone.call(login, { ...credentials, code: code.toLowerCase().replaceAll('-', ' ') });
  expect(await anyone.refusal(login, { ...credentials, code })).toMatchObject({
    code: 'wrong_code',
  });
  expect(await owner.call(read)).toMatchObject({ recoveryCodesLeft: 7 });
  expect((await owner.call(noticeRoutes.list, {})).items.map(({ title }) => title)).toContain(
    'One of your recovery codes was used',
  );
});

test('after five wrong codes even the right one is refused', async () => {
  const { anyone, codeAt } = await turnedOnWorld();
  const statuses = [];
  for (const step of [10, 11, 12, 13, 14, 1])
    statuses.push((await anyone.refusal(login, { ...credentials, code: codeAt(step) })).status);
  expect(statuses).toEqual([422, 422, 422, 422, 422, 429]);
});

test('a reset link does not get round it, and survives the attempt', async () => {
  const { anyone, owner, codeAt } = await turnedOnWorld();
  const { link } = await owner.call(resetRoutes.issue, credentials);
  const reset = { token: link.split('token=')[1]!, newPassword: 'quite another phrase' };
  expect(await anyone.refusal(resetRoutes.complete, reset)).toMatchObject({ code: 'code_needed' });
  expect(await anyone.refusal(resetRoutes.complete, { ...reset, code: codeAt(9) })).toMatchObject({
    code: 'wrong_code',
  });
  await owner.call(me);

  await anyone.call(resetRoutes.complete, { ...reset, code: codeAt(1) });
  expect(
    await anyone.refusal(login, { ...credentials, password: reset.newPassword }),
  ).toMatchObject({ code: 'code_needed' });
});

test('its owner turns it off with the password', async () => {
  const { anyone, owner } = await turnedOnWorld();
  expect(await owner.refusal(remove, { password: 'wrong' })).toMatchObject({
    code: 'wrong_password',
  });
  expect(await owner.call(read)).toMatchObject({ isOn: true });
  await owner.call(remove, credentials);
  await anyone.call(login, credentials);
});

test('an operator turns it off for someone who is locked out, and the lost phone is signed out', async () => {
  const { anyone, owner, services } = await turnedOnWorld();
  const run = () => commands.removeSecondFactor(systemContext(services), credentials, () => {});
  await run();
  expect(await owner.refusal(me)).toMatchObject({ status: 401 });
  await anyone.call(login, credentials);
  await expect(run()).rejects.toThrow('does not use two-step sign-in');
});
