import type { Explained } from '@flexshift/contract/earnings';
import { formatDuration, formatPence } from '@flexshift/rules/format';
import type { Payday, Payee } from '@flexshift/rules/payroll/deductions';
import { adjustmentNames, type Adjustment } from '@flexshift/rules/payroll/gross-pay';
import {
  flatPercent,
  isCumulative,
  weeklyAllowancePence,
} from '@flexshift/rules/payroll/income-tax';
import { niCategoryNames } from '@flexshift/rules/payroll/national-insurance';
import { EMPLOYER_PENSION_PERCENT, workerPensionPercent } from '@flexshift/rules/payroll/pension';
import { earlierJobIn } from '@flexshift/rules/payroll/starter';
import {
  loanPercent,
  weeklyLoanThreshold,
  type Loan,
} from '@flexshift/rules/payroll/student-loans';
import { meaningOf } from '@flexshift/rules/payroll/tax-code';
import { studentLoanNames } from '@flexshift/rules/payroll/tax-year';
import type { HolidayItem } from '#modules/holiday/run-holiday';
import type { PayLine } from '#modules/payroll/tables';

// A payslip's amounts in plain words. The screen and the PDF both show these.

function item(label: string, pence: number, ...working: (string | false)[]): Explained {
  return { label, pence, working: working.filter((step) => step !== false) };
}

function withoutZeros(items: Explained[]): Explained[] {
  return items.filter(({ pence }) => pence !== 0);
}

export function explainAdditions(
  line: PayLine,
  adjustments: (Adjustment & { reason: string })[],
): Explained[] {
  const holiday: HolidayItem[] = JSON.parse(line.holidayItems ?? '[]');
  const { topUpPence, carriedPence, owedPence } = line;
  return [
    ...withoutZeros([
      topUpPence > 0
        ? item(
            'Minimum wage top-up',
            topUpPence,
            'Keeps your pay above the minimum wage for every minute that you worked',
          )
        : item(
            'Minimum wage top-up corrected',
            topUpPence,
            'An earlier week now needs less of a top-up',
          ),
    ]),
    ...adjustments.map(({ kind, pence, reason }) => item(adjustmentNames[kind], pence, reason)),
    ...holiday.map(({ label, pence, working }) => item(label, pence, working)),
    ...withoutZeros([
      item(
        carriedPence > 0 ? 'Overpayment put off to later' : 'Earlier overpayment taken back',
        carriedPence,
        owedPence > 0
          ? `${formatPence(owedPence)} is still to come off later payslips`
          : 'Nothing more is owed',
      ),
    ]),
  ];
}

type TaxHistory = Pick<Payee, 'starter' | 'notifiedPay'>;

function taxWorking(
  line: PayLine,
  { table, taxWeek, taxYear }: Payday,
  { starter, notifiedPay }: TaxHistory,
): (string | false)[] {
  const code = meaningOf(line.taxCode);
  if (code.kind === 'none') return ['No tax is taken on code NT'];
  const cumulative = isCumulative({ week1: line.week1, taxWeek });
  const earlierJob = earlierJobIn(starter, taxYear, notifiedPay);
  const payPence = cumulative ? line.taxableToDatePence + earlierJob.payPence : line.taxablePence;
  const takenPence = earlierJob.taxPence + line.taxToDatePence - line.taxPence;
  const period = cumulative ? 'so far this tax year' : 'this week';
  const source = notifiedPay ? 'earlier jobs' : 'your P45';
  const pay = `${formatPence(payPence)} of pay ${period}${cumulative && earlierJob.payPence ? `, with ${source}` : ''}`;
  const freePence =
    code.kind === 'flat' ? 0 : weeklyAllowancePence(code.number) * (cumulative ? taxWeek : 1);
  const isCapped = line.taxPence > 0 && line.taxPence === Math.floor(line.taxablePence / 2);
  return [
    code.kind === 'flat' ? `${flatPercent(table, code)}% of ${pay}` : `On ${pay}`,
    freePence > 0 && `The first ${formatPence(freePence)} is tax-free`,
    freePence < 0 && `Your K code adds ${formatPence(-freePence)}`,
    cumulative &&
      takenPence !== 0 &&
      `${formatPence(takenPence + line.taxPence)} in all, less ${formatPence(takenPence)} already taken`,
    isCapped && "Limited to half of this week's pay",
    line.taxCode === '0T' && !starter && 'Give your tax details to get your tax-free pay',
  ];
}

export function explainDeductions(line: PayLine, payday: Payday, history: TaxHistory): Explained[] {
  const { nationalInsurance: ni, pension } = payday.table;
  const { niCategory, studentLoanPlan, pensionPence } = line;
  const loan = (label: string, plan: Loan, pence: number): Explained =>
    item(
      label,
      pence,
      pence > 0 &&
        `${loanPercent(plan)}% of pay above ${formatPence(weeklyLoanThreshold(payday.table, plan))}, rounded down to a pound`,
    );
  const isNetPay = line.taxablePence !== line.grossPence;
  return [
    item(
      line.taxPence < 0 ? 'Income tax refund' : 'Income tax',
      line.taxPence,
      ...taxWorking(line, payday, history),
    ),
    item(
      'National Insurance',
      line.employeeNiPence,
      niCategory === 'C'
        ? `None is due ${niCategoryNames.C}`
        : `${ni.mainPercent}% of pay above ${formatPence(ni.primaryThresholdPence)}`,
      niCategory !== 'C' &&
        line.grossPence > ni.upperLimitPence &&
        `Only ${ni.upperPercent}% above ${formatPence(ni.upperLimitPence)}`,
    ),
    ...withoutZeros([
      ...(studentLoanPlan
        ? [
            loan(
              `Student loan, ${studentLoanNames[studentLoanPlan]}`,
              studentLoanPlan,
              line.studentLoanPence,
            ),
          ]
        : []),
      loan('Postgraduate loan', 'postgraduate', line.postgraduateLoanPence),
      pensionPence < 0
        ? item('Pension refund', pensionPence, 'You opted out within a month of joining')
        : item(
            'Workplace pension',
            pensionPence,
            `${workerPensionPercent(isNetPay ? 'netPay' : 'reliefAtSource')}% of pay from ${formatPence(pension.lowerPence)} to ${formatPence(pension.upperPence)}`,
            isNetPay ? 'Taken before tax' : 'The scheme adds 1% as tax relief',
          ),
    ]),
  ];
}

export function explainEmployerCosts(line: PayLine): Explained[] {
  return withoutZeros([
    item('National Insurance', line.employerNiPence),
    item(`Pension, at ${EMPLOYER_PENSION_PERCENT}%`, line.employerPensionPence),
  ]);
}

/** The check is on the time really worked, which rounding to a quarter hour can differ from. */
export function explainMinimumWage(line: PayLine): string | null {
  const { realMinutes, minimumPence, topUpPence } = line;
  const paidPence = line.workPence + topUpPence;
  // A correction can take time away, and then the sum says nothing about this week.
  if (realMinutes <= 0 || paidPence < minimumPence) return null;
  const topUp = topUpPence > 0 ? `, with a ${formatPence(topUpPence)} top-up` : '';
  return `You worked ${formatDuration(realMinutes)}, counted to the minute. To be above the minimum wage for your age, that must pay at least ${formatPence(minimumPence)}. You were paid ${formatPence(paidPence)}${topUp}.`;
}
