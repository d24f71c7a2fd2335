import { addDays } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { createRequest } from '#modules/requests/create-request';
import { postWorkEntries } from '#modules/timesheets/post-work-entries';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

const TIMESHEETS_AT_ONCE = 5000;
const CONNECTIONS = 3;

/** Gives every Active worker who is free five approved 8 h timesheets at £13.00, Monday to Friday, written in bulk. */
export async function seedWorkedWeek(ctx: Context, siteId: string, weekStart: string) {
  const shifts = [0, 1, 2, 3, 4].map((day) => ({
    startsAt: ukInstant(addDays(weekStart, day), '09:00'),
    endsAt: ukInstant(addDays(weekStart, day), '17:00'),
  }));
  const { id } = await createRequest(
    { ...ctx, now: ukInstant(addDays(weekStart, -7)) },
    { siteId, roleId: 'warehouse-operative', kind: 'oneOff', headcount: 1, shifts },
  );
  const isFree = sql`w.tenant_id = ${ctx.tenantId} and w.status = 'active' and not exists (select from booking
    where worker_id = w.id and starts_at between ${shifts[0]!.startsAt}::timestamptz - interval '1 day' and ${shifts[4]!.endsAt})`;
  await sql`update shift set (headcount, filled) = (select count(*), count(*) from worker w where ${isFree}) where request_id = ${id}`.execute(
    ctx.db,
  );
  const { rows } = await sql<{ id: string }>`
    with worked as (
      insert into booking (tenant_id, worker_id, shift_id, source, state, request_id, role_id, starts_at, ends_at,
        blocks_until, break_minutes, claimed_pay_pence, check_in_at, check_out_at, created_at)
      select s.tenant_id, w.id, s.id, 'claim', 'completed', s.request_id, s.role_id, s.starts_at, s.ends_at,
        s.ends_at, 0, 1300, s.starts_at, s.ends_at, s.starts_at
      from shift s, worker w where s.request_id = ${id} and ${isFree} order by s.starts_at, w.id
      returning id, worker_id, shift_id
    ), made as (
      insert into timesheet (tenant_id, booking_id, worker_id, shift_id, provider_id, site_id, role_id, work_date,
        week_start, counted_from, counted_to, break_minutes, paid_minutes, real_minutes, base_pay_pence,
        minimum_wage_pence, charge_pence, gross_pence, holiday_pence, state, approved_at)
      select s.tenant_id, b.id, b.worker_id, s.id, s.provider_id, s.site_id, s.role_id, s.starts_at::date,
        ${weekStart}, s.starts_at, s.ends_at, 0, 480, 480, 1300, 1271, s.charge_pence, 10400, 1255, 'approved', s.ends_at
      from worked b join shift s on s.id = b.shift_id returning id, worker_id
    ) select id from made order by worker_id`.execute(ctx.db);
  await sql`analyze booking, timesheet`.execute(ctx.db);

  const waiting = rows.map((row) => row.id);
  const post = async () => {
    while (waiting.length > 0) {
      const ids = waiting.splice(0, TIMESHEETS_AT_ONCE);
      await inTransaction(ctx, (tx) => postWorkEntries(tx, ids));
    }
  };
  await Promise.all(Array.from({ length: CONNECTIONS }, post));
}
