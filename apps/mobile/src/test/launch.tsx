import { authRoutes, type Me } from '@flexshift/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { currentSession, endSession, saveSession } from '@/services/session';
import { FakeApi } from './fake-api';

export function account(fields: Partial<Me> = {}): Me {
  const { role = 'seeker' } = fields;
  return {
    id: `id-of-${role}`,
    email: `${role}@example.com`,
    name: 'Sam Example',
    role,
    orgId: role === 'provider' ? 'id-of-business' : null,
    workspaceId: null,
    tenantName: 'Flexshift',
    workerStatus: ['seeker', 'wsEmployee'].includes(role) ? 'active' : null,
    providerStatus: role === 'provider' ? 'approved' : null,
    ...fields,
  };
}

/** A fake server, and an installed app that has saved nothing of this account but its tokens. */
export async function freshDevice(me: Me | null = account()) {
  await endSession();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('theme', '"system"');
  onlineManager.setOnline(true);
  const api = new FakeApi();
  if (me) {
    api.on(authRoutes.me, me);
    await saveSession({
      accountId: me.id,
      tokens: { accessToken: 'access', refreshToken: 'refresh' },
    });
  }
  return api;
}

/** Starts the whole app at a path, knowing only what the device has stored. */
export async function launch(path = '/') {
  currentSession.set(null);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`flexshift://app${path}`);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Presses the last button with this name, which is the one in a sheet if one is open. */
export async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
