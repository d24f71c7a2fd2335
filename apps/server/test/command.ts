import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { commandArguments, startServerProcess } from './server-process';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'flexshift-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs `flexshift` to its end. */
export function flexshift(args: string[], env: Record<string, string | undefined>) {
  return new Promise<{ ok: boolean; output: string }>((resolve) => {
    const options = { env: { ...process.env, DATABASE_URL: undefined, ...env } };
    execFile(process.execPath, [...commandArguments(), ...args], options, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    );
  });
}

/** Starts a server that ends with the test, with a way to call it. */
export async function serve(command: string[], env: Record<string, string | undefined>) {
  const server = await startServerProcess(command, env);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));
  async function send(method: string, path: string, token?: string, body?: object) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }
  return { ...server, send };
}
