import type { Instant } from '@flexshift/rules/time/instants';
import { featuredAccounts } from '#demo/accounts';
import { DEMO_PASSWORD, demoEmail } from '#demo/demo';
import { demoModule } from '#demo/module';
import { DemoClock, Timeline } from '#demo/timeline';
import { realClock } from '#platform/clock';
import { tidy } from '#platform/database/database';
import { openDatabase } from '#platform/database/open';
import { createLog } from '#platform/log';
import { SetupError } from '#platform/refusal';
import type { Settings } from '#platform/settings';
import { buildServer, openServices, type Server } from '#server';
import { takeCommands } from './control';

function announceDemo(): void {
  console.log(`Made-up accounts, each with the password ${DEMO_PASSWORD}:`);
  for (const { login, label } of featuredAccounts)
    console.log(`  ${demoEmail(login).padEnd(28)}${label}`);
  console.log('  and seeker3 to seeker20, seeker-under21 and admin-b');
}

/** Serves until it is told to stop. `demoFirstDay` makes it the demo. */
export async function runServer(settings: Settings, demoFirstDay?: Instant): Promise<void> {
  const log = createLog(settings);
  const database = await openDatabase(settings, log);
  const demoClock = new DemoClock();
  const isDemo = demoFirstDay !== undefined;
  const services = await openServices({
    database,
    settings,
    log,
    clock: isDemo ? demoClock : realClock,
    isDemo,
    working: settings.FLEXSHIFT_JOBS === 'on',
  });
  const timeline = new Timeline(services, demoClock, () => server.background);
  const server: Server = await buildServer(services, isDemo ? [demoModule(timeline)] : []);
  if (isDemo && !(await timeline.resume())) {
    console.log("Making the demo's four weeks of history. This happens once.");
    await timeline.liveThroughHistory(demoFirstDay);
    if (database.isEmbedded) await tidy(database.db);
  }
  const stopCommands = database.isEmbedded ? await takeCommands(services) : null;

  const address = await server.app
    .listen({ port: settings.PORT, host: settings.HOST })
    .catch((error: Error) => {
      throw new SetupError(
        `Could not listen on port ${settings.PORT}: ${error.message}. Set PORT or HOST.`,
      );
    });
  if (settings.FLEXSHIFT_JOBS === 'on') await server.background.start();
  console.log(`\nFlexible Shift Staffing is at ${address}/app/`);
  if (isDemo) announceDemo();

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  stopCommands?.();
  await server.app.close();
  await services.jobs.stop();
  await database.close();
}
