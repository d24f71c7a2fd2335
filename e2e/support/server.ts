import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseInstant } from '@flexshift/rules/time/instants';
import { openEmbedded } from '@flexshift/server/platform/database/embedded';
import { keep } from '@flexshift/server/platform/database/instance';
import { createLog } from '@flexshift/server/platform/log';
import { testSettings } from '@flexshift/server/test/settings';
import { startServerProcess } from '@flexshift/server/test/server-process';

const root = join(import.meta.dirname, '../..');

export interface ServerOptions {
  /** Where the demo's clock starts, in UK time. Each different time takes a while to make. */
  now?: string;
  /** A real agency's first start, with no demo data. */
  empty?: boolean;
  env?: Record<string, string>;
}

/** Starts the real server on a free port, with a data folder of its own. */
export async function startServer({ now = '2027-01-13T10:00', empty, env }: ServerOptions = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'flexshift-e2e-'));
  if (!empty) await copyDemo(now, folder);
  const start = (PORT?: string) =>
    startServerProcess([empty ? 'serve' : 'demo'], { FLEXSHIFT_DATA: folder, PORT, ...env });
  let server = await start();
  return {
    ...server,
    folder,
    output: () => server.output(),
    /** Kills it, and starts it again on the same port and data. */
    async restart() {
      await server.stop('SIGKILL');
      server = await start(server.port);
    },
    async stop() {
      await server.stop('SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function copyDemo(now: string, folder: string) {
  cpSync(await madeDemo(now), folder, { recursive: true });
  // The demo's clock runs on in real time, so the copy's is put back.
  const database = await openEmbedded(folder, createLog(testSettings()));
  await keep(database.db, 'demoOffsetMs', String(Date.parse(parseInstant(now)!) - Date.now()));
  await database.close();
}

/** The demo's history is slow to make, so it is kept until the server's source changes. */
async function madeDemo(now: string) {
  const kept = join(root, 'node_modules/.cache/flexshift-e2e');
  const version = sourceHash();
  const made = join(kept, version, now.replace(/\W/g, ''));
  if (existsSync(made)) return made;

  mkdirSync(join(kept, version), { recursive: true });
  for (const old of readdirSync(kept).filter((name) => name !== version)) {
    rmSync(join(kept, old), { recursive: true, force: true });
  }
  const making = mkdtempSync(`${made}-`);
  await (
    await startServerProcess(['demo', '--now', now], {
      FLEXSHIFT_DATA: making,
      FLEXSHIFT_JOBS: 'off',
    })
  ).stop();
  // Another worker may have made it meanwhile.
  if (existsSync(made)) rmSync(making, { recursive: true });
  else renameSync(making, made);
  return made;
}

function sourceHash() {
  const hash = createHash('sha1');
  for (const folder of ['apps/server/src', 'packages/contract/src', 'packages/rules/src']) {
    const files = readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' });
    for (const file of files.filter((name) => /(?<!\.test)\.(ts|json)$/.test(name)).sort()) {
      hash.update(readFileSync(join(root, folder, file)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}
