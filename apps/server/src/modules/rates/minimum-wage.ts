import type { InputOf } from '@flexshift/contract/core/route';
import type { rateRoutes } from '@flexshift/contract/rates';
import { formatDate, formatPence } from '@flexshift/rules/format';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import { queueBackPay } from '#modules/timesheets/reprice-timesheets';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { invalid } from '#platform/refusal';

type Wage = InputOf<typeof rateRoutes.setMinimumWage>;

const FIGURES = ['adultPence', 'youngAdultPence', 'youthPence'] as const;

export function listMinimumWages(ctx: Context): Promise<Wage[]> {
  return ctx.db.selectFrom('minimumWage').selectAll().orderBy('effectiveFrom', 'desc').execute();
}

/** The minimum wage binds every workspace too. */
async function payTodaysRise(ctx: Context, { effectiveFrom }: Wage): Promise<void> {
  for (const { id } of await ctx.db.selectFrom('tenant').select('id').execute())
    await queueBackPay({ ...ctx, tenantId: id }, { from: effectiveFrom });
}

export async function setMinimumWage(ctx: Context, wage: Wage): Promise<{ ok: true }> {
  const wages = await listMinimumWages(ctx);
  const replaced = wages.find((row) => row.effectiveFrom === wage.effectiveFrom);
  const onlyConfirms = FIGURES.every((figure) => replaced?.[figure] === wage[figure]);
  if (wage.effectiveFrom < ukDateOf(ctx.now) && !onlyConfirms) {
    const message =
      'Past figures cannot change. Start these today, and pay any arrears as adjustments.';
    throw invalid('in_force', message, 'effectiveFrom');
  }
  // It has never fallen, so a lower figure is a slip that would let underpayment through.
  const before = wages.find((row) => row.effectiveFrom < wage.effectiveFrom);
  const fallen = before && FIGURES.find((figure) => wage[figure] < before[figure]);
  if (fallen) {
    throw invalid(
      'wage_falls',
      `This is below the figure before it, ${formatPence(before[fallen])}`,
      fallen,
    );
  }

  await inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('minimumWage')
      .values(wage)
      .onConflict((clash) => clash.column('effectiveFrom').doUpdateSet(wage))
      .execute();
    const figures = FIGURES.map((figure) => formatPence(wage[figure])).join(', ');
    await recordAudit(tx, {
      subject: 'rate',
      subjectId: 'minimum-wage',
      summary: `Minimum wage from ${formatDate(wage.effectiveFrom)} ${wage.announced ? 'announced' : 'confirmed'} as ${figures}`,
    });
    if (wage.effectiveFrom === ukDateOf(tx.now)) await payTodaysRise(tx, wage);
  });
  return { ok: true };
}
