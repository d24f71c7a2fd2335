import type { Run } from '@flexshift/contract/payroll';
import { countOf, formatDate, formatDay, formatPence } from '@flexshift/rules/format';
import { lastEndedWeek } from '@flexshift/rules/payroll/calendar';
import { formatTaxYear } from '@flexshift/rules/payroll/tax-year';
import { weekdayOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { eraseSpentBankDetails } from '#modules/pay-details/erase-bank-details';
import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';
import { conflict, invalid } from '#platform/refusal';
import { announcePayday } from './announce-payday';
import { describeRun } from './describe-run';
import { continueDraft, restartDraft } from './draft-run';
import { completeApproval } from './freeze-run';
import { auditRun, BATCH_SIZE, blocksNextRun, findRun, latestRun, withRunsLocked } from './runs';
import { loadPayday } from './settings';
import type { RunRow } from './tables';

export function isAtWork(run: RunRow | undefined): boolean {
  return run?.state === 'drafting' || run?.state === 'approving';
}

/** Finishes whatever the tenant's open run is in the middle of. Two at once do no harm. */
export const advanceRun: Task = {
  name: 'advance the pay run',
  async run(ctx) {
    const approving = await latestRun(ctx);
    if (approving?.state === 'approving') await completeApproval(ctx, approving);
    const drafting = await latestRun(ctx);
    if (drafting?.state === 'drafting') await continueDraft(ctx, drafting);
  },
};

/** A payroll that fits one batch is done before the reply, which saves waiting for the job. */
async function advanceIfSmall(ctx: Context, id: string): Promise<Run> {
  const oneTooMany = await ctx.db
    .selectFrom('worker')
    .select('id')
    .where('tenantId', '=', ctx.tenantId)
    .offset(BATCH_SIZE)
    .limit(1)
    .executeTakeFirst();
  if (!oneTooMany) await advanceRun.run(ctx, {});
  return describeRun(ctx, { id });
}

/** Creates a week's run and queues its draft. Call it with the runs locked and none blocking. */
export async function openRun(ctx: Context, weekStart: PlainDate): Promise<RunRow> {
  await ctx.db
    .deleteFrom('payrollRun')
    .where('tenantId', '=', ctx.tenantId)
    .where('approvedAt', 'is', null)
    .execute();
  await queueTask(ctx, advanceRun, {});
  return ctx.db
    .insertInto('payrollRun')
    .values({ tenantId: ctx.tenantId, weekStart, state: 'drafting', draftedAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function refreshRun(ctx: Context, run: RunRow): Promise<void> {
  await restartDraft(ctx, run);
  await queueTask(ctx, advanceRun, {});
}

async function startDraft(ctx: Context, weekStart: PlainDate): Promise<RunRow> {
  const frozen = await ctx.db
    .selectFrom('payrollRun')
    .select('id')
    .where('tenantId', '=', ctx.tenantId)
    .where('weekStart', '>=', weekStart)
    .where('approvedAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (frozen)
    throw conflict('run_frozen', 'That week is closed. Anything new is paid in the next run.');
  const latest = await latestRun(ctx);
  if (latest?.weekStart === weekStart) {
    if (!isAtWork(latest)) await refreshRun(ctx, latest);
    return latest;
  }
  if (latest && blocksNextRun(latest)) {
    throw conflict(
      'another_run_open',
      `Approve the run for the week of ${formatDate(latest.weekStart)} first`,
    );
  }
  const run = await openRun(ctx, weekStart);
  await auditRun(ctx, run, 'Drafted');
  return run;
}

export async function draftRun(
  ctx: Context,
  { weekStart }: { weekStart: PlainDate },
): Promise<Run> {
  if (weekdayOf(weekStart) !== 1)
    throw invalid('not_a_monday', 'A pay week starts on a Monday', 'weekStart');
  if (weekStart > lastEndedWeek(ctx.now))
    throw conflict('week_not_over', "That week hasn't ended yet");
  const run = await withRunsLocked(ctx, (tx) => startDraft(tx, weekStart));
  return advanceIfSmall(ctx, run.id);
}

export async function approveRun(
  ctx: Context,
  { id, revision }: { id: string; revision: number },
): Promise<Run> {
  const isDecided = (run: RunRow): boolean => run.state === 'approving' || run.approvedAt !== null;
  // A second click need not wait for the first one's lock.
  if (isDecided(await findRun(ctx, id))) return describeRun(ctx, { id });
  await withRunsLocked(ctx, async (tx) => {
    const run = await findRun(tx, id);
    if (isDecided(run)) return;
    if (run.state === 'drafting' || run.revision !== revision)
      throw conflict('run_changed', 'This run has changed since you opened it. Check it again.');
    const { table, taxYear } = await loadPayday(tx, run.weekStart);
    if (table.year !== taxYear) {
      throw conflict(
        'tax_year_unconfirmed',
        `A coordinator must confirm the tax figures for ${formatTaxYear(taxYear)} first`,
      );
    }
    await tx.db
      .updateTable('payrollRun')
      .set({ state: 'approving', wasApprovalStopped: false })
      .where('id', '=', id)
      .execute();
    const detail = `: ${countOf(run.lineCount, 'payslip')}, ${formatPence(run.netPence)} net`;
    await auditRun(tx, run, 'Approved', detail);
    await queueTask(tx, advanceRun, {});
  });
  return advanceIfSmall(ctx, id);
}

export function markRunPaid(ctx: Context, { id }: { id: string }): Promise<Run> {
  return withRunsLocked(ctx, async (tx) => {
    const run = await findRun(tx, id);
    const payday = paydayOf(run.weekStart);
    if (run.state === 'paid') return describeRun(tx, { id });
    if (run.state !== 'approved') throw conflict('run_not_approved', 'Approve this run first');
    if (ukDateOf(tx.now) < payday)
      throw conflict('before_payday', `You can mark this run as paid from ${formatDay(payday)}`);

    await tx.db
      .updateTable('payrollRun')
      .set({ state: 'paid', paidAt: tx.now })
      .where('id', '=', id)
      .execute();
    await auditRun(tx, run, 'Marked as paid');
    await queueTask(tx, announcePayday, { id });
    await eraseSpentBankDetails(tx);
    return describeRun(tx, { id });
  });
}
