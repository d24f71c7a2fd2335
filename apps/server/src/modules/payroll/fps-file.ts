import type { FileReply } from '@flexshift/contract/core/route';
import { formatAs } from '@flexshift/rules/format';
import { niCategories, type NiCategory } from '@flexshift/rules/payroll/national-insurance';
import { formatTaxYear, studentLoanNames } from '@flexshift/rules/payroll/tax-year';
import type { Starter } from '@flexshift/rules/payroll/starter';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { HOUR } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { sealedStarterFor } from '#modules/pay-details/past-starters';
import { unseal } from '#modules/pay-details/sealed';
import type { Context } from '#platform/context';
import { writeCsv, type Cell, type CsvColumn } from '#platform/files/write-csv';
import { isSameJob } from './past-jobs';
import { loadPayday, readSettings } from './settings';
import type { PayLine, RunRow } from './tables';
import { loadYearToDate, sumYear, type YearFigure, type YearFigures } from './year-to-date';

interface Person {
  payrollNumber: number;
  /** How many times they have left and come back. */
  returns: number;
  name: string;
  dob: PlainDate;
  postcode: string | null;
  sealedNiNumber: string | null;
  sealedStarter: string | null;
  /** Set on a job's first payslip. */
  startedOn: PlainDate | null;
  isAfterLeaving: boolean;
}

type Row = PayLine & Person & { year: YearFigures[] };

const pounds = (pence: number): Cell => ({ pence });
const day = (date: PlainDate | null): Cell => date && formatAs(date, 'dd/LL/yyyy');
const yes = (isSo: boolean): Cell => (isSo ? 'Yes' : null);

function hoursBand(paidMinutes: number): string {
  const hours = paidMinutes / HOUR;
  return hours < 16 ? 'A' : hours < 24 ? 'B' : hours < 30 ? 'C' : 'D';
}

/** HMRC works a P45 back to the statement that its code implies. */
function declarationOf({ kind, p45 }: Starter): string {
  return p45 ? (/BR|D\d|^[SC]?0T/.test(p45.taxCode) ? 'C' : 'B') : kind;
}

/** HMRC needs a new one for each job. */
function payrollIdOf({ payrollNumber, returns }: Person): Cell {
  return returns > 0 ? `${payrollNumber}R${returns}` : payrollNumber;
}

function niColumns(category: NiCategory): CsvColumn<Row>[] {
  const column = (heading: string, figure: YearFigure): CsvColumn<Row> => [
    `Category ${category} ${heading} to date`,
    ({ year }) => {
      const figures = year.find((known) => known.niCategory === category);
      return figures ? pounds(figures[figure]) : null;
    },
  ];
  return [
    column('gross for NICs', 'grossPence'),
    column('earnings at LEL', 'atLowerLimitPence'),
    column('earnings LEL to PT', 'toThresholdPence'),
    column('earnings PT to UEL', 'toUpperLimitPence'),
    column('employee NICs', 'employeeNiPence'),
    column('employer NICs', 'employerNiPence'),
  ];
}

async function loadRows(ctx: Context, run: RunRow, workerIds: string[]): Promise<Row[]> {
  const { rows } = await sql<PayLine & Person>`
    select l.*, w.payroll_number, job.returns, w.name, w.dob, w.postcode, d.sealed_ni_number,
      case when before.worker_id is null then ${sealedStarterFor(sql`w.id`, run.weekStart)} end as sealed_starter,
      (before.left_on = l.left_on) is true as is_after_leaving,
      case when before.worker_id is null then coalesce(
        (select min(work_date) from timesheet where worker_id = w.id and work_date >= coalesce(job.returned_on, '-infinity')),
        job.returned_on, l.week_start) end as started_on
    from pay_line l join worker w on w.id = l.worker_id left join pay_detail d on d.worker_id = w.id
    left join lateral (
      select worker_id, left_on from pay_line where worker_id = w.id and week_start < l.week_start
        and ${isSameJob('payLine', run.weekStart)}
      order by week_start desc limit 1
    ) before on true, lateral (
      select count(*) as returns, max(returned_on) as returned_on from past_job
      where worker_id = w.id and last_week < l.week_start
    ) job
    where l.run_id = ${run.id} and l.worker_id = any(${workerIds}) order by l.worker_id`.execute(
    ctx.db,
  );
  const years = await loadYearToDate(ctx, workerIds, run.weekStart);
  return rows.map((row) => Object.assign(row, { year: years.get(row.workerId) ?? [] }));
}

