import type { Starter } from '@flexshift/rules/payroll/starter';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { unseal } from './sealed';

/** Call it before replacing a starter, with the runs locked, so that approved payslips keep theirs. */
export async function keepStarterInUse(ctx: Context, workerId: string): Promise<void> {
  await sql`
    insert into past_starter (tenant_id, worker_id, last_week, sealed_starter)
    select l.tenant_id, l.worker_id, l.week_start, d.sealed_starter
    from pay_line l join payroll_run r on r.id = l.run_id and r.approved_at is not null
    left join pay_detail d on d.worker_id = l.worker_id
    where l.worker_id = ${workerId} order by l.week_start desc limit 1
    on conflict do nothing`.execute(ctx.db);
}

/** SQL for the sealed starter behind a worker's payslip for a week. */
export function sealedStarterFor(
  workerId: string | RawBuilder<string>,
  weekStart: PlainDate,
): RawBuilder<string | null> {
  return sql`(select sealed_starter from (
    select sealed_starter, last_week from past_starter where worker_id = ${workerId} and last_week >= ${weekStart}
    union all select sealed_starter, null from pay_detail where worker_id = ${workerId}
  ) starters order by last_week limit 1)`;
}

export async function starterFor(
  ctx: Context,
  workerId: string,
  weekStart: PlainDate,
): Promise<Starter | null> {
  const { sealed } = await ctx.db
    .selectNoFrom(sealedStarterFor(workerId, weekStart).as('sealed'))
    .executeTakeFirstOrThrow();
  return unseal(ctx, 'starter', workerId, sealed);
}
