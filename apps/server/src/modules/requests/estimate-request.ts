import type { ReplyOf } from '@flexshift/contract/core/route';
import type { RequestInput, requestRoutes } from '@flexshift/contract/requests';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { onePersonCouldWork } from '@flexshift/rules/eligibility/one-person';
import { payFor, sumOf } from '@flexshift/rules/money';
import type { Context } from '#platform/context';
import { checkTimes } from './check-times';
import { isUrgent } from './create-request';
import { planRequest } from './plan-request';
import { termsFor } from './terms';

// The rest rules look a fortnight either way, so this many shifts show any fault in a pattern.
const SHIFTS_TRIED = 42;

export async function estimateRequest(
  ctx: Context,
  input: RequestInput,
): Promise<ReplyOf<typeof requestRoutes.estimate>> {
  const plan = planRequest(ctx.now, input);
  const { chargePence, compensatoryRest } = await termsFor(ctx, plan);
  const shifts = plan.shifts.map((shift) => ({ ...shift, breakMinutes: plan.breakMinutes ?? 0 }));
  for (const shift of shifts) checkTimes(ctx.now, shift);
  const minutes = sumOf(shifts, scheduledMinutes);
  return {
    shiftCount: shifts.length,
    hours: minutes / 60,
    ratePence: chargePence,
    totalPence: payFor(minutes * plan.headcount, chargePence),
    urgent: isUrgent(ctx.now, plan),
    tooMuchForOne: !onePersonCouldWork(shifts.slice(0, SHIFTS_TRIED), compensatoryRest),
  };
}
