import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { authRoutes } from '@flexshift/contract/auth';
import { chatRoutes } from '@flexshift/contract/chat';
import { employeeRoutes } from '@flexshift/contract/staff';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { buildServer } from '#server';
import { clientFor } from '#test/client';
import { PASSWORD, startWorld } from '#test/world';

async function startChat() {
  const world = await startWorld();
  const url = await world.app.listen({ port: 0, host: '127.0.0.1' });
  const workspace = await world.workspace();
  const employee = await workspace.employee({ name: 'Eli Test' });
  const channelId = (await employee.call(chatRoutes.channels)).items[0]!.id;

  async function connect(token?: string, { to = workspace.id, server = url } = {}) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const socket = new WebSocket(`${server}/ws?workspace=${to}`, { headers });
    const frames: Record<string, unknown>[] = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    const closed = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    const of = (type: string) => frames.filter((frame) => frame.type === type);
    const send = (frame: object) => socket.send(JSON.stringify(frame));
    return {
      socket,
      closed,
      of,
      send,
      say: (body: unknown, more = {}) => send({ type: 'message.send', channelId, body, ...more }),
      received: (type: string, count = 1) =>
        vi.waitUntil(() => of(type).length >= count && of(type), { timeout: 15_000, interval: 5 }),
    };
  }
  async function join(...args: Parameters<typeof connect>) {
    const client = await connect(...args);
    await client.received('ready');
    return client;
  }
  return { world, workspace, admin: workspace.admin, employee, channelId, connect, join };
}

test('a message reaches every member, on any server, and no other workspace', async () => {
  const { world, admin, employee, channelId, connect, join } = await startChat();
  const second = await buildServer(world.services);
  const server = await second.app.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(() => second.app.close());
  const other = await world.workspace('Other');
  const outsider = await join(other.admin.accessToken, { to: other.id });
  const reader = await join(admin.accessToken, { server });
  const browser = await connect();
  browser.send({ type: 'auth', token: employee.accessToken });

  const body = '😀'.repeat(2000);
  browser.say(body);
  const sent = { channelId, senderId: employee.id, senderName: 'Eli Test', body, position: 1 };
  expect(await reader.received('message.new')).toMatchObject([
    { ...sent, id: expect.any(String), sentAt: '2027-01-04T09:00:00.000Z' },
  ]);
  expect(await browser.received('message.new')).toMatchObject([sent]);

  outsider.say('Let me in');
  expect(await outsider.received('error')).toMatchObject([{ code: 'not_found' }]);
  expect(outsider.of('message.new')).toEqual([]);
  expect((await other.admin.refusal(chatRoutes.messages, { id: channelId })).status).toBe(404);
});

test('messages sent at once arrive in one order, which REST pages through', async () => {
  const { admin, employee, channelId, join } = await startChat();
  const [a, b] = [await join(admin.accessToken), await join(employee.accessToken)];
  for (let n = 1; n <= 20; n++) {
    a.say(`a${n}`);
    b.say(`b${n}`);
  }
  const live = await a.received('message.new', 40);
  expect(await b.received('message.new', 40)).toEqual(live);
  expect(live.map(({ position }) => position)).toEqual(live.map((_, index) => index + 1));
  expect(live.filter(({ senderId }) => senderId === admin.id).map(({ body }) => body)).toEqual(
    Array.from({ length: 20 }, (_, index) => `a${index + 1}`),
  );

  const newest = await admin.call(chatRoutes.messages, { id: channelId });
  const rest = await admin.call(chatRoutes.messages, { id: channelId, cursor: newest.nextCursor! });
  expect([...newest.items, ...rest.items].reverse().map(({ id }) => id)).toEqual(
    live.map(({ id }) => id),
  );
  expect(rest.nextCursor).toBeNull();
});

