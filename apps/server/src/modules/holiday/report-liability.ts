import { id, wholeNumber } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { paidKinds } from '@flexshift/rules/holiday/roll-forward';
import { addDays } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { containing } from '#platform/database/containing';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { LEAVER_STATUSES } from './holder';
import { reportYear } from './leave-year';

type Routes = typeof holidayAdminRoutes;
type Report = ReplyOf<Routes['report']>;
type Balances = ReplyOf<Routes['balances']>;

const MAX_PENCE = 2 ** 31 - 1;

export async function reportLiability(
  ctx: Context,
  input: InputOf<Routes['report']>,
): Promise<Report> {
  const report = await reportYear(ctx, input.year);
  const { from, to } = report.leaveYear;
  type Totals = Report['liability'] & Report['payroll'] & { ledgerPence: number };
  // One statement, so that a run approved meanwhile is on both sides of each comparison or on neither.
  const { rows } = await sql<Totals>`
    select * from (
      select coalesce(sum(pence), 0) as pence, coalesce(sum(minutes), 0) as minutes, count(*) filter (where pence > 0 or minutes > 0) as worker_count
      from holiday_account where tenant_id = ${ctx.tenantId}
    ) accounts, (
      select coalesce(sum(pence), 0) as ledger_pence,
        coalesce(sum(top_up_pence - pence) filter (where kind = any(${paidKinds}) and posted_on between ${from} and ${to}), 0) as ledger_paid_pence
      from holiday_movement where tenant_id = ${ctx.tenantId}
    ) ledger, (
      select count(*) as run_count, coalesce(sum(holiday_paid_pence), 0) as paid_pence from payroll_run
      where tenant_id = ${ctx.tenantId} and approved_at >= ${ukInstant(from)} and approved_at < ${ukInstant(addDays(to, 1))}
    ) runs`.execute(ctx.db);
  const { pence, minutes, workerCount, ledgerPence, ...payroll } = rows[0] as Totals;
  return {
    ...report,
    liability: { pence, minutes, workerCount },
    payroll,
    reconciles: pence === ledgerPence && payroll.paidPence === payroll.ledgerPaidPence,
  };
}

export async function listBalances(
  ctx: Context,
  input: InputOf<Routes['balances']>,
): Promise<Balances> {
  const after = readCursor(input, [wholeNumber(0, MAX_PENCE), id]);
  const source = input.q
    ? sql`select w.id, coalesce(a.pence, 0) as pence, coalesce(a.minutes, 0) as minutes, coalesce(a.rolled_up, false) as rolled_up
        from worker w left join holiday_account a on a.worker_id = w.id
        where w.tenant_id = ${ctx.tenantId} and w.name ilike ${containing(input.q)}`
    : sql`select worker_id as id, pence, minutes, rolled_up from holiday_account
        where tenant_id = ${ctx.tenantId} and (pence > 0 or minutes > 0)`;
  const { rows } = await sql<Balances['items'][number]>`
    select top.*, w.name, w.status = any(${LEAVER_STATUSES}) as is_leaver from (
      select * from (${source}) found where ${after ? sql`(pence, id) < (${after[0]}, ${after[1]}::uuid)` : true}
      order by pence desc, id desc limit ${fetchSize(input)}
    ) top join worker w on w.id = top.id order by top.pence desc, top.id desc`.execute(ctx.db);
  return pageOf(rows, input, (row) => [row.pence, row.id]);
}
