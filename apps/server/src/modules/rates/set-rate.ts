import type { InputOf } from '@flexshift/contract/core/route';
import type { rateRoutes } from '@flexshift/contract/rates';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { ageBandNames, minimumWageOn, type AgeBand } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { recordAudit } from '#modules/audit/record-audit';
import { requireRole } from '#modules/roles/require-role';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';
import { loadPayTables } from './pay-tables';

export async function requireAboveMinimumWage(
  ctx: Context,
  pence: number,
  band: AgeBand,
  from: PlainDate,
  field: string,
): Promise<void> {
  const { minimumWages } = await loadPayTables(ctx);
  if (pence <= minimumWageOn(minimumWages, band, from)) {
    throw invalid('below_minimum_wage', 'Rate must be above minimum wage', field);
  }
}

export async function setRate(
  ctx: Context,
  input: InputOf<typeof rateRoutes.set>,
): Promise<{ ok: true }> {
  const { band = 'all', effectiveFrom, basePayPence } = input;
  const role = await requireRole(ctx, input.role);
  await requireAboveMinimumWage(ctx, basePayPence, band, effectiveFrom, 'basePayPence');
  await inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('payRate')
      .values({ tenantId: tx.tenantId, roleId: role.id, band, effectiveFrom, basePayPence })
      .onConflict((conflict) => conflict.constraint('pay_rate_pkey').doUpdateSet({ basePayPence }))
      .execute();
    const summary = `${role.name} (${ageBandNames[band].toLowerCase()}) set to ${formatPence(basePayPence)} from ${formatDate(effectiveFrom)}`;
    await recordAudit(tx, { subject: 'rate', subjectId: role.id, summary });
  });
  return { ok: true };
}
