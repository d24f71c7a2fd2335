import { ukDateOf } from '@flexshift/rules/time/instants';
import { clearTaxDetails } from '#modules/pay-details/change-pay-details';
import type { Context } from '#platform/context';
import { lastPayslipOf } from './last-payslip';
import { withRunsLocked } from './runs';

/** Once a payslip has carried a leaving date, HMRC counts coming back as a new job. */
export function rejoinPayroll(ctx: Context, workerId: string): Promise<void> {
  return withRunsLocked(ctx, async (tx) => {
    const last = await lastPayslipOf(tx, workerId);
    if (!last?.leftOn) return;
    const returnedOn = ukDateOf(tx.now);
    await tx.db
      .insertInto('pastJob')
      .values({ tenantId: tx.tenantId, workerId, lastWeek: last.weekStart, returnedOn })
      .onConflict((again) => again.columns(['workerId', 'lastWeek']).doUpdateSet({ returnedOn }))
      .execute();
    await clearTaxDetails(tx, workerId);
  });
}
