import { deductionsFor, type Deductions } from '@flexshift/rules/payroll/deductions';
import { taxBasisFor } from '@flexshift/rules/payroll/starter';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import type { Context } from '#platform/context';
import { loadNextPay } from './payees';
import { latestRun } from './runs';

/** What a worker would take home if this were all their pay for a week. */
export async function estimateNetPay(
  ctx: Context,
  workerId: string,
  weekStart: PlainDate,
  grossPence: number,
): Promise<Pick<Deductions, 'taxPence' | 'netPence'>> {
  if (grossPence <= 0) return { taxPence: 0, netPence: 0 };
  const { payday, payee } = await loadNextPay(ctx, workerId, weekStart);
  const latest = await latestRun(ctx);
  // Weeks that have not been run would look like weeks without pay, and promise a refund.
  if (!latest || weekStart > addDays(latest.weekStart, 7)) {
    const { taxCode } = taxBasisFor(payday.table, payee, payday.taxYear);
    payee.notice = { taxCode, week1: true, effectiveFrom: payday.payDate };
  }
  return deductionsFor(payday, payee, grossPence);
}

export async function estimateTakeHome(
  ctx: Context,
  workerId: string,
  weekStart: PlainDate,
  grossPence: number,
): Promise<number> {
  return (await estimateNetPay(ctx, workerId, weekStart, grossPence)).netPence;
}
