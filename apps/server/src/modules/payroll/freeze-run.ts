import { formatDate, formatDay, formatPence } from '@flexshift/rules/format';
import { concernBits } from '@flexshift/rules/payroll/concerns';
import type { Payday } from '@flexshift/rules/payroll/deductions';
import { refundDeadline } from '@flexshift/rules/payroll/pension';
import { paydayOf } from '@flexshift/rules/time/payday';
import { notify } from '#modules/notices/notify';
import { settleTimesheets } from '#modules/timesheets/approve-timesheets';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';
import { inTransaction } from '#platform/database/transaction';
import { restartDraft } from './draft-run';
import { workersDue } from './due-pay';
import { priceLines } from './price-lines';
import { auditRun, batchesOf, findRun, withRunsLocked } from './runs';
import { loadPayday } from './settings';
import { storeLines, storeTotals } from './store-lines';
import type { PayLine, RunRow } from './tables';

class FiguresMoved extends Error {}

function isHeld(line: PayLine): boolean {
  return (line.concerns & concernBits.noBank) > 0;
}

async function tellWorkers(
  ctx: Context,
  run: RunRow,
  payday: Payday,
  lines: PayLine[],
): Promise<void> {
  const tell = async (
    isFor: (line: PayLine) => boolean,
    title: string,
    body: string,
    link: string,
  ): Promise<void> => {
    const audience = lines.filter(isFor).map((line) => line.workerId);
    if (audience.length > 0) await notify(ctx, audience, { kind: 'pay', title, body, link });
  };
  const pay = `Your pay for the week of ${formatDate(run.weekStart)}`;
  const { postponedUntil } = payday;
  await tell(
    () => true,
    'Your payslip is ready',
    `${pay} is due on ${formatDay(paydayOf(run.weekStart))}.`,
    `/payslips/${run.id}`,
  );
  await tell(
    isHeld,
    'Add your bank details',
    `${pay} will be sent once we have them.`,
    '/pay-details',
  );
  await tell(
    (line) => line.pensionStatus === 'member' && line.pensionDate === payday.payDate,
    'You are now in the workplace pension',
    `You and your employer both pay in. If you opt out by ${formatDate(refundDeadline(payday.payDate))}, you get your payments back.`,
    '/pay-details',
  );
  await tell(
    (line) => line.pensionStatus === 'postponed' && line.pensionDate === postponedUntil,
    'About your workplace pension',
    `You will be enrolled from ${formatDate(postponedUntil)} if you still earn enough. You can ask to join now.`,
    '/pay-details',
  );
}

async function freeze(ctx: Context, run: RunRow): Promise<void> {
  const payday = await loadPayday(ctx, run.weekStart);
  for (const workerIds of batchesOf(await workersDue(ctx, run))) {
    const lines = await priceLines(ctx, run, payday, workerIds, 'approval');
    if ((await storeLines(ctx, run, workerIds, lines)).length > 0) throw new FiguresMoved();
    await insertMany(
      ctx.db,
      'unsentPayment',
      lines.filter(isHeld).map(({ workerId }) => ({
        tenantId: run.tenantId,
        runId: run.id,
        workerId,
        raisedAt: ctx.now,
      })),
    );
    await tellWorkers(ctx, run, payday, lines);
  }
  await storeTotals(ctx, run);
  await ctx.db.deleteFrom('payChange').where('runId', '=', run.id).execute();
  const hasPayments = run.lineCount > 0;
  await ctx.db
    .updateTable('payrollRun')
    .set({
      state: hasPayments ? 'approved' : 'paid',
      approvedAt: ctx.now,
      taxTable: JSON.stringify(payday.table),
      paidAt: hasPayments ? null : ctx.now,
    })
    .where('id', '=', run.id)
    .execute();
}

/**
 * Works the whole run out again in one transaction, and freezes it if every figure is as it was
 * approved. Otherwise nothing is paid, and the run goes back to be drafted.
 */
export async function completeApproval(ctx: Context, { id, weekStart }: RunRow): Promise<void> {
  await settleTimesheets(ctx, weekStart);
  await withRunsLocked(ctx, async (tx) => {
    const run = await findRun(tx, id);
    if (run.state !== 'approving') return;
    try {
      await inTransaction(tx, (attempt) => freeze(attempt, run));
    } catch (error) {
      if (!(error instanceof FiguresMoved)) throw error;
      const detail = `, as it no longer came to ${formatPence(run.netPence)} net on the same lines`;
      await auditRun({ ...tx, actor: null }, run, 'Stopped the approval of', detail);
      await restartDraft(tx, run, true);
    }
  });
}
