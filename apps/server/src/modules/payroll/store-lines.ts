import { concernBits, concerns } from '@flexshift/rules/payroll/concerns';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { arrayOf } from '#platform/database/array-of';
import type { Tables } from '#platform/database/schema';
import { withinBatch } from './within-batch';
import type { PayLine, RunRow } from './tables';

const COLUMN_TYPES: Record<keyof PayLine, 'int' | 'text' | 'uuid' | 'date' | 'boolean'> = {
  workerId: 'uuid',
  paidMinutes: 'int',
  realMinutes: 'int',
  workPence: 'int',
  minimumPence: 'int',
  topUpPence: 'int',
  adjustmentPence: 'int',
  holidayPaidPence: 'int',
  carriedPence: 'int',
  grossPence: 'int',
  owedPence: 'int',
  holidayAccruedPence: 'int',
  holidayItems: 'text',
  holidayBalancePence: 'int',
  holidayBalanceMinutes: 'int',
  taxCode: 'text',
  week1: 'boolean',
  taxablePence: 'int',
  taxPence: 'int',
  taxableToDatePence: 'int',
  taxToDatePence: 'int',
  niCategory: 'text',
  employeeNiPence: 'int',
  employerNiPence: 'int',
  atLowerLimitPence: 'int',
  toThresholdPence: 'int',
  toUpperLimitPence: 'int',
  studentLoanPlan: 'text',
  studentLoanPence: 'int',
  postgraduateLoanPence: 'int',
  pensionStatus: 'text',
  pensionDate: 'date',
  pensionPence: 'int',
  employerPensionPence: 'int',
  netPence: 'int',
  leftOn: 'date',
  concerns: 'int',
};
const COLUMNS = Object.keys(COLUMN_TYPES) as (keyof PayLine)[];

// A change to any of these is one that the approver must see.
const MONEY = ['grossPence', 'netPence', 'employerNiPence', 'employerPensionPence'] as const;

async function insertLines(ctx: Context, run: RunRow, lines: PayLine[]): Promise<void> {
  // Every line has its fields in one order, and reading them by position is several times quicker.
  const columns = Object.keys(lines[0] ?? {}) as (keyof PayLine)[];
  const rows = lines.map(Object.values);
  const values = columns.map(
    (column, at) =>
      sql`unnest(${arrayOf(
        COLUMN_TYPES[column],
        rows.map((row) => row[at]),
      )})`,
  );
  await sql`
    insert into pay_line (tenant_id, run_id, week_start, ${sql.join(columns.map((column) => sql.ref(column)))})
    select ${run.tenantId}, ${run.id}, ${run.weekStart}, ${sql.join(values)}`.execute(ctx.db);
}

/** Makes a batch of workers' stored lines match these, writing only what differs. Gives the changes of money. */
export async function storeLines(
  ctx: Context,
  run: RunRow,
  workerIds: string[],
  lines: PayLine[],
): Promise<Tables['payChange'][]> {
  const stored = await ctx.db
    .selectFrom('payLine')
    .select(COLUMNS)
    .where('runId', '=', run.id)
    .where(withinBatch(workerIds))
    .execute();
  const before = new Map(stored.map((line) => [line.workerId, line]));
  const after = new Map(lines.map((line) => [line.workerId, line]));
  const differsIn = (columns: readonly (keyof PayLine)[], id: string): boolean => {
    const [was, now] = [before.get(id), after.get(id)];
    return was && now ? columns.some((column) => was[column] !== now[column]) : was !== now;
  };

  const differing = workerIds.filter((id) => differsIn(COLUMNS, id));
  const stale = differing.filter((id) => before.has(id));
  const fresh = differing.flatMap((id) => after.get(id) ?? []);
  if (stale.length > 0)
    await sql`delete from pay_line where run_id = ${run.id} and worker_id = any(${stale})`.execute(
      ctx.db,
    );
  if (fresh.length > 0) await insertLines(ctx, run, fresh);

  return differing
    .filter((id) => differsIn(MONEY, id))
    .map((workerId) => ({
      tenantId: run.tenantId,
      runId: run.id,
      workerId,
      wasGrossPence: before.get(workerId)?.grossPence ?? 0,
      grossPence: after.get(workerId)?.grossPence ?? 0,
      wasNetPence: before.get(workerId)?.netPence ?? 0,
      netPence: after.get(workerId)?.netPence ?? 0,
    }));
}

/** Each of a run's totals, as a sum over its lines. */
export const TOTALS = {
  line_count: 'count(*)',
  paid_minutes: 'sum(paid_minutes)',
  gross_pence: 'sum(gross_pence)',
  holiday_accrued_pence: 'sum(holiday_accrued_pence)',
  holiday_paid_pence: 'sum(holiday_paid_pence)',
  tax_pence: 'sum(tax_pence)',
  employee_ni_pence: 'sum(employee_ni_pence)',
  employer_ni_pence: 'sum(employer_ni_pence)',
  loans_pence: 'sum(student_loan_pence + postgraduate_loan_pence)',
  pension_pence: 'sum(pension_pence)',
  employer_pension_pence: 'sum(employer_pension_pence)',
  net_pence: 'sum(net_pence)',
  held_pence: `sum(net_pence) filter (where concerns & ${concernBits.noBank} > 0)`,
};
export const TOTAL_SUMS = Object.values(TOTALS).map((sum) => `coalesce(${sum}, 0)`);

export async function storeTotals(ctx: Context, run: RunRow): Promise<void> {
  const counts = concerns.map(
    (concern) => `'${concern}', count(*) filter (where concerns & ${concernBits[concern]} > 0)`,
  );
  await sql`
    update payroll_run set (${sql.raw(Object.keys(TOTALS).join())}, concern_counts) = (
      select ${sql.raw(TOTAL_SUMS.join())}, jsonb_build_object(${sql.raw(counts.join())})
      from pay_line where run_id = ${run.id}
    ) where id = ${run.id}`.execute(ctx.db);
}
