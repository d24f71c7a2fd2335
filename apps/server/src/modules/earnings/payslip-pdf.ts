import type { FileReply, InputOf } from '@flexshift/contract/core/route';
import type { Explained, payslipRoutes } from '@flexshift/contract/earnings';
import { formatDate, formatDuration, formatHours, formatPence } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import type { SignedIn } from '#platform/context';
import { writePdf, type PdfBlock } from '#platform/files/pdf';
import { describePayslip } from './describe-payslip';

function tableOf(title: string, items: Explained[], ...totals: [string, number][]): PdfBlock {
  return {
    table: {
      columns: [
        { title, share: 2 },
        { title: 'How it adds up', share: 3 },
        { title: 'Amount', align: 'right' },
      ],
      rows: items.map(({ label, working, pence }) => [
        label,
        working.join(' · '),
        formatPence(pence),
      ]),
      totals: totals.map(([label, pence]) => [label, '', formatPence(pence)]),
    },
  };
}

function factsUnder(heading: string, items: Explained[]): PdfBlock[] {
  if (items.length === 0) return [];
  return [{ heading }, { facts: items.map(({ label, pence }) => [label, formatPence(pence)]) }];
}

export async function writePayslipPdf(
  ctx: SignedIn,
  input: InputOf<typeof payslipRoutes.pdf>,
): Promise<FileReply> {
  const payslip = await describePayslip(ctx, input);
  const { weekStart, grossPence, netPence, holiday, minimumWageCheck } = payslip;
  return writePdf({
    fileName: `payslip-${payslip.payday}.pdf`,
    title: payslip.state === 'draft' ? 'Draft payslip' : 'Payslip',
    subtitle: payslip.employer,
    blocks: [
      {
        facts: [
          ['Name', payslip.workerName],
          ['Pay week', `${formatDate(weekStart)} to ${formatDate(addDays(weekStart, 6))}`],
          ['Payday', formatDate(payslip.payday)],
          ['Hours paid', formatHours(payslip.paidMinutes)],
          ...payslip.facts.map(({ label, value }): [string, string] => [label, value]),
        ],
      },
      tableOf('Pay', [...payslip.shifts, ...payslip.additions], ['Gross pay', grossPence]),
      tableOf(
        'Deductions',
        payslip.deductions,
        ['Total deductions', grossPence - netPence],
        ['Net pay', netPence],
      ),
      ...(minimumWageCheck ? [{ text: minimumWageCheck }] : []),
      { heading: 'Holiday' },
      {
        facts: [
          ['Accrued', formatPence(holiday.accruedPence)],
          [
            'Balance',
            `${formatPence(holiday.balancePence)}, ${formatDuration(holiday.balanceMinutes)}`,
          ],
        ],
      },
      ...factsUnder('Tax year so far, in this job', payslip.yearToDate),
      ...factsUnder('Also paid by your employer', payslip.employerCosts),
    ],
  });
}
