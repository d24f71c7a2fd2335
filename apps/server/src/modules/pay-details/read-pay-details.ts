import type { PayDetails } from '@flexshift/contract/pay-details';
import { deductionsFor, type Payee } from '@flexshift/rules/payroll/deductions';
import { refundDeadline, workerPensionPercent } from '@flexshift/rules/payroll/pension';
import type { Starter } from '@flexshift/rules/payroll/starter';
import { formatTaxCode } from '@flexshift/rules/payroll/tax-code';
import type { StudentLoanPlan } from '@flexshift/rules/payroll/tax-year';
import { isSameJob } from '#modules/payroll/past-jobs';
import { loadNextPay } from '#modules/payroll/payees';
import { isManager } from '#modules/workers/worker-meant';
import type { Context, SignedIn } from '#platform/context';
import { unseal, type BankAccount } from './sealed';
import { whosePay } from './whose-pay';

export interface OpenedDetails {
  bank: BankAccount | null;
  niNumber: string | null;
  starter: Starter | null;
  studentLoanPlan: StudentLoanPlan | null;
  hasPostgraduateLoan: boolean;
  pensionChoice: 'in' | 'out' | null;
}

/** In the clear, so only for the worker's own export or for masking. */
export async function payDetailsOf(ctx: Context, workerId: string): Promise<OpenedDetails | null> {
  const row = await ctx.db
    .selectFrom('payDetail')
    .selectAll()
    .where('workerId', '=', workerId)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!row) return null;
  return {
    bank: unseal(ctx, 'bank', workerId, row.sealedBank),
    niNumber: unseal(ctx, 'niNumber', workerId, row.sealedNiNumber),
    starter: unseal(ctx, 'starter', workerId, row.sealedStarter),
    studentLoanPlan: row.studentLoanPlan,
    hasPostgraduateLoan: row.hasPostgraduateLoan,
    pensionChoice: row.pensionChoice,
  };
}

/** Nobody has to wait for a National Insurance number to be paid, so it does not count. */
export async function hasPayDetails(ctx: Context, workerId: string): Promise<boolean> {
  const details = await payDetailsOf(ctx, workerId);
  return Boolean(details?.bank && details.starter);
}

export function maskNiNumber(niNumber: string): string {
  return `•• •• •• ${niNumber.slice(6, 8)} ${niNumber.slice(8)}`;
}

/** Once a declaration has been used for a payslip, only HMRC's word changes the code. */
export async function canChangeStarter(ctx: Context, workerId: string): Promise<boolean> {
  if (isManager(ctx) || !(await payDetailsOf(ctx, workerId))?.starter) return true;
  const used = await ctx.db
    .selectFrom('payLine')
    .innerJoin('payrollRun', 'payrollRun.id', 'payLine.runId')
    .select('runId')
    .where('workerId', '=', workerId)
    .where('approvedAt', 'is not', null)
    .where('taxCode', '<>', '0T')
    .where(isSameJob('payLine'))
    .limit(1)
    .executeTakeFirst();
  return !used;
}

function pendingChoice(payee: Payee, nextStatus: Payee['pensionStatus']): 'in' | 'out' | null {
  if (nextStatus === payee.pensionStatus) return null;
  return nextStatus === 'member' ? 'in' : nextStatus === 'optedOut' ? 'out' : null;
}

export async function describePayDetails(
  ctx: SignedIn,
  input: { workerId?: string | undefined },
): Promise<PayDetails> {
  const worker = await whosePay(ctx, input.workerId);
  const { bank = null, niNumber, starter } = (await payDetailsOf(ctx, worker.id)) ?? {};
  const { payday, payee } = await loadNextPay(ctx, worker.id);
  const next = deductionsFor(payday, payee, 0);
  const notices = await ctx.db
    .selectFrom('taxCodeNotice')
    .selectAll()
    .where('workerId', '=', worker.id)
    .orderBy('effectiveFrom', 'desc')
    .limit(10)
    .execute();
  const enrolledOn = payee.pensionStatus === 'member' ? payee.pensionDate : null;
  return {
    workerId: worker.id,
    workerName: worker.name,
    isComplete: Boolean(bank && starter),
    bank: bank && {
      holder: worker.isDeleted ? worker.name : bank.holder,
      sortCode: `••-••-${bank.sortCode.slice(4)}`,
      accountNumber: `••••${bank.accountNumber.slice(4)}`,
    },
    niNumber: niNumber && !worker.isDeleted ? maskNiNumber(niNumber) : null,
    starter: starter ? { kind: starter.kind, p45LeftOn: starter.p45?.leftOn ?? null } : null,
    canChangeStarter: await canChangeStarter(ctx, worker.id),
    taxCode: formatTaxCode(next),
    niCategory: next.niCategory,
    isApprentice: payee.isApprentice,
    studentLoanPlan: payee.studentLoanPlan,
    hasPostgraduateLoan: payee.hasPostgraduateLoan,
    codeNotices: notices.map((notice) => ({
      effectiveFrom: notice.effectiveFrom,
      taxCode: formatTaxCode(notice),
    })),
    pension: {
      status: payee.pensionStatus,
      date: payee.pensionDate,
      pending: pendingChoice(payee, next.pensionStatus),
      refundUntil: enrolledOn && refundDeadline(enrolledOn),
      workerPercent: workerPensionPercent(payday.scheme.pensionMethod),
    },
  };
}
