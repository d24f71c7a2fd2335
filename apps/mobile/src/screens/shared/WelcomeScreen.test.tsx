import { authRoutes } from '@flexshift/contract/auth';
import { screen } from '@testing-library/react-native';
import { account, freshDevice, launch, press, type } from '@/test/launch';

test('a refusal is shown unchanged, what was typed is kept, and the link is followed after sign-in', async () => {
  const api = await freshDevice(null);
  api.refuse(authRoutes.login, 401, {
    code: 'unauthenticated',
    message: 'Wrong email or password',
  });
  await launch('/more');
  await type('Email', ' Sam@Example.com ');
  await type('Password', 'a long password');
  await press('Sign in');
  await screen.findByText('Wrong email or password');

  api.on(authRoutes.login, { accessToken: 'a', refreshToken: 'r' });
  api.on(authRoutes.me, account());
  await press('Sign in');

  await screen.findByText('Appearance');
  expect(api.callsTo(authRoutes.login)[1].input).toEqual({
    email: 'sam@example.com',
    password: 'a long password',
  });
});

test("a field's fault appears beside it, whether the form or the server finds it", async () => {
  const api = await freshDevice(null);
  const taken = 'That email already has an account';
  api.refuse(authRoutes.register, 409, {
    code: 'email_taken',
    message: taken,
    fields: { email: taken },
  });
  await launch('/create-account?role=wsAdmin');
  await type('Email', 'sam@example.com');
  await type('Password', 'a long password');
  await press('Create account');
  await screen.findByText('Organisation name is required');
  expect(api.callsTo(authRoutes.register)).toEqual([]);

  await type('Organisation name', 'Example Care');
  await press('Create account');
  expect(await screen.findAllByText(taken)).toHaveLength(1);
});

test('leaving a form that has been typed in asks first', async () => {
  await freshDevice(null);
  await launch('/create-account');
  await type('Your name', 'Sam');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam');

  await press('Back');
  await press('Discard');
  expect(screen.queryByLabelText('Your name')).toBeNull();
});
