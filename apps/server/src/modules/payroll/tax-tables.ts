import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { taxRoutes } from '@flexshift/contract/tax';
import { grossToNet } from '@flexshift/rules/payroll/gross-to-net';
import { FIRST_TAX_YEAR, publishedTables } from '@flexshift/rules/payroll/published-tables';
import { basisOf } from '@flexshift/rules/payroll/tax-code';
import {
  formatTaxYear,
  tableFor,
  taxRegimes,
  taxWeekOf,
  taxYearOf,
  type TaxTable,
} from '@flexshift/rules/payroll/tax-year';
import { addDays } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { invalid } from '#platform/refusal';

const WARNING_DAYS = 8 * 7;

/** Newest first. */
export async function loadTaxTables({ db }: Context): Promise<TaxTable[]> {
  const rows = await db.selectFrom('taxTable').select('figures').execute();
  const tables = [...publishedTables, ...rows.map((row) => row.figures)];
  const byYear = new Map(tables.map((table) => [table.year, table]));
  return [...byYear.values()].sort((a, b) => b.year - a.year);
}

export async function listTaxYears(ctx: Context): Promise<ReplyOf<typeof taxRoutes.listYears>> {
  const tables = await loadTaxTables(ctx);
  const today = ukDateOf(ctx.now);
  const yearToConfirm = [today, addDays(today, WARNING_DAYS)]
    .map(taxYearOf)
    .find((year) => tableFor(tables, year).year < year);
  return { ...wholeList(tables), yearToConfirm: yearToConfirm ?? null };
}

function rises(amounts: number[]): boolean {
  return amounts.every((amount, index) => amount >= (amounts[index - 1] ?? 0));
}

function checkTable({ bands, nationalInsurance: ni, pension }: TaxTable): void {
  for (const regime of taxRegimes) {
    const limits = bands[regime].map((band) => band.upToPence ?? Infinity);
    if (limits.at(-1) !== Infinity || !rises(limits) || new Set(limits).size < limits.length) {
      throw invalid(
        'invalid_table',
        'Each tax band must end higher than the one before, and only the top band has no limit',
        `bands.${regime}`,
      );
    }
  }
  if (
    !rises([ni.lowerLimitPence, ni.primaryThresholdPence, ni.upperLimitPence]) ||
    ni.secondaryThresholdPence > ni.upperLimitPence
  ) {
    throw invalid(
      'invalid_table',
      'The lower limit, primary threshold and upper limit must rise in that order',
      'nationalInsurance.upperLimitPence',
    );
  }
  if (pension.lowerPence > pension.upperPence) {
    throw invalid(
      'invalid_table',
      'Qualifying earnings must end above where they start',
      'pension.upperPence',
    );
  }
}

/** Approved runs keep the figures that they were worked out with. */
export function confirmTaxYear(ctx: Context, table: TaxTable): Promise<{ ok: boolean }> {
  checkTable(table);
  const figures = JSON.stringify(table);
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('taxTable')
      .values({ year: table.year, figures })
      .onConflict((existing) => existing.column('year').doUpdateSet({ figures }))
      .execute();
    await recordAudit(tx, {
      subject: 'settings',
      subjectId: `tax-year-${table.year}`,
      summary: `Confirmed the tax figures for ${formatTaxYear(table.year)}`,
    });
    return { ok: true };
  });
}

export async function estimatePay(
  ctx: Context,
  input: InputOf<typeof taxRoutes.estimate>,
): Promise<ReplyOf<typeof taxRoutes.estimate>> {
  const year = taxYearOf(input.payDate);
  if (year < FIRST_TAX_YEAR) {
    const message = `There are no tax figures before ${formatTaxYear(FIRST_TAX_YEAR)}`;
    throw invalid('unknown_tax_year', message, 'payDate');
  }
  const table = tableFor(await loadTaxTables(ctx), year);
  const taxWeek = taxWeekOf(input.payDate);
  const net = grossToNet(table, {
    ...input,
    ...basisOf(input.taxCode, input.week1),
    taxWeek,
    niCategory: input.niCategory ?? 'A',
    previousPayPence: input.previousGrossPence ?? 0,
    previousTaxPence: input.previousTaxPence ?? 0,
  });
  return {
    taxPence: net.taxPence,
    employeeNiPence: net.employeeNiPence,
    employerNiPence: net.employerNiPence,
    studentLoanPence: net.studentLoanPence,
    postgraduateLoanPence: net.postgraduateLoanPence,
    netPence: net.netPence,
    taxWeek,
    tableYear: table.year,
  };
}
