import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '#platform/log';
import { startWorld } from '#test/world';
import { sendMail } from './mail';

test("a mail server's refusal is logged without the address that it quotes", async () => {
  const refuser = createServer((socket) => {
    socket.on('error', () => {}).write('220 stand-in\r\n');
    socket.on('data', (line) => {
      const to = /^RCPT TO:(.+)/.exec(String(line))?.[1];
      socket.write(to ? `550 5.1.1 ${to}: Recipient address rejected\r\n` : '250 ok\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(refuser, 'listening');
  onTestFinished(() => void refuser.close());
  const SMTP_URL = `smtp://127.0.0.1:${(refuser.address() as AddressInfo).port}`;
  const world = await startWorld(undefined, {
    env: { SMTP_URL, SMTP_FROM: 'agency@test.example' },
  });

  let logged = '';
  const log = createLog(world.services.settings, { write: (line) => (logged += line) });
  await sendMail(world.context(), { to: 'ada@test.example', subject: 'Hi', text: 'Hello' }).catch(
    (err) => log.error({ err }),
  );
  expect(logged).toContain('550');
  expect(logged).not.toContain('ada@');
});
