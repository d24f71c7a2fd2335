import type { InputOf } from '@flexshift/contract/core/route';
import type { Payslip, payslipRoutes } from '@flexshift/contract/earnings';
import { niCategoryNames } from '@flexshift/rules/payroll/national-insurance';
import { publishedTables } from '@flexshift/rules/payroll/published-tables';
import { formatTaxCode } from '@flexshift/rules/payroll/tax-code';
import { formatTaxYear, tableFor } from '@flexshift/rules/payroll/tax-year';
import { notifiedPayFor } from '#modules/pay-details/earlier-pay';
import { starterFor } from '#modules/pay-details/past-starters';
import { maskNiNumber, payDetailsOf } from '#modules/pay-details/read-pay-details';
import { whosePay } from '#modules/pay-details/whose-pay';
import { findRun } from '#modules/payroll/runs';
import { loadPayday, readSettings } from '#modules/payroll/settings';
import { loadYearToDate, sumYear, type YearFigure } from '#modules/payroll/year-to-date';
import { isManager } from '#modules/workers/worker-meant';
import type { SignedIn } from '#platform/context';
import { notFound } from '#platform/refusal';
import {
  explainAdditions,
  explainDeductions,
  explainEmployerCosts,
  explainMinimumWage,
} from './explain-line';
import { explainShifts } from './explain-shifts';
import { PAYSLIP_STATE, summaryOf } from './payslips';

const YEAR_TO_DATE: [label: string, figure: YearFigure, shown: 'always' | 'ifAny'][] = [
  ['Gross pay', 'grossPence', 'always'],
  ['Income tax', 'taxPence', 'always'],
  ['National Insurance', 'employeeNiPence', 'always'],
  ['Student loan', 'studentLoanPence', 'ifAny'],
  ['Postgraduate loan', 'postgraduateLoanPence', 'ifAny'],
  ['Workplace pension', 'pensionPence', 'ifAny'],
  ['Net pay', 'netPence', 'always'],
];

/** A worker sees it once its run is approved, and a manager as soon as it is drafted. */
export async function describePayslip(
  ctx: SignedIn,
  { id, workerId }: InputOf<typeof payslipRoutes.get>,
): Promise<Payslip> {
  const worker = await whosePay(ctx, workerId);
  const line = await ctx.db
    .selectFrom('payLine as l')
    .innerJoin('payrollRun as r', 'r.id', 'l.runId')
    .innerJoin('tenant', 'tenant.id', 'l.tenantId')
    .selectAll('l')
    .select([PAYSLIP_STATE.as('state'), 'tenant.name as employer'])
    .where('runId', '=', id)
    .where('workerId', '=', worker.id)
    .where('r.state', '<>', 'drafting')
    .executeTakeFirst();
  if (!line || (line.state === 'draft' && !isManager(ctx))) throw notFound('payslip');

  const run = await findRun(ctx, id);
  const payday = await loadPayday(ctx, run.weekStart);
  if (run.approvedAt) payday.table = run.taxTable ?? tableFor(publishedTables, payday.taxYear);
  const { payeReference } = await readSettings(ctx);
  const { niNumber } = (await payDetailsOf(ctx, worker.id)) ?? {};
  const year = (await loadYearToDate(ctx, [worker.id], run.weekStart)).get(worker.id) ?? [];
  const adjustments = await ctx.db
    .selectFrom('payAdjustment')
    .select(['kind', 'pence', 'reason'])
    .where('workerId', '=', worker.id)
    .where((row) =>
      run.approvedAt
        ? row('payrollRunId', '=', id)
        : row('payrollRunId', 'is', null).and('createdAt', '<=', run.draftedAt),
    )
    .orderBy('createdAt')
    .execute();
  const facts = {
    'Payroll number': worker.payrollNumber?.toString(),
    'National Insurance number': niNumber && !worker.isDeleted && maskNiNumber(niNumber),
    'National Insurance category': `${line.niCategory} (${niCategoryNames[line.niCategory]})`,
    'Tax code': formatTaxCode(line),
    'Tax week': `${payday.taxWeek} of ${formatTaxYear(payday.taxYear)}`,
    'PAYE reference': payeReference,
  };

  return {
    ...summaryOf({ ...line, id }),
    workerId: worker.id,
    workerName: worker.name,
    employer: line.employer,
    facts: Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : [])),
    shifts: await explainShifts(ctx, run, worker.id),
    additions: explainAdditions(line, adjustments),
    deductions: explainDeductions(line, payday, {
      starter: await starterFor(ctx, worker.id, run.weekStart),
      notifiedPay: await notifiedPayFor(ctx, worker.id, payday),
    }),
    employerCosts: explainEmployerCosts(line),
    yearToDate: YEAR_TO_DATE.flatMap(([label, figure, shown]) => {
      const pence = sumYear(year, figure);
      return pence !== 0 || shown === 'always' ? { label, pence, working: [] } : [];
    }),
    minimumWageCheck: explainMinimumWage(line),
    holiday: {
      accruedPence: line.holidayAccruedPence,
      balancePence: line.holidayBalancePence,
      balanceMinutes: line.holidayBalanceMinutes,
    },
  };
}
