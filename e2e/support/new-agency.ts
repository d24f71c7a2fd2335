import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseInstant } from '@flexshift/rules/time/instants';
import { commands } from '@flexshift/server/cli/commands';
import { systemContext } from '@flexshift/server/platform/context';
import { openEmbedded } from '@flexshift/server/platform/database/embedded';
import { createLog } from '@flexshift/server/platform/log';
import { buildServer, openServices } from '@flexshift/server/server';
import { testSettings } from '@flexshift/server/test/settings';
import { Client } from './client';

/**
 * A real agency on an empty database, with one coordinator. Only the demo can move its clock over
 * HTTP, so this one runs in the test's own process.
 */
export async function startNewAgency(
  time: string,
  coordinator: { email: string; password: string },
) {
  let now = parseInstant(time)!;
  const folder = mkdtempSync(join(tmpdir(), 'flexshift-e2e-'));
  const settings = testSettings({ FLEXSHIFT_DATA: folder });
  const log = createLog(settings);
  const database = await openEmbedded(folder, log);
  const services = await openServices({
    database,
    settings,
    log,
    clock: { now: () => now },
    isDemo: false,
    working: true,
  });
  const { app, background } = await buildServer(services);
  await commands.createCoordinator(systemContext(services), coordinator, () => {});
  await background.start();
  return Object.assign(new Client(await app.listen({ port: 0, host: '127.0.0.1' })), {
    async moveClock(to: string) {
      now = parseInstant(to)!;
      await background.sweep();
    },
    check: () => commands.check(systemContext(services), {}, () => {}),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await services.jobs.stop();
      await database.close();
      rmSync(folder, { recursive: true, force: true });
    },
  });
}
