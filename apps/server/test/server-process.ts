import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './postgres';

const root = join(import.meta.dirname, '../../..');

/** Node's arguments for the `flexshift` command: the build where `FLEXSHIFT_BUILT` is set, or else the source. */
export function commandArguments() {
  return process.env.FLEXSHIFT_BUILT
    ? [join(root, 'apps/server/dist/bin/flexshift.js')]
    : ['--import', 'tsx', join(root, 'apps/server/src/cli/main.ts')];
}

/** Starts the real server in a process of its own, on loopback, and waits until it is ready. */
export async function startServerProcess(
  command: string[],
  env: Record<string, string | undefined>,
) {
  const port = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [...commandArguments(), ...command], {
    cwd: root,
    env: { ...process.env, DATABASE_URL: undefined, ...env, PORT: port },
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${output}`);
    await sleep(100);
  }
  return {
    url,
    port,
    output: () => output,
    /** The most memory that it has held, in MB. Linux only. */
    peakMegabytes: () =>
      Math.round(
        Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))?.[1]) /
          1024,
      ),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      process.off('exit', kill);
      child.kill(signal);
      const [code] = await exited;
      return code as number | null;
    },
  };
}
