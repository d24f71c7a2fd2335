import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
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

/** SQL for whether pay line `line` is from the job that a later week's run pays: by default, today's job. */
export function isSameJob(line: string, laterWeek: PlainDate = 'infinity'): RawBuilder<boolean> {
  return sql`not exists (select from past_job where worker_id = ${sql.table(line)}.worker_id
    and last_week >= ${sql.table(line)}.week_start and last_week < ${laterWeek})`;
}
