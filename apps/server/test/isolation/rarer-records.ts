import { sql } from 'kysely';
import type { Demo } from '#test/open-demo';

/** Adds the kinds of record that the demo may lack, for people other than the test's callers. */
export async function addRarerRecords(demo: Demo) {
  const seeker = await demo.signIn('seeker3');
  await sql
    .raw(
      `
    create temporary table other as select distinct on (tenant_id) tenant_id, id from worker
      where status = 'active' and (id = '${seeker.id}' or id not in (select id from account));

    insert into absence (tenant_id, worker_id, kind, starts_on) select *, 'sick', '2027-01-12' from other;
    insert into leave_day (tenant_id, worker_id, date, minutes) select *, '2027-06-01', 60 from other;
    insert into pay_adjustment (tenant_id, worker_id, kind, pence, reason, created_at)
      select *, 'bonus', 100, 'Thanks', now() from other;
    insert into unsent_payment (tenant_id, worker_id, run_id, bounce_reason, raised_at)
      select distinct on (tenant_id) tenant_id, worker_id, run_id, 'Closed', now() from pay_line
      where worker_id in (select id from other) order by tenant_id, week_start;
    insert into attendance_case (tenant_id, worker_id, booking_id, week_start, kind, created_at)
      select distinct on (tenant_id) tenant_id, worker_id, id, '2027-01-11', 'cantAttend', now() from booking
      where worker_id in (select id from other) on conflict do nothing;
    insert into clock_break (tenant_id, worker_id, provider_id, role_id, reason, first_date, last_date)
      select distinct on (tenant_id) tenant_id, worker_id, provider_id, role_id, 'sickness', work_date, work_date
      from timesheet;
    insert into offer (tenant_id, worker_id, request_id, shift_ids, kind, expires_at, created_at)
      select distinct on (tenant_id) tenant_id, other.id, request_id, array[shift.id], 'invitation', starts_at, now()
      from other join shift using (tenant_id) order by tenant_id, starts_at desc;
    insert into rota_draft (tenant_id, site_id, role_id, starts_at, ends_at, break_minutes)
      select distinct on (tenant_id) tenant_id, site_id, role_id, starts_at, ends_at, 0 from shift
      where tenant_id <> '${seeker.tenantId}' order by tenant_id, starts_at desc;
    insert into invitation (tenant_id, digest, role, email, name, issued_by, expires_at)
      select tenant_id, id, role, 'invited-' || email, 'Invited ' || id, id, '2028-01-01' from account
      where role in ('coordinator', 'wsAdmin');
    insert into saved_search (tenant_id, account_id, name, criteria, created_at, checked_at)
      values ('${seeker.tenantId}', '${seeker.id}', 'Anything', '{}', now(), now());
    drop table other`,
    )
    .execute(demo.db);
}
