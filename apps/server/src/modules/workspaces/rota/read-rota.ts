import type { ReplyOf } from '@flexshift/contract/core/route';
import type { rotaRoutes, RotaShift } from '@flexshift/contract/rota';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { payFor, sumOf } from '@flexshift/rules/money';
import { basePayFor } from '@flexshift/rules/pay-rate';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, DAY, ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { problemsOf } from './check-drafts';
import { loadDrafts, weekOf, type Draft, type Period } from './drafts';

/** Those that start in the period, in date order. Each is the one shift of its own request. */
export async function loadPublished(ctx: Context, { from, to }: Period): Promise<RotaShift[]> {
  const { rows } = await sql<RotaShift>`
    select s.id, coalesce(b.state, 'open') as state, w.id as employee_id, w.name as employee_name,
      s.site_id, site.name as site_name, s.role_id as role, role.name as role_name, s.starts_at, s.ends_at,
      s.break_minutes, null as problem, b.id as booking_id, t.id as timesheet_id
    from request q join shift s on s.request_id = q.id
    join site on site.id = s.site_id
    join role on role.tenant_id = s.tenant_id and role.id = s.role_id
    left join booking b on b.shift_id = s.id and b.state <> 'cancelled'
    left join worker w on w.id = b.worker_id
    left join timesheet t on t.booking_id = b.id
    where q.tenant_id = ${ctx.tenantId} and q.ends_at between ${from} and ${addMinutes(to, DAY)}
      and s.cancelled_at is null and s.starts_at >= ${from} and s.starts_at < ${to}
    order by s.starts_at, w.name, s.id`.execute(ctx.db);
  return rows;
}

export function draftReply(draft: Draft, problem: string | null = null): RotaShift {
  const { id, employeeName, siteId, siteName, roleName, startsAt, endsAt, breakMinutes } = draft;
  return {
    ...{ id, employeeName, siteId, siteName, roleName, startsAt, endsAt, breakMinutes, problem },
    state: 'draft',
    employeeId: draft.workerId,
    role: draft.roleId,
    bookingId: null,
    timesheetId: null,
  };
}

/** At each employee's present rate, before holiday and employer's costs. */
async function wagesFor(ctx: Context, shifts: RotaShift[]): Promise<number> {
  const tables = await loadPayTables(ctx);
  const earners = await ctx.db
    .selectFrom('worker')
    .select(['id', 'dob', 'ownPayPence'])
    .where('id', '=', sql<string>`any(${[...new Set(shifts.map((shift) => shift.employeeId))]})`)
    .execute();
  const byId = new Map(earners.map((earner) => [earner.id, earner]));
  return sumOf(shifts, (shift) => {
    const earner = byId.get(shift.employeeId ?? '');
    const rate = earner && basePayFor(tables, earner, shift.role, ukDateOf(shift.startsAt));
    return payFor(scheduledMinutes(shift), rate ?? 0);
  });
}

export async function readRota(
  ctx: Context,
  { weekStart }: { weekStart: PlainDate },
): Promise<ReplyOf<typeof rotaRoutes.week>> {
  const drafts = await loadDrafts(ctx, weekOf(weekStart));
  const problems = await problemsOf(ctx, drafts);
  const shifts = [
    ...(await loadPublished(ctx, weekOf(weekStart))),
    ...drafts.map((draft) => draftReply(draft, problems.get(draft.id))),
  ].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  const staffed = shifts.filter(({ employeeId, state }) => employeeId && state !== 'noShow');
  return {
    shifts,
    minutes: sumOf(staffed, scheduledMinutes),
    wagesPence: await wagesFor(ctx, staffed),
    leave: await ctx.db
      .selectFrom('leaveDay as l')
      .innerJoin('worker as w', 'w.id', 'l.workerId')
      .select(['w.id as employeeId', 'w.name as employeeName', 'l.date'])
      .where('l.tenantId', '=', ctx.tenantId)
      .where('l.date', '>=', weekStart)
      .where('l.date', '<', addDays(weekStart, 7))
      .orderBy('w.name')
      .orderBy('l.date')
      .execute(),
  };
}
