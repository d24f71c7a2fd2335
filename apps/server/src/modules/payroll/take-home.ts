import { deductionsFor, type Deductions } from '@flexshift/rules/payroll/deductions';
import { taxBasisFor } from '@flexshift/rules/payroll/starter';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import type { Context } from '#platform/context';
import { loadNextPay } from './payees';
import { latestRun } from './runs';

interface NetPayEstimate {
  /** What the worker would take home if some amount were all their pay for the week. */
  netPayOf(grossPence: number): Pick<Deductions, 'taxPence' | 'netPence'>;
  /** What is still to be taken back as the week begins. */
  owedPence: number;
}

export async function loadNetPayEstimate(
  ctx: Context,
  workerId: string,
  weekStart: PlainDate,
): Promise<NetPayEstimate> {
  const { payday, payee } = await loadNextPay(ctx, workerId, weekStart);
  const latest = await latestRun(ctx);
  // Weeks that have not been run would look like weeks without pay, and promise a refund.
  if (!latest || weekStart > addDays(latest.weekStart, 7)) {
    const { taxCode } = taxBasisFor(payday.table, payee, payday.taxYear);
    payee.notice = { taxCode, week1: true, effectiveFrom: payday.payDate };
  }
  return {
    netPayOf: (grossPence) =>
      grossPence > 0 ? deductionsFor(payday, payee, grossPence) : { taxPence: 0, netPence: 0 },
    owedPence: payee.owedPence,
  };
}
