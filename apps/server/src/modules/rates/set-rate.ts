import type { InputOf } from '@flexshift/contract/core/route';
import type { rateRoutes } from '@flexshift/contract/rates';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { ageBandNames, minimumWageOn, type AgeBand } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import { requireRole } from '#modules/roles/require-role';
import { queueBackPay } from '#modules/timesheets/reprice-timesheets';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid } from '#platform/refusal';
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
      .onConflict((clash) => clash.constraint('pay_rate_pkey').doUpdateSet({ basePayPence }))
      .execute();
    const summary = `${role.name} (${ageBandNames[band].toLowerCase()}) set to ${formatPence(basePayPence)} from ${formatDate(effectiveFrom)}`;
    await recordAudit(tx, { subject: 'rate', subjectId: role.id, summary });
    await queueBackPay(tx, { roleId: role.id, from: effectiveFrom });
  });
  return { ok: true };
}

export async function removeRate(
  ctx: Context,
  { band = 'all', effectiveFrom, ...input }: InputOf<typeof rateRoutes.remove>,
): Promise<{ ok: true }> {
  const role = await requireRole(ctx, input.role);
  if (effectiveFrom <= ukDateOf(ctx.now)) {
    throw conflict('in_force', 'This rate has started. Set a new one to replace it.');
  }
  await inTransaction(ctx, async (tx) => {
    const removed = await tx.db
      .deleteFrom('payRate')
      .where((row) => row.and({ tenantId: tx.tenantId, roleId: role.id, band, effectiveFrom }))
      .returning('basePayPence')
      .executeTakeFirst();
    if (!removed) return;
    const summary = `${role.name} (${ageBandNames[band].toLowerCase()}): ${formatPence(removed.basePayPence)} from ${formatDate(effectiveFrom)} removed`;
    await recordAudit(tx, { subject: 'rate', subjectId: role.id, summary });
  });
  return { ok: true };
}
