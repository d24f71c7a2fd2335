import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ServerOptions {
  /** Where the demo's clock starts, in UK time. */
  now?: string;
  /** A real agency's first start, with no demo data. */
  empty?: boolean;
  env?: Record<string, string>;
}

/** Starts the real server on a free port, with a data folder of its own. */
export async function startServer({ now = '2027-01-13T10:00', empty, env }: ServerOptions = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'flexshift-e2e-'));
  const port = await freePort();
  const command = empty ? ['serve'] : ['demo', '--now', now];
  const { DATABASE_URL, ...inherited } = process.env;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/cli/main.ts', ...command],
    {
      cwd: join(import.meta.dirname, '../..'),
      env: { ...inherited, PORT: String(port), FLEXSHIFT_DATA: folder, ...env },
    },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await sleep(200);
  }
  return {
    url,
    folder,
    output: () => output,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
