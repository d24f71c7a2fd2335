import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../refusal';
import type { Settings } from '../settings';
import type { Database } from './database';
import { EVENT_CHANNEL, Events } from './events';
import { createDb, POOL_DEFAULTS } from './pool';

const RECONNECT_MS = 500;

/** Holds a connection open for live events, and opens another whenever it drops. */
async function listen(connectionString: string, events: Events): Promise<() => Promise<void>> {
  let client: pg.Client;
  let stopped = false;
  const connect = async (): Promise<void> => {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && events.receive(payload));
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    client.once('end', reconnect);
  };
  const reconnect = (): void => {
    setTimeout(() => {
      if (!stopped) connect().then(() => events.emit('reconnected', null), reconnect);
    }, RECONNECT_MS).unref();
  };
  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}

function unreachable(setting: keyof Settings): (error: Error & { code?: string }) => never {
  return (error) => {
    throw new SetupError(`Could not connect to ${setting}: ${error.message || error.code}`);
  };
}

export async function openPostgres(
  url: string,
  settings: Settings,
  log: Logger,
): Promise<Database> {
  const events = new Events();
  const stopListening = await listen(url, events).catch(unreachable('DATABASE_URL'));
  const open = (connectionString: string): Database['db'] =>
    createDb(
      new pg.Pool({
        ...POOL_DEFAULTS,
        connectionString,
        max: settings.DATABASE_POOL_SIZE,
        idleTimeoutMillis: 300_000,
        // JIT compiling costs more than these short queries take, and the data is on fast disks or in memory.
        options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1 -c work_mem=32MB',
      }).on('error', (error) => log.warn({ err: error }, 'database connection lost')),
    );
  const db = open(url);
  const replica = settings.DATABASE_REPLICA_URL ? open(settings.DATABASE_REPLICA_URL) : null;
  if (replica) await sql`select`.execute(replica).catch(unreachable('DATABASE_REPLICA_URL'));
  const close = async (): Promise<void> => {
    await Promise.all([stopListening(), db.destroy(), replica?.destroy()]);
  };
  return { db, replica, events, isEmbedded: false, close };
}
