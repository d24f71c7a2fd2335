import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

/** A loopback stand-in for an SMTP server. It speaks no TLS and asks for no password. */
export async function startMailServer() {
  const received: { to: string; text: string }[] = [];
  const server = createServer((socket) => {
    let to = '';
    let body: string[] | null = null;
    const say = (reply: string) => socket.write(`${reply}\r\n`);
    say('220 stand-in');
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => {})
      .on('line', (line) => {
        if (body && line !== '.') return body.push(line);
        if (body) {
          const text = body.join('\n').replaceAll('=\n', '').replaceAll('=3D', '=');
          received.push({ to, text });
        }
        to = /^RCPT TO:<(.+)>/.exec(line)?.[1] ?? to;
        body = line === 'DATA' ? [] : null;
        say(body ? '354 go on' : '250 ok');
      });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return {
    received,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
      SMTP_FROM: 'agency@test.example',
      FLEXSHIFT_PUBLIC_URL: 'https://shifts.test.example/',
    },
  };
}

export const tokenIn = (text: string) => /token=([\w-]+)/.exec(text)![1]!;
