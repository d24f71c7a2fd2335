import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import type { Progress } from '#platform/backup/format';
import { systemContext, type Services } from '#platform/context';
import { SetupError } from '#platform/refusal';
import { commands, type CommandName, type Options } from './commands';
import { explain } from './explain';

// Only one process can open the embedded database, so its server runs commands for the others. It
// takes them on a loopback port of its own, from whoever can read a secret in the data folder.

interface Call {
  name: CommandName;
  options: Options;
}

type Report = { progress: string } | { result: string } | { error: string };

function controlFile(folder: string): string {
  return join(folder, 'control.json');
}

/** Gives the function that stops listening. */
export async function takeCommands(services: Services): Promise<() => void> {
  const secret = randomUUID();
  const server = createServer(async (incoming, response) => {
    if (incoming.headers.authorization !== secret) return void response.writeHead(401).end();
    const send = (report: Report): boolean => response.write(`${JSON.stringify(report)}\n`);
    try {
      const { name, options } = (await json(incoming)) as Call;
      send({
        result: await commands[name](systemContext(services), options, (progress) =>
          send({ progress }),
        ),
      });
    } catch (error) {
      send({ error: explain(error) });
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const file = controlFile(services.settings.FLEXSHIFT_DATA);
  writeFileSync(file, JSON.stringify({ port: (server.address() as AddressInfo).port, secret }), {
    mode: 0o600,
  });
  return () => {
    rmSync(file);
    server.close();
  };
}

export async function sendCommand(folder: string, call: Call, progress: Progress): Promise<string> {
  const busy = new SetupError(
    `Another flexshift process is busy with ${folder}. Try again shortly.`,
  );
  if (!existsSync(controlFile(folder))) throw busy;
  const { port, secret } = JSON.parse(readFileSync(controlFile(folder), 'utf8'));
  const sent = request({
    host: '127.0.0.1',
    port,
    method: 'POST',
    headers: { authorization: secret },
  }).end(JSON.stringify(call));
  // A server that was killed leaves its file behind.
  const [input] = (await once(sent, 'response').catch(() => Promise.reject(busy))) as [
    IncomingMessage,
  ];
  for await (const line of createInterface({ input })) {
    const report = JSON.parse(line) as Report;
    if ('result' in report) return report.result;
    if ('error' in report) throw new SetupError(report.error);
    progress(report.progress);
  }
  throw new SetupError('The server stopped before the command finished');
}
