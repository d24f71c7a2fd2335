import { accountRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import { decodeJwt, SignJWT } from 'jose';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { commands } from '#cli/commands';
import { systemContext } from '#platform/context';
import { clientFor } from '#test/client';
import { PASSWORD, startWorld } from '#test/world';

const { register, login, refresh, logout, me } = authRoutes;

test('registering signs in, and the email is the same whatever its case or spacing', async () => {
  const { anyone, app, db } = await startWorld();
  const { accessToken } = await anyone.call(register, {
    role: 'seeker',
    email: ' Zoe@Test.Example ',
    password: PASSWORD,
  });
  expect(await clientFor(app, accessToken).call(me)).toMatchObject({
    email: 'zoe@test.example',
    role: 'seeker',
    workerStatus: null,
  });
  await anyone.call(login, { email: 'ZOE@test.example', password: PASSWORD });
  expect(
    await anyone.refusal(register, {
      role: 'provider',
      email: 'zoe@test.example',
      password: PASSWORD,
    }),
  ).toMatchObject({ code: 'email_taken' });
  expect(
    (await db.selectFrom('account').select('passwordHash').executeTakeFirstOrThrow()).passwordHash,
  ).toMatch(/^\$argon2id\$/);

  for (const role of ['coordinator', 'wsEmployee']) {
    expect(
      await anyone.refusal(register, { role, email: 'boss@test.example', password: PASSWORD }),
    ).toMatchObject({ status: 422 });
  }
  const short = await anyone.refusal(register, {
    role: 'seeker',
    email: 'new@test.example',
    password: 'hunter2',
  });
  expect(short.fields).toEqual({ password: 'Password must be at least 12 characters' });
});

test('a refresh token rotates, forgives a lost reply, and ends the session if it is reused', async () => {
  const { anyone, app, provider } = await startWorld();
  const lost = await anyone.call(refresh, provider);
  const second = await anyone.call(refresh, provider);
  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(provider.refreshToken);

  const current = clientFor(app, second.accessToken);
  await current.call(me);
  expect(await anyone.refusal(refresh, provider)).toMatchObject({ status: 401 });
  expect(await current.refusal(me)).toMatchObject({ status: 401 });
  expect(await anyone.refusal(refresh, second)).toMatchObject({ status: 401 });
});

test('signing out ends that session at once, and no other', async () => {
  const { anyone, app, provider } = await startWorld();
  const elsewhere = clientFor(
    app,
    (await anyone.call(login, { email: provider.email, password: PASSWORD })).accessToken,
  );
  await provider.call(me);
  await anyone.call(logout, provider);
  expect(await provider.refusal(me)).toMatchObject({ status: 401 });
  expect(await elsewhere.call(me)).toMatchObject({ role: 'provider' });
});

test.each([
  ['idle for 30 days', 'refreshedAt', 30],
  ['90 days old', 'startedAt', 90],
] as const)('a session that is %s cannot be refreshed', async (_, column, days) => {
  const { anyone, db, provider } = await startWorld();
  const age = (hours: number) =>
    db
      .updateTable('session')
      .set(column, sql`now() - make_interval(hours => ${hours})`)
      .execute();
  await age(days * 24 - 1);
  const renewed = await anyone.call(refresh, provider);
  await age(days * 24 + 1);
  expect(await anyone.refusal(refresh, renewed)).toMatchObject({ status: 401 });
});

test('a session that lapses while it is in use ends at once', async () => {
  const { coordinator, db, provider, sweep } = await startWorld();
  await provider.call(me);
  await db
    .updateTable('session')
    .set({ startedAt: sql`now() - interval '91 days'` })
    .where('accountId', '=', provider.id)
    .execute();
  await sweep();
  expect(await provider.refusal(me)).toMatchObject({ status: 401 });
  await coordinator.call(me);
});

test('no sign-in with the old password outlives a change that it races with', async () => {
  const { anyone, db, provider } = await startWorld();
  let isChanged = false;
  const keepSigningIn = async () => {
    while (!isChanged) await anyone.send(login, { email: provider.email, password: PASSWORD });
  };
  const change = provider
    .call(accountRoutes.changePassword, { password: PASSWORD, newPassword: 'quite another phrase' })
    .finally(() => (isChanged = true));
  await Promise.all([change, keepSigningIn(), keepSigningIn(), keepSigningIn()]);
  expect(
    await db.selectFrom('session').select('id').where('accountId', '=', provider.id).execute(),
  ).toHaveLength(1);
  await provider.call(me);
});

test('an operator signs one account out everywhere', async () => {
  const { coordinator, provider, services } = await startWorld();
  await provider.call(me);
  await commands.signOut(systemContext(services), { email: provider.email }, () => {});
  expect(await provider.refusal(me)).toMatchObject({ status: 401 });
  await coordinator.call(me);
});

test('an expired, altered or wrongly signed token is refused', async () => {
  const { anyone, app, provider, services } = await startWorld();
  const claims = decodeJwt(provider.accessToken!);
  const sign = (key: Uint8Array, exp: number) =>
    new SignJWT({ ...claims, exp }).setProtectedHeader({ alg: 'HS256' }).sign(key);
  const unsigned = `${btoa('{"alg":"none"}')}.${provider.accessToken!.split('.')[1]}.`;
  for (const token of [
    await sign(services.secrets.signingKey, 1),
    await sign(new Uint8Array(32), claims.exp!),
    unsigned,
    provider.refreshToken,
  ]) {
    expect(await clientFor(app, token).refusal(me)).toMatchObject({ status: 401 });
  }
  expect(
    await anyone.refusal(refresh, { refreshToken: provider.refreshToken.replace('.1.', '.2.') }),
  ).toMatchObject({ status: 401 });
});

test("guessing one password is throttled, without locking out others at the address or the account's owner elsewhere", async () => {
  const { anyone, app, provider, coordinator } = await startWorld();
  const statuses = [];
  for (let guess = 0; guess < 60; guess++)
    statuses.push(
      (await anyone.refusal(login, { email: provider.email, password: 'wrong' })).status,
    );
  expect(statuses).toEqual([...Array(10).fill(401), ...Array(50).fill(429)]);

  for (let again = 0; again < 12; again++)
    await anyone.call(login, { email: coordinator.email, password: PASSWORD });
  const atHome = await app.inject({
    method: 'POST',
    url: login.path,
    remoteAddress: '127.0.0.2',
    payload: { email: provider.email, password: PASSWORD },
  });
  expect(atHome.statusCode).toBe(200);
});
