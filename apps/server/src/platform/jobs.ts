import { CompiledQuery, sql, type QueryResult } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Events } from './database/events';
import type { Db } from './database/schema';

declare module './database/events' {
  interface Topics {
    taskQueued: null;
  }
}

export const TASK_QUEUE = 'task';
export const SWEEP_QUEUE = 'sweep';

export type Jobs = PgBoss;

export interface QueuedTask {
  name: string;
  tenantId: string;
  payload: object;
}

/** pg-boss sends `begin … commit` as one text, whose failure would spoil a pooled connection for good. */
function executeCleanly(db: Db, query: CompiledQuery): Promise<QueryResult<unknown>> {
  if (db.isTransaction) return db.executeQuery(query);
  return db.connection().execute(async (connection) => {
    try {
      return await connection.executeQuery(query);
    } catch (error) {
      await sql`rollback`.execute(connection).catch(() => {});
      throw error;
    }
  });
}

export function connectionFor(db: Db): PgBoss.Db {
  return {
    executeSql: async (text, values = []) => {
      const { rows = [] } = await executeCleanly(
        db.withoutPlugins(),
        CompiledQuery.raw(text, values),
      );
      return { rows };
    },
  };
}

/** Installs the queues. Nothing is taken from them until a worker starts. */
export async function openJobs(db: Db, log: Logger, working: boolean): Promise<Jobs> {
  const boss = new PgBoss({ db: connectionFor(db), supervise: working, schedule: working });
  boss.on('error', (error) => log.error({ err: error }, 'job queue fault'));
  await boss.start();
  await boss.createQueue(TASK_QUEUE, {
    name: TASK_QUEUE,
    retryLimit: 5,
    retryDelay: 5,
    retryBackoff: true,
  });
  await boss.createQueue(SWEEP_QUEUE, { name: SWEEP_QUEUE, policy: 'short', retryLimit: 0 });
  return boss;
}

/** Queues a task on the open transaction, so it runs only if its cause is committed. */
export async function queueTask<Payload extends object>(
  ctx: { db: Db; tenantId: string; services: { jobs: Jobs; events: Events } },
  task: { name: string; run(ctx: never, payload: Payload): unknown },
  payload: Payload,
): Promise<void> {
  const queued: QueuedTask = { name: task.name, tenantId: ctx.tenantId, payload };
  await ctx.services.jobs.send(TASK_QUEUE, queued, { db: connectionFor(ctx.db) });
  await ctx.services.events.publish(ctx.db, 'taskQueued', null);
}
