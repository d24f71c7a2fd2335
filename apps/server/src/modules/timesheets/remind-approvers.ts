import { countOf } from '@flexshift/rules/format';
import { addDays, weekdayOf, weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { notifyEach } from '#modules/notices/notify';
import type { Context } from '#platform/context';

/** On Friday afternoon and again on Monday morning, before payroll approves the unanswered at noon. */
export async function remindApprovers(ctx: Context): Promise<void> {
  const [today, time] = [ukDateOf(ctx.now), ukTimeOf(ctx.now)];
  const isLastCall = weekdayOf(today) === 1 && time >= '08:00' && time < '12:00';
  if (!isLastCall && !(weekdayOf(today) === 5 && time >= '12:00' && time < '18:00')) return;

  const onceKey = `approve-timesheets:${today}`;
  const { rows } = await sql<{ id: string; waiting: number }>`
    select a.id, count(*) as waiting from account a
    join timesheet t on t.tenant_id = a.tenant_id and t.provider_id = a.org_id
    where a.tenant_id = ${ctx.tenantId} and t.state = 'pending'
      and t.week_start <= ${weekStartOf(addDays(today, -1))}
      and not exists (select from notice where account_id = a.id and once_key = ${onceKey})
    group by a.id`.execute(ctx.db);
  await notifyEach(
    ctx,
    rows.map(({ id, waiting }) => ({
      accountId: id,
      kind: 'timesheet',
      title: `${countOf(waiting, 'timesheet')} to approve`,
      body: `Any still unanswered at noon ${isLastCall ? 'today' : 'on Monday'} will be paid and billed as clocked.`,
      link: '/timesheets',
      onceKey,
    })),
  );
}
