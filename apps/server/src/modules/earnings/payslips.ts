import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { PayslipState, payslipRoutes, PayslipSummary } from '@flexshift/contract/earnings';
import { sumOf } from '@flexshift/rules/money';
import { taxYearOf } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf, regularPaydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import { whosePay } from '#modules/pay-details/whose-pay';
import type { Context, SignedIn } from '#platform/context';
import { wholeList } from '#platform/paging';

/** Where the money of pay line `l`, in run `r`, has got to. */
export const PAYSLIP_STATE = sql<PayslipState>`case when r.approved_at is null then 'draft' else coalesce((
  select case when sent_at is not null then 'paid' when bounce_reason is null then 'held' else 'bounced' end
  from unsent_payment where run_id = l.run_id and worker_id = l.worker_id order by sent_at desc nulls first limit 1
), r.state) end`;

type PayslipRow = Omit<PayslipSummary, 'payday'> & { taxPence: number };

/** A worker's approved payslips, newest first. There is one a week at most. */
export async function loadPayslips(
  ctx: Context,
  workerId: string,
  limit?: number,
): Promise<PayslipRow[]> {
  const { rows } = await sql<PayslipRow>`
    select r.id, l.week_start, ${PAYSLIP_STATE} as state, l.paid_minutes, l.gross_pence, l.tax_pence, l.net_pence
    from pay_line l join payroll_run r on r.id = l.run_id and r.approved_at is not null
    where l.worker_id = ${workerId} and l.tenant_id = ${ctx.tenantId}
    order by l.week_start desc limit ${limit ?? null}`.execute(ctx.db);
  return rows;
}

export function summaryOf(row: Omit<PayslipSummary, 'payday'>): PayslipSummary {
  const { id, weekStart, state, paidMinutes, grossPence, netPence } = row;
  return { id, weekStart, payday: paydayOf(weekStart), state, paidMinutes, grossPence, netPence };
}

function taxYearOfWeek({ weekStart }: { weekStart: PlainDate }): number {
  return taxYearOf(regularPaydayOf(weekStart));
}

export async function listPayslips(
  ctx: SignedIn,
  input: InputOf<typeof payslipRoutes.list>,
): Promise<ReplyOf<typeof payslipRoutes.list>> {
  const worker = await whosePay(ctx, input.workerId);
  const all = await loadPayslips(ctx, worker.id);
  const taxYears = [...new Set(all.map(taxYearOfWeek))];
  const taxYear = input.taxYear ?? taxYears[0] ?? taxYearOf(ukDateOf(ctx.now));
  const payslips = all.filter((payslip) => taxYearOfWeek(payslip) === taxYear);
  return {
    ...wholeList(payslips.map(summaryOf)),
    taxYear,
    taxYears,
    totals: {
      grossPence: sumOf(payslips, (payslip) => payslip.grossPence),
      taxPence: sumOf(payslips, (payslip) => payslip.taxPence),
      netPence: sumOf(payslips, (payslip) => payslip.netPence),
    },
  };
}
