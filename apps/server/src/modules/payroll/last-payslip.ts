import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Context } from '#platform/context';

/** A worker's latest that is approved. With the runs locked, it stays so. */
export function lastPayslipOf(
  ctx: Context,
  workerId: string,
): Promise<{ weekStart: PlainDate; leftOn: PlainDate | null } | undefined> {
  return ctx.db
    .selectFrom('payLine as l')
    .innerJoin('payrollRun as r', 'r.id', 'l.runId')
    .select(['l.weekStart', 'leftOn'])
    .where('l.tenantId', '=', ctx.tenantId)
    .where('workerId', '=', workerId)
    .where('approvedAt', 'is not', null)
    .orderBy('l.weekStart', 'desc')
    .limit(1)
    .executeTakeFirst();
}
