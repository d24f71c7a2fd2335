import type { PayrollSettings } from '@flexshift/contract/payroll';
import { paydayOn, type Payday } from '@flexshift/rules/payroll/deductions';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { regularPaydayOf } from '@flexshift/rules/time/payday';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { loadTaxTables } from './tax-tables';

const DEFAULTS: PayrollSettings = {
  payeReference: '',
  accountsOfficeReference: '',
  pensionMethod: 'reliefAtSource',
  postponementMonths: 3,
};

export async function readSettings(ctx: Context): Promise<PayrollSettings> {
  const saved = await ctx.db
    .selectFrom('payrollSettings')
    .select(['payeReference', 'accountsOfficeReference', 'pensionMethod', 'postponementMonths'])
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  return saved ?? DEFAULTS;
}

export function saveSettings(ctx: Context, settings: PayrollSettings): Promise<{ ok: boolean }> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('payrollSettings')
      .values({ ...settings, tenantId: tx.tenantId })
      .onConflict((existing) => existing.column('tenantId').doUpdateSet(settings))
      .execute();
    await recordAudit(tx, {
      subject: 'settings',
      subjectId: tx.tenantId,
      summary: 'Changed the payroll settings',
    });
    return { ok: true };
  });
}

export async function loadPayday(ctx: Context, weekStart: PlainDate): Promise<Payday> {
  return paydayOn(regularPaydayOf(weekStart), await loadTaxTables(ctx), await readSettings(ctx));
}
