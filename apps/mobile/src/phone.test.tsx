import { authRoutes } from '@flexshift/contract/auth';
import { noticeRoutes } from '@flexshift/contract/notices';
import { searchRoutes } from '@flexshift/contract/search';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Appearance, AppState, BackHandler, Linking, Modal, StyleSheet } from 'react-native';
import { readSavedSession } from '@/services/session';
import { account, freshDevice, launch, press, type } from '@/test/launch';
import { themeChoice } from '@/theme';

/** Stands in for the system's side of an event source, and gives the function that sends one. */
function eventsOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((name, listener) => {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  });
  return (name, event) =>
    act(async () => {
      for (const entry of [...listeners].reverse())
        if (entry.name === name && entry.listener(event) === true) break;
    });
}

const heading = (name) => screen.findByRole('heading', { name });

const stylesAround = (element) =>
  element ? [StyleSheet.flatten(element.props.style), ...stylesAround(element.parent)] : [];

function expectPadded(role, name, padding) {
  return waitFor(() =>
    expect(stylesAround(screen.getByRole(role, { name }))).toContainEqual(
      expect.objectContaining(padding),
    ),
  );
}

async function signIn(api) {
  api.on(authRoutes.login, { accessToken: 'a', refreshToken: 'r' });
  api.on(authRoutes.me, account());
  await type('Email', 'seeker@example.com');
  await type('Password', 'a long password');
  await press('Sign in');
}

test('tokens are kept where a locked phone can write them, and never leave the device', async () => {
  await freshDevice();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a new install does not open as whoever the keychain remembers', async () => {
  await freshDevice();
  await AsyncStorage.clear();
  await launch();
  await screen.findByLabelText('Password');
  expect(await readSavedSession()).toBeNull();
});

test('a link opens its screen in the running app', async () => {
  const send = eventsOf(Linking);
  await freshDevice();
  await launch('/more');
  await send('url', { url: 'flexshift://app/inbox' });
  await heading('Inbox');
});

test('a link that arrives while signed out is followed after signing in', async () => {
  const send = eventsOf(Linking);
  const api = await freshDevice(null);
  await launch();
  await send('url', { url: 'flexshift://app/inbox' });
  await signIn(api);
  await heading('Inbox');
});

test('a link still opens when the saved account turns out to be out of date', async () => {
  const api = await freshDevice(account({ workerStatus: 'trained' }));
  await launch('/more');
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      'trained',
    ),
  );
  screen.unmount();

  let answer;
  api.on(authRoutes.me, () => new Promise((resolve) => (answer = resolve)));
  await launch('/schedule');
  await screen.findByText('Locked until you are Active');
  await waitFor(() => expect(answer).toBeDefined());
  await act(async () => answer(account()));
  await waitFor(() => expect(screen.queryByText('Locked until you are Active')).toBeNull());
  await screen.findByRole('tab', { name: 'Schedule', selected: true });
});

test("Android's back button leaves a screen, then a tab", async () => {
  const send = eventsOf(BackHandler);
  await freshDevice();
  await launch('/more');
  await press(/^Inbox/);
  await heading('Inbox');

  await send('hardwareBackPress');
  expect(screen.queryByRole('heading', { name: 'Inbox' })).toBeNull();
  await send('hardwareBackPress');
  await screen.findByRole('tab', { name: 'Shifts', selected: true });
});

test("Android's back button closes a sheet, and asks first if something has been typed", async () => {
  await freshDevice();
  await launch('/shifts?miles=10');
  const goBack = () =>
    act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());
  await press('Save search');
  await goBack();
  expect(screen.queryByText('Save this search')).toBeNull();

  await press('Save search');
  await type('Name', 'Near home');
  await goBack();
  await screen.findByText('Discard your changes?');
});

test('coming back from the background checks the network and refreshes the screen', async () => {
  const send = eventsOf(AppState);
  const api = await freshDevice();
  api.on(noticeRoutes.feed, { items: [], unread: 0 });
  await launch('/more');
  await waitFor(() => expect(api.callsTo(noticeRoutes.feed)).not.toHaveLength(0));

  await send('change', 'background');
  api.on(authRoutes.me, account({ name: 'Sam Renamed' }));
  NetInfo.refresh.mockClear();
  await send('change', 'active');
  await screen.findByText('Sam Renamed', {}, { timeout: 20_000 });
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the header clears the notch, and the tab bar and a footer clear the home bar', async () => {
  const insets = { top: 59, bottom: 34, left: 0, right: 0 };
  const safeArea = require('react-native-safe-area-context');
  const usual = safeArea.useSafeAreaInsets.getMockImplementation();
  safeArea.useSafeAreaInsets.mockImplementation(() => insets);
  const api = await freshDevice();
  api.refuse(searchRoutes.shift, 503, { code: 'unavailable', message: 'Busy' });
  await launch('/more');
  await expectPadded('heading', 'More', { paddingTop: 59 });
  await expectPadded('tab', 'More', { paddingBottom: 34 });

  screen.unmount();
  await launch('/shifts/1');
  await expectPadded('button', 'Claim', { paddingBottom: 34 });
  safeArea.useSafeAreaInsets.mockImplementation(usual);
});

test("the system's own pickers follow the chosen theme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  themeChoice.set('dark');
  themeChoice.set('system');
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
