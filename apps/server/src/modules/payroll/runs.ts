import { formatDate } from '@flexshift/rules/format';
import { lastEndedWeek } from '@flexshift/rules/payroll/calendar';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { notFound } from '#platform/refusal';
import type { RunRow } from './tables';

/** Workers priced, written or exported at a time. It bounds memory, and how long anything waits. */
export const BATCH_SIZE = 2000;

export function batchesOf<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
}

/** Every change to a tenant's runs takes its turn here. */
export function withRunsLocked<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, `payroll ${tx.tenantId}`);
    return work(tx);
  });
}

export async function findRun(ctx: Context, id: string): Promise<RunRow> {
  const run = await ctx.db
    .selectFrom('payrollRun')
    .selectAll()
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!run) throw notFound('pay run');
  return run;
}

/** Only the latest run can be open. */
export function latestRun(ctx: Context): Promise<RunRow | undefined> {
  return ctx.db
    .selectFrom('payrollRun')
    .selectAll()
    .where('tenantId', '=', ctx.tenantId)
    .orderBy('weekStart', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A draft with nobody in it gives way to the next week's. */
export function blocksNextRun(run: RunRow): boolean {
  return run.approvedAt === null && (run.state !== 'draft' || run.lineCount > 0);
}

/** The week of the first run that can still take in more pay. */
export function firstOpenWeek(ctx: Context, latest: RunRow | undefined): PlainDate {
  if (latest && blocksNextRun(latest)) return latest.weekStart;
  const lastWeek = lastEndedWeek(ctx.now);
  return latest?.approvedAt && latest.weekStart >= lastWeek
    ? addDays(latest.weekStart, 7)
    : lastWeek;
}

/** The week of the run that will take a week's unpaid work: its own, unless that has closed. */
export function runWeekFor(workWeek: PlainDate, latest: RunRow | undefined): PlainDate {
  const firstOpen = latest ? addDays(latest.weekStart, blocksNextRun(latest) ? 0 : 7) : workWeek;
  return workWeek > firstOpen ? workWeek : firstOpen;
}

export function auditRun(ctx: Context, run: RunRow, verb: string, detail = ''): Promise<void> {
  const summary = `${verb} the run for the week of ${formatDate(run.weekStart)}${detail}`;
  return recordAudit(ctx, { subject: 'run', subjectId: run.id, summary });
}
