import { formatDate, formatDay, formatPence } from '@flexshift/rules/format';
import { approvalDayOf } from '@flexshift/rules/payroll/calendar';
import { notify } from '#modules/notices/notify';
import { settleTimesheets } from '#modules/timesheets/approve-timesheets';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';
import { workersDue } from './due-pay';
import { priceLines } from './price-lines';
import { batchesOf, findRun, latestRun, withRunsLocked } from './runs';
import { loadPayday } from './settings';
import { storeLines, storeTotals } from './store-lines';
import type { PayLine, RunRow } from './tables';

// Batches being priced while an earlier one is written.
const BATCHES_AHEAD = 3;

/** Sends a run back to the start of its draft. Call it with the runs locked. */
export async function restartDraft(
  ctx: Context,
  run: RunRow,
  wasApprovalStopped = false,
): Promise<void> {
  await ctx.db.deleteFrom('payChange').where('runId', '=', run.id).execute();
  await ctx.db
    .updateTable('payrollRun')
    .set({
      state: 'drafting',
      draftedThrough: null,
      workersDone: 0,
      draftedAt: ctx.now,
      wasApprovalStopped,
    })
    .where('id', '=', run.id)
    .execute();
}

/** Takes a step only if no other job has moved the draft on, and says whether it did. */
function stepFrom(
  ctx: Context,
  run: RunRow,
  draftedThrough: string | null,
  step: (tx: Context) => Promise<void>,
): Promise<boolean> {
  return withRunsLocked(ctx, async (tx) => {
    const now = await latestRun(tx);
    const isOurs =
      now?.id === run.id && now.state === 'drafting' && now.draftedThrough === draftedThrough;
    if (isOurs) await step(tx);
    return isOurs;
  });
}

async function finishDraft(ctx: Context, run: RunRow): Promise<void> {
  await storeTotals(ctx, run);
  const change = await ctx.db
    .selectFrom('payChange')
    .select('runId')
    .where('runId', '=', run.id)
    .limit(1)
    .executeTakeFirst();
  await ctx.db
    .updateTable('payrollRun')
    .set({
      state: 'draft',
      draftedAt: ctx.now,
      revision: run.revision + (change || run.revision === 0 ? 1 : 0),
    })
    .where('id', '=', run.id)
    .execute();

  const { lineCount, grossPence } = await findRun(ctx, run.id);
  if (lineCount === 0) return;
  await notify(ctx, 'managers', {
    kind: 'pay',
    title: 'Payroll is ready to check',
    body: `The week of ${formatDate(run.weekStart)} comes to ${formatPence(grossPence)}. Approve it by ${formatDay(approvalDayOf(run.weekStart))}.`,
    link: `/payroll/runs/${run.id}`,
    onceKey: `run drafted ${run.id}`,
  });
}

/**
 * Carries a draft on to its end, a committed batch at a time, so that it shows its progress and
 * picks up after a crash. Nobody sees its lines until it ends.
 */
export async function continueDraft(ctx: Context, run: RunRow): Promise<void> {
  await settleTimesheets(ctx, run.weekStart);
  const payday = await loadPayday(ctx, run.weekStart);
  const everyone = await workersDue(ctx, run);
  const remaining = everyone.filter((id) => id > (run.draftedThrough ?? ''));
  const batches = batchesOf(remaining);
  let { draftedThrough } = run;
  let workersDone = everyone.length - remaining.length;

  // A transaction has one connection, so nothing can be read ahead on it.
  const ahead = ctx.db.isTransaction ? 0 : BATCHES_AHEAD;
  const pricing: Promise<PayLine[]>[] = [];
  for (const [index, workerIds] of batches.entries()) {
    for (const next of batches.slice(index + pricing.length, index + ahead + 1)) {
      const priced = priceLines(ctx, run, payday, next, 'draft');
      // Its fault is thrown when its turn comes.
      priced.catch(() => {});
      pricing.push(priced);
    }
    const lines = (await pricing.shift()) ?? [];
    workersDone += workerIds.length;
    const progress = {
      draftedThrough: workerIds.at(-1) ?? null,
      workersDone,
      workersTotal: everyone.length,
    };
    const isOurs = await stepFrom(ctx, run, draftedThrough, async (tx) => {
      const changes = await storeLines(tx, run, workerIds, lines);
      if (run.revision > 0) await insertMany(tx.db, 'payChange', changes);
      await tx.db.updateTable('payrollRun').set(progress).where('id', '=', run.id).execute();
    });
    if (!isOurs) return;
    ({ draftedThrough } = progress);
  }
  await stepFrom(ctx, run, draftedThrough, (tx) => finishDraft(tx, run));
}
