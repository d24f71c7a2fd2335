import { accountRoutes, invitationRoutes, resetRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import { expect, test } from 'vitest';
import { PASSWORD, startWorld } from '#test/world';
import { hashPassword } from './passwords';

const LEAKED = 'password1234';
const email = 'ada@test.example';
const tokenIn = ({ link }: { link: string }) => link.split('token=')[1]!;
const refusedAt = (field: string) => ({
  code: 'weak_password',
  fields: { [field]: expect.any(String) },
});

test.each([LEAKED, 'QWERTYUIOP123', '123456789012', 'Ada@Test.Example', 'my FlexShift 2027'])(
  'nobody can register with the password %s',
  async (password) => {
    const { anyone } = await startWorld();
    expect(
      await anyone.refusal(authRoutes.register, { role: 'seeker', email, password }),
    ).toMatchObject(refusedAt('password'));
  },
);

test('a leaked password is refused at a change, a reset and an invitation, whose links still work', async () => {
  const { anyone, coordinator, provider } = await startWorld();
  expect(
    await provider.refusal(accountRoutes.changePassword, {
      password: PASSWORD,
      newPassword: LEAKED,
    }),
  ).toMatchObject(refusedAt('newPassword'));

  const reset = { token: tokenIn(await coordinator.call(resetRoutes.issue, provider)) };
  expect(
    await anyone.refusal(resetRoutes.complete, { ...reset, newPassword: LEAKED }),
  ).toMatchObject(refusedAt('newPassword'));
  await anyone.call(resetRoutes.complete, { ...reset, newPassword: PASSWORD });

  const invited = {
    email,
    token: tokenIn(await coordinator.call(invitationRoutes.create, { email, name: 'Ada' })),
  };
  expect(
    await anyone.refusal(invitationRoutes.accept, { ...invited, password: LEAKED }),
  ).toMatchObject(refusedAt('password'));
  await anyone.call(invitationRoutes.accept, { ...invited, password: PASSWORD });
});

test('somebody who already has a leaked password can still sign in', async () => {
  const { anyone, db, provider } = await startWorld();
  await db
    .updateTable('account')
    .set({ passwordHash: await hashPassword(LEAKED) })
    .execute();
  expect(
    await anyone.call(authRoutes.login, { email: provider.email, password: LEAKED }),
  ).toHaveProperty('accessToken');
});