test('a resent message is saved once, and counts as unread until it is read', async () => {
  const { admin, employee, channelId, join } = await startChat();
  const unread = async (who: typeof admin) =>
    (await who.call(chatRoutes.channels)).items[0]!.unread;
  const clientId = randomUUID();
  const sender = await join(admin.accessToken);
  sender.say('Hello', { clientId });
  sender.say('Hello', { clientId });
  sender.say('Anyone in?');
  await sender.received('message.new', 3);

  expect((await admin.call(chatRoutes.messages, { id: channelId })).items).toHaveLength(2);
  expect([await unread(admin), await unread(employee)]).toEqual([0, 2]);
  await employee.call(chatRoutes.markRead, { id: channelId, position: 1 });
  expect(await unread(employee)).toBe(1);
  await employee.call(chatRoutes.markRead, { id: channelId, position: 99 });
  await employee.call(chatRoutes.markRead, { id: channelId, position: 1 });
  expect(await unread(employee)).toBe(0);
  expect(await admin.refusal(chatRoutes.addChannel, { name: 'GENERAL' })).toMatchObject({
    code: 'name_taken',
  });
});

test('only a member with a good token gets in, and has five seconds to show it', async () => {
  const { world, admin, connect } = await startChat();
  const other = await world.workspace('Other');
  const [silent, hasty] = [await connect(), await connect()];
  hasty.say('No token');

  expect(await hasty.closed).toBe(4401);
  expect(await (await connect('not-a-token')).closed).toBe(4401);
  expect(await (await connect(other.admin.accessToken)).closed).toBe(4403);
  expect(await (await connect(admin.accessToken, { to: other.id })).closed).toBe(4403);
  const { accessToken, tenantId } = world.coordinator;
  expect(await (await connect(accessToken)).closed).toBe(4403);
  expect(await (await connect(accessToken, { to: tenantId })).closed).toBe(4403);
  expect(await silent.closed).toBe(4401);
});

test('a bad frame is explained, and one past a limit closes the socket', async () => {
  const { admin, channelId, join } = await startChat();
  const client = await join(admin.accessToken);
  for (const body of ['x'.repeat(2001), '  ', 'a\0b', { constructor: 1 }]) client.say(body);
  client.socket.send('not json');
  client.socket.send('null');
  expect((await client.received('error', 6)).map(({ message }) => message)).toEqual([
    'A message can be 2,000 characters at most',
    'Message is required',
    'Message has a character that cannot be saved',
    'Message must be text',
    'A frame must be a JSON object',
    'The type must be message.send or ping',
  ]);
  expect((await admin.call(chatRoutes.messages, { id: channelId })).items).toEqual([]);

  client.say('x'.repeat(40_000));
  expect(await client.closed).toBe(1009);
  const flooder = await join(admin.accessToken);
  for (let n = 0; n <= 100; n++) flooder.send({ type: 'ping' });
  expect(await flooder.closed).toBe(4429);
});

test('removal and signing out close a socket at once, and missed events make all reconnect', async () => {
  const { world, workspace, admin, employee, join } = await startChat();
  const leaver = await workspace.employee();
  const [stays, removed, signsOut] = [
    await join(admin.accessToken),
    await join(employee.accessToken),
    await join(leaver.accessToken),
  ];
  await admin.call(employeeRoutes.removeAccess, { id: employee.id });
  await world.anyone.call(authRoutes.logout, { refreshToken: leaver.refreshToken });
  stays.say('Just us now');
  await stays.received('message.new');

  expect([await removed.closed, await signsOut.closed]).toEqual([4401, 4401]);
  expect([...removed.of('message.new'), ...signsOut.of('message.new')]).toEqual([]);
  expect((await employee.refusal(chatRoutes.channels)).status).toBe(401);
  world.services.events.emit('reconnected', null);
  expect(await stays.closed).toBe(1012);
});

test('a leaver is shut out of chat at once, though they can sign in again', async () => {
  const { world, admin, employee, channelId, connect, join } = await startChat();
  const open = await join(employee.accessToken);
  await admin.call(employeeRoutes.leave, { id: employee.id });
  expect(await open.closed).toBe(4401);

  const { accessToken } = await world.anyone.call(authRoutes.login, {
    email: employee.email,
    password: PASSWORD,
  });
  expect(await (await connect(accessToken)).closed).toBe(4403);
  const leaver = clientFor(world.app, accessToken);
  for (const route of [chatRoutes.channels, chatRoutes.messages, chatRoutes.markRead])
    expect((await leaver.refusal(route, { id: channelId, position: 1 })).status).toBe(403);
});
