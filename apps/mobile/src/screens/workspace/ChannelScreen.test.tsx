import { authRoutes } from '@flexshift/contract/auth';
import { chatRoutes } from '@flexshift/contract/chat';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { installEchoSocket } from '@/test/echo-socket';
import { account, freshDevice, launch, press, type } from '@/test/launch';

const me = account({ role: 'wsEmployee', workspaceId: 'workspace-a' });
const colleague = { channelId: 'general', senderId: 'ada', senderName: 'Ada' };

async function openChannel() {
  const api = await freshDevice(me);
  const server = installEchoSocket(me.id);
  const general = { id: 'general', name: 'General', unread: 0, latest: null };
  api.on(chatRoutes.channels, { items: [general], nextCursor: null });
  api.on(chatRoutes.messages, () => ({ items: [...server.messages].reverse(), nextCursor: null }));
  api.on(chatRoutes.markRead, { ok: true });
  await launch('/messages/general');
  await screen.findByText('No messages yet');
  await waitFor(() => expect(screen.queryByText('Connecting…')).toBeNull());
  return { api, server };
}

const expectThread = (...bodies) =>
  waitFor(() =>
    expect(
      screen
        .getAllByTestId('message')
        .map(({ props }) => props.children)
        .reverse(),
    ).toEqual(bodies),
  );

test('the token goes in the first frame, and a sent message shows once', async () => {
  const { server } = await openChannel();
  await type('Message', 'Running late');
  await press('Send');

  await screen.findByText('10:00');
  await expectThread('Running late');
  expect(server.sockets[0].url).toMatch(/\/ws\?workspace=workspace-a$/);
  expect(server.sockets[0].sent[0]).toEqual({ type: 'auth', token: 'access' });
});

test('after a drop, missed messages are fetched and an unconfirmed one is not doubled', async () => {
  const { server } = await openChannel();
  server.isSilent = true;
  await type('Message', 'One');
  await press('Send');
  await screen.findByText('Sending…');
  await act(async () => server.sockets[0].close(1006));
  server.isSilent = false;
  server.keep({ ...colleague, body: 'Two' });

  await expectThread('One', 'Two');
  expect(server.messages).toHaveLength(2);
  expect(screen.queryByText('Sending…')).toBeNull();
});

test('a gap in live messages is filled over REST, and they are marked as read', async () => {
  const { api, server } = await openChannel();
  server.keep({ ...colleague, body: 'Missed' });
  const live = server.keep({ ...colleague, body: 'Live' });
  await act(async () => server.sockets[0].deliver({ type: 'message.new', ...live }));

  await expectThread('Missed', 'Live');
  await waitFor(() => expect(api.callsTo(chatRoutes.markRead).at(-1)?.input.position).toBe(2));
});

test('sending is off while offline or too long, and the text is kept', async () => {
  const { api } = await openChannel();
  await type('Message', 'x'.repeat(2001));
  expect(screen.getByText('1 character too long')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await type('Message', 'See you there');
  api.isUnreachable = true;
  await act(async () => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message').props.value).toBe('See you there');
});

test('somebody whose access is removed is signed out', async () => {
  const { api, server } = await openChannel();
  for (const route of [authRoutes.me, authRoutes.refresh])
    api.refuse(route, 401, { code: 'unauthenticated', message: 'Please sign in again' });
  await act(async () => server.sockets[0].close(4401));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
});
