import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { migrations } from '#migrations/index';
import { createAuthenticator } from '#modules/auth/authenticate';
import { modules } from '#modules/index';
import { seedRoles } from '#modules/roles/seed-roles';
import { Background } from '#platform/background';
import type { Clock } from '#platform/clock';
import { AGENCY_ID, type Services } from '#platform/context';
import type { Database } from '#platform/database/database';
import { keepOnce } from '#platform/database/instance';
import { inSchemaTurn, migrate } from '#platform/database/migrate';
import { inTransaction } from '#platform/database/transaction';
import { buildApp } from '#platform/http/app';
import { openJobs } from '#platform/jobs';
import { loadSecrets } from '#platform/keys';
import type { Module } from '#platform/module';
import { SetupError } from '#platform/refusal';
import type { Settings } from '#platform/settings';

export interface ServerOptions {
  database: Database;
  settings: Settings;
  log: Logger;
  clock: Clock;
  isDemo: boolean;
  /** Whether this process will take jobs from the queues. */
  working: boolean;
}

/** Brings the database up to date, and gives what operations need. */
export async function openServices(options: ServerOptions): Promise<Services> {
  const { database, settings, log, clock, isDemo } = options;
  const jobs = await inSchemaTurn(database, () => openJobs(database.db, log, options.working));
  await inTransaction(database, async ({ db }) => {
    await migrate({ db }, migrations);
    if ((await keepOnce(db, 'mode', isDemo ? 'demo' : 'agency')) === (isDemo ? 'agency' : 'demo')) {
      throw new SetupError(
        isDemo
          ? 'This database holds a real agency, so the demo will not touch it. Use "flexshift serve".'
          : 'This database holds the demo, whose passwords are public. Use "flexshift demo", or another FLEXSHIFT_DATA or DATABASE_URL.',
      );
    }
    await seedRoles({ db, tenantId: AGENCY_ID });
  });
  const secrets = await loadSecrets(database.db, settings, isDemo);
  return {
    pool: database.db,
    replica: database.replica,
    events: database.events,
    jobs,
    secrets,
    settings,
    log,
    clock,
    isDemo,
  };
}

export interface Server {
  app: FastifyInstance;
  background: Background;
}

/** Assembles the product's modules, without listening or starting any job. */
export async function buildServer(
  services: Services,
  extraModules: Module[] = [],
): Promise<Server> {
  const all = [...extraModules, ...modules];
  return {
    app: await buildApp(services, all, createAuthenticator(services)),
    background: new Background(services, all),
  };
}
