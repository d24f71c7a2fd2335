import type { Payday } from '@flexshift/rules/payroll/deductions';
import type { EarlierPay } from '@flexshift/rules/payroll/starter';
import { formatTaxYear, taxYearOf, taxYearStart } from '@flexshift/rules/payroll/tax-year';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { regularPaydayOf } from '@flexshift/rules/time/payday';
import { sql, type RawBuilder } from 'kysely';
import { lastPayslipOf } from '#modules/payroll/last-payslip';
import { withRunsLocked } from '#modules/payroll/runs';
import type { Context } from '#platform/context';
import { invalid } from '#platform/refusal';
import { seal, unseal } from './sealed';

/** Sets HMRC's figures, or none, for paydays from a date. Approved payslips keep those they had. */
export function setNotifiedPay(
  ctx: Context,
  workerId: string,
  from: PlainDate,
  figures: EarlierPay | null,
): Promise<void> {
  return withRunsLocked(ctx, async (tx) => {
    const last = await lastPayslipOf(tx, workerId);
    const paidThrough = last ? regularPaydayOf(last.weekStart) : '';
    const effectiveFrom = from > paidThrough ? from : addDays(paidThrough, 1);
    if (figures && taxYearOf(effectiveFrom) !== taxYearOf(from)) {
      const message = `Pay for ${formatTaxYear(taxYearOf(from))} is over, so its figures cannot be used`;
      throw invalid('unusable_notice', message, 'effectiveFrom');
    }
    await tx.db
      .deleteFrom('earlierPay')
      .where('workerId', '=', workerId)
      .where('effectiveFrom', '>=', effectiveFrom)
      .execute();
    const sealedFigures = figures && seal(tx, 'earlierPay', workerId, figures);
    await tx.db
      .insertInto('earlierPay')
      .values({ tenantId: tx.tenantId, workerId, effectiveFrom, sealedFigures })
      .execute();
  });
}

/** SQL for the `worker_id` and `sealed_figures` in force on a payday, for the workers that `whose` picks. */
export function notifiedPayOn(payday: Payday, whose: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select distinct on (worker_id) worker_id, sealed_figures from earlier_pay
    where ${whose} and effective_from between ${taxYearStart(payday.taxYear)} and ${payday.payDate}
    order by worker_id, effective_from desc)`;
}

export async function notifiedPayFor(
  ctx: Context,
  workerId: string,
  payday: Payday,
): Promise<EarlierPay | null> {
  const { rows } = await sql<{ sealedFigures: string | null }>`
    select sealed_figures from ${notifiedPayOn(payday, sql`worker_id = ${workerId}`)} notified`.execute(
    ctx.db,
  );
  return unseal(ctx, 'earlierPay', workerId, rows[0]?.sealedFigures);
}
