import { formatDate, formatDay } from '@flexshift/rules/format';
import { approvalDayOf, lastWeekDue } from '@flexshift/rules/payroll/calendar';
import { ukDateOf, ukInstant } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import { nextWeekToDraft } from './next-week';
import { advanceRun, isAtWork, openRun, refreshRun } from './run-operations';
import { latestRun, withRunsLocked } from './runs';
import type { RunRow } from './tables';

const CHASE_TIME = '09:00';

/** Nobody is chased to open an empty draft, so pay that arrives in time for it must refresh it. */
async function hasLatePay(ctx: Context, run: RunRow): Promise<boolean> {
  const isEmptyDraft = run.state === 'draft' && run.lineCount === 0;
  if (!isEmptyDraft || ukDateOf(ctx.now) > approvalDayOf(run.weekStart)) return false;
  const { rows } = await sql`
    select 1 from work_entry
    where tenant_id = ${ctx.tenantId} and payroll_run_id is null and week_start <= ${run.weekStart}
    union all select 1 from pay_adjustment where tenant_id = ${ctx.tenantId} and payroll_run_id is null
    limit 1`.execute(ctx.db);
  return rows.length > 0;
}

export async function draftDueRun(ctx: Context): Promise<void> {
  const latest = await latestRun(ctx);
  // The queue takes many minutes to notice that a job died with its server.
  if (isAtWork(latest)) return queueTask(ctx, advanceRun, {});
  const weekStart = await nextWeekToDraft(ctx, latest, lastWeekDue(ctx.now));
  if (!weekStart && !(latest && (await hasLatePay(ctx, latest)))) return;
  await withRunsLocked(ctx, async (tx) => {
    const now = await latestRun(tx);
    if (
      now?.id !== latest?.id ||
      now?.revision !== latest?.revision ||
      now?.state !== latest?.state
    )
      return;
    if (weekStart) await openRun(tx, weekStart);
    else if (now) await refreshRun(tx, now);
  });
}

/** Each morning, from the day that a run should be approved or paid until it is. */
export async function chaseRuns(ctx: Context): Promise<void> {
  const today = ukDateOf(ctx.now);
  if (ctx.now < ukInstant(today, CHASE_TIME)) return;
  const waiting = await ctx.db
    .selectFrom('payrollRun')
    .select(['id', 'state', 'weekStart'])
    .where('tenantId', '=', ctx.tenantId)
    .where('state', 'in', ['draft', 'approved'])
    .where('lineCount', '>', 0)
    .execute();
  for (const { id, state, weekStart } of waiting) {
    const payday = paydayOf(weekStart);
    const dueOn = state === 'draft' ? approvalDayOf(weekStart) : payday;
    if (today < dueOn) continue;
    const [task, next] =
      state === 'draft'
        ? [
            'Approve payroll',
            `Its payday is ${formatDay(payday)}, and no later week can be run before it.`,
          ]
        : ['Pay the payroll', 'Send the bank file, then mark the run as paid.'];
    await notify(ctx, 'managers', {
      kind: 'pay',
      title: today === dueOn ? `${task} today` : `${task} now: it is late`,
      body: `The run for the week of ${formatDate(weekStart)} is waiting. ${next}`,
      link: `/payroll/runs/${id}`,
      onceKey: `run ${state} ${id} ${today}`,
    });
  }
}
