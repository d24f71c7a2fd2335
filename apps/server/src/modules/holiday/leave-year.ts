import { formatAs } from '@flexshift/rules/format';
import {
  DEFAULT_YEAR_START,
  leaveYearName,
  leaveYearOf,
  leaveYearStarting,
  type LeaveYear,
  type YearStart,
} from '@flexshift/rules/holiday/leave-year';
import {
  rollForward,
  type Movement,
  type RollForward,
} from '@flexshift/rules/holiday/roll-forward';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

type NamedYear = LeaveYear & { name: string };

export interface YearReport extends RollForward {
  leaveYear: NamedYear;
  /** From this year back to the first with an entry. */
  years: NamedYear[];
}

export async function readYearStart(
  ctx: Context,
): Promise<YearStart & { reminded: string | null }> {
  const row = await ctx.db
    .selectFrom('leaveYear')
    .select(['startMonth', 'startDay', 'reminded'])
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  return row ?? { ...DEFAULT_YEAR_START, reminded: null };
}

export function setYearStart(ctx: Context, start: YearStart): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto('leaveYear')
      .values({ tenantId: tx.tenantId, ...start })
      .onConflict((conflict) => conflict.column('tenantId').doUpdateSet(start))
      .execute();
    const day = formatAs(leaveYearOf(ukDateOf(tx.now), start).from, 'd LLLL');
    await recordAudit(tx, {
      subject: 'settings',
      subjectId: tx.tenantId,
      summary: `The leave year now starts on ${day}`,
    });
    return { ok: true };
  });
}

/** A leave year's roll-forward, for one worker or else for the whole tenant. This year by default. */
export async function reportYear(
  ctx: Context,
  year: number | undefined,
  workerId?: string,
): Promise<YearReport> {
  const start = await readYearStart(ctx);
  const today = ukDateOf(ctx.now);
  const thisYear = leaveYearOf(today, start).year;
  const named = (number: number): NamedYear => {
    const dates = leaveYearStarting(number, start);
    return { ...dates, name: leaveYearName(dates) };
  };
  const leaveYear = named(year ?? thisYear);
  const source = workerId
    ? sql`holiday_entry where worker_id = ${workerId}`
    : sql`holiday_movement where tenant_id = ${ctx.tenantId}`;
  const { rows } = await sql<Movement & { since: PlainDate }>`
    select kind, case when posted_on >= ${leaveYear.from} then date_trunc('month', posted_on::timestamp)::date end as month,
      sum(pence) as pence, sum(minutes) as minutes, sum(top_up_pence) as top_up_pence, min(posted_on) as since
    from ${source} and posted_on <= ${leaveYear.to} group by 1, 2`.execute(ctx.db);

  const firstYear = Math.min(thisYear, ...rows.map((row) => leaveYearOf(row.since, start).year));
  return {
    ...rollForward(rows, leaveYear),
    leaveYear,
    years: Array.from({ length: thisYear - firstYear + 1 }, (_, back) => named(thisYear - back)),
  };
}
