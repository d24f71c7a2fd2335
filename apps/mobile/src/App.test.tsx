import { authRoutes } from '@flexshift/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { cacheFor } from '@/services/api/query-cache';
import { currentSession, readSavedSession } from '@/services/session';
import { account, freshDevice, launch, press, type } from '@/test/launch';

const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
const everythingStored = async () =>
  JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    await readSavedSession(),
  ]);

test('nothing of one account is left for the next, on screen or in storage, even by a late reply', async () => {
  const first = account({ id: 'first-id', name: 'Ada First', email: 'first@example.com' });
  const api = await freshDevice(first);
  await launch('/more');
  await screen.findByText('Ada First');
  await pause(400);
  expect(await everythingStored()).toContain('Ada First');

  let answerLate;
  api.on(authRoutes.me, () => new Promise((resolve) => (answerLate = resolve)));
  await act(async () => void cacheFor(currentSession.get()).client.invalidateQueries());
  await press('Sign out');
  await press('Sign out');

  api.on(authRoutes.login, { accessToken: 'b', refreshToken: 'b' });
  api.on(authRoutes.me, account({ id: 'second-id', name: 'Bo Second' }));
  await type('Email', 'second@example.com');
  await type('Password', 'a long password');
  await press('Sign in');
  await screen.findByLabelText('More');
  answerLate(first);
  await pause(700);

  api.isUnreachable = true;
  screen.unmount();
  await launch('/more');
  await screen.findByText('Bo Second');
  await screen.findByTestId('offline-banner');
  expect(screen.queryByText(/first/i)).toBeNull();
  expect(await everythingStored()).not.toMatch(/first/i);
});
