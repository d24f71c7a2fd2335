import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { adjustmentRoutes as routes } from '@flexshift/contract/payroll';
import { formatPence } from '@flexshift/rules/format';
import { adjustmentNames, type Adjustment } from '@flexshift/rules/payroll/gross-pay';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import { whosePay } from '#modules/pay-details/whose-pay';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';

const MAX_WAITING = 20;

function inWords({ kind, pence }: Adjustment): string {
  return `${adjustmentNames[kind]}, ${formatPence(Math.abs(pence))}`;
}

export async function listAdjustments(
  ctx: SignedIn,
  input: InputOf<typeof routes.list>,
): Promise<ReplyOf<typeof routes.list>> {
  const worker = await whosePay(ctx, input.workerId);
  const waiting = await ctx.db
    .selectFrom('payAdjustment')
    .select(['id', 'kind', 'pence', 'reason'])
    .where('workerId', '=', worker.id)
    .where('payrollRunId', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return wholeList(waiting);
}

export function addAdjustment(
  ctx: SignedIn,
  { workerId, kind, amountPence, reason }: InputOf<typeof routes.add>,
): Promise<{ id: string }> {
  const adjustment = { kind, pence: kind === 'overpayment' ? -amountPence : amountPence };
  return inTransaction(ctx, async (tx) => {
    if ((await listAdjustments(tx, { workerId })).items.length >= MAX_WAITING) {
      throw conflict('too_many_adjustments', `A payslip can hold ${MAX_WAITING} adjustments`);
    }
    await recordAudit(tx, {
      subject: 'worker',
      subjectId: workerId,
      summary: `Added a pay adjustment: ${inWords(adjustment)}`,
    });
    await notify(tx, [workerId], {
      kind: 'pay',
      title: 'A change to your next pay',
      body: `${inWords(adjustment)}: ${reason}`,
      link: '/earnings',
    });
    return tx.db
      .insertInto('payAdjustment')
      .values({ ...adjustment, tenantId: tx.tenantId, workerId, reason, createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export function withdrawAdjustment(
  ctx: SignedIn,
  { id }: { id: string },
): Promise<{ ok: boolean }> {
  return inTransaction(ctx, async (tx) => {
    const adjustment = await tx.db
      .deleteFrom('payAdjustment')
      .where('id', '=', id)
      .where('tenantId', '=', tx.tenantId)
      .returningAll()
      .executeTakeFirst();
    if (!adjustment) throw notFound('adjustment');
    if (adjustment.payrollRunId)
      throw conflict(
        'run_frozen',
        'This is on an approved payslip. Add another adjustment to undo it.',
      );
    await recordAudit(tx, {
      subject: 'worker',
      subjectId: adjustment.workerId,
      summary: `Withdrew a pay adjustment: ${inWords(adjustment)}`,
    });
    await notify(tx, [adjustment.workerId], {
      kind: 'pay',
      title: 'A change to your pay was withdrawn',
      body: `${inWords(adjustment)}, will not be on your payslip.`,
      link: '/earnings',
    });
    return { ok: true };
  });
}
