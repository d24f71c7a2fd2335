import { payDetailsOf } from '#modules/pay-details/read-pay-details';
import { unseal } from '#modules/pay-details/sealed';
import type { Context } from '#platform/context';

/** Everything that payroll holds on a worker, for their own copy of their data. */
export async function exportPay(ctx: Context, workerId: string): Promise<Record<string, unknown>> {
  const lines = await ctx.db
    .selectFrom('payLine')
    .innerJoin('payrollRun', 'payrollRun.id', 'payLine.runId')
    .selectAll('payLine')
    .where('workerId', '=', workerId)
    .where('approvedAt', 'is not', null)
    .orderBy('payLine.weekStart')
    .execute();
  const notified = await ctx.db
    .selectFrom('earlierPay')
    .select(['effectiveFrom', 'sealedFigures'])
    .where('workerId', '=', workerId)
    .execute();
  return {
    details: await payDetailsOf(ctx, workerId),
    payslips: lines.map(({ tenantId, workerId, concerns, holidayItems, ...figures }) => ({
      ...figures,
      holidayItems: JSON.parse(holidayItems ?? '[]'),
    })),
    adjustments: await ctx.db
      .selectFrom('payAdjustment')
      .select(['kind', 'pence', 'reason', 'createdAt'])
      .where('workerId', '=', workerId)
      .execute(),
    taxCodes: await ctx.db
      .selectFrom('taxCodeNotice')
      .select(['effectiveFrom', 'taxCode', 'week1'])
      .where('workerId', '=', workerId)
      .execute(),
    earlierPay: notified.map(({ effectiveFrom, sealedFigures }) => ({
      effectiveFrom,
      ...unseal(ctx, 'earlierPay', workerId, sealedFigures),
    })),
  };
}
