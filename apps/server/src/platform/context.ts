import type { AccountRole } from '@flexshift/contract/core/route';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './database/schema';
import type { Events } from './database/events';
import type { Jobs } from './jobs';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** The agency is one tenant, and each workspace is another. */
export const AGENCY_ID = '00000000-0000-4000-8000-000000000000';

export interface Actor {
  /** The account's id, which is also its `worker` row's. */
  id: string;
  role: AccountRole;
  tenantId: string;
  /** A provider account's `provider` row. */
  orgId: string | null;
  sessionId: string;
}

export interface Services {
  /** Outside any transaction. Operations use `ctx.db`: the embedded database has one connection. */
  pool: Db;
  /** A streaming replica for searches, where one is set. */
  replica: Db | null;
  clock: Clock;
  events: Events;
  jobs: Jobs;
  secrets: Secrets;
  settings: Settings;
  log: Logger;
  isDemo: boolean;
}

/** What every operation takes first. A job has no actor. */
export interface Context {
  db: Db;
  now: Instant;
  tenantId: string;
  actor: Actor | null;
  services: Services;
}

export interface SignedIn extends Context {
  actor: Actor;
}

export function systemContext(services: Services, tenantId = AGENCY_ID): Context {
  return { db: services.pool, now: services.clock.now(), tenantId, actor: null, services };
}
