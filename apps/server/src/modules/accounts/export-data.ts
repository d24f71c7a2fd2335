import type { FileReply } from '@flexshift/contract/core/route';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { exportPay } from '#modules/earnings/export-pay';
import { exportHoliday } from '#modules/holiday/export-holiday';
import { listSavedSearches } from '#modules/search/saved-searches';
import { AGENCY_ID, type SignedIn } from '#platform/context';

type Queries = Record<string, RawBuilder<unknown>>;

// Columns are named one by one: the same rows hold charge rates, and other people's details.

function accountQueries(id: string): Queries {
  return {
    notices: sql`select title, body, created_at, read_at from notice where account_id = ${id} order by id`,
    changesMade: sql`select subject, summary, at from audit_entry where actor_id = ${id} order by id`,
  };
}

function workspaceQueries(id: string): Queries {
  return {
    staffFile: sql`select email, position, steps_done from staff_file where worker_id = ${id}`,
    messages: sql`select c.name as channel, body, sent_at from message m join channel c on c.id = m.channel_id
      where sender_id = ${id} order by sent_at`,
  };
}

function workerQueries(id: string): Queries {
  return {
    appointments: sql`select a.kind, state, starts_at, place from appointment a join slot s on s.id = a.slot_id
      where worker_id = ${id} order by starts_at`,
    qualifications: sql`select code, expires_on from worker_qualification where worker_id = ${id} order by code`,
    bookings: sql`select b.id, b.role_id as role, site.name as site, b.starts_at, b.ends_at, state, check_in_at, check_out_at, b.cancelled_at
      from booking b join shift s on s.id = b.shift_id join site on site.id = s.site_id
      where worker_id = ${id} order by b.starts_at`,
    timesheets: sql`select booking_id, work_date, paid_minutes, real_minutes, base_pay_pence, gross_pence, holiday_pence, state
      from timesheet where worker_id = ${id} order by work_date`,
    disputesAndReports: sql`select booking_id, kind, state, note, decision_note, created_at
      from attendance_case where worker_id = ${id} order by created_at`,
    placements: sql`select role_id as role, state, p.created_at, last_date from placement p join request r on r.id = p.request_id
      where worker_id = ${id} order by p.created_at`,
    history: sql`select summary, at from audit_entry where subject_id = ${id} order by id`,
  };
}

function providerQueries(id: string): Queries {
  return {
    sites: sql`select name, address, postcode from site where provider_id = ${id} order by name`,
    requests: sql`select role_id as role, site.name as site, kind, headcount, created_at, ends_at, cancelled_at
      from request r join site on site.id = r.site_id where r.provider_id = ${id} order by created_at`,
    invoices: sql`select serial, kind, week_start, state, total_pence, vat_pence, sent_at
      from invoice where provider_id = ${id} and state <> 'draft' order by serial`,
  };
}

export async function exportData(ctx: SignedIn): Promise<FileReply> {
  const { id, orgId } = ctx.actor;
  const rowsOf = async (query: RawBuilder<unknown>): Promise<unknown[]> =>
    (await query.execute(ctx.db)).rows;
  const [account] = await rowsOf(
    sql`select name, email, role, created_at from account where id = ${id}`,
  );
  const [profile] = await rowsOf(sql`
    select payroll_number, name, dob, phone, postcode, rtw_type, rtw_expires_on, weekly_cap_minutes, skills, mode,
      travel_miles, status, status_reason, id_verified_at, trained_at, vetted_at, terms_accepted_at, opted_out_at, created_at
    from worker where id = ${id}`);
  const [business] = await rowsOf(sql`
    select company_name, company_number, contact_name, contact_phone, billing_email, billing_address, all_in_rate_pence
    from provider where id = ${orgId}`);

  const data: Record<string, unknown> = { exportedAt: ctx.now, account, profile, business };
  const queries = {
    ...(profile ? workerQueries(id) : {}),
    ...(orgId && providerQueries(orgId)),
    ...(ctx.tenantId !== AGENCY_ID && workspaceQueries(id)),
    ...accountQueries(id),
  };
  for (const [name, query] of Object.entries(queries)) data[name] = await rowsOf(query);
  if (profile) {
    data.pay = await exportPay(ctx, id);
    data.holiday = await exportHoliday(ctx, id);
    data.savedSearches = (await listSavedSearches(ctx)).items;
  }
  return {
    fileName: `my-data-${ukDateOf(ctx.now)}.json`,
    contentType: 'application/json',
    bytes: Buffer.from(JSON.stringify(data, null, 2)),
  };
}
