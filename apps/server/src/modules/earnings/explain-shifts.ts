import type { Payslip } from '@flexshift/contract/earnings';
import {
  formatDay,
  formatDuration,
  formatHours,
  formatPence,
  formatTimes,
} from '@flexshift/rules/format';
import { payFor } from '@flexshift/rules/money';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { minutesBetween, type Instant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { RunRow } from '#modules/payroll/tables';
import type { Context } from '#platform/context';

interface PaidShift {
  timesheetId: string;
  workDate: PlainDate;
  roleName: string;
  siteName: string;
  countedFrom: Instant;
  countedTo: Instant;
  breakMinutes: number;
  basePayPence: number;
  changeReason: string | null;
  /** In this run. */
  minutes: number;
  pence: number;
  /** In earlier runs, or null when this is the first to pay it. */
  earlierPence: number | null;
  earlierMinutes: number | null;
  isChangedSince: boolean;
}

function timesOf(shift: PaidShift, paidMinutes: number): string {
  const counted = minutesBetween(shift.countedFrom, shift.countedTo) - shift.breakMinutes;
  return [
    formatTimes(shift.countedFrom, shift.countedTo),
    shift.breakMinutes > 0 && `less a ${formatDuration(shift.breakMinutes)} break`,
    counted !== paidMinutes && `${formatDuration(counted)} paid as ${formatHours(paidMinutes)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function workingOf(shift: PaidShift): string[] {
  const minutes = shift.minutes + (shift.earlierMinutes ?? 0);
  const pence = shift.pence + (shift.earlierPence ?? 0);
  // A timesheet that was corrected afterwards no longer has the times, or perhaps the rate, that were paid.
  const rate =
    payFor(minutes, shift.basePayPence) === pence && ` × ${formatPence(shift.basePayPence)}`;
  return [
    shift.siteName,
    !shift.isChangedSince && timesOf(shift, minutes),
    `${formatHours(minutes)}${rate || ''} = ${formatPence(pence)}`,
    shift.earlierPence !== null && `Less ${formatPence(shift.earlierPence)} already paid`,
    shift.isChangedSince
      ? 'Corrected since: the difference is on a later payslip'
      : shift.changeReason && `Hours changed: ${shift.changeReason}`,
  ].filter((step): step is string => Boolean(step));
}

/** Each shift that a run pays, or corrects, with its times, rounding, rate and sum. */
export async function explainShifts(
  ctx: Context,
  run: RunRow,
  workerId: string,
): Promise<Payslip['shifts']> {
  const inRun = run.approvedAt
    ? sql`payroll_run_id = ${run.id}`
    : sql`payroll_run_id is null and posted_at <= ${run.draftedAt}`;
  const { rows } = await sql<PaidShift>`
    select t.id as timesheet_id, t.work_date, role.name as role_name, site.name as site_name, t.counted_from,
      t.counted_to, t.break_minutes, t.base_pay_pence, t.change_reason, paid.minutes, paid.pence,
      earlier.minutes as earlier_minutes, earlier.pence as earlier_pence,
      exists (select from work_entry where timesheet_id = t.id and id > paid.last_id) as is_changed_since
    from (
      select timesheet_id, sum(paid_minutes) as minutes, sum(gross_pence) as pence, min(id) as first_id, max(id) as last_id
      from work_entry where worker_id = ${workerId} and week_start <= ${run.weekStart} and ${inRun}
      group by timesheet_id
    ) paid join timesheet t on t.id = paid.timesheet_id join site on site.id = t.site_id
    join role on (role.tenant_id, role.id) = (t.tenant_id, t.role_id), lateral (
      select sum(paid_minutes) as minutes, sum(gross_pence) as pence from work_entry
      where timesheet_id = t.id and id < paid.first_id
    ) earlier
    order by t.counted_from`.execute(ctx.db);
  return rows
    .filter((shift) => shift.earlierPence === null || shift.pence !== 0)
    .map((shift) => ({
      timesheetId: shift.timesheetId,
      label: `${shift.earlierPence === null ? '' : 'Correction to '}${formatDay(shift.workDate)}, ${shift.roleName}`,
      working: workingOf(shift),
      pence: shift.pence,
    }));
}
