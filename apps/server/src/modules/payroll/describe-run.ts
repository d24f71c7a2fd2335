import type { ReplyOf } from '@flexshift/contract/core/route';
import { date } from '@flexshift/contract/core/fields';
import type { payrollRoutes, Run, RunSummary } from '@flexshift/contract/payroll';
import { lastEndedWeek } from '@flexshift/rules/payroll/calendar';
import { concerns } from '@flexshift/rules/payroll/concerns';
import { addDays } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor, type PageRequest } from '#platform/paging';
import { countRunsToDo } from './count-runs';
import { nextWeekToDraft } from './next-week';
import { findRun, latestRun } from './runs';
import { loadPayday } from './settings';
import type { RunRow } from './tables';

const CHANGES_SHOWN = 20;

function summaryOf(run: RunRow): RunSummary {
  return {
    id: run.id,
    weekStart: run.weekStart,
    payday: paydayOf(run.weekStart),
    state: run.state,
    revision: run.revision,
    progress: { done: run.workersDone, total: run.workersTotal },
    totals:
      run.state === 'drafting'
        ? null
        : {
            lineCount: run.lineCount,
            paidMinutes: run.paidMinutes,
            grossPence: run.grossPence,
            holidayAccruedPence: run.holidayAccruedPence,
            holidayPaidPence: run.holidayPaidPence,
            taxPence: run.taxPence,
            employeeNiPence: run.employeeNiPence,
            employerNiPence: run.employerNiPence,
            loansPence: run.loansPence,
            pensionPence: run.pensionPence,
            employerPensionPence: run.employerPensionPence,
            netPence: run.netPence,
          },
  };
}

export async function listRuns(
  ctx: Context,
  input: PageRequest,
): Promise<ReplyOf<typeof payrollRoutes.list>> {
  const [before] = readCursor(input, [date]) ?? [];
  const runs = await ctx.db
    .selectFrom('payrollRun')
    .selectAll()
    .where('tenantId', '=', ctx.tenantId)
    .$if(before !== undefined, (query) => query.where('weekStart', '<', before as string))
    .orderBy('weekStart', 'desc')
    .limit(fetchSize(input))
    .execute();
  return {
    ...pageOf(runs.map(summaryOf), input, (run) => [run.weekStart]),
    weekToDraft: await nextWeekToDraft(ctx, await latestRun(ctx), lastEndedWeek(ctx.now)),
    unsentPayments: (await countRunsToDo(ctx)).unsentPayments,
  };
}

type Loose = Pick<Run, 'openCases' | 'shiftsUnderWay' | 'changeCount' | 'changes'>;

/** What is unsettled around a draft, as it stands now. */
async function looseEndsOf(ctx: Context, { id, state, weekStart }: RunRow): Promise<Loose> {
  if (state !== 'draft') return { openCases: 0, shiftsUnderWay: 0, changeCount: 0, changes: [] };
  const { rows: counts } = await sql<Omit<Loose, 'changes'>>`
    select (select count(*) from pay_change where run_id = ${id}) as change_count,
      (select count(*) from attendance_case
        where tenant_id = ${ctx.tenantId} and state = 'open' and week_start <= ${weekStart}) as open_cases,
      (select count(*) from booking where tenant_id = ${ctx.tenantId} and state = 'checkedIn'
        and ends_at > ${ctx.now} and ends_at < ${ukInstant(addDays(weekStart, 8))}
        and starts_at < ${ukInstant(addDays(weekStart, 7))}) as shifts_under_way`.execute(ctx.db);
  const { rows: changes } = await sql<Run['changes'][number]>`
    select worker_id, (select name from worker where id = c.worker_id) as worker_name,
      was_gross_pence, gross_pence, was_net_pence, net_pence
    from pay_change c where run_id = ${id}
    order by abs(net_pence - was_net_pence) desc, worker_id limit ${CHANGES_SHOWN}`.execute(ctx.db);
  return { ...(counts[0] as Loose), changes };
}

export async function describeRun(ctx: Context, { id }: { id: string }): Promise<Run> {
  const run = await findRun(ctx, id);
  const { table, taxYear, taxWeek } = await loadPayday(ctx, run.weekStart);
  const counts = run.state === 'drafting' ? {} : run.concernCounts;
  return {
    ...summaryOf(run),
    ...(await looseEndsOf(ctx, run)),
    taxYear,
    taxWeek,
    hasTaxTable: table.year === taxYear,
    wasApprovalStopped: run.wasApprovalStopped,
    heldPence: run.heldPence,
    concerns: concerns
      .map((concern) => ({ concern, count: counts[concern] ?? 0 }))
      .filter(({ count }) => count > 0),
  };
}
