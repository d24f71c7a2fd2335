import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { AGENCY_ID } from '#platform/context';
import { startServerProcess } from '#test/server-process';
import { seedWorkedWeek } from '#test/worked-week';
import { startWorld, type World } from '#test/world';
import { advanceRun } from './run-operations';

const WEEK = '2026-11-02';

/** Makes writes to a table fail, or hang, for the last worker in the run's order. */
async function trip(world: World, table: string, action: string) {
  const { id } = await world.db
    .selectFrom('worker')
    .select('id')
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  await sql
    .raw(
      `create function trip() returns trigger language plpgsql as $$ begin ${action}; return new; end $$`,
    )
    .execute(world.db);
  await sql
    .raw(
      `create trigger trip before insert or update on ${table} for each row when (new.worker_id = '${id}') execute function trip()`,
    )
    .execute(world.db);
  return () => sql`drop function trip cascade`.execute(world.db);
}

/** Kills a real server half way through its draft. Only PostgreSQL can be shared with one. */
async function killMidDraft(world: World, url: string) {
  const mend = await trip(world, 'pay_line', 'perform pg_advisory_xact_lock(17)');
  const FLEXSHIFT_DATA = mkdtempSync(join(tmpdir(), 'flexshift-crash-'));
  await world.db.transaction().execute(async (holder) => {
    await sql`select pg_advisory_xact_lock(17)`.execute(holder);
    const env = {
      DATABASE_URL: url,
      FLEXSHIFT_DATA,
      FLEXSHIFT_KEY: world.services.settings.FLEXSHIFT_KEY,
    };
    const server = await startServerProcess(['serve'], env);
    const progress = () =>
      world.db
        .selectFrom('payrollRun')
        .select('workersDone')
        .where('workersDone', '>', 0)
        .executeTakeFirstOrThrow();
    await vi.waitFor(progress, { timeout: 90_000 }).finally(() => server.stop('SIGKILL'));
  });
  rmSync(FLEXSHIFT_DATA, { recursive: true });
  await mend();
}

async function failPartWay(world: World, table: string) {
  const mend = await trip(world, table, "raise exception 'crash'");
  await expect(advanceRun.run(world.context(), {})).rejects.toThrow('crash');
  await mend();
}

test('a run of 2,500 survives a crash in its draft and another in its approval', async () => {
  const world = await startWorld('2026-11-09T12:00');
  const { coordinator, database } = world;
  const seeker = await world.seeker();
  await sql`insert into worker (tenant_id, name, dob, status, created_at)
    select ${AGENCY_ID}, 'Seeker ' || n, '1990-05-05', 'active', ${world.context().now} from generate_series(2, 2500) n`.execute(
    world.db,
  );
  await seedWorkedWeek(world.context(), world.provider.siteId, WEEK);

  if (database.url) await killMidDraft(world, database.url);
  else {
    await coordinator.call(payrollRoutes.draft, { weekStart: WEEK });
    await failPartWay(world, 'pay_line');
  }
  const [{ id, ...partial }] = (await coordinator.call(payrollRoutes.list, {})).items as [
    { id: string },
  ];
  expect(partial).toMatchObject({
    state: 'drafting',
    totals: null,
    progress: { done: 2000, total: 2500 },
  });
  expect((await coordinator.call(payrollRoutes.lines, { id })).items).toEqual([]);

  await world.sweep();
  const run = await coordinator.call(payrollRoutes.get, { id });
  expect(run.totals).toMatchObject({
    lineCount: 2500,
    grossPence: 1_300_000_00,
    holidayAccruedPence: 156_875_00,
  });

  await coordinator.call(payrollRoutes.approve, run);
  await failPartWay(world, 'unsent_payment');
  expect((await seeker.call(payslipRoutes.list, {})).items).toEqual([]);
  expect(
    await world.db.selectFrom('workEntry').select('id').where('payrollRunId', '=', id).execute(),
  ).toEqual([]);

  await world.sweep();
  expect(await coordinator.call(payrollRoutes.get, { id })).toMatchObject({
    state: 'approved',
    totals: run.totals,
  });
  expect((await seeker.call(payslipRoutes.list, {})).items).toMatchObject([{ grossPence: 520_00 }]);

  const first = await coordinator.call(payrollRoutes.lines, { id, q: 'seeker 199', limit: 10 });
  const second = await coordinator.call(payrollRoutes.lines, {
    id,
    q: 'seeker 199',
    cursor: first.nextCursor!,
  });
  expect(new Set([...first.items, ...second.items].map((line) => line.workerName)).size).toBe(13);
});
