import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import { firstPayWeekOf, taxYearOf } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { regularPaydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { isSameJob } from './past-jobs';
import type { PayLine } from './tables';

const FIGURES = [
  'grossPence',
  'taxPence',
  'employeeNiPence',
  'employerNiPence',
  'atLowerLimitPence',
  'toThresholdPence',
  'toUpperLimitPence',
  'studentLoanPence',
  'postgraduateLoanPence',
  'pensionPence',
  'netPence',
] as const;

export type YearFigure = (typeof FIGURES)[number];
export type YearFigures = Pick<PayLine, 'workerId' | 'niCategory' | YearFigure>;

/** Each worker's tax year in this job, up to and including a week's run, with a row for each National Insurance category. */
export async function loadYearToDate(
  ctx: Context,
  workerIds: string[],
  weekStart: PlainDate,
): Promise<Map<string, YearFigures[]>> {
  const sums = FIGURES.map((figure) => sql`sum(${sql.ref(figure)}) as ${sql.ref(figure)}`);
  const { rows } = await sql<YearFigures>`
    select worker_id, ni_category, ${sql.join(sums)} from pay_line
    where worker_id = any(${workerIds}) and ${isSameJob('payLine', weekStart)}
      and week_start between ${firstPayWeekOf(taxYearOf(regularPaydayOf(weekStart)))} and ${weekStart}
    group by worker_id, ni_category`.execute(ctx.db);
  return groupBy(rows, (row) => row.workerId);
}

export function sumYear(year: YearFigures[], figure: YearFigure): number {
  return sumOf(year, (category) => category[figure]);
}