/** The figures of a Full Payment Submission, for filing software. It is dated on the regular payday. */
export async function writeFpsFile(
  ctx: Context,
  run: RunRow,
  batches: string[][],
): Promise<FileReply> {
  const { payeReference, accountsOfficeReference } = await readSettings(ctx);
  const { payDate, taxYear, taxWeek } = await loadPayday(ctx, run.weekStart);
  const paymentDate = day(payDate);
  async function* rows(): AsyncIterable<Row[]> {
    for (const workerIds of batches) yield loadRows(ctx, run, workerIds);
  }
  return writeCsv<Row>(
    `fps-${payDate}.csv`,
    [
      ['PAYE reference', () => payeReference],
      ['Accounts Office reference', () => accountsOfficeReference],
      ['Tax year', () => formatTaxYear(taxYear)],
      ['Tax week', () => taxWeek],
      ['Payment date', () => paymentDate],
      ['Pay frequency', () => 'W1'],
      ['Payroll ID', payrollIdOf],
      ['Name', (row) => row.name],
      ['Date of birth', (row) => day(row.dob)],
      ['Postcode', (row) => row.postcode],
      ['NI number', (row) => unseal(ctx, 'niNumber', row.workerId, row.sealedNiNumber)],
      ['Start date', (row) => day(row.startedOn)],
      [
        'Starter declaration',
        ({ startedOn, workerId, sealedStarter }) => {
          const starter = startedOn && unseal(ctx, 'starter', workerId, sealedStarter);
          return starter ? declarationOf(starter) : startedOn && 'C';
        },
      ],
      ['Leaving date', (row) => day(row.leftOn)],
      ['Payment after leaving', (row) => yes(row.isAfterLeaving)],
      ['Hours band', (row) => hoursBand(row.paidMinutes)],
      ['Tax code', (row) => row.taxCode],
      ['Non-cumulative', (row) => yes(row.week1)],
      ['Taxable pay', (row) => pounds(row.taxablePence)],
      ['Tax', (row) => pounds(row.taxPence)],
      ['Taxable pay to date', (row) => pounds(row.taxableToDatePence)],
      ['Tax to date', (row) => pounds(row.taxToDatePence)],
      ['Student loan plan', (row) => row.studentLoanPlan && studentLoanNames[row.studentLoanPlan]],
      ['Student loan', (row) => pounds(row.studentLoanPence)],
      ['Student loan to date', (row) => pounds(sumYear(row.year, 'studentLoanPence'))],
      ['Postgraduate loan', (row) => pounds(row.postgraduateLoanPence)],
      ['Postgraduate loan to date', (row) => pounds(sumYear(row.year, 'postgraduateLoanPence'))],
      ['Employee pension', (row) => pounds(row.pensionPence)],
      ['Of which under net pay', (row) => pounds(row.grossPence - row.taxablePence)],
      ['Employee pension to date', (row) => pounds(sumYear(row.year, 'pensionPence'))],
      ['Employer pension', (row) => pounds(row.employerPensionPence)],
      ['Net pay', (row) => pounds(row.netPence)],
      ['NI category', (row) => row.niCategory],
      ['Gross for NICs', (row) => pounds(row.grossPence)],
      ['Employee NICs', (row) => pounds(row.employeeNiPence)],
      ['Employer NICs', (row) => pounds(row.employerNiPence)],
      ...niCategories.flatMap(niColumns),
    ],
    rows(),
  );
}
