import { formatDate, formatDuration } from '@flexshift/rules/format';
import { leaveYearOf, reminderDue } from '@flexshift/rules/holiday/leave-year';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { notifyEach } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { readYearStart } from './leave-year';

/** Tells those with leave left to book, 8 and 4 weeks before the leave year ends. */
export async function remindOfLeave(ctx: Context): Promise<void> {
  const { reminded, ...start } = await readYearStart(ctx);
  const today = ukDateOf(ctx.now);
  const year = leaveYearOf(today, start);
  const weeks = reminderDue(today, year);
  const onceKey = `leave-year:${year.to}:${weeks}`;
  if (!weeks || reminded === onceKey) return;

  await inTransaction(ctx, async (tx) => {
    const { rows } = await sql<{ accountId: string; minutes: number }>`
      select * from (
        select a.worker_id as account_id, a.minutes + a.prepaid_minutes - coalesce(booked.minutes, 0) as minutes
        from holiday_account a join worker w on w.id = a.worker_id and w.status = 'active'
        left join (
          select worker_id, sum(minutes) as minutes from leave_day
          where tenant_id = ${tx.tenantId} and run_id is null group by worker_id
        ) booked using (worker_id)
        where a.tenant_id = ${tx.tenantId}
      ) unbooked where minutes > 0`.execute(tx.db);
    const title = `The leave year ends on ${formatDate(year.to)}`;
    await notifyEach(
      tx,
      rows.map(({ accountId, minutes }) => ({
        accountId,
        onceKey,
        title,
        kind: 'holiday',
        body: `You have ${formatDuration(minutes)} of leave left. Book some time off if you can. Whatever is left carries over.`,
        link: '/holiday',
      })),
    );
    await tx.db
      .insertInto('leaveYear')
      .values({ tenantId: tx.tenantId, ...start, reminded: onceKey })
      .onConflict((conflict) => conflict.column('tenantId').doUpdateSet({ reminded: onceKey }))
      .execute();
  });
}
