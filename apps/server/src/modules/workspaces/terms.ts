import { bandOn } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { requireAboveMinimumWage } from '#modules/rates/set-rate';
import { requireRole } from '#modules/roles/require-role';
import { checkAge } from '#modules/workers/check-age';
import type { Context } from '#platform/context';

/** The `worker` columns that hold an employee's role and rate, once both are checked. */
export async function checkedTerms(
  ctx: Context,
  { dob, role, payPence }: { dob: PlainDate; role: string; payPence: number },
): Promise<{ skills: string[]; ownPayPence: number }> {
  const today = ukDateOf(ctx.now);
  checkAge(ctx, dob);
  await requireRole(ctx, role);
  await requireAboveMinimumWage(ctx, payPence, bandOn(dob, today), today, 'payPence');
  return { skills: [role], ownPayPence: payPence };
}
