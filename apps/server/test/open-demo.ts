import { demoEmail } from '#demo/demo';
import { DemoClock, Timeline } from '#demo/timeline';
import { startSession } from '#modules/auth/sessions';
import { modules } from '#modules/index';
import { systemContext } from '#platform/context';
import type { Database } from '#platform/database/database';
import { createLog } from '#platform/log';
import type { Settings } from '#platform/settings';
import { buildServer, openServices } from '#server';

export type Demo = Awaited<ReturnType<typeof openDemo>>;

export const ROUTES = modules.flatMap((module) => module.handlers ?? []).map(({ route }) => route);

/** Makes the demo on a database, or picks it up, without listening. */
export async function openDemo(database: Database, settings: Settings, firstDay: string) {
  const clock = new DemoClock();
  const services = await openServices({
    database,
    settings,
    log: createLog(settings),
    clock,
    isDemo: true,
    working: false,
  });
  const { app, background } = await buildServer(services);
  const timeline = new Timeline(services, clock, () => background);
  if (!(await timeline.resume())) await timeline.liveThroughHistory(firstDay);

  return {
    app,
    clock,
    services,
    timeline,
    runTasks: () => background.drainTasks(),
    db: database.db,
    routes: ROUTES,
    /** A demo account, such as `seeker3`, with a session. */
    async signIn(login: string) {
      const account = await database.db
        .selectFrom('account')
        .select(['id', 'role', 'tenantId', 'orgId', 'email'])
        .where('email', '=', demoEmail(login))
        .executeTakeFirstOrThrow();
      return { ...account, login, ...(await startSession(systemContext(services), account)) };
    },
    /** Undoes whatever the requests made inside it change, and any move of the clock. Inside, read through `services.pool`. */
    async rolledBack<Result>(work: () => Promise<Result>) {
      const transaction = await database.db.startTransaction().execute();
      const { offsetMs } = clock;
      services.pool = transaction;
      try {
        return await work();
      } finally {
        services.pool = database.db;
        clock.offsetMs = offsetMs;
        await transaction.rollback().execute();
      }
    },
    async close() {
      await app.close();
      await services.jobs.stop({ graceful: false });
    },
  };
}
